import { buildEverything } from './lib/builds.js';
import { findChromium } from './lib/chromium.js';
import { run } from './lib/shell.js';

await buildEverything();
run('tsx', ['e2e/take-screenshots.ts'], { env: { CHROMIUM: await findChromium() } });
