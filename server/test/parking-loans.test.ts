import { DAY } from '@estate/contract';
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
import { client } from './support/residents';
import { inboxKinds, refusal, scratchStorage, startServer } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

describe('a loan', () => {
  let offer, loan, path;
  beforeEach(async () => {
    offer = await offerSpot(anna, { spot: { directions: 'Third bay' } });
    loan = await lend(anna, offer, jan, hours(14, 18));
    path = `/parking/loans/${loan.id}`;
  });

  test('shows directions and plate to its two people; the plate is erased after 30 days', async () => {
    await jan.patch(path, { plate: ' wx  4711z' });
    expect([await anna.get(path), await jan.get(path)]).toMatchObject(
      Array(2).fill({ directions: 'Third bay', plate: 'WX 4711Z' }),
    );
    expect((await estate.admin.try.get(path)).status).toBe(404);
    await server.moveClock(saturdayAt('18:00'));
    await server.moveClock(29 * DAY);
    expect(await jan.get(path)).toMatchObject({ status: 'finished', directions: null, plate: 'WX 4711Z' });
    await server.moveClock(DAY);
    expect(JSON.stringify(await server.dump())).not.toContain('WX 4711Z');
  });

  test('cancelled by the owner reopens the offer, and the request is over', async () => {
    expect(await anna.post(`${path}/cancel`)).toMatchObject({ status: 'cancelled', directions: null });
    expect([await offerNow(anna, offer), await requestNow(jan, loan.requestId)]).toMatchObject([
      { status: 'open', takenById: null },
      { status: 'declined' },
    ]);
    await server.moveClock(saturdayAt('13:30'));
    expect(await inboxKinds(jan)).toEqual(['parking_accepted', 'parking_cancelled']);
  });

  test('cancelled by the borrower does not reopen the request', async () => {
    await jan.post(`${path}/cancel`);
    expect([(await requestNow(jan, loan.requestId)).status, (await inboxKinds(anna)).at(-1)]).toEqual([
      'withdrawn',
      'parking_cancelled',
    ]);
  });

  test('once started can be ended early but not cancelled, and is thanked once', async () => {
    expect(await jan.try.post(`${path}/end`)).toEqual(refusal(409, 'loan_not_running'));
    await server.moveClock(saturdayAt('15:00'));
    expect(await anna.try.post(`${path}/cancel`)).toEqual(refusal(409, 'loan_started'));
    expect(await jan.post(`${path}/end`)).toMatchObject({
      status: 'finished',
      to: '2027-06-12T15:00:00+02:00',
    });
    for (let taps = 0; taps < 2; taps++) await jan.post(`${path}/thanks`);
    expect(await inboxKinds(anna)).toEqual(['parking_asked', 'parking_ended_early', 'parking_thanks']);
  });

  test('gets more time with approval, under the overlap guard', async () => {
    await lend(anna, await offerSpot(anna, hours(21, 23)), ola, hours(21, 23));
    await server.moveClock(saturdayAt('17:00'));
    expect(await jan.try.post(`${path}/extend`, { to: '2027-06-12T22:00' })).toEqual(taken);
    const request = await jan.post(`${path}/extend`, { to: '2027-06-12T21:00' });
    expect(request).toMatchObject({ status: 'open', gone: false, extendsLoanId: loan.id });
    expect(clocks([(await tryAccept(anna, offer, request)).body])).toEqual(['14:00-21:00']);
  });

  test('outlasts a block, with its chat; new dealings do not', async () => {
    const other = await offerSpot(anna, { ...hours(8, 20, 13), instant: true });
    await anna.put(`/blocks/${jan.id}`);
    const blocked = refusal(403, 'blocked');
    expect(await jan.try.post('/parking/requests', { offerId: other.id })).toEqual(blocked);
    expect(await jan.try.post('/conversations', { memberIds: [anna.id], parkingOfferId: other.id })).toEqual(
      blocked,
    );
    const chat = await jan.post('/conversations', { memberIds: [anna.id], parkingOfferId: offer.id });
    expect(
      await jan.post(`/conversations/${chat.id}/messages`, { body: 'The spot is occupied' }),
    ).toMatchObject({ seq: 1 });
    await server.moveClock(saturdayAt('18:00'));
    expect(await jan.try.post(`/conversations/${chat.id}/messages`, { body: 'Hello?' })).toEqual(blocked);
  });

  test('is cancelled with notice when its owner deletes her account, which frees the spot', async () => {
    await anna.delete('/me');
    expect([
      (await jan.get(path)).status,
      (await inboxKinds(jan)).at(-1),
      (await jan.get(`/parking/offers/${offer.id}`)).status,
    ]).toEqual(['cancelled', 'parking_cancelled', 'withdrawn']);
    expect((await offerSpot(ola, { spotLabel: 'Anna-1' })).status).toBe('open');
  });

  test('is cancelled when its borrower leaves, whose requests are withdrawn', async () => {
    await ask(jan, null);
    await jan.delete('/me/membership');
    expect([(await offerNow(anna, offer)).status, (await anna.get('/parking/requests')).items]).toEqual([
      'open',
      [],
    ]);
  });
});

test('reminders come once each, across restarts', async () => {
  const storage = await scratchStorage();
  const first = await startServer({ storage });
  const { admin, add } = await first.foundEstate();
  const guest = await add('Guest');
  await lend(admin, await offerSpot(admin), guest);
  await first.close();

  let kinds;
  for (const clock of ['13:10', '13:20', '19:40', '19:50']) {
    const later = await startServer({ storage, now: `2027-06-12T${clock}+02:00` });
    await later.settle();
    kinds = await inboxKinds(client(later.url, guest.token));
    await later.close();
  }
  expect(kinds).toEqual(['parking_accepted', 'parking_starts_soon', 'parking_ends_soon']);
});

test('a loan that has outlasted its offer gets no more time once the label has been released', async () => {
  const offer = await offerSpot(anna, hours(8, 10));
  const path = `/parking/loans/${(await lend(anna, offer, jan, hours(8, 10))).id}/extend`;
  await server.moveClock(saturdayAt('09:00'));
  await tryAccept(anna, offer, await jan.post(path, { to: '2027-06-12T12:00' }));
  await server.moveClock(saturdayAt('11:00'));
  await estate.admin.delete(`/parking/spots/${offer.spot.id}`);
  expect(await jan.try.post(path, { to: '2027-06-12T14:00' })).toEqual(refusal(409, 'offer_closed'));
});
