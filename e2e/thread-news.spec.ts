import { rich } from '../server/test/support/residents';
import { cards, expect, test, text } from './support/app';

test('a mention far down a long thread stays unread until it has been on screen', async ({
  open,
  estate,
}) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await estate.admin.post('/posts', { text: 'Our tap drips' });
  const say = (person, body) => person.post(`/posts/${id}/comments`, body);
  const first = await say(anna, { text: 'Comment 0' });
  for (let at = 1; at < 105; at++) await say(anna, { text: `Comment ${at}` });
  await say(anna, rich`${ola} knows a plumber`);
  // A reply to the first comment is the newest of all, and is on the first page.
  await say(estate.admin, { text: 'Newest', parentId: first.id });

  const page = await open(ola, `/post/${id}`);
  await expect.poll(async () => (await ola.get(`/posts/${id}`)).newComments).toBe(0);
  await expect
    .poll(async () => (await ola.get('/notifications')).items)
    .toMatchObject([{ kind: 'mention', read: false }]);

  await cards(page, 'comment').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(cards(page, 'comment').filter({ hasText: 'knows a plumber' })).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
  await expect.poll(() => ola.get('/notifications/unread')).toEqual({ count: 0 });
});

test('rows about comments name their posts', async ({ open, estate }) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const posts = ['Who has a drill?', 'Lost keys by the bins, with a red tag and a small torch on the ring'];
  for (const post of posts) {
    const { id } = await ola.post('/posts', { text: post });
    await anna.post(`/posts/${id}/comments`, { text: 'I do' });
  }
  const page = await open(ola, '/notifications');
  for (const post of posts) await expect(text(page, `On “${post}”`)).toBeVisible();
  await text(page, `On “${posts[0]}”`).click();
  await expect.poll(() => ola.get('/notifications/unread')).toEqual({ count: 1 });
});
