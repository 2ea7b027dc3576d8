import { agree, button, cards, choose, expect, field, tap, test, text } from './support/app';
import { gateBefore } from './support/gate';

const neighbours = (estate) => Promise.all(['Anna', 'Ola', 'Jana'].map((name) => estate.add(name)));
const startChat = async (person, others, name = undefined) =>
  (await person.post('/conversations', { name, memberIds: others.map(({ id }) => id) })).id;

test('a chat with an unsent message is listed as not sent, though the list never had it', async ({
  estate,
  open,
}) => {
  const [anna] = await neighbours(estate);
  const page = await open(anna, '/messages');
  await expect(text(page, 'No messages yet')).toBeVisible();
  await page.route(/\/conversations(\?|$)/, (route) =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await tap(page, 'New chat');
  await choose(page, /Ola/, 'checkbox');
  await tap(page, 'Start chat');
  await field(page, 'Write a message').fill('From the garage');
  await page.context().setOffline(true);
  await tap(page, 'Send message');
  await tap(page, 'Back');
  await expect(button(page, /Ola.*Not sent: From the garage/)).toBeVisible();
});

test('a message that arrives while scrolled up stays unread, behind a button', async ({ estate, open }) => {
  const [anna, ola] = await neighbours(estate);
  const id = await startChat(anna, [ola]);
  const say = (body) => anna.post(`/conversations/${id}/messages`, { body });
  const unread = async () => (await ola.get('/conversations/unread')).count;
  for (let number = 1; number <= 30; number++) await say(`Note ${number}`);
  const page = await open(ola, `/chat/${id}`);
  await expect.poll(unread).toBe(0);
  await cards(page, 'messages').hover();
  await page.mouse.wheel(0, -600);
  await expect(text(page, 'Note 30')).not.toBeInViewport();

  await say('Are you there?');
  await expect(button(page, '1 new message')).toBeVisible();
  await say('Hello?');
  await expect(button(page, '2 new messages')).toBeVisible();
  expect(await unread()).toBe(2);
  await tap(page, '2 new messages');
  await expect(text(page, 'Hello?')).toBeInViewport();
  await expect.poll(unread).toBe(0);
  await expect(button(page, /new message/)).toBeHidden();
});

test('when the creator leaves, the longest-standing member can remove people', async ({ estate, open }) => {
  const [anna, ola, jana] = await neighbours(estate);
  const id = await startChat(anna, [ola], 'Chess');
  await anna.post(`/conversations/${id}/members`, { userIds: [jana.id] });
  const page = await open(ola, `/chat/members/${id}`);
  await expect(text(page, '3 members')).toBeVisible();
  await anna.delete(`/conversations/${id}/members/${anna.id}`);
  await tap(page, 'Remove Jana');
  await agree(page, 'Remove');
  await expect(text(page, '1 member')).toBeVisible();
});

test('a refused group says who cannot be added', async ({ estate, open }) => {
  const [anna, ola] = await neighbours(estate);
  await ola.put(`/blocks/${anna.id}`);
  const page = await open(anna, '/chat/new');
  for (const name of [/Ola/, /Jana/]) await choose(page, name, 'checkbox');
  await tap(page, 'Continue');
  await field(page, 'Group name').fill('Chess');
  await tap(page, 'Create group');
  await expect(text(page, 'You cannot add Ola').first()).toBeVisible();
});

test('a chat with someone blocked has a notice in place of the composer', async ({ estate, open }) => {
  const [anna, ola] = await neighbours(estate);
  const page = await open(anna, `/chat/${await startChat(anna, [ola])}`);
  await expect(field(page, 'Write a message')).toBeVisible();
  await anna.put(`/blocks/${ola.id}`);
  await expect(text(page, 'You have blocked Ola, so neither of you can write here.')).toBeVisible();
  await expect(field(page, 'Write a message')).toBeHidden();
  await tap(page, 'Unblock');
  await expect(field(page, 'Write a message')).toBeVisible();
});

test('someone removed from a group while offline is told so', async ({ estate, open, server }) => {
  const [anna, ola] = await neighbours(estate);
  const id = await startChat(anna, [ola], 'Chess');
  const gate = await gateBefore(server.url);
  const page = await open(ola, `${gate.url}/chat/${id}`);
  await expect(text(page, 'No messages yet. Say hello.')).toBeVisible();
  gate.cut();
  await anna.delete(`/conversations/${id}/members/${ola.id}`);
  gate.restore();
  await expect(text(page, 'You are no longer in this group.')).toBeVisible();
  await expect(text(page, /deleted/)).toBeHidden();
  await page.goto(`/chat/members/${id}`);
  await expect(text(page, 'You are no longer in this group.')).toBeVisible();
  gate.close();
});

test('a tick that was left behind in New chat is no part of the next chat', async ({ estate, open }) => {
  const [anna, ola] = await neighbours(estate);
  const page = await open(anna, '/messages');
  await tap(page, 'New chat');
  await choose(page, /Marta/, 'checkbox');
  await tap(page, 'Back');
  await tap(page, 'New chat');
  await choose(page, /Ola/, 'checkbox');
  await tap(page, 'Start chat');
  await field(page, 'Write a message').fill('Half a thought');
  expect((await anna.get('/conversations')).items).toMatchObject([
    { kind: 'direct', partner: { id: ola.id } },
  ]);

  await page.reload();
  await expect(text(page, 'This is your unsent draft.')).toBeVisible();
  await tap(page, 'Send message');
  await expect(cards(page, 'bubble')).toContainText('Half a thought');
  await expect(field(page, 'Write a message')).toHaveValue('');
});
