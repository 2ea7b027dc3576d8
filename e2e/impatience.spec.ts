import sharp from 'sharp';
import { button, cards, expect, field, tap, test } from './support/app';

test('a double tap on Approve does not admit the next applicant too', async ({ open, estate }) => {
  for (const name of ['Ola', 'Jan']) await estate.apply(name);
  const page = await open(estate.admin, '/admin/joins');
  const { x, y, width, height } = await button(page, 'Approve Ola').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(button(page, 'Approve Ola')).toBeHidden();
  expect(await button(page, 'Approve Jan').boundingBox()).toMatchObject({ y });
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.reload();
  await expect(button(page, 'Approve Jan')).toBeVisible();
});

test('Post waits for photos that were only just chosen', async ({ open, estate }) => {
  const page = await open(estate.admin, '/post/new');
  const buffer = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await field(page, 'Post text').fill('The garden');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Add photos/)]);
  await chooser.setFiles([1, 2].map((number) => ({ name: `${number}.jpg`, mimeType: 'image/jpeg', buffer })));
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await tap(page, 'Post');
  await expect(cards(page, 'post')).toHaveCount(1, { timeout: 45_000 });
  expect((await estate.admin.get('/posts')).items[0].photos).toHaveLength(2);
});
