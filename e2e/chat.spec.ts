import { signIn } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, tap, test, text } from './support/app';

const bubbles = (page) => cards(page, 'bubble');
const starting = (...bodies) => bodies.map((body) => new RegExp(`^${body}\\d\\d:\\d\\d$`));
const messagesTab = (page) => page.getByRole('tab', { name: /^Messages/ });

async function write(page, body) {
  await field(page, 'Write a message').fill(body);
  await tap(page, 'Send message');
}

async function pick(page, typed, name) {
  await field(page, 'Search neighbours').fill(typed);
  await choose(page, new RegExp(name), 'checkbox');
}

/** Anna and Ola, with a direct chat. `say` writes in it as Anna. */
async function directChat(estate) {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await anna.post('/conversations', { memberIds: [ola.id] });
  return {
    anna,
    ola,
    route: `/chat/${id}`,
    say: (body) => anna.post(`/conversations/${id}/messages`, { body }),
  };
}

test('5. Group join and leave lines', async ({ estate, open }) => {
  const [anna, ola, jana] = await Promise.all(['Anna', 'Ola', 'Jana'].map((name) => estate.add(name)));
  const { id } = await anna.post('/conversations', { name: 'Gardeners', memberIds: [ola.id] });
  const [annas, olas, janas] = [
    await open(anna, `/chat/${id}`),
    await open(ola, `/chat/${id}`),
    await open(jana, '/messages'),
  ];
  await write(olas, 'Before Jana');
  await expect(text(annas, 'Before Jana')).toBeVisible();

  await tap(annas, 'Members');
  await tap(annas, 'Add people');
  await field(annas, 'Search neighbours').fill('ola');
  await expect(text(annas, 'Already in the group')).toBeVisible();
  await pick(annas, 'ja', 'Jana');
  await tap(annas, 'Add to group');
  await expect(text(olas, 'Jana joined')).toBeVisible();
  await tap(janas, /Gardeners/);

  await tap(annas, 'Remove Ola');
  await agree(annas, 'Remove');
  await expect(text(annas, '2 members')).toBeVisible();
  await tap(annas, 'Back');
  await write(annas, 'After Ola');
  await expect(text(janas, 'After Ola')).toBeVisible();

  for (const page of [annas, olas, janas])
    await expect(text(page, /^\w+ (joined|left)$/)).toHaveText(['Ola left', 'Jana joined']);
  await expect(bubbles(janas)).toHaveCount(1);
  await expect(bubbles(olas)).toHaveText(starting('Before Jana'));
  await expect(text(olas, 'You are no longer in this group.')).toBeVisible();
  await expect(field(olas, 'Write a message')).toBeHidden();

  await jana.post(`/conversations/${id}/members`, { userIds: [ola.id] });
  await write(olas, 'Back again');
  await expect(text(annas, 'Back again')).toBeVisible();
  await expect(bubbles(olas)).toHaveText(starting('Back again'));
});

test('a new chat is direct with one neighbour, and a named group with several', async ({ estate, open }) => {
  const [anna, lucja] = await Promise.all(
    ['Anna', 'Łucja Bąk', 'Søren Holm'].map((name) => estate.add(name)),
  );
  const page = await open(anna, '/messages');
  await tap(page, 'New chat');
  await pick(page, 'bak', 'Łucja Bąk');
  await tap(page, 'Start chat');
  await write(page, 'Just us');
  await tap(page, 'Back');

  await tap(page, 'New chat');
  await pick(page, 'luc', 'Łucja Bąk');
  await pick(page, 'soren', 'Søren Holm');
  await tap(page, 'Continue');
  await tap(page, 'Create group');
  await expect(text(page, 'Fill this in')).toBeVisible();
  await field(page, 'Group name').fill('Chess');
  await page.reload();
  await tap(page, 'Continue');
  await tap(page, 'Create group');
  await write(page, 'All three');

  const lucjas = await open(lucja, '/messages');
  await tap(lucjas, /Anna: All three/);
  await tap(lucjas, 'Members');
  await expect(text(lucjas, '3 members')).toBeVisible();
  await expect(button(lucjas, /^Remove/)).toHaveCount(0);
  await tap(lucjas, 'Leave group');
  await agree(lucjas, 'Leave group');
  await expect(button(lucjas, /Just us/)).toBeVisible();
  await expect(button(lucjas, /Chess/)).toBeHidden();

  await expect(text(page, 'Łucja Bąk left')).toBeVisible();
  await lucja.patch('/me', { displayName: 'Łucja Nowak' });
  await page.reload();
  await expect(text(page, 'Łucja Nowak left')).toBeVisible();
});

test('unread counts show on the row and the tab, and clear on every device', async ({ estate, open }) => {
  const { ola, say } = await directChat(estate);
  const [phone, tablet] = [await open(ola), await open(ola, '/messages')];
  await say('one');
  await say('two');
  await expect(messagesTab(phone)).toHaveAccessibleName('Messages, 2 unread');
  await expect(tablet.getByRole('img', { name: '2 unread' })).toBeVisible();

  await openTab(phone, 'Messages');
  await tap(phone, /2 unread/);
  await expect(messagesTab(tablet)).toHaveAccessibleName('Messages');
  await expect(tablet.getByRole('img', { name: /unread/ })).toBeHidden();
});

test('a message notifies only while its chat is closed', async ({ estate, open }) => {
  const { ola, say } = await directChat(estate);
  const page = await open(ola, '/messages');
  const frames = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(payload)));
  const acknowledgements = () => frames.filter((frame) => /^43\d+\[\{"ok":true/.test(frame)).length;
  await say('first');
  await page.reload();
  await tap(page, /1 unread/);
  await expect.poll(acknowledgements).toBe(1);
  await say('seen');
  await expect(bubbles(page)).toHaveCount(2);

  await tap(page, 'Back');
  await expect.poll(acknowledgements).toBe(2);
  await say('missed');
  await expect(text(page, 'Message from Anna')).toBeVisible();
  expect(frames.filter((frame) => frame.includes('["push"'))).toEqual([expect.stringContaining('missed')]);
});

test('older messages load on scroll, and writing returns to the end', async ({ estate, open }) => {
  const { ola, route, say } = await directChat(estate);
  for (let number = 1; number <= 110; number++) await say(`Note ${number}`);
  const page = await open(ola, route);
  await expect(text(page, 'Note 110')).toBeInViewport();
  await expect(text(page, 'Note 1')).toBeHidden();

  await cards(page, 'messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(text(page, 'Note 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await write(page, 'Read them all');
  await expect(text(page, 'Read them all')).toBeInViewport();
});

test('what was missed in a cut connection or a restart arrives once, in order', async ({
  estate,
  open,
  server,
}) => {
  const { ola, route, say } = await directChat(estate);
  const page = await open(ola, '/messages');
  let [isCut, line] = [false, null];
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isCut ? socket.close() : (line = socket).connectToServer(),
  );
  await page.goto(route);
  await say('one');
  await expect(bubbles(page)).toHaveCount(1);

  isCut = true;
  await expect.poll(() => line).not.toBeNull();
  await line.close();
  await say('two');
  await say('three');
  isCut = false;
  await expect(bubbles(page)).toHaveText(starting('three', 'two', 'one'));

  await server.restart();
  await say('four');
  await say('five');
  await expect(bubbles(page)).toHaveText(starting('five', 'four', 'three', 'two', 'one'));
});

test('an unsent message survives a reload, and Retry sends it once', async ({ estate, open }) => {
  const { anna, ola, route } = await directChat(estate);
  const [annas, olas] = [await open(anna, route), await open(ola, route)];
  await expect(text(annas, 'No messages yet. Say hello.')).toBeVisible();
  await annas.context().setOffline(true);
  await expect(text(annas, 'Offline')).toBeVisible();
  await write(annas, 'Never mind');
  await tap(annas, 'Delete');
  await agree(annas, 'Delete');
  await write(annas, 'From the garage');
  await expect(text(annas, 'Not sent')).toBeVisible();

  await annas.context().setOffline(false);
  await annas.reload();
  await expect(bubbles(annas)).toHaveText(['From the garageNot sent']);
  await expect(bubbles(olas)).toHaveCount(0);
  await tap(annas, 'Retry');
  for (const page of [annas, olas]) await expect(bubbles(page)).toHaveText(starting('From the garage'));
});

test('when the other person deletes their account, the chat stays and says why it is closed', async ({
  estate,
  open,
}) => {
  const { anna, ola, route, say } = await directChat(estate);
  await say('Goodbye');
  const page = await open(ola, route);
  await expect(field(page, 'Write a message')).toBeVisible();
  await anna.delete('/me');
  await expect(
    text(page, 'Former resident no longer lives here, so you cannot write to them.'),
  ).toBeVisible();
  await expect(field(page, 'Write a message')).toBeHidden();
  await expect(bubbles(page)).toHaveText(starting('Goodbye'));
});

test('a chat about a listing leads back to it', async ({ server, open }) => {
  const buyer = await signIn(server.url, 'Buyer', 'sample-borrower');
  const listing = (await buyer.get('/listings')).items.find(({ seller }) => seller.id !== buyer.id);
  const chat = await buyer.post('/conversations', { memberIds: [listing.seller.id], listingId: listing.id });
  const page = await open(buyer, `/chat/${chat.id}`);
  await tap(page, listing.title);
  await expect(page).toHaveURL(`/listing/${listing.id}`);
  await expect(button(page, 'Message seller')).toBeVisible();
});
