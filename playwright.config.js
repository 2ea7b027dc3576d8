import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    // A worker would download the whole app in every context. The tests that need one allow it.
    serviceWorkers: 'block',
    // `npm test` finds or installs a Chromium, and names it here.
    launchOptions: { executablePath: process.env.CHROMIUM },
  },
});
