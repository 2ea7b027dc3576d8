// Each screen at 320 wide in German, whose words are the longest, and in Arabic. Arabic also serves as the
// pseudo-language: a Latin letter that came neither from the server nor from its catalogue has bypassed it.
import { FORMER_RESIDENT } from '../contract/src';
import { ar } from '../contract/src/wording/ar';
import { test as base, expect, serve, settled } from './support/app';
import { layoutFaults } from './support/layout';
import { allScreens, visitTo } from './support/screens';

const SMALL = { viewport: { width: 320, height: 720 } };

const test = base.extend({
  samples: [
    async ({}, use) => {
      const server = await serve();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'parallel' });

const stringsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn);

/** Everything that is shown or read out. */
function wordsOnScreen() {
  const texts = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) texts.push(walker.currentNode.textContent);
  for (const name of ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'])
    for (const element of document.querySelectorAll(`[${name}]`)) texts.push(element.getAttribute(name));
  return texts;
}

/** Opens the screen in Arabic. Gives a function that lists the text on it which has bypassed the catalogue. */
async function openInArabic(open, person, url) {
  const page = await open(person, 'about:blank', { ...SMALL, locale: 'ar-EG' });
  const replies = [];
  page.on(
    'response',
    (reply) => reply.url().includes('/api/') && replies.push(reply.json().catch(() => null)),
  );
  await page.goto(url);
  await settled(page, ar.common.loading);

  async function untranslated() {
    // A code such as `open` or `lost_found` must not be shown as it came.
    const data = stringsIn(await Promise.all(replies)).filter(
      (each) => !/^[a-z_]+$/.test(each) && each !== FORMER_RESIDENT,
    );
    const known = [...data, ...stringsIn(ar).map((each) => each.replace(/\{\{\w+\}\}/g, ''))].join('\n');
    return (await page.evaluate(wordsOnScreen))
      .flatMap((each) => each.match(/\p{sc=Latin}+( \p{sc=Latin}+)*/gu) ?? [])
      .filter((run) => !/^\p{Lu}{1,4}$/u.test(run) && !known.includes(run));
  }
  return { page, untranslated };
}

for (const screen of allScreens('mobile/app')) {
  test(`${screen} fits in German, and is all Arabic in Arabic`, async ({ open, samples }, testInfo) => {
    const { person, url } = await visitTo(samples.url, screen);
    const german = await open(person, samples.url + url, { ...SMALL, locale: 'de-DE' });
    const [{ page, untranslated }] = await Promise.all([
      openInArabic(open, person, samples.url + url),
      settled(german, 'Wird geladen'),
    ]);
    await german.screenshot({ path: testInfo.outputPath('de.png') });
    await page.screenshot({ path: testInfo.outputPath('ar.png') });
    expect(await german.evaluate(layoutFaults)).toEqual([]);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
    expect(await untranslated()).toEqual([]);
  });
}

test('the walk notices text that has bypassed the catalogue', async ({ open, samples }) => {
  const { page, untranslated } = await openInArabic(open, null, `${samples.url}/sign-in`);
  await page
    .getByRole('heading')
    .first()
    .evaluate((heading) => heading.append('Forgotten words'));
  expect(await untranslated()).toEqual(['Forgotten words']);
});
