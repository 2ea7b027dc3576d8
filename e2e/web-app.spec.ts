import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { contractHash } from '../mobile/plugins/contract-hash';
import { dateIn, foundEstate, rich } from '../server/test/support/residents';
import {
  button,
  cards,
  expect,
  field,
  openTab,
  serve,
  settled,
  stored,
  tap,
  test,
  text,
} from './support/app';

const WITH_WORKER = { serviceWorkers: 'allow' };
const HOURS = { openFrom: '16:00', openTo: '22:00', slotMinutes: 60, maxHoursPerWeek: 2 };

const workerInCharge = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const loadedPhotos = (page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
const cachedPaths = (page) =>
  page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
const shownAlerts = (page) =>
  page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
  );

/** A browser under test never puts a tab in the background. */
const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    Object.defineProperty(document, 'visibilityState', {
      value: value ? 'hidden' : 'visible',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

async function postPhoto(person) {
  const jpeg = sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } }).jpeg();
  const form = new FormData();
  form.append('file', new Blob([await jpeg.toBuffer()]), 'a.jpg');
  await person.post('/posts', {
    text: 'With a photo',
    photoUrls: [(await person.post('/uploads', form)).url],
  });
}

test('after one visit, a new tab opens with no server, and signing out erases the photos', async ({
  open,
}) => {
  const server = await serve();
  const { admin, add } = await foundEstate(server.url);
  const ola = await add('Ola');
  await postPhoto(admin);
  const window = { from: `${dateIn(2)}T10:00`, to: `${dateIn(2)}T14:00` };
  const spot = { directions: 'Third bay on the left' };
  const offer = await admin.post('/parking/offers', { spotLabel: 'B-12', spot, instant: true, ...window });
  await ola.post('/parking/requests', { offerId: offer.id });
  const [loan] = (await ola.get('/parking/loans')).items;
  const gym = await admin.post('/admin/spaces', { name: 'Gym', kind: 'gym', ...HOURS });
  const booking = await ola.post('/bookings', { spaceId: gym.id, start: `${dateIn(2)}T18:00` });

  const first = await open(ola, '/', WITH_WORKER);
  try {
    await expect.poll(() => loadedPhotos(first)).toBe(1);
    await workerInCharge(first);
    await openTab(first, 'Services');
    await tap(first, /^Reservations/);
    await tap(first, 'My bookings');
    await expect
      .poll(() => stored(first))
      .toMatch(new RegExp(`(?=.*Third bay)(?=.*With a photo)(?=.*${booking.id})`));
    // What the server answers itself is left to it.
    const refusal = await first.goto('/api/v1/me');
    expect([refusal.status(), refusal.fromServiceWorker()]).toEqual([401, false]);
  } finally {
    await server.close();
  }

  const page = await first.context().newPage();
  await first.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`/parking/loan/${loan.id}`);
  await expect(text(page, 'Third bay on the left')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();

  await page.goto('/reservations/mine');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`UID:${booking.id}\r\n`);

  await page.goto('/');
  await expect(cards(page, 'post')).toContainText('With a photo');
  await expect.poll(() => loadedPhotos(page)).toBe(1);

  const fromApi = async () => (await cachedPaths(page)).filter((each) => each.startsWith('/api'));
  expect(await fromApi()).toEqual([expect.stringContaining('/uploads/')]);
  await openTab(page, 'Profile');
  await tap(page, 'Sign out');
  await expect.poll(fromApi).toEqual([]);
});

test('a new version waits for the form, keeps its draft, and then takes over', async ({ open }) => {
  const WEB_DIR = await mkdtemp(path.join(tmpdir(), 'estate-web-'));
  await cp('dist/web', WEB_DIR, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
  const server = await serve(['--demo'], { WEB_DIR });
  const rewrite = async (name, ...replacement) =>
    writeFile(
      path.join(WEB_DIR, name),
      (await readFile(path.join(WEB_DIR, name), 'utf8')).replace(...replacement),
    );
  try {
    const page = await open((await foundEstate(server.url)).admin, '/', WITH_WORKER);
    await workerInCharge(page);
    await tap(page, 'New post');
    await field(page, 'Post text').fill('Half a thought');

    await rewrite('index.html', '<body>', '<body data-version="2">');
    await rewrite('sw.js', /(?<="index.html",revision:")\w+/, 'second');
    await server.restart();
    await expect(page.getByText('A new version is ready')).toBeAttached();
    await setHidden(page, true);
    await setHidden(page, false);
    await expect(field(page, 'Post text')).toHaveValue('Half a thought');
    await expect(page.locator('body')).not.toHaveAttribute('data-version');

    await page.goBack();
    await expect(button(page, 'Reload')).toBeVisible();
    await setHidden(page, true);
    await expect(page.locator('body')).toHaveAttribute('data-version', '2');
    await tap(page, 'New post');
    await expect(field(page, 'Post text')).toHaveValue('Half a thought');
  } finally {
    await server.close();
    await rm(WEB_DIR, { recursive: true });
  }
});

test('a new version that first starts offline keeps the replies that it can still read', async ({
  open,
  estate,
}) => {
  await estate.admin.post('/posts', { text: 'Loaded earlier' });
  await estate.admin.post('/admin/spaces', { name: 'Gym', kind: 'gym', ...HOURS });
  const chat = await estate.admin.post('/conversations', { memberIds: [(await estate.add('Ola')).id] });
  await estate.admin.post(`/conversations/${chat.id}/messages`, { body: 'The gate code is 1234' });
  const page = await open(estate.admin, `/chat/${chat.id}`);
  await expect(cards(page, 'bubble')).toHaveCount(1);
  await tap(page, 'Back');
  await openTab(page, 'Feed');
  await expect(cards(page, 'post')).toHaveCount(1);
  await openTab(page, 'Services');
  await tap(page, /^Reservations/);
  await expect.poll(() => stored(page)).toContain('slotMinutes');
  // Without this mark, the next version could not tell that another one stored the replies.
  expect(await stored(page)).toContain(contractHash());

  // As an older version would have stored it, with another name for one field of a space.
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((each) => each.includes(':reply:'))) {
      const older = JSON.parse(localStorage[key].replaceAll('slotMinutes', 'slotLength'));
      localStorage[key] = JSON.stringify({ ...older, contract: 'older' });
    }
  });
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(cards(page, 'post')).toContainText('Loaded earlier');
  await openTab(page, 'Services');
  await tap(page, /^Reservations/);
  await expect(text(page, 'Not saved on this device')).toBeVisible();
  await page.goto(`/chat/${chat.id}`);
  await expect(cards(page, 'bubble')).toContainText('The gate code is 1234');
});

test('a tab in the background raises a notification that opens its item, and counts in its title', async ({
  open,
  estate,
}) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, '/', { ...WITH_WORKER, permissions: ['notifications'] });
  await workerInCharge(page);
  await settled(page);
  await estate.admin.post('/posts', rich`Seen, ${ola}`);
  await expect(page.getByTestId('toast')).toContainText('mentioned you');
  await expect(page).toHaveTitle('(1) Estate');
  expect(await shownAlerts(page)).toEqual([]);

  await setHidden(page, true);
  const chat = await estate.admin.post('/conversations', { memberIds: [ola.id] });
  await estate.admin.post(`/conversations/${chat.id}/messages`, { body: 'Hello' });
  await expect.poll(() => shownAlerts(page)).toEqual(['Message from Marta Lis']);
  await expect(page).toHaveTitle('(2) Estate');

  await setHidden(page, false);
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(page).toHaveURL(`/chat/${chat.id}`);
  await expect(page).toHaveTitle('(1) Estate');

  await tap(page, 'Back');
  await setHidden(page, true);
  await estate.admin.post('/posts', rich`Unseen, ${ola}`);
  await expect.poll(() => shownAlerts(page)).toEqual(['Marta Lis mentioned you']);
  await openTab(page, 'Profile');
  await tap(page, 'Sign out');
  await expect(page).toHaveTitle('Estate');
  await expect.poll(() => shownAlerts(page)).toEqual([]);
});

test('installation is offered once, below the posts', async ({ open, estate }) => {
  await estate.admin.post('/posts', { text: 'The first post' });
  const page = await open(estate.admin);
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src, sizes } of JSON.parse(data).icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }

  const offerPrompt = () =>
    page.evaluate(() => {
      const prompt = async () => (document.body.dataset.prompted = 'yes');
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
  await settled(page);
  const before = await cards(page, 'post').boundingBox();
  await offerPrompt();
  await expect(button(page, 'Install')).toBeVisible();
  expect(await cards(page, 'post').boundingBox()).toEqual(before);
  await tap(page, 'Not now');

  await page.reload();
  await openTab(page, 'Profile');
  await offerPrompt();
  await expect(button(page, /^Install the app/)).toBeVisible();
  await expect(button(page, 'Install')).toBeHidden();
  await tap(page, /^Install the app/);
  await expect(page.locator('body')).toHaveAttribute('data-prompted');
  await expect(button(page, /^Install the app/)).toBeHidden();
});

test.describe('as Safari on an iPhone', () => {
  async function openAsSafari(open, person) {
    const page = await open(person, '/', { hasTouch: true });
    await page.addInitScript(() => (navigator.standalone = false));
    await page.reload();
    return page;
  }

  test('installation is explained in steps', async ({ open, estate }) => {
    const page = await openAsSafari(open, estate.admin);
    await tap(page, 'Install');
    await expect(page.getByRole('dialog')).toContainText('Add to Home Screen');
    await tap(page.getByRole('dialog'), 'Close');
    await expect(button(page, 'Install')).toBeHidden();
  });

  test('the header, the mention list and Post stay above a keyboard that covers the page', async ({
    open,
    estate,
  }) => {
    await estate.add('Ola');
    const page = await open(estate.admin, '/post/new');
    const view = (values) =>
      page.evaluate((each) => {
        for (const [name, value] of Object.entries(each))
          Object.defineProperty(visualViewport, name, { value, configurable: true });
        visualViewport.dispatchEvent(new Event('resize'));
      }, values);
    await field(page, 'Post text').pressSequentially('Hi @O');
    await view({ height: 480, offsetTop: 120, scale: 1 });
    for (const part of [button(page, 'Back'), text(page, 'Ola'), button(page, 'Post')]) {
      const { y, height } = await part.boundingBox();
      expect(y).toBeGreaterThanOrEqual(120);
      expect(y + height).toBeLessThanOrEqual(600);
    }

    // Pinching shrinks the view too, and moves nothing.
    await view({ height: 422, offsetTop: 120, scale: 2 });
    expect(await page.locator('body').boundingBox()).toMatchObject({ y: 0, height: 844 });
  });
});
