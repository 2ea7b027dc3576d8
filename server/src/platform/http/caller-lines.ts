import { setImmediate as nextRound } from 'node:timers/promises';
import { limits } from '@estate/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../errors';

interface Line {
  /** The requests that wait, run, or have ended in this round of the event loop. */
  length: number;
  /** Both are made only for a caller with several requests, which few have. */
  running?: LimitFunction;
  starting?: LimitFunction;
}

/** A write that starts in one round is committed in the next, and must not share that commit with the whole line. */
async function twoRounds(): Promise<void> {
  await nextRound();
  await nextRound();
}

/**
 * Node takes every request that has arrived before it looks for more, so a hundred from one caller would all
 * run before anyone else's. Here a caller's first request runs at once. The others start in separate rounds of
 * the event loop, and only a few are under way, which leaves PostgreSQL's other connections free.
 */
export class CallerLines {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly longestLine: number) {}

  async run<Result>(who: string, work: (hasWaited: boolean) => Promise<Result>): Promise<Result> {
    const line = this.lines.get(who) ?? { length: 0 };
    if (line.length >= this.longestLine) throw new Refusal('too_fast');
    this.lines.set(who, line);
    try {
      if (++line.length === 1) return await work(false);
      line.running ??= pLimit(limits.requestsAtOnce - 1);
      return await line.running(async () => {
        await (line.starting ??= pLimit(1))(twoRounds);
        return work(true);
      });
    } finally {
      // On SQLite a read ends before the next request is seen, so it keeps its place until the round is over.
      setImmediate(() => {
        if (--line.length === 0) this.lines.delete(who);
      });
    }
  }
}
