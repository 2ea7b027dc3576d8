import { headlines } from '@estate/contract';

// The wording is the contract's, since mail uses it too.
export const alerts = headlines;

export const inbox = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  empty: 'Nothing yet',
  emptyBody: 'Mentions, replies and parking news will show here.',
  unread: 'Unread',
} as const;
