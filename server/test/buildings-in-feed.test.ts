import { DAY } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { postTexts, rich, twoBuildings } from './support/residents';
import { inboxKinds, refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, admin, anna, ola, jan;
beforeEach(async () => void ({ estate, admin, anna, ola, jan } = await twoBuildings(server)));

const [alder, birch] = [0, 1].map((at) => () => estate.buildings[at].id);
const IMPORTANT = { category: 'announcement', important: true, text: 'No water' };
const inDays = (days) => new Date(server.now() + days * DAY).toISOString();
const pinnedFor = (...people) =>
  Promise.all(people.map(async (person) => (await person.get('/posts/important')).items.length));
async function kindsOf(...people) {
  await server.settle();
  return Promise.all(people.map(inboxKinds));
}

describe('an announcement', () => {
  test('for one building alerts and pins there, and anyone reads it', async () => {
    const { id } = await admin.post('/posts', { ...IMPORTANT, buildingIds: [birch()] });
    expect([await kindsOf(jan, ola), await pinnedFor(jan, ola)]).toEqual([
      [['announcement'], []],
      [1, 0],
    ]);
    expect((await ola.get('/posts')).items).toMatchObject([{ id, buildingNames: ['Birch House'] }]);
    expect([await postTexts(jan, { myBuilding: true }), await postTexts(ola, { myBuilding: true })]).toEqual([
      ['No water'],
      [],
    ]);

    await admin.patch(`/posts/${id}`, { buildingIds: [alder()] });
    expect([await kindsOf(jan, ola), await pinnedFor(jan, ola)]).toEqual([
      [[], ['announcement']],
      [0, 1],
    ]);
  });

  test('that is not important is pushed to its buildings only', async () => {
    const pushes = [await server.device(jan), await server.device(ola)];
    await admin.post('/posts', { ...IMPORTANT, important: false, buildingIds: [birch()] });
    expect([(await pushes[0]()).length, (await pushes[1]()).length]).toEqual([1, 0]);
  });

  test('is pinned until its end, sooner or later than a week', async () => {
    for (const days of [1, 10]) await admin.post('/posts', { ...IMPORTANT, endsAt: inDays(days) });
    const counts = [];
    for (const days of [0, 1, 8, 1]) {
      await server.moveClock(days * DAY);
      counts.push(...(await pinnedFor(ola)));
    }
    expect(counts).toEqual([2, 1, 1, 0]);
  });

  test('marked important later alerts everyone and counts from then, and unmarking undoes it', async () => {
    const { id } = await admin.post('/posts', { category: 'announcement', ...rich`Ask ${ola}` });
    await server.moveClock(9 * DAY);
    await admin.patch(`/posts/${id}`, { important: true });
    await server.moveClock(6 * DAY);
    expect([await kindsOf(ola, jan), await pinnedFor(ola)]).toEqual([
      [['announcement'], ['announcement']],
      [1],
    ]);
    await admin.patch(`/posts/${id}`, { important: false });
    expect([await kindsOf(ola, jan), await pinnedFor(ola)]).toEqual([[['mention'], []], [0]]);
  });

  test('is refused with an unknown building or a past end, and only it has buildings', async () => {
    const elsewhere = (await server.foundEstate()).buildings[0].id;
    for (const body of [
      { ...IMPORTANT, buildingIds: [elsewhere] },
      { ...IMPORTANT, endsAt: inDays(-1) },
      { text: 'Hi', buildingIds: [birch()] },
    ])
      expect(await admin.try.post('/posts', body)).toEqual(refusal(400, 'invalid'));
  });
});

describe('a mention of a group', () => {
  const calling = (group, rest = { text: '', mentions: [] }) => ({
    ...rest,
    text: `${rest.text} @x`,
    groupMentions: [{ group, start: rest.text.length + 1, end: rest.text.length + 3 }],
  });

  test('tells each of its people once, and is text to a client that knows only `mentions`', async () => {
    const pushes = [await server.device(ola), await server.device(admin)];
    const post = await anna.post('/posts', calling(alder(), rich`${ola} and`));
    expect(post).toMatchObject({
      text: '@Ola and @Alder House',
      mentions: [{ userId: ola.id }],
      groupMentions: [{ group: alder(), start: 9, end: 21 }],
    });
    expect(await kindsOf(ola, admin, jan, anna)).toEqual([['mention'], ['building_mention'], [], []]);
    expect([(await pushes[0]()).length, (await pushes[1]()).length]).toEqual([1, 1]);

    await anna.patch(`/posts/${post.id}`, { text: post.text, mentions: post.mentions });
    expect(await kindsOf(ola, admin)).toEqual([['mention'], []]);
  });

  test('of the board reaches the admins, who carry its badge', async () => {
    await admin.put(`/admin/memberships/${jan.membershipId}/role`, { role: 'admin' });
    const { id } = await anna.post('/posts', { text: 'The gate' });
    expect((await ola.post(`/posts/${id}/comments`, calling('board'))).text).toBe('@Board');
    expect(await kindsOf(admin, jan)).toEqual([['board_mention'], ['made_admin', 'board_mention']]);
    expect((await ola.get('/members')).items.filter(({ board }) => board).map((member) => member.id)).toEqual(
      [jan.id, admin.id],
    );
  });

  test('is a resident’s own building three times a day, and any for an admin', async () => {
    expect(await anna.try.post('/posts', calling(birch()))).toEqual(refusal(403, 'not_your_building'));
    const atOnce = (person, group) =>
      Promise.all(Array.from({ length: 5 }, () => person.try.post('/posts', calling(group))));
    expect(statusCounts(await atOnce(anna, alder()))).toEqual({ 200: 3, 429: 2 });
    expect(statusCounts(await atOnce(admin, birch()))).toEqual({ 200: 5 });
    expect(await postTexts(jan, { myBuilding: true })).toHaveLength(5);
    await server.moveClock(DAY + 1);
    expect((await anna.try.post('/posts', calling(alder()))).status).toBe(200);
  });
});
