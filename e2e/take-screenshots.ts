// Takes the README's pictures from the sample estate.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { signIn } from '../server/test/support/residents';
import { field, PHONE, serve, settled, storeSession } from './support/app';

const { width, height } = PHONE.viewport;
const [SCALE, GAP] = [1.5, 16];

const SHOTS = [
  { who: 'lender', url: '/' },
  {
    who: 'borrower',
    url: '/post/new',
    act: (page) =>
      field(page, 'Post text').pressSequentially('Could my parents borrow your spot on Saturday, @an'),
  },
  { who: 'borrower', url: '/parking' },
  { who: 'borrower', url: '/market', colorScheme: 'dark' },
];

const server = await serve();
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
const layers = [];
try {
  for (const { who, url, act, colorScheme } of SHOTS) {
    const context = await browser.newContext({ ...PHONE, colorScheme, deviceScaleFactor: SCALE });
    await storeSession(context, await signIn(server.url, who, `sample-${who}`));
    const page = await context.newPage();
    await page.goto(server.url + url);
    await settled(page);
    await act?.(page);
    layers.push({
      input: await page.screenshot(),
      top: GAP * SCALE,
      left: (GAP + layers.length * (width + GAP)) * SCALE,
    });
  }
} finally {
  await browser.close();
  await server.close();
}

const sheet = {
  width: (GAP + SHOTS.length * (width + GAP)) * SCALE,
  height: (height + 2 * GAP) * SCALE,
  channels: 3,
  background: '#e4d7ff',
};
await sharp({ create: sheet }).composite(layers).png({ palette: true }).toFile('docs/screenshots.png');
