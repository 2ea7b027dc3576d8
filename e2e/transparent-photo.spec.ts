import sharp from 'sharp';
import { expect, tap, test } from './support/app';

test('a plan with a transparent background is posted on white', async ({ estate, open }) => {
  const { admin } = estate;
  const plan = sharp({ create: { width: 1700, height: 200, channels: 4, background: '#00000000' } });
  const page = await open(admin, '/post/new');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /Add photos/)]);
  const uploaded = page.waitForResponse('**/uploads');
  await chooser.setFiles({ name: 'plan.png', mimeType: 'image/png', buffer: await plan.png().toBuffer() });

  const { url } = await (await uploaded).json();
  const stored = await (await fetch(admin.url + url, { headers: admin.headers })).arrayBuffer();
  expect((await sharp(stored).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});
