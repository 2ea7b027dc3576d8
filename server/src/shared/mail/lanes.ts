import { HOUR, MINUTE, QUIET_HOURS, type MailLane } from '@estate/contract';
import type { Priority } from '../../platform/mail/allowance';
import { addDays, minutesOf, type Zone } from '../../platform/zone';

const BRIEFLY = 20_000;

/** How long news waits to be read in the app first, and whether it shares a mail with other news. */
export const lanes = {
  prompt: { wait: BRIEFLY, gathers: false, priority: 'urgent' },
  announcement: { wait: BRIEFLY, gathers: false, priority: 'announcement' },
  conversation: { wait: 5 * MINUTE, gathers: true, priority: 'usual' },
  daily: { wait: 5 * MINUTE, gathers: true, priority: 'daily' },
  admin: { wait: 5 * MINUTE, gathers: true, priority: 'usual' },
} as const satisfies Record<MailLane, { wait: number; gathers: boolean; priority: Priority }>;

export const ADMIN_MAIL_PAUSE = HOUR;
export const NEAR_START = 12 * HOUR;

const [QUIET_FROM, QUIET_UNTIL] = [minutesOf(QUIET_HOURS.from), minutesOf(QUIET_HOURS.until)];
/** By then, most who open the app that day have read their news there. */
const DAILY_MAIL_AT = minutesOf('21:00');

/** The first moment from `instant` on at which mail may go. News of something that starts soon need not wait. */
export function afterQuietHours(zone: Zone, instant: number, startsAt = Infinity): number {
  const date = zone.dateAt(instant);
  const morning = zone.at(instant < zone.at(date, QUIET_FROM) ? date : addDays(date, 1), QUIET_UNTIL);
  return Math.max(instant, Math.min(morning, startsAt - NEAR_START));
}

/** The first time for the daily mail, from `instant` on. */
export function nextDailyMail(zone: Zone, instant: number): number {
  const date = zone.dateAt(instant);
  const today = zone.at(date, DAILY_MAIL_AT);
  return today >= instant ? today : zone.at(addDays(date, 1), DAILY_MAIL_AT);
}
