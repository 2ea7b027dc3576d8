import { defineConfig } from '@playwright/test';

// `npm test` finds or installs the browsers, and names them here.
const { CHROMIUM, HEADLESS_SHELL = CHROMIUM } = process.env;

// The headless shell shows no notifications.
const NEEDS_WHOLE_BROWSER = 'web-app.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    // A worker would download the whole app in every context. The tests that need one allow it.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'whole', testMatch: NEEDS_WHOLE_BROWSER, use: { launchOptions: { executablePath: CHROMIUM } } },
    {
      name: 'shell',
      testIgnore: NEEDS_WHOLE_BROWSER,
      use: { launchOptions: { executablePath: HEADLESS_SHELL } },
    },
  ],
});
