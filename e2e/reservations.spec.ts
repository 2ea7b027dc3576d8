import { dateIn } from '../server/test/support/residents';
import { agree, button, choose, expect, field, openTab, tap, test, text } from './support/app';

const GYM = { name: 'Gym', kind: 'gym', openFrom: '16:00', openTo: '22:00', maxHoursPerWeek: 2 };
const DATE = dateIn(3);

const addGym = (estate, slotMinutes) => estate.admin.post('/admin/spaces', { ...GYM, slotMinutes });
const pick = (page, time) => choose(page, `${time}, Free`, 'checkbox');

async function openDay(open, person, space, options = {}) {
  const page = await open(person, `/reservations/${space.id}`, options);
  await field(page, 'Day').fill(DATE);
  await expect(text(page, /^You have .* left/)).toBeVisible();
  return page;
}

test('7. Overlapping booking refused', async ({ estate, open }) => {
  const gym = await addGym(estate, 30);
  const [anna, jan] = [await estate.add('Anna'), await estate.add('Jan')];
  const [a, b] = [await openDay(open, anna, gym), await openDay(open, jan, gym)];

  await pick(b, '18:30–19:00');
  await pick(a, '18:00–18:30');
  await pick(a, '18:30–19:00');
  await tap(a, 'Book');
  await expect(field(a, '18:30–19:00, Yours')).toBeVisible();

  await expect(field(b, '18:30–19:00, Taken')).toBeVisible();
  await expect(text(b, /18:30–19:00 · 30 min$/)).toBeVisible();
  await tap(b, 'Book');
  await expect(b.getByRole('alert')).toHaveText('Slot just taken');
  await expect(button(b, 'Book')).toBeDisabled();
  expect((await jan.get('/bookings')).items).toEqual([]);

  await test.step('with slots of an hour, 18:30 is not on offer', async () => {
    await estate.admin.patch(`/admin/spaces/${gym.id}`, { slotMinutes: 60 });
    await expect(field(b, '18:00–19:00, Taken')).toBeVisible();
    await expect(b.getByLabel(/^18:30/)).toHaveCount(0);
    const { body } = await jan.try.post('/bookings', { spaceId: gym.id, start: `${DATE}T18:30` });
    expect(body.code).toBe('booking_misaligned');
  });
});

test('a resident abroad books in estate time, inside the weekly limit, and cancels', async ({
  estate,
  open,
}) => {
  await addGym(estate, 60);
  const anna = await estate.add('Anna');
  const page = await open(anna, '/', { timezoneId: 'America/New_York' });
  await openTab(page, 'Services');
  await tap(page, /^Reservations/);
  await tap(page, /^Gym/);
  await field(page, 'Day').fill(DATE);

  await pick(page, '17:00–18:00');
  await pick(page, '19:00–20:00');
  await expect(text(page, /17:00–20:00 · 3 h$/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('over your hours');
  await expect(button(page, 'Book')).toBeDisabled();
  await pick(page, '19:00–20:00');
  await tap(page, 'Book');
  await expect(text(page, /^You have 0 h left of 2 h/)).toBeVisible();
  expect((await anna.get('/bookings')).items[0].start).toContain(`${DATE}T17:00`);

  await tap(page, 'Back');
  await tap(page, 'My bookings');
  await tap(page, /^Cancel Gym, .*17:00–19:00$/);
  await agree(page, 'Cancel booking');
  await expect(text(page, 'You have no coming bookings')).toBeVisible();
  await openTab(page, 'Past');
  await expect(text(page, 'Cancelled')).toBeVisible();
});

test('a pick that is no longer on offer gives way to the next tap', async ({ estate, open }) => {
  const gym = await addGym(estate, 30);
  const page = await openDay(open, estate.admin, gym);
  await pick(page, '16:30–17:00');
  await estate.admin.patch(`/admin/spaces/${gym.id}`, { slotMinutes: 60 });
  await pick(page, '17:00–18:00');
  await tap(page, 'Book');
  await expect(field(page, '17:00–18:00, Yours')).toBeVisible();
});

test('a refusal goes when the holder of the slot cancels', async ({ estate, open }) => {
  const gym = await addGym(estate, 60);
  const page = await openDay(open, await estate.add('Jan'), gym);
  await pick(page, '18:00–19:00');
  const booking = await estate.admin.post('/bookings', { spaceId: gym.id, start: `${DATE}T18:00` });
  await expect(field(page, '18:00–19:00, Taken')).toBeVisible();
  await tap(page, 'Book');
  await expect(text(page, 'Slot just taken')).toBeVisible();

  await estate.admin.post(`/bookings/${booking.id}/cancel`);
  await expect(field(page, '18:00–19:00, Free')).toBeVisible();
  await expect(text(page, 'Slot just taken')).toBeHidden();
  await tap(page, 'Book');
  await expect(field(page, '18:00–19:00, Yours')).toBeVisible();
});

test('a day that has passed leads to today', async ({ estate, open }) => {
  const page = await openDay(open, estate.admin, await addGym(estate, 60));
  await field(page, 'Day').fill(dateIn(-3));
  await expect(button(page, 'Book')).toHaveCount(0);
  await tap(page, 'See today');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('offline, the slots stay on screen and a booking is not sent', async ({ estate, open }) => {
  const anna = await estate.add('Anna');
  const page = await openDay(open, anna, await addGym(estate, 60));
  await pick(page, '18:00–19:00');
  await page.context().setOffline(true);
  await tap(page, 'Book');
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '18:00–19:00, Free' })).toBeChecked();
  expect((await anna.get('/bookings')).items).toEqual([]);
});

test('an admin adds a space, pauses it and removes it, and is told of its booking each time', async ({
  estate,
  open,
}) => {
  const page = await open(estate.admin, '/admin/spaces');
  await tap(page, 'Add a space');
  await choose(page, 'Other');
  await field(page, 'Closes').fill('00:00');
  await field(page, 'Slot length in minutes').fill('an hour');
  await tap(page, 'Save');
  await expect(text(page, 'Type a whole number')).toBeVisible();
  await expect(text(page, 'Fill this in')).toBeVisible();
  await field(page, 'Name').fill('Roof terrace');
  await field(page, 'Slot length in minutes').fill('120');
  await tap(page, 'Save');
  await expect(text(page, '08:00–24:00 · 2 h slots')).toBeVisible();

  const anna = await estate.add('Anna');
  const [{ id: spaceId }] = (await anna.get('/spaces')).items;
  const booking = await anna.post('/bookings', { spaceId, start: `${DATE}T22:00` });
  await tap(page, /^Roof terrace/);
  await expect(text(page, /^1 coming booking, until/)).toBeVisible();
  await choose(page, 'Take new bookings', 'switch');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(/A booking stays: .*22:00/);
  await agree(page, 'Save');
  await expect(text(page, /^Not taking new bookings/)).toBeVisible();

  await tap(page, /^Roof terrace/);
  await field(page, 'Name').fill('Unsaved');
  await tap(page, 'Remove space');
  await expect(page.getByRole('dialog')).toContainText(/A booking is cancelled: .*22:00/);
  await agree(page, 'Remove');
  await expect(text(page, 'No spaces to book yet')).toBeVisible();
  expect((await anna.get('/bookings', { when: 'past' })).items).toMatchObject([{ id: booking.id }]);
});

test('an admin cancels bookings by time, is asked again after a new one, and the holder is told', async ({
  estate,
  open,
}) => {
  const { id: spaceId } = await addGym(estate, 60);
  const anna = await estate.add('Anna');
  await anna.post('/bookings', { spaceId, start: `${DATE}T17:00` });
  const page = await open(estate.admin, `/admin/space?id=${spaceId}`);
  await tap(page, 'Cancel bookings');
  await field(page, 'Until').fill(`${DATE}T23:00`);
  await tap(page, 'Review bookings');
  const question = page.getByRole('dialog');
  await expect(question).toContainText('17:00–18:00');
  await anna.post('/bookings', { spaceId, start: `${DATE}T20:00` });
  await agree(page, 'Cancel bookings');
  await expect(question).toContainText('20:00–21:00');
  await expect(question).not.toContainText('Anna');
  await agree(page, 'Cancel bookings');
  await expect(text(page, '2 bookings cancelled')).toBeVisible();

  const holder = await open(anna, '/notifications');
  await text(holder, /An admin cancelled your bookings/).click();
  await expect(text(holder, 'Cancelled')).toHaveCount(2);
});

test('Edit space keeps its changes through a visit to Cancel bookings, and still asks on leaving', async ({
  estate,
  open,
}) => {
  const { id: spaceId } = await addGym(estate, 60);
  await estate.admin.post('/bookings', { spaceId, start: `${DATE}T17:00` });
  const page = await open(estate.admin, '/admin/spaces');
  await tap(page, /^Gym/);
  await choose(page, 'Take new bookings', 'switch');
  const browserBack = () => page.evaluate(() => history.back());

  async function backPastChanges() {
    await field(page, 'Until').fill(`${DATE}T23:00`);
    await browserBack();
    await agree(page, 'Discard');
  }
  async function cancelThem() {
    await field(page, 'Until').fill(`${DATE}T23:00`);
    await tap(page, 'Review bookings');
    await agree(page, 'Cancel bookings');
  }
  for (const comeBack of [() => tap(page, 'Back'), browserBack, backPastChanges, cancelThem]) {
    await tap(page, 'Cancel bookings');
    await expect(page).toHaveURL(/cancel-bookings/);
    await comeBack();
    await expect(page).toHaveURL(/admin\/space\?/);
    await expect(page.getByRole('switch', { name: 'Take new bookings' })).not.toBeChecked();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await browserBack();
  await agree(page, 'Keep editing');
  await expect(page).toHaveURL(/admin\/space\?/);
  await browserBack();
  await agree(page, 'Discard');
  await expect(button(page, 'Add a space')).toBeVisible();
});

test('a booking whose reply is lost is booked', async ({ estate, open }) => {
  const page = await openDay(open, estate.admin, await addGym(estate, 60));
  await page.route('**/api/v1/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pick(page, '18:00–19:00');
  await tap(page, 'Book');
  await expect(text(page, 'Booked')).toBeVisible();
  await expect(field(page, '18:00–19:00, Yours')).toBeVisible();
  await expect(text(page, "You're offline")).toHaveCount(0);
  expect((await estate.admin.get('/bookings')).items).toHaveLength(1);
});

test('slots past midnight are booked on the day that opened', async ({ estate, open }) => {
  const sauna = await estate.admin.post('/admin/spaces', { ...GYM, slotMinutes: 60, openTo: '02:00' });
  const page = await openDay(open, estate.admin, sauna);
  await pick(page, '23:00–00:00');
  await pick(page, '00:00–01:00');
  await tap(page, 'Book');
  await expect(field(page, '00:00–01:00, Yours')).toBeVisible();
  expect((await estate.admin.get('/bookings')).items[0].end).toContain(`${dateIn(4)}T01:00`);
});
