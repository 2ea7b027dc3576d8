export const greetings = {
  title: 'Neue Nachbarn',
  sayHi: 'Sag Hallo',
  sayHiTo: '{{name}} Hallo sagen',
  saidHi: 'Begrüßt',
  saidHiTo: '{{name}} begrüßt',
  greetedYou: 'Hat dich begrüßt',
  reply: 'Antworten',
  replyTo: '{{name}} antworten',
};
