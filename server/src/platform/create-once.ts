import type { CreateKind } from '@estate/contract';
import { transact, type Tx, type UserContext } from './context';
import { precompiled } from './database/precompiled';
import type { Tables } from './database/tables';
import { Refusal } from './errors';
import { newId } from './ids';

// The update changes nothing. It is there so that a repeat returns the stored row.
const claim = precompiled((db, write: Tables['clientWrites']) =>
  db
    .insertInto('clientWrites')
    .values(write)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'clientId']).doUpdateSet({ kind: write.kind }),
    )
    .returning(['resultId', 'cancelled']),
);

/** What `create` returns where an item that exists serves in place of a new one. */
export class Existing {
  constructor(readonly id: string) {}
}

/**
 * Runs `create` in a transaction and returns the id that it was given. If this user has sent the same
 * `clientId` for this kind before, it returns the first id and creates nothing.
 */
export function createOnce<Ctx extends UserContext>(
  ctx: Ctx,
  kind: CreateKind,
  clientId: string | undefined,
  create: (tx: Ctx & Tx, id: string) => Promise<unknown>,
): Promise<string> {
  return transact(ctx, async (tx) => {
    const resultId = newId(tx.now);
    if (clientId !== undefined) {
      const [first] = await claim(tx, { userId: tx.userId, kind, clientId, resultId, cancelled: 0 });
      if (first?.cancelled) throw new Refusal('write_cancelled');
      if (first && first.resultId !== resultId) return first.resultId;
    }
    const made = await create(tx, resultId);
    if (!(made instanceof Existing)) return resultId;
    if (clientId !== undefined)
      await tx.db
        .updateTable('clientWrites')
        .set({ resultId: made.id })
        .where((eb) => eb.and({ userId: tx.userId, kind, clientId }))
        .execute();
    return made.id;
  });
}

/** The id of what this `clientId` created. If there is none, a create that is still on its way will be refused. */
export function settleCreate(ctx: UserContext, kind: CreateKind, clientId: string): Promise<string | null> {
  return transact(ctx, async (tx) => {
    const [first] = await claim(tx, {
      userId: tx.userId,
      kind,
      clientId,
      resultId: newId(tx.now),
      cancelled: 1,
    });
    return first && !first.cancelled ? first.resultId : null;
  });
}
