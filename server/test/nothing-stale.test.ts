// Runs every write of the endpoint table, and compares all that five people's apps hold with fresh fetches. The apps
// run the app's own code, and learn only from events, as the writer's second phone would.
import { cp } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { accountApi, endpoints, paramNames, readApi } from '@estate/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { appClock } from './support/app-clock';
import { FILTERS, plannedWrites, prepareEstate } from './support/every-write';
import {
  callRoute,
  compareWithServer,
  idsIn,
  openApps,
  readEverything,
  unreadPaths,
} from './support/held-replies';
import { box } from './support/mailed-codes';
import { onPostgres, scratchStorage, startServer } from './support/server';

const titleOf = ({ method, path }) => `${method} ${path}`;
const STORE_NOTHING = [readApi.check, accountApi.exchangeCode];
const WRITES = endpoints.filter((endpoint) => endpoint.method !== 'GET' && !STORE_NOTHING.includes(endpoint));

async function codeAt(server, email) {
  await server.services.outbox.sendDue();
  return /^\d+/.exec(box.to(email).findLast(({ subject }) => /^\d/.test(subject)).subject)[0];
}

// Each write starts from a copy of one SQLite file. Which events it sends does not depend on the engine.
describe.skipIf(onPostgres)('after any write', () => {
  let original, now, cast, plans, replies;
  let copies = 0;

  beforeAll(async () => {
    original = await scratchStorage();
    const server = await startServer({ storage: original, env: box.env });
    cast = await prepareEstate(server, codeAt);
    plans = plannedWrites(cast);
    replies = new Map();
    for (const person of Object.values(cast.people))
      replies.set(person, await readEverything(server, person, FILTERS(cast)));
    now = new Date(server.now()).toISOString();
    await server.close();
  }, 180_000);

  const plansFor = (title) => [plans[title] ?? {}].flat();

  async function startCopy() {
    const storage = await scratchStorage();
    await cp(original.DATA_DIR, storage.DATA_DIR, { recursive: true });
    const server = await startServer({ storage, now, env: box.env });
    // The copies share their ids, and this process's caches must not take one for another.
    const unique = { directoryStamp: `copy ${++copies}`, lockCount: 1000 * copies };
    await server.services.engine.db.updateTable('estates').set(unique).execute();
    const apps = [];
    const { after, pass } = appClock(() => apps, server.settle);
    onTestFinished(() => {
      for (const app of apps) app.close();
      return server.close();
    });
    async function open(options) {
      for (const [person, held] of replies)
        apps.push(...(await openApps(server, person, held, after, options)));
      await pass();
    }
    return { server, apps, open, pass };
  }

  /** Tries the people and the ids that the plan leaves open, until the write stores something. */
  async function write(server, endpoint, { by, prepare, ...planned }) {
    const call = (person, title, input) =>
      callRoute(
        server,
        person,
        endpoints.find((each) => titleOf(each) === title),
        input,
      );
    const input = {
      ...endpoint.example,
      ...planned,
      ...(await prepare?.(call, (email) => codeAt(server, email))),
    };
    const before = await server.dump();
    for (const person of by ? [by] : replies.keys())
      for (const id of paramNames(endpoint).includes('id') && !input.id
        ? idsIn(replies.get(person))
        : [input.id])
        if (await callRoute(server, person, endpoint, { ...input, id }))
          if (!isDeepStrictEqual(await server.dump(), before)) return;
    expect.fail(`${titleOf(endpoint)} stored nothing. Give it an input in plannedWrites.`);
  }

  async function expectNothingStale(server, apps) {
    const stale = { held: {}, stored: {} };
    const expected = { held: {}, stored: {} };
    for (const app of apps) {
      // An app whose session has ended learns it from its socket, and erases all that it holds.
      if (!(await callRoute(server, app.person, accountApi.me, {}))) {
        expect(app.socket.connected).toBe(false);
        continue;
      }
      const { fresh, ...kept } = await compareWithServer(server, app);
      for (const [where, copy] of Object.entries(kept))
        for (const name in fresh)
          if (!isDeepStrictEqual(copy[name], fresh[name]))
            [stale[where][name], expected[where][name]] = [copy[name], fresh[name]];
    }
    expect(stale.held, Object.keys(stale.held).join('\n')).toEqual(expected.held);
    expect(stale.stored).toEqual(expected.stored);
  }

  test('the apps hold a reply of every read', () => {
    expect(unreadPaths([...replies.values()].flat())).toEqual([]);
    expect(Object.keys(plans).filter((title) => !WRITES.map(titleOf).includes(title))).toEqual([]);
  });

  test.each(WRITES.map((endpoint) => [titleOf(endpoint), endpoint]))(
    '%s leaves nothing stale in open apps',
    async (_, endpoint) => {
      const { server, apps, open, pass } = await startCopy();
      // What they hold was fetched from this very copy.
      await open({ catchesUp: false });
      for (const plan of plansFor(titleOf(endpoint))) {
        await write(server, endpoint, plan);
        // Not until nothing waits, since an app here whose session has ended never stops trying.
        await pass(5000);
        await expectNothingStale(server, apps);
      }
    },
  );

  test('apps that were closed correct all of it when they open', async () => {
    const { server, apps, open } = await startCopy();
    for (const title of [
      'PUT /blocks/:id',
      'DELETE /comments/:id',
      'PATCH /me',
      'DELETE /posts/:id',
      'PATCH /admin/buildings/:id',
    ])
      await write(
        server,
        WRITES.find((endpoint) => titleOf(endpoint) === title),
        plansFor(title)[0],
      );
    await server.settle();
    await open();
    await expectNothingStale(server, apps);
  });
});
