import { transact, type UserContext } from './context';
import { precompiled } from './database/precompiled';
import type { Tables } from './database/tables';
import { newId } from './ids';

// The update changes nothing. It is there so that a repeat returns the stored row.
const claim = precompiled((db, write: Tables['clientWrites']) =>
  db
    .insertInto('clientWrites')
    .values(write)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'clientId']).doUpdateSet({ kind: write.kind }),
    )
    .returning('resultId'),
);

/**
 * Runs `create` in a transaction and returns the id that it was given. If this user has sent the same
 * `clientId` for this kind before, it returns the first id and creates nothing.
 */
export function createOnce<Ctx extends UserContext>(
  ctx: Ctx,
  kind: string,
  clientId: string | undefined,
  create: (tx: Ctx, id: string) => Promise<unknown>,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const resultId = newId(tx.now);
    if (clientId !== undefined) {
      const [first] = await claim(tx, { userId: tx.userId, kind, clientId, resultId });
      if (first && first.resultId !== resultId) return first.resultId;
    }
    await create(tx, resultId);
    return resultId;
  });
}
