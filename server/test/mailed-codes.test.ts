import { DAY, MINUTE } from '@estate/contract';
import { describe, expect, test } from 'vitest';
import { runEstate } from './support/command';
import { smtpError } from './support/mail-server';
import { box, newAddress, other, serveWithMail, times, WRONG } from './support/mailed-codes';
import { startQuirkyProvider } from './support/quirky-provider';
import { afterThisFile, refusal, scratchStorage, startServer, statusCounts } from './support/server';

describe('with mail and no provider', async () => {
  const { server, caller, codeAt, ask, redeem, signIn, confirm, foundEstate } = await serveWithMail();

  test('a code signs in, whatever the case and spaces, and no ID token does', async () => {
    expect(await caller().get('/auth/options')).toEqual({ mode: 'real', emailSignIn: true });
    const ola = await signIn('ola@example.org');
    await caller().post('/auth/email', { email: ' Ola@Example. ORG\u200b', language: 'pl' });
    const code = await codeAt('ola@example.org');
    expect(code).toMatch(/^\d{6}$/);
    const { body } = await redeem('OLA@example.org ', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect(body.user).toEqual({ id: ola.id, displayName: '', photoUrl: null });
    expect(await caller().try.post('/auth/session', { idToken: 'sample-admin' })).toEqual(
      refusal(401, 'sign_in_failed'),
    );
  });

  test.each(['ola', 'ola@example', 'a@example.org,b@example.org', 'Ola a@example.org'])(
    '%s is no address',
    async (email) => {
      expect((await caller().try.post('/auth/email', { email })).body.fields).toHaveProperty('email');
    },
  );

  test('neither a code nor the address of someone who never signs in is kept', async () => {
    const email = newAddress();
    const code = await ask(email);
    const stored = JSON.stringify(await server.dump());
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(stored).not.toContain(email);
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await ask(early), await ask(late)];
    await server.moveClock(10 * MINUTE - 1);
    expect((await redeem(early, codes[0])).status).toBe(200);
    await server.moveClock(1);
    expect(await redeem(late, codes[1])).toEqual(WRONG);
  });

  test('a code works once, and only for its address', async () => {
    const email = newAddress();
    const code = await ask(email);
    expect(await redeem(newAddress(), code)).toEqual(WRONG);
    expect(statusCounts(await times(4, () => redeem(email, code)))).toEqual({ 200: 1, 401: 3 });
  });

  test.each([
    [4, 200],
    [5, 401],
    [30, 401],
  ])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
    const email = newAddress();
    const code = await ask(email);
    await times(tries, () => redeem(email, other(code)));
    expect(Math.max(...(await server.dump()).mailedCodes.map((row) => row.tries))).toBeLessThanOrEqual(5);
    expect((await redeem(email, code)).status).toBe(status);
  });

  test("a stranger can neither use nor kill the app's code, and a slow first mail still works", async () => {
    const [email, app] = [newAddress(), { attempt: 'a secret of this phone' }];
    const [first, second] = [await ask(email, app), await ask(email, app)];
    await ask(email);
    await times(10, () => redeem(email, other(first)));
    expect(await redeem(email, first)).toEqual(WRONG);
    expect((await redeem(email, first, app)).status).toBe(200);
    expect(await redeem(email, second, app)).toEqual(WRONG);
  });

  test('an address is changed by confirming the new one, and the old one is told', async () => {
    const [ola, email] = [await signIn(), newAddress()];
    await ola.post('/me/email/code', { email });
    expect(await redeem(email, await codeAt(email))).toEqual(WRONG);
    expect((await confirm(ola, email)).body).toEqual({ email, mail: 'on', signsIn: true, canRemove: false });
    expect((await signIn(email)).id).toBe(ola.id);
    expect(box.to(ola.email).at(-1).subject).toBe('Your account has a new e-mail address');
    expect((await signIn(ola.email)).id).not.toBe(ola.id);
    expect(await ola.try.delete('/me/email')).toEqual(refusal(409, 'email_needed'));
  });

  test('an address belongs to one account, also when two confirm it at once', async () => {
    const [people, email] = [[await signIn(), await signIn()], newAddress()];
    const codes = [];
    for (const person of people)
      codes.push(await person.post('/me/email/code', { email }).then(() => codeAt(email)));
    const replies = await times(2, (at) => people[at].try.put('/me/email', { email, code: codes[at] }));
    expect(replies.map(({ body }) => body.code ?? body.email).sort()).toEqual(['email_taken', email]);
  });

  test('no admin sees an address, and deleting the account erases it but gives no second vote', async () => {
    const { admin, add } = await foundEstate();
    const ola = await add();
    const lists = ['/members', `/members/${ola.id}`, '/admin/memberships?status=active'];
    expect(JSON.stringify(await times(3, (at) => admin.get(lists[at])))).not.toContain(ola.email);

    const vote = await admin.post('/admin/votes', {
      title: 'The board',
      kind: 'election',
      options: ['Jan', 'Eva'],
      maxChoices: 1,
      closesAt: new Date(server.now() + DAY).toISOString(),
    });
    const ballot = { optionIds: [vote.options[0].id] };
    await ola.post(`/votes/${vote.id}/ballot`, ballot);
    await ola.delete('/me');
    expect(JSON.stringify(await server.dump())).not.toContain(ola.email);
    expect((await (await add(ola.email)).try.post(`/votes/${vote.id}/ballot`, ballot)).status).toBe(409);
  });
});

describe('when the mail server fails', () => {
  async function failOnce(work) {
    const site = await serveWithMail();
    const { admin } = await site.foundEstate();
    const [email, arrived] = [newAddress(), []];
    box.answer = (mail) => {
      arrived.push(/^\d+/.exec(mail.subject)[0]);
      throw smtpError(451);
    };
    await site.ask(email).finally(() => (box.answer = () => {}));
    await work({ ...site, admin, email, firstCode: arrived[0] });
  }

  test('a second try holds the same code, so a mail whose answer was lost still works', () =>
    failOnce(async ({ server, codeAt, redeem, email, firstCode }) => {
      expect(JSON.stringify(await server.dump())).not.toMatch(new RegExp(`\\b${firstCode}\\b`));
      await server.moveClock(MINUTE);
      expect(await codeAt(email)).toBe(firstCode);
      expect((await redeem(email, firstCode)).status).toBe(200);
    }));

  test('a code that has been used is not mailed again', () =>
    failOnce(async ({ server, codeAt, redeem, email, firstCode }) => {
      expect((await redeem(email, firstCode)).status).toBe(200);
      await server.moveClock(MINUTE);
      expect(await codeAt(email)).toBeUndefined();
    }));

  test('any address is told so, until mail goes again', () =>
    failOnce(async ({ server, tryAsk, signIn, admin }) => {
      const ofMember = await tryAsk(admin.email);
      expect(ofMember).toEqual(refusal(409, 'mail_failing'));
      expect(await tryAsk(newAddress())).toEqual(ofMember);
      expect(await admin.try.post('/me/email/code', { email: newAddress() })).toEqual(ofMember);
      await server.moveClock(MINUTE);
      await server.services.outbox.sendDue();
      expect((await signIn(admin.email)).id).toBe(admin.id);
    }));
});

describe('beside a provider', async () => {
  const provider = await startQuirkyProvider();
  afterThisFile(provider.close);
  const now = new Date().toISOString();

  async function signInAtProvider({ server, caller }) {
    const grant = { platform: 'web', code: 'any', codeVerifier: 'v'.repeat(43), redirectUri: server.url };
    return server.signIn('Ola', (await caller().post('/auth/exchange', grant)).idToken);
  }

  test('an address gets mail and opens no way in', async () => {
    const site = await serveWithMail({ env: provider.env, now });
    const [ola, email] = [await signInAtProvider(site), newAddress()];
    expect((await site.confirm(ola, email)).body).toMatchObject({ signsIn: false, canRemove: true });
    const off = refusal(403, 'email_sign_in_off');
    expect([
      await site.caller().try.post('/auth/email', { email }),
      await site.redeem(email, '123456'),
    ]).toEqual([off, off]);
    await ola.delete('/me/email');
    expect((await ola.get('/me/email')).email).toBeNull();
  });

  test('with EMAIL_SIGN_IN=on both ways open one account', async () => {
    const site = await serveWithMail({ env: { ...provider.env, EMAIL_SIGN_IN: 'on' }, now });
    const [ola, email] = [await signInAtProvider(site), newAddress()];
    await site.confirm(ola, email);
    expect((await site.signIn(email)).id).toBe(ola.id);
  });

  test('codes are still offered while the provider is down', async () => {
    const gone = await startQuirkyProvider();
    gone.close();
    const { caller } = await serveWithMail({ env: { ...gone.env, EMAIL_SIGN_IN: 'on' } });
    expect(await caller().get('/auth/options')).toEqual({
      mode: 'real',
      emailSignIn: true,
      providerIsDown: true,
    });
  });

  test('settings that leave no sure way in stop the start', async () => {
    await expect(serveWithMail({ env: { OIDC_ISSUER: provider.env.OIDC_ISSUER } })).rejects.toThrow(
      'OIDC_CLIENT_ID',
    );
    await expect(startServer({ env: { EMAIL_SIGN_IN: 'on' } })).rejects.toThrow('needs SMTP_URL');
  });
});

test('the operator moves an account whose mailbox is lost', async () => {
  const storage = await scratchStorage();
  const { server, signIn, foundEstate } = await serveWithMail({ storage });
  const { admin, add } = await foundEstate();
  const ola = await add();
  const lostPhone = await server.connect(ola);
  const move = (address) => runEstate(['move-account', ola.membershipId, address], storage).exited;

  expect(await move(admin.email)).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another account'),
  });
  expect((await move('Found@Example.org')).code).toBe(0);
  expect((await ola.try.get('/me')).status).toBe(401);
  await server.settle();
  await expect.poll(() => lostPhone.connected, { timeout: 15_000 }).toBe(false);
  expect((await signIn('found@example.org')).id).toBe(ola.id);
  expect((await signIn(ola.email)).id).not.toBe(ola.id);
});
