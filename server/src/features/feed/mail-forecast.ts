import { MINUTE, type postApi, type Received, type Reply } from '@estate/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/context';
import { countSpent, paceFor, PRIORITIES, roomFor } from '../../platform/mail/allowance';
import { isMailFailing } from '../../platform/mail/health';
import type { MailSettings } from '../../platform/settings';
import { addDays } from '../../platform/zone';
import { lanes } from '../../shared/mail/lanes';
import { reachableByMail } from '../../shared/mail/recipients';
import { membersOf } from './audience';

type Forecast = typeof postApi.mailForecast;

/** How many of an announcement's mails can go before the estate's midnight, beside the mail that already waits. */
async function roomToday({ db, now, estate: { zone } }: MemberContext, mail: MailSettings): Promise<number> {
  if (await isMailFailing(db)) return 0;
  const start = now + lanes.announcement.wait;
  const pace = paceFor('announcement', mail);
  const minutesLeft = Math.floor((zone.at(addDays(zone.dateAt(now), 1)) - start) / MINUTE);
  const room = Math.min(
    roomFor('announcement', await countSpent(db, now), mail),
    Math.floor(minutesLeft * pace),
  );
  const end = start + Math.ceil(room / pace) * MINUTE;

  // Usual mail has a quicker pace, and so goes in between. Daily and weekly mail goes only until this starts.
  const daily = PRIORITIES.indexOf('daily');
  const { beside, before } = await db
    .selectFrom('deliveries')
    .select(({ fn, eb }) => {
      const count = fn.countAll<number>();
      return [
        count.filterWhere(eb('priority', '<', daily).and('dueAt', '<=', end)).as('beside'),
        count.filterWhere(eb('priority', '>=', daily).and('dueAt', '<=', start)).as('before'),
      ];
    })
    .where('state', '=', sql.lit('waiting'))
    .executeTakeFirstOrThrow();
  return Math.max(0, room - beside - Math.min(before, Math.ceil(pace)));
}

export async function forecastMail(
  ctx: MemberContext,
  { buildingIds, authorId }: Received<Forecast>,
): Promise<Reply<Forecast>> {
  const { estate, userId, services } = ctx;
  if (!services.outbox.transport) return { forecast: null };
  const memberIds = buildingIds ? membersOf(estate, buildingIds) : [...estate.standings.keys()];
  const audience = memberIds.filter((id) => id !== userId && id !== authorId);
  const reachable = (await reachableByMail(ctx, audience, 'announcements')).length;
  const { mail } = services.settings;
  // The demo's own mailbox has no limit.
  const today = mail ? Math.min(reachable, await roomToday(ctx, mail)) : reachable;
  return { forecast: { audience: audience.length, today, later: reachable - today } };
}
