export const greetings = {
  title: 'Nowi sąsiedzi',
  sayHi: 'Przywitaj się',
  sayHiTo: 'Przywitaj się: {{name}}',
  saidHi: 'Przywitano',
  saidHiTo: 'Przywitano: {{name}}',
  greetedYou: 'Wita się z Tobą',
  reply: 'Odpowiedz',
  replyTo: 'Odpowiedz: {{name}}',
};
