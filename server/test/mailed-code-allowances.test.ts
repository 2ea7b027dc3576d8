import { DAY, HOUR, limits, MINUTE, rates } from '@estate/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { box, newAddress, other, serveWithMail, times, WRONG } from './support/mailed-codes';
import { refusal, statusCounts } from './support/server';

vi.setConfig({ testTimeout: 240_000 });

/** An estate with one member beside its admin, on a day when no code has been asked for. */
async function quietDay(perDay = 450) {
  const site = await serveWithMail({ env: { RATE_LIMITS: 'on', MAIL_PER_DAY: String(perDay) } });
  // The tests share one mailbox, which must get nothing from an earlier test's server.
  onTestFinished(site.server.close);
  const estate = await site.foundEstate();
  const ola = await estate.add();
  async function nextDay() {
    await site.server.moveClock(DAY);
    await site.server.services.outbox.sendDue();
    box.mails.length = 0;
  }
  /** The subjects of the day's mails. */
  async function sent() {
    await site.server.services.outbox.sendDue();
    return box.mails.map(({ subject }) => subject);
  }
  /** Asks for a code and uses it. Returns the token, unless no code came that works. */
  async function trySignIn(email, from = {}) {
    await site.tryAsk(email, from);
    const code = await site.codeAt(email);
    return code && (await site.redeem(email, code, from)).body.token;
  }
  await nextDay();
  return { ...site, ...estate, ola, nextDay, sent, trySignIn };
}

async function inTurn(count, work) {
  const results = [];
  for (let at = 0; at < count; at++) results.push(await work(at));
  return results;
}

describe('asking too often', () => {
  test('a sixth code is refused with the wait, alike for any address, and asking on adds nothing to it', async () => {
    const { server, ask, tryAsk, signIn, ola } = await quietDay();
    const stranger = newAddress();
    await signIn(ola.email);
    for (const email of [ola.email, stranger]) await inTurn(5, () => ask(email));
    await server.moveClock(18 * MINUTE);
    const sixth = await tryAsk(stranger);
    expect(sixth).toEqual(refusal(429, 'too_many_codes', { values: { minutes: 42 } }));
    expect(await tryAsk(ola.email)).toEqual(sixth);

    await times(6, () => tryAsk(stranger));
    await server.moveClock(42 * MINUTE);
    await inTurn(5, () => ask(stranger));
    expect(box.to(stranger)).toHaveLength(10);
    expect(await tryAsk(stranger)).toEqual(refusal(429, 'too_many_codes_today', { values: { hours: 23 } }));
  });

  test('requests that come at once get five codes, and leave other networks theirs', async () => {
    const { tryAsk, signIn, sent } = await quietDay();
    const email = newAddress();
    expect(statusCounts(await times(12, () => tryAsk(email)))).toEqual({ 204: 5, 429: 7 });
    expect(await sent()).toHaveLength(5);
    expect((await signIn(email, { network: 2 })).id).toBeDefined();
  });

  test("someone on a member's own network cannot lock her out", async () => {
    const { ask, tryAsk, codeAt, redeem, ola } = await quietDay();
    await inTurn(5, () => ask(ola.email, { attempt: 'the secret of a stranger' }));
    const app = { attempt: 'a secret of this phone' };
    expect((await tryAsk(ola.email, app)).status).toBe(429);
    expect((await redeem(ola.email, await codeAt(ola.email), app)).body.user.id).toBe(ola.id);
  });

  test('an account is told to wait, whether it leaves its codes unused or uses them', async () => {
    const { admin, ola, confirm } = await quietDay();
    const askToConfirm = (person) => person.try.post('/me/email/code', { email: newAddress() });
    expect(statusCounts(await times(6, () => askToConfirm(admin)))).toEqual({ 204: 5, 429: 1 });
    expect(statusCounts(await inTurn(10, () => confirm(ola, newAddress())))).toEqual({ 200: 10 });
    expect(await askToConfirm(ola)).toEqual(refusal(429, 'too_many_codes_today'));
  });
});

describe("shares of the day's mail", () => {
  test('strangers who use their codes get a tenth, and members and newcomers still sign in', async () => {
    const { caller, trySignIn, signIn, sent, nextDay, ola, joinCode } = await quietDay(100);
    await inTurn(20, async (network) => {
      const token = await trySignIn(newAddress(), { network });
      const stranger = caller(network);
      stranger.headers.authorization = `Bearer ${token}`;
      if (token) await stranger.delete('/me');
    });
    expect(await sent()).toHaveLength(10);
    expect((await signIn(ola.email)).id).toBe(ola.id);
    expect(await trySignIn(newAddress(), { joinCode })).toBeDefined();
    await nextDay();
    expect(await trySignIn(newAddress())).toBeDefined();
  });

  test("a stranger's confirmations, and the mails to her old addresses, are in that tenth", async () => {
    const { signIn, confirm, sent, ola } = await quietDay(100);
    const stranger = await signIn();
    await inTurn(4, () => confirm(stranger, newAddress()));
    expect(await stranger.try.post('/me/email/code', { email: newAddress() })).toEqual(
      refusal(429, 'too_many_codes_today', { values: { hours: 24 } }),
    );
    expect(await sent()).toHaveLength(9);
    expect((await confirm(ola, newAddress())).status).toBe(200);
  });

  test('someone who has asked five times in vain gets a code with the join code', async () => {
    const { ask, signIn, joinCode } = await quietDay(100);
    await times(10, () => ask(newAddress()));
    const email = newAddress();
    expect(await inTurn(5, () => ask(email))).toEqual(Array(5).fill(undefined));
    expect((await signIn(email, { joinCode })).id).toBeDefined();
  });

  test('80 newcomers on one Wi-Fi all get in at once, although strangers have had their share', async () => {
    const { caller, tryAsk, codeAt, redeem, sent, joinCode } = await quietDay();
    await times(50, () => tryAsk(newAddress()));
    expect(await sent()).toHaveLength(45);
    const emails = Array.from({ length: 80 }, newAddress);
    expect(statusCounts(await times(80, () => caller().try.get(`/invitations/${joinCode}`)))).toEqual({
      200: 80,
    });
    expect(statusCounts(await times(80, (at) => tryAsk(emails[at], { joinCode })))).toEqual({ 204: 80 });
    const codes = await times(80, (at) => codeAt(emails[at]));
    expect(codes.filter((code) => /^\d{6}$/.test(code))).toHaveLength(80);
    expect(statusCounts(await times(80, (at) => redeem(emails[at], codes[at])))).toEqual({ 200: 80 });
  });

  test('whoever has the poster gets half at most, with applicants, and members still sign in', async () => {
    const { tryAsk, signIn, sent, ola, joinCode, buildingId } = await quietDay(100);
    const applicant = await signIn(newAddress(), { joinCode });
    await applicant.post('/join', { code: joinCode, buildingId, displayName: 'Jan', unit: '3' });
    await times(10, () => tryAsk(newAddress()));
    await applicant.post('/me/email/code', { email: newAddress() });
    await times(60, () => tryAsk(newAddress(), { joinCode }));
    // The applicant's change of address holds a place for the mail to her old one.
    expect((await sent()).filter((subject) => /^\d/.test(subject))).toHaveLength(49);
    expect((await applicant.try.post('/me/email/code', { email: newAddress() })).status).toBe(429);
    expect((await signIn(ola.email, { joinCode })).id).toBe(ola.id);
  });

  test('one member who signs in again and again leaves the others their codes', async () => {
    const { trySignIn, signIn, sent, ola, admin, joinCode } = await quietDay();
    await inTurn(50, () => trySignIn(ola.email));
    expect(await sent()).toHaveLength(13);
    await inTurn(15, () => trySignIn(ola.email, { joinCode }));
    expect(await sent()).toHaveLength(23);
    expect((await signIn(admin.email)).id).toBe(admin.id);
  });

  test("a wrong join code counts as none, and as one of the network's guesses", async () => {
    const { caller, tryAsk, signIn, sent, ola, joinCode } = await quietDay(10);
    const guess = { joinCode: 'AAAAAAAA', network: 2 };
    const { count } = rates.codeGuess;
    const tryAnother = (at) => tryAsk(newAddress(), { ...guess, joinCode: `AAAAAA${10 + at}` });
    expect(statusCounts(await times(count + 5, tryAnother))).toEqual({
      204: count,
      429: 5,
    });
    expect(await sent()).toHaveLength(1);
    expect(await tryAsk(newAddress(), { ...guess, joinCode })).toEqual(refusal(429, 'too_fast'));
    expect((await caller(2).try.get(`/invitations/${joinCode}`)).status).toBe(429);
    expect((await signIn(ola.email, { ...guess, network: 3 })).id).toBe(ola.id);
  });
});

describe('what a stranger can learn', () => {
  test.each([8, 9, 10])(
    'after %i codes to aliases and one to a neighbour, the next is the same',
    async (first) => {
      const { ask, nextDay, ola } = await quietDay(100);
      const lengths = [];
      for (const neighbour of [ola.email, newAddress()]) {
        await times(first, () => ask(newAddress()));
        await ask(neighbour);
        lengths.push((await ask(newAddress()))?.length);
        await nextDay();
      }
      expect(lengths).toEqual(first === 8 ? [6, 6] : [undefined, undefined]);
    },
  );

  test('a member and a stranger cost the same queries, although only one gets a mail', async () => {
    const { server, ask, tryAsk, redeem, sent, ola } = await quietDay(10);
    await ask(newAddress());
    await server.settle();
    // The outbox works after the answer, so it takes none of the asker's time.
    const outbox = vi.spyOn(server.services.outbox, 'sendDue').mockResolvedValue();
    const executor = Object.getPrototypeOf(server.services.engine.db.getExecutor());
    const compile = vi.spyOn(executor, 'compileQuery');
    async function queriesFor(email) {
      compile.mockClear();
      await tryAsk(email);
      await redeem(email, '000000');
      return compile.mock.results.map(({ value }) => value.sql).filter((sql) => !sql.includes('"jobs"'));
    }
    try {
      const ofMember = await queriesFor(ola.email);
      expect(ofMember.join()).toContain('insert into "deliveries"');
      expect(await queriesFor(newAddress())).toEqual(ofMember);
    } finally {
      compile.mockRestore();
      outbox.mockRestore();
    }
    expect(await sent()).toHaveLength(2);
  });
});

describe('guessing', () => {
  test('a flood at one member ends in one spare code, which lasts a day and which no guess kills', async () => {
    const { server, tryAsk, ask, redeem, sent, ola } = await quietDay();
    expect(statusCounts(await times(30, (at) => tryAsk(ola.email, { network: 10 + at })))).toEqual({
      204: 30,
    });
    expect(await sent()).toHaveLength(limits.codesPerAddressDaily + 1);
    expect(box.mails.at(-1).text).toContain('for a day');
    await times(10, () => redeem(ola.email, '000000000000', { network: 10 }));

    await server.moveClock(23 * HOUR);
    const app = { attempt: 'a secret of this phone' };
    const code = await ask(ola.email, app);
    expect(code).toMatch(/^\d{12}$/);
    expect((await redeem(ola.email, code, app)).body.user.id).toBe(ola.id);
    expect(await redeem(ola.email, code, app)).toEqual(WRONG);
  });

  test('a spare code ends after its day', async () => {
    const { server, ask, redeem, ola } = await quietDay(10);
    await ask(newAddress());
    const code = await ask(ola.email);
    await server.moveClock(DAY);
    expect(await redeem(ola.email, code)).toEqual(WRONG);
  });

  test('a flood at every member leaves most of the mail, and the join code still lets each in', async () => {
    const { tryAsk, signIn, add, nextDay, sent, joinCode } = await quietDay(20);
    const members = await inTurn(9, () => add());
    await nextDay();
    await times(45, (at) => tryAsk(members[at % 9].email, { network: at }));
    expect(await sent()).toHaveLength(2 + 6);
    const missed = members.find(({ email }) => box.to(email).length === 0);
    expect((await signIn(missed.email, { joinCode })).id).toBe(missed.id);
  });

  test('five codes to each of 400 addresses give a guesser under 0.1%, whatever the mailbox can send', async () => {
    const { server, tryAsk, redeem, ola } = await quietDay(100_000);
    const { outbox } = server.services;
    // The SMTP server takes a tenth of a second for each mail.
    const codes = [];
    vi.spyOn(outbox.transport, 'send').mockImplementation(async ({ subject }) => {
      codes.push(/^\d+/.exec(subject)[0]);
    });
    await inTurn(400, (network) => {
      const email = newAddress();
      return times(5, () => tryAsk(email, { network }));
    });
    await outbox.sendDue();
    expect(codes).toHaveLength(2000);
    const chance = codes.reduce((sum, { length }) => sum + limits.mailedCodeTries / 10 ** length, 0);
    // A spare code has no end of tries, so it is given a thousand guesses a second.
    const chanceAtSpares = (1000 * (DAY / 1000)) / 10 ** limits.longCodeDigits;
    expect(chance + chanceAtSpares).toBeLessThan(0.001);

    await tryAsk(ola.email);
    await outbox.sendDue();
    expect((await redeem(ola.email, codes.at(-1))).body.user.id).toBe(ola.id);
  });

  test('one guess costs a try of every code that it could open', async () => {
    const { ask, redeem } = await quietDay();
    const email = newAddress();
    const codes = await inTurn(5, () => ask(email));
    await times(limits.mailedCodeTries, () => redeem(email, `${other(codes[0])}000000`));
    expect(statusCounts(await times(5, (at) => redeem(email, codes[at])))).toEqual({ 401: 5 });
  });

  test("a network's wrong guesses are bounded across addresses", async () => {
    const { redeem } = await quietDay();
    const { count } = rates.mailedCodeGuess;
    const replies = await times(count + 2, () => redeem(newAddress(), '123456'));
    expect(statusCounts(replies)).toEqual({ 401: count, 429: 2 });
  });
});
