// The app's own code for correcting and storing replies, at its edges, against the real server.
import { accountApi, chatApi, limits, postApi } from '@estate/contract';
import { QueryObserver } from '@tanstack/query-core';
import { expect, onTestFinished, test } from 'vitest';
import { keyOf } from '../../mobile/lib/api/cache';
import { appClock } from './support/app-clock';
import { openApps } from './support/held-replies';
import { startServer } from './support/server';

const server = await startServer();

async function openWith(person, held) {
  const apps = [];
  const { after, pass } = appClock(() => apps, server.settle);
  const replies = held.map(([queryKey, data]) => ({ queryKey, data, updatedAt: 0, contract: '' }));
  apps.push(...(await openApps(server, person, replies, after)));
  onTestFinished(() => apps[0].close());
  await pass();
  return { app: apps[0], pass, stored: () => [...apps[0].disk.values()].join() };
}

test('a long chat is corrected whole, and stays as it is while nothing changes', async () => {
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  const { id } = await ola.post('/conversations', { memberIds: [admin.id] });
  const sent = [];
  for (let at = 0; at < 230; at++)
    sent.push(await ola.post(`/conversations/${id}/messages`, { body: `${at}` }));
  const key = keyOf(chatApi.messages, { id });
  const transcript = { messages: sent.slice(20), olderCursor: '21' };
  const { app, pass } = await openWith(admin, [[key, transcript]]);
  expect(app.cache.client.getQueryData(key)).toEqual(transcript);

  await ola.patch('/me', { displayName: 'Ola Berg' });
  await pass();
  const { messages, olderCursor } = app.cache.client.getQueryData(key);
  expect(messages.map(({ seq, author }) => [seq, author.displayName])).toEqual(
    transcript.messages.map(({ seq }) => [seq, 'Ola Berg']),
  );
  const older = await admin.get(`/conversations/${id}/messages`, { cursor: olderCursor });
  expect(older.items.at(-1).seq).toBe(20);
});

test('a list of several pages has no gap and no repeat after a post comes or goes', async () => {
  const { admin } = await server.foundEstate();
  const ids = [];
  for (const text of 'abcde') ids.push((await admin.post('/posts', { text })).id);
  const first = await admin.get('/posts', { limit: 2 });
  const second = await admin.get('/posts', { limit: 2, cursor: first.nextCursor });
  const key = keyOf(postApi.list, { limit: 2 }, 'pages');
  const { app, pass } = await openWith(admin, [
    [key, { pages: [first, second], pageParams: [null, first.nextCursor] }],
  ]);
  const texts = () =>
    app.cache.client.getQueryData(key).pages.map(({ items }) => items.map(({ text }) => text).join(''));

  await admin.post('/posts', { text: 'f' });
  await pass();
  expect(texts()).toEqual(['fe', 'dc']);
  for (const id of ids.slice(1)) await admin.delete(`/posts/${id}`);
  await pass();
  expect(texts()).toEqual(['fa']);
});

test('what one request has no room for is dropped, oldest first, and never the feed', async () => {
  const { admin } = await server.foundEstate();
  const feed = keyOf(postApi.list, {}, 'pages');
  const { app, pass, stored } = await openWith(admin, [
    [feed, { pages: [await admin.get('/posts')], pageParams: [null] }],
  ]);
  const tags = (at) => keyOf(postApi.tags, { prefix: `tag${at}` });
  for (let at = 1; at <= limits.checkedReads; at++)
    app.cache.client.setQueryData(tags(at), { items: [], nextCursor: null }, { updatedAt: at });

  await admin.patch('/me', { displayName: 'Marta Nowak' });
  await pass();
  expect(app.cache.find()).toHaveLength(limits.checkedReads);
  expect([feed, tags(1), tags(2)].map((key) => app.cache.find(key).length)).toEqual([1, 0, 1]);
  expect(stored()).not.toContain('"tag1"');
});

test('a check that fails is tried again', async () => {
  const { admin } = await server.foundEstate();
  const post = await admin.post('/posts', { text: 'Soon gone' });
  const { app, pass, stored } = await openWith(admin, [
    [keyOf(postApi.get, { id: post.id }), post],
    [keyOf(accountApi.me, {}), await admin.get('/me')],
  ]);
  const { token } = app;
  app.token = 'refused for a while';
  await admin.delete(`/posts/${post.id}`);
  await pass(0);
  expect(stored()).toContain('Soon gone');

  app.token = token;
  await pass();
  expect(stored()).not.toContain('Soon gone');
});

test('a slow fetch is started again once, however many changes come meanwhile, and is checked after', async () => {
  const { admin } = await server.foundEstate();
  const key = keyOf(accountApi.me, {});
  const before = await admin.get('/me');
  const { app, pass } = await openWith(admin, [[key, before]]);
  const answers = [];
  const queryFn = () => new Promise((resolve) => answers.push(resolve));
  new QueryObserver(app.cache.client, { queryKey: key, queryFn }).subscribe(() => {});

  for (const displayName of ['Marta A', 'Marta B', 'Marta C']) {
    await admin.patch('/me', { displayName });
    await pass(5000);
  }
  expect(answers).toHaveLength(2);
  answers[1](before);
  await pass();
  expect(app.cache.client.getQueryData(key).user.displayName).toBe('Marta C');
});

test('the stored copy is bounded, and keeps the feed and what was read last', async () => {
  const { admin } = await server.foundEstate();
  const feed = keyOf(postApi.list, {}, 'pages');
  const { app, pass, stored } = await openWith(admin, [
    [feed, { pages: [await admin.get('/posts')], pageParams: [null] }],
  ]);
  for (let at = 1; at <= 9; at++)
    app.cache.client.setQueryData(
      keyOf(postApi.get, { id: `post${at}` }),
      { text: 'a'.repeat(100_000) },
      { updatedAt: at },
    );
  await pass();
  expect(
    stored()
      .match(/post\d/g)
      .sort(),
  ).toEqual(['post5', 'post6', 'post7', 'post8', 'post9']);
  expect(stored()).toContain('"/posts","pages"');
});
