import type { MailedKind } from '../../news';

/** `quote` is a spot's label, a space's or an applicant's name, or the start of a post or comment. */
const subjects = {
  announcement: 'Important: {{quote}}',
  mention: '{{name}} mentioned you: {{quote}}',
  building_mention: '{{name}} mentioned your building: {{quote}}',
  board_mention: '{{name}} mentioned the board: {{quote}}',
  followed_comment: '{{name}} commented on a post that you follow: {{quote}}',
  event_changed: 'An event has changed: {{quote}}',
  event_cancelled: 'An event is cancelled: {{quoteAndWhen}}',
  posting_paused: 'An admin has paused your posting, {{when}}',
  reply: '{{name}} replied to you: {{quote}}',
  comment: '{{name}} commented on your post: {{quote}}',
  parking_asked: '{{name}} asks for {{quote}}, {{when}}',
  parking_asked_weekly: '{{name}} asks for {{quote}} every week, from {{when}}',
  parking_booked_weekly: '{{name}} booked {{quote}} every week, from {{when}}',
  parking_weeks_cancelled: '{{name}} cancelled several weeks of {{quote}}, from {{when}}',
  parking_more_time: '{{name}} asks for more time in {{quote}}, {{when}}',
  parking_more_time_granted: '{{name}} gives you more time in {{quote}}, {{when}}',
  parking_more_time_booked: '{{name}} booked more time in {{quote}}, {{when}}',
  parking_more_time_declined: '{{name}} cannot give you more time, {{when}}',
  parking_proposed: '{{name}} can lend you {{quote}} for a price, {{when}}',
  parking_shortened: '{{name}} shortened the loan of {{quote}} to {{when}}',
  parking_occupied: '{{name}} found {{quote}} occupied, {{when}}',
  parking_co_owner: '{{name}} shares {{quote}} with you',
  parking_owner_left: '{{name}} is no longer an owner of {{quote}}',
  parking_accepted: '{{name}} is lending you {{quote}}, {{when}}',
  parking_accepted_weekly: '{{name}} is lending you {{quote}} every week, from {{when}}',
  parking_booked: '{{name}} booked {{quote}}, {{when}}',
  parking_declined: '{{name}} cannot lend you the spot, {{when}}',
  parking_price_declined: '{{name}} declined your price for {{quote}}, {{when}}',
  parking_offer_removed: 'An admin withdrew your offer of {{quote}}, {{when}}',
  parking_request_removed: 'An admin withdrew your request for a spot, {{when}}',
  parking_gone: '{{quote}} is no longer available, {{when}}',
  parking_offer_fits: '{{name}} offers {{quote}} when you need a spot, {{when}}',
  parking_request_fits: '{{name}} needs a spot, {{when}}',
  parking_cancelled: '{{name}} cancelled the loan of {{quote}}, {{when}}',
  booking_cancelled: 'Your booking is cancelled: {{quote}}, {{when}}',
  bookings_cancelled: 'Your bookings are cancelled: {{quote}}, {{when}}',
  made_admin: 'You are now an admin of {{estate}}',
  join_requested: '{{quote}} asks to join {{estate}}',
  reported: '{{name}} made a report to the admins of {{estate}}',
} as const satisfies Record<MailedKind, string>;

/** Mail and its pages. */
export const mail = {
  subjects,
  message: '{{name}} sent you a message',
  several: '{{first}} (and {{count}} more)',
  andMore: 'And {{count}} more.',
  quoteAndWhen: '{{quote}}, {{when}}',
  quoted: '“{{quote}}”',
  open: 'Open in the app',
  reason: 'You get this mail as a resident of {{estate}}. Replies to it reach no neighbour.',
  unsubscribe: 'Unsubscribe',
  // The formats are Luxon's.
  time: {
    soon: 'ccc',
    later: 'ccc d LLL',
    sameDay: '{{day}} {{hours}}',
    days: '{{firstDay}} {{from}} – {{lastDay}} {{to}}',
  },
  code: {
    signIn: {
      subject: '{{code}} is your sign-in code',
      use: "Type this code at {{host}}, or in your estate's app, to sign in:",
    },
    confirm: {
      subject: '{{code}} is your confirmation code',
      use: "Type this code at {{host}}, or in your estate's app, to confirm this address:",
    },
    warning:
      'It works once, for {{minutes}} minutes. Never pass it on, not even to an admin. If you did not ask for it, you need do nothing.',
    spareWarning:
      'It works once, for a day, on any device. Keep this mail until then, since asking again may bring no other. Never pass the code on, not even to an admin.',
  },
  addressChanged: {
    subject: 'Your account has a new e-mail address',
    body: 'Your account at {{host}} now uses another address, and this one gets no more mail.',
    notYou: "If that was not you, ask whoever runs your estate's server to move the account back.",
  },
  approved: {
    subject: 'You are in: welcome to {{estate}}',
    body: 'An admin has approved your request to join {{estate}}. You can now read the feed, write to neighbours and borrow a parking spot.',
  },
  weekly: {
    subject: 'What you missed at {{estate}}',
    posts: 'New posts in the feed: {{count}}',
    post: '{{name}}: “{{quote}}”',
    notices: 'Unread notifications: {{count}}',
    messages: 'Unread messages: {{count}}',
  },
  unsubscribing: {
    title: 'Unsubscribe',
    which: 'The mail that brought you here is of this kind:',
    stopThese: 'Stop mail of this kind',
    stopAll: 'Stop all mail',
    stoppedThese: 'Mail of this kind is stopped',
    stoppedAll: 'All mail is stopped',
    stillComes:
      'Codes that you ask for still come by mail, and important announcements still come in the app.',
    settings: 'Open notification settings',
    stale: 'This link no longer works',
    staleBody:
      'It is incomplete, or its address has been changed or removed. You can switch mail off in the app.',
  },
  demo: {
    title: 'Mails of the demo',
    about:
      'The demo sends no mail. Here are the latest that it would have sent, newest first. Ask for a parking spot, leave the owner’s bell unread, and look again after 20 seconds. From 22:00 to 07:00 in the estate, most mail waits for the morning.',
    to: 'To {{address}}',
    none: 'No mail yet',
    refresh: 'Look again',
  },
} as const;
