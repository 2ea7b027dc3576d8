import sharp from 'sharp';
import { rich } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, tap, test, text } from './support/app';

const SEARCH = 'Search posts, comments and hashtags';
async function fromMenu(page, action) {
  await tap(cards(page, 'post').first(), 'More actions');
  await agree(page, action);
}

test('a search shows the matching line, opens at its comment, and works on saved posts offline', async ({
  open,
  estate,
}) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await anna.post('/posts', { text: 'Our tap drips', category: 'help' });
  for (let at = 0; at < 30; at++) await estate.admin.post(`/posts/${id}/comments`, { text: `Oh dear ${at}` });
  await anna.post(`/posts/${id}/comments`, { text: 'Found a Plumber on Mill Street' });
  await anna.post('/posts', { text: 'Lost keys' });
  const page = await open(ola);

  await field(page, SEARCH).fill('mill plumb');
  await expect(cards(page, 'match')).toHaveText(['Plumber', 'Mill']);
  await cards(page, 'post').click();
  await expect(cards(page, 'comment').last()).toContainText('Plumber');
  await expect(cards(page, 'comment').last()).toBeInViewport();
  await expect
    .poll(() =>
      cards(page, 'comment').evaluateAll(
        (rows) => rows.filter((row) => row.getBoundingClientRect().top > 56).length,
      ),
    )
    .toBeGreaterThan(7);

  await tap(page, 'Back');
  await page.context().setOffline(true);
  await field(page, SEARCH).fill('KEYS');
  await expect(cards(page, 'post')).toContainText(['Lost keys']);
  await choose(page, 'Help');
  await expect(text(page, 'No posts match')).toBeVisible();
});

test('a tag in a comment finds that comment', async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'Our tap drips' });
  await estate.admin.post(`/posts/${id}/comments`, { text: 'Mended #repairs' });
  const page = await open(estate.admin, `/post/${id}`);
  await page.getByRole('link', { name: '#repairs' }).click();
  await expect(cards(page, 'match')).toHaveText(['#repairs']);
});

test('a follower sees what is new, in one row that reading the post reads', async ({ open, estate }) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const { id } = await anna.post('/posts', { text: 'Who knows a plumber?' });
  const page = await open(ola);
  await fromMenu(page, 'Follow');
  await expect(text(page, 'You will hear of new comments')).toBeVisible();
  for (const person of [anna, estate.admin, jan])
    await person.post(`/posts/${id}/comments`, { text: `${person.name} does` });
  await expect(cards(page, 'post')).toContainText('3 new');
  await expect(cards(page, 'latest-comment')).toContainText('Jan does');

  await page.goto('/notifications');
  await expect(button(page, /Jan and 2 others commented/)).toBeVisible();
  await jan.post('/posts', { text: 'Since then' });
  await page.goto('/');
  await expect(text(page, 'Earlier than your last visit')).toBeVisible();
  await cards(page, 'latest-comment').click();
  await expect.poll(() => ola.get('/notifications/unread')).toEqual({ count: 0 });
  await fromMenu(page, 'Mute');
  await expect.poll(async () => (await ola.get(`/posts/${id}`)).following).toBe(false);
  await tap(page, 'Back');
  await expect(cards(page, 'post').last()).not.toContainText('3 new');
});

test('a post that was never opened counts the comments since the last visit', async ({ open, estate }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await anna.post('/posts', { text: 'Who knows a plumber?' });
  const comment = (words) => anna.post(`/posts/${id}/comments`, { text: words });
  await comment('Anyone?');
  const page = await open(ola);
  const remembered = () =>
    page.evaluate(() => Object.entries(localStorage).find(([key]) => key.endsWith('feedCommentCounts'))?.[1]);
  await expect.poll(remembered).toBe(`{"${id}":1}`);
  await expect(cards(page, 'post')).not.toContainText('new');

  await page.goto('about:blank');
  for (const words of ['Still dripping', 'Found one']) await comment(words);
  await page.goto('/');
  await expect(cards(page, 'post')).toContainText('2 new');
  await cards(page, 'latest-comment').click();
  await expect.poll(async () => (await ola.get(`/posts/${id}`)).newComments).toBe(0);
  await tap(page, 'Back');
  await expect(cards(page, 'post')).not.toContainText('new');
});

test('the @ button offers a building, whose mention outlasts an edit and leads to the directory', async ({
  open,
  estate,
}) => {
  const [anna, jan] = [await estate.add('Anna', { building: 1 }), await estate.add('Jan', { building: 1 })];
  const page = await open(anna, '/post/new');
  await field(page, 'Post text').pressSequentially('Hello');
  await tap(page, 'Mention someone');
  await expect(page.getByRole('group', { name: 'Groups to mention' }).getByRole('button')).toHaveText([
    '@Birch House · 2 people',
    '@Board · 1 person',
  ]);
  await tap(page, '@Birch House · 2 people');
  await tap(page, 'Post');
  await expect
    .poll(async () => (await jan.get('/notifications')).items)
    .toMatchObject([{ kind: 'building_mention' }]);

  await fromMenu(page, 'Edit');
  await field(page, 'Post text').press('End');
  await field(page, 'Post text').pressSequentially('!');
  await tap(page, 'Save');
  await expect(cards(page, 'post')).toContainText('Hello @Birch House!');
  await choose(page, 'My building', 'checkbox');
  await page.getByRole('link', { name: '@Birch House' }).click();
  await expect(cards(page, 'neighbour')).toContainText(['Anna', 'Jan', 'Marta LisBoard']);
  await expect(text(page, jan.unit)).toHaveCount(0);
});

test('an announcement for one building is pinned there only', async ({ open, estate }) => {
  const pages = [await open(await estate.add('Jan', { building: 1 })), await open(await estate.add('Ola'))];
  const admin = await open(estate.admin, '/post/new?announce=1');
  await field(admin, 'Post text').fill('No water');
  await choose(admin, 'Birch House', 'checkbox');
  await admin.getByRole('switch', { name: 'Set an end' }).click();
  await tap(admin, 'Post');
  await expect(button(pages[0], 'Important No water')).toBeVisible();
  await expect(cards(pages[1], 'post')).toContainText(/For Birch HouseUntil Tomorrow/);
  await expect(button(pages[1], 'Important No water')).toHaveCount(0);
});

test('an event is written, joined, put in a calendar, saved and shared', async ({ open, estate }) => {
  const host = await open(await estate.add('Anna'), '/post/new');
  await field(host, 'Post text').fill('Garden party');
  await choose(host, 'Event');
  await host.getByRole('switch', { name: 'Set a time' }).click();
  await field(host, 'Place (optional)').fill('Courtyard');
  await tap(host, 'Post');
  await expect(cards(host, 'post')).toContainText(/Tomorrow, 18:00Courtyard/);

  const page = await open(await estate.add('Ola'));
  await choose(page, 'Going', 'checkbox');
  await expect(cards(host, 'post')).toContainText('1 going');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Add to calendar')]);
  expect(String(Buffer.concat(await (await download.createReadStream()).toArray()))).toMatch(
    /SUMMARY:Garden party/,
  );

  await choose(page, 'Saved', 'checkbox');
  await expect(text(page, 'No posts match')).toBeVisible();
  await choose(page, 'All');
  await fromMenu(page, 'Save');
  await choose(page, 'Saved', 'checkbox');
  await expect(cards(page, 'post')).toContainText(['Garden party']);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await fromMenu(page, 'Share a link');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^http.*\/post\/[\w-]{36}$/);
});

test('a comment takes a photo, and closing the comments keeps what is being typed', async ({
  open,
  estate,
}) => {
  const anna = await estate.add('Anna');
  const { id } = await anna.post('/posts', { text: 'Whose bike?' });
  const [page, author] = [
    await open(await estate.add('Ola'), `/post/${id}`),
    await open(anna, `/post/${id}`),
  ];
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add a photo')]);
  await chooser.setFiles({ name: 'bike.png', mimeType: 'image/png', buffer });
  await tap(page, 'Send comment');
  await expect(button(cards(author, 'comment'), 'Photo 1 of 1')).toBeVisible();
  await expect(button(page, 'Remove photo 1')).toHaveCount(0);

  await field(page, 'Write a comment').fill('Half a thought');
  await fromMenu(author, 'Close comments');
  await expect(text(page, 'The author has closed the comments')).toBeVisible();
  await expect(field(page, 'Write a comment')).toHaveValue('Half a thought');
  await expect(field(author, 'Write a comment')).toHaveCount(0);
});

test('an admin pauses a member, who is told why', async ({ open, estate }) => {
  const jan = await estate.add('Jan');
  const admin = await open(estate.admin, `/neighbour/${jan.id}`);
  await tap(admin, 'Pause posting');
  await field(admin, 'Reason').fill('Please be civil');
  await tap(admin, 'Pause for a week');
  const page = await open(jan, '/notifications');
  await tap(page, /An admin has paused your posting/);
  await expect(text(page, /Posting is paused until .* Reason: Please be civil/)).toBeVisible();
  await tap(admin, 'End the pause');
  await expect(text(page, /Posting is paused/)).toHaveCount(0);
});

test('under an announcement, parking news and newcomers, the first post starts in the top 40%', async ({
  open,
  estate,
}) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  await anna.post('/parking/offers', { spotLabel: 'B-12', from: inHours(0), to: inHours(9) });
  await ola.post('/parking/spots', { label: 'A-1' });
  await jan.post('/parking/requests', { from: inHours(30), to: inHours(33) });
  await estate.admin.post('/posts', {
    category: 'announcement',
    important: true,
    text: 'No water on Thursday. '.repeat(9),
  });
  for (let at = 0; at < 6; at++) await anna.post('/posts', rich`Hello ${ola}`);
  const page = await open(ola);

  for (const above of [
    button(page, /^Important/),
    button(page, /Jan needs a spot/),
    cards(page, 'newcomers'),
  ])
    await expect(above).toBeVisible();
  expect((await cards(page, 'post').first().boundingBox()).y).toBeLessThan(844 * 0.4);
  await expect(page.getByRole('heading', { name: 'Test Court' })).toBeVisible();
  await cards(page, 'feed').evaluate((list) => (list.scrollTop = 400));
  await expect(field(page, SEARCH)).not.toBeInViewport();
  await openTab(page, 'Feed');
  await expect(field(page, SEARCH)).toBeInViewport();
});
