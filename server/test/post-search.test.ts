import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { everything, postTexts, rich } from './support/residents';
import { onPostgres, refusal, startServer } from './support/server';

const server = await startServer();
let estate, anna, ola, jan;
beforeEach(async () => {
  estate = await server.foundEstate();
  [anna, ola, jan] = [
    await estate.add('Anna'),
    await estate.add('Ola'),
    await estate.add('Jan', { building: 1 }),
  ];
});

const search = (q, person = ola, filter = {}) => postTexts(person, { q, ...filter });

test('it finds all the words, in any order, by their starts, in any case, accent or script', async () => {
  const texts = [
    'Who knows a good Plumber? #repairs',
    'Zażółć gęślą w ŁAZIENCE',
    '良い水道屋さんを知りませんか',
    'ใครรู้จักช่างประปาบ้าง',
    'أبحث عن سَبَّاك',
    'The announcement is late',
    'Straße gesperrt',
  ];
  for (const text of texts) await anna.post('/posts', { text });
  await (await server.foundEstate()).admin.post('/posts', { text: 'A plumber next door' });
  const cases = {
    plumber: 0,
    'PLUM  good': 0,
    '#rep': 0,
    repairs: 0,
    'lazience zazolc': 1,
    水道: 2,
    屋: 2,
    道屋さん: 2,
    ประปา: 3,
    سباك: 4,
    ابحث: 4,
    announcements: null,
    announcemen: 5,
    strasse: 6,
    lumber: null,
    'plumber late': null,
    '#plumber': null,
    水屋: null,
  };
  for (const [q, at] of Object.entries(cases))
    expect.soft(await search(q), q).toEqual(at === null ? [] : [texts[at]]);
});

test('whatever is typed is text', async () => {
  await anna.post('/posts', { text: 'Keys near the gate, or not' });
  for (const q of [
    '"keys',
    "keys'",
    'keys* OR',
    'NEAR(keys gate)',
    '-keys',
    'keys:* & !gate',
    'NOT ^gate\\',
    '(keys) %',
  ])
    expect.soft(await search(q), q).toHaveLength(1);
  for (const q of ['*', '%', '""', '🎉', 'words:keys']) expect.soft(await search(q), q).toEqual([]);
  expect(await ola.try.get('/posts', { q: 'a'.repeat(201) })).toEqual(refusal(400, 'invalid'));
});

test('a result names the line that matched, and the comment that holds it', async () => {
  const { id } = await anna.post('/posts', { text: 'Hello\nOur tap drips' });
  await ola.post(`/posts/${id}/comments`, { text: 'Oh no' });
  const answer = await jan.post(`/posts/${id}/comments`, rich`${anna} try this:\nthe Plumber on Mill Street`);
  const matchOf = async (q) => (await ola.get('/posts', { q })).items[0].match;
  expect(await matchOf('drip')).toMatchObject({
    commentId: null,
    line: 'Our tap drips',
    ranges: [{ start: 8, end: 13 }],
  });
  expect(await matchOf('plumb tap')).toMatchObject({
    commentId: answer.id,
    author: { id: jan.id },
    line: 'the Plumber on Mill Street',
    ranges: [{ start: 4, end: 11 }],
  });
});

test('it combines with the chips, and pages past false leads', async () => {
  for (let number = 0; number < 12; number++)
    await anna.post('/posts', {
      text: `${number % 4 ? 'announced' : 'announcement'} ${number}`,
      category: number % 8 ? 'general' : 'help',
    });
  expect(await search('announcement', ola, { limit: 1 })).toEqual([
    'announcement 8',
    'announcement 4',
    'announcement 0',
  ]);
  expect(await search('ann', ola, { limit: 1, category: 'help' })).toEqual([
    'announcement 8',
    'announcement 0',
  ]);
  const all = await everything(ola, '/posts', { q: 'ann', limit: 5, myBuilding: true });
  expect(all).toHaveLength(12);
  await ola.put(`/posts/${all[3].id}/saved`, { saved: true });
  expect(await search('ann', ola, { saved: true })).toEqual(['announcement 8']);
  expect(await search('ann', jan, { myBuilding: true })).toEqual([]);
});

test('it follows edits, deletions and blocks, and knows no one by name', async () => {
  const post = await anna.post('/posts', rich`${jan} has the ladder`);
  const comment = await jan.post(`/posts/${post.id}/comments`, { text: 'Behind the ladder shed' });
  const counts = async (...words) => Promise.all(words.map(async (q) => (await search(q)).length));
  expect(await counts('ladder', 'shed', 'jan')).toEqual([1, 1, 0]);

  await ola.put(`/blocks/${jan.id}`);
  expect(await counts('ladder', 'shed')).toEqual([1, 0]);
  await ola.delete(`/blocks/${jan.id}`);
  await jan.patch(`/comments/${comment.id}`, { text: 'Behind the ladder garage' });
  expect(await counts('shed', 'garage')).toEqual([0, 1]);
  await jan.delete(`/comments/${comment.id}`);
  expect(await counts('garage', 'ladder')).toEqual([0, 1]);
  await anna.patch(`/posts/${post.id}`, { text: 'Found the steps' });
  expect(await counts('ladder', 'steps')).toEqual([0, 1]);
  await anna.delete(`/posts/${post.id}`);
  await anna.post('/posts', { text: 'Something else' });
  expect(await counts('steps', 'something')).toEqual([0, 1]);
});

test.runIf(onPostgres)(
  "PostgreSQL plans each search anew, and keeps the plan of the Feed's page",
  async () => {
    const own = await startServer();
    const { admin } = await own.foundEstate();
    await postTexts(admin);
    await search('plumber', admin);
    await own.settle();

    // Each connection has its own statements, and queries that are sent together take one each.
    const list = () => sql`select statement from pg_prepared_statements`.execute(own.services.engine.db);
    const prepared = JSON.stringify(await Promise.all(Array.from({ length: 10 }, list)));
    expect(prepared).toContain('myReaction');
    expect(prepared).not.toContain('tsquery');
  },
);
