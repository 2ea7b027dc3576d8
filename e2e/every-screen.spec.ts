// Each screen at its hardest: 320 wide, with long names, in both themes.
import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';
import { signIn } from '../server/test/support/residents';
import { test as base, expect, serve, settled } from './support/app';
import { layoutFaults } from './support/layout';
import { allScreens, visitTo } from './support/screens';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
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

async function seriousViolations(page) {
  const { violations } = await page.evaluate(`${AXE}; axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

for (const screen of allScreens('mobile/app')) {
  test(`${screen} is accessible, and fits a small phone`, async ({ open, samples }, testInfo) => {
    const { person, url } = await visitTo(samples.url, screen);
    const page = await open(person, samples.url + url, { viewport: { width: 320, height: 720 } });
    await settled(page);
    expect(await page.evaluate(layoutFaults)).toEqual([]);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({ path: testInfo.outputPath(`${colorScheme}.png`) });
      expect(await seriousViolations(page)).toEqual([]);
    }
  });
}
