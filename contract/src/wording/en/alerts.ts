import type { MailTopic, NotificationKind, PreferenceName } from '../../news';

/** Each notification's headline, for the app and for mail. */
export const alerts = {
  post: '{{name}} posted',
  mention: '{{name}} mentioned you',
  building_mention: '{{name}} mentioned your building',
  board_mention: '{{name}} mentioned the board',
  reply: '{{name}} replied to you',
  comment: '{{name}} commented on your post',
  followed_comment: '{{name}} commented on a post that you follow',
  event_changed: 'An event that you are going to has changed',
  event_cancelled: 'An event that you are going to is cancelled',
  posting_paused: 'An admin has paused your posting',
  announcement: 'Important announcement',
  message: 'Message from {{name}}',
  parking_asked: '{{name}} asks for your spot',
  parking_more_time: '{{name}} asks for more time',
  parking_more_time_granted: '{{name}} gives you more time',
  parking_more_time_booked: '{{name}} booked more time',
  parking_more_time_declined: '{{name}} cannot give you more time',
  parking_proposed: '{{name}} can lend you a spot for a price',
  parking_shortened: '{{name}} shortened your loan',
  parking_occupied: '{{name}} found your spot occupied',
  parking_asked_weekly: '{{name}} asks for your spot every week',
  parking_booked_weekly: '{{name}} booked your spot every week',
  parking_weeks_cancelled: '{{name}} cancelled several weeks of the loan',
  parking_spot_removed: '{{name}} removed the spot that you shared',
  parking_co_owner: '{{name}} shares a spot with you',
  parking_taken_off: '{{name}} no longer shares the spot with you',
  parking_owner_left: '{{name}} is no longer an owner of your spot',
  parking_accepted: '{{name}} is lending you a spot',
  parking_accepted_weekly: '{{name}} is lending you a spot every week',
  parking_booked: '{{name}} booked your spot',
  parking_declined: '{{name}} cannot lend you the spot',
  parking_price_declined: '{{name}} declined your price',
  parking_offer_removed: 'An admin withdrew your parking offer',
  parking_request_removed: 'An admin withdrew your request for a spot',
  parking_gone: 'The spot has gone to someone else. See what else is free',
  parking_offer_fits: '{{name}} offers a spot when you need one',
  parking_request_fits: '{{name}} needs a spot',
  parking_cancelled: '{{name}} cancelled the loan',
  parking_ended_early: '{{name}} has left your spot early',
  parking_starts_soon: 'Your parking starts within an hour',
  parking_ends_soon: 'Your parking ends within half an hour',
  parking_weekly_ending: 'Your weekly offer runs out in 3 days',
  parking_spot_released: 'An admin released your claim to a spot',
  parking_thanks: '{{name}} says thank you',
  booking_cancelled: 'An admin cancelled your booking',
  bookings_cancelled: 'An admin cancelled your bookings',
  vote_opened: 'A vote is open',
  vote_closed: 'The results of a vote are in',
  made_admin: 'You are now an admin',
  join_requested: 'Someone asks to join',
  reported: '{{name}} made a report',
} as const satisfies Record<NotificationKind, string>;

export const inbox = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  empty: 'Nothing yet',
  emptyBody: 'Mentions, replies and parking news will show here.',
  unread: 'Unread',
  moreTimes: '{{when}} and {{count}} more',
  onPost: 'On “{{post}}”',
  awaitsAnswer: 'Waiting for your answer',
  commented_one: '{{name}} and {{count}} other commented',
  commented_other: '{{name}} and {{count}} others commented',
} as const;

const appSwitches = {
  posts: { label: 'Posts', hint: 'New posts in the feed' },
  comments: { label: 'Comments', hint: 'Comments on your posts, and replies to you' },
  mentions: { label: 'Mentions', hint: 'When someone @mentions you' },
  messages: { label: 'Messages', hint: 'Direct and group chats' },
  parking: { label: 'Parking', hint: 'Requests, loans and reminders' },
  events: { label: 'Events', hint: 'Votes, cancelled bookings and, for admins, join requests and reports' },
} as const satisfies Record<PreferenceName, { label: string; hint: string }>;

const mailSwitches = {
  all: { label: 'Send me mail', hint: 'When this is off, you get only the codes that you ask for' },
  parking: { label: 'Parking', hint: 'Requests, answers and cancellations, within a minute' },
  announcements: { label: 'Important announcements', hint: 'They always come in the app' },
  mentions: { label: 'Mentions', hint: 'If unread after 5 minutes. Those of your building come at 21:00' },
  comments: {
    label: 'Comments',
    hint: 'Replies if unread after 5 minutes, and posts that you follow at 21:00',
  },
  messages: { label: 'Messages', hint: 'Who wrote to you directly, but never what they wrote' },
  events: { label: 'Bookings and events', hint: 'When one of yours is cancelled or moved' },
  admin: { label: 'Join requests and reports', hint: 'At most one mail an hour' },
  weekly: { label: 'What you missed', hint: 'If you have not opened the app for a week' },
} as const satisfies Record<MailTopic, { label: string; hint: string }>;

export const switches = {
  channels: { app: 'In the app', mail: 'By mail' },
  app: appSwitches,
  mail: mailSwitches,
  alwaysNotified: 'Important announcements always come in the app, whatever you switch off.',
  everyDevice: 'These switches hold on all your devices. The bell keeps its news whatever they say.',
  addAddress: 'Add an address',
  goesTo: 'Mail goes to {{email}}, and only about what you have not read in the app.',
  demoSendsNone: 'The demo sends nothing to {{email}}. Its mails are on a page that Profile links to.',
  quietHours:
    'From {{from}} to {{until}} mail waits for the morning, except for important announcements, and parking or a booking that starts within 12 hours.',
} as const;

export const demoMails = { title: 'Mails of the demo', hint: 'What residents would get by mail' } as const;
