import { beforeEach, expect, test } from 'vitest';
import { rich } from './support/residents';
import { inboxKinds, startServer } from './support/server';

const server = await startServer();
let estate, anna, ola, jan;
beforeEach(async () => {
  estate = await server.foundEstate();
  [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
});

const kindsOf = async (pushes) => (await pushes()).map(({ kind }) => kind);

test('of two namesakes only the one picked is notified, and never the author', async () => {
  const [first, second] = [await estate.add('Anna Nowak'), await estate.add('Anna Nowak')];
  const post = await ola.post('/posts', rich`${second} and ${ola}`);
  expect((await second.get('/notifications')).items).toMatchObject([
    {
      kind: 'mention',
      actor: { id: ola.id },
      preview: '@Anna Nowak and @Ola',
      link: `/post/${post.id}`,
      read: false,
    },
  ]);
  expect([await inboxKinds(first), await inboxKinds(ola)]).toEqual([[], []]);
});

test('edits notify only those newly mentioned, and only once', async () => {
  const pushes = await server.device(ola);
  const path = `/posts/${(await anna.post('/posts', rich`${ola} helo`)).id}`;
  await server.settle();
  for (const edit of [rich`${ola} hello`, { text: 'hello' }, rich`${ola} hello ${jan}`])
    await anna.patch(path, edit);
  expect([await inboxKinds(ola), await inboxKinds(jan), await kindsOf(pushes)]).toEqual([
    ['mention'],
    ['mention'],
    ['mention'],
  ]);
  expect((await ola.get('/notifications')).items[0].preview).toBe('@Ola hello @Jan');
});

test('a new post pushes under the posts preference, and stays out of inboxes', async () => {
  const devices = [
    await server.device(anna),
    await server.device(ola),
    await server.device(jan, { posts: false }),
  ];
  await anna.post('/posts', { text: 'News' });
  expect(await Promise.all(devices.map(kindsOf))).toEqual([[], ['post'], []]);
  expect(await inboxKinds(ola)).toEqual([]);
});

test('a preference silences the push and not the inbox, and the rest stay on', async () => {
  const pushes = await server.device(ola, { mentions: false });
  await anna.post('/posts', rich`${ola}`);
  expect([await pushes(), await inboxKinds(ola)]).toEqual([[], ['mention']]);
  expect(
    (await ola.put('/devices', { pushToken: 'new', platform: 'ios', prefs: { events: false } })).prefs,
  ).toEqual({
    posts: true,
    comments: true,
    mentions: false,
    messages: true,
    parking: true,
    events: false,
  });
});

test('an important announcement reaches everyone once, whatever they have turned off', async () => {
  const off = {
    posts: false,
    comments: false,
    mentions: false,
    messages: false,
    parking: false,
    events: false,
  };
  const devices = [await server.device(ola, off), await server.device(jan, off)];
  await estate.admin.post('/posts', { ...rich`No water, ${jan}`, category: 'announcement', important: true });
  expect(await Promise.all(devices.map(kindsOf))).toEqual([['announcement'], ['mention']]);
  expect(await Promise.all([ola, jan, estate.admin].map(inboxKinds))).toEqual([
    ['announcement'],
    ['mention'],
    [],
  ]);
});

test('a mention outranks a reply, which outranks a comment', async () => {
  const post = await anna.post('/posts', { text: 'Post' });
  const path = `/posts/${post.id}/comments`;
  const own = await anna.post(path, { text: 'Own comment' });
  await ola.post(path, { text: 'Comment' });
  expect(await inboxKinds(anna)).toEqual(['comment']);
  await ola.post(path, { text: 'Reply', parentId: own.id });
  expect(await inboxKinds(anna)).toEqual(['reply']);
  const last = await ola.post(path, { ...rich`${anna}`, parentId: own.id });
  expect(await inboxKinds(anna)).toEqual(['mention']);
  expect((await anna.get('/notifications')).items[0].link).toBe(`/post/${post.id}?comment=${last.id}`);
});

test('deleting something removes its notifications', async () => {
  const post = await anna.post('/posts', rich`${jan}`);
  const comment = await ola.post(`/posts/${post.id}/comments`, { text: 'One' });
  await ola.post(`/posts/${post.id}/comments`, rich`${jan}`);
  await ola.delete(`/comments/${comment.id}`);
  expect(await inboxKinds(anna)).toEqual(['comment']);
  await anna.delete(`/posts/${post.id}`);
  expect([await inboxKinds(anna), await inboxKinds(jan)]).toEqual([[], []]);
});

test('the unread count is live, and falls as they are read', async () => {
  const socket = await server.connect(ola);
  for (let count = 0; count < 3; count++) await anna.post('/posts', rich`${ola}`);
  expect(await socket.heard('changed')).toContainEqual({ topic: 'notifications' });
  await ola.post(`/notifications/${(await ola.get('/notifications')).items[0].id}/read`);
  expect(await ola.get('/notifications/unread')).toEqual({ count: 2 });
  await ola.post('/notifications/read');
  expect(await ola.get('/notifications/unread')).toEqual({ count: 0 });
});

test("when another person registers a phone, the first person's pushes stop", async () => {
  const socket = await server.connect(ola);
  for (const person of [ola, jan])
    await person.put('/devices', { pushToken: 'shared-phone', platform: 'android' });
  await anna.post('/posts', rich`${ola}`);
  expect(await socket.heard('push')).toEqual([]);
});

test('a long preview is cut, but not through a mention', async () => {
  await anna.post('/posts', rich(['x'.repeat(139), ' and much more'], ola));
  expect((await ola.get('/notifications')).items[0].preview).toBe(`${'x'.repeat(139)}@Ola…`);
});
