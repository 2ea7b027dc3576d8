export const greetings = {
  title: 'Nuevos vecinos',
  sayHi: 'Saludar',
  sayHiTo: 'Saludar a {{name}}',
  saidHi: 'Saludo enviado',
  saidHiTo: 'Has saludado a {{name}}',
  greetedYou: 'Te ha saludado',
  reply: 'Responder',
  replyTo: 'Responder a {{name}}',
};
