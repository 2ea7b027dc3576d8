// Finds all that a person can read, gives it to simulated apps, and compares what those hold with fresh fetches.
import { once } from 'node:events';
import {
  chatApi,
  endpoints,
  isCheckable,
  limits,
  membershipApi,
  paramNames,
  postApi,
  serverStatusApi,
} from '@estate/contract';
import { hashKey } from '@tanstack/query-core';
import { OpenApp } from '../../../bench/evening/open-app';
import { keyOf } from '../../../mobile/lib/api/cache';
import { dataOf, repliesIn } from '../../../mobile/lib/api/reply-shapes';
import { StoredReplies } from '../../../mobile/lib/api/stored-replies';
import { batches } from '../../src/platform/collections';
import { newContext } from '../../src/platform/context';
import { Refusal } from '../../src/platform/errors';
import { runRoute } from '../../src/platform/http/route';

const asJson = (value) => JSON.parse(JSON.stringify(value));
export const idsIn = (value) => [...new Set(JSON.stringify(value).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g))];

/** Calls a route with no HTTP in between, since there are tens of thousands of calls. Undefined where it is refused. */
export async function callRoute({ services }, { token }, { method, path }, input) {
  const route = services.features
    .flatMap(({ routes }) => routes)
    .find(({ endpoint }) => endpoint.method === method && endpoint.path === path);
  const params = Object.fromEntries(paramNames(route.endpoint).map((name) => [name, input[name]]));
  const call = { token, address: 'test', params, input, readPhoto: async () => input.file };
  try {
    return asJson((await runRoute(newContext(services), route, call)) ?? {});
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** What a query with this key would hold after fetching its first page. */
async function fetchData(server, person, queryKey) {
  const [, path, , input] = queryKey;
  const limit = path === chatApi.messages.path ? limits.largestPage : input.limit;
  const reply = await callRoute(server, person, { method: 'GET', path }, { ...input, limit });
  return reply && dataOf(queryKey, [reply]);
}

/** No event tells of the disk and the mail queue, nor reaches someone who only has a join code. Their screens ask again. */
const UNANNOUNCED = [serverStatusApi.get, postApi.mailForecast, membershipApi.lookUpCode];
const READS = endpoints.filter((endpoint) => isCheckable(endpoint) && !UNANNOUNCED.includes(endpoint));

/** Every read that this person is given: each endpoint, under each of its `filters`, for each id that a reply names. */
export async function readEverything(server, person, filters) {
  const found = [];
  async function tryRead(endpoint, params) {
    for (const filter of filters[endpoint.path] ?? [endpoint.example ?? {}]) {
      const isPaged = endpoint !== chatApi.messages && 'cursor' in (endpoint.input.shape ?? {});
      const queryKey = keyOf(endpoint, { ...params, ...filter }, isPaged ? 'pages' : 'one');
      const data = await fetchData(server, person, queryKey);
      if (data) found.push({ queryKey, data, updatedAt: 0, contract: '' });
    }
  }
  const [plain, byId] = [false, true].map((has) => READS.filter(({ path }) => path.includes(':id') === has));
  for (const endpoint of plain) await tryRead(endpoint, {});
  const tried = new Set();
  for (let ids = idsIn(found); ids.length > 0; ids = idsIn(found).filter((id) => !tried.has(id)))
    for (const id of ids) {
      tried.add(id);
      for (const endpoint of byId) await tryRead(endpoint, { id });
    }
  return found;
}

export const unreadPaths = (found) =>
  READS.map(({ path }) => path).filter((path) => !found.some(({ queryKey }) => queryKey[1] === path));

/** Opens as many apps as it takes to hold these replies, each from a stored copy, with none of them on screen. */
export function openApps(server, person, replies, after, { catchesUp = true } = {}) {
  return Promise.all(
    [...batches(replies, limits.checkedReads)].map(async (some) => {
      const disk = new Map(some.map((stored) => [hashKey(stored.queryKey), JSON.stringify(stored)]));
      const app = new OpenApp(server.url, person.token, after);
      if (!catchesUp) app.socket.off('welcome');
      const welcomed = once(app.socket, 'welcome');
      const shelf = {
        readAll: async () => [...disk].map(([name, json]) => [name, JSON.parse(json)]),
        write: async (name, json) => void disk.set(name, json),
        remove: async (name) => void disk.delete(name),
        onChange() {},
      };
      await new StoredReplies({ cache: app.cache, shelf, after, contract: '', isRefusal: Boolean }).open();
      await welcomed;
      return Object.assign(app, { person, disk, keys: some.map(({ queryKey }) => queryKey) });
    }),
  );
}

/** By read: what the app has in memory, what it has stored, and what the server says now. A refused read has nothing. */
export async function compareWithServer(server, { person, cache, disk, keys }) {
  const [held, stored, fresh] = [{}, {}, {}];
  for (const queryKey of keys) {
    const name = `${person.name}: ${queryKey[1]} ${JSON.stringify(queryKey[3])}`;
    const replies = (data) => data && asJson(repliesIn(queryKey, data).map(({ reply }) => reply));
    held[name] = replies(cache.client.getQueryData(queryKey));
    stored[name] = replies(JSON.parse(disk.get(hashKey(queryKey)) ?? '{}').data);
    fresh[name] = replies(await fetchData(server, person, queryKey));
  }
  return { held, stored, fresh };
}
