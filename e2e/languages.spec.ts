import { readFile } from 'node:fs/promises';
import { ar } from '../contract/src/wording/ar';
import { de } from '../contract/src/wording/de';
import { dateIn, rich } from '../server/test/support/residents';
import { button, cards, choose, expect, field, tap, test, text } from './support/app';
import { sell } from './support/market';
import { keepPicture } from './support/pictures';

const catalogues = (page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name }) => /catalogue-(\w+)/.exec(name)?.[1] ?? []),
  );
const languageOf = async (person) => (await person.get('/me')).user.language;

test('the app follows the device, falls back to English, and loads only that language', async ({ open }) => {
  const austrian = await open(null, '/', { locale: 'de-AT' });
  await expect(text(austrian, 'Deine Nachbarn an einem Ort')).toBeVisible();
  await expect(austrian.locator('html')).toHaveAttribute('lang', 'de');
  expect(await catalogues(austrian)).toEqual(['de']);

  const czech = await open(null, '/', { locale: 'cs-CZ' });
  await expect(text(czech, 'Your neighbours, in one place')).toBeVisible();
  expect(await catalogues(czech)).toEqual([]);

  await tap(czech, 'Language: English');
  await choose(czech, 'Polski');
  await expect(text(czech, 'Twoi sąsiedzi w jednym miejscu')).toBeVisible();
});

test('a choice in Profile mirrors the app, is stored with the account, and can be undone', async ({
  estate,
  open,
}) => {
  const anna = await estate.add('Anna Berg');
  const page = await open(anna, '/profile');
  await tap(page, /^Language/);
  await choose(page, 'العربية');
  const leftOf = async (name) => (await page.getByRole('tab', { name }).boundingBox()).x;
  expect(await leftOf('المنشورات')).toBeGreaterThan(await leftOf('حسابي'));
  await expect.poll(() => languageOf(anna)).toBe('ar');

  await tap(page, /^اللغة/);
  await choose(page, 'حسب الجهاز');
  await expect(button(page, /^Language/)).toBeVisible();
  await expect.poll(() => languageOf(anna)).toBe('en');
});

test('a language that cannot be loaded is not chosen', async ({ open }) => {
  const page = await open(null);
  await page.route(/catalogue-/, (route) => route.abort());
  await tap(page, 'Language: English');
  await choose(page, 'Français');
  await expect(text(page, /^This language could not be loaded/)).toBeVisible();
  await page.unroute(/catalogue-/);
  await page.reload();
  await expect(button(page, 'Language: English')).toBeVisible();
});

test('the language of a first visit is there offline, and no other is kept', async ({ estate, open }) => {
  const page = await open(await estate.add('Anna Berg'), '/market', {
    locale: 'pl-PL',
    serviceWorkers: 'allow',
  });
  const kept = () =>
    page.evaluate(async () => {
      const lists = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return lists.flat().flatMap(({ url }) => /catalogue-(\w+)/.exec(url)?.[1] ?? []);
    });
  await expect.poll(kept, { timeout: 30_000 }).toEqual(['pl']);
  await expect(text(page, 'Nic jeszcze nie jest na sprzedaż')).toBeVisible();
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Giełda' })).toBeVisible();
});

test('a new version brings the language that the last one kept', async ({ open }) => {
  const page = await open(undefined, '/kept-languages.js', { serviceWorkers: 'allow' });
  await page.evaluate(async () => {
    await (await caches.open('languages')).put('/catalogue-pl-older.js', new Response(''));
    await navigator.serviceWorker.register('/sw.js');
  });
  const kept = () =>
    page.evaluate(async () => (await (await caches.open('languages')).keys()).map(({ url }) => url));
  await expect.poll(kept, { timeout: 30_000 }).toEqual([expect.stringMatching(/catalogue-pl-\w{32}\.js$/)]);
});

test('a German price is read and shown as Germans write it', async ({ estate, open }) => {
  const anna = await estate.add('Anna Berg');
  const { id } = await sell(anna, { priceMinor: 8550, category: 'sport' });
  const page = await open(anna, `/listing/${id}`, { locale: 'de-DE' });
  await expect(text(page, '85,50 €')).toBeVisible();
  await page.goto(`/listing/edit?id=${id}`);
  await expect(field(page, 'Preis (EUR)')).toHaveValue('85,50');
  await field(page, 'Preis (EUR)').fill('1,500');
  await tap(page, 'Speichern');
  await expect(text(page, /^Das können Tausender/)).toBeVisible();
  await field(page, 'Preis (EUR)').fill('1.500');
  await tap(page, 'Speichern');
  await expect.poll(async () => (await anna.get(`/listings/${id}`)).priceMinor).toBe(150_000);
});

test('a deleted account is named in the language, and its words stay as written', async ({
  estate,
  open,
}) => {
  const [anna, ola] = [await estate.add('Anna Berg'), await estate.add('Ola Holm')];
  await ola.post('/posts', { text: 'Goodbye all' });
  await anna.post('/posts', rich`Thanks ${ola}!`);
  await ola.delete('/me');
  const page = await open(anna, '/', { locale: 'es-MX' });
  await expect(cards(page, 'post')).toContainText([
    'Thanks @Antiguo residente!',
    /Antiguo residente.*Goodbye all/,
  ]);
});

test('the board and a deleted account are named in the language in every preview', async ({
  estate,
  open,
}) => {
  const [anna, ola] = [await estate.add('Anna Berg'), await estate.add('Ola Holm')];
  const words = rich`Typed @Board, ${ola}, ladder @Board`;
  const groupMentions = [{ group: 'board', start: words.text.length - 6, end: words.text.length }];
  const written = { ...words, groupMentions };
  const post = await estate.admin.post('/posts', { ...written, category: 'announcement', important: true });
  await anna.post(`/posts/${post.id}/comments`, written);
  await ola.delete('/me');

  const german = 'Typed @Board, @Ehemaliges Mitglied, ladder @Beirat';
  const page = await open(anna, '/', { locale: 'de-DE' });
  await expect(button(page, `Wichtig ${german}`)).toBeVisible();
  await expect(text(cards(page, 'post'), german)).toBeVisible();
  await expect(cards(page, 'latest-comment')).toContainText(german);
  await page.getByPlaceholder('Wörter oder #Hashtags suchen').fill('ladder');
  await expect(cards(page, 'match')).toHaveText('ladder');
  await expect(cards(page, 'post')).toContainText(german);
  await page.goto('/notifications');
  await expect(text(page, german)).toBeVisible();
});

/** As it reads, without the marks that steer its direction. */
const plainly = (words) => words.replace(/\p{Cf}/gu, '').replace(/\u00a0/g, ' ');

async function loanOfB12(estate) {
  const [anna, day] = [await estate.add('Anna Berg'), dateIn(9)];
  const window = { from: `${day}T12:00`, to: `${day}T20:30` };
  const offer = await estate.admin.post('/parking/offers', { spotLabel: 'B-12', ...window });
  const { id: requestId } = await anna.post('/parking/requests', { offerId: offer.id, ...window });
  return { anna, loan: await estate.admin.post(`/parking/offers/${offer.id}/accept`, { requestId }) };
}

test('an American device gets its clock and dates, also for mail', async ({ estate, open }) => {
  const { anna, loan } = await loanOfB12(estate);
  const page = await open(anna, `/parking/loan/${loan.id}`, { locale: 'en-US' });
  await expect(text(page, /^\w{3}, \w{3} \d+(, \d{4})?, 12:00–8:30\sPM$/)).toBeVisible();
  await expect.poll(async () => (await anna.get('/me')).user.clock).toBe('12h');
});

for (const { locale, words, entry, forGuest } of [
  {
    locale: 'de-DE',
    words: de,
    entry: 'Stellplatz B-12',
    forGuest: /^Du kannst auf Stellplatz B-12 parken \(Test Court\)\.\n.*, 12:00 – .*, 20:30\n/,
  },
  {
    locale: 'ar-EG',
    words: ar,
    entry: 'الموقف B-12',
    forGuest: /^يمكنك ركن سيارتك في الموقف B-12 في Test Court\.\n.*، 12:00 م – .*، 8:30 م\n/,
  },
]) {
  test(`a guest's text, a calendar entry and the poster are in ${locale}`, async ({ estate, open }) => {
    const { anna, loan } = await loanOfB12(estate);
    const permissions = ['clipboard-read', 'clipboard-write'];
    const page = await open(anna, `/parking/loan/${loan.id}`, { locale, permissions });
    await tap(page, words.loan.share);
    await expect
      .poll(async () => plainly(await page.evaluate(() => navigator.clipboard.readText())))
      .toMatch(forGuest);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tap(page, words.common.addToCalendar),
    ]);
    expect(plainly(await readFile(await download.path(), 'utf8'))).toContain(`SUMMARY:${entry}\r\n`);

    const admin = await open(estate.admin, '/admin/join-code', {
      locale,
      viewport: { width: 794, height: 1123 },
    });
    // The real dialog would wait for someone to close it.
    await admin.evaluate(() => void (window.print = () => {}));
    await tap(admin, words.poster.print);
    await admin.locator('.poster').waitFor({ state: 'attached' });
    await admin.emulateMedia({ media: 'print' });
    const { scan, ask, enter } = words.poster;
    await expect(admin.locator('.poster').getByRole('listitem')).toHaveText([scan, ask, enter]);
    await keepPicture(admin, 'poster');
  });
}

test("the map's buttons line up in Arabic, on opposite sides", async ({ estate, open }) => {
  const { id } = await estate.admin.post('/places', { name: 'Bakery', category: 'shop', lat: 52.2, lng: 21 });
  const page = await open(estate.admin, `/places?show=${id}`, { locale: 'ar-EG' });
  const leftOf = async (name) => (await button(page, ar.places[name]).boundingBox())?.x;
  await expect
    .poll(() => Promise.all(['list', 'showMe', 'showEstate', 'zoomIn', 'zoomOut'].map(leftOf)))
    .toEqual([16, 16, 16, 330, 330]);
});
