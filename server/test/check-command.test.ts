import { once } from 'node:events';
import { chmod, readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, test } from 'vitest';
import { smtpError, startMailServer } from './support/mail-server';
import { eventually, run, scratchFolder, serveDemo } from './support/processes';
import { startProvider } from './support/provider';
import { afterThisFile, scratchStorage } from './support/server';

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
  });
  expect(await check(settings)).toMatchObject({
    code: 1,
    Database: line('FAIL', 'made in demo mode'),
    Mail: line('ok'),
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
  });
  expect(JSON.stringify(found)).not.toContain('sesame');
});
