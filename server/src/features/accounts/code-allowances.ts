/**
 * Who gets a mailed code. docs/sign-in.md has the same rules as a table.
 *
 * - Someone who has asked too often is told how long to wait.
 * - Any other request takes a place in a share of the day's mail, if one is left, and gets a usual code.
 * - A member's address that gets no usual code gets a spare one, unless it holds one already.
 * - Only the day's first codes have six digits, which bounds the chance that any guess is right.
 *
 * The wait, the shares and the length of a code never depend on whose the address is. Otherwise a stranger
 * could learn who is a member from what the next request gets.
 */
import { DAY, HOUR, limits } from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import type { MailedCodeRow } from './tables';

export type Share = Exclude<MailedCodeRow['share'], 'none'>;

export interface AllowanceRequest extends Pick<MailedCodeRow, 'addressHash' | 'askerHash' | 'mails'> {
  purpose: 'signIn' | 'confirm';
  /** The share that the asker has a claim to. */
  share: Share;
  /** Whether an estate has approved the address's owner or, in confirming, whoever asks. */
  isMember: boolean;
}

export interface Allowance extends Pick<MailedCodeRow, 'share' | 'kind'> {
  digits: number;
  /** The milliseconds that the asker is told to wait, or 0. */
  wait: number;
}

type Codes = SelectQueryBuilder<Tables, 'mailedCodes', object>;

function codesOf({ db, now }: Tx, period: number, filter: Partial<MailedCodeRow> = {}): Codes {
  return db
    .selectFrom('mailedCodes')
    .where('createdAt', '>', now - period)
    .where((eb) => eb.and(filter));
}

async function count(codes: Codes): Promise<number> {
  return (await codes.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

/** A request that began after this one may have been stored before it. */
function timeLeft({ now }: Tx, createdAt: number, period: number): number {
  return period - Math.max(0, now - createdAt);
}

/** How long until the period holds fewer than `most` such codes. */
async function waitFor(
  tx: Tx,
  most: number,
  period: number,
  filter: Partial<MailedCodeRow>,
): Promise<number> {
  const last = await codesOf(tx, period, filter)
    .select('createdAt')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(most - 1)
    .executeTakeFirst();
  return last ? timeLeft(tx, last.createdAt, period) : 0;
}

/** A network's used codes are left out, since they would show its other users that the address has signed in. */
async function waitOfAsker(tx: Tx, { purpose, askerHash, addressHash }: AllowanceRequest): Promise<number> {
  const asked = purpose === 'signIn' ? { askerHash, addressHash, isUsed: 0 as const } : { askerHash };
  return Math.max(
    await waitFor(tx, limits.codesPerAskerHourly, HOUR, { ...asked, isUsed: 0 }),
    await waitFor(tx, limits.codesPerAskerDaily, DAY, asked),
  );
}

/** The demo sends nothing, so it has no allowance to share out. */
function mailsIn({ services }: Tx, percent: number): number {
  return Math.ceil(((services.settings.mail?.perDay ?? Infinity) * percent) / 100);
}

/** How long until the share has room for these mails. */
async function waitOfShare(tx: Tx, share: Share, mails: number): Promise<number> {
  if (share === 'member') return 0;
  const percent = share === 'invited' ? limits.invitedCodesPercent : limits.anyonesCodesPercent;
  const taken = await codesOf(tx, DAY, { share })
    .select(['mails', 'createdAt'])
    .orderBy('createdAt', 'desc')
    .execute();
  let room = mailsIn(tx, percent) - mails;
  for (const code of taken) {
    room -= code.mails;
    if (room < 0) return timeLeft(tx, code.createdAt, DAY);
  }
  return 0;
}

/** Someone who is invited may also use what is left of anyone's share. */
async function findPlace(tx: Tx, request: AllowanceRequest): Promise<Pick<Allowance, 'share' | 'wait'>> {
  const shares: Share[] = request.share === 'invited' ? ['invited', 'anyone'] : [request.share];
  let wait = Infinity;
  for (const share of shares) {
    wait = Math.min(wait, await waitOfShare(tx, share, request.mails));
    if (wait === 0) return { share, wait };
  }
  return { share: 'none', wait };
}

async function hasRoomForSpare(tx: Tx, addressHash: string): Promise<boolean> {
  const own = await codesOf(tx, DAY, { addressHash, kind: 'spare' })
    .select(['isUsed', 'expiresAt'])
    .execute();
  const inAll = await count(codesOf(tx, DAY, { kind: 'spare' }));
  return (
    own.length < limits.spareCodesPerAddressDaily &&
    own.every(({ isUsed, expiresAt }) => isUsed || expiresAt <= tx.now) &&
    inAll < mailsIn(tx, limits.spareCodesPercent)
  );
}

async function digitsOfUsualCode(tx: Tx): Promise<number> {
  const placed = await count(codesOf(tx, DAY).where('share', 'in', ['anyone', 'invited', 'member']));
  return placed < limits.shortCodesDaily ? limits.mailedCodeDigits : limits.longCodeDigits;
}

/** Call it inside `withCodesLocked`, and store the request in the same transaction. */
export async function allowanceFor(tx: Tx, request: AllowanceRequest): Promise<Allowance> {
  if (!tx.services.settings.rateLimits)
    return { share: 'none', kind: 'usual', digits: limits.mailedCodeDigits, wait: 0 };

  const askersWait = await waitOfAsker(tx, request);
  const { share, wait } = askersWait
    ? ({ share: 'none', wait: askersWait } as const)
    : await findPlace(tx, request);
  const digits = await digitsOfUsualCode(tx);
  if (request.purpose === 'confirm') return { share, kind: wait ? 'unsent' : 'usual', digits, wait };

  // Both counts are taken for any address, so that the time taken tells nothing.
  const { addressHash, isMember } = request;
  const toAddress = await count(codesOf(tx, DAY, { addressHash, kind: 'usual', share }));
  const hasSpare = await hasRoomForSpare(tx, addressHash);
  if (share !== 'none' && toAddress < limits.codesPerAddressDaily)
    return { share, kind: 'usual', digits, wait: 0 };
  // A spent share is no reason to refuse, since the address may be a member's.
  return {
    share,
    kind: isMember && hasSpare ? 'spare' : 'unsent',
    digits: limits.longCodeDigits,
    wait: askersWait,
  };
}
