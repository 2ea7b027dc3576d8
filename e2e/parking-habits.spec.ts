import { dateIn } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, tap, test, text } from './support/app';

const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const on = (day, from, to, lastDay = day) => ({
  from: `${dateIn(day)}T${from}`,
  to: `${dateIn(lastDay)}T${to}`,
});
const EVERY_DAY = { days: [1, 2, 3, 4, 5, 6, 7], start: '08:00', end: '17:00' };
const offerSpot = (owner, terms) =>
  owner.post('/parking/offers', { spotLabel: 'B-12', shared: true, ...terms });
const dialog = (page) => page.getByRole('dialog');

test('an instant spot for now takes three taps from the Feed', async ({ open, estate }) => {
  await offerSpot(estate.admin, {
    from: hoursFromNow(-1),
    to: hoursFromNow(9),
    instant: true,
    spot: { access: 'remote' },
  });
  const page = await open(await estate.add('Jan'));
  await tap(page, /1.spot free now/);
  await expect(cards(page, 'offer')).toContainText('Needs a remote');
  await tap(page, 'Book');
  await tap(page, 'Book now');
  await expect(button(page, 'Share with my guest')).toBeVisible();
});

test('the booking form keeps its day when a neighbour takes it, and shows the total first', async ({
  open,
  estate,
}) => {
  const offer = await offerSpot(estate.admin, {
    ...on(2, '00:00', '00:00', 9),
    weekly: EVERY_DAY,
    instant: true,
    pricePerDayMinor: 450,
  });
  const page = await open(await estate.add('Jan'), `/parking/new-request?offerId=${offer.id}`);
  await expect(text(page, '€4.50 in all, at €4.50 a day')).toBeVisible();
  await (
    await estate.add('Ola')
  ).post('/parking/requests', { offerId: offer.id, ...on(2, '08:00', '17:00') });
  await expect(text(page, /not available for all of that time/)).toBeVisible();
  await expect(field(page, 'From')).toHaveValue(`${dateIn(2)}T08:00`);
  await tap(page, 'Book now');
  await expect(text(page, 'Already taken')).toBeVisible();
});

test('Withdraw asks again when a neighbour books behind the question, and so does removing the spot', async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const offer = await offerSpot(admin, { ...on(2, '08:00', '20:00'), instant: true });
  const page = await open(admin, `/parking/offer/${offer.id}`);
  await tap(page, 'Withdraw');
  await expect(dialog(page)).toContainText('No loan is cancelled');
  await (await estate.add('Jan')).post('/parking/requests', { offerId: offer.id });
  await agree(page, 'Withdraw');
  await expect(dialog(page)).toContainText(/Something has changed.*The loan to Jan is cancelled/s);
  await agree(page, 'Not now');

  await page.goto(`/parking/spot/${offer.spot.id}`);
  await tap(page, 'Remove this spot');
  await expect(dialog(page)).toContainText('The loan to Jan is cancelled');
  expect((await admin.get('/parking/loans')).items).toMatchObject([{ status: 'confirmed' }]);
});

test("a carer's family asks once for every week, is always accepted after that, and skips a week", async ({
  open,
  estate,
}) => {
  const [anna, jiri] = [await estate.add('Anna'), await estate.add('Jiří')];
  const offer = await offerSpot(anna, { ...on(2, '00:00', '00:00', 25), weekly: EVERY_DAY });
  await anna.put(`/parking/offers/${offer.id}/days/${dateIn(9)}`);
  const page = await open(jiri, `/parking/new-request?offerId=${offer.id}`);
  await choose(page, '4 h');
  await choose(page, /^Every week/, 'switch');
  await expect(cards(page, 'weeks')).toContainText(/3 weeks are available.*Not on /s);
  await tap(page, 'Send request');

  const owner = await open(anna, `/parking/offer/${offer.id}`);
  await expect(cards(owner, 'request')).toContainText(/Every \w+day, 08:00–12:00/);
  await tap(owner, 'Accept');
  await tap(owner, /Lent to Jiří · Every week/);
  await choose(owner, /^Always accept Jiří/, 'switch');
  await expect.poll(async () => (await jiri.get(`/parking/offers/${offer.id}`)).instantForMe).toBe(true);

  await tap(owner, 'Back');
  await tap(owner, 'Withdraw');
  // One sentence names all three weeks.
  await expect(dialog(owner)).toContainText(/The loan to Jiří is cancelled: [^;.]+; [^;.]+; [^;.]+\./);
  await agree(owner, 'Not now');

  await tap(page, 'Open the loan');
  await button(page, /^Skip /)
    .last()
    .click();
  await agree(page, 'Skip this week');
  await expect(button(page, /^Skip /)).toHaveCount(2);
  await tap(page, 'End the standing loan');
  await agree(page, 'End the standing loan');
  await expect(text(page, 'Cancelled')).toBeVisible();
});

test('an owner registers a spot, shares it, hears a request, and names a price that the borrower accepts', async ({
  open,
  estate,
}) => {
  const [anna, piotr, jan] = [await estate.add('Anna'), await estate.add('Piotr'), await estate.add('Jan')];
  const owner = await open(anna, '/parking');
  await tap(owner, /Have a spot\? Register it/);
  await field(owner, 'Spot label').fill('12');
  await tap(owner, 'Register');
  await tap(owner, /^Add a co-owner/);
  await tap(owner, /Piotr/);
  await agree(owner, 'Add');
  await expect(button(owner, 'Remove Piotr')).toBeVisible();

  const borrower = await open(jan, '/parking');
  await choose(borrower, 'In 2 hours');
  await choose(borrower, '2 h');
  await tap(borrower, 'Add a note');
  await field(borrower, 'Note (optional)').fill('A van');
  await tap(borrower, 'Send request');
  await expect(text(borrower, /2 owners have been asked/)).toBeVisible();

  const husband = await open(piotr);
  await tap(husband, /^Lend my spot/);
  await choose(husband, 'Paid');
  await field(husband, 'Price per day (EUR)').fill('3');
  await tap(husband, 'Propose this price');
  await expect(cards(borrower, 'proposal')).toContainText('€3 in all');
  await tap(borrower, 'Accept the price');
  await expect(text(borrower, 'Confirmed')).toBeVisible();
  await owner.goto('/parking/mine');
  await expect(text(owner, 'You have helped 1 neighbour')).toBeVisible();
});

test('news of an offer that fits books the time that was asked for', async ({ open, estate }) => {
  const jan = await estate.add('Jan');
  await jan.post('/parking/requests', on(5, '10:00', '14:00'));
  await offerSpot(estate.admin, { from: hoursFromNow(0), to: hoursFromNow(240), instant: true });
  const page = await open(jan, '/notifications');
  await tap(page, /offers a spot when you need one/);
  await tap(page, 'Ask for this spot');
  await expect(field(page, 'From')).toHaveValue(`${dateIn(5)}T10:00`);
});

test("the offer form marks a last day before the first, and a saved label's details stay", async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const saved = await admin.post('/parking/spots', {
    label: 'B-12',
    location: 'Level −1',
    heightLimitCm: 210,
    directions: 'Left',
  });
  const page = await open(admin, '/parking/new-offer');
  await choose(page, 'Another spot');
  await field(page, 'Spot label').fill('b 12');
  await tap(page, 'Add place, features and directions');
  await choose(page, 'Charger', 'checkbox');
  await openTab(page, 'Weekly');
  await field(page, 'Last day').fill(dateIn(-3));
  await tap(page, 'Publish offer');
  await expect(page.getByRole('alert').filter({ hasText: 'The end must be after the start' })).toBeVisible();
  await field(page, 'Last day').fill(dateIn(20));
  await tap(page, 'Publish offer');
  await tap(page, 'End sooner');
  expect(await admin.get(`/parking/spots/${saved.id}`)).toEqual({ ...saved, charger: true, version: 2 });

  await tap(page, 'Now');
  await agree(page, 'Change the end');
  await tap(page, 'Offer again');
  await expect(field(page, 'First day')).toHaveValue(new RegExp(`${dateIn(0)}|${dateIn(1)}`));
});
