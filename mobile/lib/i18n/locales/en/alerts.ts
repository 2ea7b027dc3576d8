import type { NotificationKind } from '@estate/contract';

export const alerts = {
  post: '{{name}} posted',
  mention: '{{name}} mentioned you',
  reply: '{{name}} replied to you',
  comment: '{{name}} commented on your post',
  announcement: 'Important announcement',
  message: 'Message from {{name}}',
  parking_asked: '{{name}} asks for your spot',
  parking_more_time: '{{name}} asks for more time',
  parking_accepted: '{{name}} is lending you a spot',
  parking_booked: '{{name}} booked your spot',
  parking_declined: '{{name}} cannot lend you the spot',
  parking_gone: 'The time you asked for has gone. See what else is free',
  parking_offer_fits: '{{name}} offers a spot when you need one',
  parking_request_fits: '{{name}} needs a spot when yours is free',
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
} as const satisfies Record<NotificationKind, string>;

export const inbox = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  empty: 'Nothing yet',
  emptyBody: 'Mentions, replies and parking news will show here.',
  unread: 'Unread',
} as const;
