// Each screen at its hardest: 320 wide and with long names, in Arabic, in German, whose words are the longest,
// and in English in both themes. One tab serves for all of them, since a tab starts the app faster the second time.
import { signIn } from '../server/test/support/residents';
import { seriousViolations } from './support/accessibility';
import { test as base, expect, serve, settled } from './support/app';
import { layoutFaults } from './support/layout';
import { keepPicture } from './support/pictures';
import { allScreens, visitTo } from './support/screens';
import { watchForUntranslated } from './support/untranslated';

const LONG_NAMES = {
  'sample-admin': 'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff-Lis',
  'sample-lender': 'Anna Konstancja Kowal de la Cruz y Fernández de Córdoba',
  'sample Ola Berg': 'Olawalewhohasaverylongnamewithnospacesinitatall',
};

const test = base.extend({
  samples: [
    async ({}, use) => {
      const server = await serve();
      for (const [idToken, displayName] of Object.entries(LONG_NAMES))
        await (await signIn(server.url, '', idToken)).patch('/me', { displayName });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'parallel' });

/** A small phone, and a function that opens the screen on it afresh, with the phone set to a locale. */
async function phoneFor(screen, { open, samples }) {
  const { person, url } = await visitTo(samples.url, screen);
  // Playwright fixes a context's locale for good, so it is given none.
  const page = await open(person, 'about:blank', {
    viewport: { width: 320, height: 720 },
    locale: undefined,
  });
  const device = await page.context().newCDPSession(page);
  const userAgent = await page.evaluate(() => navigator.userAgent);

  async function showIn(locale) {
    if (page.url() !== 'about:blank') await page.evaluate(() => localStorage.clear());
    await device.send('Emulation.setLocaleOverride', { locale });
    await device.send('Emulation.setUserAgentOverride', { userAgent, acceptLanguage: locale });
    await page.goto(samples.url + url);
    await settled(page);
    await expect(page.locator('html')).toHaveAttribute('lang', new Intl.Locale(locale).language);
  }
  return { page, showIn };
}

for (const screen of allScreens('mobile/app')) {
  test(`${screen} fits a small phone, is translated, and is accessible`, async ({ open, samples }) => {
    const { page, showIn } = await phoneFor(screen, { open, samples });

    const untranslated = watchForUntranslated(page);
    await showIn('ar-EG');
    await keepPicture(page, 'ar');
    expect.soft(await page.evaluate(layoutFaults), 'the layout in Arabic').toEqual([]);
    expect.soft(await untranslated(), 'text that is not in Arabic').toEqual([]);

    await showIn('de-DE');
    await keepPicture(page, 'de');
    expect.soft(await page.evaluate(layoutFaults), 'the layout in German').toEqual([]);

    await showIn('en-GB');
    expect.soft(await page.evaluate(layoutFaults), 'the layout in English').toEqual([]);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await settled(page);
      await keepPicture(page, colorScheme);
      expect.soft(await seriousViolations(page), `accessibility in the ${colorScheme} theme`).toEqual([]);
    }
  });
}

test('the walk notices text that has bypassed the catalogue', async ({ open, samples }) => {
  const { page, showIn } = await phoneFor('/sign-in', { open, samples });
  const untranslated = watchForUntranslated(page);
  await showIn('ar-EG');
  await page
    .getByRole('heading')
    .first()
    .evaluate((heading) => heading.append('Forgotten words'));
  expect(await untranslated()).toEqual(['Forgotten words']);
});

test('the walk waits for a slow reply', async ({ open, samples }) => {
  const { page, showIn } = await phoneFor('/profile', { open, samples });
  let isAnswered = false;
  // No sign of loading shows while the count of unread notifications is on its way.
  await page.route('**/api/v1/notifications/unread', async (route) => {
    const response = await route.fetch();
    await new Promise((resolve) => setTimeout(resolve, 1000));
    isAnswered = true;
    await route.fulfill({ response });
  });
  await showIn('en-GB');
  expect(isAnswered).toBe(true);
});
