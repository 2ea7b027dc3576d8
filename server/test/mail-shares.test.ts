// What an estate sends when the day's mail is short, and when one member would use it up.
import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { mailedEstate } from './support/mailed-estate';
import { smtpError } from './support/mail-server';
import { ask, hours, lend, offerSpot } from './support/parking';
import { rich } from './support/residents';
import { inboxKinds } from './support/server';

const BRIEFLY = 20_000;
const EVENING = '2027-06-07T21:00:00+02:00';

async function addMany(add, count) {
  const people = [];
  for (let at = 0; at < count; at++) people.push(await add(`Resident ${at}`));
  return people;
}

const announce = (admin, text) => admin.post('/posts', { text, category: 'announcement', important: true });

test('an announcement is mailed whole, first to those who stay away, and never to one who has read it', async () => {
  const { box, estate, add, after, anna, jiri } = await mailedEstate({ env: { MAIL_PER_DAY: '10' } });
  const away = await addMany(add, 8);
  for (const regular of [anna, jiri]) await regular.put('/visit');
  const text = `${'The water is off. '.repeat(20)}\nIn an emergency, call 112.`;
  await announce(estate.admin, text);
  await after(BRIEFLY);
  expect([box.mails.length, ...away.map(({ mails }) => mails()[0].text)]).toEqual([
    8,
    ...away.map(() => expect.stringContaining(text)),
  ]);

  await ask(away[0], await offerSpot(anna));
  await after(BRIEFLY);
  expect(anna.subjects()).toEqual([expect.stringMatching(/asks for/)]);
  await anna.post('/notifications/read');
  await after(HOUR);
  expect((await estate.admin.get('/admin/server')).mailAllowance).toMatchObject({ used: 9, waiting: 1 });
  await after(DAY);
  expect([anna.mails().length, jiri.subjects()]).toEqual([1, [expect.stringMatching(/^Important/)]]);
});

test('parking that can wait does not use the share that is kept for what cannot', async () => {
  const { estate, add, after, anna, jiri } = await mailedEstate({ env: { MAIL_PER_DAY: '10' } });
  await addMany(add, 6);
  await announce(estate.admin, 'No water');
  await after(BRIEFLY);
  await ask(jiri, await offerSpot(anna, { ...hours(8, 20, 12), instant: true }), hours(9, 10, 12));
  await after(BRIEFLY);
  await ask(jiri, await offerSpot(anna, { ...hours(12, 20, 7), instant: true }), hours(12, 13, 7));
  await after(BRIEFLY);
  expect(anna.subjects().slice(1)).toEqual(['Jiří booked Anna-1, Mon 12:00–13:00']);
  expect((await estate.admin.get('/admin/server')).mailAllowance.waiting).toBe(1);
  await after(DAY);
  expect(anna.subjects().slice(2)).toEqual(['Jiří booked Anna-1, Sat 09:00–10:00']);
});

test('booking and cancelling at once mails nothing, and slowly no more than a share', async () => {
  const { add, after, anna, jiri } = await mailedEstate();
  const offer = await offerSpot(anna, { ...hours(8, 20, 9), instant: true });
  async function bookAndCancel(pause) {
    const { loanId } = await ask(jiri, offer, hours(10, 14, 9));
    await after(pause);
    await jiri.post(`/parking/loans/${loanId}/cancel`);
    await after(pause);
  }
  for (let round = 0; round < 10; round++) await bookAndCancel(1000);
  await after(MINUTE);
  expect(anna.subjects()).toEqual([]);
  await anna.put('/visit');

  for (let round = 0; round < 10; round++) await bookAndCancel(BRIEFLY);
  expect(anna.mails()).toHaveLength(5);
  await ask(await add('Ola'), offer, hours(15, 16, 9));
  await after(BRIEFLY);
  await after(EVENING);
  expect(anna.subjects().slice(5)).toEqual([
    'Ola booked Anna-1, Wed 15:00–16:00',
    'Jiří cancelled the loan of Anna-1, Wed 10:00–14:00',
  ]);
});

test('someone who mentions everyone gets a share of the day, and leaves room for the others', async () => {
  const { box, add, after, anna, jiri } = await mailedEstate({ env: { MAIL_PER_DAY: '100' } });
  const people = await addMany(add, 28);
  for (let round = 0; round < 2; round++) {
    for (const person of people) await jiri.post('/posts', rich`Look, ${person}`);
    await after(5 * MINUTE);
  }
  expect(box.mails).toHaveLength(10);
  await anna.post('/posts', rich`Your parcel, ${people[27]}`);
  await after(5 * MINUTE);
  expect(people[27].subjects()).toEqual(['Anna mentioned you: Your parcel, @Resident 27 (and 2 more)']);
  await after(EVENING);
  expect([box.mails.length, await inboxKinds(people[26])]).toEqual([26, ['mention', 'mention']]);
});

test('many senders together fill no mailbox, and a request for a spot still gets through', async () => {
  const { add, after, anna, jiri } = await mailedEstate();
  for (const sender of await addMany(add, 17)) {
    await sender.post('/posts', rich`${anna}`);
    await after(5 * MINUTE);
  }
  await ask(jiri, await offerSpot(anna));
  await after(BRIEFLY);
  expect(anna.subjects().slice(14)).toEqual([
    expect.stringMatching(/mentioned/),
    expect.stringMatching(/asks for/),
  ]);
});

test('asking all neighbours mails the likeliest three of a wave', async () => {
  const { box, add, after, anna, jiri } = await mailedEstate();
  const owners = await addMany(add, 5);
  for (const [at, owner] of owners.entries()) await owner.post('/parking/spots', { label: `B-${at}` });
  await offerSpot(anna, hours(8, 20, 9));
  await ask(jiri, null, hours(10, 14, 9));
  await after(BRIEFLY);
  const asked = box.mails.filter(({ subject }) => subject.includes('needs a spot'));
  expect([asked.length, anna.mails().length]).toEqual([3, 1]);
  expect(await Promise.all(owners.map(inboxKinds))).toEqual(owners.map(() => ['parking_request_fits']));
});

test('deleting an account frees none of the allowance', async () => {
  const { estate, after, anna, jiri } = await mailedEstate();
  await jiri.post('/posts', rich`${anna}`);
  await after(5 * MINUTE);
  await anna.delete('/me');
  expect((await estate.admin.get('/admin/server')).mailAllowance.used).toBe(1);
});

test('when the day is short, one member cannot take all that is kept for parking', async () => {
  const { server, add, after, anna, jiri } = await mailedEstate({ env: { MAIL_PER_DAY: '60' } });
  const spent = Array.from({ length: 48 }, (_, at) => ({ id: `mail ${at}`, spentAt: server.now() }));
  await server.services.engine.db.insertInto('spentMails').values(spent).execute();
  const offer = await offerSpot(anna, { ...hours(12, 20, 7), instant: true });
  for (let round = 0; round < 5; round++) {
    const { loanId } = await ask(jiri, offer, hours(12, 13, 7));
    await after(BRIEFLY);
    await jiri.post(`/parking/loans/${loanId}/cancel`);
    await after(BRIEFLY);
  }
  await ask(await add('Ola'), offer, hours(15, 16, 7));
  await after(BRIEFLY);
  expect(anna.subjects().slice(4)).toEqual(['Ola booked Anna-1, Mon 15:00–16:00']);
});

test('a cancellation that chatter has crowded out is mailed 12 hours before the loan', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const loan = await lend(anna, await offerSpot(anna, hours(8, 20, 8)), jiri, hours(8, 17, 8));
  for (let round = 0; round < 4; round++) {
    await anna.post('/posts', rich`${jiri}`);
    await after(5 * MINUTE);
  }
  await after('2027-06-07T19:00:00+02:00');
  await anna.post(`/parking/loans/${loan.id}/cancel`);
  await after(BRIEFLY);
  expect(jiri.mails()).toHaveLength(5);
  await after(HOUR);
  expect(jiri.subjects().slice(5)).toEqual(['Anna cancelled the loan of Anna-1, Tue 08:00–17:00']);
});

test('a text that the mail server refuses is left out of later mails', async () => {
  const { box, after, anna, jiri } = await mailedEstate();
  box.answer = ({ text }) =>
    text.includes('Forbidden') && Promise.reject(smtpError(550, '5.6.0 Bad content'));
  for (const post of [rich`Forbidden, ${anna}`, rich`Hello, ${anna}`]) {
    await jiri.post('/posts', post);
    await after(5 * MINUTE);
  }
  expect(anna.subjects()).toEqual(['Jiří mentioned you: Hello, @Anna']);
});

test("a mention goes ahead of an announcement's copy for someone who is often in the app", async () => {
  const { box, estate, add, after, anna, jiri } = await mailedEstate({ env: { MAIL_PER_DAY: '2' } });
  const away = await add('Away');
  for (const regular of [anna, jiri]) await regular.put('/visit');
  await announce(estate.admin, 'No water');
  await jiri.post('/posts', rich`${away}`);
  for (const pause of [BRIEFLY, DAY, DAY]) await after(pause);
  expect(box.mails.map(({ subject }) => subject.split(':')[0])).toEqual([
    'Important',
    'Jiří mentioned you',
    'Important',
  ]);
});
