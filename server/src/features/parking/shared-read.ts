import type { EstateContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { present } from './time';

const findLockCount = precompiled((db, { id }: { id: string }) =>
  db.selectFrom('estates').select('lockCount').where('id', '=', id),
);

/**
 * For a costly read of an estate's parking that every open app asks for. Parking changes only with the estate
 * locked, and counts in whole seconds. So callers in the same second, with no lock in between, share one result.
 */
export function sharedRead<Result>(
  read: (ctx: EstateContext) => Promise<Result>,
): (ctx: EstateContext) => Promise<Result> {
  const latest = new Map<string, { state: string; result: Promise<Result> }>();

  return async (ctx) => {
    const { id } = ctx.estate;
    const [estate] = await findLockCount(ctx, { id });
    const state = `${estate?.lockCount} ${present(ctx)}`;
    const known = latest.get(id);
    if (known?.state === state) return known.result;

    const result = read(ctx);
    latest.set(id, { state, result });
    result.catch(() => latest.delete(id));
    return result;
  };
}
