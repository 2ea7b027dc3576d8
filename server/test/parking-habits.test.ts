import { beforeEach, describe, expect, test } from 'vitest';
import {
  ask,
  clocks,
  hours,
  lend,
  loansOf,
  neighbours,
  offerNow,
  offerSpot,
  requestNow,
  saturdayAt,
  tryAccept,
  WEEKDAYS,
} from './support/parking';
import { inboxKinds, refusal, startServer } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

const TUESDAYS = {
  from: '2027-06-08T09:00',
  to: '2027-06-29T12:00',
  weekly: { days: [2], start: '09:00', end: '12:00' },
};
const dates = (loans) => loans.map(({ from }) => Number(from.slice(8, 10)));

describe('a standing loan', () => {
  test('says first which weeks are not free, needs one approval, and can skip or end', async () => {
    const offer = await offerSpot(anna, WEEKDAYS);
    await lend(anna, offer, ola, hours(11, 13, 15));
    const { items } = await jan.get(`/parking/offers/${offer.id}/weeks`, {
      from: TUESDAYS.from,
      to: TUESDAYS.to,
      day: 2,
      start: '09:00',
      end: '12:00',
    });
    expect(items.map(({ free }) => free)).toEqual([true, false, true, true]);

    const { requestId } = await lend(anna, offer, jan, TUESDAYS);
    const weeks = await loansOf(jan);
    expect([dates(weeks), await inboxKinds(jan)]).toEqual([[8, 22, 29], ['parking_accepted_weekly']]);
    await jan.post(`/parking/loans/${weeks[0].id}/cancel`);
    expect(await requestNow(jan, requestId)).toMatchObject({ status: 'fulfilled', loanId: weeks[1].id });
    await anna.post(`/parking/loans/${weeks[1].id}/cancel`, { following: true });
    expect([
      await loansOf(jan),
      (await inboxKinds(jan)).slice(1),
      (await requestNow(jan, requestId)).status,
    ]).toEqual([[], ['parking_weeks_cancelled'], 'declined']);
  });

  test('that is waiting outlasts a skipped day, and a request for a single day', async () => {
    const offer = await offerSpot(anna, WEEKDAYS);
    const request = await ask(jan, offer, TUESDAYS);
    await ask(jan, offer, hours(9, 12, 9));
    await anna.put(`/parking/offers/${offer.id}/days/2027-06-08`);
    await tryAccept(anna, offer, request);
    expect(dates(await loansOf(jan))).toEqual([15, 22, 29]);
  });
});

test('a trusted neighbour books at once, until that ends or there is a block', async () => {
  const offer = await offerSpot(anna, { shared: true });
  const path = `/parking/spots/${offer.spot.id}/trusted/${jan.id}`;
  await anna.put(path);
  expect([await offerNow(jan, offer), await offerNow(ola, offer)]).toMatchObject([
    { instantForMe: true },
    { instantForMe: false },
  ]);
  expect([await ask(jan, offer, hours(8, 9)), await ask(ola, offer, hours(9, 10))]).toMatchObject([
    { status: 'fulfilled' },
    { status: 'open' },
  ]);
  await anna.delete(path);
  expect((await ask(jan, offer)).status).toBe('open');
  await anna.put(path);
  await jan.put(`/blocks/${anna.id}`);
  expect((await anna.get('/parking/spots')).items[0].trusted).toEqual([]);
});

describe('offers of one spot that adjoin', () => {
  const friday = (from, to) => hours(from, to, 11);
  const wanted = { from: '2027-06-11T12:00', to: '2027-06-12T12:00' };
  const weekend = { from: '2027-06-11T17:00', to: '2027-06-13T20:00' };

  test('are one fit, asked for once, and the loan keeps what is left if one goes', async () => {
    const [day, next] = [await offerSpot(anna, friday(8, 17)), await offerSpot(anna, weekend)];
    expect((await jan.get('/parking/offers', wanted)).items).toMatchObject([{ id: day.id, match: 'full' }]);
    await lend(anna, day, jan, wanted);
    expect([await offerNow(ola, day), await offerNow(ola, next)]).toMatchObject([
      { status: 'taken' },
      { status: 'taken' },
    ]);
    await anna.delete(`/parking/offers/${next.id}`);
    expect(clocks(await loansOf(jan))).toEqual(['12:00-17:00']);
  });

  test('cost the higher price, which the borrower must have seen', async () => {
    const day = await offerSpot(anna, { ...friday(8, 17), instant: true });
    await offerSpot(anna, { ...weekend, pricePerDayMinor: 300 });
    expect((await jan.get('/parking/offers', wanted)).items[0]).toMatchObject({
      free: false,
      totalMinor: 300,
      instantForMe: false,
    });
    expect(await jan.try.post('/parking/requests', { offerId: day.id, ...wanted })).toEqual(
      refusal(409, 'price_changed'),
    );
    expect((await ask(jan, day, { ...wanted, pricePerDayMinor: 300 })).status).toBe('open');
  });
});

describe("a household's spot", () => {
  let offer, owners;
  beforeEach(async () => {
    offer = await offerSpot(anna, { shared: true });
    owners = `/parking/spots/${offer.spot.id}/owners`;
    await anna.put(`${owners}/${ola.id}`);
  });

  test('gives a co-owner the same alerts and controls', async () => {
    const request = await ask(jan, offer);
    expect([request.reached, await inboxKinds(ola)]).toEqual([2, ['parking_co_owner', 'parking_asked']]);
    const { body: loan } = await tryAccept(ola, offer, request);
    expect((await loansOf(ola))[0].id).toBe(loan.id);
    expect((await anna.get('/notifications')).items).toMatchObject([
      { kind: 'parking_booked', read: false },
      { kind: 'parking_asked', read: true },
    ]);
    expect((await offerSpot(ola, { spotLabel: 'anna 1', ...hours(8, 20, 13) })).spot.id).toBe(offer.spot.id);
    expect(await ola.try.post('/parking/requests', { offerId: offer.id })).toEqual(refusal(409, 'own_spot'));
    expect(await jan.try.put(`${owners}/${jan.id}`)).toEqual(refusal(403, 'not_yours'));
    await anna.delete(`${owners}/${ola.id}`);
    expect([
      (await ola.try.get(`/parking/loans/${loan.id}`)).status,
      await anna.try.delete(`${owners}/${anna.id}`),
    ]).toEqual([404, refusal(409, 'last_owner')]);
  });

  test('stays, with its offers and loans, when one owner leaves', async () => {
    await lend(anna, offer, jan);
    await anna.delete('/me');
    expect([await offerNow(jan, offer), (await loansOf(jan))[0]]).toMatchObject([
      { status: 'open', owner: { id: ola.id } },
      { owner: { id: ola.id } },
    ]);
  });
});

test('bay 12 can exist in two garages, and typing a saved label changes only what is given', async () => {
  const first = await anna.post('/parking/spots', {
    label: '12',
    location: 'Level −1',
    heightLimitCm: 210,
    directions: 'Left',
  });
  expect(await jan.try.post('/parking/spots', { label: '12' })).toEqual(refusal(409, 'spot_claimed'));
  await jan.post('/parking/spots', { label: '12', garage: 'North' });
  expect(await anna.try.patch(`/parking/spots/${first.id}`, { garage: 'north' })).toEqual(
    refusal(409, 'spot_claimed'),
  );
  expect(await anna.post('/parking/spots', { label: '12', charger: true })).toEqual({
    ...first,
    charger: true,
    version: 2,
  });
  expect((await jan.get('/parking/offers')).items).toEqual([]);
});

test('a phone number is shown to the other side for the length of the loan, and then erased', async () => {
  const { id } = await lend(anna, await offerSpot(anna), jan);
  const path = `/parking/loans/${id}`;
  await anna.patch(path, { phone: '+48 601 234 567' });
  expect(await jan.patch(path, { phone: '(22) 555-0100' })).toMatchObject({
    ownerPhone: '+48 601 234 567',
    borrowerPhone: '(22) 555-0100',
  });
  expect(await jan.patch(path, { phone: '(٢٢) ٥٥٥-٠١٠٠' })).toMatchObject({ borrowerPhone: '(22) 555-0100' });
  expect((await jan.try.patch(path, { phone: 'call me' })).status).toBe(400);
  await server.moveClock(saturdayAt('20:00'));
  expect(await jan.get(path)).toMatchObject({ ownerPhone: null, borrowerPhone: null });
  expect(JSON.stringify(await server.dump())).not.toContain('601 234');
});

test('a lender sees how many neighbours she has helped, and everyone the total', async () => {
  const offer = await offerSpot(anna, { shared: true });
  for (const [borrower, from] of [
    [jan, 8],
    [jan, 10],
    [ola, 12],
  ])
    await lend(anna, offer, borrower, hours(from, from + 1));
  await estate.admin.post(`/parking/loans/${(await lend(anna, offer, estate.admin)).id}/cancel`);
  expect([await anna.get('/parking/lender'), await jan.get('/parking/lender')]).toMatchObject([
    { neighboursHelped: 2, estateLoans: 3 },
    { neighboursHelped: 0, estateLoans: 3 },
  ]);
});

test('an owner with many loans leaves at once, and the loans go in batches', async () => {
  const offer = await offerSpot(anna, { ...WEEKDAYS, instant: true });
  await ask(jan, offer, { ...WEEKDAYS, weekly: { days: [1, 2, 3, 4, 5], start: '10:00', end: '11:00' } });
  server.services.jobs.stop();
  await anna.delete('/me/membership');
  expect([
    (await anna.try.get('/parking/loans')).status,
    (await offerNow(jan, offer)).status,
    (await loansOf(jan)).length,
  ]).toEqual([403, 'withdrawn', 20]);
  server.services.jobs.stopped = false;
  await server.settle();
  expect(await loansOf(jan)).toEqual([]);
});

test('a private change is told to its two people only, and each Feed gets its own summary', async () => {
  const sockets = await Promise.all([anna, jan, ola].map(server.connect));
  const offer = await offerSpot(anna, { ...hours(8, 20, 7), shared: true });
  expect(
    await Promise.all(
      sockets.map(async (socket) => (await socket.heard('parking:summary')).map(({ freeNow }) => freeNow)),
    ),
  ).toEqual([[0], [1], [1]]);
  const { id } = await lend(anna, offer, jan, hours(14, 20, 7));
  const counts = () => Promise.all(sockets.map(async (socket) => (await socket.heard('changed')).length));
  const before = await counts();
  await jan.patch(`/parking/loans/${id}`, { plate: 'WX 1' });
  expect((await counts()).map((count, at) => count - before[at])).toEqual([1, 1, 0]);
});
