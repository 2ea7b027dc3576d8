export const profile = {
  home: '{{building}}, unit {{unit}}',
  settings: 'Settings',
  account: 'Account',
  edit: 'Name and photo',
  name: 'Display name',
  nameHint: 'Neighbours see it on all that you write, old posts too.',
  choosePhoto: 'Choose a photo',
  removePhoto: 'Remove photo',
  notifications: 'Notification settings',
  theme: 'Theme',
  themes: { system: 'Same as the device', light: 'Light', dark: 'Dark' },
  blocked: 'Blocked neighbours',
  noBlocks: 'You have blocked no one',
  noBlocksBody: 'To block a neighbour, tap their name on a post.',
  unblockName: 'Unblock {{name}}',
  signOutTitle: 'Sign out?',
  signOutBody: 'Drafts and unsent messages on this device will be erased.',
  leave: {
    action: 'Leave the estate',
    title: 'Leave {{estate}}?',
    body: 'You lose access at once. Your listings and offers are withdrawn, and your coming loans and bookings cancelled. Your posts stay under your name. To come back you need an admin’s approval.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    body: 'This cannot be undone. Your name, profile photo, unit and number plates are erased. Your listings and offers are withdrawn, and your coming loans and bookings cancelled. Any posts, comments and messages stay, under “Former resident”. Your ballots stay counted, and until those votes close a coded mark stops you voting twice.',
  },
  closing: {
    action: 'Close the estate',
    title: 'You are the last member',
    body_one:
      'If you go, the estate closes and its join code stops working. {{count}} person is waiting to join, and will see in the app that their request has ended.',
    body_other:
      'If you go, the estate closes and its join code stops working. {{count}} people are waiting to join, and will see in the app that their requests have ended.',
  },
  handOver: {
    action: 'Choose an admin',
    title: 'You are the only admin',
    body: 'An estate needs an admin. Make someone else an admin first, and then you can go.',
  },
} as const;
