import { limits } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { everything } from './support/residents';
import { refusal, START, startServer, statusCounts } from './support/server';

const GYM = {
  name: 'Gym',
  kind: 'gym',
  slotMinutes: 60,
  openFrom: '08:00',
  openTo: '22:00',
  maxHoursPerWeek: 3,
};

const server = await startServer();
let estate, admin, anna, jan, gym;
beforeEach(async () => {
  await server.moveClock(START);
  estate = await server.foundEstate();
  [admin, anna, jan] = [estate.admin, await estate.add('Anna'), await estate.add('Jan')];
  gym = await admin.post('/admin/spaces', GYM);
});

/** A bare clock time is on Tuesday 8 June. */
const at = (time) => (time?.length === 5 ? `2027-06-08T${time}` : time);
const terms = (start, end) => ({ spaceId: gym.id, start: at(start), end: at(end) });
const book = (person, start, end = undefined) => person.post('/bookings', terms(start, end));
const tryBook = (person, start, end = undefined) => person.try.post('/bookings', terms(start, end));
const change = (changes) => admin.patch(`/admin/spaces/${gym.id}`, changes);
const day = (person, date = '2027-06-08') => person.get(`/spaces/${gym.id}/slots`, { date });
const notFree = ({ items }) =>
  items
    .filter(({ status }) => status !== 'free')
    .map(({ start, status }) => `${start.slice(11, 16)} ${status}`);

describe('a booking', () => {
  test('takes its slots, and others see that they are taken but not by whom', async () => {
    const socket = await server.connect(jan);
    expect(await book(anna, '18:00', '20:00')).toMatchObject({
      spaceName: 'Gym',
      start: '2027-06-08T18:00:00+02:00',
      end: '2027-06-08T20:00:00+02:00',
      status: 'confirmed',
    });
    expect(notFree(await day(anna))).toEqual(['18:00 mine', '19:00 mine']);
    expect(notFree(await day(jan))).toEqual(['18:00 taken', '19:00 taken']);
    const seen = [await day(jan), await jan.get('/bookings'), await admin.get('/admin/spaces')];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${anna.id}|Anna`));
    expect(await socket.heard('changed')).toContainEqual({ topic: 'spaces' });
  });

  test('at 18:30 beside 18:00–19:00 is misaligned in hour slots, and overlaps in half-hour slots', async () => {
    await book(anna, '18:00', '19:00');
    expect(await tryBook(jan, '18:30')).toEqual(refusal(400, 'booking_misaligned'));
    await change({ slotMinutes: 30 });
    expect(await tryBook(jan, '18:30')).toEqual(refusal(409, 'slot_taken', { message: 'Slot just taken' }));
    expect(await tryBook(jan, '17:30', '19:30')).toEqual(refusal(409, 'slot_taken'));
    expect((await book(jan, '19:00')).end).toBe('2027-06-08T19:30:00+02:00');
  });

  test('is refused with its cause', async () => {
    for (const [start, end, code] of [
      ['18:00', '18:45', 'booking_misaligned'],
      ['2027-06-08T18:00:30', undefined, 'booking_misaligned'],
      ['07:00', '09:00', 'outside_opening_hours'],
      ['21:00', '23:00', 'outside_opening_hours'],
      ['22:00', undefined, 'outside_opening_hours'],
      ['21:00', '2027-06-09T09:00', 'outside_opening_hours'],
      ['2027-06-07T09:00', undefined, 'booking_past'],
      ['2027-09-06T08:00', undefined, 'booking_too_far'],
      ['18:00', '18:00', 'invalid'],
      ['2027-02-30T18:00', undefined, 'invalid'],
    ])
      expect(await tryBook(anna, start, end), `${start} ${end}`).toEqual(refusal(400, code));
    expect((await book(anna, '2027-09-05T21:00')).status).toBe('confirmed');
    expect(notFree(await anna.get(`/spaces/${gym.id}/slots`))).toEqual(['08:00 closed', '09:00 closed']);
    const stranger = (await server.foundEstate()).admin;
    expect(await tryBook(stranger, '18:00')).toEqual(refusal(404, 'not_found'));
  });

  test('sent twice with one clientId is made once', async () => {
    const send = () => anna.post('/bookings', { ...terms('18:00', '19:00'), clientId: 'once' });
    const [first, second] = await Promise.all([send(), send()]);
    expect((await anna.get('/bookings')).items).toEqual([first]);
    expect(second).toEqual(first);
  });

  test('can be cancelled by its owner until it starts, which frees its slots and hours', async () => {
    const { id } = await book(anna, '18:00', '21:00');
    expect(await jan.try.post(`/bookings/${id}/cancel`)).toEqual(refusal(403, 'not_yours'));
    await server.moveClock('2027-06-08T17:59:59+02:00');
    const cancel = () => anna.post(`/bookings/${id}/cancel`);
    expect([await cancel(), await cancel()]).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
    const again = await book(anna, '18:00');
    await server.moveClock(1000);
    expect(await anna.try.post(`/bookings/${again.id}/cancel`)).toEqual(refusal(409, 'booking_started'));
  });

  test('is listed as coming until it ends or is cancelled, in pages', async () => {
    await change({ maxHoursPerWeek: 10 });
    const ids = {};
    for (const clock of ['12:00', '08:00', '14:00', '10:00', '16:00'])
      ids[clock] = (await book(anna, clock)).id;
    await anna.post(`/bookings/${ids['14:00']}/cancel`);
    await server.moveClock('2027-06-08T10:30:00+02:00');
    const listed = async (when) =>
      (await everything(anna, '/bookings', { when, limit: 1 })).map(({ start }) => start.slice(11, 16));
    expect(await listed('coming')).toEqual(['10:00', '12:00', '16:00']);
    expect(await listed('past')).toEqual(['14:00', '08:00']);
    expect(await anna.try.get('/bookings', { cursor: 'x.y' })).toEqual(refusal(400, 'invalid'));
  });

  test.each(['/me/membership', '/me'])('that has not started is cancelled by DELETE %s', async (path) => {
    await book(anna, '08:00');
    await book(anna, '18:00');
    await server.moveClock('2027-06-08T08:30:00+02:00');
    await anna.delete(path);
    expect(notFree(await day(jan))).toEqual(['08:00 taken']);
  });
});

test('the weekly limit is per person and space, from Monday to Sunday at the estate', async () => {
  await change({ openFrom: '00:00', openTo: '24:00' });
  await book(anna, '2027-06-07T10:00', '2027-06-07T12:00');
  await server.moveClock('2027-06-08T09:00:00+02:00');
  expect(await tryBook(anna, '18:00', '20:00')).toEqual(refusal(409, 'weekly_hours_used'));
  expect((await book(anna, '2027-06-13T23:00')).end).toBe('2027-06-14T00:00:00+02:00');
  expect(await tryBook(anna, '18:00')).toEqual(refusal(409, 'weekly_hours_used'));

  // Still Sunday in UTC.
  await book(anna, '2027-06-14T00:00');
  const days = [await day(anna), await day(anna, '2027-06-14'), await day(jan)];
  expect(days.map(({ minutesLeft }) => minutesLeft)).toEqual([0, 120, 180]);
  gym = await admin.post('/admin/spaces', { ...GYM, name: 'Second gym' });
  expect((await day(anna)).minutesLeft).toBe(180);
});

test('opening hours keep to the wall clock across a clock change', async () => {
  await server.moveClock('2027-08-30T09:00:00+02:00');
  expect((await book(anna, '2027-10-30T06:00Z')).start).toBe('2027-10-30T08:00:00+02:00');
  expect(await tryBook(anna, '2027-10-31T06:00Z')).toEqual(refusal(400, 'outside_opening_hours'));
  expect((await book(anna, '2027-10-31T07:00Z')).start).toBe('2027-10-31T08:00:00+01:00');
  await change({ openFrom: '00:00', openTo: '24:00' });
  await book(jan, '2027-10-31T02:00', '2027-10-31T03:00');
  expect(notFree(await day(jan, '2027-10-31'))).toEqual(['02:00 mine', '02:00 mine', '08:00 taken']);
  expect((await day(jan, '2027-10-31')).minutesLeft).toBe(60);
});

describe('races', () => {
  test('of 20 bookings of one slot at once, one succeeds', async () => {
    const people = await Promise.all(Array.from({ length: 20 }, (_, n) => estate.add(`Neighbour ${n}`)));
    const replies = await Promise.all(people.map((person) => tryBook(person, '18:00')));
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 19 });
    expect(replies.filter(({ body }) => body.message === 'Slot just taken')).toHaveLength(19);
  });

  test("one person's bookings at once cannot pass the weekly limit", async () => {
    const replies = await Promise.all(Array.from({ length: 10 }, (_, n) => tryBook(anna, `${10 + n}:00`)));
    expect(statusCounts(replies)).toEqual({ 200: 3, 409: 7 });
  });

  test('a space is removed or booked, never both', async () => {
    for (let round = 0; round < 8; round++) {
      gym = await admin.post('/admin/spaces', GYM);
      const replies = await Promise.all([
        tryBook(anna, '18:00'),
        admin.try.delete(`/admin/spaces/${gym.id}`),
      ]);
      expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
    }
  });

  test('nothing is booked behind a departure', async () => {
    await Promise.all([tryBook(anna, '10:00'), anna.delete('/me/membership'), tryBook(anna, '12:00')]);
    expect(notFree(await day(jan))).toEqual([]);
  });
});

describe('a space', () => {
  test('is cleaned as typed, and listed by name', async () => {
    const typed = { ...GYM, name: ' room  10 ', openFrom: '8.30', openTo: '00:00' };
    expect(await admin.post('/admin/spaces', typed)).toMatchObject({ openFrom: '08:30', openTo: '24:00' });
    await admin.post('/admin/spaces', { ...GYM, name: 'Room 2' });
    expect((await anna.get('/spaces')).items.map(({ name }) => name)).toEqual(['Gym', 'Room 2', 'room 10']);
  });

  test('needs terms that leave a slot to book, when added and when changed', async () => {
    for (const [wrong, fields] of [
      [{ name: ' ' }, { name: 'Fill this in' }],
      [{ openTo: '08:00' }, { openTo: 'The end must be after the start' }],
      [{ openFrom: '24:00' }, { openTo: 'The end must be after the start' }],
      [{ openTo: '25:00' }, { openTo: 'Give a time of day, such as 08:00' }],
      [{ openTo: '08:45' }, { slotMinutes: 'Use 45 or less' }],
      [{ slotMinutes: 0 }, { slotMinutes: 'Use 15 or more' }],
      [{ slotMinutes: 200 }, { maxHoursPerWeek: 'Use 4 or more' }],
      [{ maxHoursPerWeek: 2 ** 40 }, { maxHoursPerWeek: 'Use 168 or less' }],
    ]) {
      const refused = refusal(400, 'invalid', { fields });
      expect(await admin.try.post('/admin/spaces', { ...GYM, ...wrong })).toEqual(refused);
      expect(await admin.try.patch(`/admin/spaces/${gym.id}`, wrong)).toEqual(refused);
    }
  });

  test('keeps its bookings as made when its hours and slots change', async () => {
    const made = [await book(anna, '08:00'), await book(anna, '18:00')];
    await change({ openFrom: '09:30', maxHoursPerWeek: 1 });
    expect((await anna.get('/bookings')).items).toEqual(made);
    expect(notFree(await day(jan))).toEqual(['17:30 taken', '18:30 taken']);
    expect(await tryBook(jan, '17:30')).toEqual(refusal(409, 'slot_taken'));
    expect((await day(anna)).minutesLeft).toBe(0);
  });

  test('with coming bookings can be paused, and removed once they have passed', async () => {
    await book(anna, '18:00');
    expect(await admin.try.delete(`/admin/spaces/${gym.id}`)).toEqual(refusal(409, 'space_in_use'));
    await change({ bookable: false });
    expect((await admin.get('/admin/spaces')).items).toEqual([
      { ...gym, bookable: false, version: 2, comingBookings: 1, bookedUntil: '2027-06-08T19:00:00+02:00' },
    ]);
    expect(await tryBook(jan, '10:00')).toEqual(refusal(409, 'space_paused'));

    await server.moveClock('2027-06-08T19:00:00+02:00');
    await admin.delete(`/admin/spaces/${gym.id}`);
    expect((await anna.get('/spaces')).items).toEqual([]);
    expect(await tryBook(jan, '20:00')).toEqual(refusal(404, 'not_found'));
    expect((await anna.get('/bookings', { when: 'past' })).items).toMatchObject([{ spaceName: 'Gym' }]);
  });

  test('cannot be added past the limit, even at once', async () => {
    const adding = Array.from({ length: limits.spaces + 2 }, () => admin.try.post('/admin/spaces', GYM));
    expect(statusCounts(await Promise.all(adding))).toEqual({ 200: limits.spaces - 1, 409: 3 });
  });
});
