import { HOUR, type MailAllowance } from '@estate/contract';
import { sql } from 'kysely';
import { readMeta, writeMeta } from '../database/migrate';
import type { Db } from '../database/tables';
import type { MailSettings } from '../settings';
import { countSpent, PRIORITIES, roomFor } from './allowance';
import { ENDED_KEPT, EXPIRED, LONGEST_WAIT } from './deliveries';

type MailState = 'fine' | 'failing';

/** What the latest try showed of the mail server. A fault of one recipient shows nothing, and is not recorded. */
export const recordMailState = (db: Db, state: MailState): Promise<void> => writeMeta(db, 'mailState', state);

export async function readMailState(db: Db): Promise<MailState | 'untried'> {
  return ((await readMeta(db, 'mailState')) as MailState | undefined) ?? 'untried';
}

export const isMailFailing = async (db: Db): Promise<boolean> => (await readMailState(db)) === 'failing';

/** An announcement may fill the day. Only news that then waits this long shows that the mailbox is too small. */
const TOO_LONG_HELD = 24 * HOUR;

export async function describeAllowance(db: Db, mail: MailSettings, now: number): Promise<MailAllowance> {
  const used = await countSpent(db, now);
  const isWaiting = sql<boolean>`state = 'waiting' and ("dueAt" <= ${now} or error is not null)`;
  const isNews = sql<boolean>`priority < ${PRIORITIES.indexOf('weekly')}`;
  const isLate = sql<boolean>`${isWaiting} and tries = 0 and "expiresAt" < ${now + LONGEST_WAIT - TOO_LONG_HELD}`;
  const hasFailed = sql<boolean>`state = 'failed' and "triedAt" > ${now - ENDED_KEPT}`;
  const { starved, ...counts } = await db
    .selectFrom('deliveries')
    .select(({ fn, and, eb }) => {
      const count = fn.countAll<number>();
      const isGivenUp = and([hasFailed, eb('error', '=', EXPIRED)]);
      return [
        count.filterWhere(isWaiting).as('waiting'),
        count.filterWhere(isGivenUp).as('givenUp'),
        count.filterWhere(and([hasFailed, eb('error', '<>', EXPIRED)])).as('refused'),
        count.filterWhere(and([isNews, eb.or([isLate, isGivenUp.and('tries', '=', 0)])])).as('starved'),
      ];
    })
    .where('state', '<>', 'sent')
    .executeTakeFirstOrThrow();
  return {
    perDay: mail.perDay,
    used,
    ...counts,
    isTooSmall: starved > 0 || roomFor('urgent', used, mail) === 0,
  };
}
