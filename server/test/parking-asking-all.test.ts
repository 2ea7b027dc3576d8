import { DAY, HOUR } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ask,
  hours,
  lend,
  loansOf,
  neighbours,
  offerNow,
  offerSpot,
  requestNow,
  saturdayAt,
  tryAccept,
} from './support/parking';
import { inboxKinds, refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

const register = (owner) => owner.post('/parking/spots', { label: owner.name });
const asks = async (owner) =>
  (await inboxKinds(owner)).filter((kind) => kind === 'parking_request_fits').length;
const lendFor = (owner, { id }, more = {}) =>
  owner.try.post(`/parking/requests/${id}/lend`, { spotLabel: `${owner.name}-1`, ...more });

describe('asking all neighbours', () => {
  test('reaches owners with no offer, but not a spot that is lent then or an owner who said no', async () => {
    const [busy, quiet, blocker] = [
      await estate.add('Busy'),
      await estate.add('Quiet'),
      await estate.add('Blocker'),
    ];
    for (const owner of [anna, jan, quiet, blocker]) await register(owner);
    await lend(busy, await offerSpot(busy), ola, hours(13, 15));
    await quiet.put('/parking/lender', { askMe: false });
    await blocker.put(`/blocks/${jan.id}`);
    const request = await jan.post('/parking/requests', { ...hours(14, 20), note: 'A van' });
    expect([request.reached, await Promise.all([anna, jan, ola, busy, quiet, blocker].map(asks))]).toEqual([
      1,
      [1, 0, 0, 0, 0, 0],
    ]);
    expect((await anna.get('/parking/summary')).nextRequest).toMatchObject({ id: request.id, note: 'A van' });
    await jan.delete(`/parking/requests/${request.id}`);
    expect(await asks(anna)).toBe(0);
  });

  test('asks an owner at most three times a day, also when requests are withdrawn', async () => {
    await register(anna);
    const reached = [];
    for (const from of [8, 10, 12, 14]) {
      const request = await ask(jan, null, hours(from, from + 1));
      reached.push(request.reached);
      if (from < 14) await jan.delete(`/parking/requests/${request.id}`);
    }
    expect(reached).toEqual([1, 1, 1, 0]);
    await server.moveClock(DAY);
    expect(await asks(anna)).toBe(1);
  });

  test('goes in waves, likeliest first and faster near the start, until it is met', async () => {
    const others = [];
    for (let at = 0; at < 35; at++)
      await register((others[at] = await estate.add(`Owner ${at}`, { building: 1 })));
    const [lender, offerer] = others.slice(-2);
    await lend(lender, await offerSpot(lender, hours(8, 9, 8)), ola, hours(8, 9, 8));
    for (const day of [7, 12]) await offerSpot(offerer, hours(8, 20, day));
    await register(anna);

    const [later, soon] = [await ask(jan, null), await ask(jan, null, hours(10, 12, 7))];
    expect([later.reached, await Promise.all([offerer, lender, anna].map(asks))]).toEqual([12, [2, 2, 2]]);
    const reached = () =>
      Promise.all([later, soon].map(async ({ id }) => (await requestNow(jan, id)).reached));
    await server.moveClock(HOUR / 4);
    expect(await reached()).toEqual([12, 24]);
    await server.moveClock(6 * HOUR);
    expect(await reached()).toEqual([24, 24]);
    await lendFor(anna, later);
    await server.moveClock(DAY);
    expect(await reached()).toEqual([24, 24]);
    expect((await offerer.get('/notifications')).items.map(({ itemId }) => itemId)).toEqual([soon.id]);
  });

  test('again shows the request that exists, also at the same moment, unless it is for another car', async () => {
    const [first, second] = await Promise.all([ask(jan, null), ask(jan, null)]);
    const again = { ...hours(14.25, 20.25), note: 'My parents', clientId: 'again' };
    for (const request of [second, await ask(jan, null, again), await ask(jan, null, again)])
      expect(request.id).toBe(first.id);
    await ask(jan, null, { ...hours(14, 20), anotherCar: true });
    expect((await anna.get('/parking/requests')).items).toMatchObject([
      { note: 'My parents', anotherCar: false },
      { anotherCar: true },
    ]);
  });

  test('tells the asker of a new offer with a link to their time, until it no longer fits', async () => {
    await ask(jan, null);
    const offer = await offerSpot(anna);
    expect((await jan.get('/notifications')).items).toMatchObject([
      { link: `/parking/offer/${offer.id}?from=2027-06-12T14:00&to=2027-06-12T20:00` },
    ]);
    await lend(anna, offer, ola);
    expect(await inboxKinds(jan)).toEqual([]);
  });
});

describe('one car gets one spot', () => {
  test('of two owners who accept at once, one lends', async () => {
    const offers = [await offerSpot(anna), await offerSpot(ola)];
    const requests = [await ask(jan, offers[0]), await ask(jan, offers[1])];
    const replies = await Promise.all(
      [anna, ola].map((owner, at) => tryAccept(owner, offers[at], requests[at])),
    );
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 1 });
    expect(
      (await Promise.all(requests.map(({ id }) => requestNow(jan, id)))).map(({ status }) => status).sort(),
    ).toEqual(['fulfilled', 'withdrawn']);
  });

  test('asking for time that one has is refused, and a second car is lent its own', async () => {
    await lend(anna, await offerSpot(anna), jan);
    const other = await offerSpot(ola, { instant: true });
    for (const offerId of [null, other.id])
      expect(await jan.try.post('/parking/requests', { offerId, ...hours(15, 16) })).toEqual(
        refusal(409, 'already_have_spot'),
      );
    await ask(jan, other, { ...hours(15, 16), anotherCar: true });
    expect(await loansOf(jan)).toMatchObject([{ anotherCar: false }, { anotherCar: true }]);
  });

  test("more time leaves a second car's request open, and its news is about more time", async () => {
    const offer = await offerSpot(anna, { instant: true });
    const { loanId } = await ask(jan, offer, hours(8, 12));
    const second = await ask(jan, null, { ...hours(10, 14), anotherCar: true });
    await server.moveClock(saturdayAt('09:00'));
    const extend = (to) => jan.post(`/parking/loans/${loanId}/extend`, { to: `2027-06-12T${to}` });
    await extend('15:00');
    await anna.post(`/parking/requests/${(await extend('22:00')).id}/decline`);
    await tryAccept(anna, offer, await extend('21:00'));
    expect((await requestNow(jan, second.id)).status).toBe('open');
    expect([(await inboxKinds(anna))[1], await inboxKinds(jan)]).toEqual([
      'parking_more_time_booked',
      ['parking_more_time_declined', 'parking_more_time_granted'],
    ]);
  });

  test('ending early frees the rest of an offer for one loan, and reopens a later request that it had met', async () => {
    const evening = await ask(jan, null, hours(17, 20));
    const offer = await offerSpot(anna, { instant: true });
    const { id, loanId } = await ask(jan, offer, hours(8, 20));
    expect((await requestNow(jan, evening.id)).status).toBe('fulfilled');
    await server.moveClock(saturdayAt('12:00'));
    await jan.post(`/parking/loans/${loanId}/end`);
    expect([
      await offerNow(ola, offer),
      await requestNow(jan, evening.id),
      await requestNow(jan, id),
    ]).toMatchObject([
      { status: 'open', takenById: null, freeWindows: [{ from: '2027-06-12T12:00:00+02:00' }] },
      { status: 'open', loanId: null },
      { status: 'fulfilled', to: '2027-06-12T12:00:00+02:00' },
    ]);
  });

  test('after a block, a cancellation leaves no request open', async () => {
    const loan = await lend(anna, await offerSpot(anna), jan);
    await anna.put(`/blocks/${jan.id}`);
    await anna.post(`/parking/loans/${loan.id}/cancel`);
    expect((await requestNow(jan, loan.requestId)).status).toBe('declined');
  });

  test('a loan that races its borrower leaving never outlives them', async () => {
    await register(anna);
    for (let round = 0; round < 20; round++) {
      const leaver = await estate.add(`Leaver ${round}`);
      const request = await ask(leaver, null);
      const acts = [() => lendFor(anna, request), () => leaver.delete('/me/membership')];
      await Promise.all((round % 2 ? acts : acts.toReversed()).map((act) => act()));
    }
    expect(await loansOf(anna)).toEqual([]);
  });
});

describe('a price', () => {
  const paid = { pricePerDayMinor: 450, from: '2027-06-12T08:00', to: '2027-06-20T08:00', shared: true };

  test('is never charged on a request that is open to all', async () => {
    const offer = await offerSpot(anna, paid);
    const replies = [
      await lendFor(anna, await ask(jan, null)),
      await tryAccept(anna, offer, await ask(ola, null, hours(8, 10))),
    ];
    for (const { body } of replies)
      expect(body).toMatchObject({ status: 'confirmed', pricePerDayMinor: null, totalMinor: null });
  });

  test("that is proposed needs the borrower's yes, to that very price", async () => {
    const { id } = await ask(jan, null);
    const propose = async (pricePerDayMinor) =>
      (await anna.post(`/parking/requests/${id}/proposals`, { spotLabel: 'A', pricePerDayMinor }))
        .proposals[0];
    const [first, second] = [await propose(300), await propose(500)];
    expect([await loansOf(jan), await inboxKinds(jan), (await requestNow(ola, id)).proposals]).toEqual([
      [],
      ['parking_proposed'],
      [],
    ]);
    const accept = (person, proposal) => person.try.post(`/parking/proposals/${proposal.id}/accept`);
    expect([
      (await accept(jan, first)).status,
      (await accept(anna, second)).status,
      (await accept(ola, second)).status,
    ]).toEqual([404, 403, 404]);
    expect((await accept(jan, second)).body).toMatchObject({ owner: { id: anna.id }, totalMinor: 500 });
    expect(await inboxKinds(anna)).toEqual(['parking_booked']);
  });

  test.each([
    ['2027-06-15T08:00', 1350],
    ['2027-06-15T08:01', 1800],
    ['2027-06-12T09:00', 450],
  ])('until %s comes to %i, before and after committing', async (to, totalMinor) => {
    const offer = await offerSpot(anna, paid);
    const window = { from: paid.from, to };
    expect([
      await jan.get(`/parking/offers/${offer.id}`, window),
      await lend(anna, offer, jan, window),
    ]).toMatchObject([{ totalMinor }, { totalMinor }]);
  });

  test('that rises leaves loans and requests as agreed, and refuses whoever saw the old one', async () => {
    const offer = await offerSpot(anna, paid);
    await lend(anna, offer, jan);
    const waiting = await ask(ola, offer, hours(8, 10));
    await anna.patch(`/parking/offers/${offer.id}`, { pricePerDayMinor: 900 });
    await tryAccept(anna, offer, waiting);
    expect(await loansOf(anna)).toMatchObject([{ totalMinor: 450 }, { totalMinor: 450 }]);
    expect(
      await jan.try.post('/parking/requests', {
        offerId: offer.id,
        ...hours(8, 10, 13),
        pricePerDayMinor: 450,
      }),
    ).toEqual(refusal(409, 'price_changed'));
  });
});
