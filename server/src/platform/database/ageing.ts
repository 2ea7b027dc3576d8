import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Context } from '../context';
import { idBoundary } from '../ids';
import type { AnyTables } from './engine';
import type { Tables } from './tables';

const BATCH = 500;

/** Deletes the rows whose indexed id is from before `time`, in batches, so that requests are served between. */
export async function deleteOlderThan<Table extends keyof Tables>(
  { db }: Context,
  table: Table,
  idColumn: keyof Tables[Table] & string,
  time: number,
): Promise<void> {
  const anyTable = db.withTables<AnyTables>();
  const column: string = idColumn;
  const oldest = anyTable
    .selectFrom<string>(table)
    .select(column)
    .where(column, '<', idBoundary(time))
    .orderBy(column)
    .limit(BATCH);
  const deletion = anyTable.deleteFrom<string>(table).where(column, 'in', oldest);
  while ((await deletion.executeTakeFirstOrThrow()).numDeletedRows >= BATCH) await yieldToRequests();
}
