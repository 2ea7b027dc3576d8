// Work is counted in queries and rows, never timed.
import { findTerms, limits, termsOf } from '@estate/contract';
import { beforeEach, expect, test } from 'vitest';
import { anyOf, below, times } from '../../bench/seed/chance';
import { LETTERS, longComment } from '../../bench/seed/long-thread';
import { longThread, workMeter } from './support/long-threads';
import { callRoute } from './support/held-replies';
import { everything, postTexts, rich, twoBuildings } from './support/residents';
import { fetchPhoto, onPostgres, refusal, startServer, uploadPhoto } from './support/server';

const server = await startServer();
const workOf = workMeter(server);
let anna, ola, jan;
beforeEach(async () => ({ anna, ola, jan } = await twoBuildings(server)));

/** Every page of a search, with the work that each took. */
async function pagesOf(query, from = undefined) {
  const pages = [];
  for (let cursor = from; cursor !== null; cursor = pages.at(-1).result.nextCursor)
    pages.push(await workOf(() => ola.get('/posts', { ...query, cursor })));
  return pages;
}
const itemsIn = (pages) => pages.flatMap(({ result }) => result.items);

test('a search for 85 letters reads few comments of a long thread', async () => {
  const { id } = await longThread(server, jan, times(600, longComment));
  expect(termsOf(LETTERS.join(' '))).toHaveLength(85);
  const { rows, result } = await workOf(() => ola.get('/posts', { q: LETTERS.join(' ') }));
  expect(result).toMatchObject({ items: [{ id }], nextCursor: null });
  expect(rows).toBeLessThan(200);
});

test('a comment, its edit, its deletion and an edit of the post take the same work in a thread of any length', async () => {
  async function workIn(length) {
    const { id } = await longThread(server, jan, times(length, longComment));
    const added = await workOf(() => jan.post(`/posts/${id}/comments`, rich`${ola} has a ladder`));
    const path = `/comments/${added.result.id}`;
    const acts = [
      added,
      await workOf(() => jan.patch(path, { text: 'Try the shed' })),
      await workOf(() => jan.delete(path)),
      await workOf(() => jan.patch(`/posts/${id}`, { text: 'Edited' })),
    ];
    for (const { characters } of acts) expect(characters).toBeLessThan(10_000);
    return acts.map(({ queries, rows }) => ({ queries, rows }));
  }
  // The first acts also load the estate's directory.
  await workIn(1);
  expect(await workIn(200)).toEqual(await workIn(1));
});

test('a long thread is deleted in steps and whole, and only by someone who may', async () => {
  const { id } = await longThread(
    server,
    jan,
    times(130, () => 'Ladder'),
    'Long',
    anna,
  );
  const photoUrl = await uploadPhoto(jan);
  await jan.post(`/posts/${id}/comments`, { ...rich`${ola} look`, photoUrl });
  expect(await jan.try.delete(`/posts/${id}`)).toEqual(refusal(403, 'not_yours'));
  expect(await everything(jan, `/posts/${id}/comments`)).toHaveLength(131);

  expect((await workOf(() => anna.delete(`/posts/${id}`))).transactions).toBeGreaterThanOrEqual(4);
  expect(JSON.stringify(await server.dump())).not.toContain(id);
  expect((await fetchPhoto(jan, photoUrl)).status).toBe(404);
  expect(await postTexts(ola, { q: 'ladder' })).toEqual([]);
});

test('in a long thread, words are found in any comments, and the line is from one that has them all', async () => {
  const bodies = times(200, (at) => `Our tap drips ${at}`);
  Object.assign(bodies, { 90: 'Ask a plumber', 150: 'The plumber fixed our tap', 199: 'On Mill Street' });
  const { commentIds } = await longThread(server, jan, bodies, 'Help');
  const matchesOf = async (q) => (await everything(ola, '/posts', { q })).map(({ match }) => match.commentId);
  expect(await matchesOf('plumber')).toEqual([commentIds[90]]);
  expect(await matchesOf('tap plumber')).toEqual([commentIds[150]]);
  expect(await matchesOf('help mill ask drips')).toHaveLength(1);
  expect(await matchesOf('mill electrician')).toEqual([]);
});

test('near misses and blocked comments spread a search over several requests, and hide nothing', async () => {
  const older = await anna.post('/posts', { text: 'An older announcement about the lift' });
  const nearMisses = times(1.5 * limits.searchedTexts, () => 'announced');
  const found = await longThread(server, jan, ['lift', ...nearMisses, 'announcement'], 'Found', anna);
  await longThread(server, jan, ['lift', ...nearMisses], 'Missed', anna);

  const pages = await pagesOf({ q: 'lift announcement' });
  expect(itemsIn(pages)).toMatchObject([{ id: found.id }, { id: older.id }]);
  expect(pages.length).toBeGreaterThan(2);
  for (const { rows } of pages) expect(rows).toBeLessThan(1.1 * limits.searchedTexts);

  await ola.put(`/blocks/${jan.id}`);
  expect(await postTexts(ola, { q: 'announce' })).toEqual([older.text]);
  await ola.delete(`/blocks/${jan.id}`);
  const cursor = pages[0].result.nextCursor;
  await anna.delete(`/posts/${cursor.split('.')[0]}`);
  expect(itemsIn(await pagesOf({ q: 'lift announcement' }, cursor))).toHaveLength(2);
  expect(await ola.try.get('/posts', { q: 'lift', cursor: `${older.id}.x.` })).toEqual(
    refusal(400, 'invalid'),
  );
});

test("a common word among a few saved posts, or in a small estate, costs no look at everyone else's", async () => {
  const saved = await anna.post('/posts', { text: 'The first parcel' });
  await ola.put(`/posts/${saved.id}/saved`, { saved: true });
  const nextDoor = (await server.foundEstate()).admin;
  for (let at = 0; at < 600; at++)
    await callRoute(server, nextDoor, { method: 'POST', path: '/posts' }, { text: 'Another parcel' });

  for (const filter of [{}, { saved: true }]) {
    const [page, ...more] = await pagesOf({ q: 'parcel', ...filter });
    expect([page.result.items, more]).toMatchObject([[{ id: saved.id }], []]);
    expect(page.queries).toBeLessThanOrEqual(onPostgres ? 3 : 7);
  }
});

test('after random comments, edits and deletions, a search finds what reading every text finds', async () => {
  const vocabulary = [
    'announced',
    'announcement',
    '水道屋',
    '水屋',
    '#pets',
    ...times(30, (at) => `w${at}x`),
  ];
  const sentence = () => times(1 + below(2), () => anyOf(vocabulary)).join(' ');
  const write = (person, method, path, input) => callRoute(server, person, { method, path }, input);
  const threads = [];
  for (let at = 0; at < 250; at++) {
    const text = `common ${sentence()}`;
    threads.unshift({ id: (await write(anna, 'POST', '/posts', { text })).id, text, comments: new Map() });
  }
  for (let at = 0; at < 700; at++) {
    // Half of the comments go to a few threads, which become long.
    const { id, comments } = threads[below(2) ? below(5) * 50 : below(250)];
    const [text, commentId] = [sentence(), [...comments.keys()][below(4 * comments.size + 1)]];
    if (!commentId) comments.set((await write(jan, 'POST', '/posts/:id/comments', { id, text })).id, text);
    else if (below(2))
      comments.set((await write(jan, 'PATCH', '/comments/:id', { id: commentId, text })).id, text);
    else {
      await write(jan, 'DELETE', '/comments/:id', { id: commentId });
      comments.delete(commentId);
    }
  }

  for (let at = 0; at < 60; at++) {
    const q = times(1 + below(at < 50 ? 3 : 9), () => anyOf([...vocabulary, 'common', 'w', 'w1'])).join(' ');
    const expected = threads.filter(({ text, comments }) =>
      findTerms({ text: [text, ...comments.values()].join('\n'), mentions: [] }, termsOf(q)).every(
        (ranges) => ranges.length > 0,
      ),
    );
    const found = await everything(ola, '/posts', { q, limit: anyOf([3, 20, 100]) });
    expect(
      found.map(({ id }) => id),
      q,
    ).toEqual(expected.map(({ id }) => id));
  }
});
