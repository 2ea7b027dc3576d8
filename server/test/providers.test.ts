// One test for each habit of a real OpenID provider.
import { describe, expect, test, vi } from 'vitest';
import { startQuirkyProvider } from './support/quirky-provider';
import { client } from './support/residents';
import { afterThisFile, refusal, startServer } from './support/server';

const FAILED = refusal(401, 'sign_in_failed');
const SECRET = 'a secret-with+signs%';

async function serveWith(habits, env = {}) {
  const provider = await startQuirkyProvider(habits);
  afterThisFile(provider.close);
  const server = await startServer({
    mode: 'real',
    env: { ...provider.env, PUBLIC_URL: 'https://estate.example', ...env },
    now: new Date().toISOString(),
  });
  const warn = vi.spyOn(server.services.log, 'warn');
  const anyone = client(server.url);
  const exchange = (platform = 'web') =>
    anyone.try.post('/auth/exchange', {
      platform,
      code: 'code',
      codeVerifier: 'v'.repeat(43),
      redirectUri: 'https://estate.example/signed-in',
    });
  const signIn = async (platform) => anyone.post('/auth/session', (await exchange(platform)).body);
  return { provider, server, anyone, exchange, signIn, logged: () => JSON.stringify(warn.mock.calls) };
}

describe("the web client's secret", () => {
  const listing =
    (...methods) =>
    () => ({ token_endpoint_auth_methods_supported: methods });
  const both = listing('client_secret_basic', 'client_secret_post');
  const onlyIn = (place, answer) => (sent) => (sent[place] === SECRET ? undefined : answer);
  const invalidClient = [401, { error: 'invalid_client' }];

  test.each([
    ['in the header where discovery lists no way', () => ({}), onlyIn('basicSecret', invalidClient), 1],
    [
      'in the body where only that is listed',
      listing('client_secret_post'),
      onlyIn('client_secret', invalidClient),
      1,
    ],
    ['in the body where the client was registered so', both, onlyIn('client_secret', invalidClient), 1],
    ['in the header where the client was registered so', both, onlyIn('basicSecret', invalidClient), 2],
    ['in the header after a bare 403', both, onlyIn('basicSecret', [403]), 2],
    [
      'unencoded to a provider that does not decode the header',
      both,
      ({ basic }) => (basic === `estate-app:${SECRET}` ? undefined : [403]),
      3,
    ],
  ])('goes %s', async (_, metadata, refuse, requests) => {
    const { provider, signIn } = await serveWith({ metadata, refuse }, { OIDC_WEB_CLIENT_SECRET: SECRET });
    expect((await signIn()).user.displayName).toBe('Ola Berg');
    expect(provider.tokenRequests).toHaveLength(requests);
    await signIn();
    expect(provider.tokenRequests).toHaveLength(requests + 1);
  });

  test("is not sent for a phone's own client", async () => {
    const { provider, signIn } = await serveWith({}, { OIDC_WEB_CLIENT_SECRET: SECRET });
    await signIn('ios');
    expect(JSON.stringify(provider.tokenRequests)).not.toContain(SECRET);
  });
});

test('an e-mail address in place of the name is not stored', async () => {
  const { server, signIn } = await serveWith({ claims: { name: 'ola@example.org' } });
  expect((await signIn()).user.displayName).toBe('');
  expect(JSON.stringify(await server.dump())).not.toContain('ola@example.org');
});

test("a refusal is logged in the provider's words, and a dead code is not sent again", async () => {
  const refuse = () => [400, { error: 'invalid_grant', error_description: 'The redirect URI differs' }];
  const { provider, exchange, logged } = await serveWith({ refuse }, { OIDC_WEB_CLIENT_SECRET: SECRET });
  expect(await exchange()).toEqual(FAILED);
  expect(logged()).toContain('invalid_grant: The redirect URI differs');
  expect(provider.tokenRequests).toHaveLength(1);
});

test('a provider that hangs is a failed sign-in', async () => {
  const hanging = ['/.well-known/openid-configuration', '/token'].map(async (hangsOn) => {
    const { exchange, logged } = await serveWith({ hangsOn });
    expect(await exchange()).toEqual(FAILED);
    expect(logged()).toContain('timed out');
  });
  await Promise.all(hanging);
});

test('an ID token opens one session, however it is raced or respelt', async () => {
  const { server, anyone, exchange } = await serveWith({});
  const { idToken } = (await exchange()).body;
  const replies = await Promise.all([1, 2, 3].map(() => anyone.try.post('/auth/session', { idToken })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  expect(await anyone.try.post('/auth/session', { idToken: `${idToken}==` })).toEqual(FAILED);
  expect((await server.dump()).sessions).toHaveLength(1);
});

test('the scope `profile` is asked for only where the provider has it', async () => {
  const { anyone } = await serveWith({ metadata: () => ({ scopes_supported: ['openid', 'email', 'name'] }) });
  expect((await anyone.get('/auth/options')).scopes).toEqual(['openid']);
});

test('with a web client alone, a phone uses it and comes back by way of the server', async () => {
  const refuse = ({ basicSecret }) =>
    basicSecret === SECRET ? undefined : [401, { error: 'invalid_client' }];
  const env = { OIDC_CLIENT_ID: 'web=only', OIDC_WEB_CLIENT_SECRET: SECRET };
  const { server, anyone, signIn } = await serveWith({ refuse }, env);
  expect(await anyone.get('/auth/options', { platform: 'android' })).toMatchObject({
    clientId: 'only',
    redirectUri: 'https://estate.example/api/v1/auth/return',
  });
  const back = await fetch(`${server.url}/api/v1/auth/return?code=a%2Bb&state=s`, { redirect: 'manual' });
  expect([back.status, back.headers.get('location')]).toEqual([302, 'estate://signed-in?code=a%2Bb&state=s']);
  expect((await signIn('android')).user.id).toBe((await signIn('web')).user.id);
});

test('several clients at a provider that gives each its own subjects draw a warning', async () => {
  const metadata = () => ({ subject_types_supported: ['pairwise'] });
  const { anyone, logged } = await serveWith({ metadata }, { OIDC_CLIENT_ID: 'web=a,ios=b' });
  await anyone.get('/auth/options');
  expect(logged()).toContain('set OIDC_CLIENT_ID to web=<id> alone');
});

test("an issuer that stands for many tenants is refused, with the provider's own in the log", async () => {
  const { anyone, logged } = await serveWith({ metadata: (issuer) => ({ issuer: `${issuer}/{tenantid}` }) });
  expect(await anyone.try.get('/auth/options')).toEqual(FAILED);
  expect(logged()).toContain('{tenantid}');
});
