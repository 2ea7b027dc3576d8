export const greetings = {
  title: 'New neighbours',
  sayHi: 'Say hi',
  sayHiTo: 'Say hi to {{name}}',
  saidHi: 'Said hi',
  saidHiTo: 'Said hi to {{name}}',
  greetedYou: 'Said hi to you',
  reply: 'Reply',
  replyTo: 'Reply to {{name}}',
} as const;
