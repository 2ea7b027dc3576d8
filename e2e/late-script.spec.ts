import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dateIn, foundEstate, signIn } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, serve, tap, test, text } from './support/app';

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

/** Gives every script a new name and removes the old one, as a new version does. */
async function upgrade(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|html)$/.test(name));
  const renamed = (words) => words.replace(/-([\da-f]{32})\.js/g, '-$1new.js');
  for (const name of files) {
    const content = await readFile(path.join(folder, name), 'utf8');
    await rm(path.join(folder, name));
    await writeFile(path.join(folder, renamed(name)), renamed(content));
  }
}

test('after an upgrade, each script that has gone offers Reload, and then works', async ({ open }) => {
  const WEB_DIR = await mkdtemp(path.join(tmpdir(), 'estate-web-'));
  await cp('dist/web', WEB_DIR, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await serve(['--demo'], { WEB_DIR });
  // The browser logs an error for each script that has gone, which would fail a page from `open`.
  async function visit(person, route, options = {}) {
    const page = await (await open(person, '/manifest.webmanifest', options)).context().newPage();
    await page.goto(route);
    return page;
  }
  const reloadBy = (page, act) => Promise.all([page.waitForEvent('load'), act()]);
  try {
    const { admin } = await foundEstate(server.url);
    const event = { text: 'Picnic', category: 'event', startsAt: `${dateIn(2)}T12:00` };
    const { id } = await admin.post('/posts', event);
    const page = await visit(admin, `/post/${id}`);
    await expect(button(page, 'Add to calendar')).toBeVisible();
    const places = await visit(admin, '/places');
    await expect(button(places, 'Map')).toBeVisible();
    const outsider = await visit(await signIn(server.url, 'Noor'), '/', { permissions: ['camera'] });
    await expect(button(outsider, /^Scan/)).toBeVisible();
    const profile = await visit(admin, '/profile');
    await expect(button(profile, /^Language/)).toBeVisible();
    const feed = await visit(admin, '/manifest.webmanifest');
    const screens = new Promise((resolve) => feed.route(OTHER_SCREENS, resolve, { times: 1 }));
    await feed.goto('/');
    const heldBack = await screens;
    await upgrade(WEB_DIR);

    await test.step('the calendar', async () => {
      await tap(page, 'Add to calendar');
      await reloadBy(page, () => agree(page, 'Reload'));
      const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Add to calendar')]);
      expect(await readFile(await download.path(), 'utf8')).toContain('Picnic');
    });

    await test.step('the other screens', async () => {
      await heldBack.continue();
      await tap(feed, 'New post');
      await reloadBy(feed, () => tap(feed, 'Reload'));
      await expect(field(feed, 'Post text')).toBeVisible();
    });

    await test.step('the plan of Places', async () => {
      await tap(places, 'Map');
      await reloadBy(places, () => tap(places, 'Reload'));
      await tap(places, 'Map');
      await expect(button(places, 'Zoom in')).toBeVisible();
    });

    await test.step('the QR decoder', async () => {
      await tap(outsider, /^Scan/);
      await reloadBy(outsider, () => agree(outsider, 'Reload'));
      const [decoder] = await Promise.all([
        outsider.waitForResponse(/\/index-\w+\.js$/),
        tap(outsider, /^Scan/),
      ]);
      expect(decoder.status()).toBe(200);
    });

    await test.step('a language', async () => {
      await tap(profile, /^Language/);
      await choose(profile, 'Polski');
      await reloadBy(profile, () => agree(profile, 'Reload'));
      await tap(profile, /^Language/);
      await choose(profile, 'Polski');
      await expect(profile.locator('html')).toHaveAttribute('lang', 'pl');
    });
  } finally {
    await server.close();
    await rm(WEB_DIR, { recursive: true });
  }
});
