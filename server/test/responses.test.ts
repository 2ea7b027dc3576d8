import { beforeEach, describe, expect, test } from 'vitest';
import { everything, postTexts, rich } from './support/residents';
import { refusal, startServer } from './support/server';

const server = await startServer();
let estate, admin, anna, ola;
beforeEach(async () => {
  estate = await server.foundEstate();
  [admin, anna, ola] = [estate.admin, await estate.add('Anna Kowal'), await estate.add('Ola')];
});

describe('reactions', () => {
  test('one replaces another, and comes off', async () => {
    const { id } = await anna.post('/posts', { text: 'News' });
    const socket = await server.connect(anna);
    await ola.put(`/posts/${id}/reaction`, { kind: 'love' });
    const reactions = { like: 1, love: 0, laugh: 0, wow: 0 };
    expect(await ola.put(`/posts/${id}/reaction`, { kind: 'like' })).toMatchObject({
      myReaction: 'like',
      reactions,
    });
    expect((await socket.heard('post')).at(-1)).toMatchObject({
      change: 'reacted',
      id,
      counts: { reactions },
    });
    expect((await anna.get(`/posts/${id}/reactions`)).items).toMatchObject([
      { kind: 'like', person: { id: ola.id } },
    ]);
    expect(await ola.delete(`/posts/${id}/reaction`)).toMatchObject({
      myReaction: null,
      reactions: { like: 0 },
    });
  });

  test('racing taps leave one each', async () => {
    const { id } = await anna.post('/posts', { text: 'News' });
    await Promise.all(
      [anna, ola, admin].flatMap((person) =>
        ['like', 'love', 'laugh', 'wow'].map((kind) => person.put(`/posts/${id}/reaction`, { kind })),
      ),
    );
    expect(
      Object.values((await anna.get(`/posts/${id}`)).reactions).reduce((sum, count) => sum + count),
    ).toBe(3);
  });
});

describe('comments', () => {
  let path, post;
  beforeEach(async () => {
    post = await anna.post('/posts', { text: 'Post' });
    path = `/posts/${post.id}/comments`;
  });

  test('thread one level deep, across pages', async () => {
    const first = await ola.post(path, { text: 'first' });
    await anna.post(path, { text: 'second' });
    const reply = await anna.post(path, { text: 'reply', parentId: first.id });
    await ola.post(path, { text: 'reply to reply', parentId: reply.id });
    expect((await everything(ola, path, { limit: 1 })).map(({ text, parentId }) => [text, parentId])).toEqual(
      [
        ['first', null],
        ['reply', first.id],
        ['reply to reply', first.id],
        ['second', null],
      ],
    );
  });

  test('a deleted parent leaves a placeholder while it has replies, and is not counted', async () => {
    const parent = await ola.post(path, { text: 'regretted' });
    const reply = await anna.post(path, { text: 'reply', parentId: parent.id });
    expect(await anna.try.delete(`/comments/${parent.id}`)).toEqual(refusal(403, 'not_yours'));
    await ola.delete(`/comments/${parent.id}`);
    expect((await ola.get(path)).items).toMatchObject([
      { deleted: true, text: '', author: null },
      { text: 'reply' },
    ]);
    expect((await ola.get(`/posts/${post.id}`)).commentCount).toBe(1);
    await admin.delete(`/comments/${reply.id}`);
    expect((await ola.get(path)).items).toEqual([]);
  });

  test('a parent must be on the same post, and 1,000 characters is the most', async () => {
    const elsewhere = await ola.post(`/posts/${(await ola.post('/posts', { text: 'Other' })).id}/comments`, {
      text: 'x',
    });
    expect((await ola.try.post(path, { text: 'x', parentId: elsewhere.id })).status).toBe(404);
    expect((await ola.try.post(path, { text: 'x'.repeat(1001) })).body.fields).toEqual({
      text: 'Use at most 1000 characters',
    });
  });
});

describe('blocks and reports', () => {
  test('a block hides posts, comments and mentions, but never an announcement', async () => {
    const own = await anna.post('/posts', { text: 'Own' });
    await anna.put(`/blocks/${admin.id}`);
    const hidden = await admin.post('/posts', rich`Hey ${anna}`);
    await admin.post(`/posts/${own.id}/comments`, { text: 'Hidden' });
    await admin.post('/posts', { text: 'No water', category: 'announcement', important: true });
    await server.settle();
    expect(await postTexts(anna)).toEqual(['No water', 'Own']);
    expect((await anna.try.get(`/posts/${hidden.id}`)).status).toBe(404);
    expect((await anna.get(`/posts/${own.id}/comments`)).items).toEqual([]);
    expect((await anna.get('/notifications')).items).toMatchObject([{ kind: 'announcement' }]);
    expect(await postTexts(ola)).toHaveLength(3);
    await anna.delete(`/blocks/${admin.id}`);
    expect(await postTexts(anna)).toHaveLength(3);
  });

  test('admins remove or dismiss what is reported', async () => {
    const post = await anna.post('/posts', { text: 'Fine' });
    const comment = await anna.post(`/posts/${post.id}/comments`, { text: 'Rude' });
    for (const person of [ola, ola, admin])
      await person.post('/reports', { kind: 'comment', itemId: comment.id, reason: 'Unkind' });
    await ola.post('/reports', { kind: 'post', itemId: post.id });
    expect(
      (await admin.get('/admin/reports')).items.map(({ preview, reports }) => [preview, reports.length]),
    ).toEqual([
      ['Fine', 1],
      ['Rude', 2],
    ]);
    await admin.post(`/admin/reports/${comment.id}`, { verdict: 'remove' });
    await admin.post(`/admin/reports/${post.id}`, { verdict: 'dismiss' });
    expect([await admin.get('/admin/waiting'), (await ola.get(`/posts/${post.id}`)).commentCount]).toEqual([
      { joins: 0, reports: 0 },
      0,
    ]);
  });

  test("deleting a post clears its comments' reports", async () => {
    const post = await anna.post('/posts', { text: 'Post' });
    await ola.post('/reports', {
      kind: 'comment',
      itemId: (await anna.post(`/posts/${post.id}/comments`, { text: 'Rude' })).id,
    });
    await anna.delete(`/posts/${post.id}`);
    expect((await admin.get('/admin/waiting')).reports).toBe(0);
  });
});
