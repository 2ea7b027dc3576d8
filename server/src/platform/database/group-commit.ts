import { CompiledQuery } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './tables';

const LARGEST_GROUP = 64;

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const ROLLBACK = CompiledQuery.raw('rollback to one_write');
const RELEASE = CompiledQuery.raw('release one_write');

interface Write {
  work(tx: Db): Promise<unknown>;
  resolve(result: never): void;
  reject(error: unknown): void;
}

/** Runs one write so that its failure undoes no other. Returns how to answer it once the group is on disk. */
async function attempt(tx: Db, { work, resolve, reject }: Write): Promise<() => void> {
  await tx.executeQuery(SAVEPOINT);
  const answer = await work(tx).then(
    (result) => () => resolve(result as never),
    async (error: unknown) => {
      // On a full disk SQLite has rolled back the whole group, and the first error is the cause.
      await tx.executeQuery(ROLLBACK).catch(() => Promise.reject(error));
      return () => reject(error);
    },
  );
  await tx.executeQuery(RELEASE);
  return answer;
}

/**
 * SQLite has one writer, whose largest cost is the sync to disk. So writes that arrive in one turn of the
 * event loop share a commit. None is answered, or can be read, before that commit.
 */
export function groupCommits(db: Db): Engine['transaction'] {
  let gathering: Write[] | undefined;

  async function commit(group: Write[]): Promise<void> {
    if (gathering === group) gathering = undefined;
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (tx) => {
        for (const write of group) answers.push(await attempt(tx, write));
      });
    } catch (error) {
      return group.forEach(({ reject }) => reject(error));
    }
    for (const answer of answers) answer();
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (!gathering || gathering.length === LARGEST_GROUP) setImmediate(commit, (gathering = []));
      gathering.push({ work, resolve, reject });
    });
}
