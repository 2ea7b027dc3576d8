import { randomBytes } from 'node:crypto';
import type { Generated, Updateable } from 'kysely';
import { hashSecret, lockMembership } from '../../platform/access/sessions';
import { transact, type Context, type MemberContext, type Tx } from '../../platform/context';

interface MailStateRow {
  userId: string;
  /** Signs their unsubscribe links. It is made for their first mail. */
  secret: string | null;
  /** When they last had the app in front of them. Like the next three, it is 0 for never. */
  visitedAt: Generated<number>;
  weeklyAt: Generated<number>;
  adminMailAt: Generated<number>;
  dailyMailAt: Generated<number>;
}

declare module '../../platform/database/tables' {
  interface Tables {
    mailStates: MailStateRow;
  }
}

export async function setMailState(
  { db }: Tx,
  userIds: string[],
  state: Updateable<MailStateRow>,
): Promise<void> {
  await db
    .insertInto('mailStates')
    .values(userIds.map((userId) => ({ ...state, userId })))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(state))
    .execute();
}

/** Only the app knows this. An open socket, or a check in the background, does not show that anyone looked. */
export function recordVisit(ctx: MemberContext): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockMembership(tx);
    await setMailState(tx, [tx.userId], { visitedAt: tx.now });
  });
}

export async function makeSecret(ctx: Context, userId: string): Promise<string> {
  const { secret } = await transact(ctx, ({ db }) =>
    db
      .insertInto('mailStates')
      .values({ userId, secret: randomBytes(32).toString('base64url') })
      .onConflict((conflict) =>
        conflict
          .column('userId')
          .doUpdateSet((eb) => ({ secret: eb.fn.coalesce('mailStates.secret', 'excluded.secret') })),
      )
      .returning('secret')
      .$narrowType<{ secret: string }>()
      .executeTakeFirstOrThrow(),
  );
  return secret;
}

/** It depends on the address, so whoever has a former address cannot stop mail to the new one. */
export const unsubscribeKey = (secret: string, address: string): string => hashSecret(`${address} ${secret}`);
