import { beforeEach, describe, expect, test } from 'vitest';
import {
  ask,
  clocks,
  hours,
  lend,
  neighbours,
  offerNow,
  offerSpot,
  requestNow,
  saturdayAt,
  taken,
  tryAccept,
} from './support/parking';
import { inboxKinds, refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

describe('accepting', () => {
  test('the first accept takes an ordinary offer whole; the other request stays open, and is told', async () => {
    const offer = await offerSpot(anna);
    const [first, second] = [await ask(jan, offer, hours(8, 10)), await ask(ola, offer, hours(14, 20))];
    expect((await tryAccept(anna, offer, first)).body).toMatchObject({
      status: 'confirmed',
      to: '2027-06-12T10:00:00+02:00',
    });
    expect(await offerNow(anna, offer)).toMatchObject({
      status: 'taken',
      takenById: jan.id,
      freeWindows: [],
    });
    for (const request of [second, first]) expect(await tryAccept(anna, offer, request)).toEqual(taken);
    expect([await requestNow(jan, first.id), await requestNow(ola, second.id)]).toMatchObject([
      { status: 'fulfilled' },
      { status: 'open', gone: true, goneBecause: 'taken' },
    ]);
    expect([await anna.get('/parking/summary'), await anna.get('/notifications/unread')]).toMatchObject([
      { waitingForMe: 0 },
      { count: 0 },
    ]);
    expect(await Promise.all([anna, jan, ola].map(inboxKinds))).toEqual([
      ['parking_asked', 'parking_asked'],
      ['parking_accepted'],
      ['parking_gone'],
    ]);
  });

  test('a shared offer lends parts that touch but do not overlap, until no half hour is left', async () => {
    const offer = await offerSpot(anna, { shared: true });
    const [evening, inside, morning] = [
      await ask(jan, offer),
      await ask(ola, offer, hours(16, 18)),
      await ask(ola, offer, hours(8.25, 14)),
    ];
    await tryAccept(anna, offer, evening);
    expect(await tryAccept(anna, offer, inside)).toEqual(taken);
    expect(await offerNow(anna, offer)).toMatchObject({ status: 'open', takenById: null });
    expect([(await tryAccept(anna, offer, morning)).status, (await offerNow(anna, offer)).status]).toEqual([
      200,
      'taken',
    ]);
  });

  test.each([false, true])('of 20 accepts at once, one wins (shared: %s)', async (shared) => {
    const offer = await offerSpot(anna, { shared });
    const requests = await Promise.all(
      Array.from({ length: 20 }, (_, number) => ask([jan, ola][number % 2], offer)),
    );
    expect(
      statusCounts(await Promise.all(requests.map((request) => tryAccept(anna, offer, request)))),
    ).toEqual({ 200: 1, 409: 19 });
  });

  test('an instant offer goes to the first of those who ask at once', async () => {
    const offer = await offerSpot(anna, { instant: true, shared: true });
    const replies = await Promise.all(
      [jan, ola, estate.admin].map((person) =>
        person.try.post('/parking/requests', { offerId: offer.id, ...hours(14, 20) }),
      ),
    );
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 2 });
    expect(replies.find(({ status }) => status === 200).body).toMatchObject({
      status: 'fulfilled',
      loanId: expect.any(String),
    });
    expect(await inboxKinds(anna)).toEqual(['parking_booked']);
  });

  test('asking again for an overlapping time corrects the first request, and the news says when', async () => {
    const offer = await offerSpot(anna, { shared: true });
    for (const window of [hours(8, 14), hours(14, 18), hours(14, 20)]) await ask(jan, offer, window);
    const expected = ['08:00-14:00', '14:00-20:00'];
    expect(clocks((await anna.get('/parking/requests', { box: 'received' })).items)).toEqual(expected);
    expect(clocks((await anna.get('/notifications')).items.map(({ window }) => window)).sort()).toEqual(
      expected,
    );
  });

  test('a request that has been answered is no longer unread', async () => {
    const offer = await offerSpot(anna, { shared: true });
    const [first, second] = [await ask(jan, offer, hours(8, 10)), await ask(ola, offer)];
    const unread = async () => (await anna.get('/notifications/unread')).count;
    await tryAccept(anna, offer, first);
    expect(await unread()).toBe(1);
    await anna.post(`/parking/requests/${second.id}/decline`);
    expect(await unread()).toBe(0);
  });

  test('two owners cannot both fulfil one request, and the loser is left with no offer', async () => {
    const { id } = await ask(jan, null);
    const replies = await Promise.all(
      [anna, ola].map((owner) => owner.try.post(`/parking/requests/${id}/lend`, { spotLabel: owner.name })),
    );
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 1 });
    const offersOf = async (owner) => (await owner.get('/parking/offers', { mine: true })).items;
    expect([...(await offersOf(anna)), ...(await offersOf(ola))]).toMatchObject([
      { status: 'taken', free: true, takenById: jan.id },
    ]);
  });

  test('"Lend my spot" uses an offer that covers the request', async () => {
    const offer = await offerSpot(anna, { shared: true });
    expect(
      (await anna.post(`/parking/requests/${(await ask(jan, null)).id}/lend`, { spotLabel: 'anna 1' }))
        .offerId,
    ).toBe(offer.id);
  });

  test('only the owner accepts, never for herself, and never outside the offer', async () => {
    const offer = await offerSpot(anna);
    expect(await tryAccept(jan, offer, await ask(jan, offer))).toEqual(refusal(403, 'not_yours'));
    expect(await anna.try.post('/parking/requests', { offerId: offer.id })).toEqual(refusal(409, 'own_spot'));
    expect(await tryAccept(anna, offer, await ask(anna, null))).toEqual(refusal(409, 'own_spot'));
    expect(await tryAccept(anna, offer, await ask(jan, null, hours(14, 22)))).toEqual(
      refusal(409, 'outside_offer'),
    );
  });
});

describe('a request', () => {
  test('that is aimed is seen by its two people only, and can be declined', async () => {
    const { id } = await ask(jan, await offerSpot(anna));
    for (const other of [ola, estate.admin])
      expect((await other.try.get(`/parking/requests/${id}`)).status).toBe(404);
    expect([
      (await ola.get('/parking/requests')).items,
      (await anna.get('/parking/requests', { box: 'received' })).items,
    ]).toMatchObject([[], [{ id }]]);
    expect([(await anna.post(`/parking/requests/${id}/decline`)).status, await inboxKinds(jan)]).toEqual([
      'declined',
      ['parking_declined'],
    ]);
  });

  test('that is open to all is listed soonest first, until withdrawn or past', async () => {
    const [late, early, dropped] = [
      await ask(jan, null, hours(14, 20)),
      await ask(ola, null, hours(8, 10)),
      await ask(ola, null, hours(9, 21)),
    ];
    await ola.delete(`/parking/requests/${dropped.id}`);
    expect((await anna.get('/parking/requests')).items.map(({ id }) => id)).toEqual([early.id, late.id]);
    await server.moveClock(saturdayAt('10:00'));
    expect([
      (await anna.get('/parking/requests')).items.length,
      (await requestNow(anna, early.id)).status,
    ]).toEqual([1, 'expired']);
  });
});

describe('matching, after a loan', () => {
  test("booking a spot meets its borrower's request to everyone but not a second car's, and a cancellation reopens it", async () => {
    const [first, second] = [
      await ask(jan, null),
      await ask(jan, null, { ...hours(14, 20), anotherCar: true }),
    ];
    const loan = await lend(anna, await offerSpot(anna), jan);
    expect([await requestNow(jan, first.id), await requestNow(jan, second.id)]).toMatchObject([
      { loanId: loan.id },
      { status: 'open' },
    ]);
    await anna.post(`/parking/loans/${loan.id}/cancel`);
    expect((await requestNow(jan, first.id)).status).toBe('open');
  });

  test('an offer made by "Lend my spot" ends with its loan, and other owners are asked again', async () => {
    await offerSpot(ola);
    const loan = await anna.post(`/parking/requests/${(await ask(jan, null)).id}/lend`, { spotLabel: 'A' });
    expect(await inboxKinds(ola)).toEqual([]);
    await anna.post(`/parking/loans/${loan.id}/cancel`);
    expect([(await offerNow(anna, { id: loan.offerId })).status, await inboxKinds(ola)]).toEqual([
      'withdrawn',
      ['parking_request_fits'],
    ]);
  });

  test('the news that time has gone is taken back when it is free again, and given again', async () => {
    const offer = await offerSpot(anna);
    await ask(ola, offer);
    await jan.post(`/parking/loans/${(await lend(anna, offer, jan)).id}/cancel`);
    expect(await inboxKinds(ola)).toEqual([]);
    await lend(anna, offer, jan);
    expect(await inboxKinds(ola)).toEqual(['parking_gone']);
  });
});

test('a block declines the requests between the two, and hides the offer', async () => {
  const offer = await offerSpot(anna);
  const { id } = await ask(jan, offer);
  await anna.put(`/blocks/${jan.id}`);
  expect([
    (await requestNow(jan, id)).status,
    (await jan.try.get(`/parking/offers/${offer.id}`)).status,
  ]).toEqual(['declined', 404]);
});
