import { button, cards, expect, field, openTab, tap, test, text } from './support/app';

const OTHER_SCREENS = /\/screens-\w+\.js$/;

test('the Feed needs no other screen, and a failed download of those can be tried again', async ({
  open,
  estate,
}) => {
  await estate.admin.post('/posts', { text: 'The lift works again' });
  const page = await open(estate.admin, '/manifest.webmanifest');
  await page.route(OTHER_SCREENS, (route) => route.abort());
  await page.goto('/');
  await expect(cards(page, 'post')).toContainText('The lift works again');

  await openTab(page, 'Market');
  await expect(button(page, 'Try again')).toBeVisible();
  await openTab(page, 'Feed');
  await tap(page, 'New post');
  await expect(text(page, 'It will load when the connection is back.')).toBeVisible();
  await expect(button(page, 'Back')).toBeVisible();

  await page.unroute(OTHER_SCREENS);
  await tap(page, 'Try again');
  await expect(field(page, 'Post text')).toBeVisible();
});

test('the other screens are downloaded without being asked for, and then open offline', async ({
  open,
  estate,
}) => {
  const page = await open(estate.admin, '/manifest.webmanifest');
  const [download] = await Promise.all([page.waitForResponse(OTHER_SCREENS), page.goto('/')]);
  await download.finished();
  await page.context().setOffline(true);
  await tap(page, 'New post');
  await expect(field(page, 'Post text')).toBeVisible();
});

test('while the script loads, an outline shows and the Feed is asked for, and later news still arrives', async ({
  open,
  estate,
}) => {
  await estate.admin.post('/posts', { text: 'Before the script' });
  const page = await open(await estate.add('Ola'), '/manifest.webmanifest');
  const script = new Promise((resolve) => page.route(/\/entry-\w+\.js$/, resolve));
  await Promise.all([page.waitForResponse('**/api/v1/posts'), page.goto('/', { waitUntil: 'commit' })]);
  await expect(page.locator('#splash')).toBeVisible();

  await estate.admin.post('/posts', { text: 'During the script' });
  await (await script).continue();
  await expect(cards(page, 'post').last()).toContainText('Before the script');
  await expect(page.locator('#splash')).toHaveCount(0);
  await expect(button(page, 'New posts').or(text(page, 'During the script'))).toBeVisible();
});
