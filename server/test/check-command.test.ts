import { once } from 'node:events';
import { chmod, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import path from 'node:path';
import { DAY, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { migrations } from '../src/migrations';
import { writeMeta } from '../src/platform/database/migrate';
import { smtpError, startMailServer } from './support/mail-server';
import { queuePlainMails } from './support/plain-mails';
import { eventually, run, scratchFolder, serveDemo } from './support/processes';
import { startProvider } from './support/provider';
import { afterThisFile, scratchStorage, startServer } from './support/server';

/** The exit code, and each line by its subject. */
async function check(env, ...args) {
  const { code, output } = await run(['check', ...args], env).exited;
  const lines = [...output.matchAll(/^(\w+) +(.{13})(.*)$/gm)];
  return {
    code,
    ...Object.fromEntries(lines.map(([, verdict, name, text]) => [name.trim(), `${verdict}: ${text}`])),
  };
}

const line = (verdict, words = '') => expect.stringMatching(new RegExp(`^${verdict}: .*${words}`));

async function mailServer(options) {
  const box = await startMailServer(options);
  afterThisFile(box.close);
  return box;
}

test('beside a sound server nothing fails, and a mail is sent only on request', async () => {
  const box = await mailServer();
  const env = { ...(await scratchStorage()), ...box.env, BACKUPS_KEPT: '3', LOG_LEVEL: 'info' };
  const { url, output } = await serveDemo(env);
  const settings = { ...env, PUBLIC_URL: url };
  await eventually(output).toContain('backup made');

  expect(await check(settings, '--demo', '--mail-to', 'mailto:chair@estate.example.')).toEqual({
    code: 0,
    'Data folder': line('ok'),
    Disk: line('ok'),
    Database: line('ok'),
    Backups: line('ok', 'The last nightly one is from'),
    'Sign-in': line('note'),
    Address: line('note', 'answers, but only on this machine'),
    Mail: line('ok', 'took a test'),
    Allowance: line('ok', '1 of 450 used'),
  });
  expect(await check(settings)).toMatchObject({
    code: 1,
    Database: line('FAIL', 'made in demo mode'),
    Mail: line('ok'),
    Allowance: line('note', 'MAIL_PER_DAY is 450'),
  });
  expect(box.mails.map(({ to }) => to.text)).toEqual(['chair@estate.example']);
});

test('before the first start it tries the provider, and creates nothing', async () => {
  const provider = await startProvider();
  afterThisFile(provider.close);
  const storage = await scratchStorage();
  const env = { ...storage, ...provider.env };
  expect(await check({ ...env, PUBLIC_URL: env.OIDC_ISSUER })).toMatchObject({
    Database: line('note', 'no data'),
    Backups: line('ok'),
    'Sign-in': line('ok', 'answers'),
    Address: line('FAIL', 'answered 404'),
    Mail: line('note', 'Set SMTP_URL'),
  });
  expect(await readdir(storage.DATA_DIR)).toEqual([]);
});

test('one run names every fault, each with its remedy, and shows no password', async () => {
  const box = await mailServer({
    allowInsecureAuth: true,
    onAuth: (_auth, _session, done) => done(smtpError(535)),
  });
  // It stands for a proxy that passes requests and no WebSockets, and for an address that is no provider.
  const proxy = createServer((_request, reply) => reply.end('{"status":"ok"}')).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  afterThisFile(() => proxy.close());
  const address = `http://127.0.0.1:${proxy.address().port}`;
  const DATA_DIR = await scratchFolder();
  const file = path.join(DATA_DIR, 'estate.sqlite');
  await writeFile(file, 'This is no database, and it is long enough to show that.');
  await chmod(file, 0o644);

  const found = await check({
    ...box.env,
    SMTP_URL: `smtp://app:sesame@127.0.0.1:${box.port}`,
    DATA_DIR,
    BACKUP_DIR: file,
    DISK_RESERVE_MB: '1000000000',
    PUBLIC_URL: address,
    OIDC_ISSUER: address,
    OIDC_CLIENT_ID: 'app',
  });
  expect(found).toEqual({
    code: 1,
    'Data folder': line('FAIL', 'chmod go='),
    Disk: line('FAIL', 'make room'),
    Database: line('FAIL', 'not a database'),
    Backups: line('FAIL', 'set BACKUP_DIR'),
    'Sign-in': line('FAIL', 'check OIDC_ISSUER'),
    Address: line('FAIL', 'refuses WebSockets'),
    Mail: line('FAIL', 'the user and the password'),
    Allowance: line('note'),
  });
  expect(JSON.stringify(found)).not.toContain('sesame');
});

/** A server in this process, and `estate check` with its settings. Its clock starts `ago` before the real one. */
async function besideServer(env = {}, ago = 0) {
  const [box, storage] = [await mailServer(), await scratchStorage()];
  const settings = { ...storage, ...box.env, LOG_LEVEL: 'silent', ...env };
  const server = await startServer({ storage, env: settings, now: new Date(Date.now() - ago).toISOString() });
  await server.settle();
  return {
    box,
    server,
    look: (...args) => check({ ...settings, PUBLIC_URL: server.url }, '--demo', ...args),
  };
}

const TEST_MAIL = ['--mail-to', 'chair@estate.example'];

test('it says how the allowance stands, and its test never passes it', async () => {
  const { box, server, look } = await besideServer({ MAIL_PER_DAY: '5' }, DAY + 10 * MINUTE);
  await queuePlainMails(server, 10);
  await server.moveClock(DAY + MINUTE);
  await server.services.outbox.sendDue();

  await server.settle();
  const before = await server.dump();
  expect(await look()).toMatchObject({
    Allowance: line('note', '4 of 5 used .* 2 waiting.* 0 given up and 0 refused.* needs a larger allowance'),
  });
  expect(await server.dump()).toEqual(before);

  expect(await look(...TEST_MAIL)).toMatchObject({
    Mail: line('ok', 'took a test'),
    Allowance: line('FAIL', '5 of 5 used .* Not even sign-in codes'),
  });
  expect((await look(...TEST_MAIL)).Mail).toEqual(line('FAIL', 'No test was sent'));
  expect(box.to('chair@estate.example')).toHaveLength(1);
});

test("a provider's spent allowance is told apart from a wrong address, and neither test is counted", async () => {
  const { box, server, look } = await besideServer();
  const refuse = (words) => () => Promise.reject(Object.assign(smtpError(550), { message: words }));
  box.answer = refuse('5.4.5 Daily user sending limit exceeded');
  await queuePlainMails(server, 1);
  expect((await look()).Mail).toEqual(line('FAIL', 'its latest mail failed; add --mail-to'));
  expect((await look(...TEST_MAIL)).Mail).toEqual(line('FAIL', 'wait a day and set MAIL_PER_DAY below it'));

  box.answer = refuse('5.1.1 No such user');
  expect(await look(...TEST_MAIL)).toMatchObject({
    Mail: line('FAIL', 'try another address'),
    Allowance: line('ok', '0 of 450 used .* 1 waiting'),
  });
});

test("a test is sent beside an older version's database, which stays as it is", async () => {
  const { server, look } = await besideServer();
  await writeMeta(server.services.engine.db, 'version', String(migrations.length - 1));
  const before = await server.dump();
  expect(await look(...TEST_MAIL)).toMatchObject({
    Database: line('note', 'older version'),
    Mail: line('ok', 'took a test'),
    Allowance: line('note', 'once this version has run'),
  });
  expect(await server.dump()).toEqual(before);
});

test('a mail server that never answers points to the firewall', async () => {
  const silent = createTcpServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  afterThisFile(() => silent.close());
  const found = await check({
    DATA_DIR: await scratchFolder(),
    SMTP_URL: `smtp://127.0.0.1:${silent.address().port}`,
    MAIL_FROM: 'app@estate.example',
  });
  expect(found.Mail).toEqual(line('FAIL', 'ETIMEDOUT.* firewall .* 465, and some 587 too'));
});
