// Each command line here is read from the README, the docs or the Dockerfile, so that they cannot drift apart.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { appendFile, chmod, cp, mkdir, readdir, stat, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { box, serveWithMail } from './support/mailed-codes';
import { eventually, scratchFolder } from './support/processes';
import { afterThisFile, scratchStorage } from './support/server';

const read = (file) => readFileSync(file, 'utf8');
const shellBlocksIn = (text) => [...text.matchAll(/```sh\n(.*?)```/gs)].map(([, block]) => block);
const [README_START, README_COMMAND] = shellBlocksIn(read('README.md').split('## For a real estate')[1]);

const asLines = (settings) =>
  Object.entries(settings)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');

/** The script and all that it starts are one process group, which ends with this file. */
function shell(script, cwd, env = {}) {
  const child = spawn('sh', ['-ec', script], {
    cwd,
    detached: true,
    env: { PATH: process.env.PATH, HOME: cwd, npm_config_update_notifier: 'false', ...env },
  });
  let [output, isRunning] = ['', true];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => {
    isRunning = false;
    return { code, output };
  });
  function stop() {
    if (isRunning) process.kill(-child.pid, 'SIGKILL');
    return exited;
  }
  afterThisFile(stop);
  return { exited, stop, output: () => output };
}

async function packageIn(folder, files) {
  for (const file of ['package.json', 'dist/estate.js', 'dist/server', ...files])
    await cp(file, path.join(folder, file), { recursive: true });
  await symlink(path.resolve('node_modules'), path.join(folder, 'node_modules'));
}

/** A copy, so that its .env is its own. It is built already, so its build step is left out. */
async function checkout() {
  const cwd = await scratchFolder();
  await packageIn(cwd, ['bin', 'scripts', 'estate.env.example']);
  await writeFile(path.join(cwd, 'scripts/lib/builds.js'), 'export function buildEverything() {}');
  return { cwd };
}

/** The package and its two links, as npm and the manual's `ln -s` leave them. */
async function installation() {
  const cwd = await scratchFolder();
  const [modules, bin] = [path.join(cwd, 'opt/estate/node_modules'), path.join(cwd, 'usr/local/bin')];
  const { name, bin: commands } = JSON.parse(read('package.json'));
  await packageIn(path.join(modules, name), []);
  await chmod(path.join(modules, name, commands.estate), 0o755);
  for (const folder of [path.join(modules, '.bin'), bin]) await mkdir(folder, { recursive: true });
  await symlink(path.join('..', name, commands.estate), path.join(modules, '.bin/estate'));
  await symlink(path.join(modules, '.bin/estate'), path.join(bin, 'estate'));
  return { cwd, env: { PATH: `${bin}:${process.env.PATH}` } };
}

/** The settings of a stopped server with one estate, which has had no backup. */
async function realEstate() {
  const storage = await scratchStorage();
  const { server, foundEstate } = await serveWithMail({ storage, now: new Date().toISOString() });
  const { membershipId } = await (await foundEstate()).add();
  const [{ joinCode }] = (await server.dump()).estates;
  await server.close();
  return { settings: { ...storage, ...box.env, PORT: '0' }, joinCode, membershipId };
}

async function expectNightlyBackup(server, { DATA_DIR }) {
  await eventually(server.output).toMatch(/backup (made|failed)/);
  expect(server.output()).toContain('backup made');
  const folder = path.join(DATA_DIR, 'backups');
  expect(await readdir(folder)).toEqual([expect.stringMatching(/^estate-[\dT.]+Z\.tar\.gz$/)]);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
}

test.each([
  ['npm, with the settings in the environment', checkout, 'npm run serve'],
  ['node', checkout, 'node dist/estate.js serve'],
  ["the checkout's command", checkout, 'bin/estate serve'],
  ['the image', installation, JSON.parse(/^CMD (.*)/m.exec(read('Dockerfile'))[1]).join(' ')],
  ['the service unit', installation, `.${/^ExecStart=(.*)/m.exec(read('docs/operating.md'))[1]}`],
])('a server that is started by %s makes the nightly backup', async (_way, prepare, command) => {
  const [{ cwd, env }, { settings }] = await Promise.all([prepare(), realEstate()]);
  const server = shell(command, cwd, { ...env, ...settings });
  await expectNightlyBackup(server, settings);
  await server.stop();
});

test("the demo makes it on request, and leaves a real estate's .env alone", async () => {
  const { cwd } = await checkout();
  await writeFile(path.join(cwd, '.env'), 'DATABASE_URL=not-for-the-demo');
  const settings = { DATA_DIR: await scratchFolder(), PORT: '0', BACKUPS_KEPT: '1', LOG_LEVEL: 'info' };
  const server = shell('npm start', cwd, settings);
  await expectNightlyBackup(server, settings);
  await server.stop();
});

describe("after the README's start", () => {
  /** Every `estate` command in a shell block or in backticks that has no <blank> to fill and starts no server. */
  function documentedCommands() {
    const pages = readdirSync('docs')
      .filter((name) => name.endsWith('.md'))
      .map((name) => read(path.join('docs', name)));
    const lines = pages.flatMap((page) => [
      ...shellBlocksIn(page).flatMap((block) => block.split('\n')),
      ...[...page.matchAll(/(?<=`)estate [a-z-]+ [^`]+|(?<=`)estate (?!restore)[a-z-]+(?=`)/g)].flat(),
    ]);
    const commands = lines
      .map((line) => line.replace(/^docker compose exec app /, '').replace(/ +#.*/, ''))
      .filter((line) => /^(\w+=\S+ )?estate (?!serve)[^<[]+$/.test(line));
    return [...new Set(commands)];
  }

  test("the nightly backup is made, and the docs' commands run", { timeout: 180_000 }, async () => {
    const [{ cwd }, { settings, joinCode, membershipId }] = await Promise.all([checkout(), realEstate()]);
    const editor = 'nano() { printf %s "$TYPED" >> "$1"; }';
    const server = shell(`${editor}\n${README_START}`, cwd, {
      TYPED: asLines({ ...settings, PUBLIC_URL: '' }),
    });
    await expectNightlyBackup(server, settings);
    const [, PUBLIC_URL] = /ready at (\S+)/.exec(server.output());
    await appendFile(path.join(cwd, '.env'), asLines({ PUBLIC_URL }));

    const commands = documentedCommands();
    expect(
      new Set(commands.map((command) => /\bestate ([a-z-]+)( |$)/.exec(command.replace(/^\w+=\S+/, ''))[1])),
    ).toEqual(new Set(['check', 'setup-code', 'backup', 'restore', 'list', 'make-admin', 'move-account']));
    const emptyStorage = asLines(await scratchStorage()).replaceAll('\n', ' ');
    const script = commands
      .join('\n')
      .replaceAll('K7QM-2XWD', joinCode)
      .replaceAll('01a0c3f2-5b00-7000-8000-000000000000', membershipId)
      .replaceAll(/DATABASE_URL=\S+ /g, emptyStorage);
    expect(await shell(`set -x\n${README_COMMAND}${script}`, cwd).exited).toEqual({
      code: 0,
      output: expect.stringMatching(/^ok +Backups +The last nightly one/m),
    });
  });
});
