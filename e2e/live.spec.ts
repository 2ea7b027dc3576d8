import { dateIn, foundEstate, rich } from '../server/test/support/residents';
import {
  button,
  cards,
  choose,
  expect,
  field,
  openTab,
  serve,
  settled,
  tap,
  test,
  text,
} from './support/app';

const GYM = { name: 'Gym', kind: 'gym', openFrom: '16:00', openTo: '22:00', slotMinutes: 60 };

/** The API requests that the page makes from now on. */
function watchRequests(page) {
  const requests = [];
  page.on('response', (response) => {
    const [, path] = response.url().split('/api/v1');
    if (path) requests.push(`${response.request().method()} ${path}`);
  });
  return requests;
}

async function withClock(page) {
  await page.clock.install();
  await page.reload();
  await settled(page);
}

test('ages, days and Cancel follow the clock on a screen that is left open', async ({ estate, open }) => {
  const { admin } = estate;
  await admin.post('/posts', { text: 'Good morning' });
  const feed = await open(admin);
  await withClock(feed);
  await expect(cards(feed, 'post')).toContainText('Just now');
  await feed.clock.fastForward('03:01:00');
  await expect(cards(feed, 'post')).toContainText('3 h ago');

  const gym = await admin.post('/admin/spaces', { ...GYM, maxHoursPerWeek: 2 });
  const { start } = await admin.post('/bookings', { spaceId: gym.id, start: `${dateIn(3)}T18:00` });
  const bookings = await open(admin, '/reservations/mine');
  await withClock(bookings);
  await bookings.clock.setSystemTime(Date.parse(start) - 18.5 * 3_600_000);
  await bookings.clock.fastForward('01:00');
  await expect(text(bookings, /^Tomorrow/)).toBeVisible();
  await bookings.clock.fastForward('30:00');
  await expect(text(bookings, /^Today/)).toBeVisible();
  await expect(button(bookings, /^Cancel/)).toBeVisible();
  await bookings.clock.fastForward('18:00:00');
  await expect(button(bookings, /^Cancel/)).toBeHidden();
});

test("a neighbour's new name, and then their deletion, show at once", async ({ estate, open }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  await anna.post('/posts', { text: 'My ladder is free' });
  await estate.admin.post('/posts', rich`Thanks ${anna} and ${ola}!`);
  const { id } = await anna.post('/conversations', { memberIds: [ola.id] });
  await anna.post(`/conversations/${id}/messages`, { body: 'Hello' });
  const [feed, chat] = [await open(ola), await open(ola, `/chat/${id}`)];
  await Promise.all([feed, chat].map(settled));
  const requests = [feed, chat].map(watchRequests);

  await anna.patch('/me', { displayName: 'Anna Nowak' });
  await expect(cards(feed, 'post')).toContainText(['Thanks @Anna Nowak and @Ola!', 'Anna Nowak']);
  await expect(chat.getByRole('heading', { name: 'Anna Nowak' })).toBeVisible();
  await settled(feed);
  expect(requests).toEqual([['POST /reads/check'], ['POST /reads/check']]);

  await anna.delete('/me');
  await expect(cards(feed, 'post')).toContainText(['Thanks @Former resident and @Ola!', 'Former resident']);
  await expect(chat.getByRole('heading', { name: 'Former resident' })).toBeVisible();
  for (const page of [feed, chat]) await expect(text(page, /Anna/)).toHaveCount(0);
});

test('a post follows its category from one chip to another', async ({ estate, open }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await anna.post('/posts', { text: 'A grey cat', category: 'lost_found' });
  const page = await open(ola);
  await choose(page, 'Lost & found');
  await settled(page);
  await expect(cards(page, 'post')).toHaveCount(1);

  await anna.patch(`/posts/${id}`, { category: 'help' });
  await expect(cards(page, 'post')).toHaveCount(0);
  await anna.patch(`/posts/${id}`, { category: 'lost_found' });
  await expect(cards(page, 'post')).toHaveCount(1);
});

test('a toast goes when the next write is refused, and on signing out', async ({ estate, open }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const gym = await estate.admin.post('/admin/spaces', { ...GYM, maxHoursPerWeek: 3 });
  const page = await open(ola, `/reservations/${gym.id}`);
  // A toast must not simply run out, however slow the machine.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (work, wait, ...rest) => setTimeout(work, wait >= 2000 ? 600_000 : wait, ...rest);
  });
  await field(page, 'Day').fill(dateIn(3));
  await choose(page, '17:00–18:00, Free', 'checkbox');
  await tap(page, 'Book');
  await expect(cards(page, 'toast')).toContainText('Booked');

  await choose(page, '19:00–20:00, Free', 'checkbox');
  await anna.post('/bookings', { spaceId: gym.id, start: `${dateIn(3)}T19:00` });
  await tap(page, 'Book');
  await expect(text(page, 'Slot just taken')).toBeVisible();
  await expect(cards(page, 'toast')).toBeHidden();

  await page.goto('/profile');
  await settled(page);
  const { id } = await anna.post('/conversations', { memberIds: [ola.id] });
  await anna.post(`/conversations/${id}/messages`, { body: 'The gate code is 1234' });
  await expect(cards(page, 'toast')).toContainText('1234');
  await tap(page, 'Sign out');
  await expect(page).toHaveURL(/sign-in/);
  expect(await cards(page, 'toast').count()).toBe(0);
});

test('a message costs its reader one request, and anyone else none', async ({ estate, open }) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const { id } = await anna.post('/conversations', { name: 'Gardeners', memberIds: [ola.id, jan.id] });
  const pages = [await open(ola, `/chat/${id}`), await open(jan, '/messages')];
  await Promise.all(pages.map(settled));
  const requests = pages.map(watchRequests);

  await anna.post(`/conversations/${id}/messages`, { body: 'Seeds are in' });
  await expect(text(pages[0], 'Seeds are in')).toBeVisible();
  await expect(text(pages[1], 'Anna: Seeds are in')).toBeVisible();
  await expect(pages[1].getByRole('tab', { name: /^Messages.*1/ })).toBeVisible();
  await Promise.all(pages.map(settled));
  expect(requests).toEqual([[`POST /conversations/${id}/read`], []]);
});

test('after a restart the app asks once what has changed, whatever it has open', async ({ open }) => {
  const server = await serve();
  const { admin } = await foundEstate(server.url);
  await admin.post('/posts', { text: 'Before the restart' });
  const page = await open(admin);
  for (const tab of ['Market', /^Messages/, 'Services', 'Profile', 'Feed']) await openTab(page, tab);
  await settled(page);

  const requests = watchRequests(page);
  await server.restart();
  await expect.poll(() => requests).toContain('POST /reads/check');
  await settled(page);
  await server.close();
  // Besides that, it may ask whether the server is back, and a minute's poll may fall due.
  expect(requests.length, requests.join()).toBeLessThanOrEqual(4);
});

test('messages go over HTTP, in order, when the socket has died unnoticed', async ({ estate, open }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await ola.post('/conversations', { memberIds: [anna.id] });
  const page = await open(ola, `/chat/${id}`);
  const sockets = [];
  await page.routeWebSocket(/socket\.io/, (near) => sockets.push({ near, far: near.connectToServer() }));
  await page.reload();
  await settled(page);
  for (const { near, far } of sockets) for (const end of [near, far]) end.onMessage(() => {});

  const requests = watchRequests(page);
  for (const body of ['One', 'Two']) {
    await field(page, 'Write a message').fill(body);
    await tap(page, 'Send message');
  }
  const stored = async () => (await anna.get(`/conversations/${id}/messages`)).items.map(({ body }) => body);
  await expect.poll(stored).toEqual(['One', 'Two']);
  expect(requests).toContain(`POST /conversations/${id}/messages`);

  await anna.post(`/conversations/${id}/messages`, { body: 'Heard again' });
  await expect(cards(page, 'bubble')).toContainText(['Heard again', 'Two', 'One']);
  await expect(text(page, 'Not sent')).toHaveCount(0);
});
