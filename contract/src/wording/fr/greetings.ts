export const greetings = {
  title: 'Nouveaux voisins',
  sayHi: 'Dire bonjour',
  sayHiTo: 'Dire bonjour à {{name}}',
  saidHi: 'Bonjour envoyé',
  saidHiTo: 'Bonjour envoyé à {{name}}',
  greetedYou: 'Vous a dit bonjour',
  reply: 'Répondre',
  replyTo: 'Répondre à {{name}}',
};
