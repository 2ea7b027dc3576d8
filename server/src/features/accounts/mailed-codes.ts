/**
 * Codes that prove a mailbox, for signing in and for confirming an address.
 *
 * - Every request has a row for a day, whether or not a mail goes, and `code-allowances.ts` counts them.
 * - Only its holder can try a usual code, so a stranger's guesses do not use up a member's tries.
 * - A spare code is long and lasts a day. Anyone may try it, and no guess ends it, so it serves a member
 *   even when a stranger has asked for it.
 */
import { randomBytes } from 'node:crypto';
import { DAY, HOUR, limits, MINUTE, type Language } from '@estate/contract';
import pLimit from 'p-limit';
import { hashSecret } from '../../platform/access/sessions';
import { transact, type Context, type Tx } from '../../platform/context';
import { writeMeta } from '../../platform/database/migrate';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { countSpent, roomFor } from '../../platform/mail/allowance';
import { queueMail } from '../../platform/mail/deliveries';
import { isMailFailing } from '../../platform/mail/health';
import { allowanceFor, type AllowanceRequest } from './code-allowances';
import { codeFrom, codeMail, newcomerCodeMail } from './code-mail';

const LIFETIME = limits.mailedCodeMinutes * MINUTE;

export interface CodeClaim extends Pick<AllowanceRequest, 'purpose'> {
  email: string;
  /** Who may try it: the app's secret for one sign-in, or the account that is confirming. */
  holder: string;
}

interface CodeRequest extends CodeClaim, Pick<AllowanceRequest, 'share' | 'isMember' | 'mails'> {
  /** The network or the account that asks. */
  asker: string;
  /** Whose account the mail goes with. */
  userId?: string;
  language: Language;
}

const holderHashOf = ({ purpose, holder }: CodeClaim): string => hashSecret(`${purpose} ${holder}`);
const codeHashOf = (id: string, code: string): string => hashSecret(`${id} ${code}`);

/** A crowd waits here, since waiting for the lock would take every connection to the database. */
const inLine = pLimit(2);

/** Issuing and using codes take turns behind one row, so that no count and no claim to an address is raced. */
export function withCodesLocked<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx & Tx) => Promise<Result>,
): Promise<Result> {
  return inLine(() =>
    transact(ctx, async (tx) => {
      await writeMeta(tx.db, 'mailedCodesLock', '');
      return work(tx);
    }),
  );
}

function refusalToWait(wait: number): Refusal {
  return wait > HOUR
    ? new Refusal('too_many_codes_today', { values: { hours: Math.ceil(wait / HOUR) } })
    : new Refusal('too_many_codes', { values: { minutes: Math.ceil(wait / MINUTE) } });
}

async function isMailHeldUp({ db, now, services }: Tx): Promise<boolean> {
  return (
    (await isMailFailing(db)) || roomFor('code', await countSpent(db, now), services.settings.mail) === 0
  );
}

/**
 * Call it inside `withCodesLocked`, and throw what it returns after the commit. A code may go despite that: a
 * spare one, or one that finds the mail server working again. It writes a row and a delivery even where no mail
 * is to go, so that the time taken tells nothing of the address.
 */
export async function mailCode(tx: Tx, request: CodeRequest): Promise<Refusal | undefined> {
  const { email, purpose, language, userId } = request;
  const [addressHash, askerHash] = [hashSecret(email), hashSecret(request.asker)];
  const { share, kind, digits, wait } = await allowanceFor(tx, { ...request, addressHash, askerHash });
  const id = newId(tx.now);
  const seed = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('mailedCodes')
    .values({
      id,
      addressHash,
      holderHash: holderHashOf(request),
      askerHash: wait ? '' : askerHash,
      share,
      mails: request.mails,
      kind,
      codeHash: codeHashOf(id, codeFrom(seed, digits)),
      tries: 0,
      isUsed: 0,
      createdAt: tx.now,
      expiresAt: tx.now + (kind === 'spare' ? DAY : LIFETIME),
    })
    .execute();
  const isSent = kind !== 'unsent';
  const payload = { id, email, purpose, language, digits, seed: isSent ? seed : undefined };
  // A delivery that sends nothing must not wait for room in the day's mail.
  await queueMail(tx, isSent && !request.isMember ? newcomerCodeMail : codeMail, [{ payload, userId }]);
  if (wait) return refusalToWait(wait);
  return (await isMailHeldUp(tx)) ? new Refusal('mail_failing') : undefined;
}

/** Counts a try against the holder's codes, and returns the codes that it may be. */
async function takeTry({ db, now }: Context, claim: CodeClaim): Promise<{ id: string; codeHash: string }[]> {
  const live = { addressHash: hashSecret(claim.email), isUsed: 0 } as const;
  // Codes that were never sent count the try too, so that any address takes the same time.
  const held = await db
    .updateTable('mailedCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where((eb) => eb.and({ ...live, holderHash: holderHashOf(claim) }))
    .where('createdAt', '>', now - LIFETIME)
    .where('tries', '<', limits.mailedCodeTries)
    .returning(['id', 'codeHash', 'kind'])
    .execute();
  const usual = held.filter(({ kind }) => kind === 'usual');
  if (claim.purpose === 'confirm') return usual;
  const spare = await db
    .selectFrom('mailedCodes')
    .select(['id', 'codeHash'])
    .where((eb) => eb.and({ ...live, kind: 'spare' }))
    .where('expiresAt', '>', now)
    .execute();
  return [...usual, ...spare];
}

/** Uses up a right code in the transaction that runs `work`. Every other answer is the same refusal. */
export async function withMailedCode<Ctx extends Context, Result>(
  ctx: Ctx,
  { caller, code, ...claim }: CodeClaim & { caller: string; code: string },
  work: (tx: Ctx & Tx) => Promise<Result>,
): Promise<Result> {
  // The try is committed first, so that it counts although the guess is refused.
  const found = await ctx.services.limiter.guess('mailedCodeGuess', caller, async () => {
    const tried = await takeTry(ctx, claim);
    const right = tried.find(({ id, codeHash }) => codeHash === codeHashOf(id, code));
    return right && { rightId: right.id, triedIds: tried.map(({ id }) => id) };
  });
  if (!found) throw new Refusal('mailed_code_wrong');

  return withCodesLocked(ctx, async (tx) => {
    const used = await tx.db
      .updateTable('mailedCodes')
      .set({ isUsed: 1 })
      .where('id', 'in', found.triedIds)
      .where('isUsed', '=', 0)
      .returning('id')
      .execute();
    if (!used.some(({ id }) => id === found.rightId)) throw new Refusal('mailed_code_wrong');
    return work(tx);
  });
}

export async function sweepMailedCodes({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('mailedCodes')
    .where('createdAt', '<=', now - DAY)
    .execute();
}
