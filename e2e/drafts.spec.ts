import { dateIn, postTexts } from '../server/test/support/residents';
import { agree, button, cards, expect, field, openTab, settled, tap, test, text } from './support/app';
import { addPhotos, jpeg, pickPhotos } from './support/photos';
import { holdBack, loseReply } from './support/slow-network';

async function write(page, words, photos = 0) {
  await tap(page, 'New post');
  await field(page, 'Post text').fill(words);
  if (photos > 0) await addPhotos(page, photos);
}

const photoCounts = async (person) => (await person.get('/posts')).items.map(({ photos }) => photos.length);

test('after a lost reply the app finds that the post was stored, and clears its draft', async ({
  open,
  estate,
}) => {
  const page = await open(estate.admin);
  await loseReply(page, 'POST', '/posts');
  await write(page, 'Hi all, free sofa', 1);
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toHaveCount(1);
  await tap(page, 'New post');
  await expect(field(page, 'Post text')).toHaveValue('');
});

test('a draft rewritten while its fate is unknown becomes a second post, with a photo of its own', async ({
  open,
  estate,
}) => {
  const page = await open(estate.admin);
  await loseReply(page, 'POST', '/posts');
  await page.route('**/writes/settle', (route) => route.abort());
  await write(page, 'Hi all, free sofa', 1);
  await tap(page, 'Post');
  await expect(text(page, /It may have arrived/)).toBeVisible();
  await page.reload();
  await field(page, 'Post text').fill('Hi all, my bike was stolen');
  await page.unroute('**/writes/settle');
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toContainText(['Hi all, my bike was stolen', 'Hi all, free sofa']);
  expect(await photoCounts(estate.admin)).toEqual([1, 1]);
});

test('during a slow upload the form is locked, and Cancel or Discard stops the post', async ({
  open,
  estate,
}) => {
  const page = await open(estate.admin);
  const release = await holdBack(page, 'POST', '/uploads');
  await write(page, 'Discarded', 1);
  await tap(page, 'Post');
  await tap(page, 'Discard draft');
  await agree(page, 'Discard draft');

  await field(page, 'Post text').fill('With a tpyo');
  await addPhotos(page, 2);
  await tap(page, 'Post');
  await expect(field(page, 'Post text')).not.toBeEditable();
  await expect(button(page, 'Remove photo 2')).toBeDisabled();
  await tap(page, 'Cancel');
  await tap(page, 'Remove photo 2');
  await field(page, 'Post text').fill('With no typo');
  await tap(page, 'Post');
  release();
  await expect(cards(page, 'post')).toHaveCount(1);
  expect([await postTexts(estate.admin), await photoCounts(estate.admin)]).toEqual([['With no typo'], [1]]);
});

test('a post that is still going out leaves its author wherever they have gone', async ({ open, estate }) => {
  const page = await open(estate.admin);
  const release = await holdBack(page, 'POST', '/uploads');
  await write(page, 'Slow', 1);
  await tap(page, 'Post');
  await tap(page, 'Back');
  await openTab(page, 'Services');
  await tap(page, /^Parking/);
  release();
  await expect(page.getByTestId('toast')).toHaveText('Sent');
  await expect(page).toHaveURL(/parking$/);
  expect(await postTexts(estate.admin)).toEqual(['Slow']);
});

test('a restored draft says so, and a photo whose file has gone affects only its own tile', async ({
  open,
  estate,
}) => {
  const page = await open(estate.admin);
  await write(page, 'Kept', 2);
  await page.reload();
  await expect(text(page, 'This is your unsent draft.')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);

  await page.evaluate(async () => {
    const [, draft] = Object.entries(localStorage).find(([key]) => key.endsWith(':draft:post'));
    const opening = indexedDB.open('draft-photos');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const deleting = opening.result.transaction('files', 'readwrite');
    deleting.objectStore('files').delete(JSON.parse(draft).values.photos[0].key);
    await new Promise((resolve) => (deleting.oncomplete = resolve));
  });
  await page.reload();
  await expect(text(page, 'No longer on this device')).toHaveCount(1);
  await tap(page, 'Post');
  await expect(text(page, /A photo is no longer on this device/)).toBeVisible();
  await tap(page, 'Remove photo 1');
  await tap(page, 'Post');
  await expect.poll(() => photoCounts(estate.admin)).toEqual([1]);
});

test('photos that were still being shrunk at a reload are in the draft', async ({ open, estate }) => {
  const page = await open(estate.admin);
  const storedFiles = () =>
    page.evaluate(async () => {
      const opening = indexedDB.open('draft-photos');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const listing = opening.result.transaction('files').objectStore('files').getAllKeys();
      await new Promise((resolve) => (listing.onsuccess = resolve));
      return listing.result.map((name) => (name.endsWith('-original') ? 'original' : 'shrunk'));
    });
  await write(page, 'Interrupted');
  // Until the reload, no picture is ever encoded.
  await page.evaluate(() => void (HTMLCanvasElement.prototype.toBlob = () => {}));
  await pickPhotos(page, 2);
  await expect.poll(storedFiles).toEqual(['original', 'original']);

  await page.reload();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  expect(await storedFiles()).toEqual(['shrunk', 'shrunk']);
  await tap(page, 'Post');
  await expect.poll(() => photoCounts(estate.admin)).toEqual([2]);
});

test('a draft in the first stored format opens with its photo, and an abandoned edit does not', async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const { id } = await admin.post('/posts', { text: 'Stored' });
  const page = await open(admin, `/post/${id}`);
  const values = { mentions: [], category: 'help', important: false };
  const photos = [{ key: 'old', localUri: `data:image/jpeg;base64,${(await jpeg()).toString('base64')}` }];
  const state = {
    post: { values: { ...values, text: 'From before', photos }, clientId: 'a' },
    [`post:${id}`]: { values: { ...values, text: 'Abandoned', photos: [] }, clientId: 'b' },
    'offer:undefined': {
      values: { spotLabel: 'B-12', from: `${dateIn(1)}T08:00`, to: `${dateIn(5)}T08:00`, shared: false },
      clientId: 'c',
    },
  };
  await expect(cards(page, 'post')).toBeVisible();
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`personal:${admin.id}:${estate.id}:drafts`, JSON.stringify({ state, version: 0 })],
  );
  await page.goto(`/post/edit?id=${id}`);
  await expect(field(page, 'Post text')).toHaveValue('Stored');
  await page.goto('/post/new');
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toContainText(['From before', 'Stored']);
  expect(await photoCounts(admin)).toEqual([1, 0]);
  await page.goto('/parking/new-offer');
  await expect(page.getByRole('radio', { name: /^One neighbour/ })).toBeChecked();
});

test('a photo picker that never answers holds up nothing else', async ({ open, estate }) => {
  const page = await open(estate.admin);
  await write(page, 'No photo after all');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /Add photos/);
  await chooser;
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toHaveCount(1);
});

test('a reply keeps what it replies to through Back, and words typed while it is sent stay', async ({
  open,
  estate,
}) => {
  const jan = await estate.add('Jan');
  const { id } = await estate.admin.post('/posts', { text: 'Ladder?' });
  const first = await jan.post(`/posts/${id}/comments`, { text: 'I have one' });
  const page = await open(estate.admin, `/post/${id}`);
  const input = field(page, 'Write a comment');
  await tap(page, 'Reply to Jan');
  await input.fill('Thank you.');
  await tap(page, 'Back');
  await tap(page, '1 comment');
  await expect(text(page, 'Replying to Jan')).toBeVisible();

  const release = await holdBack(page, 'POST', '/posts/*/comments');
  await tap(page, 'Send comment');
  await input.fill('Thank you. When?');
  release();
  await expect(input).toHaveValue('When?');
  expect((await jan.get(`/posts/${id}/comments`)).items[1]).toMatchObject({
    text: 'Thank you.',
    parentId: first.id,
  });
});

test("a comment's cancelled edit leaves nothing behind", async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'Ladder?' });
  await estate.admin.post(`/posts/${id}/comments`, { text: 'Stored' });
  const page = await open(estate.admin, `/post/${id}`);
  const edit = () => tap(page, 'Comment actions').then(() => tap(page, 'Edit'));
  await edit();
  await field(page, 'Write a comment').fill('Cancelled');
  await tap(page, 'Cancel');
  await agree(page, 'Discard');
  await edit();
  await expect(field(page, 'Write a comment')).toHaveValue('Stored');
});

test('a thread opened at a comment stays put when an earlier one gets a reply', async ({ open, estate }) => {
  const { admin } = estate;
  const { id } = await admin.post('/posts', { text: 'A long thread' });
  const comments = [];
  for (let at = 0; at < 25; at++)
    comments.push(await admin.post(`/posts/${id}/comments`, { text: `Comment ${at}.` }));
  const page = await open(admin, `/post/${id}?comment=${comments[24].id}`);
  await expect(text(page, 'Comment 24.')).toBeInViewport();
  await text(page, 'A long thread').scrollIntoViewIfNeeded();
  await admin.post(`/posts/${id}/comments`, { text: 'A late reply', parentId: comments[0].id });
  await expect(text(page, 'A late reply')).toBeVisible();
  await settled(page);
  await expect(text(page, 'A long thread')).toBeInViewport();
});
