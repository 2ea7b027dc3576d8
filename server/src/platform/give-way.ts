import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isTx, type Context } from './context';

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
