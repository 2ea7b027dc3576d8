import { DAY, HOUR, rates } from '@estate/contract';
import { generateKeyPair, SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { issueSetupCode } from '../src/features/memberships/setup-codes';
import { CLIENT_ID, startProvider } from './support/provider';
import { client, ESTATE } from './support/residents';
import { afterThisFile, refusal, scratchStorage, startServer } from './support/server';

const provider = await startProvider();
afterThisFile(provider.close);

describe('real mode', async () => {
  const server = await startServer({
    mode: 'real',
    env: { ...provider.env, OIDC_CLIENT_ID: `web=${CLIENT_ID}, ios=for-ios` },
  });
  const seconds = server.now() / 1000;
  const idToken = (claims = {}, key = provider.privateKey) =>
    new SignJWT({
      iss: provider.env.OIDC_ISSUER,
      aud: CLIENT_ID,
      sub: 'ola',
      name: 'Ola Berg',
      nonce: 'n',
      exp: seconds + 60,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'key' })
      .sign(key);
  const signIn = async (token) =>
    client(server.url).try.post('/auth/session', { idToken: await token, nonce: 'n' });

  test("one subject is one user, from any platform's client", async () => {
    const [web, ios] = [await signIn(idToken()), await signIn(idToken({ aud: 'for-ios' }))];
    expect(web.body.user).toEqual({ id: ios.body.user.id, displayName: 'Ola Berg', photoUrl: null });
  });

  test.each([
    ['a wrong signature', async () => idToken({}, (await generateKeyPair('RS256')).privateKey)],
    ['a wrong issuer', () => idToken({ iss: 'https://other.example' })],
    ['a wrong audience', () => idToken({ aud: 'another-app' })],
    ['a past expiry', () => idToken({ exp: seconds - 10 })],
    ['no expiry', () => idToken({ exp: undefined })],
    ['a wrong nonce', () => idToken({ nonce: 'other' })],
    ["the demo's form", () => 'sample-admin'],
  ])('a token with %s is refused', async (_, make) => {
    expect(await signIn(make())).toEqual(
      refusal(401, 'sign_in_failed', { message: 'Sign-in failed, try again' }),
    );
  });

  test('the app learns where to sign in through discovery', async () => {
    expect(await client(server.url).get('/auth/options', { platform: 'ios' })).toEqual({
      mode: 'real',
      emailSignIn: false,
      authorizationEndpoint: `${provider.env.OIDC_ISSUER}/auth`,
      clientId: 'for-ios',
      scopes: ['openid', 'profile'],
    });
  });

  test('a setup code creates one estate, and ends the codes printed before it', async () => {
    const issue = () => issueSetupCode(server.services.engine.db, server.now());
    const [older, code] = [await issue(), await issue()];
    const [first, second] = [
      await server.signIn('A', await idToken({ sub: 'a' })),
      await server.signIn('B', await idToken({ sub: 'b' })),
    ];
    const wrong = refusal(403, 'setup_code_wrong');

    expect(await first.try.post('/estates', ESTATE)).toEqual(
      refusal(400, 'invalid', { fields: { setupCode: 'Fill this in' } }),
    );
    await first.post('/estates', { ...ESTATE, setupCode: ` ${code.toLowerCase()} ` });
    for (const setupCode of [code, older])
      expect(await second.try.post('/estates', { ...ESTATE, setupCode })).toEqual(wrong);
    expect((await second.try.post('/estates', { ...ESTATE, setupCode: await issue() })).status).toBe(200);
  });
});

test('a database opens only in the mode that made it', async () => {
  const storage = await scratchStorage();
  await (await startServer({ mode: 'real', env: provider.env, storage })).close();
  await expect(startServer({ storage })).rejects.toThrow('made in real mode');
});

describe('sessions', async () => {
  const server = await startServer();

  test('in the demo each string is its own user', async () => {
    const [a, again, b] = [
      await server.signIn('', 'a'),
      await server.signIn('', 'a'),
      await server.signIn('', 'b'),
    ];
    expect([a.id === again.id, a.id === b.id]).toEqual([true, false]);
  });

  test('a token is stored hashed, renewed by use, and expires unused', async () => {
    const [regular, absent] = [await server.signIn('Regular'), await server.signIn('Absent')];
    expect(JSON.stringify(await server.dump())).not.toContain(regular.token);
    await server.moveClock(60 * DAY);
    await regular.get('/me');
    await server.moveClock(60 * DAY);
    expect([(await regular.try.get('/me')).status, (await absent.try.get('/me')).status]).toEqual([200, 401]);
  });

  test("a member sees their devices and ends one, but never someone else's", async () => {
    const estate = await server.foundEstate();
    const ola = await estate.add('Ola');
    const device = { system: 'Windows', browser: 'Firefox' };
    const { token } = await client(server.url).post('/auth/session', { idToken: ola.idToken, device });
    const laptop = client(server.url, token);
    const socket = await server.connect(laptop);
    const usedAt = server.now();
    await server.moveClock(2 * HOUR);

    const [other, own] = (await ola.get('/sessions')).items;
    expect([other, own]).toMatchObject([
      { ...device, current: false },
      { system: null, current: true },
    ]);
    expect([other, own].map(({ lastUsedAt }) => Date.parse(lastUsedAt))).toEqual([usedAt, server.now()]);

    expect((await estate.admin.try.delete(`/sessions/${other.id}`)).status).toBe(404);
    await ola.delete(`/sessions/${other.id}`);
    expect((await laptop.try.get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await ola.get('/sessions')).items).toEqual([own]);
  });

  test('signing out revokes the token, closes its socket and forgets its push token', async () => {
    const { admin } = await server.foundEstate();
    await admin.put('/devices', { pushToken: 'phone-1', platform: 'ios' });
    const socket = await server.connect(admin);
    await admin.delete('/auth/session');
    expect((await admin.try.get('/me')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await server.dump()).devices).toEqual([]);
  });
});

test('an invitation names its estate to someone signed out, and only wrong codes count as guesses', async () => {
  const server = await startServer({ env: { RATE_LIMITS: 'on' } });
  const { joinCode } = await server.foundEstate();
  const open = (code) => client(server.url).try.get(`/invitations/${code}`);
  for (let guess = 0; guess < rates.codeGuess.count; guess++) {
    expect((await open(joinCode.toLowerCase())).body).toEqual({ estateName: ESTATE.name });
    expect(await open(`AAAAAAA${guess}`)).toEqual(refusal(404, 'code_not_recognised'));
  }
  const untried = await server.foundEstate();
  expect(await open(untried.joinCode)).toEqual(refusal(429, 'too_fast'));
});

test('a whole meeting on one network can scan an old poster, and then the new one', async () => {
  const server = await startServer({ env: { RATE_LIMITS: 'on' } });
  const { admin, joinCode: old } = await server.foundEstate();
  const { joinCode } = await admin.post('/admin/join-code');
  const scan = (code) =>
    Promise.all(Array.from({ length: 80 }, () => client(server.url).try.get(`/invitations/${code}`)));
  expect(await scan(old)).toEqual(Array(80).fill(refusal(404, 'code_not_recognised')));
  expect((await scan(joinCode)).map(({ body }) => body)).toEqual(Array(80).fill({ estateName: ESTATE.name }));
});

test("a new estate's first steps are ticked off as they are done, and end after a month", async () => {
  const server = await startServer();
  const { admin, apply } = await server.foundEstate();
  const left = async () =>
    (await admin.get('/admin/first-steps')).steps.flatMap(({ step, done }) => (done ? [] : step));
  expect(await left()).toEqual(['invite', 'welcome', 'offer']);
  await apply('Ola');
  await admin.post('/posts', { text: 'Welcome' });
  expect(await left()).toEqual(['offer']);
  await server.moveClock(30 * DAY);
  expect(await left()).toEqual([]);
});
