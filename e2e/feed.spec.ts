import sharp from 'sharp';
import { dateIn, rich } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, settled, tap, test, text } from './support/app';

const reaction = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

test('2. Filtering by category and hashtag', async ({ open, estate }) => {
  const page = await open(await estate.add('Ola'));
  await tap(page, 'Write a post');
  await field(page, 'Post text').fill('Lost cat #pets');
  await choose(page, 'Lost & found');
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toContainText(['Lost cat #pets']);

  await choose(page, 'Help');
  await expect(text(page, 'No posts match')).toBeVisible();
  await choose(page, 'Lost & found');
  await expect(cards(page, 'post')).toContainText(['Lost cat #pets']);
  await field(page, 'Search posts, comments and hashtags').fill('#pe');
  await expect(button(page, '#pets')).toBeVisible();
  await field(page, 'Search posts, comments and hashtags').fill('#Pets');
  await expect(cards(page, 'post')).toContainText(['Lost cat #pets']);
});

test('3. Reacting twice', async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'The lift works again' });
  const [page, author] = [await open(await estate.add('Ola')), await open(estate.admin, `/post/${id}`)];
  await tap(page, 'React');
  await reaction(page, 'Love, 0').click();
  await expect(reaction(author, 'Love, 1')).toBeVisible();
  await tap(page, 'React');
  await reaction(page, 'Like, 0').click();
  await expect(reaction(page, 'Like, 1')).toBeChecked();
  await expect(reaction(page, /^Love/)).toHaveCount(0);
  await expect(reaction(author, 'Like, 1')).toBeVisible();
  expect((await estate.admin.get(`/posts/${id}`)).reactions).toEqual({ like: 1, love: 0, laugh: 0, wow: 0 });
  await tap(author, 'Who reacted');
  await expect(author.getByRole('dialog')).toContainText('Ola');
});

test('the picker works by keyboard, tells namesakes apart, and the draft keeps its mention', async ({
  open,
  estate,
}) => {
  await estate.add('Anna Kowal', { building: 1 });
  const namesakes = [await estate.add('Anna Nowak'), await estate.add('Anna Nowak')];
  const page = await open(await estate.add('Ola'), '/post/new');
  const [editor, rows] = [field(page, 'Post text'), page.getByRole('menuitem')];

  await editor.pressSequentially('write to ola@an');
  await expect(rows).toHaveCount(0);
  await editor.fill('');
  await editor.pressSequentially('@An');
  await expect(rows).toHaveText([
    /Anna NowakAlder House · joined/,
    /Anna NowakAlder House · joined/,
    /Anna KowalBirch House$/,
  ]);
  await editor.press('ArrowDown');
  await editor.press('Enter');
  await editor.pressSequentially('hi');
  await editor.press('Home');
  await editor.pressSequentially('Oh ');
  await expect(editor).toHaveValue('Oh @Anna Nowak hi');

  await page.reload();
  await expect(page.getByTestId('typed-mention')).toHaveText('@Anna Nowak');
  await tap(page, 'Post');
  await page.getByRole('link', { name: '@Anna Nowak' }).click();
  await expect(page).toHaveURL(new RegExp(namesakes[1].id));
  expect(
    await Promise.all(namesakes.map(async (anna) => (await anna.get('/notifications/unread')).count)),
  ).toEqual([0, 1]);
});

test('new posts raise a pill and do not move the list; edits and deletions show live', async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const [first, second] = [
    await admin.post('/posts', { text: 'First' }),
    await admin.post('/posts', { text: 'Second' }),
  ];
  const page = await open(await estate.add('Ola'));
  await expect(cards(page, 'post')).toHaveCount(2);
  await admin.post('/posts', { text: 'Third' });
  await expect(button(page, 'New posts')).toBeVisible();
  await admin.patch(`/posts/${first.id}`, { text: 'First, corrected' });
  await admin.post(`/posts/${first.id}/comments`, { text: 'A comment' });
  await admin.delete(`/posts/${second.id}`);
  await expect(cards(page, 'post')).toContainText([/Edited.*First, corrected/]);
  await expect(button(page, '1 comment')).toBeVisible();
  await expect(cards(page, 'post')).toHaveCount(1);
  await tap(page, 'New posts');
  await expect(cards(page, 'post')).toContainText(['Third', 'First, corrected']);
  await expect(button(page, 'New posts')).toBeHidden();
});

test('the post being read stays put when a highlight appears above it', async ({ open, estate }) => {
  const { admin } = estate;
  for (let number = 1; number <= 12; number++) await admin.post('/posts', { text: `Post ${number}` });
  const ola = await estate.add('Ola');
  await ola.post('/parking/spots', { label: 'A-1' });
  const page = await open(ola);
  await settled(page);
  const read = text(page, 'Post 6');
  await read.evaluate((words) => words.scrollIntoView({ block: 'center' }));
  const { y } = await read.boundingBox();
  await admin.post('/parking/requests', { from: `${dateIn(2)}T10:00`, to: `${dateIn(2)}T12:00` });
  await expect(button(page, /Marta Lis needs a spot/)).toBeAttached();
  expect((await read.boundingBox()).y).toBeCloseTo(y, 0);
});

test('a push opens its comment far down a thread, and Back leads to the Feed, from a cold start too', async ({
  open,
  estate,
}) => {
  const ola = await estate.add('Ola');
  const post = await estate.admin.post('/posts', { text: 'A long thread' });
  for (let number = 0; number < 110; number++)
    await estate.admin.post(`/posts/${post.id}/comments`, { text: `Comment ${number}` });
  const page = await open(ola, '/notifications');
  // A push needs the device registered and its socket open, which nothing on screen shows.
  await expect(async () => {
    await estate.admin.post('/posts', { text: 'Anyone there?' });
    await expect(page.getByTestId('toast')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await estate.admin.post(`/posts/${post.id}/comments`, rich`What do you think, ${ola}?`);

  await page.getByTestId('toast').filter({ hasText: 'mentioned you' }).click();
  await expect(text(page, 'What do you think, @Ola?')).toBeInViewport();
  await expect.poll(() => ola.get('/notifications/unread')).toEqual({ count: 0 });
  const cold = await open(ola, page.url());
  await expect(text(cold, 'What do you think, @Ola?')).toBeInViewport();
  for (const phone of [page, cold]) {
    await tap(phone, 'Back');
    await expect(field(phone, 'Search posts, comments and hashtags')).toBeVisible();
  }
});

test('comments are replied to, edited and deleted; a post is resolved, reported and its author blocked', async ({
  open,
  estate,
}) => {
  const [ola, jan] = [await estate.add('Ola'), await estate.add('Jan')];
  const post = await ola.post('/posts', { text: 'Need a ladder', category: 'help' });
  await jan.post(`/posts/${post.id}/comments`, { text: 'I have one' });
  const [author, helper] = [await open(ola, `/post/${post.id}`), await open(jan, `/post/${post.id}`)];

  await tap(author, 'Reply to Jan');
  await field(author, 'Write a comment').pressSequentially('Thanks @');
  await expect(author.getByRole('menuitem').first()).toContainText('Jan');
  await author.keyboard.press('Enter');
  await tap(author, 'Send comment');
  await expect(cards(helper, 'comment')).toContainText(['I have one', 'Thanks @Jan']);
  await expect(field(author, 'Write a comment')).toHaveValue('');

  await tap(cards(helper, 'comment').first(), 'Comment actions');
  await tap(helper, 'Edit');
  await field(helper, 'Write a comment').fill('I have two');
  await tap(helper, 'Send comment');
  await expect(cards(author, 'comment').first()).toContainText(/Edited.*I have two/);
  await tap(cards(helper, 'comment').first(), 'Comment actions');
  await tap(helper, 'Delete');
  await agree(helper, 'Delete');
  await expect(text(author, 'This comment was deleted')).toBeVisible();

  await tap(author, 'More actions');
  await tap(author, 'Mark as resolved');
  await expect(text(helper, 'Resolved')).toBeVisible();

  await tap(helper, 'More actions');
  await tap(helper, 'Report');
  await tap(helper, 'Send report');
  const admin = await open(estate.admin, '/admin/reports');
  await expect(cards(admin, 'report')).toContainText('Reported by Jan');
  await tap(admin, 'Dismiss');
  await expect(text(admin, 'Nothing is reported')).toBeVisible();

  await cards(helper, 'post').getByRole('link', { name: /Ola/ }).click();
  await tap(helper, 'Block');
  await agree(helper, 'Block');
  await expect(text(helper, 'Hidden while they are blocked')).toBeVisible();
});

test('photos are shrunk upright before upload, six at most, and the viewer swipes and zooms', async ({
  open,
  estate,
}) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, '/post/new');
  const jpeg = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
  const buffers = [await jpeg(4000, 3000), ...Array(6).fill(await jpeg(80, 60))];

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Add photos/)]);
  await chooser.setFiles(
    buffers.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(text(page, 'Only 6 photos fit, so the rest were left out')).toBeVisible();
  await tap(page, 'Remove photo 6');
  await field(page, 'Post text').fill('The garden');
  await expect(page.getByLabel('Preparing a photo')).toHaveCount(0);
  await page.reload();
  await tap(page, 'Post');
  await tap(page, 'Photo 1 of 5');
  expect((await ola.get('/posts')).items[0].photos[0]).toMatchObject({ width: 1200, height: 1600 });

  const photo = page.getByTestId('zoomable').nth(1);
  await tap(page, 'Next photo');
  await expect(page.getByRole('heading', { name: 'Photo 2 of 5' })).toBeVisible();
  await photo.dblclick({ delay: 40 });
  await expect(photo).toHaveCSS('transform', /^matrix\(2\.5,/);
});

test('scrolling through 1,000 posts keeps the mounted rows bounded', async ({ open, estate }) => {
  test.setTimeout(240_000);
  for (let number = 1; number <= 1000; number++)
    await estate.admin.post('/posts', { text: `Post ${number}` });
  const page = await open(estate.admin);
  await expect(text(page, 'Post 1000')).toBeVisible();
  const mounted = await cards(page, 'feed').evaluateHandle((list) => {
    const rows = { most: 0 };
    const count = () =>
      (rows.most = Math.max(rows.most, list.querySelectorAll('[data-testid="post"]').length));
    new MutationObserver(count).observe(list, { childList: true, subtree: true });
    return rows;
  });
  while (!(await text(page, 'Post 1').isVisible()))
    await cards(page, 'feed').evaluate(async (list) => {
      list.scrollBy(0, 2500);
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
  const { most } = await mounted.jsonValue();
  expect(most).toBeGreaterThan(5);
  expect(most).toBeLessThan(80);
});

// A list that is wrong about where its rows are can lose its place, and then mounts every row from the first.
test('the list knows where its rows are after a highlight has pushed them down', async ({ open, estate }) => {
  const { admin } = estate;
  for (let number = 1; number <= 80; number++) await admin.post('/posts', { text: `Post ${number}` });
  const ola = await estate.add('Ola');
  await ola.post('/parking/spots', { label: 'A-1' });
  const page = await open(ola);
  await settled(page);
  await admin.post('/parking/requests', { from: `${dateIn(2)}T10:00`, to: `${dateIn(2)}T12:00` });
  await expect(button(page, /Marta Lis needs a spot/)).toBeVisible();

  while (!(await text(page, 'Post 1').isVisible())) {
    await cards(page, 'feed').evaluate((list) => list.scrollBy(0, 2500));
    await settled(page);
  }
  await expect(text(page, 'Post 70')).toHaveCount(0);
  const topOf = async (number) => (await text(page, `Post ${number}`).boundingBox()).y;
  const rowHeight = (await topOf(1)) - (await topOf(2));
  expect((await topOf(1)) - (await topOf(80))).toBeCloseTo(79 * rowHeight, 0);
});

test('each jump to the end loads the next page, on a slow phone too', async ({ open, estate }) => {
  for (let number = 1; number <= 200; number++) await estate.admin.post('/posts', { text: `Post ${number}` });
  const page = await open(estate.admin);
  await settled(page);
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 2 });
  const height = () => cards(page, 'feed').evaluate((list) => list.scrollHeight);

  for (let jump = 0; jump < 6; jump++) {
    const before = await cards(page, 'feed').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
      return list.scrollHeight;
    });
    await expect.poll(height).toBeGreaterThan(before + 1000);
  }
});
