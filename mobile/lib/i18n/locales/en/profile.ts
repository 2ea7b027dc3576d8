export const profile = {
  home: '{{building}}, unit {{unit}}',
  signOutTitle: 'Sign out?',
  signOutBody: 'Drafts and unsent messages on this device will be erased.',
} as const;
