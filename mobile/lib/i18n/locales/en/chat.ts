export const chat = {
  empty: 'No messages yet',
  emptyBody: 'Contact a neighbour about a parking spot, and the chat will show here.',
  start: 'No messages yet. Say hello.',
  field: 'Write a message',
  send: 'Send message',
  sending: 'Sending…',
  notSent: 'Not sent',
  retry: 'Retry',
  aboutSpot: 'Spot {{label}}',
  unreadCount: '{{count}} unread',
  events: { joined: '{{name}} joined', left: '{{name}} left' },
} as const;
