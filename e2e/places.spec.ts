import { metresBetween } from '../contract/src/rules/position';
import { ESTATE } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, settled, tap, test, text } from './support/app';

const CLINIC = { name: 'Linden Clinic', category: 'clinic', lat: 52.202, lng: 21.002 };

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const estateMark = (page) => page.getByRole('img', { name: ESTATE.name });

async function offCentre(page, mark) {
  const [plan, point] = [await middleOf(cards(page, 'plan')), await middleOf(mark)];
  return Math.round(Math.hypot(plan.x - point.x, plan.y - point.y));
}

async function openMap(open, person, options = {}) {
  const page = await open(person, '/places', options);
  await tap(page, 'Map');
  return page;
}

async function longPress(page, { x, y }) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(field(page, 'Name')).toBeVisible();
  await page.mouse.up();
}

async function describePlace(page, name, category) {
  await field(page, 'Name').fill(name);
  await choose(page, category);
  await tap(page, 'Save');
  await expect(text(page, 'No ratings yet')).toBeVisible();
}

test('8. Rating replaced, not added', async ({ estate, open }) => {
  const page = await openMap(open, await estate.add('Anna'));
  await expect(text(page, 'No places yet')).toBeVisible();
  const home = await middleOf(estateMark(page));
  const spot = { x: home.x + 70, y: home.y - 90 };
  await longPress(page, spot);
  await describePlace(page, 'Linden Clinic', 'Clinic');

  await choose(page, '4 stars');
  await expect(text(page, '4.0 from 1 rating')).toBeVisible();
  await choose(page, '2 stars');
  await expect(text(page, '2.0 from 1 rating')).toBeVisible();
  await expect(page.getByRole('radio', { name: '2 stars' })).toBeChecked();

  await tap(page, 'Back');
  await tap(page, 'Linden Clinic, Clinic');
  await expect(cards(page, 'place')).toContainText('2.0 from 1 rating');
  const pin = await middleOf(button(page, 'Linden Clinic, Clinic'));
  expect(Math.hypot(pin.x - spot.x, pin.y - spot.y)).toBeLessThan(2);
});

test('the add button puts a place under the cross, as far away as the scale says', async ({
  estate,
  open,
}) => {
  const page = await openMap(open, estate.admin);
  await expect(page.getByRole('img', { name: 'Scale: one square is 200 m wide' })).toBeVisible();
  await tap(page, 'Add a place');
  const { x, y } = await middleOf(estateMark(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => offCentre(page, estateMark(page))).toBeGreaterThan(90);
  const dragged = await offCentre(page, estateMark(page));
  const square = await page
    .getByRole('img', { name: /^Scale/ })
    .locator('div')
    .first()
    .boundingBox();

  await tap(page, 'Add here');
  await tap(page, 'Save');
  await expect(text(page, 'Fill this in')).toHaveCount(2);
  await describePlace(page, 'Bakery', 'Shop');
  const [bakery] = (await estate.admin.get('/places')).items;
  expect(bakery.lng).toBeGreaterThan(ESTATE.lng);
  expect(metresBetween(ESTATE, bakery)).toBeCloseTo((dragged / square.width) * 200, -1);
});

test('a draft keeps its name, and takes the spot that was pressed last', async ({ estate, open }) => {
  const page = await openMap(open, estate.admin);
  await expect(estateMark(page)).toBeVisible();
  const home = await middleOf(estateMark(page));
  await longPress(page, { ...home, y: home.y - 100 });
  await field(page, 'Name').fill('Nursery');
  await tap(page, 'Back');
  await longPress(page, { ...home, y: home.y + 100 });
  await expect(field(page, 'Name')).toHaveValue('Nursery');
  await expect(field(page, 'Position')).toHaveValue(/^52\.197/);
});

test('a place whose reply was lost is added once', async ({ estate, open }) => {
  const page = await open(estate.admin, '/places/new?at=52.2,21.001');
  await page.route('**/api/v1/places', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Name').fill('Bakery');
  await choose(page, 'Shop');
  await tap(page, 'Save');
  await expect(text(page, 'No ratings yet')).toBeVisible();
  expect((await estate.admin.get('/places')).items).toHaveLength(1);
});

test('the finger that ends a long press chooses nothing on the form', async ({ estate, open }) => {
  const page = await open(estate.admin, '/places/new', { hasTouch: true, isMobile: true });
  const chip = page.getByRole('radio', { name: 'Clinic' });
  const spot = await middleOf(chip);
  await tap(page, 'Back');
  await tap(page, 'Map');
  await expect(estateMark(page)).toBeVisible();

  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot] });
  await expect(chip).toBeVisible();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await tap(page, 'Save');
  await expect(text(page, 'Fill this in')).toHaveCount(2);
});

test('crowded and far-away pins leave every place within reach', async ({ estate, open }) => {
  for (const place of [
    CLINIC,
    { ...CLINIC, name: 'Dentist upstairs' },
    { ...CLINIC, name: 'Kiosk', category: 'shop', lat: 52.2028 },
    { ...CLINIC, name: 'Far away', lat: -90, lng: -170 },
  ])
    await estate.admin.post('/places', place);
  const page = await openMap(open, estate.admin);
  await tap(page, '3 places here');
  await expect(button(page, 'Kiosk, Shop')).toBeVisible();
  await tap(page, '2 places here');
  await tap(page.getByRole('dialog'), /Dentist upstairs/);
  await expect(cards(page, 'place')).toContainText('Dentist upstairs');

  await tap(page, 'List');
  await expect(cards(page, 'place')).toHaveText([/Linden Clinic/, /Dentist/, /Kiosk/, /Far away/]);
  await cards(page, 'place').last().click();
  await expect(page.getByRole('heading', { name: 'Far away' })).toBeVisible();
});

test('with no tiles it opens on the list, and a far place is shown on the map by name', async ({
  estate,
  open,
}) => {
  await estate.admin.post('/places', { ...CLINIC, lat: 52.24 });
  const geolocation = { latitude: 52.201, longitude: 21.003 };
  const page = await open(estate.admin, '/places', { geolocation, permissions: ['geolocation'] });
  await expect(cards(page, 'place')).toContainText('4.4 km from the estate');
  await cards(page, 'place').click();
  await tap(page, 'Show on map');
  await expect(text(cards(page, 'plan'), 'Linden Clinic')).toBeVisible();
  await expect(cards(page, 'place')).toContainText('Linden Clinic');
  await settled(page);
  expect(await offCentre(page, button(page, 'Linden Clinic, Clinic'))).toBe(0);
});

test('the map centres on a phone nearby, and on the estate when location is denied', async ({
  estate,
  open,
}) => {
  const geolocation = { latitude: 52.201, longitude: 21.003 };
  const located = await openMap(open, estate.admin, { geolocation, permissions: ['geolocation'] });
  await expect.poll(() => offCentre(located, located.getByRole('img', { name: 'Your position' }))).toBe(0);
  await tap(located, 'Show the estate');
  await expect.poll(() => offCentre(located, estateMark(located))).toBe(0);

  const denied = await openMap(open, estate.admin, { permissions: [] });
  await tap(denied, 'Show my position');
  await expect(text(denied, /Your position is not available/)).toBeVisible();
  expect(await offCentre(denied, estateMark(denied))).toBe(0);
});

test('its creator removes a place, and it leaves the map of a neighbour who cannot', async ({
  estate,
  open,
}) => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id } = await anna.post('/places', CLINIC);
  const neighbour = await open(ola, `/places/${id}`);
  await expect(text(neighbour, 'No ratings yet')).toBeVisible();
  await expect(button(neighbour, 'Remove place')).toHaveCount(0);
  await expect(button(neighbour, 'Edit place')).toHaveCount(0);
  await tap(neighbour, 'Back');
  await tap(neighbour, 'Map');
  await expect(button(neighbour, 'Linden Clinic, Clinic')).toBeVisible();

  const creator = await open(anna, `/places/${id}`);
  await tap(creator, 'Remove place');
  await agree(creator, 'Remove');
  for (const page of [creator, neighbour]) await expect(text(page, 'No places yet')).toBeVisible();
});

test('offline, a listed place still opens, and a rating says that it was not sent', async ({
  estate,
  open,
}) => {
  await estate.admin.post('/places', CLINIC);
  const page = await openMap(open, estate.admin);
  await tap(page, 'Linden Clinic, Clinic');
  await settled(page);
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await cards(page, 'place').click();
  await choose(page, '5 stars');
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(text(page, 'No ratings yet')).toBeVisible();
});
