export const email = {
  address: 'E-mail address',
  newAddress: 'New address',
  private: 'No neighbour or admin sees it.',
  signInHint: 'You get a code by mail, so there is no password. No neighbour or admin sees your address.',
  orByMail: 'Or sign in by e-mail',
  sendCode: 'Send me a code',
  codeSent: 'Look for a mail at {{email}}. The code is in its subject.',
  code: 'Code',
  codeHint: 'It works for {{minutes}} minutes. If no mail comes, look in your spam folder.',
  redeem: { signIn: 'Sign in with the code', confirm: 'Confirm address' },
  resend: 'Send a new code',
  resent: 'Look for a new mail',
  noMail: {
    title: 'No mail?',
    useLatest:
      'Check the address. If you have had a code today, try the latest one: its mail says how long it works.',
    bringJoinCode:
      'On a busy day, codes go only to those who bring the estate’s join code. It is on the poster, and any admin has it.',
    hasJoinCode:
      'You have brought the join code. If still nothing comes, today’s codes have run out. Try again tomorrow, or tell an admin.',
    send: 'Send with the join code',
  },
  otherAddress: 'Change address',
  confirmed: 'Your address is confirmed',
  why: 'Add an address to hear of parking requests, mentions and important news while the app is closed.',
  signsIn: 'You can sign in with it, and news comes to it.',
  getsNews: 'News comes to it.',
  demo: 'The demo sends no mail, so any address will do. The code is among the demo’s mails, in Profile.',
  off: 'This estate’s server sends no mail, so news reaches you only in the app.',
  remove: {
    title: 'Remove your address?',
    body: 'You will get no more mail from the estate.',
    action: 'Remove address',
  },
  notNow: 'Not now',
  prompt: {
    approval: {
      title: 'Get a mail when you are let in',
      body: 'Approval can take a while, and you need not keep this open.',
    },
    parking: {
      title: 'Get parking news by mail',
      body: 'Requests and answers then reach you while the app is closed.',
    },
  },
} as const;
