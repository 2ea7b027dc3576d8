// What was deleted, blocked or renamed must not come back from the device's own copy.
import { dateIn, rich } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, settled, stored, tap, test, text } from './support/app';

const SEARCH = 'Search posts, comments and hashtags';

test("a blocked neighbour's words go from every chip, thread and suggestion, also offline", async ({
  open,
  estate,
}) => {
  const [jan, ola] = [await estate.add('Jan'), await estate.add('Ola')];
  await jan.post('/posts', { text: 'Cheap watches #spam', category: 'help' });
  const { id } = await estate.admin.post('/posts', { text: 'Who has a ladder? #spare', category: 'help' });
  await jan.post(`/posts/${id}/comments`, { text: 'Cheap ladders' });
  const page = await open(ola, `/post/${id}`);
  await expect(cards(page, 'comment')).toContainText('Cheap ladders');
  await tap(page, 'Back');
  await choose(page, 'Help');
  await expect(cards(page, 'post')).toHaveCount(2);
  await choose(page, 'All');
  await field(page, SEARCH).fill('#sp');
  await expect(button(page, '#spam')).toBeVisible();
  await field(page, SEARCH).fill('');

  await cards(page, 'post').getByRole('link', { name: /^Jan/ }).first().click();
  await tap(page, 'Block');
  await agree(page, 'Block');
  await expect.poll(() => stored(page)).not.toContain('Cheap');

  await page.context().setOffline(true);
  await tap(page, 'Back');
  await choose(page, 'Help');
  await expect(cards(page, 'post')).toHaveCount(1);
  await field(page, SEARCH).fill('#sp');
  await settled(page);
  await expect(text(page, /Cheap|#spam/)).toHaveCount(0);
});

test('a deleted comment leaves the search that found it', async ({ open, estate }) => {
  const ola = await estate.add('Ola');
  const { id } = await estate.admin.post('/posts', { text: 'Parcels' });
  await ola.post(`/posts/${id}/comments`, { text: 'My doorcode is 4711' });
  const page = await open(ola);
  await field(page, SEARCH).fill('doorcode');
  await expect(cards(page, 'match')).toHaveText('doorcode');
  await cards(page, 'post').click();
  await tap(cards(page, 'comment'), 'Comment actions');
  await tap(page, 'Delete');
  await agree(page, 'Delete');
  await expect(cards(page, 'comment')).toHaveCount(0);
  await tap(page, 'Back');
  await expect(text(page, /4711/)).toHaveCount(0);
  await expect(field(page, SEARCH)).toHaveValue('doorcode');
  await expect.poll(() => stored(page)).not.toContain('4711');
});

test('the name of someone who deleted their account while the app was closed goes from a chat that is not open', async ({
  open,
  estate,
}) => {
  const [anna, ola, jan] = [
    await estate.add('Anna'),
    await estate.add('Ola'),
    await estate.add('Jan Secret'),
  ];
  const { id } = await anna.post('/conversations', { name: 'Gardeners', memberIds: [ola.id] });
  await anna.post(`/conversations/${id}/members`, { userIds: [jan.id] });
  await jan.post(`/conversations/${id}/messages`, { body: 'Hello' });
  const page = await open(ola, `/chat/${id}`);
  await expect(text(page, 'Jan Secret joined')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('olderCursor');
  await page.goto('about:blank');

  await jan.delete('/me');
  await page.goto('/');
  await expect.poll(() => stored(page)).not.toContain('Secret');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto(`/chat/${id}`);
  await expect(text(page, 'Former resident joined')).toBeVisible();
});

test('a post that was deleted while it was open stays gone when the signal goes', async ({
  open,
  estate,
}) => {
  const { id } = await estate.admin.post('/posts', { text: 'Said in anger' });
  const page = await open(await estate.add('Ola'), `/post/${id}`);
  await expect.poll(() => stored(page)).toContain('Said in anger');
  await estate.admin.delete(`/posts/${id}`);
  await expect(text(page, 'This is no longer here')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  const failed = page.waitForEvent('requestfailed', (request) => request.url().endsWith(id));
  await estate.admin.patch('/me', { displayName: 'Marta Nowak' });
  await failed;
  await settled(page);
  await expect(text(page, 'This is no longer here')).toBeVisible();
  expect(await stored(page)).not.toContain('Said in anger');
});

test('a rename leaves a mention of the board whole', async ({ open, estate }) => {
  const anna = await estate.add('Anna');
  const written = rich`${anna} asks what @Board thinks`;
  const start = written.text.indexOf('@Board');
  await anna.post('/posts', { ...written, groupMentions: [{ group: 'board', start, end: start + 6 }] });
  const page = await open(await estate.add('Ola'));
  await expect(cards(page, 'post')).toBeVisible();
  await anna.patch('/me', { displayName: 'Anna Nowak-Kowalska' });
  await expect(cards(page, 'post')).toContainText('@Anna Nowak-Kowalska asks what @Board thinks');
});

test("a group's members show a building's new name, and the admin's space a new booking", async ({
  open,
  estate,
}) => {
  const { admin, buildings } = estate;
  const ola = await estate.add('Ola');
  const group = await ola.post('/conversations', { name: 'Gardeners', memberIds: [admin.id] });
  const hours = { openFrom: '16:00', openTo: '22:00', slotMinutes: 60, maxHoursPerWeek: 2 };
  const gym = await admin.post('/admin/spaces', { name: 'Gym', ...hours });
  const members = await open(ola, `/chat/members/${group.id}`);
  const space = await open(admin, `/admin/space?id=${gym.id}`);
  await Promise.all([members, space].map((page) => settled(page)));

  await admin.patch(`/admin/buildings/${buildings[0].id}`, { name: 'Ash House' });
  await expect(text(members, /Ash House/)).toHaveCount(2);
  await ola.post('/bookings', { spaceId: gym.id, start: `${dateIn(3)}T18:00` });
  await expect(text(space, /^1 coming booking/)).toBeVisible();
});

test('whoever signs in on a device that was signed out from another starts at their own Feed', async ({
  open,
  estate,
}) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, '/account/blocked');
  await settled(page);
  await ola.delete('/auth/session');
  await tap(page, /Anna Kowal/);
  await expect(cards(page, 'post').first()).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('/account/blocked');
  await expect(page).toHaveURL('/');
});
