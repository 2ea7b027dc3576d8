import { DAY, HOUR, MINUTE } from '@estate/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Zone } from '../src/platform/zone';
import { afterQuietHours } from '../src/shared/mail/lanes';
import { linksIn, mailedEstate, ORIGIN } from './support/mailed-estate';
import { ask, hours, offerSpot } from './support/parking';
import { rich } from './support/residents';
import { inboxKinds } from './support/server';

const BRIEFLY = 20_000;
const important = (post) => ({ ...post, category: 'announcement', important: true });

async function write(from, to, body = 'Hello') {
  const { id } = await from.post('/conversations', { memberIds: [to.id] });
  await from.post(`/conversations/${id}/messages`, { body });
  return id;
}

test('directions, plates, notes, units and chat text are in no mail', async () => {
  const { box, estate, giveAddress, after, anna, jiri } = await mailedEstate();
  const admin = await giveAddress(estate.admin);
  await after(MINUTE);
  const offer = await offerSpot(anna, { spot: { directions: 'SECRET gate 4711' } });
  const request = await jiri.post('/parking/requests', { ...hours(9, 12), note: 'My plate is SECRET 123' });
  await write(jiri, anna, 'SECRET words');
  await estate.apply('Noor', { unit: 'SECRET-7' });
  await after(5 * MINUTE);
  const loan = await anna.post(`/parking/offers/${offer.id}/accept`, { requestId: request.id });
  await jiri.patch(`/parking/loans/${loan.id}`, { plate: 'SECRET 1' });
  await offerSpot(anna, hours(8, 20, 20));
  await jiri.post('/parking/requests', { ...hours(9, 12, 20), note: 'SECRET again' });
  await after(BRIEFLY);
  await after(8 * DAY);

  expect([anna, jiri, admin].map(({ subjects }) => subjects().join())).toEqual([
    expect.stringMatching(/needs a spot.*sent you a message.*What you missed/),
    expect.stringMatching(/is lending you/),
    expect.stringMatching(/asks to join.*What you missed/),
  ]);
  expect(JSON.stringify(box.mails.map(({ subject, text, html }) => [subject, text, html]))).not.toMatch(
    /secret/i,
  );
});

test("residents' words stay text in the subject and the HTML", async () => {
  const { add, after, anna } = await mailedEstate();
  const name = '=?UTF-8?Q?The_board?= {{quote}}';
  const author = await add(name);
  await author.post('/posts', rich`<img src=x> $& ${anna}\nBcc: x@example.org`);
  await after(5 * MINUTE);
  const [{ subject, html, headers }] = anna.mails();
  expect(subject.replaceAll('\u2060', '')).toBe(
    `${name} mentioned you: <img src=x> $& @Anna Bcc: x@example.org`,
  );
  expect([html.includes('<img'), headers.has('bcc')]).toEqual([false, false]);
});

describe('mentions, replies and messages', () => {
  test('they are gathered into one mail after 5 minutes, in their latest words, and not again until read', async () => {
    const { after, anna, jiri } = await mailedEstate();
    const post = await jiri.post('/posts', rich`${anna} helo`);
    await after(MINUTE);
    await jiri.patch(`/posts/${post.id}`, rich`${anna} hello`);
    const path = `/posts/${(await jiri.post('/posts', { text: 'Cake' })).id}/comments`;
    await jiri.post(path, { text: 'Thanks', parentId: (await anna.post(path, { text: 'Hi' })).id });
    await write(jiri, anna);
    await write(jiri, anna);
    await after(4 * MINUTE - 1);
    expect(anna.subjects()).toEqual([]);
    await after(1);
    expect(anna.subjects()).toEqual(['Jiří mentioned you: @Anna hello (and 2 more)']);
    expect(anna.mails()[0].text).toMatch(
      /Jiří replied to you\n“Thanks”\nOn “Cake”\n\nJiří sent you a message\n/,
    );
    expect(linksIn(anna.mails()[0])[0]).toBe(`${ORIGIN}/notifications`);

    const chatId = await write(jiri, anna);
    await after(HOUR);
    expect(anna.mails()).toHaveLength(1);
    await anna.post(`/conversations/${chatId}/read`);
    await write(jiri, anna);
    await after(HOUR);
    expect(anna.subjects().slice(1)).toEqual(['Jiří sent you a message']);
    expect(linksIn(anna.mails()[1])[0]).toBe(`${ORIGIN}/chat/${chatId}`);
  });

  test('someone who reads along gets no mail for a message that has only just come', async () => {
    const { after, anna, jiri } = await mailedEstate();
    const chatId = await write(jiri, anna);
    await anna.post(`/conversations/${chatId}/read`);
    await after(5 * MINUTE - 1000);
    await write(jiri, anna);
    await after(1000);
    expect(anna.subjects()).toEqual([]);
    await after(5 * MINUTE);
    expect(anna.subjects()).toEqual(['Jiří sent you a message']);
  });

  test('a follower is mailed the answer, and someone going is mailed a moved event', async () => {
    const { after, anna, jiri } = await mailedEstate();
    const party = { category: 'event', text: 'Garden party', startsAt: '2027-06-09T18:00' };
    const path = `/posts/${(await jiri.post('/posts', party)).id}`;
    await anna.put(`${path}/following`, { following: true });
    await anna.put(`${path}/going`, { going: true });
    await jiri.post(`${path}/comments`, { text: 'Bring a chair' });
    await after(12 * HOUR);
    await jiri.patch(path, { startsAt: '2027-06-09T19:00' });
    await after(5 * MINUTE);
    expect(anna.subjects()).toEqual([
      'Jiří commented on a post that you follow: Bring a chair',
      'An event has changed: Garden party',
    ]);
    expect(anna.mails()[1].text).toContain('“Garden party”\nWed 19:00–20:00');
  });

  test('what is deleted, blocked, or said in a group is not mailed', async () => {
    const { add, after, anna, jiri } = await mailedEstate();
    const pest = await add('Pest');
    await jiri.delete(`/posts/${(await jiri.post('/posts', rich`${anna}`)).id}`);
    const group = await jiri.post('/conversations', { name: 'Garden', memberIds: [anna.id] });
    await jiri.post(`/conversations/${group.id}/messages`, { body: 'Hello' });
    await pest.post('/posts', rich`${anna}`);
    await write(pest, anna);
    await anna.put(`/blocks/${pest.id}`);
    await after(HOUR);
    expect(anna.subjects()).toEqual([]);
  });

  test('a mail that is refused for now goes later, whole', async () => {
    const { box, after, anna, jiri } = await mailedEstate();
    await jiri.post('/posts', rich`${anna}`);
    box.answer = () => Promise.reject(Object.assign(new Error('Later'), { responseCode: 451 }));
    await after(5 * MINUTE);
    box.answer = () => {};
    await write(jiri, anna);
    await after(HOUR);
    expect(anna.subjects()).toEqual(['Jiří mentioned you: @Anna (and 1 more)']);
  });
});

describe('quiet hours', () => {
  test('at night only important announcements go, and parking that starts within 12 hours', async () => {
    const { estate, add, after, anna, jiri } = await mailedEstate({ now: '2027-06-07T23:00:00+02:00' });
    const offer = await offerSpot(anna, { from: '2027-06-08T06:00', to: '2027-06-10T20:00' });
    await ask(jiri, offer, hours(8, 9, 8));
    await ask(await add('Ola'), offer, hours(14, 15, 8));
    await ask(await add('Jan'), offer, hours(8, 9, 10));
    await jiri.post('/posts', rich`Night, ${anna}`);
    await estate.admin.post('/posts', important(rich`No water, ${anna}`));
    const asks = (name, when) => `${name} asks for Anna-1, ${when}`;

    await after(10 * MINUTE);
    await write(jiri, anna);
    expect(anna.subjects()).toEqual([asks('Jiří', 'Tue 08:00–09:00'), 'Important: No water, @Anna']);
    await after('2027-06-08T02:00:00+02:00');
    expect(anna.subjects().slice(2)).toEqual([asks('Ola', 'Tue 14:00–15:00')]);
    await after('2027-06-08T06:59:59+02:00');
    expect(anna.mails()).toHaveLength(3);
    await after(1000);
    expect(anna.subjects().slice(3)).toEqual([
      asks('Jan', 'Thu 08:00–09:00'),
      'Jiří mentioned you: Night, @Anna (and 1 more)',
    ]);
  });

  test('mail waits only at night, and then until 07:00, through every clock change', () => {
    const instants = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
    const zones = fc.constantFrom(
      'Europe/Warsaw',
      'America/Santiago',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
    );
    fc.assert(
      fc.property(zones.map(Zone.named), instants, (zone, instant) => {
        const clock = zone.format(instant).slice(11, 19);
        const sent = afterQuietHours(zone, instant);
        if (clock >= '07' && clock < '22') return void expect(sent).toBe(instant);
        expect(zone.format(sent).slice(11, 19)).toBe('07:00:00');
        expect(sent > instant && sent <= instant + 10 * HOUR).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('joining and reporting', () => {
  test('admins get a bell row for each, and a mail at most hourly of what still waits', async () => {
    const { estate, giveAddress, after, anna, jiri } = await mailedEstate();
    const admin = await giveAddress(estate.admin);
    await estate.apply('Noor');
    await after(5 * MINUTE);
    expect(admin.subjects()).toEqual(['Noor asks to join Test Court']);
    expect(linksIn(admin.mails()[0])[0]).toBe(`${ORIGIN}/admin/joins`);

    const [erik, gone, approved] = [
      await estate.apply('Erik'),
      await estate.apply('Gone'),
      await estate.apply('In'),
    ];
    const [kept, deleted] = [
      await jiri.post('/posts', { text: 'One' }),
      await jiri.post('/posts', { text: 'Two' }),
    ];
    for (const { id } of [kept, deleted])
      await anna.post('/reports', { kind: 'post', itemId: id, reason: 'Rude' });
    await jiri.delete(`/posts/${deleted.id}`);
    await gone.delete('/me/membership');
    await admin.post('/admin/memberships/approve', { ids: [approved.membershipId] });
    expect(await inboxKinds(admin)).toEqual(['join_requested', 'join_requested', 'reported']);
    expect(await inboxKinds(anna)).toEqual([]);
    await after(HOUR - 1);
    expect(admin.mails()).toHaveLength(1);
    await after(1);
    expect(admin.subjects().slice(1)).toEqual(['Erik asks to join Test Court (and 1 more)']);

    await admin.post('/admin/memberships/reject', { ids: [erik.membershipId] });
    await admin.post(`/admin/reports/${kept.id}`, { verdict: 'dismiss' });
    expect(await inboxKinds(admin)).toEqual(['join_requested']);
  });

  test('someone who stops being an admin keeps no applicant’s name', async () => {
    const { estate, after, anna } = await mailedEstate();
    const setRole = (role) => estate.admin.put(`/admin/memberships/${anna.membershipId}/role`, { role });
    await setRole('admin');
    await estate.apply('Noor');
    expect(await inboxKinds(anna)).toEqual(['made_admin', 'join_requested']);
    await setRole('resident');
    await after(HOUR);
    expect([await inboxKinds(anna), anna.subjects()]).toEqual([[], []]);
  });

  test('an applicant is named as she is now, and a new admin is told', async () => {
    const { estate, after, anna } = await mailedEstate();
    await (await estate.apply('Noor')).patch('/me', { displayName: 'Noor Haddad' });
    expect((await estate.admin.get('/notifications')).items).toMatchObject([{ preview: 'Noor Haddad' }]);
    await estate.admin.put(`/admin/memberships/${anna.membershipId}/role`, { role: 'admin' });
    await after(5 * MINUTE);
    expect([await inboxKinds(anna), anna.subjects()]).toEqual([
      ['made_admin'],
      ['You are now an admin of Test Court'],
    ]);
  });

  test('being approved is mailed, unless they have come in already', async () => {
    const { estate, giveAddress, after } = await mailedEstate();
    const people = [
      await giveAddress(await estate.apply('Away')),
      await giveAddress(await estate.apply('Here')),
    ];
    await estate.admin.post('/admin/memberships/approve', {
      ids: people.map(({ membershipId }) => membershipId),
    });
    await people[1].put('/visit');
    await after(BRIEFLY);
    expect(people.map(({ subjects }) => subjects())).toEqual([['You are in: welcome to Test Court'], []]);
  });
});

test('someone who stays away gets what they missed once a week, if there is anything', async () => {
  const { estate, add, after, anna, jiri } = await mailedEstate();
  const [quiet, pest] = [await add('Quiet'), await add('Pest')];
  await quiet.patch('/preferences', { mail: { weekly: false } });
  await anna.put(`/blocks/${pest.id}`);
  await anna.patch('/preferences', { mail: { mentions: false, messages: false } });
  await after(DAY);
  await estate.admin.post('/posts', { text: 'A plumber is coming' });
  await jiri.post('/posts', rich`Cake, ${anna}?`);
  await pest.post('/posts', { text: 'Unwanted' });
  await write(jiri, anna);
  await jiri.put('/visit');

  await after(6 * DAY - HOUR);
  expect(anna.subjects()).toEqual([]);
  await after(HOUR);
  expect([anna, jiri, quiet].map(({ subjects }) => subjects())).toEqual([
    ['What you missed at Test Court'],
    [],
    [],
  ]);
  expect(anna.mails()[0].text.split('\n\n').slice(0, 5)).toEqual([
    'Unread notifications: 1\nJiří mentioned you',
    'New posts in the feed: 2',
    'Jiří: “Cake, @Anna?”',
    'Marta Lis: “A plumber is coming”',
    'Unread messages: 1',
  ]);

  await after(7 * DAY);
  await after(HOUR);
  await jiri.post('/posts', { text: 'More news' });
  await after(6 * DAY);
  expect(anna.mails()).toHaveLength(1);
  await after(DAY);
  expect(anna.mails()).toHaveLength(2);
});
