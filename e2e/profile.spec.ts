import sharp from 'sharp';
import { rich, signIn } from '../server/test/support/residents';
import { agree, button, choose, expect, field, openTab, tap, test, text } from './support/app';

const toggle = (page, name) => page.getByRole('switch', { name: new RegExp(`^${name}`) });
const storedKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^personal:/.test(key)));

async function pickFile(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a photo')]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

async function switchOff(page, name) {
  await Promise.all([
    page.waitForResponse((reply) => reply.request().postData()?.includes(`"${name.toLowerCase()}":false`)),
    toggle(page, name).click(),
  ]);
}

test('a new name and photo survive a failed save, and reach the neighbours', async ({ estate, open }) => {
  const ola = await estate.add('Ola Berg');
  const card = () => estate.admin.get(`/members/${ola.id}`);
  const page = await open(ola, '/profile');
  await tap(page, 'Name and photo');
  await field(page, 'Display name').fill(' ');
  await tap(page, 'Save');
  await expect(text(page, 'Fill this in')).toBeVisible();

  await field(page, 'Display name').fill(' Ola  Lind ');
  const create = { width: 300, height: 200, channels: 3, background: 'teal' };
  await pickFile(page, await sharp({ create }).jpeg().toBuffer());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'Save');
  await expect(text(page, "You're offline").first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, 'The connection is back. Try again')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ola Lind' })).toBeVisible();
  expect(await card()).toMatchObject({
    displayName: 'Ola Lind',
    photoUrl: expect.stringContaining('/uploads/'),
  });

  await tap(page, 'Name and photo');
  await tap(page, 'Remove photo');
  await tap(page, 'Back');
  await agree(page, 'Discard');
  await tap(page, 'Name and photo');
  await field(page, 'Display name').fill('Ola Holm');
  await tap(page, 'Save');
  await expect
    .poll(card)
    .toMatchObject({ displayName: 'Ola Holm', photoUrl: expect.stringContaining('/uploads/') });

  await tap(page, 'Name and photo');
  await tap(page, 'Remove photo');
  await tap(page, 'Save');
  await expect.poll(card).toMatchObject({ displayName: 'Ola Holm', photoUrl: null });
});

test('a toggle silences its alerts, but never an important announcement', async ({ estate, open }) => {
  const { admin } = estate;
  const ola = await estate.add('Ola Berg');
  const page = await open(ola, '/profile');
  const pushes = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payload.includes('["push"') && pushes.push(payload)),
  );
  await tap(page, 'Notification settings');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(6);
  await switchOff(page, 'Posts');
  await page.reload();
  await expect(toggle(page, 'Posts')).not.toBeChecked();
  await expect(text(page, /while you are looking at|open in the background/)).toBeVisible();

  await expect(async () => {
    await admin.post('/posts', rich`Heard, ${ola}`);
    await expect(text(page, 'Marta Lis mentioned you')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await switchOff(page, 'Mentions');
  await admin.post('/posts', rich`Silenced, ${ola}`);
  await admin.post('/posts', { text: 'Silenced too' });
  await admin.post('/posts', { text: 'No water today', category: 'announcement', important: true });

  await expect(text(page, 'Important announcement')).toBeVisible();
  expect(pushes.join()).toContain('No water today');
  expect(pushes.join()).not.toContain('Silenced');
});

test('a toggle that could not be saved moves back', async ({ estate, open }) => {
  const page = await open(estate.admin, '/account/notifications');
  await expect(toggle(page, 'Parking')).toBeChecked();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await toggle(page, 'Parking').click();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(toggle(page, 'Parking')).toBeChecked();
});

test('the theme switches, is kept, and can follow the device again', async ({ estate, open }) => {
  const [darkText, lightText] = ['rgb(15, 15, 20)', 'rgb(241, 243, 247)'];
  const page = await open(estate.admin, '/profile', { colorScheme: 'light' });
  const title = page.getByRole('heading', { name: 'Theme' });
  await tap(page, /^Theme/);
  await expect(title).toHaveCSS('color', darkText);

  await choose(page, 'Dark');
  await expect(title).toHaveCSS('color', lightText);
  await page.reload();
  await expect(title).toHaveCSS('color', lightText);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await choose(page, 'Same as the device');
  await expect(title).toHaveCSS('color', darkText);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', lightText);
});

test('unblocking a neighbour brings their posts back', async ({ estate, open }) => {
  const [ola, jan] = [await estate.add('Ola Berg'), await estate.add('Jan Roe')];
  await jan.post('/posts', { text: 'Sorry about the drilling' });
  await ola.put(`/blocks/${jan.id}`);
  const page = await open(ola);
  await expect(text(page, /^No posts yet/)).toBeVisible();
  await openTab(page, 'Profile');
  await tap(page, 'Blocked neighbours');
  await tap(page, 'Unblock Jan Roe');
  await expect(text(page, 'You have blocked no one')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Feed');
  await expect(text(page, 'Sorry about the drilling')).toBeVisible();
});

test('leaving asks first, and ends access on every phone at once', async ({ estate, open }) => {
  const ola = await estate.add('Ola Berg');
  await estate.admin.post('/posts', { text: 'The gate code is changing' });
  const tablet = await open(await signIn(ola.url, ola.name, ola.idToken));
  await expect(text(tablet, 'The gate code is changing')).toBeVisible();
  const page = await open(ola, '/profile');
  await tap(page, 'Leave the estate');
  await agree(page, 'Not now');
  expect((await ola.try.get('/posts')).status).toBe(200);

  await tap(page, 'Leave the estate');
  await expect(text(page, 'Leave Test Court?')).toBeVisible();
  await agree(page, 'Leave the estate');
  for (const phone of [page, tablet]) await expect(text(phone, 'Join estate')).toBeVisible();
  await expect(tablet.getByText('The gate code is changing')).toHaveCount(0);
  expect((await ola.try.get('/posts')).status).toBe(403);
});

test('deleting the account signs out, empties the phone and keeps the posts', async ({ estate, open }) => {
  const ola = await estate.add('Ola Berg');
  await ola.post('/posts', { text: 'Moving to the seaside' });
  const page = await open(ola, '/profile');
  await expect.poll(() => storedKeys(page)).not.toEqual([]);
  await tap(page, 'Delete account');
  await agree(page, 'Delete account');

  await expect(page).toHaveURL(/sign-in/);
  await expect.poll(() => storedKeys(page)).toEqual([]);
  expect((await ola.try.get('/me')).status).toBe(401);
  const neighbour = await open(estate.admin);
  await expect(text(neighbour, 'Moving to the seaside')).toBeVisible();
  await expect(text(neighbour, 'Former resident')).toBeVisible();
});

test('someone who is waiting, or has no estate, can delete their account', async ({ estate, open }) => {
  for (const person of [await estate.apply('Ola Berg'), await signIn(estate.admin.url, 'Jan Roe')]) {
    const page = await open(person);
    await tap(page, 'More actions');
    await tap(page, 'Delete account');
    await expect(text(page, 'Delete your account?')).toBeVisible();
    await agree(page, 'Delete account');
    await expect(page).toHaveURL(/sign-in/);
    expect((await person.try.get('/me')).status).toBe(401);
  }
});

test('the last admin is told to hand over, and can then leave', async ({ estate, open }) => {
  await estate.add('Ola Berg');
  const page = await open(estate.admin, '/profile');
  await tap(page, 'Delete account');
  await agree(page, 'Delete account');
  await expect(text(page, 'You are the only admin')).toBeVisible();
  await agree(page, 'Not now');

  await tap(page, 'Leave the estate');
  await agree(page, 'Leave the estate');
  await agree(page, 'Choose an admin');
  await tap(page, 'Manage Ola Berg');
  await tap(page, 'Make admin');
  await agree(page, 'Make admin');
  await expect(text(page, /· Admin/)).toHaveCount(2);

  await tap(page, 'Back');
  await tap(page, 'Leave the estate');
  await agree(page, 'Leave the estate');
  await expect(text(page, 'Join estate')).toBeVisible();
});
