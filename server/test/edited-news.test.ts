// After any run of edits, each inbox holds what the text now means for its owner.
import { MINUTE } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { mailedEstate } from './support/mailed-estate';
import { rich, twoBuildings } from './support/residents';
import { inboxKinds } from './support/server';

const { server, giveAddress, after } = await mailedEstate();
let admin, anna, ola, alder, birch;
beforeEach(async () => {
  const people = await twoBuildings(server);
  ({ admin, anna } = people);
  ola = await giveAddress(people.ola);
  [alder, birch] = people.estate.buildings.map(({ id }) => id);
});

/** Makes a post and edits it, with a minute after each step. */
async function postAndEdit(author, post, ...edits) {
  const { id } = await author.post('/posts', post);
  for (const edit of edits) {
    await after(MINUTE);
    await author.patch(`/posts/${id}`, edit);
  }
  await after(MINUTE);
  return id;
}

describe('an important announcement', () => {
  const IMPORTANT = { category: 'announcement', important: true, text: 'No water' };

  test('alerts a building that was taken off it and put back', async () => {
    await postAndEdit(admin, IMPORTANT, { buildingIds: [birch] }, { buildingIds: [alder, birch] });
    expect(await inboxKinds(ola)).toEqual(['announcement']);
  });

  test('still alerts someone whose mention is edited away', async () => {
    await postAndEdit(admin, { ...IMPORTANT, ...rich`No water, ask ${ola}` }, { text: 'No water' });
    expect(await inboxKinds(ola)).toEqual(['announcement']);
  });

  test('alerts someone whom it had only mentioned, once it is for her building', async () => {
    const post = { ...IMPORTANT, ...rich`Ask ${ola}`, buildingIds: [birch] };
    await postAndEdit(admin, post, { buildingIds: [] });
    expect(ola.subjects()).toEqual(['Important: Ask @Ola']);
  });

  test('alerts someone whom it mentions once, however its buildings grow', async () => {
    const post = { ...IMPORTANT, ...rich`Ask ${ola}`, buildingIds: [alder] };
    await postAndEdit(admin, post, { buildingIds: [] });
    expect(ola.subjects()).toEqual(['Important: Ask @Ola']);
  });

  test('that is unmarked at once is a plain mention', async () => {
    const { id } = await admin.post('/posts', { ...IMPORTANT, ...rich`Ask ${ola}` });
    await admin.patch(`/posts/${id}`, { important: false });
    await after(5 * MINUTE);
    expect((await ola.get('/notifications')).items).toMatchObject([{ kind: 'mention', urgent: false }]);
    expect(ola.subjects()).toEqual(['Marta Lis mentioned you: Ask @Ola']);
  });
});

describe('a mention', () => {
  const withBuilding = ({ text, mentions } = rich`Hello`) => ({
    text: `${text} @x`,
    mentions,
    groupMentions: [{ group: alder, start: text.length + 1, end: text.length + 3 }],
  });

  test('that is edited away and back is mailed, once', async () => {
    const id = await postAndEdit(anna, rich`Hi ${ola}`, { text: 'Hi' });
    for (const edit of [rich`Hi ${ola}`, { text: 'Hi' }, rich`Hi ${ola}`]) {
      await after(5 * MINUTE);
      await anna.patch(`/posts/${id}`, edit);
    }
    await after(5 * MINUTE);
    expect(ola.subjects()).toEqual(['Anna mentioned you: Hi @Ola']);
  });

  test('of a building that is edited away and back is in the bell again', async () => {
    await postAndEdit(anna, withBuilding(), { text: 'Hello' }, withBuilding());
    expect(await inboxKinds(ola)).toEqual(['building_mention']);
  });

  test('that is edited away leaves that of her building', async () => {
    await postAndEdit(anna, withBuilding(rich`${ola} and`), withBuilding());
    expect(await inboxKinds(ola)).toEqual(['building_mention']);
  });

  test('that is edited away leaves the comment to the author and the followers', async () => {
    const post = await ola.post('/posts', { text: 'Who has a drill?' });
    await admin.put(`/posts/${post.id}/following`, { following: true });
    const { id } = await anna.post(`/posts/${post.id}/comments`, rich`${ola} ${admin} I do`);
    await anna.patch(`/comments/${id}`, { text: 'I do' });
    expect([await inboxKinds(ola), await inboxKinds(admin)]).toEqual([['comment'], ['followed_comment']]);
  });
});

test('an author who is going to her own event is told when an admin moves it', async () => {
  const { id } = await ola.post('/posts', {
    text: 'Picnic',
    category: 'event',
    startsAt: '2027-07-03T12:00',
  });
  await ola.put(`/posts/${id}/going`, { going: true });
  await admin.patch(`/posts/${id}`, { startsAt: '2027-07-04T12:00' });
  expect(await inboxKinds(ola)).toEqual(['event_changed']);
});
