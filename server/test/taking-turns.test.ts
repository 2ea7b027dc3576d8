import { setImmediate } from 'node:timers/promises';
import { fingerprintOf, limits, postApi, rates } from '@estate/contract';
import { QueryObserver } from '@tanstack/query-core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { keyOf } from '../../mobile/lib/api/cache';
import { CallerLines } from '../src/platform/http/caller-lines';
import { appClock } from './support/app-clock';
import { openApps } from './support/held-replies';
import { twoBuildings } from './support/residents';
import { refusal, startServer, statusCounts } from './support/server';

// The limiter runs on the real clock, and a period must not end in the middle of a test.
const { seconds } = rates.search;
rates.search.seconds = 3600;
const server = await startServer({ env: { RATE_LIMITS: 'on' } });
rates.search.seconds = seconds;
const { limiter } = server.services;
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, (_, at) => act(at)));
const spendSearches = ({ id }, count) => atOnce(count, () => limiter.spend('search', id));
const HALF = rates.search.count / 2;

describe('the rate of searches', () => {
  test.each([
    ['/posts', { q: 'keys' }],
    ['/parking/offers', { from: '2027-06-08T09:00', to: '2027-06-08T12:00' }],
  ])('stops one member searching %s, and neither their other reads nor a neighbour', async (path, query) => {
    const { anna, ola } = await twoBuildings(server);
    await spendSearches(anna, rates.search.count - 1);
    await anna.get(path, query);
    expect(await anna.try.get(path, query)).toEqual(refusal(429, 'too_fast'));
    await anna.get(path);
    await ola.get(path, query);
  });

  test("counts a check's searches, and keeps half for what the member types", async () => {
    const { anna } = await twoBuildings(server);
    const fingerprint = fingerprintOf(await anna.get('/posts'));
    const search = { path: '/posts', input: { q: 'keys' }, fingerprint };
    await spendSearches(anna, HALF - 2);
    const reads = [search, search, search, { path: '/posts', fingerprint }, search];
    expect(await anna.post('/reads/check', { reads })).toEqual({
      changed: [false, false, true, false, true],
      postponed: [2, 4],
    });
    await spendSearches(anna, HALF - 1);
    await anna.get('/posts', search.input);
  });

  test('counts the further pages of a checked search too', async () => {
    const { anna } = await twoBuildings(server);
    await atOnce(HALF + 5, () => anna.post('/posts', { text: 'Keys' }));
    const page = { path: '/posts', input: { q: 'keys', limit: '1' }, fingerprint: '' };
    const reads = [page, ...Array(HALF + 4).fill({ ...page, continues: true })];
    await spendSearches(anna, HALF - 1);
    const { replies } = await anna.post('/reads/check', { reads, withReplies: true });
    expect(replies.filter(Boolean)).toHaveLength(HALF + 1);
  });

  test('an app keeps a postponed search on screen, and corrects it when there is room', async () => {
    const { anna, ola } = await twoBuildings(server);
    const apps = [];
    const { after, pass } = appClock(() => apps, server.settle);
    const queryKey = keyOf(postApi.list, { q: 'keys' }, 'pages');
    const data = { pages: [await anna.get('/posts', { q: 'keys' })], pageParams: [null] };
    apps.push(...(await openApps(server, anna, [{ queryKey, data, updatedAt: 0, contract: '' }], after)));
    const [{ cache, requests, failures }] = apps;
    onTestFinished(() => apps[0].close());
    await pass();
    new QueryObserver(cache.client, { queryKey, refetchOnMount: false }).subscribe(() => {});
    const shown = () => cache.client.getQueryData(queryKey).pages[0].items;

    requests.length = 0;
    await spendSearches(anna, HALF);
    await ola.post('/posts', { text: 'Found keys' });
    await pass(0);
    expect([shown(), requests, failures]).toEqual([[], ['POST /reads/check'], []]);

    await atOnce(HALF, () => limiter.refund('search', anna.id));
    await pass();
    expect(shown()).toMatchObject([{ text: 'Found keys' }]);
  });
});

test("a check's replies are bounded, and what it leaves out is postponed", async () => {
  const { anna } = await twoBuildings(server);
  await atOnce(limits.pageSize, () => anna.post('/posts', { text: 'a'.repeat(limits.postText) }));
  const page = await anna.get('/posts');
  const reads = Array(limits.checkedReads).fill({ path: '/posts', fingerprint: '' });
  const { replies, postponed } = await anna.post('/reads/check', { reads, withReplies: true });
  const given = Math.ceil(limits.checkedReplyBytes / 2 / JSON.stringify(page).length);
  expect(replies).toEqual(reads.map((_, at) => (at < given ? page : null)));
  expect(postponed).toEqual([...reads.keys()].slice(given));
});

describe("one caller's requests", () => {
  test("start in separate rounds of the event loop, so a neighbour's comes in between", async () => {
    const lines = new CallerLines(Infinity);
    const started = [];
    const ask = (who) => lines.run(who, async () => started.push(who));
    const flood = atOnce(100, () => ask('hasty'));
    await setImmediate();
    await ask('calm');
    await flood;
    expect(started).toHaveLength(101);
    expect(started.indexOf('calm')).toBeLessThanOrEqual(2);
  });

  test('run a few at a time, are refused past the end of the line, and find a membership that ended meanwhile', async () => {
    const { admin, anna, ola } = await twoBuildings(server);
    const route = server.services.features
      .flatMap(({ routes }) => routes)
      .find(({ endpoint }) => endpoint === postApi.important);
    const { handle } = route;
    onTestFinished(() => void (route.handle = handle));
    let [running, release] = [0, undefined];
    const released = new Promise((resolve) => (release = resolve));
    route.handle = async (...args) => {
      running++;
      await released;
      return handle(...args);
    };

    const replies = Array.from({ length: limits.requestsInLine + 1 }, () => anna.try.get('/posts/important'));
    expect(await Promise.race(replies)).toEqual(refusal(429, 'too_fast'));
    await expect.poll(() => running, { timeout: 30_000 }).toBe(limits.requestsAtOnce);
    await ola.get('/posts');
    await admin.delete(`/admin/memberships/${anna.membershipId}`);
    release();
    expect(statusCounts(await Promise.all(replies))).toEqual({
      200: limits.requestsAtOnce,
      403: limits.requestsInLine - limits.requestsAtOnce,
      429: 1,
    });
  });
});
