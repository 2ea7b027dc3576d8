import { matchLanguage, type emailApi, type Received, type Reply } from '@estate/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { networkOf } from '../../platform/http/client-address';
import type { Call } from '../../platform/http/route';
import { newId } from '../../platform/ids';
import { startSession } from './devices';
import { findInvitingEstate } from './invitations';
import { mailCode, refusalToWait, withCodesLocked, withMailedCode } from './mailed-codes';

/** Begins the subject of an account that no provider knows. A provider's subjects begin with its address. */
export const EMAIL_SUBJECT = 'email ';

function requireEmailSignIn({ services }: Context): void {
  if (!services.settings.emailSignIn) throw new Refusal('email_sign_in_off');
}

/**
 * The answer is the same whether the address is known, and whether a mail goes. A wrong join code counts as
 * none, so that an old poster stops no member.
 */
export async function mailSignInCode(
  ctx: Context,
  { email, language = '', attempt = '', joinCode }: Received<typeof emailApi.mailSignInCode>,
  { address }: Call,
): Promise<void> {
  requireEmailSignIn(ctx);
  const share = joinCode && (await findInvitingEstate(ctx, joinCode, address)) ? 'invited' : 'anyone';
  const owner = await ctx.db
    .selectFrom('users')
    .leftJoin('memberships', (join) => join.onRef('userId', '=', 'users.id').on('status', '=', 'active'))
    .select(['users.id', 'estateId', 'language'])
    .where('email', '=', email)
    .executeTakeFirst();
  const wait = await withCodesLocked(ctx, (tx) =>
    mailCode(tx, {
      email,
      purpose: 'signIn',
      holder: attempt,
      // Someone who has asked in vain without the join code starts afresh with it.
      asker: `${networkOf(address)} ${share}`,
      share,
      mails: 1,
      isMember: Boolean(owner?.estateId),
      userId: owner?.id,
      language: matchLanguage([language, owner?.language ?? '']),
    }),
  );
  // The refusal follows the commit, so that a member gets a spare code when someone on her network has asked.
  if (wait) throw refusalToWait(wait);
}

export async function signInByCode(
  ctx: Context,
  { email, code, attempt = '', device }: Received<typeof emailApi.signIn>,
  { address }: Call,
): Promise<Reply<typeof emailApi.signIn>> {
  requireEmailSignIn(ctx);
  const guess = { email, code, purpose: 'signIn', holder: attempt, caller: networkOf(address) } as const;
  return withMailedCode(ctx, guess, async (tx) => {
    const id = newId(tx.now);
    const user = await tx.db
      .insertInto('users')
      .values({
        id,
        authSubject: EMAIL_SUBJECT + id,
        email,
        displayName: '',
        photoUrl: null,
        createdAt: tx.now,
      })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'displayName', 'photoUrl'])
      .executeTakeFirstOrThrow();
    return { token: await startSession(tx, user.id, device), user };
  });
}
