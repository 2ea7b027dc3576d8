import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, START, startServer } from './support/server';

const GYM = { name: 'Gym', slotMinutes: 60, openFrom: '08:00', openTo: '22:00', maxHoursPerWeek: 3 };

const server = await startServer();
let estate, admin, anna, jan, gym, path;
beforeEach(async () => {
  await server.moveClock(START);
  estate = await server.foundEstate();
  [admin, anna, jan] = [estate.admin, await estate.add('Anna'), await estate.add('Jan')];
  gym = await admin.post('/admin/spaces', GYM);
  path = `/admin/spaces/${gym.id}`;
});

/** `08T18` is 18:00 on Tuesday 8 June. */
const at = (time) => time && `2027-06-${time}:00`;
const tryBook = (person, start, end = undefined) =>
  person.try.post('/bookings', { spaceId: gym.id, start: at(start), end: at(end) });
const coming = async (person) => (await person.get('/bookings')).items.map(({ start }) => start.slice(8, 13));
const inbox = async (person) => (await person.get('/notifications')).items;
const listed = ({ body }) =>
  body.consequences.map(({ effect, window }) => `${effect} ${window.from.slice(8, 13)}`);

describe('closing for repairs', () => {
  const cancel = (agreement, from = '08T12', to = '10T08') =>
    admin.try.post(`${path}/cancel-bookings`, { from: at(from), to: at(to), agreement });

  test('cancels the bookings of that time, and tells each holder once', async () => {
    for (const start of ['08T11', '08T18', '09T18']) await tryBook(anna, start);
    for (const start of ['09T08', '10T08']) await tryBook(jan, start);
    const socket = await server.connect(anna);

    expect((await cancel()).body).toEqual({ cancelled: 3 });
    expect((await cancel()).body).toEqual({ cancelled: 0 });
    expect([await coming(anna), await coming(jan)]).toEqual([['08T11'], ['10T08']]);
    const window = { from: '2027-06-08T18:00:00+02:00', to: '2027-06-08T19:00:00+02:00' };
    expect(await inbox(anna)).toMatchObject([
      { kind: 'bookings_cancelled', moreTimes: 1, preview: 'Gym', window },
    ]);
    expect(await inbox(jan)).toMatchObject([{ kind: 'booking_cancelled' }]);
    expect(await socket.heard('changed')).toContainEqual({ topic: 'bookings' });
  });

  test('lists the times without their holders, and asks again after a new booking', async () => {
    await tryBook(anna, '08T18');
    const question = await cancel('ask');
    expect(JSON.stringify(question)).not.toMatch(new RegExp(`${anna.id}|Anna`));
    await tryBook(jan, '08T15');

    const again = await cancel(question.body.agreement);
    expect(again).toEqual(refusal(409, 'not_agreed'));
    expect(listed(again)).toEqual(['booking_cancelled 08T15', 'booking_cancelled 08T18']);
    expect([await coming(anna), await inbox(anna)]).toEqual([['08T18'], []]);
    expect((await cancel(again.body.agreement)).body).toEqual({ cancelled: 2 });
  });

  test('takes a running booking, but none that has ended', async () => {
    for (const start of ['08T12', '08T13']) await tryBook(anna, start);
    await server.moveClock('2027-06-08T13:30:00+02:00');
    expect((await cancel()).body).toEqual({ cancelled: 1 });
    expect(await cancel(undefined, '08T08', '08T13')).toEqual(
      refusal(400, 'invalid', { fields: { to: 'This time has already passed' } }),
    );
    expect(await cancel(undefined, '09T13', '09T08')).toEqual(
      refusal(400, 'invalid', { fields: { to: 'The end must be after the start' } }),
    );
  });

  test('never cancels a booking that arrives with the agreement', async () => {
    for (const hour of [13, 14, 15]) {
      const { agreement } = (await cancel('ask', `08T${hour}`)).body;
      await Promise.all([tryBook(jan, `08T${hour}`), cancel(agreement, `08T${hour}`)]);
    }
    expect(await coming(jan)).toEqual(['08T13', '08T14', '08T15']);
  });
});

test('a space with bookings is removed only with an agreement to cancel them', async () => {
  await tryBook(anna, '08T18');
  expect(await admin.try.delete(path)).toEqual(refusal(409, 'space_in_use'));
  const question = await admin.try.delete(`${path}?agreement=ask`);
  expect(listed(question)).toEqual(['booking_cancelled 08T18']);
  expect([await coming(anna), await inbox(anna)]).toEqual([['08T18'], []]);

  await admin.delete(`${path}?agreement=${question.body.agreement}`);
  expect([await coming(anna), (await anna.get('/spaces')).items]).toEqual([[], []]);
  expect(await inbox(anna)).toMatchObject([{ kind: 'booking_cancelled' }]);
});

test('shorter hours and a pause name the bookings that stay', async () => {
  for (const start of ['08T08', '08T18']) await tryBook(anna, start);
  const ask = (changes) => admin.try.patch(path, { ...changes, agreement: 'ask' });
  expect(listed(await ask({ bookable: false }))).toEqual(['booking_stays 08T08', 'booking_stays 08T18']);
  const question = await ask({ openFrom: '09:00' });
  expect(listed(question)).toEqual(['booking_stays 08T08']);
  expect(await anna.get(`/spaces/${gym.id}`)).toEqual(gym);

  await admin.patch(path, { openFrom: '09:00', agreement: question.body.agreement });
  expect(await coming(anna)).toEqual(['08T08', '08T18']);
  expect(listed(await ask({ openTo: '18:00' }))).toEqual(['booking_stays 08T18']);
});

describe('a space that is open past midnight', () => {
  beforeEach(() => admin.patch(path, { openFrom: '18:00', openTo: '02:00' }));
  const day = (date) => anna.get(`/spaces/${gym.id}/slots`, date && { date });

  test('lists those slots under the day that opened', async () => {
    await admin.patch(path, { name: 'Sauna' });
    expect(await anna.get(`/spaces/${gym.id}`)).toMatchObject({ openFrom: '18:00', openTo: '02:00' });
    expect((await tryBook(anna, '08T23', '09T01')).status).toBe(200);
    expect(
      (await day('2027-06-08')).items.slice(4).map(({ start, status }) => `${start.slice(8, 13)} ${status}`),
    ).toEqual(['08T22 free', '08T23 mine', '09T00 mine', '09T01 free']);
    expect(await tryBook(jan, '09T00')).toEqual(refusal(409, 'slot_taken'));
    expect(await tryBook(jan, '09T02')).toEqual(refusal(400, 'outside_opening_hours'));
    expect(await tryBook(jan, '09T01', '09T19')).toEqual(refusal(400, 'outside_opening_hours'));

    await server.moveClock('2027-06-09T00:30:00+02:00');
    expect((await day()).date).toBe('2027-06-08');
    expect((await tryBook(jan, '09T01')).status).toBe(200);
  });

  test("counts Sunday night's hours to the week that is ending", async () => {
    await tryBook(anna, '14T00', '14T02');
    expect([(await day('2027-06-13')).minutesLeft, (await day('2027-06-14')).minutesLeft]).toEqual([60, 180]);
    await tryBook(jan, '08T18', '08T21');
    expect(await tryBook(jan, '13T23')).toEqual(refusal(409, 'weekly_hours_used'));
  });

  test('has an hour more on the night that the clocks go back', async () => {
    await admin.patch(path, { openTo: '04:00' });
    const lengths = [(await day('2027-10-29')).items.length, (await day('2027-10-30')).items.length];
    expect(lengths).toEqual([10, 11]);
  });
});
