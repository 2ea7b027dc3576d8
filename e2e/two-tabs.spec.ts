// A link in a mail opens a new tab, so two tabs are the usual case.
import { postTexts } from '../server/test/support/residents';
import { agree, button, cards, expect, field, openTab, stored, tap, test, text } from './support/app';
import { addPhotos } from './support/photos';
import { holdBack } from './support/slow-network';

async function secondTab(first, route) {
  const page = await first.context().newPage();
  await page.goto(route);
  return page;
}

async function chatWith(estate, body) {
  const ola = await estate.add('Ola');
  const { id } = await ola.post('/conversations', { memberIds: [estate.admin.id] });
  await ola.post(`/conversations/${id}/messages`, { body });
  const bodies = async () => (await ola.get(`/conversations/${id}/messages`)).items.map((each) => each.body);
  return { id, path: `/chat/${id}`, bodies };
}

async function say(page, body) {
  await field(page, 'Write a message').fill(body);
  await tap(page, 'Send message');
}

const withoutServer = (page) => page.context().route('**/api/**', (route) => route.abort());
const shownPhotos = (page) => page.locator('img[src^="blob:"]');

test("typing in one tab leaves another's draft and its photo alone", async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'From the mail' });
  const first = await open(estate.admin, '/post/new');
  const second = await secondTab(first, `/post/${id}`);
  await expect(field(second, 'Write a comment')).toBeVisible();
  await field(first, 'Post text').fill('Half a thought');
  await addPhotos(first, 1);
  await field(second, 'Write a comment').fill('x');

  for (const page of [second, first]) await page.reload();
  await expect(field(second, 'Write a comment')).toHaveValue('x');
  await expect(field(first, 'Post text')).toHaveValue('Half a thought');
  await tap(first, 'Post');
  await expect(cards(first, 'post')).toHaveCount(2);
  expect((await estate.admin.get('/posts')).items[0].photos).toHaveLength(1);
});

test('a form that is open in two tabs shows one draft, which is posted once', async ({ open, estate }) => {
  const first = await open(estate.admin, '/post/new');
  const second = await secondTab(first, '/post/new');
  await expect(field(second, 'Post text')).toBeVisible();
  await field(first, 'Post text').fill('The lift');
  await addPhotos(first, 1);
  await expect(field(second, 'Post text')).toHaveValue('The lift');
  await expect(shownPhotos(second)).toHaveCount(1);

  await field(second, 'Post text').fill('The lift is stuck');
  await expect(field(first, 'Post text')).toHaveValue('The lift is stuck');
  await tap(second, 'Post');
  await expect(field(first, 'Post text')).toHaveValue('');
  await expect(shownPhotos(first)).toHaveCount(0);
  expect(await postTexts(estate.admin)).toEqual(['The lift is stuck']);
  expect((await estate.admin.get('/posts')).items[0].photos).toHaveLength(1);
});

test('what is typed in one tab outlasts a slow send from the other', async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'A post' });
  const first = await open(estate.admin, `/post/${id}`);
  await field(first, 'Write a comment').fill('I have a ladder');
  const release = await holdBack(first, 'POST', `/posts/${id}/comments`);
  await tap(first, 'Send comment');
  await expect.poll(() => stored(first)).toContain('clientId');
  const second = await secondTab(first, `/post/${id}`);
  await expect(field(second, 'Write a comment')).toHaveValue('I have a ladder');
  await field(second, 'Write a comment').fill('And a drill');
  await expect.poll(() => stored(first)).toContain('And a drill');
  release();
  await expect(field(first, 'Write a comment')).toHaveValue('And a drill');

  await second.reload();
  await expect(field(second, 'Write a comment')).toHaveValue('And a drill');
  await tap(second, 'Send comment');
  await expect(cards(first, 'comment')).toContainText(['I have a ladder', 'And a drill']);
});

test('both tabs keep the messages that wait, in order, and each is sent once', async ({ open, estate }) => {
  const chat = await chatWith(estate, 'Hello');
  const first = await open(estate.admin, chat.path);
  const second = await secondTab(first, chat.path);
  for (const page of [first, second]) await expect(cards(page, 'bubble')).toHaveCount(1);
  await first.context().setOffline(true);
  await say(first, 'One');
  await expect(text(second, 'Not sent')).toHaveCount(1);
  await say(second, 'Two');
  for (const page of [first, second])
    await expect(cards(page, 'bubble')).toContainText([/Two.*Not sent/, /One.*Not sent/, 'Hello']);

  await first.context().setOffline(false);
  await first.reload();
  for (const page of [first, second]) {
    await expect(button(page, 'Retry')).toHaveCount(2);
    await expect(text(page, 'Offline')).toBeHidden();
  }
  const retryAll = (buttons) => buttons.reverse().forEach((each) => each.click());
  await Promise.all([first, second].map((page) => button(page, 'Retry').evaluateAll(retryAll)));
  for (const page of [first, second]) {
    await expect(text(page, /Not sent|Sending/)).toHaveCount(0);
    await expect(cards(page, 'bubble')).toHaveCount(3);
  }
  expect(await chat.bodies()).toEqual(['Hello', 'One', 'Two']);
});

test('signing out with no signal empties the other tab, and signing in fills it', async ({
  open,
  estate,
}) => {
  const chat = await chatWith(estate, 'The gate code is 1234');
  const first = await open(estate.admin, '/profile');
  const second = await secondTab(first, chat.path);
  await field(second, 'Write a message').fill('Thanks');
  await expect.poll(() => stored(first)).toContain('1234');
  await first.context().setOffline(true);
  await tap(first, 'Sign out');
  await agree(first, 'Sign out');

  await expect(second).toHaveURL(/sign-in/);
  await expect(text(second, /1234/)).toHaveCount(0);
  await expect.poll(() => stored(second)).not.toContain('personal:');

  await first.context().setOffline(false);
  await tap(first, /Anna Kowal/);
  for (const page of [first, second]) await expect(cards(page, 'post').first()).toBeVisible();
  expect(await stored(second)).not.toMatch(new RegExp(`gate code is|${estate.admin.id}`));
});

test('a chat that was read in the second tab opens offline in the first', async ({ open, estate }) => {
  const chat = await chatWith(estate, 'The gate code is 1234');
  const first = await open(estate.admin, '/messages');
  const second = await secondTab(first, chat.path);
  await expect.poll(() => stored(second)).toContain('olderCursor');
  await second.close();
  await openTab(first, 'Market');
  await expect.poll(() => stored(first)).toContain('/listings');

  await withoutServer(first);
  await openTab(first, /^Messages/);
  await tap(first, /^Ola/);
  await expect(cards(first, 'bubble')).toContainText('1234');
  await first.reload();
  await expect(cards(first, 'bubble')).toContainText('1234');
});

test('the drafts, unsent messages and replies that were stored as one value each are kept', async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const chat = await chatWith(estate, 'Hello');
  await admin.post('/posts', { text: 'Loaded earlier' });
  const query = (queryKey, data) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data, dataUpdatedAt: 1 },
  });
  const { items: messages } = await admin.get(`/conversations/${chat.id}/messages`);
  const queries = [
    query(['me', '/me', 'one', {}], await admin.get('/me')),
    query(['posts', '/posts', 'pages', {}], { pages: [await admin.get('/posts')], pageParams: [null] }),
    query(
      ['conversations', '/conversations/:id', 'one', { id: chat.id }],
      await admin.get(`/conversations/${chat.id}`),
    ),
    query(['conversations', '/conversations/:id/messages', 'one', { id: chat.id }], {
      messages,
      olderCursor: null,
    }),
    query(['devices', '/devices', 'one', {}], { pushToken: 'local-1' }),
  ];
  const unsent = ['One', 'Two'].map((body) => ({ clientId: body, conversationId: chat.id, body }));
  const released = {
    cache: { buster: 'released', clientState: { queries, mutations: [] } },
    drafts: { state: { [`message:${chat.id}`]: { values: { body: 'Three' }, attempt: null } }, version: 1 },
    outbox: { state: { unsent, sending: [] }, version: 0 },
  };

  // A page of the same origin that is not the app.
  const page = await open(admin, '/api/v1/health');
  for (const [name, value] of Object.entries(released))
    await page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [`personal:${admin.id}:${estate.id}:${name}`, JSON.stringify(value)],
    );
  await withoutServer(page);
  await page.goto('/');
  await expect(cards(page, 'post')).toContainText('Loaded earlier');
  await page.goto(chat.path);
  await expect(cards(page, 'bubble')).toContainText([/Two.*Not sent/, /One.*Not sent/, 'Hello']);
  await expect(field(page, 'Write a message')).toHaveValue('Three');
  expect(await stored(page)).not.toMatch(/:(cache|drafts|outbox)"/);
});
