/**
 * Codes that prove a mailbox, for signing in and for confirming an address.
 *
 * - A code is made when its mail is sent, and only its hash is stored.
 * - Only its holder can try it, so a stranger's guesses do not use up a member's tries.
 * - A code that is used goes. One that is not counts against the allowances below for a day.
 * - Six digits are safe only while an address gets few codes. Past that, a member's address gets a long
 *   code, which anyone may try and no guess can kill. So there is always a live code in their mailbox.
 */
import { randomInt } from 'node:crypto';
import { DAY, HOUR, limits, MINUTE, type Language } from '@estate/contract';
import { hashSecret } from '../../platform/access/sessions';
import { transact, type Context, type Tx } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { queueMail, type MailKind } from '../../platform/mail/deliveries';
import { publicUrlOf } from '../../platform/settings';
import { translators } from '../../platform/translation';
import type { MailedCodeRow } from './tables';

const LIFETIME = limits.mailedCodeMinutes * MINUTE;

export interface CodeClaim {
  email: string;
  purpose: 'signIn' | 'confirm';
  /** Who may try it: the app's secret for one sign-in, or the account that is confirming. */
  holder: string;
}

interface CodeRequest extends CodeClaim {
  /** The network or the account that asks. */
  asker: string;
  /** Whether an estate has approved the address's owner or, in confirming, whoever asks. */
  isMember: boolean;
  /** Whose account the mail goes with. */
  userId?: string;
  language: Language;
}

const holderHashOf = ({ purpose, holder }: CodeClaim): string => hashSecret(`${purpose} ${holder}`);
const codeHashOf = (id: string, code: string): string => hashSecret(`${id} ${code}`);

export const codeMail: MailKind<{ id: string } & Pick<CodeRequest, 'email' | 'purpose' | 'language'>> = {
  kind: 'code',
  priority: 'code',
  async compose({ db, now, services }, { id, email, purpose, language }) {
    const row = await db.selectFrom('mailedCodes').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row || row.createdAt <= now - LIFETIME) return null;
    const digits = row.kind === 'long' ? limits.longCodeDigits : limits.mailedCodeDigits;
    const code = String(randomInt(10 ** digits)).padStart(digits, '0');
    await db
      .updateTable('mailedCodes')
      .set({ codeHash: codeHashOf(id, code) })
      .where('id', '=', id)
      .execute();
    const t = translators[language];
    const { host } = new URL(publicUrlOf(services.settings));
    return {
      to: email,
      language,
      subject: t(`mail.code.${purpose}.subject`, { code }),
      paragraphs: [
        t(`mail.code.${purpose}.use`, { host }),
        code,
        t('mail.code.warning', { minutes: limits.mailedCodeMinutes }),
      ],
    };
  },
};

/** Issuing and using codes take turns behind this row, so that no count and no claim to an address is raced. */
async function lockCodes({ db }: Tx): Promise<void> {
  await db
    .insertInto('meta')
    .values({ name: 'mailedCodesLock', value: '' })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: '' }))
    .execute();
}

/** The kind of code that the allowances leave room for, if any. */
async function kindAllowed(tx: Tx, request: CodeRequest): Promise<MailedCodeRow['kind'] | undefined> {
  const { db, now } = tx;
  const { purpose, isMember } = request;
  const usual = isMember ? 'member' : 'stranger';
  if (!tx.services.settings.rateLimits) return usual;

  await lockCodes(tx);
  const [addressHash, askerHash] = [hashSecret(request.email), hashSecret(request.asker)];
  async function count(period: number, filter: Partial<MailedCodeRow>): Promise<number> {
    const { codes } = await db
      .selectFrom('mailedCodes')
      .select((eb) => eb.fn.countAll<number>().as('codes'))
      .where('createdAt', '>', now - period)
      .where((eb) => eb.and(filter))
      .executeTakeFirstOrThrow();
    return codes;
  }

  // The same counts are taken for a member and a stranger, so that the time taken tells nothing.
  const ofAsker = await count(HOUR, purpose === 'confirm' ? { askerHash } : { askerHash, addressHash });
  const addressIsSpent =
    ofAsker >= limits.codesPerAskerHourly ||
    (await count(DAY, { addressHash })) >= limits.codesPerAddressDaily;
  const strangersAreSpent = [
    (await count(HOUR, { kind: 'stranger', askerHash })) >= limits.strangerCodesPerAskerHourly,
    (await count(HOUR, { kind: 'stranger' })) >= limits.strangerCodesHourly,
  ].includes(true);
  const hasLongCode = (await count(LIFETIME, { addressHash, kind: 'long' })) > 0;

  if (!addressIsSpent) return isMember || !strangersAreSpent ? usual : undefined;
  return isMember && purpose === 'signIn' && !hasLongCode ? 'long' : undefined;
}

/** False where the allowances are spent, and nothing is sent. */
export function mailCode(ctx: Context, request: CodeRequest): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const kind = await kindAllowed(tx, request);
    if (!kind) return false;
    const { email, purpose, language, userId } = request;
    const id = newId(tx.now);
    await tx.db
      .insertInto('mailedCodes')
      .values({
        id,
        kind,
        addressHash: hashSecret(email),
        holderHash: holderHashOf(request),
        askerHash: hashSecret(request.asker),
        codeHash: '',
        tries: 0,
        createdAt: tx.now,
      })
      .execute();
    await queueMail(tx, codeMail, [{ payload: { id, email, purpose, language }, userId }]);
    return true;
  });
}

/** Uses up a right code in the transaction that runs `work`. Every other answer is the same refusal. */
export async function withMailedCode<Ctx extends Context, Result>(
  ctx: Ctx,
  { caller, code, ...claim }: CodeClaim & { caller: string; code: string },
  work: (tx: Ctx & Tx) => Promise<Result>,
): Promise<Result> {
  const { limiter } = ctx.services;
  await limiter.spend('mailedCodeGuess', caller);
  const [addressHash, holderHash] = [hashSecret(claim.email), holderHashOf(claim)];

  // The try is committed first, so that it counts although the guess is refused.
  const tried = await ctx.db
    .updateTable('mailedCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('addressHash', '=', addressHash)
    .where('createdAt', '>', ctx.now - LIFETIME)
    .where((eb) =>
      eb.or([
        eb('holderHash', '=', holderHash).and('tries', '<', limits.mailedCodeTries),
        ...(claim.purpose === 'signIn' ? [eb('kind', '=', 'long')] : []),
      ]),
    )
    .returning(['id', 'codeHash'])
    .execute();
  const right = tried.find(({ id, codeHash }) => codeHash === codeHashOf(id, code));
  if (!right) throw new Refusal('mailed_code_wrong');

  const result = await transact(ctx, async (tx) => {
    await lockCodes(tx);
    const used = await tx.db
      .deleteFrom('mailedCodes')
      .where(
        'id',
        'in',
        tried.map(({ id }) => id),
      )
      .returning('id')
      .execute();
    if (!used.some(({ id }) => id === right.id)) throw new Refusal('mailed_code_wrong');
    return work(tx);
  });
  await limiter.refund('mailedCodeGuess', caller);
  return result;
}

export async function sweepMailedCodes({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('mailedCodes')
    .where('createdAt', '<=', now - DAY)
    .execute();
}
