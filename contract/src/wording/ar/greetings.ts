export const greetings = {
  title: 'جيران جدد',
  sayHi: 'ألقِ التحية',
  sayHiTo: 'ألقِ التحية على {{name}}',
  saidHi: 'تمت التحية',
  saidHiTo: 'ألقيت التحية على {{name}}',
  greetedYou: 'وصلتك تحية',
  reply: 'رد',
  replyTo: 'الرد على {{name}}',
};
