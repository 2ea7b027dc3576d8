import {
  button,
  cards,
  choose,
  expect,
  field,
  openTab,
  settled,
  stored,
  tap,
  test as base,
  text,
} from './support/app';
import { gateBefore } from './support/gate';
import { jpeg } from './support/photos';

const test = base.extend({
  async gate({ server }, use) {
    const gate = await gateBefore(server.url);
    await use(gate);
    gate.close();
  },
});

const loadedPhotos = (page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

test('11. Offline feed', async ({ open, estate }) => {
  await estate.admin.post('/posts', { text: 'Loaded earlier' });
  const page = await open(await estate.add('Ola'));
  await expect(cards(page, 'post')).toHaveCount(1);
  // The post editor's script is downloaded after the Feed has been drawn.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/screens-\w+\.js$/.test(name)),
  );
  await settled(page);
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(cards(page, 'post')).toContainText('Loaded earlier');

  await tap(page, 'React');
  await choose(page, 'Like, 0', 'checkbox');
  await expect(page.getByTestId('toast')).toHaveText("You're offline");
  await expect(page.getByRole('checkbox', { name: /^Like/ })).toHaveCount(0);
  await page.getByTestId('toast').click();

  await tap(page, 'New post');
  await field(page, 'Post text').fill('Written in the lift');
  await tap(page, 'Post');
  await expect(text(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  await expect(text(page, 'The connection is back. Try again')).toBeVisible();
  expect((await estate.admin.get('/posts')).items).toHaveLength(1);
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toContainText(['Written in the lift', 'Loaded earlier']);
});

test('with the server down, a restart shows the posts, photos and loans from before', async ({
  open,
  estate,
  gate,
}) => {
  const { admin } = estate;
  const ola = await estate.add('Ola');
  const form = new FormData();
  form.append('file', new Blob([await jpeg()]), 'a.jpg');
  await admin.post('/posts', { text: 'With a photo', photoUrls: [(await admin.post('/uploads', form)).url] });
  const [from, to] = [1, 2].map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
  const offer = await admin.post('/parking/offers', {
    spotLabel: 'B-12',
    spot: { directions: 'Third bay on the left' },
    from,
    to,
    instant: true,
  });
  await ola.post('/parking/requests', { offerId: offer.id });

  const page = await open(ola, gate.url);
  await expect.poll(() => loadedPhotos(page)).toBe(1);
  await expect.poll(() => stored(page)).toMatch(/With a photo.*Third bay|Third bay.*With a photo/);
  gate.cut();
  // Twice, since what fails to refresh must be stored again.
  for (let restarts = 0; restarts < 2; restarts++) {
    await page.reload();
    await expect(text(page, 'Offline')).toBeVisible();
    await expect(cards(page, 'post')).toContainText('With a photo');
    await expect.poll(() => loadedPhotos(page)).toBe(1);
    await settled(page);
  }
  await openTab(page, 'Services');
  await tap(page, /^Parking/);
  await expect(text(page, 'Not saved on this device')).toBeVisible();
  await tap(page, 'My parking');
  await tap(page, /Borrowed from Marta Lis/);
  await expect(text(page, 'Third bay on the left')).toBeVisible();
  gate.restore();
  await expect(text(page, 'Offline')).toBeHidden();
});

test('the cached feed shows before any request returns', async ({ open, estate }) => {
  await estate.admin.post('/posts', { text: 'Loaded earlier' });
  const page = await open(estate.admin);
  await expect.poll(() => stored(page)).toContain('Loaded earlier');
  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(cards(page, 'post')).toContainText('Loaded earlier');
});

test('an upload is retried three times, the draft is kept, and a lost reply posts once', async ({
  open,
  estate,
  gate,
}) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, `${gate.url}/post/new`);
  let uploads = 0;
  page.on('request', (request) => (uploads += Number(request.url().endsWith('/uploads'))));
  gate.loseReplies('POST /api/v1/uploads', 4);
  await field(page, 'Post text').fill('First words');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Add photos/)]);
  await chooser.setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  await expect(button(page, 'Upload photo 1 again')).toBeVisible();
  expect(uploads).toBe(4);

  await page.reload();
  gate.loseReplies('POST /api/v1/posts');
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toContainText(['First words']);
  expect((await ola.get('/posts')).items).toMatchObject([{ text: 'First words', photos: [{ width: 300 }] }]);
});

test("after A signs out and B signs in, nothing of A's is on the phone", async ({ open, estate, gate }) => {
  const ola = await estate.add('Ola Private');
  await ola.post('/posts', { text: 'For my estate only' });
  const page = await open(ola, gate.url);
  await expect.poll(() => stored(page)).toContain('For my estate only');
  await openTab(page, 'Profile');
  await tap(page, 'Sign out');
  await tap(page, /Anna Kowal/);
  await expect(cards(page, 'post').first()).toBeVisible();
  gate.cut();
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  expect((await stored(page)) + (await page.content())).not.toMatch(
    new RegExp(`Ola Private|For my estate only|${ola.id}|${ola.token}`),
  );
  expect((await ola.try.get('/me')).status).toBe(401);
});

test('new words after a lost reply make a new comment, and leave the first alone', async ({
  open,
  estate,
  gate,
}) => {
  const { id } = await estate.admin.post('/posts', { text: 'A post' });
  const page = await open(estate.admin, `${gate.url}/post/${id}`);
  gate.loseReplies(`POST /api/v1/posts/${id}/comments`);
  await page.route('**/writes/settle', (route) => route.abort());
  await field(page, 'Write a comment').fill('I have a ladder');
  await tap(page, 'Send comment');
  await expect(text(page, /It may have arrived/)).toBeVisible();
  await field(page, 'Write a comment').fill('Something else');
  await page.unroute('**/writes/settle');
  await tap(page, 'Send comment');
  await expect(cards(page, 'comment')).toContainText(['I have a ladder', 'Something else']);
});

test('on a slow first load, the posts wait for what stands above them', async ({ open, estate }) => {
  await estate.admin.post('/posts', { text: 'Water cut', category: 'announcement', important: true });
  const page = await open(estate.admin, '/services');
  const held = [];
  await page.route('**/api/v1/posts/important*', (route) => void held.push(route));
  await Promise.all([page.waitForResponse(/\/posts(\?|$)/), openTab(page, 'Feed')]);
  await expect(cards(page, 'post')).toHaveCount(0);
  await page.unrouteAll();
  await Promise.allSettled(held.map((route) => route.continue()));
  await expect(cards(page, 'post')).toHaveCount(1);
  await expect(button(page, /^Important.*Water cut/)).toBeVisible();
});

test('the banner clears by itself after one lost request', async ({ open, estate, gate }) => {
  const page = await open(estate.admin, `${gate.url}/services`);
  await settled(page);
  gate.loseReplies('GET /api/v1/conversations');
  await openTab(page, 'Messages');
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeHidden();
});
