// `npm test` runs every part. `npm test -- lint server` runs only those named.
import { buildServer, buildWebApp, install } from './lib/builds.js';
import { findChromium } from './lib/chromium.js';
import { startScratchCluster } from './lib/postgres.js';
import { announce, inRoot, run, stop } from './lib/shell.js';

/** @type {Record<string, () => unknown>} */
const parts = {
  lint() {
    run('prettier', ['--check', '--log-level', 'warn', '--cache', '.']);
    run('eslint', ['--max-warnings', '0', '.']);
    run('knip', []);
  },

  types() {
    for (const project of ['contract', '.', 'mobile']) run('tsc', ['-p', project]);
  },

  async server() {
    await buildServer();
    const cluster = await startScratchCluster();
    if (!cluster && process.env.REQUIRE_POSTGRES)
      stop('PostgreSQL is not installed, and REQUIRE_POSTGRES is set.');
    console.log(
      cluster
        ? 'The API tests run on SQLite and on PostgreSQL.'
        : 'PostgreSQL is not installed, so the API tests run on SQLite only.',
    );
    run('vitest', ['run'], { env: { TEST_POSTGRES_URL: cluster?.url ?? '' } });
    cluster?.stop();
  },

  async app() {
    await buildServer();
    run('jest', [], { cwd: inRoot('mobile') });
  },

  async browser() {
    await buildServer();
    await buildWebApp();
    run('playwright', ['test'], { env: { CHROMIUM: await findChromium() } });
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(parts);
const unknown = chosen.find((name) => !Object.hasOwn(parts, name));
if (unknown) stop(`There is no part "${unknown}". Choose from ${Object.keys(parts).join(', ')}.`);

await install();
for (const name of chosen) {
  announce(`Testing: ${name}`);
  await parts[name]?.();
}
announce(`Passed: ${chosen.join(', ')}`);
