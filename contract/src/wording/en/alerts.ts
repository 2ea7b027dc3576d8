import type { PreferenceName } from '../../api/notifications';
import { headlines } from '../headlines';
import { mailWording } from '../mail';

// The wording is the contract's, since mail uses it too.
export const alerts = headlines;

export const inbox = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  empty: 'Nothing yet',
  emptyBody: 'Mentions, replies and parking news will show here.',
  unread: 'Unread',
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

export const switches = {
  channels: { app: 'In the app', mail: 'By mail' },
  app: appSwitches,
  mail: mailWording.topics,
  alwaysNotified: 'Important announcements always come in the app, whatever you switch off.',
  everyDevice: 'These switches hold on all your devices. The bell keeps its news whatever they say.',
  addAddress: 'Add an address',
  goesTo: 'Mail goes to {{email}}, and only about what you have not read in the app.',
  demoSendsNone: 'The demo sends nothing to {{email}}. Its mails are on a page that Profile links to.',
  quietHours:
    'From 22:00 to 07:00 mail waits for the morning, except for important announcements, and parking or a booking that starts within 12 hours.',
} as const;

export const demoMails = { title: mailWording.demo.title, hint: 'What residents would get by mail' } as const;
