import { endpoints, fingerprintOf, limits, readApi, type Method, type Read } from '@estate/contract';
import type { Query } from '@tanstack/react-query';
import { isFetching, type Pages } from '../api/cache';
import type { LiveApp } from './live-app';

/** A fetch that takes longer may be hanging on a connection that has gone, so it is started again. */
const LONGEST_WAIT_FOR_FETCHES = 2000;

function describeRead(path: string, input: object, reply: unknown): Read {
  const given = Object.entries(input).filter(([, value]) => (value ?? '') !== '');
  return {
    path,
    input: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
    fingerprint: fingerprintOf(reply),
  };
}

/** The requests behind a query's data. Data that is not a reply as it came never matches, and so is fetched. */
function readsBehind({ queryKey, state }: Query): Read[] {
  const [, path, shape, input] = queryKey as [string, string, string, object];
  if (shape !== 'pages') return [describeRead(path, input, state.data)];
  const { pages, pageParams } = state.data as Pages<unknown>;
  return pages.map((page, at) => describeRead(path, { ...input, cursor: pageParams[at] }, page));
}

const methodsOf = ({ queryKey: [, path] }: Query): Method[] =>
  endpoints.filter((endpoint) => endpoint.path === path).map(({ method }) => method);

const isRead = (query: Query): boolean => methodsOf(query).includes('GET');

/** A query that writes, as registering the device does, is repeated only if it has failed. */
const isDoneWriting = (query: Query): boolean =>
  query.state.status === 'success' && methodsOf(query).length > 0 && !isRead(query);

/** Those whose data the server would give again. If it cannot say, none. */
async function findUnchanged({ request }: LiveApp, queries: Query[]): Promise<Query[]> {
  const asked = queries.flatMap((query) => readsBehind(query).map((read) => ({ query, read })));
  if (asked.length === 0) return [];
  const reads = asked.slice(0, limits.checkedReads).map(({ read }) => read);
  const { changed } = await request(readApi.check, { reads }).catch(() => ({ changed: [] }));
  const outdated = new Set(asked.filter((_, at) => changed[at] !== false).map(({ query }) => query));
  return queries.filter((query) => !outdated.has(query));
}

function letFetchesEnd({ cache, after }: LiveApp): Promise<void> {
  const fetches = cache
    .find()
    .filter(isFetching)
    .map(({ promise }) => promise);
  return new Promise((resolve) => {
    const cancel = after(LONGEST_WAIT_FOR_FETCHES, resolve);
    void Promise.allSettled(fetches).then(cancel).then(resolve);
  });
}

/** Asks in one request whether anything on screen has changed, and fetches only that. The rest is marked stale. */
export async function catchUp(app: LiveApp): Promise<void> {
  const { client, find } = app.cache;
  await letFetchesEnd(app);
  void client.invalidateQueries({ refetchType: 'none' });
  const onScreen = find().filter((query) => query.isActive() && !isDoneWriting(query));
  const unchanged = await findUnchanged(
    app,
    onScreen.filter((query) => isRead(query) && !isFetching(query) && query.state.data !== undefined),
  );
  for (const query of onScreen) {
    if (!unchanged.includes(query)) app.refreshSoon([...query.queryKey]);
    // This also clears the error of a fetch that failed while the server was away.
    else if (!isFetching(query)) query.setData(query.state.data, { manual: true });
  }
}
