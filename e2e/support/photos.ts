import sharp from 'sharp';
import { button, expect, tap } from './app';

export const jpeg = () =>
  sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export async function pickPhotos(page, count) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /Add photos/);
  const buffer = await jpeg();
  await (
    await chooser
  ).setFiles(
    Array.from({ length: count }, (_, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(button(page, `Remove photo ${count}`)).toBeVisible();
}

export async function addPhotos(page, count) {
  await pickPhotos(page, count);
  await expect(page.getByLabel('Preparing a photo')).toHaveCount(0);
}
