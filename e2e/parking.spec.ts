import { dateIn } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, tap, test, text } from './support/app';
import { loseReply } from './support/slow-network';

const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const saturday = [3, 4, 5, 6, 7, 8, 9].map(dateIn).find((date) => new Date(date).getUTCDay() === 6);

async function pickTimes(page, from, to) {
  await field(page, 'From').fill(from);
  await field(page, 'Until').fill(to);
}

test('6. Free parking offer taken once', async ({ open, estate }) => {
  const [anna, jan, ola] = [await estate.add('Anna'), await estate.add('Jan'), await estate.add('Ola')];
  const [owner, first, second] = await Promise.all(
    [anna, jan, ola].map((person) => open(person, '/parking')),
  );
  await expect(text(first, 'No spots on offer yet')).toBeVisible();
  await tap(owner, 'Offer my spot');
  await field(owner, 'Spot label').fill('B-12');
  await tap(owner, 'Publish offer');

  for (const page of [first, second]) {
    await expect(cards(page, 'offer')).toContainText('Free');
    await cards(page, 'offer').click();
    await tap(page, 'Ask for this spot');
    await tap(page, 'Send request');
  }
  await expect(cards(owner, 'request')).toHaveCount(2);
  await tap(cards(owner, 'request').filter({ hasText: 'Jan' }), 'Accept');
  await expect(text(owner, 'Taken')).toBeVisible();
  await expect(text(owner, 'Free')).toBeVisible();
  await tap(cards(owner, 'request').filter({ hasText: 'Ola' }), 'Accept');
  await expect(text(owner, 'Already taken')).toBeVisible();
  await expect(text(second, 'What else is free')).toBeVisible();
  await expect(button(first, 'Open the loan')).toBeVisible();
});

test('a commuter in New York lends weekdays and a holiday, skips a day, and comes home early', async ({
  open,
  estate,
}) => {
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const page = await open(anna, '/parking', { timezoneId: 'America/New_York' });
  await tap(page, 'Offer my spot');
  await field(page, 'Spot label').fill('B-12');
  await tap(page, 'Add place, features and directions');
  await choose(page, 'Covered', 'checkbox');
  await field(page, 'Height limit (metres)').fill('2,1');
  await openTab(page, 'Weekly');
  await tap(page, 'Publish offer');
  await expect(text(page, 'Weekdays, 08:00–17:00')).toBeVisible();
  await expect(text(page, 'Up to 2.1 m')).toBeVisible();
  await tap(page, 'Next month');
  const day = page.getByRole('checkbox').nth(3);
  await day.click();
  await expect(day).not.toBeChecked();

  await tap(page, 'Back');
  await tap(page, 'Offer my spot');
  await expect(page.getByRole('radio', { name: 'B-12' })).toBeChecked();
  await pickTimes(page, `${dateIn(20)}T14:00`, `${dateIn(34)}T18:00`);
  await expect(page.getByRole('radio', { name: 'Several neighbours' })).toBeChecked();
  await choose(page, /^Instant/, 'switch');
  await tap(page, 'Publish offer');
  await expect(button(page, 'End sooner')).toBeVisible();
  const holiday = (await jan.get('/parking/offers')).items.find(({ weekly }) => !weekly);
  expect(holiday).toMatchObject({
    from: expect.stringMatching(/T14:00:00\+0[12]:00$/),
    shared: true,
    instant: true,
    spot: { covered: true },
  });

  await jan.post('/parking/requests', {
    offerId: holiday.id,
    from: `${dateIn(34)}T09:00`,
    to: `${dateIn(34)}T12:00`,
  });
  await expect(button(page, /09:00–12:00.*Lent to Jan/)).toBeVisible();
  await tap(page, 'End sooner');
  await field(page, 'New end').fill(`${dateIn(33)}T18:00`);
  await tap(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText(/The loan to Jan is cancelled: .*09:00–12:00/);
  await agree(page, 'Change the end');
  await expect(button(page, /Lent to Jan.*Cancelled/)).toBeVisible();
  await tap(page, 'Withdraw');
  await expect(page.getByRole('dialog')).toContainText('Your other offer of this spot stays');
  await agree(page, 'Withdraw');
  await expect(text(page, 'Withdrawn')).toBeVisible();
});

test('a son finds a spot for his parents on Saturday, agrees it in chat, and tells them where it is', async ({
  open,
  estate,
}) => {
  await estate.admin.patch('/admin/estate', { address: 'Linden Street 12' });
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const at = (from, to) => ({ from: `${saturday}T${from}`, to: `${saturday}T${to}` });
  await estate.admin.post('/parking/offers', { spotLabel: 'P-1', ...at('16:00', '22:00') });
  await estate.admin.post('/parking/offers', {
    spotLabel: 'P-2',
    ...at('08:00', '22:00'),
    pricePerDayMinor: 450,
  });
  await anna.post('/parking/offers', {
    spotLabel: 'B-12',
    spot: { location: 'Level −1', directions: 'Third bay on the left' },
    ...at('08:00', '22:00'),
    shared: true,
  });

  const page = await open(jan, '/parking', { permissions: ['clipboard-read', 'clipboard-write'] });
  await choose(page, 'Pick times');
  await pickTimes(page, `${saturday}T14:00`, `${saturday}T20:00`);
  await expect(cards(page, 'offer')).toContainText([
    /B-12.*Fits your time/,
    /€4\.50 a day.*Fits your time, for €4\.50/,
    /Available for part: .*16:00–20:00/,
  ]);
  await cards(page, 'offer').first().click();
  await tap(page, 'Ask for this spot');
  await expect(field(page, 'From')).toHaveValue(`${saturday}T14:00`);
  await tap(page, 'Send request');
  await tap(page, 'Contact');
  await field(page, 'Write a message').fill('It is for my parents');
  await tap(page, 'Send message');

  const owner = await open(anna);
  await expect(button(owner, /1 request for your spot/)).toBeVisible();
  await openTab(owner, 'Messages, 1 unread');
  await tap(owner, /It is for my parents/);
  await tap(owner, 'Accept');
  await expect(button(owner, /^B-12 Confirmed · .*14:00–20:00/)).toBeVisible();

  await page
    .getByTestId('toast')
    .filter({ hasText: /Anna is lending you a spot.*14:00–20:00 · Spot B-12/ })
    .click();
  await field(page, 'Number plate (optional)').fill('wx 123');
  await tap(page, 'Save');
  await expect(field(page, 'Number plate (optional)')).toHaveValue('WX 123');
  await tap(page, 'Share with my guest');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /spot B-12 at Test Court\.\nSat .*14:00 – Sat .*20:00\nLevel −1\nThird bay on the left\nLinden Street 12\nhttps:\/\/www\.google\.com\/maps.*52\.2,21$/,
    );
  await tap(page, 'Cancel loan');
  await agree(page, 'Cancel loan');
  await expect(text(page, 'Cancelled')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByRole('heading', { name: 'My parking' })).toBeVisible();
});

test('with no match one tap asks everyone, and an owner lends a spot that she never offered', async ({
  open,
  estate,
}) => {
  const [borrower, owner] = [
    await open(await estate.add('Jan'), '/parking'),
    await open(await estate.add('Anna')),
  ];
  await choose(borrower, 'Tomorrow');
  await tap(borrower, 'Ask all neighbours');
  await tap(owner, /^Lend my spot.*Jan needs a spot/);
  await field(owner, 'Spot label').fill('C-4');
  await tap(owner, 'Lend my spot');
  await expect(text(owner, 'Confirmed')).toBeVisible();
  await tap(borrower, 'Open the loan');
  await expect(borrower.getByRole('heading', { name: 'Spot C-4' })).toBeVisible();
});

test('a running loan gets more time, is found occupied, ends early and is thanked for', async ({
  open,
  estate,
}) => {
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const today = { from: hoursFromNow(-1), to: hoursFromNow(9), shared: true, instant: true };
  const offer = await anna.post('/parking/offers', { spotLabel: 'B-12', ...today });
  await estate.admin.post('/parking/offers', { spotLabel: 'Spare', ...today });
  const { loanId } = await jan.post('/parking/requests', {
    offerId: offer.id,
    from: today.from,
    to: hoursFromNow(2),
  });

  const page = await open(jan, `/parking/loan/${loanId}`);
  await tap(page, 'Ask for more time');
  await tap(page, 'Send request');
  await expect(text(page, 'The spot is yours for longer')).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'The spot is occupied');
  await expect(text(page, 'What else is free')).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  await tap(page, 'Tell the owner it is occupied');
  await expect(text(page, 'Anna has your message.')).toBeVisible();
  await expect(cards(page, 'offer')).toContainText(['Spare']);
  expect((await anna.get('/conversations')).items[0].lastMessage.body).toContain('B-12 is occupied');
  await tap(page, 'End early');
  await agree(page, 'End early');
  await tap(page, 'Say thank you');
  await expect(button(page, 'Thanks sent')).toBeDisabled();
  await tap(page, 'Borrow again');
  await expect(field(page, 'From')).toHaveValue(new RegExp(`^(${dateIn(7)}|${dateIn(8)})`));
});

test("the form says why a neighbour's label or a bad price is refused; an admin releases the label", async ({
  open,
  estate,
}) => {
  await (
    await estate.add('Jan')
  ).post('/parking/offers', { spotLabel: 'b 12', from: hoursFromNow(1), to: hoursFromNow(2) });
  const page = await open(await estate.add('Anna'), '/parking/new-offer');
  await field(page, 'Spot label').fill('B-12');
  await choose(page, 'Paid');
  await field(page, 'Price per day (EUR)').fill('1.500');
  await tap(page, 'Publish offer');
  await expect(text(page, /could be thousands or decimals/)).toBeVisible();
  await field(page, 'Price per day (EUR)').fill('1,50');
  await tap(page, 'Publish offer');
  await expect(text(page, /A neighbour has already registered this spot/)).toBeVisible();

  const admin = await open(estate.admin, '/admin/spots');
  await tap(admin, 'Release');
  await agree(admin, 'Release');
  await expect(text(admin, 'No spots found')).toBeVisible();
  await tap(page, 'Publish offer');
  await expect(text(page, '€1.50 a day')).toBeVisible();
});

test("taking time back names the spot's other offer and its loans, and Back drops the question", async ({
  open,
  estate,
}) => {
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const day = (from, to) => ({ from: `${saturday}T${from}`, to: `${saturday}T${to}` });
  const offer = (window) =>
    anna.post('/parking/offers', { spotLabel: 'B-12', shared: true, instant: true, ...window });
  const first = await offer(day('08:00', '17:00'));
  await jan.post('/parking/requests', {
    offerId: (await offer(day('06:00', '22:00'))).id,
    ...day('09:00', '12:00'),
  });

  const page = await open(anna, '/parking/mine');
  await tap(page, /08:00–17:00/);
  await tap(page, 'Withdraw');
  await expect(page.getByRole('dialog')).toContainText(
    /loan to Jan stays.*09:00–12:00.*other offer of this spot stays: .*06:00–22:00/s,
  );
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await anna.get(`/parking/offers/${first.id}`)).status).toBe('open');
});

test('an Accept whose reply is lost is not called a failure', async ({ open, estate }) => {
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const window = { from: hoursFromNow(24), to: hoursFromNow(28) };
  const offer = await anna.post('/parking/offers', { spotLabel: 'B-12', ...window });
  const request = await jan.post('/parking/requests', { offerId: offer.id, ...window });
  const page = await open(anna, `/parking/request/${request.id}`);
  await loseReply(page, 'POST', `/parking/offers/${offer.id}/accept`);
  await Promise.all([
    text(page, 'No answer from the server. Check whether it worked').waitFor(),
    tap(page, 'Accept'),
  ]);
  await expect(text(page, 'Fulfilled')).toBeVisible();
});
