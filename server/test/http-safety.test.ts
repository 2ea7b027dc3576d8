import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { limits, rates } from '@estate/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { openEngine } from '../src/platform/database/engine';
import { networkOf } from '../src/platform/http/client-address';
import { readSettings } from '../src/platform/settings';
import { eventually, scratchFolder, serveDemo } from './support/processes';
import { foundEstate } from './support/residents';
import { onPostgres, refusal, scratchStorage, startServer, statusCounts, tryUpload } from './support/server';

const times = (count, attempt) => Promise.all(Array.from({ length: count }, (_, at) => attempt(at)));

describe('headers', async () => {
  const WEB_DIR = await scratchFolder();
  await writeFile(path.join(WEB_DIR, 'index.html'), '<!doctype html>');
  const { url } = await startServer({ env: { WEB_DIR } });
  const headersOf = async (address) => Object.fromEntries((await fetch(address)).headers);

  test.each(['/', '/post/1'])('%s runs only its own scripts, and leaves HTTP alone', async (page) => {
    const headers = await headersOf(url + page);
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-opener-policy': 'same-origin',
    });
    expect(JSON.stringify(headers)).not.toMatch(/upgrade-insecure|strict-transport/);
  });

  test.each(['/health', '/posts', '/%ff'])(
    '%s of the API is never cached or taken for a page',
    async (route) => {
      expect(await headersOf(`${url}/api/v1${route}`)).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('an https:// PUBLIC_URL keeps browsers on HTTPS', async () => {
    const secure = await startServer({ env: { WEB_DIR, PUBLIC_URL: 'https://estate.example' } });
    expect((await headersOf(secure.url))['strict-transport-security']).toBe('max-age=31536000');
  });
});

test('logs name the route and the fault, and hold no token, code or text', async () => {
  const storage = await scratchStorage();
  const server = await serveDemo({ ...storage, LOG_LEVEL: 'debug' });
  const { admin } = await foundEstate(server.url);
  const { db, close } = await openEngine(readSettings('demo', storage), () => {});
  // PostgreSQL's error then carries the whole row.
  await sql`alter table posts add column broken integer check (body not like '%private%')`
    .execute(db)
    .finally(close);

  await admin.try.get('/join/PRIVATE2');
  expect(await admin.try.post('/posts', { text: 'private words' })).toEqual(refusal(500, 'server_fault'));
  await eventually(server.logs).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        level: 'debug',
        route: 'GET /api/v1/join/:code',
        code: 'code_not_recognised',
      }),
      expect.objectContaining({
        level: 'error',
        route: 'POST /api/v1/posts',
        err: expect.objectContaining({
          code: onPostgres ? '23514' : 'SQLITE_CONSTRAINT_CHECK',
          stack: expect.any(Array),
        }),
      }),
    ]),
  );
  expect(server.output()).not.toMatch(/private words|PRIVATE2/);
  expect(server.output()).not.toContain(admin.token);
});

describe('the sign-in rate', () => {
  /** A server on which `address` has used up its sign-ins. */
  async function spentFor(address, env = {}) {
    const { url, services } = await startServer({ env: { RATE_LIMITS: 'on', ...env } });
    await times(rates.signIn.count, () => services.limiter.spend('signIn', networkOf(address)));
    return async (forwardedFor) => {
      const { status } = await fetch(`${url}/api/v1/auth/session`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
        body: JSON.stringify({ idToken: 'someone' }),
      });
      return status;
    };
  }

  test.each([{}, { TRUST_PROXY: '192.0.2.0/24' }])(
    'with %j, a client cannot name its own address',
    async (env) => {
      expect(await (await spentFor('127.0.0.1', env))('203.0.113.9')).toBe(429);
    },
  );

  test("behind a proxy, it counts the proxy's word and not the client's", async () => {
    const signInFrom = await spentFor('203.0.113.9', { TRUST_PROXY: 'loopback' });
    expect(await signInFrom('203.0.113.9')).toBe(429);
    expect(await signInFrom('::ffff:203.0.113.9')).toBe(429);
    expect(await signInFrom('198.51.100.1, 203.0.113.9')).toBe(429);
    expect(await signInFrom('198.51.100.1')).toBe(200);
  });

  test('counts an IPv6 network as one client', async () => {
    const signInFrom = await spentFor('2001:db8:0:0:1:2:3:4', { TRUST_PROXY: 'loopback' });
    expect(await signInFrom('2001:DB8::9')).toBe(429);
    expect(await signInFrom('2001:db8:0:1::9')).toBe(200);
  });
});

describe('limits', async () => {
  const server = await startServer({ env: { RATE_LIMITS: 'on' } });
  const estate = await server.foundEstate();

  test('200 people at one address can all join', async () => {
    const people = await times(200, (at) => estate.apply(`Neighbour ${at}`));
    expect(new Set(people.map(({ membershipId }) => membershipId)).size).toBe(200);
  });

  test.each([
    ['write', (person) => person.try.post('/posts', {})],
    ['message', (person) => person.try.post('/conversations/none/messages', {})],
    ['upload', (person) => person.try.post('/uploads', {})],
    ['codeGuess', (person) => person.try.get('/join/AAAAAAAA')],
  ])('the %s rate stops one member and not their neighbour', async (rate, attempt) => {
    const [hasty, calm] = [await estate.add('Hasty'), await estate.add('Calm')];
    await times(rates[rate].count - 2, () => server.services.limiter.spend(rate, hasty.id));
    expect(statusCounts([await attempt(hasty), await attempt(calm)])[429]).toBeUndefined();
    await attempt(hasty);
    expect(await attempt(hasty)).toEqual(refusal(429, 'too_fast'));
    expect((await attempt(calm)).status).not.toBe(429);
  });

  test('messages over the socket share the rate of those over HTTP', async () => {
    const hasty = await estate.add('Hasty');
    await times(rates.message.count, () => server.services.limiter.spend('message', hasty.id));
    expect((await (await server.connect(hasty)).emitWithAck('message:send', {})).error.code).toBe('too_fast');
  });

  test('a body, a photo and a socket message that are too large are refused', async () => {
    const { admin } = estate;
    expect(await admin.try.post('/posts', { text: 'a'.repeat(limits.bodyBytes) })).toEqual(
      refusal(413, 'too_large'),
    );
    expect(await tryUpload(admin, Buffer.alloc(limits.photoBytes + 1))).toEqual(
      refusal(413, 'photo_too_large'),
    );
    const socket = await server.connect(admin);
    await expect(
      socket.emitWithAck('message:send', { body: 'a'.repeat(limits.socketMessageBytes) }),
    ).rejects.toThrow('disconnected');
  });
});
