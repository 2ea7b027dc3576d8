import { startQuirkyProvider } from '../server/test/support/quirky-provider';
import { client, ESTATE, signIn } from '../server/test/support/residents';
import { agree, button, expect, field, openTab, serve, tap, test, text } from './support/app';
import { gateBefore } from './support/gate';

test('a link outlasts a reload and a provider that cuts off its opener and has a query of its own', async ({
  open,
}) => {
  const provider = await startQuirkyProvider({
    metadata: (issuer) => ({ authorization_endpoint: `${issuer}/auth?policy=residents` }),
    headers: { 'cross-origin-opener-policy': 'same-origin' },
  });
  const server = await serve([], provider.env);
  try {
    const grant = { platform: 'web', code: 'any', codeVerifier: 'v'.repeat(43), redirectUri: server.url };
    const ola = await signIn(
      server.url,
      'Ola',
      (await client(server.url).post('/auth/exchange', grant)).idToken,
    );
    await ola.post('/estates', { ...ESTATE, setupCode: /setup code (\S+)/.exec(server.output())[1] });
    const post = await ola.post('/posts', { text: 'The lift is mended' });

    const page = await open(undefined, `${server.url}/post/${post.id}`);
    await expect(page).toHaveURL(/sign-in/);
    await page.reload();
    await tap(page, 'Sign in');
    await expect(text(page, 'Continue as Ola')).toBeVisible();
    await page.goBack();
    await tap(page, 'Sign in');
    await text(page, 'Continue as Ola').click();

    await expect(field(page, 'Write a comment')).toBeVisible();
    await expect(page).toHaveURL(`${server.url}/post/${post.id}`);
    expect(provider.visits[1]).toMatchObject({ policy: 'residents', code_challenge: expect.any(String) });
    await tap(page, 'Back');
    await expect(button(page, 'New post')).toBeVisible();

    const stranger = await open(undefined, `${server.url}/signed-in?code=1&state=made-up`);
    await expect(text(stranger, 'Sign-in failed, try again')).toBeVisible();
  } finally {
    await server.close();
    provider.close();
  }
});

test('a link that finds its session ended opens after signing in, and only once', async ({
  server,
  open,
}) => {
  const anna = await signIn(server.url, 'Anna', 'sample-lender');
  const [post] = (await anna.get('/posts')).items;
  const page = await open(anna, '/services');
  await expect(button(page, /^Parking/)).toBeVisible();
  await page.goto('/api/v1/health');
  await anna.delete('/auth/session');

  await page.goto(`/post/${post.id}`);
  await tap(page, /Anna Kowal.*Owns a parking spot/);
  await expect(page).toHaveURL(`/post/${post.id}`);
  await expect(field(page, 'Write a comment')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'New post')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('an invitation names its estate, and outlasts reloads on either side of signing in', async ({
  estate,
  open,
}) => {
  const page = await open(undefined, `/invite/${estate.joinCode}`);
  await expect(text(page, 'Join Test Court')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Join Test Court')).toBeVisible();
  await tap(page, /Noor Haddad/);
  await expect(field(page, 'Unit')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Unit')).toBeVisible();
});

test('signing out offline revokes the token on reconnecting', async ({ estate, open }) => {
  const gate = await gateBefore(estate.admin.url);
  const ola = await estate.add('Ola');
  const page = await open({ ...ola, url: gate.url });
  await openTab(page, 'Profile');
  gate.cut();
  await tap(page, 'Sign out');
  await expect(text(page, "You're offline")).toBeVisible();
  expect((await ola.try.get('/me')).status).toBe(200);
  gate.restore();
  await expect.poll(async () => (await ola.try.get('/me')).status, { timeout: 30_000 }).toBe(401);
  gate.close();
});

test('Profile lists the devices that are signed in, and ends one', async ({ estate, open }) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, '/profile');
  await tap(page, 'Signed-in devices');
  await expect(text(page, 'This device')).toBeVisible();
  const device = { system: 'Windows', browser: 'Firefox' };
  const { token } = await client(ola.url).post('/auth/session', { idToken: ola.idToken, device });
  const laptop = await open({ ...ola, token });
  await expect(button(laptop, 'New post')).toBeVisible();

  await tap(page, 'Sign out: Firefox on Windows');
  await agree(page, 'Sign out');
  await expect(text(page, 'Firefox on Windows')).toBeHidden();
  await expect(laptop).toHaveURL(/sign-in/);
});
