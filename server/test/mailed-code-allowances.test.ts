import { HOUR, limits, rates } from '@estate/contract';
import { expect, test } from 'vitest';
import { box, newAddress, serveWithMail, times } from './support/mailed-codes';
import { statusCounts } from './support/server';

const { server, caller, ask, redeem, signIn, foundEstate } = await serveWithMail({
  env: { RATE_LIMITS: 'on' },
});
const estate = await foundEstate();
const unused = async () => (await server.dump()).mailedCodes.length;
const flood = (count, emailOf, networkOf) =>
  times(count, (at) => caller(networkOf(at)).try.post('/auth/email', { email: emailOf(at) }));

test("one caller's flood gets five codes, and leaves the owner theirs", async () => {
  const email = newAddress();
  expect(
    statusCounts(
      await flood(
        12,
        () => email,
        () => 2,
      ),
    ),
  ).toEqual({ 204: 12 });
  await server.services.outbox.sendDue();
  expect(box.to(email)).toHaveLength(limits.codesPerAskerHourly);
  expect((await signIn(email, { network: 3 })).id).toBeDefined();
});

test('a flood from many networks ends in a long code, which no guess kills', async () => {
  const ola = await estate.add();
  expect(
    statusCounts(
      await flood(
        30,
        () => ola.email,
        (at) => 10 + at,
      ),
    ),
  ).toEqual({ 204: 30 });
  const app = { network: 4, attempt: 'a secret of this phone' };
  const code = await ask(ola.email, app);
  expect(code).toMatch(/^\d{12}$/);
  expect(box.to(ola.email).filter(({ subject }) => /^\d/.test(subject))).toHaveLength(
    1 + limits.codesPerAddressDaily + 1,
  );
  await times(10, () => redeem(ola.email, '000000000000', { network: 10 }));
  expect((await redeem(ola.email, code, app)).body.user.id).toBe(ola.id);
});

test('mail to strangers is bounded for each caller and in all, and members still get theirs', async () => {
  const ola = await estate.add();
  await server.moveClock(HOUR);
  const before = await unused();
  await flood(35, newAddress, () => 5);
  expect((await unused()) - before).toBe(limits.strangerCodesPerAskerHourly);
  expect(statusCounts(await flood(80, newAddress, (at) => 50 + at))).toEqual({ 204: 80 });
  expect((await unused()) - before).toBe(limits.strangerCodesHourly);
  expect((await signIn(ola.email, { network: 5 })).id).toBe(ola.id);
}, 60_000);

test("a caller's wrong guesses are bounded across addresses", async () => {
  const { count } = rates.mailedCodeGuess;
  const replies = await times(count + 2, () => redeem(newAddress(), '123456', { network: 6 }));
  expect(statusCounts(replies)).toEqual({ 401: count, 429: 2 });
});

test('an account that leaves its codes unused is told to wait', async () => {
  const replies = await times(6, () => estate.admin.try.post('/me/email/code', { email: newAddress() }));
  expect(statusCounts(replies)).toEqual({ 204: 5, 429: 1 });
});
