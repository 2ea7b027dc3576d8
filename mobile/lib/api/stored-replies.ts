// The device's copy of the cache. Each reply is stored by itself, and follows its query: it is written when that
// changes, and removed when that is dropped or refused.
import type { Query, QueryKey } from '@tanstack/react-query';
import type { After } from '../live/live-app';
import type { Shelf } from '../session/shelf';
import type { ReplyCache } from './cache';
import { byWorth, isInUse } from './reply-rank';
import { dataOf, endpointOf, PAGES_KEPT, repliesIn } from './reply-shapes';

/** Browsers and Android give an app about 5 MB, a character may take three bytes, and drafts need room too. */
const MOST_CHARACTERS = 600_000;
/** Changes that come together share one write. */
const WRITE_DELAY = 100;

export interface StoredReply {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  /** The hash of the contract that it was received under. */
  contract: string;
}

interface StoringApp {
  cache: ReplyCache;
  shelf: Shelf<StoredReply>;
  after: After;
  contract: string;
  /** A fetch that fails offline leaves good data behind its error. One that is refused does not. */
  isRefusal(error: unknown): boolean;
}

interface Copy {
  /** The query's data that it was made from. */
  data: unknown;
  size: number;
  isStored: boolean;
}

function serialize({ queryKey, state }: Query, contract: string): string {
  const replies = repliesIn(queryKey, state.data).slice(0, PAGES_KEPT);
  const data = dataOf(
    queryKey,
    replies.map(({ reply }) => reply),
  );
  return JSON.stringify({ queryKey, data, updatedAt: state.dataUpdatedAt, contract } satisfies StoredReply);
}

export class StoredReplies {
  /** By the query's hash. */
  private readonly copies = new Map<string, Copy>();
  private stopFollowing?: () => void;
  private cancelWrite?: () => void;

  constructor(private readonly app: StoringApp) {
    app.shelf.onChange((hash, stored) => this.takeFromOtherTab(hash, stored));
  }

  /** Fills the cache from the device, and stores its changes from then on. */
  async open(): Promise<void> {
    this.close();
    const { cache, shelf, after, isRefusal } = this.app;
    const writeSoon = (): void => void (this.cancelWrite ??= after(WRITE_DELAY, () => void this.writeNow()));
    const following = (this.stopFollowing = cache.client.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'observerRemoved' && isRefusal(query.state.error) && !isInUse(query))
        cache.client.getQueryCache().remove(query);
      if (type === 'updated' || type === 'removed') writeSoon();
    }));
    // The app goes on without a copy that it cannot read.
    const found = await shelf.readAll().catch(() => []);
    if (this.stopFollowing !== following) return;
    for (const [hash, stored] of found) {
      if (!this.isReadable(stored)) void shelf.remove(hash);
      else if (cache.client.getQueryData(stored.queryKey) === undefined) this.restore(hash, stored);
    }
    writeSoon();
  }

  close(): void {
    this.stopFollowing?.();
    this.cancelWrite?.();
    this.stopFollowing = this.cancelWrite = undefined;
    this.copies.clear();
  }

  async writeNow(): Promise<void> {
    if (!this.stopFollowing) return;
    this.cancelWrite?.();
    this.cancelWrite = undefined;
    const { cache, shelf, contract } = this.app;
    const unwanted = new Map(this.copies);
    const changed = new Map<string, string>();
    this.copies.clear();
    let room = MOST_CHARACTERS;
    for (const query of cache.find().filter(this.isWorthStoring).sort(byWorth)) {
      const { queryHash: hash, state } = query;
      const before = unwanted.get(hash);
      const known = before?.data === state.data ? before : undefined;
      const json = known ? undefined : serialize(query, contract);
      const size = known?.size ?? json?.length ?? 0;
      this.copies.set(hash, { data: state.data, size, isStored: size <= room });
      if (size > room) continue;
      room -= size;
      unwanted.delete(hash);
      if (!known?.isStored) changed.set(hash, json ?? serialize(query, contract));
    }
    await Promise.all([
      ...[...unwanted].filter(([, { isStored }]) => isStored).map(([hash]) => shelf.remove(hash)),
      // On a full device, no copy is better than an outdated one.
      ...[...changed].map(([hash, json]) => shelf.write(hash, json).catch(() => shelf.remove(hash))),
    ]);
  }

  private isWorthStoring = ({ queryKey, meta, state }: Query): boolean =>
    Boolean(endpointOf(queryKey)) &&
    !meta?.transient &&
    state.data !== undefined &&
    !this.app.isRefusal(state.error);

  /** A new version of the app may first start with no signal, so it keeps each reply that it can still read. */
  private isReadable({ queryKey, data, contract }: StoredReply): boolean {
    if (contract === this.app.contract) return true;
    const output = endpointOf(queryKey)?.output;
    return (
      Boolean(output) && repliesIn(queryKey, data).every(({ reply }) => output?.safeParse(reply).success)
    );
  }

  /** It is shown at once, and fetched again when a screen opens on it. */
  private restore(hash: string, stored: StoredReply): void {
    const { client } = this.app.cache;
    const data = client.setQueryData(stored.queryKey, stored.data, { updatedAt: stored.updatedAt });
    client.getQueryCache().get(hash)?.invalidate();
    // One from another version is written again, so that it is read through its schema only once.
    const source = stored.contract === this.app.contract ? data : undefined;
    this.copies.set(hash, { data: source, size: JSON.stringify(stored).length, isStored: true });
  }

  /** What is on screen is this tab's own to keep current, and may have more pages than are stored. */
  private takeFromOtherTab(hash: string, stored: StoredReply | undefined): void {
    const queries = this.app.cache.client.getQueryCache();
    const query = queries.get(hash);
    if (!this.stopFollowing) return;
    if (!stored) {
      this.copies.delete(hash);
      if (query && !isInUse(query)) queries.remove(query);
    } else if (stored.contract === this.app.contract && !(query?.state.data && isInUse(query))) {
      this.restore(hash, stored);
    }
  }
}
