// Draws the app's icons and splash mark from mobile/assets/mark.svg.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { inRoot } from './lib/shell.js';

/** @param {string} name */
const asset = (name) => inRoot('mobile', 'assets', name);

const GROUND = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
  <linearGradient id="g" x2="1" y2="1"><stop stop-color="#3a0699"/><stop offset=".6" stop-color="#5f09fe"/><stop offset="1" stop-color="#ee8b60"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#g)"/>
</svg>`;

await sharp(asset('mark.svg')).toFile(asset('mark.png'));
// Android crops its icon, so the mark has wide margins that the square icon does not need.
const large = await sharp(asset('mark.svg'))
  .extract({ left: 152, top: 152, width: 720, height: 720 })
  .resize(1024)
  .toBuffer();
await sharp(Buffer.from(GROUND))
  .composite([{ input: large }])
  .removeAlpha()
  .toFile(asset('icon.png'));

// A status bar shows only the outline of a notification's icon, and shows it small.
await sharp(asset('mark.svg'))
  .extract({ left: 272, top: 265, width: 480, height: 480 })
  .resize(96)
  .toFile(asset('notification.png'));

const webIcons = inRoot('mobile', 'public', 'icons');
mkdirSync(webIcons, { recursive: true });
await sharp(asset('notification.png')).toFile(`${webIcons}/badge.png`);
for (const size of [180, 192, 512])
  await sharp(asset('icon.png')).resize(size).toFile(`${webIcons}/${size}.png`);
