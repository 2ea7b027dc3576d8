import { once } from 'node:events';
import { chmod, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { run, scratchFolder, serveDemo } from './support/processes';
import { client, foundEstate, signIn } from './support/residents';
import { scratchStorage, startServer } from './support/server';

const REAL = { OIDC_ISSUER: 'http://127.0.0.1:1', OIDC_CLIENT_ID: 'app' };

test('the demo makes its sample estate once, and Ctrl-C stops it cleanly', async () => {
  const storage = await scratchStorage();
  const postIds = [];
  for (let starts = 0; starts < 2; starts++) {
    const server = run(['serve', '--demo'], storage);
    const url = await server.ready();
    const [{ idToken }] = (await client(url).get('/auth/options')).residents;
    postIds.push((await (await signIn(url, '', idToken)).get('/posts')).items.map(({ id }) => id));
    expect(await server.stop()).toEqual({ code: 0, output: `The demo is ready at ${url}\n` });
  }
  expect(postIds[0].length).toBeGreaterThan(3);
  expect(postIds[1]).toEqual(postIds[0]);
});

test('real mode prints a setup code while it has no estate, and setup-code makes another', async () => {
  const storage = await scratchStorage();
  const server = run(['serve'], { ...storage, ...REAL });
  const port = new URL(await server.ready()).port;
  expect(server.output()).toMatch(/setup code (\w{4}-){2}\w{4}\n/);
  expect(await run(['setup-code'], storage).exited).toEqual({
    code: 0,
    output: expect.stringMatching(/^(\w{4}-){2}\w{4}\n$/),
  });

  expect(await run(['serve'], { ...(await scratchStorage()), ...REAL, PORT: port }).exited).toEqual({
    code: 1,
    output: `Port ${port} is in use; stop the other program or set PORT to a free one.\n`,
  });
});

test('a second server on one SQLite folder refuses, other commands run, and a kill frees the folder', async () => {
  const storage = { DATA_DIR: await scratchFolder() };
  const first = await serveDemo(storage);
  expect(await run(['serve', '--demo'], storage).exited).toEqual({
    code: 1,
    output: `Another server is using ${storage.DATA_DIR}; stop it first, or use PostgreSQL to run several.\n`,
  });
  for (const command of ['backup', 'list']) expect((await run([command], storage).exited).code).toBe(0);

  await first.stop('SIGKILL');
  expect(await client((await serveDemo(storage)).url).get('/health')).toEqual({ status: 'ok' });
});

test('in a folder that anyone may read, our files are private, also those that were left open', async () => {
  const DATA_DIR = await scratchFolder();
  async function openToOthers(options) {
    const names = await readdir(DATA_DIR, options);
    const modes = await Promise.all(names.map(async (name) => (await stat(path.join(DATA_DIR, name))).mode));
    return names.filter((_, at) => modes[at] & 0o077);
  }
  await chmod(DATA_DIR, 0o755);
  await (await serveDemo({ DATA_DIR })).stop('SIGKILL');
  expect(await openToOthers({ recursive: true })).toEqual([]);

  const leftOpen = ['estate.sqlite', 'estate.sqlite-shm', 'estate.sqlite-wal', 'photos'];
  for (const name of leftOpen) await chmod(path.join(DATA_DIR, name), 0o755);
  expect(await openToOthers()).toEqual(leftOpen);
  await serveDemo({ DATA_DIR });
  expect(await openToOthers()).toEqual([]);
});

test('--help names every command, --version gives the version, and a typo gets a hint', async () => {
  const [help, version, typo] = await Promise.all(
    ['--help', '--version', 'bakup'].map((word) => run([word]).exited),
  );
  expect(help.output).toMatch(/serve.+check.+setup-code.+backup.+restore.+list.+make-admin/s);
  expect(version).toEqual({ code: 0, output: expect.stringMatching(/^\d+\.\d+\.\d+\n$/) });
  expect(typo).toEqual({ code: 1, output: expect.stringContaining('Did you mean backup?') });
});

test('a shutdown finishes the request under way, and takes no new one', async () => {
  const storage = await scratchStorage();
  const server = await serveDemo(storage);
  const { admin } = await foundEstate(server.url);
  const post = request(`${server.url}/api/v1/posts`, {
    method: 'POST',
    headers: { ...admin.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(post, 'continue');

  const stopped = server.stop('SIGTERM');
  await expect
    .poll(() => admin.get('/health').catch(({ code }) => code), { timeout: 30_000 })
    .toBe('ECONNREFUSED');
  const [response] = await once(post.end(JSON.stringify({ text: 'Just in time' })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);

  const { url } = await startServer({ storage, now: new Date().toISOString() });
  expect((await client(url, admin.token).get('/posts')).items).toMatchObject([{ text: 'Just in time' }]);
});

test('list and make-admin give an admin to an estate that has none, beside the running server', async () => {
  const storage = await scratchStorage();
  const server = await startServer({ storage });
  const { admin, buildings } = await server.foundEstate();
  await admin.delete('/me');

  const [, code] = /([\w-]{9}) +│ 'Test Court' +│ 0 +│ 0 /.exec((await run(['list'], storage).exited).output);
  const ola = await server.signIn('Ola');
  await ola.post('/join', { code, displayName: 'Ola Nowak', buildingId: buildings[0].id, unit: '2' });
  const { output } = await run(['list', code.toLowerCase()], storage).exited;
  const [, id] = /([\w-]{36}) +│ 'Ola Nowak'.*'pending'/.exec(output);
  expect((await run(['make-admin', id], storage).exited).code).toBe(0);
  expect((await ola.get('/me')).membership).toMatchObject({ status: 'active', role: 'admin' });
  expect((await ola.get('/members')).items).toMatchObject([{ displayName: 'Ola Nowak' }]);

  expect(await run(['make-admin', 'nobody'], storage).exited).toEqual({
    code: 1,
    output: 'No member or applicant has this id; "estate list <join-code>" shows them.\n',
  });
});

test.each([
  [
    {},
    'Set SMTP_URL and MAIL_FROM to sign people in by e-mail, or OIDC_ISSUER and OIDC_CLIENT_ID for a provider, or run the demo with --demo.',
  ],
  [
    { NODE_OPTIONS: '--no-experimental-require-module' },
    `Node ${process.versions.node} cannot run this; install the latest Node 22.`,
  ],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [
    { ...REAL, OIDC_ISSUER: 'http://login.example' },
    'OIDC_ISSUER must be an https:// address, or http:// on loopback.',
  ],
  [
    { ...REAL, OIDC_CLIENT_ID: 'phone=abc' },
    'OIDC_CLIENT_ID must be one id, or a list such as web=abc,ios=def,android=ghi.',
  ],
  ...['true', '0.0.0.0/0'].map((TRUST_PROXY) => [
    { TRUST_PROXY },
    'TRUST_PROXY must list the addresses of your proxies, such as loopback or 10.0.0.5,10.1.0.0/16.',
  ]),
  [{ PUBLIC_URL: 'estate.example' }, 'PUBLIC_URL must be an address such as https://estate.example.'],
])('%j gets one plain sentence', async (env, sentence) => {
  expect(await run(['serve'], { ...(await scratchStorage()), ...env }).exited).toEqual({
    code: 1,
    output: `${sentence}\n`,
  });
});
