import { beforeEach, describe, expect, test } from 'vitest';
import { everything, rich, twoBuildings } from './support/residents';
import { inboxKinds, refusal, startServer } from './support/server';

const server = await startServer();
let estate, admin, anna, ola, jan;
beforeEach(async () => void ({ estate, admin, anna, ola, jan } = await twoBuildings(server)));

const inbox = async (person) => (await person.get('/notifications')).items;
const unread = async (person) => (await person.get('/notifications/unread')).count;

async function thread(written = { text: 'Who knows a plumber?' }) {
  const { id } = await anna.post('/posts', written);
  const path = `/posts/${id}`;
  const say = (person, body = { text: 'Me too' }) => person.post(`${path}/comments`, body);
  return { id, path, say };
}

test('writing, commenting and being mentioned follow a post, and so does Follow', async () => {
  const [eva, tom] = [await estate.add('Eva'), await estate.add('Tom')];
  const { path, say } = await thread(rich`Ask ${ola}`);
  await say(jan, rich`Following, ${eva}`);
  await tom.put(`${path}/following`, { following: true });
  for (const person of [anna, ola, eva]) await person.post('/notifications/read');
  await say(admin, { text: 'Mr Zieliński' });
  for (const person of [anna, ola, jan, eva, tom]) {
    expect(await inbox(person)).toMatchObject([
      { kind: person === anna ? 'comment' : 'followed_comment', preview: 'Mr Zieliński', read: false },
    ]);
    expect((await person.get(path)).following).toBe(true);
  }
});

test('a mute silences comments and replies, but no mention, and outlasts an answer', async () => {
  const { path, say } = await thread();
  const own = await say(ola);
  await ola.put(`${path}/following`, { following: false });
  await anna.put(`${path}/following`, { following: false });
  await anna.post('/notifications/read');
  await say(jan, { text: 'No', parentId: own.id });
  expect([await unread(anna), await unread(ola)]).toEqual([0, 0]);
  await say(jan, rich`${ola}?`);
  expect([await inboxKinds(ola), (await ola.get(path)).following]).toEqual([['mention'], false]);
  await say(ola);
  expect((await ola.get(path)).following).toBe(false);
});

test('a quarrel is one row, below what awaits an answer, and reading the post reads it', async () => {
  const offer = await anna.post('/parking/offers', {
    spotLabel: 'B-12',
    from: '2027-06-12T08:00',
    to: '2027-06-12T20:00',
  });
  const request = await jan.post('/parking/requests', {
    offerId: offer.id,
    from: '2027-06-12T10:00',
    to: '2027-06-12T12:00',
  });
  const { id, path, say } = await thread();
  const comments = [];
  for (let at = 0; at < 25; at++) comments.push(await say([ola, admin, jan][at % 3]));
  expect(await everything(anna, '/notifications', { limit: 1 })).toMatchObject([
    { kind: 'parking_asked', awaitsAnswer: true },
    {
      kind: 'comment',
      actor: { id: ola.id },
      others: 2,
      link: `/post/${id}?comment=${comments[0].id}`,
      read: false,
    },
  ]);
  expect([await unread(anna), (await anna.get(path)).newComments]).toEqual([2, 25]);

  await anna.put(`${path}/read`, { upTo: comments[23].id });
  await anna.put(`${path}/read`, { upTo: comments[2].id });
  expect([(await inbox(anna))[1], (await anna.get(path)).newComments]).toMatchObject([
    { others: 0, read: false },
    1,
  ]);
  await anna.put(`${path}/read`, { upTo: comments[24].id });
  await anna.post(`/parking/requests/${request.id}/decline`);
  expect(await inbox(anna)).toMatchObject([
    { kind: 'comment', read: true },
    { kind: 'parking_asked', awaitsAnswer: false },
  ]);
});

test('a mention speaks for its post until it is read, and opening the row reads all of it', async () => {
  const { say } = await thread();
  await say(ola, rich`${anna} look`);
  await say(jan);
  const [row] = await inbox(anna);
  expect(row).toMatchObject({ kind: 'mention', actor: { id: ola.id } });
  await anna.post(`/notifications/${row.id}/read`);
  expect(await unread(anna)).toBe(0);
});

test('a mention that is edited away goes, with its following, and one edited in is unread', async () => {
  const { path, say } = await thread();
  const { id } = await say(jan, rich`${ola} knows`);
  await anna.post('/notifications/read');
  await jan.patch(`/comments/${id}`, rich`${anna} knows`);
  expect([await inbox(ola), (await ola.get(path)).following]).toEqual([[], false]);
  expect(await inbox(anna)).toMatchObject([{ kind: 'mention', read: false, preview: '@Anna knows' }]);
});

test('saved posts are the saver’s alone, and go when they leave', async () => {
  const { id, path } = await thread();
  await anna.post('/posts', { text: 'Another' });
  expect(await ola.put(`${path}/saved`, { saved: true })).toMatchObject({ saved: true, following: false });
  const savedBy = async (person) =>
    (await person.get('/posts', { saved: true })).items.map((post) => post.id);
  expect([await savedBy(ola), await savedBy(jan), (await jan.get('/posts')).items[1].saved]).toEqual([
    [id],
    [],
    false,
  ]);
  await ola.delete('/me');
  expect((await server.dump()).postReaders.filter(({ userId }) => userId === ola.id)).toEqual([]);
});

describe('after Ola blocks Jan', () => {
  beforeEach(() => ola.put(`/blocks/${jan.id}`));

  test('counts, reactors, the latest comment, events and tags leave him out', async () => {
    const { id, path, say } = await thread();
    await say(admin, { text: 'Civil' });
    await ola.put(`${path}/following`, { following: true });
    await server.settle();
    const socket = await server.connect(ola);
    await jan.put(`${path}/reaction`, { kind: 'laugh' });
    const rude = await say(jan, { text: 'Rude' });
    await jan.post('/posts', { text: '#rude #lift' });
    await anna.post('/posts', { text: '#lift' });

    const seen = {
      commentCount: 1,
      newComments: 1,
      reactions: { laugh: 0 },
      latestComment: { text: 'Civil' },
    };
    expect(await anna.get(path)).toMatchObject({ commentCount: 2, latestComment: { text: 'Rude' } });
    await anna.get('/posts');
    expect([await ola.get(path), (await ola.get('/posts')).items.at(-1)]).toMatchObject([seen, seen]);
    expect((await ola.get(`${path}/reactions`)).items).toEqual([]);
    expect(await ola.try.get(`/comments/${rude.id}`)).toEqual(refusal(404, 'not_found'));
    expect((await ola.get('/tags')).items).toEqual([{ tag: 'lift', uses: 1 }]);
    await expect
      .poll(async () => (await socket.heard('post')).filter((event) => event.id === id))
      .toEqual(Array(2).fill({ change: 'responded', id }));
    expect(await inbox(ola)).toEqual([]);
  });

  test('his post serves nothing, an admin’s edit brings nothing, and she can delete her comment', async () => {
    await ola.delete(`/blocks/${jan.id}`);
    const path = `/posts/${(await jan.post('/posts', { text: 'Mine' })).id}`;
    const own = await ola.post(`${path}/comments`, { text: 'Hers' });
    await ola.put(`/blocks/${jan.id}`);
    const pushes = await server.device(ola);
    await admin.patch(path, rich`Mine, ${ola}`);
    for (const below of ['/comments', '/reactions'])
      expect(await ola.try.get(path + below)).toEqual(refusal(404, 'not_found'));
    expect([await inbox(ola), await pushes()]).toEqual([[], []]);
    await ola.delete(`/comments/${own.id}`);
    expect((await jan.get(path)).commentCount).toBe(0);
  });
});
