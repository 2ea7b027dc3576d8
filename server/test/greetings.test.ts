import { DAY, MINUTE } from '@estate/contract';
import { beforeEach, expect, test } from 'vitest';
import { everything } from './support/residents';
import { refusal, startServer } from './support/server';

const server = await startServer();
let estate, anna, ola;
beforeEach(async () => {
  estate = await server.foundEstate();
  await server.moveClock(15 * DAY);
  [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
});

const greet = (person, { id }) => person.try.post(`/members/${id}/greeting`);
const strip = (person) => everything(person, '/members/new', { limit: 2 });
const names = async (person) => (await strip(person)).map(({ displayName }) => displayName);
const messagesIn = async (id) => (await anna.get(`/conversations/${id}/messages`)).items;

test('the strip has the own building first, then the newest, and never oneself', async () => {
  for (const [name, building] of [
    ['Far', 1],
    ['Near', 0],
    ['Farther', 1],
  ]) {
    await server.moveClock(MINUTE);
    await estate.add(name, { building });
  }
  await estate.apply('Pending');
  await (await estate.add('Gone')).delete('/me/membership');
  expect(await names(anna)).toEqual(['Near', 'Ola', 'Farther', 'Far']);
});

test('someone is new for 14 days from their approval', async () => {
  const jan = await estate.apply('Jan');
  await server.moveClock(14 * DAY - MINUTE);
  await estate.admin.post('/admin/memberships/approve', { ids: [jan.membershipId] });
  expect(await names(anna)).toEqual(['Jan', 'Ola']);
  await server.moveClock(MINUTE);
  expect(await names(anna)).toEqual(['Jan']);
});

test("many taps send one wave, in the pair's plain chat, and tell the other devices", async () => {
  const chat = await ola.post('/conversations', { memberIds: [anna.id] });
  const tablet = await server.connect(await server.signIn('Anna', anna.idToken));
  const greeting = { mine: true, conversationId: chat.id };
  const replies = await Promise.all(Array.from({ length: 8 }, () => greet(anna, ola)));
  expect(replies.map(({ body }) => body)).toEqual(Array(8).fill(greeting));
  expect(await messagesIn(chat.id)).toMatchObject([{ body: '👋', authorId: anna.id, system: false }]);
  expect(await strip(anna)).toMatchObject([{ greeting }]);
  expect(await strip(estate.admin)).toMatchObject([{ greeting: null }, { greeting: null }]);
  expect(await tablet.heard('changed')).toEqual([{ topic: 'members' }]);
});

test('of two who greet each other at once, one sends and the other is shown as greeted', async () => {
  const [first, second] = (await Promise.all([greet(anna, ola), greet(ola, anna)])).map(({ body }) => body);
  expect(second).toEqual({ mine: !first.mine, conversationId: first.conversationId });
  expect(await messagesIn(first.conversationId)).toHaveLength(1);
  expect([await strip(anna), await strip(ola)]).toMatchObject([
    [{ greeting: first }],
    [{ greeting: second }],
  ]);
});

test('a block hides the pair from each other, and a refused greeting is not used up', async () => {
  await ola.put(`/blocks/${anna.id}`);
  expect([await names(anna), await names(ola)]).toEqual([[], []]);
  expect(await greet(anna, ola)).toEqual(refusal(403, 'blocked'));
  await ola.delete(`/blocks/${anna.id}`);
  expect(await messagesIn((await greet(anna, ola)).body.conversationId)).toHaveLength(1);
});

test('no one greets themselves or someone who has left', async () => {
  await ola.delete('/me/membership');
  expect(await greet(anna, anna)).toEqual(refusal(400, 'not_yourself'));
  expect(await greet(anna, ola)).toEqual(refusal(409, 'neighbour_gone'));
});

test('deleting an account erases its greetings', async () => {
  await greet(anna, ola);
  await greet(ola, estate.admin);
  await ola.delete('/me');
  expect(JSON.stringify((await server.dump()).greetings)).not.toContain(ola.id);
});
