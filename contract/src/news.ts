// Each kind of news is declared here, once. The wording's types then ask for its headline and its mail's subject.

export const preferenceNames = ['posts', 'comments', 'mentions', 'messages', 'parking', 'events'] as const;
export type PreferenceName = (typeof preferenceNames)[number];

/** `all` stops every mail but a code, and leaves the other switches as they are. */
export const mailTopics = [
  'all',
  'parking',
  'announcements',
  'mentions',
  'comments',
  'messages',
  'events',
  'admin',
  'weekly',
] as const;
export type MailTopic = (typeof mailTopics)[number];

/** When a mail goes, and what shares it. */
export type MailLane = 'prompt' | 'announcement' | 'conversation' | 'daily' | 'admin';

export interface MailRule {
  lane: MailLane;
  topic: MailTopic;
  /**
   * What the preview is, where a mail may hold it: a name, or the start of a text that the whole estate can
   * read. A request's note may hold a plate, so it is neither.
   */
  quotes?: 'name' | 'text';
  /** It changes the reader's own plans or duties, so it goes even from someone since blocked or gone. */
  fromAnyone?: true;
  /** Still news when the time that it is about has passed. */
  outlastsWindow?: true;
  /** Of those who are told at once, only the first few get a mail. */
  mostMailed?: number;
  /** It is not mailed to someone who never heard the news of these kinds about the same item. */
  undoes?: readonly string[];
}

export interface NewsRule {
  /** The switch that silences its push. Null reaches everyone. */
  preference: PreferenceName | null;
  /** Null is never mailed, except as a headline in the weekly mail. */
  mail: MailRule | null;
  /** It stays on top of the inbox until it is answered, or its time is over. */
  awaitsAnswer: boolean;
  /** Of a post's unread news, the highest speaks for it. News of anything else has 0. */
  rank: number;
  /** Other kinds, which differ only in their wording. */
  variants?: readonly string[];
}

const quoting = { lane: 'conversation', quotes: 'text' } as const;
const mentioned = {
  preference: 'mentions',
  mail: { ...quoting, topic: 'mentions' },
  awaitsAnswer: false,
} as const;
const commented = {
  preference: 'comments',
  mail: { ...quoting, topic: 'comments' },
  awaitsAnswer: false,
} as const;
const unmailed = { mail: null, awaitsAnswer: false, rank: 0 } as const;
const ofAsk = { lane: 'prompt', topic: 'parking' } as const;
const ofSpot = { ...ofAsk, quotes: 'name' } as const;
const ofLoan = { ...ofSpot, fromAnyone: true } as const;
const parking = { ...unmailed, preference: 'parking' } as const;
const toAdmins = { lane: 'admin', topic: 'admin', fromAnyone: true } as const;

const declared = {
  announcement: {
    preference: null,
    mail: { lane: 'announcement', topic: 'announcements', quotes: 'text', fromAnyone: true },
    awaitsAnswer: false,
    rank: 7,
  },
  event_changed: {
    preference: 'events',
    mail: { ...quoting, topic: 'events', fromAnyone: true },
    awaitsAnswer: false,
    rank: 6,
    variants: ['event_cancelled'],
  },
  mention: { ...mentioned, rank: 5 },
  board_mention: { ...mentioned, rank: 4 },
  building_mention: { ...mentioned, mail: { ...mentioned.mail, lane: 'daily' }, rank: 3 },
  reply: { ...commented, rank: 2 },
  comment: { ...commented, rank: 1 },
  followed_comment: { ...commented, mail: { ...commented.mail, lane: 'daily' }, rank: 1 },
  post: { ...unmailed, preference: 'posts' },
  posting_paused: { ...unmailed, preference: null, mail: { lane: 'conversation', topic: 'announcements' } },
  // A message has no row in the inbox. The chat feature mails by what is unread in a conversation.
  message: { ...unmailed, preference: 'messages' },

  parking_asked: {
    ...parking,
    mail: ofSpot,
    awaitsAnswer: true,
    variants: ['parking_asked_weekly', 'parking_more_time'],
  },
  parking_proposed: { ...parking, mail: ofSpot, awaitsAnswer: true },
  parking_request_fits: { ...parking, mail: { ...ofAsk, mostMailed: 3 } },
  parking_offer_fits: { ...parking, mail: ofSpot },
  parking_gone: { ...parking, mail: ofSpot },
  parking_declined: {
    ...parking,
    mail: { ...ofAsk, fromAnyone: true },
    variants: ['parking_more_time_declined'],
  },
  parking_price_declined: { ...parking, mail: ofSpot },
  parking_accepted: {
    ...parking,
    mail: ofLoan,
    variants: ['parking_accepted_weekly', 'parking_more_time_granted'],
  },
  parking_booked: {
    ...parking,
    mail: ofLoan,
    variants: ['parking_booked_weekly', 'parking_more_time_booked'],
  },
  parking_cancelled: {
    ...parking,
    mail: { ...ofLoan, undoes: ['parking_booked', 'parking_booked_weekly'] },
    variants: ['parking_weeks_cancelled'],
  },
  parking_shortened: { ...parking, mail: { ...ofLoan, outlastsWindow: true } },
  parking_occupied: { ...parking, mail: ofLoan },
  parking_ended_early: parking,
  parking_starts_soon: { ...parking, variants: ['parking_ends_soon', 'parking_weekly_ending'] },
  parking_thanks: parking,
  parking_co_owner: { ...parking, mail: ofSpot },
  parking_owner_left: { ...parking, mail: ofLoan },
  parking_taken_off: { ...parking, variants: ['parking_spot_removed', 'parking_spot_released'] },
  parking_offer_removed: { ...parking, mail: ofLoan },
  parking_request_removed: { ...parking, mail: { ...ofAsk, fromAnyone: true } },

  booking_cancelled: {
    ...unmailed,
    preference: 'events',
    mail: { lane: 'prompt', topic: 'events', quotes: 'name', fromAnyone: true },
    variants: ['bookings_cancelled'],
  },
  vote_opened: { ...unmailed, preference: 'events', variants: ['vote_closed'] },
  made_admin: { ...unmailed, preference: 'events', mail: { ...toAdmins, lane: 'conversation' } },
  join_requested: {
    preference: 'events',
    mail: { ...toAdmins, quotes: 'name' },
    awaitsAnswer: true,
    rank: 0,
  },
  reported: { preference: 'events', mail: toAdmins, awaitsAnswer: true, rank: 0 },
} as const satisfies Record<string, NewsRule>;

type Declared = typeof declared;

/** The kinds, variants included, whose declaration has this shape. */
type KindsLike<Shape> = {
  [Kind in keyof Declared]: Declared[Kind] extends Shape
    ? Kind | (Declared[Kind] extends { variants: readonly (infer Variant)[] } ? Variant : never)
    : never;
}[keyof Declared];

export type NotificationKind = KindsLike<NewsRule>;
export type MailedKind = KindsLike<{ mail: MailRule }>;

export const newsRules = Object.fromEntries(
  Object.entries<NewsRule>(declared).flatMap(([kind, rule]) =>
    [kind, ...(rule.variants ?? [])].map((each) => [each, rule]),
  ),
) as Record<NotificationKind, NewsRule>;
