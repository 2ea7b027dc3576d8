import { accountApi, chatApi, endpoints, loanApi, postApi } from '@estate/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { Transcript } from '@/lib/chat/transcript';
import { personalStorage } from '@/lib/session/personal-storage';
import { hasCode } from './http';
import { queryClient, type Pages } from './query-client';

const PAGES_KEPT = 3;
// Android cannot read back a stored value above 2 MB, and a character may take three bytes.
const MOST_CHARACTERS = 600_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Who I am, the feed and my loans must open offline, however much else was read since. */
function isEssential({ queryKey: [, path, , input] }: StoredQuery): boolean {
  const isUnfiltered = Object.values(input ?? {}).every((value) => value === undefined);
  return (
    isUnfiltered && [accountApi.me, postApi.list, loanApi.list].some((endpoint) => endpoint.path === path)
  );
}

function trim(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (query.queryKey[2] === 'pages') {
    const { pages, pageParams } = data as Pages<unknown>;
    data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  }
  // Whatever comes back from storage is shown at once, and fetched again.
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serialize(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = client.clientState.queries
    .map(trim)
    .sort(
      (a, b) =>
        Number(isEssential(b)) - Number(isEssential(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      if (room < MOST_CHARACTERS / 100) return false;
      const size = JSON.stringify(query).length;
      if (size <= room) room -= size;
      else return false;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** metro.config.js sets it. */
const buster = process.env.EXPO_PUBLIC_CONTRACT_HASH ?? '';

function repliesIn({ queryKey: [, path, shape], state: { data } }: StoredQuery): unknown[] {
  if (shape === 'pages') return (data as Pages<unknown>).pages;
  if (path !== chatApi.messages.path) return [data];
  const { messages, olderCursor } = data as Transcript;
  return [{ items: messages, nextCursor: olderCursor }];
}

function stillFits(query: StoredQuery): boolean {
  const output = endpoints.find(({ method, path }) => method === 'GET' && path === query.queryKey[1])?.output;
  return repliesIn(query).every((reply) => output?.safeParse(reply).success);
}

/** A new version of the app may first start with no signal, so it keeps each reply that it can still read. */
function deserialize(stored: string): PersistedClient {
  const client = JSON.parse(stored) as PersistedClient;
  if (client.buster === buster) return client;
  const queries = client.clientState.queries.filter(stillFits);
  return { ...client, buster, clientState: { queries, mutations: [] } };
}

const storage = { storage: personalStorage, key: 'cache', serialize, deserialize };

const options: Parameters<typeof persistQueryClientSave>[0] = {
  queryClient,
  persister: createAsyncStoragePersister(storage),
  buster,
  // A refetch that fails offline leaves good data behind an error.
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !meta?.transient && !hasCode(state.error, 'not_found'),
  },
};

let stopStoring = (): void => {};

export async function restoreCache(): Promise<void> {
  stopStoring();
  // The library removes a cache that it cannot read, and the app goes on without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  stopStoring = persistQueryClientSubscribe(options);
}

export function storeCacheNow(): Promise<void> {
  // The shared persister returns at once while it has a write waiting, and a phone may sleep before that.
  return persistQueryClientSave({ ...options, persister: createAsyncStoragePersister(storage) });
}

export async function forgetStoredCache(): Promise<void> {
  stopStoring();
  await options.persister.removeClient();
}
