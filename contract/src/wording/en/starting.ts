export const firstSteps = {
  title: 'Get your estate going',
  hide: 'Hide these steps',
  invite: {
    label: 'Invite your neighbours',
    detail: 'Print a poster, or share a link',
    done: 'A neighbour has asked to join',
  },
  welcome: {
    label: 'Write a welcome',
    detail: 'It is the first thing that they will read',
    done: 'The Feed has its first post',
  },
  offer: {
    label: 'Offer a spot',
    detail: 'Show how lending works, if you have one',
    done: 'A spot has been offered',
  },
} as const;

export const poster = {
  print: 'Print a poster',
  lead: 'News, neighbourly help and parking spots to borrow',
  noCamera: 'Or open {{host}} and type this code:',
  scan: 'Scan the square with your phone’s camera.',
  ask: 'Sign in, and give your name, building and unit.',
  enter: 'An admin lets you in. Then say hello!',
} as const;
