/**
 * Corrects what an app holds after a change:
 *
 * - Whoever hears of a change names the replies that it could touch. Naming none means all of them.
 * - One request sends their fingerprints, and brings the new reply for each that differs.
 * - A reply that is not on screen is dropped if the server now refuses it, or if the request has no room for it.
 * - If the request fails, its replies stay in doubt until one succeeds. So does one that the server postpones.
 */
import { fingerprintOf, limits, readApi, type Read, type Reply, type Sent } from '@estate/contract';
import type { Query, QueryFilters } from '@tanstack/react-query';
import { isFetching, type ReplyCache } from '../api/cache';
import { byWorth, isInUse } from '../api/reply-rank';
import { dataOf, endpointOf, PAGES_KEPT, repliesIn, type HeldReply } from '../api/reply-shapes';
import type { After } from './live-app';

/** A request that takes longer may be hanging on a connection that has gone. */
const LONGEST_WAIT = 2000;
const RETRY_SPREAD = 30_000;
const POSTPONED_SPREAD = 5000;
/** With more reads than this, someone who is waiting gets what is on screen first, and the rest afterwards. */
const QUICK_READS = 30;

interface CheckedApp {
  cache: ReplyCache;
  after: After;
  request(
    endpoint: typeof readApi.check,
    input: Sent<typeof readApi.check>,
  ): Promise<Reply<typeof readApi.check>>;
}

interface Question {
  query: Query;
  held: HeldReply[];
  /** Tells whether the query has been written to since it was asked about. */
  updates: number;
}

/** A slow phone would take several frames to read all that it holds again. */
const fingerprints = new WeakMap<object, string>();

function describeReads({ query, held }: Question): Read[] {
  return held.map(({ input, reply }, at) => {
    const fingerprint = fingerprints.get(reply as object) ?? fingerprintOf(reply);
    fingerprints.set(reply as object, fingerprint);
    const given = Object.entries(input).filter(([, value]) => (value ?? '') !== '');
    return {
      path: query.queryKey[1] as string,
      input: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
      fingerprint,
      continues: at > 0 || undefined,
    };
  });
}

function questionAbout(query: Query): Question {
  const held = repliesIn(query.queryKey, query.state.data);
  return {
    query,
    held: isInUse(query) ? held : held.slice(0, PAGES_KEPT),
    updates: query.state.dataUpdateCount,
  };
}

const only = (query: Query): QueryFilters => ({ predicate: (each) => each === query });

export class ReplyChecker {
  private readonly doubted = new Set<Query>();
  private readonly awaited = new Set<Query>();
  private readonly underWay = new Set<Promise<unknown>>();
  private planned?: { spread: number; cancel(): void };

  constructor(private readonly app: CheckedApp) {}

  /** Checks these replies at a random moment within `spread` milliseconds. Calls that come meanwhile share the request. */
  checkSoon = (filters: QueryFilters = {}, spread = 0): void => {
    const queries = this.app.cache.client
      .getQueryCache()
      .findAll(filters)
      .filter(({ queryKey, state }) => endpointOf(queryKey) || state.error);
    for (const query of queries) {
      this.doubted.add(query);
      // Whoever opens such a screen meanwhile must not be shown the old answer as current.
      query.invalidate();
    }
    if (queries.length > 0) this.plan(spread);
  };

  /** For a write that is shown before it is stored, and that a check would undo on screen. */
  waitFor = (work: Promise<unknown>): void => {
    this.underWay.add(work);
    void Promise.allSettled([work]).then(() => this.underWay.delete(work));
  };

  private plan(spread: number): void {
    if (this.planned && this.planned.spread <= spread) return;
    // News for this person alone does not wait behind news for the whole estate.
    this.planned?.cancel();
    const cancel = this.app.after(Math.random() * spread, () => {
      void this.letRequestsEnd().then((haveEnded) => {
        if (this.planned?.cancel === cancel) this.planned = undefined;
        this.waitFor(this.ask(this.takeQuestions(haveEnded, spread === 0)));
      });
    });
    this.planned = { spread, cancel };
  }

  /** A fetch that is under way may have been answered before the change. Gives false if the wait ran out. */
  private letRequestsEnd(): Promise<boolean> {
    const fetches = [...this.doubted].filter(isFetching).map(({ promise }) => promise);
    return new Promise((resolve) => {
      const cancel = this.app.after(LONGEST_WAIT, () => resolve(false));
      void Promise.allSettled([...fetches, ...this.underWay]).then(() => {
        cancel();
        resolve(true);
      });
    });
  }

  private takeQuestions(haveRequestsEnded: boolean, isUrgent: boolean): Question[] {
    const queries = [...this.doubted].filter(this.app.cache.holds).sort(byWorth);
    this.doubted.clear();
    const questions: Question[] = [];
    let count = 0;
    for (const query of queries) {
      if (isFetching(query)) {
        this.checkAfterFetch(query, !haveRequestsEnded);
        continue;
      }
      const isWorthAsking = query.state.data !== undefined && (isInUse(query) || !query.meta?.transient);
      const question = isWorthAsking && endpointOf(query.queryKey) && questionAbout(query);
      if (question && count + question.held.length <= limits.checkedReads) {
        questions.push(question);
        count += question.held.length;
      } else this.refetchOrDrop(query);
    }
    const onScreen = questions.filter(({ query }) => isInUse(query));
    if (!isUrgent || count <= QUICK_READS || onScreen.length === 0) return questions;
    this.checkSoon({ predicate: (each) => !isInUse(each) && questions.some(({ query }) => query === each) });
    return onScreen;
  }

  /** A fetch that may be hanging is started again, but only once, since it may just be slow. */
  private checkAfterFetch(query: Query, mayHang: boolean): void {
    if (this.awaited.has(query)) return;
    this.awaited.add(query);
    if (mayHang) this.refetch(query);
    void Promise.allSettled([query.promise]).then(() => {
      this.awaited.delete(query);
      this.checkSoon(only(query));
    });
  }

  private async ask(questions: Question[]): Promise<void> {
    if (questions.length === 0) return;
    let answer: Reply<typeof readApi.check>;
    try {
      answer = await this.app.request(readApi.check, {
        reads: questions.flatMap(describeReads),
        withReplies: true,
      });
    } catch (error) {
      const queries = questions.map(({ query }) => query).filter(this.app.cache.holds);
      for (const query of queries) {
        this.doubted.add(query);
        this.refetch(query);
      }
      // Offline, the connection's return brings the next check.
      if (queries.length > 0 && (error as { code?: string }).code !== 'offline') this.plan(RETRY_SPREAD);
      return;
    }
    const { changed, replies = [], postponed } = answer;
    let at = 0;
    for (const question of questions) {
      const end = at + question.held.length;
      if (postponed?.includes(at)) this.checkSoon(only(question.query), POSTPONED_SPREAD);
      else this.correct(question, changed.slice(at, end), replies.slice(at, end));
      at = end;
    }
  }

  private correct({ query, held, updates }: Question, changed: boolean[], replies: unknown[]): void {
    if (!this.app.cache.holds(query)) return;
    // The answer may be older than what has been written since.
    if (query.state.dataUpdateCount !== updates || isFetching(query)) {
      if (changed.includes(true) || query.state.error) this.checkSoon(only(query));
      return;
    }
    const current = held.map(({ reply }, at) => (changed[at] ? replies[at] : reply));
    const refusedAt = current.indexOf(null);
    if (refusedAt === 0) return this.refetchOrDrop(query);
    // What is not on screen keeps its age, so that what was read last is also kept longest.
    query.setData(dataOf(query.queryKey, refusedAt < 0 ? current : current.slice(0, refusedAt)), {
      manual: true,
      updatedAt: isInUse(query) ? undefined : query.state.dataUpdatedAt,
    });
    if (this.doubted.has(query)) query.invalidate();
  }

  private refetch(query: Query): void {
    void this.app.cache.client.refetchQueries({ ...only(query), type: 'active' });
  }

  /** A screen learns why its reply is refused by fetching it. */
  private refetchOrDrop(query: Query): void {
    if (query.isActive()) this.refetch(query);
    else this.app.cache.client.getQueryCache().remove(query);
  }
}
