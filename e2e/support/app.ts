import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { runEstate } from '../../server/test/support/command';
import { foundEstate } from '../../server/test/support/residents';
import { trackPendingWork } from './pending-work';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Warsaw' };

/** The built server on its own data folder, which survives `restart`. */
export async function serve(args = ['--demo'], env = {}) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'estate-e2e-'));
  let command = runEstate(['serve', ...args], { DATA_DIR, ...env });
  const url = await command.ready();
  return {
    url,
    output: () => command.output(),
    async restart() {
      await command.stop();
      command = runEstate(['serve', ...args], { DATA_DIR, ...env, PORT: new URL(url).port });
      await command.ready();
    },
    async close() {
      await command.stop();
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

async function prepare(context) {
  await context.addInitScript(trackPendingWork);
  // The headless shell has a `connection` that never reports a change. Safari and Firefox have none.
  await context.addInitScript(() => 'chrome' in globalThis || delete Navigator.prototype.connection);
}

/** Stores a session as signing in would, unless the app has since stored or removed its own. */
export async function storeSession(context, person) {
  const session = {
    token: person.token,
    userId: person.id,
    estateId: (await person.get('/me')).estate?.id ?? null,
  };
  await prepare(context);
  await context.addInitScript((stored) => {
    if (location.protocol === 'about:') return;
    if (!localStorage.getItem('seeded')) localStorage.setItem('vault:session', stored);
    localStorage.setItem('seeded', 'yes');
  }, JSON.stringify(session));
}

// A refusal or a cut connection is logged by the browser itself, and tests cause both on purpose.
const EXPECTED = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await serve();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** An empty estate: see `foundEstate`. */
  estate: ({ server }, use) => foundEstate(server.url).then(use),

  /** `open(person, path, options)` gives that person's own phone. With no person it is signed out. Any console error fails the test. */
  async open({ browser, server }, use) {
    const [contexts, faults] = [[], []];
    await use(async (person, route = '/', options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: person?.url ?? server.url, ...options });
      contexts.push(context);
      await prepare(context);
      if (person) await storeSession(context, person);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && !EXPECTED.test(message.text()) && faults.push(message.text()),
      );
      await page.goto(route);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

// Screens lower in the stack stay in the page, hidden, so every locator asks for what is visible.
export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const tap = (scope, name) => button(scope, name).click();
export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const cards = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });
export const choose = (scope, name, role = 'radio') =>
  scope.getByRole(role, { name, exact: typeof name === 'string' }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const agree = (page, action) => tap(page.getByRole('dialog'), action);

/**
 * Waits until the screen has loaded all that it will. Playwright's own idle state can pass while the app is still
 * starting. The page must come from `open`, or from a context that `storeSession` has prepared.
 */
export async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => globalThis.untilIdle());
}

export const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
