import { setImmediate } from 'node:timers/promises';
import { limits } from '@estate/contract';
import pLimit from 'p-limit';
import { batches } from './collections';
import { isTx, type Context } from './context';
import { keepEncoded } from './http/json';

const inTurn = pLimit(1);

/**
 * SQLite answers without yielding, so long work waits here between its steps. Of all such work, one step
 * starts in each round of the event loop, and everyone else's requests come in between.
 */
export const giveWay = (): Promise<void> => inTurn(setImmediate);

const STEP_MILLISECONDS = 2;

/** For work that is usually short. The function returned gives way only after a whole step's time. */
export function pacing(ctx: Context): () => Promise<void> {
  let stepBegan = performance.now();
  return async () => {
    // Others may be waiting for the transaction to end.
    if (isTx(ctx) || performance.now() - stepBegan < STEP_MILLISECONDS) return;
    await giveWay();
    stepBegan = performance.now();
  };
}

/** Describes and encodes a large page in steps of the usual page's size. */
export async function inSteps<Row, Item extends object>(
  ctx: Context,
  rows: Row[],
  describe: (some: Row[]) => Promise<Item[]>,
): Promise<Item[]> {
  if (rows.length <= limits.pageSize) return describe(rows);
  const pace = pacing(ctx);
  const items: Item[] = [];
  for (const some of batches(rows, limits.pageSize)) {
    await pace();
    items.push(...(await describe(some)).map(keepEncoded));
  }
  return items;
}
