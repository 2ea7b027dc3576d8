import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type Database from 'better-sqlite3';
import type { Scrubber } from './engine';
import type { Db } from './tables';

const INDEX_PAGES_PER_STEP = 250;

export function sqliteScrubber(database: Database.Database, db: Db): Scrubber {
  /** Waits for the one connection, so that `work` is never inside a request's transaction. */
  const inTurn = <Result>(work: () => Result): Promise<Result> => db.connection().execute(async () => work());
  const numberFrom = (query: string): number => Number(database.prepare(query).pluck().get());

  function withPragma(name: string, value: string | number, statement: string): void {
    const usual = database.pragma(name, { simple: true });
    database.pragma(`${name} = ${value}`);
    try {
      database.exec(statement);
    } finally {
      database.pragma(`${name} = ${usual}`);
    }
  }

  /** A negative count starts a merge of every segment. Each page written is a change, so fewer mean it is done. */
  function mergeIsUnfinished(pages: number): boolean {
    const before = numberFrom('select total_changes()');
    database.exec(`insert into index_words (index_words, rank) values ('merge', ${pages})`);
    return numberFrom('select total_changes()') - before >= Math.abs(pages);
  }

  return {
    // FTS5's own secure-delete would rewrite a page for each word, inside the request that removes it.
    async purgeIndex(signal) {
      const latest = await inTurn(() => numberFrom('select coalesce(max(number), 0) from index_removals'));
      if (latest === 0) return 0;
      let steps = 1;
      while (
        await inTurn(() => mergeIsUnfinished(steps === 1 ? -INDEX_PAGES_PER_STEP : INDEX_PAGES_PER_STEP))
      ) {
        await yieldToRequests();
        if (signal.aborted) return steps;
        steps++;
      }
      await inTurn(() => database.prepare('delete from index_removals where number <= ?').run(latest));
      return steps;
    },
    // Waiting for a backup's read to end would stop the whole server.
    emptyLog: () => inTurn(() => withPragma('busy_timeout', 0, 'pragma wal_checkpoint(truncate)')),
    // The new file is built in the temporary store, and may not fit in memory.
    rewrite: () => inTurn(() => withPragma('temp_store', 'file', 'vacuum')),
  };
}
