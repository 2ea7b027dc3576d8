import { cards, expect, field, settled, stored, tap, test } from './support/app';
import { upload } from './support/market';

const hasBuiltSchemas = (page) => page.evaluate(() => '__zod_globalRegistry' in globalThis);

test('the Feed opens with no schema built, and a form builds its own', async ({ open, estate }) => {
  await estate.admin.post('/posts', { text: 'The lift works again' });
  const page = await open(estate.admin);
  await expect.poll(() => stored(page)).toContain('The lift');
  await page.reload();
  await expect(cards(page, 'post')).toHaveCount(1);
  await settled(page);
  expect(await hasBuiltSchemas(page)).toBe(false);

  await tap(page, 'New post');
  await expect(field(page, 'Post text')).toBeVisible();
  expect(await hasBuiltSchemas(page)).toBe(true);
});

test('a photo stops downloading when its card goes, and loads when the card is back', async ({
  open,
  estate: { admin },
}) => {
  await admin.post('/posts', { text: 'Free sofa', photoUrls: [await upload(admin)] });
  const page = await open(admin, '/manifest.webmanifest');
  const held = new Promise((resolve) => page.route('**/uploads/**', resolve, { times: 1 }));
  await page.goto('/');
  const download = (await held).request();

  const stopped = page.waitForEvent('requestfailed', (request) => request === download);
  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await stopped;

  await tap(page, 'Clear filters');
  await expect(cards(page, 'post').locator('img[src^="blob:"]')).toBeVisible();
});
