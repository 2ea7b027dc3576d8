// The apps here run the app's own live-update code. Their waits are on a clock that the test moves.
import { afterAll, expect, test, vi } from 'vitest';
import { Evening } from '../../bench/evening/evening';
import { seedEstate } from '../../bench/seed/estate';
import { appClock } from './support/app-clock';
import { eventually } from './support/processes';
import { client } from './support/residents';
import { scratchStorage, startServer } from './support/server';

const [MEMBERS, APPS] = [500, 50];

let seed = 1;
vi.spyOn(Math, 'random').mockImplementation(() => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647);

const [storage, now] = [await scratchStorage(), new Date().toISOString()];
let server = await startServer({ storage, now });
const { url } = server;
const estate = await server.services.engine.transaction((db) => seedEstate(db, MEMBERS));

const { after, pass } = appClock(
  () => evening.apps,
  () => server.settle(),
);

async function restart(whileAppsAreAway = async () => {}) {
  await server.close();
  const elsewhere = await startServer({ storage, now });
  await whileAppsAreAway(elsewhere.url).finally(elsewhere.close);
  server = await startServer({ storage, now, env: { PORT: new URL(url).port } });
  await eventually(() => evening.apps.every(({ socket }) => socket.connected)).toBe(true);
}

const evening = new Evening({ url, estate, after, pass, restart });
afterAll(() => evening.close());
await evening.open(APPS);
const acts = await evening.acts();
await pass();

async function requestsCausedBy(play) {
  evening.takeCounts();
  await play();
  await pass();
  const { requests, failures } = evening.takeCounts();
  expect(failures).toEqual([]);
  return requests;
}

/** The first ten apps have every kind of screen. Fetching all of it again must change nothing. */
async function expectNothingStale() {
  for (const { cache } of evening.apps.slice(0, 10)) {
    const shown = () =>
      Object.fromEntries(cache.find().map(({ queryHash, state }) => [queryHash, state.data]));
    const before = shown();
    await cache.client.refetchQueries({}, { throwOnError: true });
    expect(before).toEqual(shown());
  }
}

test.each(acts)('$name stays within its budget, and leaves nothing stale', async ({ play, budget }) => {
  expect((await requestsCausedBy(play)).length).toBeLessThanOrEqual(budget);
  await expectNothingStale();
});

test('after a restart each app asks once, however much it shows, and gets what it has missed', async () => {
  const { token } = estate.residents.at(-1);
  const post = (elsewhere) => client(elsewhere, token).post('/posts', { text: 'While you were away' });
  const requests = await requestsCausedBy(() => restart(post));
  // An app asks who it is to learn whether the server is back, if that takes long.
  expect(requests.filter((request) => request !== 'GET /me')).toEqual(Array(APPS).fill('POST /reads/check'));
  await expectNothingStale();
});
