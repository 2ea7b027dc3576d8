// Draws the app's icon and splash mark from mobile/assets/mark.svg.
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
