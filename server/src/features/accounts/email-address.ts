// The caller's own address. No route shows it to anyone else.
import type { emailApi, Language, OwnEmail, Received } from '@estate/contract';
import { hashSecret, lockSession } from '../../platform/access/sessions';
import { transact, type Tx, type UserContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { queueMail, type MailKind } from '../../platform/mail/deliveries';
import { emitToUsers } from '../../platform/realtime/realtime';
import { publicUrlOf } from '../../platform/settings';
import { translators } from '../../platform/translation';
import type { Share } from './code-allowances';
import { EMAIL_SUBJECT } from './email-sign-in';
import { mailCode, refusalToWait, withCodesLocked, withMailedCode } from './mailed-codes';

export async function describeEmail({ db, userId, services }: UserContext): Promise<OwnEmail> {
  const { mail, mode, provider, emailSignIn } = services.settings;
  const { email = null, authSubject } = await db
    .selectFrom('users')
    .select(['email', 'authSubject'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const hasOtherWayIn = !authSubject?.startsWith(EMAIL_SUBJECT) && (mode === 'demo' || Boolean(provider));
  return {
    email,
    mail: mail ? 'on' : mode === 'demo' ? 'demo' : 'off',
    signsIn: emailSignIn,
    canRemove: email !== null && hasOtherWayIn,
  };
}

async function readLanguage({ db, userId }: UserContext): Promise<Language> {
  return (await db.selectFrom('users').select('language').where('id', '=', userId).executeTakeFirstOrThrow())
    .language;
}

/** An applicant has brought the join code already. */
async function readShare({ db, userId }: UserContext): Promise<Share> {
  const membership = await db
    .selectFrom('memberships')
    .select('status')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'active'])
    .executeTakeFirst();
  if (!membership) return 'anyone';
  return membership.status === 'active' ? 'member' : 'invited';
}

/** Whether another account has the address is told only to someone who proves the mailbox. */
export async function mailConfirmationCode(
  ctx: UserContext,
  { email }: Received<typeof emailApi.mailConfirmationCode>,
): Promise<void> {
  const { userId } = ctx;
  if (!ctx.services.outbox.transport) throw new Refusal('mail_off');
  const language = await readLanguage(ctx);
  const share = await readShare(ctx);
  // Replacing an address mails the old one too.
  const mails = (await describeEmail(ctx)).email ? 2 : 1;
  const request = { email, language, holder: userId, asker: userId, share, mails, userId };
  await withCodesLocked(ctx, async (tx) => {
    await lockSession(tx);
    const wait = await mailCode(tx, { ...request, purpose: 'confirm', isMember: share === 'member' });
    if (wait) throw refusalToWait(wait);
  });
}

/** The old mailbox is told, since whoever changed the address may have been using someone else's phone. */
export const addressChangedMail: MailKind<{ email: string; language: Language }> = {
  kind: 'address_changed',
  priority: 'usual',
  async compose({ services }, { email, language }) {
    const t = translators[language];
    const { host } = new URL(publicUrlOf(services.settings));
    return {
      to: email,
      language,
      subject: t('mail.addressChanged.subject'),
      paragraphs: [t('mail.addressChanged.body', { host }), t('mail.addressChanged.notYou')],
    };
  },
};

export function confirmEmail(ctx: UserContext, input: Received<typeof emailApi.confirm>): Promise<OwnEmail> {
  const { userId } = ctx;
  const { email } = input;
  return withMailedCode(ctx, { ...input, purpose: 'confirm', holder: userId, caller: userId }, async (tx) => {
    await lockSession(tx);
    const { email: old } = await describeEmail(tx);
    const owner = await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (owner && owner.id !== userId) throw new Refusal('email_taken');
    await tx.db.updateTable('users').set({ email }).where('id', '=', userId).execute();
    if (old && old !== email) {
      const payload = { email: old, language: await readLanguage(tx) };
      await queueMail(tx, addressChangedMail, [{ payload, userId }]);
    }
    emitToUsers(tx, [userId], 'changed', { topic: 'me' });
    return describeEmail(tx);
  });
}

export function removeEmail(ctx: UserContext): Promise<void> {
  return transact(ctx, async (tx) => {
    const { email, canRemove } = await describeEmail(tx);
    if (email && !canRemove) throw new Refusal('email_needed');
    await tx.db.updateTable('users').set({ email: null }).where('id', '=', tx.userId).execute();
    emitToUsers(tx, [tx.userId], 'changed', { topic: 'me' });
  });
}

/**
 * The rows stay without their hashes, so that deleting an account frees no place in a share. The address itself
 * goes last, with the rest of the user's row, since other features need it meanwhile.
 */
export async function eraseMailedCodes({ db }: Tx, userId: string): Promise<void> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('mailedCodes')
    .set({ addressHash: '', holderHash: '', askerHash: '', isUsed: 1 })
    .where((eb) => eb('askerHash', '=', hashSecret(userId)).or('addressHash', '=', hashSecret(email ?? '')))
    .execute();
}
