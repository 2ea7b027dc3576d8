// A spot that a household shares, and a loan that repeats, as their people come and go.
import { beforeEach, describe, expect, test } from 'vitest';
import { ask, hours, lend, loansOf, neighbours, offerSpot, requestNow, saturdayAt } from './support/parking';
import { inboxKinds, startServer } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

describe("a household's spot", () => {
  let offer, olaAsOwner;
  beforeEach(async () => {
    offer = await offerSpot(anna, { shared: true });
    olaAsOwner = `/parking/spots/${offer.spot.id}/owners/${ola.id}`;
  });

  test.each(['before', 'after'])('is hidden by a block that any owner sets %s joining it', async (when) => {
    const request = await ask(jan, offer);
    await anna.put(`/parking/spots/${offer.spot.id}/trusted/${jan.id}`);
    const acts = [() => ola.put(`/blocks/${jan.id}`), () => anna.put(olaAsOwner)];
    for (const act of when === 'before' ? acts : acts.reverse()) await act();

    expect((await requestNow(jan, request.id)).status).toBe('declined');
    expect((await anna.get(`/parking/spots/${offer.spot.id}`)).trusted).toEqual([]);
    expect((await jan.try.get(`/parking/offers/${offer.id}`)).status).toBe(404);
    expect((await jan.try.post('/parking/requests', { offerId: offer.id })).body.code).toBe('blocked');
    await ask(jan, null, hours(9, 10, 13));
    await offerSpot(anna, hours(8, 20, 13));
    expect(await inboxKinds(jan)).toEqual([]);
    await server.moveClock(saturdayAt('09:00'));
    const seenBy = async (person) => [
      (await person.get('/parking/offers')).items.length,
      (await person.get('/parking/offers', hours(14, 15))).items.length,
      (await person.get('/parking/summary')).freeNow,
    ];
    expect([await seenBy(jan), await seenBy(estate.admin)]).toEqual([
      [0, 0, 0],
      [2, 1, 1],
    ]);
  });

  test('tells an owner who is taken off it, and leaves them nothing to answer', async () => {
    await anna.put(olaAsOwner);
    await ask(jan, offer);
    await anna.delete(olaAsOwner);
    await anna.delete(olaAsOwner);
    expect([await inboxKinds(ola), await inboxKinds(anna)]).toEqual([
      ['parking_taken_off'],
      ['parking_asked'],
    ]);
    await anna.put(olaAsOwner);
    expect(await inboxKinds(ola)).toEqual(['parking_co_owner']);
  });

  test.each([
    ['steps off it', () => anna.delete(`/parking/spots/${offer.spot.id}/owners/${anna.id}`)],
    ['leaves the estate', () => anna.delete('/me/membership')],
  ])('tells a co-owner who is left with it when the other %s', async (_, act) => {
    await anna.put(olaAsOwner);
    await act();
    expect((await ola.get('/notifications')).items[0]).toMatchObject({
      kind: 'parking_owner_left',
      actor: { id: anna.id },
    });
    await ola.delete(`/parking/spots/${offer.spot.id}`);
    expect(await inboxKinds(ola)).toEqual([]);
  });

  test('can be left by someone who never wanted it, and the owner is told', async () => {
    await anna.put(olaAsOwner);
    await ola.delete(olaAsOwner);
    expect([await inboxKinds(ola), await inboxKinds(anna)]).toEqual([[], ['parking_owner_left']]);
  });

  test('is not asked for again after one of its owners has cancelled', async () => {
    await anna.put(olaAsOwner);
    const { id } = await ask(jan, null, hours(10, 14, 13));
    const loan = await anna.post(`/parking/requests/${id}/lend`, { spotLabel: 'Anna-1' });
    await ola.post(`/parking/loans/${loan.id}/cancel`);
    expect(await requestNow(jan, id)).toMatchObject({ status: 'open', reached: 0 });
  });

  test("shows a co-owner's phone number as hers, and keeps it when another owner goes", async () => {
    await anna.put(olaAsOwner);
    const path = `/parking/loans/${(await lend(anna, offer, jan)).id}`;
    await ola.patch(path, { phone: '601 234 567' });
    const hers = { ownerPhone: '601 234 567', phoneOwner: { id: ola.id } };
    expect(await jan.get(path)).toMatchObject({ ...hers, owner: { id: anna.id } });
    await anna.delete('/me/membership');
    expect(await jan.get(path)).toMatchObject(hers);
  });

  test.each([
    ['is taken off', () => anna.delete(olaAsOwner)],
    ['deletes her account', () => ola.delete('/me')],
    ['loses the spot while the guest is parked', () => anna.delete(`/parking/spots/${offer.spot.id}`)],
  ])('forgets the phone number of a co-owner who %s', async (_, act) => {
    await anna.put(olaAsOwner);
    const path = `/parking/loans/${(await lend(anna, offer, jan)).id}`;
    await ola.patch(path, { phone: '601 234 567' });
    await server.moveClock(saturdayAt('15:00'));
    await act();
    expect(await jan.get(path)).toMatchObject({ status: 'confirmed', ownerPhone: null, phoneOwner: null });
  });
});

describe('a standing loan', () => {
  const SUMMER = { from: '2027-06-07T00:00', to: '2027-08-30T00:00' };
  const WEEKDAYS = { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' };
  const TUESDAYS = { ...SUMMER, weekly: { days: [2], start: '09:00', end: '12:00' } };
  let offer;
  beforeEach(async () => void (offer = await offerSpot(anna, { ...SUMMER, weekly: WEEKDAYS })));

  test('withdraws the same weeks asked of another owner', async () => {
    const other = await ask(jan, await offerSpot(ola, { ...SUMMER, weekly: WEEKDAYS }), TUESDAYS);
    await lend(anna, offer, jan, TUESDAYS);
    expect([(await requestNow(jan, other.id)).status, await inboxKinds(ola)]).toEqual(['withdrawn', []]);
  });

  test('still awaits its answer when its first weeks have passed', async () => {
    await ask(jan, offer, TUESDAYS);
    for (const day of ['09', '16']) await server.moveClock(`2027-06-${day}T09:00:00+02:00`);
    expect((await anna.get('/notifications')).items).toMatchObject([
      { awaitsAnswer: true, window: { from: '2027-06-22T09:00:00+02:00' } },
    ]);
  });

  test('takes a plate and a phone number once for all its weeks', async () => {
    const { id } = await lend(anna, offer, jan, TUESDAYS);
    await jan.patch(`/parking/loans/${id}`, { plate: 'wx 1', phone: '601 234 567' });
    expect(await loansOf(anna)).toMatchObject(
      Array(12).fill({ plate: 'WX 1', borrowerPhone: '601 234 567' }),
    );
    await jan.patch(`/parking/loans/${(await loansOf(jan)).at(-1).id}`, { phone: '' });
    expect(await loansOf(anna)).toMatchObject(Array(12).fill({ plate: 'WX 1', borrowerPhone: null }));
  });

  test('makes one notice when its hours are cut, and one when its owner leaves', async () => {
    await lend(anna, offer, jan, TUESDAYS);
    await anna.patch(`/parking/offers/${offer.id}`, { weekly: { ...WEEKDAYS, start: '10:00' } });
    await anna.delete('/me/membership');
    await server.moveClock(0);
    expect([await inboxKinds(jan), await loansOf(jan)]).toEqual([
      ['parking_accepted_weekly', 'parking_shortened', 'parking_weeks_cancelled'],
      [],
    ]);
  });
});

describe('a request that is open to all', () => {
  beforeEach(() => anna.post('/parking/spots', { label: 'Anna-1' }).then(() => {}));

  test('for a longer time takes the place of the shorter one', async () => {
    const shorter = await ask(jan, null, hours(10, 14));
    await ask(jan, null, hours(10, 18));
    expect([(await requestNow(jan, shorter.id)).status, await inboxKinds(anna)]).toEqual([
      'withdrawn',
      ['parking_request_fits'],
    ]);
  });

  test('shows the owners its new note', async () => {
    for (const note of ['Flat 3 is away', 'A van']) await ask(jan, null, { ...hours(10, 14), note });
    expect((await anna.get('/notifications')).items).toMatchObject([{ preview: 'A van' }]);
  });

  test('loses a price once that spot is lent for the time', async () => {
    const { id } = await ask(jan, null, hours(10, 14));
    await anna.post(`/parking/requests/${id}/proposals`, { spotLabel: 'Anna-1', pricePerDayMinor: 300 });
    const lendTo = async (window) =>
      anna.post(`/parking/requests/${(await ask(ola, null, window)).id}/lend`, { spotLabel: 'Anna-1' });
    await lendTo(hours(14, 16));
    expect((await requestNow(jan, id)).proposals).toHaveLength(1);
    await lendTo(hours(9, 11));
    expect([(await requestNow(jan, id)).proposals, await inboxKinds(jan)]).toEqual([[], []]);
  });
});
