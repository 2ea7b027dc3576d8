// Owners and borrowers who hear of their parking only by mail.
import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { linksIn, mailedEstate, ORIGIN } from './support/mailed-estate';
import { ask, hours, lend, offerSpot, saturdayAt } from './support/parking';
import { inboxKinds } from './support/server';

const BRIEFLY = 20_000;

test('a request and its answer are mailed after 20 seconds, once, though a socket is open', async () => {
  const { server, after, anna, jiri } = await mailedEstate();
  await server.connect(anna);
  const offer = await offerSpot(anna, { spotLabel: 'B-12', ...hours(8, 20, 9) });
  const request = await ask(jiri, offer, hours(10, 14, 9));
  await after(BRIEFLY - 1);
  expect(anna.subjects()).toEqual([]);
  await after(1);
  expect(anna.subjects()).toEqual(['Jiří asks for B-12, Wed 10:00–14:00']);
  expect(linksIn(anna.mails()[0])[0]).toBe(`${ORIGIN}/parking/request/${request.id}`);
  expect(anna.mails()[0].html).not.toMatch(/<img|url\(/);

  await anna.post(`/parking/offers/${offer.id}/accept`, { requestId: request.id });
  await after(HOUR);
  expect(jiri.subjects()).toEqual(['Anna is lending you B-12, Wed 10:00–14:00']);
  expect(anna.mails()).toHaveLength(1);
});

test('a loan that is cancelled before its mail goes is mailed only as cancelled', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const loan = await lend(anna, await offerSpot(anna, hours(8, 20, 9)), jiri, hours(10, 14, 9));
  await anna.post(`/parking/loans/${loan.id}/cancel`);
  await after(BRIEFLY);
  expect([anna.subjects(), jiri.subjects()]).toEqual([
    [],
    ['Anna cancelled the loan of Anna-1, Wed 10:00–14:00'],
  ]);
});

test('someone who reads only mail hears that a spot is shared with them, and then left to them', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const { id } = await anna.post('/parking/spots', { label: 'B-12' });
  await anna.put(`/parking/spots/${id}/owners/${jiri.id}`);
  await after(BRIEFLY);
  await anna.delete(`/parking/spots/${id}/owners/${anna.id}`);
  await after(BRIEFLY);
  expect(jiri.subjects()).toEqual(['Anna shares B-12 with you', 'Anna is no longer an owner of B-12']);
});

test('a time that is far off, or spans days, is spelt out', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const window = { from: '2027-06-19T18:00', to: '2027-06-20T09:00' };
  await ask(jiri, await offerSpot(anna, window), window);
  await after(BRIEFLY);
  expect(anna.subjects()).toEqual(['Jiří asks for Anna-1, Sat 19 Jun 18:00 – Sun 20 Jun 09:00']);
});

test.each([
  ['read', ({ anna }) => anna.post('/notifications/read')],
  ['withdrawn', ({ jiri }, { id }) => jiri.delete(`/parking/requests/${id}`)],
  ['switched off', ({ anna }) => anna.patch('/preferences', { mail: { parking: false } })],
  ['left behind', ({ anna }) => anna.delete('/me/membership')],
  ['over by the time it could go', ({ server }) => server.moveClock(6 * DAY)],
])('a request that is %s is not mailed', async (_name, act) => {
  const world = await mailedEstate();
  await act(world, await ask(world.jiri, await offerSpot(world.anna)));
  await world.after(BRIEFLY);
  expect(world.anna.subjects()).toEqual([]);
});

test('a co-owner hears when the other lends their spot', async () => {
  const { after, add, anna, jiri } = await mailedEstate();
  const piotr = await add('Piotr');
  const spot = await anna.post('/parking/spots', { label: 'B-12' });
  await anna.put(`/parking/spots/${spot.id}/owners/${piotr.id}`);
  await after(MINUTE);
  const { id } = await ask(jiri, null, hours(10, 14, 9));
  await anna.post(`/parking/requests/${id}/lend`, { spotLabel: 'B-12' });
  await after(MINUTE);
  expect([piotr.subjects().slice(1), anna.subjects()]).toEqual([['Jiří booked B-12, Wed 10:00–14:00'], []]);
});

test('an owner hears of a spot that is occupied on a second day, but not of a second tap', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const week = { from: '2027-06-12T08:00', to: '2027-06-19T08:00' };
  const { id } = await lend(anna, await offerSpot(anna, week), jiri, week);
  await after(saturdayAt('08:59'));
  for (const pause of [2 * MINUTE, DAY, MINUTE]) {
    await jiri.post(`/parking/loans/${id}/occupied`);
    await after(pause);
  }
  expect(anna.subjects()).toEqual(Array(2).fill(expect.stringMatching(/^Jiří found Anna-1 occupied/)));
});

test('a standing loan is still news in the morning, though its first week was skipped', async () => {
  const { after, anna, jiri } = await mailedEstate({ now: '2027-06-07T23:00:00+02:00' });
  const fridays = {
    from: '2027-06-08T00:00',
    to: '2027-07-08T00:00',
    weekly: { days: [5], start: '09:00', end: '12:00' },
  };
  const { loanId } = await ask(jiri, await offerSpot(anna, { ...fridays, instant: true }), fridays);
  await jiri.post(`/parking/loans/${loanId}/cancel`);
  await after(8 * HOUR);
  expect(anna.subjects().sort()).toEqual([
    'Jiří booked Anna-1 every week, from Fri 18 Jun 09:00–12:00',
    'Jiří cancelled the loan of Anna-1, Fri 09:00–12:00',
  ]);
});

test("a spot's owners hear once that an admin withdrew their offer, and not of their own withdrawal", async () => {
  const { after, estate, anna, jiri } = await mailedEstate();
  const [removed, own] = [await offerSpot(anna, hours(8, 20, 9)), await offerSpot(anna)];
  await anna.put(`/parking/spots/${own.spot.id}/owners/${jiri.id}`);
  await jiri.post('/notifications/read');
  await anna.delete(`/parking/offers/${own.id}`);
  for (const { id } of [removed, removed, own]) await estate.admin.delete(`/parking/offers/${id}`);
  await after(BRIEFLY);
  for (const owner of [anna, jiri])
    expect(owner.subjects()).toEqual(['An admin withdrew your offer of Anna-1, Wed 08:00–20:00']);
  expect((await anna.get('/notifications')).items).toMatchObject([
    { kind: 'parking_offer_removed', link: `/parking/offer/${removed.id}` },
  ]);
  expect((await anna.get(`/parking/offers/${removed.id}`)).status).toBe('withdrawn');
});

test('an asker hears that an admin withdrew their request, and not of their own withdrawal', async () => {
  const { after, estate, jiri } = await mailedEstate();
  const [removed, own] = [await ask(jiri, null, hours(10, 14, 9)), await ask(jiri, null)];
  await jiri.delete(`/parking/requests/${own.id}`);
  await estate.admin.delete(`/parking/requests/${removed.id}`);
  await after(BRIEFLY);
  expect(jiri.subjects()).toEqual(['An admin withdrew your request for a spot, Wed 10:00–14:00']);
  expect((await jiri.get('/notifications')).items).toMatchObject([
    { kind: 'parking_request_removed', link: `/parking/request/${removed.id}` },
  ]);
});

test('an owner hears of each price that is declined, until she proposes another', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const { id } = await ask(jiri, null, hours(10, 14, 9));
  async function proposeAndDrop(pricePerDayMinor, dropper) {
    const terms = { spotLabel: 'B-12', pricePerDayMinor };
    const { proposals } = await anna.post(`/parking/requests/${id}/proposals`, terms);
    await dropper.delete(`/parking/proposals/${proposals[0].id}`);
    await after(BRIEFLY);
    return inboxKinds(anna);
  }
  expect(await proposeAndDrop(500, jiri)).toEqual(['parking_price_declined']);
  expect(await proposeAndDrop(400, jiri)).toEqual(['parking_price_declined']);
  expect(await proposeAndDrop(300, anna)).toEqual([]);
  expect(anna.subjects()).toEqual(Array(2).fill('Jiří declined your price for B-12, Wed 10:00–14:00'));
  expect(jiri.subjects()).toEqual([]);
});

test('an offer that fits a request is mailed with the time', async () => {
  const { after, anna, jiri } = await mailedEstate();
  await ask(jiri, null, hours(10, 14, 9));
  await offerSpot(anna, hours(8, 20, 9));
  await after(BRIEFLY);
  expect(jiri.subjects()).toEqual(['Anna offers Anna-1 when you need a spot, Wed 10:00–14:00']);
});
