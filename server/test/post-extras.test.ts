import { DAY } from '@estate/contract';
import { beforeEach, expect, test } from 'vitest';
import { rich, twoBuildings } from './support/residents';
import { fetchPhoto, inboxKinds, refusal, startServer, uploadPhoto } from './support/server';

const server = await startServer();
let admin, anna, ola, jan;
beforeEach(async () => void ({ admin, anna, ola, jan } = await twoBuildings(server)));

const newPost = async (body = { text: 'The bins' }) => `/posts/${(await anna.post('/posts', body)).id}`;
const PARTY = { category: 'event', text: 'Garden party', startsAt: '2027-08-14T18:00', place: 'Courtyard' };

test('an event counts who is going, once each, and tells them when it moves or is deleted', async () => {
  const path = await newPost(PARTY);
  await Promise.all([ola, ola, jan, admin].map((person) => person.put(`${path}/going`, { going: true })));
  await admin.put(`${path}/going`, { going: false });
  await jan.delete('/me');
  expect(await ola.get(path)).toMatchObject({
    going: true,
    goingCount: 1,
    startsAt: '2027-08-14T18:00:00+02:00',
    place: 'Courtyard',
  });

  await anna.patch(path, { text: 'Garden party!' });
  expect(await inboxKinds(ola)).toEqual([]);
  await anna.patch(path, { startsAt: '2027-08-15T18:00' });
  expect((await ola.get('/notifications')).items).toMatchObject([
    { kind: 'event_changed', window: { from: '2027-08-15T18:00:00+02:00' } },
  ]);
  await anna.delete(path);
  expect([await inboxKinds(ola), await inboxKinds(admin)]).toEqual([['event_cancelled'], []]);
});

test('an event needs no time, but a time needs an event and must be sound', async () => {
  const path = await newPost({ category: 'event', text: 'Some day' });
  expect(await ola.try.put(`${path}/going`, { going: true })).toEqual(refusal(409, 'not_an_event'));
  for (const [field, wrong] of [
    ['startsAt', { category: 'general' }],
    ['startsAt', { startsAt: '2020-01-01T10:00' }],
    ['endsAt', { endsAt: '2027-08-14T17:00' }],
  ])
    expect(Object.keys((await anna.try.post('/posts', { ...PARTY, ...wrong })).body.fields)).toEqual([field]);
  expect(await anna.patch(await newPost(PARTY), { category: 'general' })).toMatchObject({
    startsAt: null,
    place: '',
  });
});

test('a comment has one photo, with or without words, which goes with it or with its post', async () => {
  const path = await newPost();
  const urls = [await uploadPhoto(ola), await uploadPhoto(ola)];
  expect(await jan.try.post(`${path}/comments`, { photoUrl: urls[0] })).toMatchObject({
    body: { code: 'photo_not_yours' },
  });
  expect(await ola.try.post(`${path}/comments`, { text: ' ' })).toEqual(refusal(400, 'invalid'));
  const first = await ola.post(`${path}/comments`, { photoUrl: urls[0] });
  await ola.post(`${path}/comments`, { text: 'And this', photoUrl: urls[1] });
  expect((await jan.get(`${path}/comments`)).items.map(({ photo }) => photo.url)).toEqual(urls);

  const served = () => Promise.all(urls.map(async (url) => (await fetchPhoto(jan, url)).status));
  await ola.delete(`/comments/${first.id}`);
  expect(await served()).toEqual([404, 200]);
  await anna.delete(path);
  expect(await served()).toEqual([404, 404]);
});

test('the latest comment follows edits and deletions', async () => {
  const path = await newPost();
  await ola.post(`${path}/comments`, { text: 'First' });
  const { id } = await jan.post(`${path}/comments`, { text: 'Second' });
  await jan.patch(`/comments/${id}`, rich`${ola}\nsecond`);
  expect((await anna.get(path)).latestComment).toMatchObject({
    id,
    author: { id: jan.id },
    text: '@Ola second',
  });
  await jan.delete(`/comments/${id}`);
  expect((await anna.get(path)).latestComment.text).toBe('First');
});

test('the author or an admin closes comments, and only an admin undoes an admin', async () => {
  const path = await newPost();
  const own = await ola.post(`${path}/comments`, { text: 'Early' });
  expect((await ola.try.put(`${path}/closed`, { closed: true })).status).toBe(403);
  expect((await anna.put(`${path}/closed`, { closed: true })).closedBy).toBe('author');
  expect(await ola.try.post(`${path}/comments`, { text: 'Late' })).toEqual(refusal(409, 'comments_closed'));
  expect(await ola.try.patch(`/comments/${own.id}`, { text: 'Late' })).toEqual(
    refusal(409, 'comments_closed'),
  );
  await ola.delete(`/comments/${own.id}`);

  await admin.put(`${path}/closed`, { closed: true });
  expect((await anna.try.put(`${path}/closed`, { closed: false })).status).toBe(403);
  await admin.put(`${path}/closed`, { closed: false });
  expect((await ola.post(`${path}/comments`, { text: 'Again' })).text).toBe('Again');
});

test('a pause stops a member’s words for a week, and tells them why', async () => {
  const path = await newPost();
  const reason = 'Please be civil';
  const { pause } = await admin.put(`/pauses/${anna.id}`, { reason });
  await server.moveClock(DAY);
  expect(await admin.put(`/pauses/${anna.id}`, { reason })).toEqual({ pause });
  expect((await anna.get('/notifications')).items).toMatchObject([
    { kind: 'posting_paused', preview: reason, actor: null },
  ]);
  const writes = () =>
    Promise.all([
      anna.try.post('/posts', { text: 'x' }),
      anna.try.post(`${path}/comments`, { text: 'x' }),
      anna.try.patch(path, { text: 'x' }),
    ]);
  expect(await writes()).toEqual(Array(3).fill(refusal(403, 'posting_paused', { values: pause })));
  expect([
    (await anna.get(`/pauses/${anna.id}`)).pause,
    (await ola.try.get(`/pauses/${anna.id}`)).status,
  ]).toEqual([pause, 403]);
  expect(await admin.try.put(`/pauses/${admin.id}`, { reason })).toEqual(refusal(409, 'cannot_pause_admin'));

  await server.moveClock(6 * DAY);
  expect((await writes()).map(({ status }) => status)).toEqual([200, 200, 200]);
  await admin.put(`/pauses/${anna.id}`, { reason });
  await admin.delete(`/pauses/${anna.id}`);
  expect([await inboxKinds(anna), await anna.get(`/pauses/${anna.id}`)]).toEqual([[], { pause: null }]);
});

test('a report keeps what was reported, and each reason once', async () => {
  const { id: itemId } = await anna.post('/posts', { text: 'Rude words' });
  for (const reason of ['Rude', 'Rude', '', 'And untrue'])
    await ola.post('/reports', { kind: 'post', itemId, reason });
  await anna.patch(`/posts/${itemId}`, { text: 'Kind words' });
  expect((await admin.get('/admin/reports')).items).toMatchObject([
    { preview: 'Rude words', editedTo: 'Kind words', reports: [{ reason: 'Rude\n\nAnd untrue' }] },
  ]);
});

test('a refused mention names who has left, and a post has at most 50 hashtags', async () => {
  await jan.delete('/me');
  expect(await anna.try.post('/posts', rich`${ola} ${jan}`)).toEqual(
    refusal(400, 'mention_not_member', { values: { names: 'Jan' } }),
  );
  const tagged = (count) => ({ text: Array.from({ length: count }, (_, at) => `#tag${at}`).join(' ') });
  expect((await anna.post('/posts', tagged(50))).hashtags).toHaveLength(50);
  expect(await anna.try.post('/posts', tagged(51))).toEqual(
    refusal(400, 'invalid', { fields: { text: 'Use at most 50 hashtags' } }),
  );
});

test('a new post is answered as its author will read it, and so is its repeat', async () => {
  const photoUrls = [await uploadPhoto(anna), await uploadPhoto(anna)].reverse();
  const sent = { ...PARTY, ...rich`Come, ${ola} #party`, photoUrls, clientId: 'party' };
  const created = await anna.post('/posts', sent);
  expect(created).toEqual(await anna.get(`/posts/${created.id}`));
  expect(await anna.post('/posts', sent)).toEqual(created);
});
