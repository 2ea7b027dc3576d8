// The `estate` command in processes of its own, which end with the test file.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { io } from 'socket.io-client';
import { expect } from 'vitest';
import { runEstate } from './command';
import { afterThisFile } from './server';

export function run(args, env = {}) {
  const command = runEstate(args, env);
  afterThisFile(() => command.stop('SIGKILL'));
  return command;
}

export async function serveDemo(env) {
  const command = run(['serve', '--demo'], env);
  const logs = () =>
    command
      .output()
      .split('\n')
      .filter((line) => line.startsWith('{'))
      .map((line) => JSON.parse(line));
  return { ...command, logs, url: await command.ready() };
}

/** As a data folder with no DATABASE_URL, it means SQLite whichever engine is under test. */
export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'estate-test-'));
  afterThisFile(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** For what another process does in its own time. */
export const eventually = (look) => expect.poll(look, { timeout: 30_000 });

/** A socket that reconnects as the app's does. `heard(name)` lists the events of that name so far. */
export async function listenAs({ url, token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  afterThisFile(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve) => socket.once('connect', resolve));
  return Object.assign(socket, {
    heard: (name) => events.filter((event) => event.name === name).map(({ payload }) => payload),
  });
}
