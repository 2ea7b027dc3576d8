import sharp from 'sharp';
import { button, expect, field, stored, tap, test, text } from './support/app';

const NOTE =
  'See „menu.example.com/pizza“, write to board@example.org or ring +48 601 234 567 or 020 7946 0958. ' +
  'Gate code 482913, 1 500 000 zł, due 12.03.2027. #pizza';
const TARGETS = [
  'https://menu.example.com/pizza',
  'mailto:board@example.org',
  'tel:+48601234567',
  'tel:02079460958',
];

const targets = (page) =>
  page
    .locator('a[href*=":"]')
    .filter({ visible: true })
    .evaluateAll((links) => links.map(({ href }) => href));

test('addresses and phone numbers can be tapped wherever people write them', async ({ open, estate }) => {
  const { admin } = estate;
  const ola = await estate.add('Ola');
  const post = await admin.post('/posts', { text: NOTE });
  await admin.post(`/posts/${post.id}/comments`, { text: NOTE });
  const chat = await admin.post('/conversations', { memberIds: [ola.id] });
  await admin.post(`/conversations/${chat.id}/messages`, { body: NOTE });
  await admin.put('/admin/contacts', { contacts: NOTE });
  const form = new FormData();
  const photo = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
  form.append('file', new Blob([await photo.jpeg().toBuffer()], { type: 'image/jpeg' }), 'oven.jpg');
  const photoUrls = [(await admin.post('/uploads', form)).url];
  const listing = await admin.post('/listings', {
    title: 'Oven',
    priceMinor: 0,
    photoUrls,
    description: NOTE,
  });

  const page = await open(ola, `/post/${post.id}`);
  await expect.poll(() => targets(page)).toEqual([...TARGETS, ...TARGETS]);
  await expect(page.getByRole('link', { name: '#pizza' })).toHaveCount(2);
  for (const route of [`/chat/${chat.id}`, '/estate', `/listing/${listing.id}`]) {
    await page.goto(route);
    await expect.poll(() => targets(page)).toEqual(TARGETS);
    await expect(page.getByRole('link', { name: '#pizza' })).toHaveCount(0);
  }
});

test('a link in a card opens in a new tab, and not the post as well', async ({ open, estate, server }) => {
  await estate.admin.post('/posts', { text: `Is it up? ${server.url}/api/v1/health` });
  const page = await open(estate.admin);
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    page
      .getByRole('link', { name: /health$/ })
      .last()
      .click(),
  ]);
  await expect(tab).toHaveURL(/health$/);
  await expect(page).toHaveURL('/');
});

test('each line is aligned by its own script', async ({ open, estate }) => {
  const { id } = await estate.admin.post('/posts', { text: 'שלום לכולם\nHello' });
  const body = text(await open(estate.admin, `/post/${id}`), /Hello/);
  const gaps = await body.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const [box, lines] = [element.getBoundingClientRect(), [...range.getClientRects()]];
    const first = lines.filter(({ top }) => top < box.top + box.height / 2 - 5);
    return [box.right - Math.max(...first.map(({ right }) => right)), lines.at(-1).left - box.left];
  });
  expect(gaps.map(Math.abs).map(Math.round)).toEqual([0, 0]);
});

test('namesakes differ in the picker, and a newcomer is asked to add to a name in use', async ({
  open,
  estate,
}) => {
  await estate.add('Jan Kowalski');
  await estate.add('Jan Kowalski');
  const page = await open(estate.admin, '/post/new');
  await field(page, 'Post text').pressSequentially('Thanks.@jan');
  await expect(page.getByRole('menuitem')).toHaveText([/joined .*no\. 1$/, /joined .*no\. 2$/]);

  const third = await estate.apply('Jan Kowalski');
  const waiting = await open(third);
  await expect(text(waiting, /A neighbour already has this name/)).toBeVisible();
  await field(waiting, 'Your name').fill('Jan M. Kowalski');
  await tap(waiting, 'Change name');
  await expect(button(waiting, 'Change name')).toBeHidden();
  expect((await third.get('/me')).user.displayName).toBe('Jan M. Kowalski');
});

test('with no server, the picker has the last known members, or says that it has none', async ({
  open,
  estate,
}) => {
  const page = await open(await estate.add('Ola'), '/post/new');
  await expect.poll(() => stored(page)).toContain('/members/all');
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.reload();
  await field(page, 'Post text').pressSequentially('@mar');
  await expect(page.getByRole('menuitem')).toHaveText(/Marta Lis/);

  const fresh = await open(estate.admin, '/profile');
  await fresh.route('**/members/all', (route) => route.abort());
  await fresh.goto('/post/new');
  await field(fresh, 'Post text').pressSequentially('@o');
  await expect(text(fresh, /names are not on this device yet/)).toBeVisible();
});
