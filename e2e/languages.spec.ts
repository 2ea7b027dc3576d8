import { rich } from '../server/test/support/residents';
import { button, cards, choose, expect, field, tap, test, text } from './support/app';
import { sell } from './support/market';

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
