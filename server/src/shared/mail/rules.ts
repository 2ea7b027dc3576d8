import { HOUR, MINUTE, QUIET_HOURS, type MailTopic, type NotificationKind } from '@estate/contract';
import type { mail } from '@estate/contract/src/wording/en/mail';
import { addDays, minutesOf, type Zone } from '../../platform/zone';

const BRIEFLY = 20_000;

/** How long news waits to be read in the app first, and whether it shares a mail with other news. */
export const lanes = {
  prompt: { wait: BRIEFLY, gathers: false, priority: 'urgent' },
  announcement: { wait: BRIEFLY, gathers: false, priority: 'bulk' },
  conversation: { wait: 5 * MINUTE, gathers: true, priority: 'usual' },
  admin: { wait: 5 * MINUTE, gathers: true, priority: 'usual' },
} as const;

export type Lane = keyof typeof lanes;

export const ADMIN_MAIL_PAUSE = HOUR;

export interface MailRule {
  lane: Lane;
  topic: MailTopic;
  /**
   * What the notification's preview is, where a mail may hold it: a name, or the start of a text that the whole
   * estate can read. A request's note may hold a plate, so it is neither.
   */
  quotes?: 'name' | 'text';
  /** Still news when the time that it is about has passed. */
  outlastsWindow?: true;
}

const parking = { lane: 'prompt', topic: 'parking' } as const;
const spot = { ...parking, quotes: 'name' } as const;
const booking = { lane: 'prompt', topic: 'events', quotes: 'name' } as const;
const comment = { lane: 'conversation', topic: 'comments', quotes: 'text' } as const;

export type MailedKind = keyof typeof mail.subjects;

/** A kind with a subject in `mail.subjects` needs a rule. Null is never mailed, except as part of the weekly mail. */
export const mailRules: { [Kind in NotificationKind]: Kind extends MailedKind ? MailRule : null } = {
  post: null,
  mention: { ...comment, topic: 'mentions' },
  building_mention: { ...comment, topic: 'mentions' },
  board_mention: { ...comment, topic: 'mentions' },
  reply: comment,
  comment,
  followed_comment: comment,
  event_changed: { ...comment, topic: 'events' },
  event_cancelled: { ...comment, topic: 'events' },
  posting_paused: { lane: 'conversation', topic: 'announcements' },
  announcement: { lane: 'announcement', topic: 'announcements', quotes: 'text' },
  // A message has no row in the inbox. The chat feature mails by what is unread in a conversation.
  message: null,
  parking_asked: spot,
  parking_more_time: spot,
  parking_more_time_granted: spot,
  parking_more_time_booked: spot,
  parking_more_time_declined: parking,
  parking_proposed: spot,
  parking_shortened: { ...spot, outlastsWindow: true },
  parking_occupied: spot,
  parking_asked_weekly: spot,
  parking_booked_weekly: spot,
  parking_weeks_cancelled: spot,
  parking_spot_removed: null,
  parking_co_owner: spot,
  parking_owner_left: spot,
  parking_taken_off: null,
  parking_accepted: spot,
  parking_accepted_weekly: spot,
  parking_booked: spot,
  parking_declined: parking,
  parking_price_declined: spot,
  parking_offer_removed: spot,
  parking_request_removed: parking,
  parking_gone: spot,
  parking_offer_fits: spot,
  parking_request_fits: parking,
  parking_cancelled: spot,
  parking_ended_early: null,
  parking_starts_soon: null,
  parking_ends_soon: null,
  parking_weekly_ending: null,
  parking_spot_released: null,
  parking_thanks: null,
  booking_cancelled: booking,
  bookings_cancelled: booking,
  vote_opened: null,
  vote_closed: null,
  join_requested: { lane: 'admin', topic: 'admin', quotes: 'name' },
  reported: { lane: 'admin', topic: 'admin' },
};

const [QUIET_FROM, QUIET_UNTIL] = [minutesOf(QUIET_HOURS.from), minutesOf(QUIET_HOURS.until)];
const NEAR_START = 12 * HOUR;

/** The first moment from `instant` on at which mail may go. News of something that starts soon need not wait. */
export function afterQuietHours(zone: Zone, instant: number, startsAt = Infinity): number {
  const date = zone.dateAt(instant);
  const morning = zone.at(instant < zone.at(date, QUIET_FROM) ? date : addDays(date, 1), QUIET_UNTIL);
  return Math.max(instant, Math.min(morning, startsAt - NEAR_START));
}
