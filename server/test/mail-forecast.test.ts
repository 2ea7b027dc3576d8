import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { smtpError, startMailServer } from './support/mail-server';
import { queuePlainMails } from './support/plain-mails';
import { afterThisFile, refusal, startServer } from './support/server';

const ANNOUNCEMENT = { text: 'No water tomorrow', category: 'announcement', important: true };

/** An admin and `count` residents of the first building, all with an address. */
async function setUp(count, { env = {}, now = undefined } = {}) {
  const box = await startMailServer();
  afterThisFile(box.close);
  const server = await startServer({ now, env: { ...box.env, LOG_LEVEL: 'silent', ...env } });
  const estate = await server.foundEstate();
  const people = [];
  for (let at = 0; at < count; at++) people.push(await estate.add(`Resident ${at}`));
  const giveAddress = ({ id }) =>
    server.services.engine.db
      .updateTable('users')
      .set({ email: `${id}@example.org` })
      .where('id', '=', id)
      .execute();
  for (const person of [estate.admin, ...people]) await giveAddress(person);

  /** Lets the outbox run each minute, and gives the number of announcements that have been mailed. */
  async function mailedAfter(minutes) {
    await server.settle();
    for (let at = 0; at < minutes; at++) {
      await server.moveClock(MINUTE);
      await server.services.outbox.sendDue();
    }
    return box.mails.filter(({ text }) => text.includes(ANNOUNCEMENT.text)).length;
  }
  const forecast = async (input = {}) => (await estate.admin.get('/admin/announcement-mail', input)).forecast;
  return { box, server, estate, people, giveAddress, mailedAfter, forecast };
}

test('it counts the audience less the author, and mail only for those who have an address and want it', async () => {
  const { estate, people, giveAddress, mailedAfter, forecast } = await setUp(3);
  const [alder, birch] = estate.buildings.map(({ id }) => id);
  await giveAddress(await estate.add('Bea', { building: 1 }));
  await estate.add('Without an address', { building: 1 });
  await giveAddress(await estate.apply('Still waiting'));
  await people[0].patch('/preferences', { mail: { announcements: false } });

  expect(await forecast()).toEqual({ audience: 5, today: 3, later: 0 });
  expect(await forecast({ buildingIds: `${alder},${birch}` })).toEqual(await forecast());
  expect(await forecast({ buildingIds: birch })).toEqual({ audience: 2, today: 1, later: 0 });
  expect(await forecast({ authorId: people[1].id })).toEqual({ audience: 4, today: 2, later: 0 });
  expect(await people[0].try.get('/admin/announcement-mail')).toEqual(refusal(403, 'admins_only'));

  await estate.admin.post('/posts', ANNOUNCEMENT);
  expect(await mailedAfter(1)).toBe(3);
});

test('mail that has gone or is about to go leaves less for today, and the rest follow', async () => {
  const { server, estate, mailedAfter, forecast } = await setUp(7, { env: { MAIL_PER_DAY: '10' } });
  await queuePlainMails(server, 2);
  await queuePlainMails(server, 2, { priority: 'urgent', dueAt: server.now() + 10_000 });
  await queuePlainMails(server, 1, { priority: 'daily', dueAt: server.now() + 9 * HOUR });
  expect(await forecast()).toEqual({ audience: 7, today: 4, later: 3 });

  await estate.admin.post('/posts', ANNOUNCEMENT);
  expect(await mailedAfter(3)).toBe(4);
  expect(await forecast()).toEqual({ audience: 7, today: 0, later: 7 });
  await server.moveClock(DAY);
  expect(await mailedAfter(1)).toBe(7);
});

test('shortly before midnight, only what the pace allows counts as today', async () => {
  const options = { env: { MAIL_PER_MINUTE: '3' }, now: '2027-06-07T23:57:00+02:00' };
  const { estate, mailedAfter, forecast } = await setUp(7, options);
  expect(await forecast()).toEqual({ audience: 7, today: 4, later: 3 });
  await estate.admin.post('/posts', ANNOUNCEMENT);
  expect(await mailedAfter(2)).toBe(4);
});

test('while mail is failing, none is promised for today', async () => {
  const { box, server, forecast } = await setUp(2);
  box.answer = () => Promise.reject(smtpError(451));
  await queuePlainMails(server, 1);
  expect(await forecast()).toEqual({ audience: 2, today: 0, later: 2 });
});
