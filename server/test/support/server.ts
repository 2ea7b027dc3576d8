import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { afterAll, expect } from 'vitest';
import { buildApp } from '../../src/app';
import { features } from '../../src/features';
import { openSqlite } from '../../src/platform/database/sqlite';
import { readSettings } from '../../src/platform/settings';
import { foundEstate, signIn } from './residents';

export const onPostgres = process.env.TEST_ENGINE === 'postgres';

const cleanUps = [];
export const afterThisFile = (cleanUp) => cleanUps.push(cleanUp);
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

// Every reply in every test must be exactly what the contract says: a field too many could be a leak.
for (const route of features.flatMap(({ routes }) => routes)) {
  const { handle, endpoint } = route;
  route.handle = async (...args) => {
    const reply = await handle(...args);
    if (!endpoint.photo) expect(reply).toEqual(endpoint.output.parse(reply));
    return reply;
  };
}

/** The settings of an empty data folder and, on PostgreSQL, an empty database. */
export async function scratchStorage() {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'estate-test-'));
  afterThisFile(() => rm(DATA_DIR, { recursive: true, force: true }));
  if (!onPostgres) return { DATA_DIR };

  const url = new URL(process.env.TEST_POSTGRES_URL);
  const cluster = new pg.Client(url.href);
  await cluster.connect();
  url.pathname = `/test_${randomUUID().replaceAll('-', '')}`;
  await cluster.query(`create database ${url.pathname.slice(1)}`).finally(() => cluster.end());
  return { DATA_DIR, DATABASE_URL: url.href };
}

/** A Monday, 09:00 in Warsaw. */
export const START = '2027-06-07T09:00:00+02:00';

/** The real server on a set clock. Give it `storage` to keep its data for a restart. */
export async function startServer({ mode = 'demo', env = {}, storage = undefined, now = START } = {}) {
  let time = Date.parse(now);
  const settings = readSettings(mode, {
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    ...(storage ?? (await scratchStorage())),
    ...env,
  });
  const app = await buildApp(settings, {
    clock: { now: () => time },
    engine: onPostgres || storage ? undefined : openSqlite(':memory:'),
  });
  const url = await app.http.listen({ host: '127.0.0.1', port: Number(env.PORT ?? 0) });
  await app.services.jobs.start();
  const { db } = app.services.engine;
  const sockets = [];
  let closing;

  const server = {
    url,
    http: app.http.server,
    services: app.services,
    signIn: (name, idToken = undefined) => signIn(url, name, idToken),
    foundEstate: (overrides = {}) => foundEstate(url, overrides),
    now: () => time,

    /** Waits for due jobs and for all that follows a commit. */
    async settle() {
      await app.services.jobs.runDue();
      await app.services.background.idle();
    },

    /** Takes an ISO time, or milliseconds to move on by. */
    async moveClock(to) {
      time = typeof to === 'number' ? time + to : Date.parse(to);
      await server.settle();
    },

    /** An open socket. `heard(name)` lists the events of that name so far. */
    async connect(person) {
      const socket = io(url, {
        auth: { token: person.token },
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
      });
      const events = [];
      sockets.push(socket);
      socket.onAny((name, payload) => events.push({ name, payload }));
      await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
      return Object.assign(socket, {
        async heard(name) {
          await server.settle();
          // An answer arrives after every event that was sent before it.
          if (socket.connected) await socket.emitWithAck('leave', { conversationId: 'none' });
          return events.filter((event) => event.name === name).map(({ payload }) => payload);
        },
      });
    },

    /** Registers a device for this person. The function returned lists the pushes that it has had. */
    async device(person, prefs = {}) {
      await person.put('/devices', { pushToken: randomUUID(), platform: 'ios', prefs });
      const socket = await server.connect(person);
      return () => socket.heard('push');
    },

    /** Every row of every table, by table. */
    async dump() {
      const tables = (await db.introspection.getTables())
        .map(({ name }) => name)
        .filter((name) => !/^(socket_io|index_)/.test(name));
      const rows = await Promise.all(tables.map((name) => sql`select * from ${sql.table(name)}`.execute(db)));
      return Object.fromEntries(tables.map((name, at) => [name, rows[at].rows]));
    },

    close() {
      for (const socket of sockets) socket.close();
      return (closing ??= app.close());
    },
  };
  afterThisFile(server.close);
  return server;
}

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export async function tryUpload(person, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'a.jpg');
  return person.try.post('/uploads', form);
}

export async function uploadPhoto(person) {
  return (await tryUpload(person, await picture().jpeg().toBuffer())).body.url;
}

export const fetchPhoto = (person, url) => fetch(person.url + url, { headers: person.headers });

export const inboxKinds = async (person) =>
  (await person.get('/notifications', { limit: 100 })).items.map(({ kind }) => kind).reverse();

/** Matches `{ status, body }` of a refusal. */
export const refusal = (status, code, rest = {}) => ({
  status,
  body: expect.objectContaining({ code, ...rest }),
});

export const statusCounts = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
