import { beforeEach, describe, expect, test } from 'vitest';
import { ask, clocks, hours, lend, offerSpot } from './support/parking';
import { inboxKinds, refusal, START, startServer } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => {
  await server.moveClock(START);
  estate = await server.foundEstate();
  [anna, jan, ola] = [
    await estate.add('Anna', { unit: 'Flat 77' }),
    await estate.add('Jan'),
    await estate.add('Ola'),
  ];
});

const read = (offer, query = {}) => jan.get(`/parking/offers/${offer.id}`, query);
const tryOffer = (terms) =>
  anna.try.post('/parking/offers', { spotLabel: 'B-12', ...hours(8, 20), ...terms });

describe('an offer', () => {
  test('is free by default, in estate time, and shows neither unit nor directions', async () => {
    const offer = await offerSpot(anna, { spot: { covered: true, directions: 'Gate code 4711' } });
    expect(offer).toMatchObject({
      status: 'open',
      free: true,
      pricePerDayMinor: null,
      shared: false,
      instant: false,
      takenById: null,
      from: '2027-06-12T08:00:00+02:00',
    });
    expect(JSON.stringify([await read(offer), await jan.get('/parking/offers')])).not.toMatch(/4711|Flat 77/);
    expect((await anna.get('/parking/spots')).items).toMatchObject([
      { covered: true, directions: 'Gate code 4711' },
    ]);
  });

  test.each([
    [hours(14, 14), { to: 'The end must be after the start' }],
    [hours(6, 8, 7), { to: 'This time has already passed' }],
    [{ to: '2027-09-10T08:30' }, { to: 'Choose at most 90 days' }],
    [{ from: '2028-06-20T08:00', to: '2028-06-21T08:00' }, { from: 'Start within a year from now' }],
    [{ free: false }, { pricePerDayMinor: 'A paid offer needs a price above 0' }],
    [{ free: false, pricePerDayMinor: 0 }, { pricePerDayMinor: 'A paid offer needs a price above 0' }],
    [
      { weekly: { days: [1], start: '08:00', end: '17:00' } },
      { 'weekly.days': 'None of the chosen days falls between these dates' },
    ],
  ])('with %j is refused', async (terms, fields) => {
    expect(await tryOffer(terms)).toEqual(refusal(400, 'invalid', { fields }));
  });

  test('that is free drops any price, and expires at its end', async () => {
    const offer = await offerSpot(anna, { free: true, pricePerDayMinor: 500 });
    await server.moveClock('2027-06-12T20:00+02:00');
    expect(await read(offer)).toMatchObject({ pricePerDayMinor: null, status: 'expired', freeWindows: [] });
    expect((await jan.get('/parking/offers')).items).toEqual([]);
  });

  test.each([
    ['2027-06-12T08:00:00-04:00', '2027-06-12T14:00:00+02:00'],
    ['2027-06-12 12:00:00.250Z', '2027-06-12T14:00:00+02:00'],
    ['2027-10-31T02:30', '2027-10-31T02:30:00+02:00'],
    ['2028-03-26T02:30', '2028-03-26T03:30:00+02:00'],
  ])('from %s starts at %s', async (from, expected) => {
    expect((await offerSpot(anna, { from, to: `${from.slice(0, 10)}T23:00` })).from).toBe(expected);
  });
});

describe('a label', () => {
  test("belongs to one member, until an admin releases it; the spot's details are kept", async () => {
    const first = await offerSpot(jan, { spotLabel: 'b 12', spot: { charger: true } });
    expect((await offerSpot(jan, { spotLabel: 'B12' })).spot).toEqual(first.spot);
    expect(await tryOffer({})).toEqual(refusal(409, 'spot_claimed'));
    expect(await anna.try.delete(`/parking/spots/${first.spot.id}`)).toEqual(refusal(403, 'not_yours'));
    expect((await estate.admin.get('/parking/claims', { search: 'B-1' })).items).toMatchObject([
      { owner: { id: jan.id } },
    ]);
    await estate.admin.delete(`/parking/spots/${first.spot.id}`);
    expect([(await tryOffer({})).status, (await read(first)).status, await inboxKinds(jan)]).toEqual([
      200,
      'withdrawn',
      ['parking_spot_released'],
    ]);
  });

  test("that changes hands is not lent while the last owner's guest is still there", async () => {
    await lend(jan, await offerSpot(jan, { spotLabel: 'B-12' }), ola, hours(8, 14));
    await server.moveClock('2027-06-12T09:00+02:00');
    await jan.delete('/me/membership');
    expect(clocks((await tryOffer({ shared: true })).body.freeWindows)).toEqual(['14:00-20:00']);
  });
});

describe('a weekly offer', () => {
  const weekdays = {
    from: '2027-06-07T00:00',
    to: '2027-06-19T00:00',
    weekly: { days: [1, 2, 3, 4, 5], start: '8:00', end: '17:00' },
  };

  test('keeps to the wall clock when the clocks change', async () => {
    const offer = await offerSpot(anna, {
      from: '2027-10-30T00:00',
      to: '2027-11-01T00:00',
      weekly: { days: [6, 7], start: '08:00', end: '17:00' },
    });
    expect(offer.shared).toBe(true);
    expect(offer.freeWindows.map(({ from }) => new Date(from).toISOString())).toEqual([
      '2027-10-30T06:00:00.000Z',
      '2027-10-31T07:00:00.000Z',
    ]);
  });

  test('can last 90 days by the wall clock, and end in the hour that is skipped', async () => {
    expect((await tryOffer({ from: '2027-09-01T08:00', to: '2027-11-30T08:00' })).status).toBe(200);
    const weekly = { days: [1, 2, 3, 4, 5, 6, 7], start: '03:00', end: '02:30' };
    expect((await tryOffer({ from: '2028-03-24T00:00', to: '2028-03-26T03:15', weekly })).status).toBe(200);
  });

  test('that is shortened still reminds its owner', async () => {
    await anna.post(`/parking/offers/${(await offerSpot(anna, weekdays)).id}/shorten`, {
      to: '2027-06-15T00:00',
    });
    await server.moveClock('2027-06-12T12:00+02:00');
    expect(await inboxKinds(anna)).toEqual(['parking_weekly_ending']);
  });

  test('can run overnight', async () => {
    const offer = await offerSpot(anna, { ...weekdays, weekly: { days: [5], start: '22:00', end: '06:00' } });
    expect(offer.freeWindows).toEqual([
      { from: '2027-06-11T22:00:00+02:00', to: '2027-06-12T06:00:00+02:00' },
      { from: '2027-06-18T22:00:00+02:00', to: '2027-06-19T00:00:00+02:00' },
    ]);
  });

  test("can skip a day, which cancels that day's loan, and offer it again", async () => {
    const offer = await offerSpot(anna, weekdays);
    const [tuesday, wednesday] = [
      await lend(anna, offer, jan, hours(9, 12, 8)),
      await lend(anna, offer, jan, hours(9, 12, 9)),
    ];
    await anna.put(`/parking/offers/${offer.id}/days/2027-06-08`);
    expect((await read(offer, hours(0, 23, 8))).freeWindows).toEqual([]);
    expect((await jan.get('/parking/loans')).items).toMatchObject([
      { id: wednesday.id, status: 'confirmed' },
      { id: tuesday.id, status: 'cancelled' },
    ]);
    await anna.put(`/parking/offers/${offer.id}/days/2027-06-08`, { skipped: false });
    expect(clocks((await read(offer, hours(0, 23, 8))).freeWindows)).toEqual(['08:00-17:00']);
  });

  test('reminds its owner once before it runs out', async () => {
    await offerSpot(anna, weekdays);
    for (const day of [15, 16, 17]) await server.moveClock(`2027-06-${day}T12:00+02:00`);
    expect(await inboxKinds(anna)).toEqual(['parking_weekly_ending']);
  });

  test('shares its loans with an overlapping holiday', async () => {
    const [weekly, holiday] = [
      await offerSpot(anna, weekdays),
      await offerSpot(anna, { from: '2027-06-08T00:00', to: '2027-06-09T00:00', shared: true }),
    ];
    await lend(anna, weekly, jan, hours(9, 12, 8));
    expect(clocks((await read(holiday)).freeWindows)).toEqual(['00:00-09:00', '12:00-00:00']);
    expect(await ola.try.post('/parking/requests', { offerId: holiday.id, ...hours(11, 13, 8) })).toEqual(
      refusal(409, 'already_taken'),
    );
  });
});

describe('searching', () => {
  test('full matches come first, free before paid, then partial ones with what they cover', async () => {
    for (const [spotLabel, terms] of Object.entries({
      partial: hours(16, 22),
      paid: { pricePerDayMinor: 300 },
      free: {},
      sliver: hours(19.75, 22),
      other: hours(8, 20, 13),
    })) {
      await offerSpot(anna, { spotLabel, ...terms });
    }
    await offerSpot(jan);
    const { items } = await jan.get('/parking/offers', hours(14, 20));
    expect(
      items.map(({ spotLabel, match, freeWindows }) => [spotLabel, match, ...clocks(freeWindows)]),
    ).toEqual([
      ['free', 'full', '14:00-20:00'],
      ['paid', 'full', '14:00-20:00'],
      ['partial', 'partial', '16:00-20:00'],
    ]);
  });

  test('a spot is listed twice only where its second offer adds time or costs less', async () => {
    const found = async () =>
      (await jan.get('/parking/offers', hours(10, 20))).items.map(({ freeWindows, pricePerDayMinor }) => [
        ...clocks(freeWindows),
        pricePerDayMinor,
      ]);
    for (const window of [hours(8, 14), hours(11, 13), hours(16, 22)]) await offerSpot(anna, window);
    const halves = [
      ['10:00-14:00', null],
      ['16:00-20:00', null],
    ];
    expect(await found()).toEqual(halves);
    for (const pricePerDayMinor of [500, 300]) await offerSpot(anna, { pricePerDayMinor });
    expect(await found()).toEqual([['10:00-20:00', 300], ...halves]);
    await offerSpot(anna);
    expect(await found()).toEqual([['10:00-20:00', null]]);
  });

  test('lending a spot that was never offered does not tell the estate that its owner is away', async () => {
    await anna.post(`/parking/requests/${(await ask(jan, null)).id}/lend`, { spotLabel: 'B-12' });
    expect((await ola.get('/parking/offers')).items).toEqual([]);
    expect((await anna.get('/parking/offers', { mine: true })).items).toMatchObject([{ status: 'taken' }]);
  });

  test('the summary counts spots and people, not offers and requests', async () => {
    for (const to of [18, 20]) await offerSpot(anna, hours(8, to, 7));
    for (const to of [18, 20]) await ask(ola, null, hours(8, to));
    expect(await jan.get('/parking/summary')).toMatchObject({
      freeNow: 1,
      neighboursInNeed: 1,
      waitingForMe: 0,
    });
  });

  test('summaries asked for at once are each for their own caller and estate', async () => {
    await ask(jan, await offerSpot(anna, hours(8, 20, 7)), hours(14, 20, 7));
    await ask(ola, null);
    const people = [anna, jan, ola, (await server.foundEstate()).admin];
    expect(await Promise.all(people.map((person) => person.get('/parking/summary')))).toMatchObject([
      { freeNow: 0, neighboursInNeed: 1, waitingForMe: 1 },
      { freeNow: 1, neighboursInNeed: 1, waitingForMe: 0 },
      { freeNow: 1, neighboursInNeed: 0, waitingForMe: 0 },
      { freeNow: 0, neighboursInNeed: 0, waitingForMe: 0 },
    ]);
  });

  test('a new offer is news only to those whose request it covers', async () => {
    await ask(jan, null, hours(14, 20));
    await ask(ola, null, hours(14, 22));
    await offerSpot(anna);
    expect(await Promise.all([jan, ola].map(inboxKinds))).toEqual([['parking_offer_fits'], []]);
  });
});

describe('taking time back', () => {
  test('withdrawing cancels coming loans and declines requests, and a running loan stays', async () => {
    const offer = await offerSpot(anna, { shared: true });
    const running = await lend(anna, offer, jan, hours(8, 12));
    const coming = await lend(anna, offer, jan, hours(14, 16));
    const request = await ask(ola, offer, hours(17, 18));
    await server.moveClock('2027-06-12T09:00+02:00');
    await anna.delete(`/parking/offers/${offer.id}`);
    expect((await jan.get('/parking/loans')).items).toMatchObject([
      { id: running.id, status: 'confirmed' },
      { id: coming.id, status: 'cancelled' },
    ]);
    expect([(await ola.get(`/parking/requests/${request.id}`)).status, await inboxKinds(ola)]).toEqual([
      'declined',
      ['parking_declined'],
    ]);
  });

  test('coming home early shortens a loan that reaches past the new end, and cancels one beyond it', async () => {
    const offer = await offerSpot(anna, { shared: true });
    await lend(anna, offer, jan, hours(8, 12));
    await lend(anna, offer, ola, hours(13, 16));
    await lend(anna, offer, jan, hours(17, 19));
    expect(
      clocks(
        (await anna.post(`/parking/offers/${offer.id}/shorten`, { to: '2027-06-12T15:00' })).freeWindows,
      ),
    ).toEqual(['12:00-13:00']);
    const { items } = await anna.get('/parking/loans');
    expect([items.map(({ status }) => status), clocks(items), await inboxKinds(ola)]).toEqual([
      ['confirmed', 'confirmed', 'cancelled'],
      ['08:00-12:00', '13:00-15:00', '17:00-19:00'],
      ['parking_accepted', 'parking_shortened'],
    ]);
  });
});
