// What a post's comments, mentions and changes of time leave in the inbox and in the mail.
import { DAY, HOUR, MINUTE } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailedEstate } from './support/mailed-estate';
import { rich } from './support/residents';
import { inboxKinds } from './support/server';

const inbox = async (person) => (await person.get('/notifications')).items;

async function setUp(written = { text: 'Who knows a plumber?' }) {
  const world = await mailedEstate();
  const ola = await world.add('Ola');
  const { id } = await world.anna.post('/posts', written);
  const path = `/posts/${id}`;
  const say = (person, body = { text: 'Me too' }) => person.post(`${path}/comments`, body);
  const rowsOf = async (person) =>
    (await world.server.dump()).notifications.filter(({ userId }) => userId === person.id);
  return { ...world, ola, id, path, say, rowsOf };
}

test('a follower has one stored row however many comments come, and it names its post', async () => {
  const { anna, jiri, ola, path, say, rowsOf } = await setUp();
  await ola.put(`${path}/following`, { following: true });
  for (let at = 0; at < 20; at++) await say(jiri, { text: `Comment ${at}` });
  await anna.patch(path, { text: 'Who knows a good plumber?' });
  for (const follower of [anna, ola]) {
    expect(await rowsOf(follower)).toHaveLength(1);
    expect(await inbox(follower)).toMatchObject([
      { preview: 'Comment 19', post: { text: 'Who knows a good plumber?' } },
    ]);
  }
});

test('one writer leaves at most five unread mentions in a thread', async () => {
  const { jiri, ola, say, rowsOf } = await setUp();
  const { id: parentId } = await say(ola);
  for (let at = 0; at < 7; at++) await say(jiri, { text: 'No', parentId });
  for (let at = 0; at < 12; at++) await say(jiri, rich`${ola}`);
  expect((await rowsOf(ola)).filter(({ kind }) => kind === 'mention')).toHaveLength(5);
});

test('after any comments, edits, deletions, readings and a block, the row tells of the unread comments', async () => {
  const { estate, jiri, ola } = await setUp();
  const writers = [jiri, ola, estate.admin];
  const step = fc.tuple(fc.constantFrom('say', 'say', 'say', 'edit', 'delete', 'read', 'block'), fc.nat(99));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 14 }), async (steps) => {
      const reader = await estate.add('Reader');
      const { id } = await reader.post('/posts', { text: 'Post' });
      let [comments, readUpTo, blocked] = [[], id, undefined];
      for (const [at, [act, pick]] of steps.entries()) {
        const [writer, picked, text] = [writers[pick % 3], comments[pick % comments.length], `Words ${at}`];
        if (act === 'say')
          comments.push({ ...(await writer.post(`/posts/${id}/comments`, { text })), writer });
        else if (act === 'block') await reader.put(`/blocks/${(blocked = jiri).id}`);
        else if (!picked) continue;
        else if (act === 'edit')
          await picked.writer.patch(`/comments/${picked.id}`, { text: (picked.text = text) });
        else if (act === 'delete') {
          await picked.writer.delete(`/comments/${picked.id}`);
          comments = comments.filter((each) => each !== picked);
        } else {
          await reader.put(`/posts/${id}/read`, { upTo: picked.id });
          if (picked.id > readUpTo) readUpTo = picked.id;
        }
        const unread = comments.filter((each) => each.id > readUpTo && each.writer !== blocked);
        const expected = unread.slice(-1).map((latest) => ({
          actor: { id: latest.writer.id },
          preview: latest.text,
          link: `/post/${id}?comment=${unread[0].id}`,
          others: new Set(unread.map((each) => each.writer)).size - 1,
        }));
        expect((await inbox(reader)).filter(({ read }) => !read)).toMatchObject(expected);
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a mention stays unread until it was on screen', async () => {
  const { jiri, ola, path, say } = await setUp();
  const mention = await say(jiri, rich`${ola}`);
  const { id: upTo } = await say(jiri);
  await ola.put(`${path}/read`, { upTo, shownIds: [] });
  expect(await inbox(ola)).toMatchObject([{ kind: 'mention', read: false }]);
  await ola.put(`${path}/read`, { upTo, shownIds: [mention.id] });
  expect(await ola.get('/notifications/unread')).toEqual({ count: 0 });
});

test('a mention that is edited away and back is told once', async () => {
  const { after, jiri, ola, say } = await setUp();
  const { id } = await say(jiri, rich`${ola}`);
  await ola.post('/notifications/read');
  for (const edit of [{ text: 'No one' }, rich`${ola} again`]) await jiri.patch(`/comments/${id}`, edit);
  await after(HOUR);
  expect([await inbox(ola), ola.subjects()]).toMatchObject([[{ kind: 'mention', read: true }], []]);
});

test('a mention by someone whom she has blocked does nothing', async () => {
  const { estate, jiri, ola, path, say } = await setUp();
  await ola.put(`/blocks/${jiri.id}`);
  await say(jiri, rich`${ola}`);
  await say(estate.admin);
  expect([(await ola.get(path)).following, await inbox(ola)]).toEqual([false, []]);
});

test('a thread mails once until it is read, but for a first mention', async () => {
  const { after, anna, jiri, say } = await setUp();
  for (const body of [{ text: 'One' }, { text: 'Two' }, rich`${anna} three`, rich`${anna} four`]) {
    await say(jiri, body);
    await after(10 * MINUTE);
  }
  await after(DAY);
  await anna.post('/notifications/read');
  for (const text of ['Five', 'Six']) {
    await say(jiri, { text });
    await after(3 * MINUTE);
  }
  expect(anna.subjects()).toEqual([
    'Jiří commented on your post: One',
    'Jiří mentioned you: @Anna three',
    'Jiří commented on your post: Six',
  ]);
  expect(anna.mails()[0].text).toContain('“One”\nOn “Who knows a plumber?”');
});

test("followed posts and the building's mentions wait for one mail a day", async () => {
  const { estate, after, jiri, ola, path, say } = await setUp();
  await ola.put(`${path}/following`, { following: true });
  const toBuilding = () =>
    jiri.post('/posts', {
      text: '@x lift',
      groupMentions: [{ group: estate.buildings[0].id, start: 0, end: 2 }],
    });
  await say(jiri);
  await after(HOUR);
  await toBuilding();
  await after('2027-06-07T20:59:59+02:00');
  expect(ola.subjects()).toEqual([]);
  await after(1000);
  expect(ola.subjects()).toEqual(['Jiří commented on a post that you follow: Me too (and 1 more)']);
  await say(jiri);
  await toBuilding();
  await after(DAY - 1);
  expect(ola.mails()).toHaveLength(1);
  await after(1);
  expect(ola.subjects().slice(1)).toEqual([expect.stringMatching(/^Jiří mentioned your building: .* lift$/)]);
});

test('what came while its mail was off is not mailed once it is on', async () => {
  const { after, anna, jiri, ola } = await setUp();
  await ola.patch('/preferences', { mail: { mentions: false, messages: false } });
  await jiri.post('/posts', rich`Old, ${ola}`);
  const chat = await jiri.post('/conversations', { memberIds: [ola.id] });
  await jiri.post(`/conversations/${chat.id}/messages`, { body: 'Old' });
  await ola.patch('/preferences', { mail: { mentions: true, messages: true } });
  await anna.post('/posts', rich`New, ${ola}`);
  await after(5 * MINUTE);
  await jiri.post(`/conversations/${chat.id}/messages`, { body: 'New' });
  await after(5 * MINUTE);
  expect(ola.subjects()).toEqual(['Anna mentioned you: New, @Ola', 'Jiří sent you a message']);
});

test('nothing is mailed from someone who has since been removed, and he hides no one else', async () => {
  const { estate, after, anna, jiri, ola, say } = await setUp();
  await say(ola, { text: 'Mr Nowak' });
  await say(jiri);
  await jiri.post('/posts', rich`${ola}`);
  const chat = await jiri.post('/conversations', { memberIds: [ola.id] });
  await jiri.post(`/conversations/${chat.id}/messages`, { body: 'Hello' });
  await estate.admin.delete(`/admin/memberships/${jiri.membershipId}`);
  await after(DAY);
  expect([ola.subjects(), anna.subjects()]).toEqual([[], ['Ola commented on your post: Mr Nowak']]);
});

const PARTY = { category: 'event', text: 'Garden party', place: 'Courtyard', startsAt: '2027-06-09T18:00' };

test("an event's news stays on top of a mention, and a time that is set again is told", async () => {
  const { after, anna, jiri, ola, path, say } = await setUp(PARTY);
  await ola.put(`${path}/going`, { going: true });
  await anna.patch(path, { startsAt: null });
  await say(jiri, rich`${ola} a pity`);
  await after(5 * MINUTE);
  expect([await inboxKinds(ola), ola.subjects()]).toEqual([
    ['event_cancelled'],
    ['An event is cancelled: Garden party, Wed 18:00–19:00'],
  ]);
  await anna.patch(path, { startsAt: '2027-06-10T18:00' });
  expect(await inbox(ola)).toMatchObject([
    { kind: 'event_changed', window: { from: '2027-06-10T18:00:00+02:00' } },
  ]);
});

test.each([
  ['its author', ({ anna }) => anna, 'Garden party'],
  ['an admin', ({ estate }) => estate.admin, 'Courtyard'],
])('an event that %s deletes is named until it would have ended', async (_who, deleter, name) => {
  const world = await setUp(PARTY);
  const { server, after, ola, path } = world;
  await ola.put(`${path}/going`, { going: true });
  await deleter(world).delete(path);
  await after(5 * MINUTE);
  expect(ola.subjects()).toEqual([`An event is cancelled: ${name}, Wed 18:00–19:00`]);
  await after(3 * DAY);
  expect(JSON.stringify(await server.dump())).not.toMatch(/Garden party|Courtyard/);
});
