import { agree, button, cards, choose, expect, field, openTab, tap, test, text } from './support/app';
import { gateBefore } from './support/gate';
import { photo, sell, upload } from './support/market';

async function addPhotos(page, count = 1) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Add photos/)]);
  await chooser.setFiles(Array(count).fill({ name: 'bike.jpg', mimeType: 'image/jpeg', buffer: photo }));
}

async function chooseFromMenu(page, action) {
  await tap(page, 'More actions');
  await tap(page, action);
}

test('4. Negotiable listing and seller chat', async ({ estate, open }) => {
  const [anna, ola] = [await estate.add('Anna Berg'), await estate.add('Ola Holm')];
  const [seller, buyer] = [await open(anna), await open(ola, '/market')];
  await expect(text(buyer, 'Nothing for sale yet')).toBeVisible();

  await openTab(seller, 'Market');
  await tap(seller, 'New listing');
  await addPhotos(seller);
  await field(seller, 'Title').fill('City bike');
  await field(seller, 'Price (EUR)').fill('1,500');
  await choose(seller, 'Negotiable', 'switch');
  await choose(seller, 'Sport');
  await field(seller, 'Description').fill('Seven gears and new tyres.');
  await tap(seller, 'Publish listing');
  await expect(button(seller, 'Mark reserved')).toBeVisible();
  await expect(button(seller, 'Message seller')).toHaveCount(0);

  const tile = cards(buyer, 'listing');
  await expect(text(tile, '€1,500')).toBeVisible();
  await expect(text(tile, 'Negotiable')).toBeVisible();
  await tile.click();
  await expect(text(buyer, 'Seven gears and new tyres.')).toBeVisible();
  await tap(buyer, 'Message seller');
  await field(buyer, 'Write a message').fill('Would you take 1,400?');
  await tap(buyer, 'Send message');
  await text(buyer, 'City bike').click();
  await expect(button(buyer, 'Message seller')).toBeVisible();

  await tap(seller, 'Back');
  await openTab(seller, /Messages/);
  await expect(button(seller, /Would you take 1,400/)).toContainText('City bike');
  const [listing] = (await anna.get('/listings')).items;
  expect(listing).toMatchObject({ priceMinor: 150000, negotiable: true, category: 'sport' });
  expect((await anna.get('/conversations')).items).toMatchObject([{ listingId: listing.id }]);

  await anna.delete(`/listings/${listing.id}`);
  await expect(button(seller, /Would you take 1,400/)).toContainText('Removed listing');
  await tap(seller, /Would you take 1,400/);
  await expect(text(seller, 'This listing was removed.')).toBeVisible();
});

test('the form names every problem, and keeps its draft offline and over a restart', async ({
  estate,
  open,
}) => {
  const page = await open(estate.admin, '/listing/new');
  await field(page, 'Title').fill('TV');
  await field(page, 'Price (EUR)').fill('1.500');
  await tap(page, 'Publish listing');
  for (const problem of ['Choose at least 1', 'Use at least 3 characters', /thousands or decimals/])
    await expect(text(page, problem)).toBeVisible();

  await addPhotos(page, 9);
  await expect(text(page, /Only 8 photos fit/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await field(page, 'Title').fill('TV stand');
  await field(page, 'Price (EUR)').fill('0');
  await page.context().setOffline(true);
  await tap(page, 'Publish listing');
  await expect(text(page, "You're offline")).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('TV stand');
  await tap(page, 'Publish listing');
  await expect(text(page, 'Free')).toBeVisible();
  await expect(text(page, '1 / 8')).toBeVisible();
});

test('a listing whose reply was lost is found, and not listed twice', async ({ estate, open, server }) => {
  const gate = await gateBefore(server.url);
  const page = await open(estate.admin, `${gate.url}/listing/new`);
  await addPhotos(page);
  await field(page, 'Title').fill('City bike');
  await field(page, 'Price (EUR)').fill('85');
  gate.loseReplies('POST /api/v1/listings');
  await tap(page, 'Publish listing');
  await expect(button(page, 'Mark reserved')).toBeVisible();
  expect((await estate.admin.get('/listings')).items).toMatchObject([{ priceMinor: 8500 }]);
  gate.close();
});

test('an abandoned edit of a price and a photo is no part of the next edit', async ({ estate, open }) => {
  const { admin } = estate;
  const { id, photoUrls } = await sell(admin, {
    priceMinor: 20000,
    photoUrls: [await upload(admin), await upload(admin)],
  });
  const page = await open(admin, `/listing/${id}`);
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Price (EUR)').fill('20');
  await tap(page, 'Remove photo 2');
  await tap(page, 'Back');
  await agree(page, 'Discard');

  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('Town bike');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Town bike' })).toBeVisible();
  expect(await admin.get(`/listings/${id}`)).toMatchObject({ priceMinor: 20000, photoUrls });
});

test('an upload that ends while its form is closed shows as done', async ({ estate, open }) => {
  const page = await open(estate.admin, '/market');
  const held = new Promise((resolve) => page.route('**/uploads', resolve));
  await tap(page, 'New listing');
  await addPhotos(page);
  const uploading = await held;
  await tap(page, 'Back');
  await expect(field(page, 'Title')).toHaveCount(0);
  await Promise.all([page.waitForResponse('**/uploads'), uploading.continue()]);
  await tap(page, 'New listing');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(button(page, 'Upload photo 1 again')).toHaveCount(0);
});

test('a listing is edited, reserved, released and sold while a neighbour watches', async ({
  estate,
  open,
}) => {
  const anna = await estate.add('Anna Berg');
  const { id } = await sell(anna);
  const [seller, buyer] = [await open(anna, `/listing/${id}`), await open(estate.admin, '/market')];
  const tile = cards(buyer, 'listing');

  await chooseFromMenu(seller, 'Edit');
  await expect(field(seller, 'Price (EUR)')).toHaveValue('85');
  await field(seller, 'Price (EUR)').fill('12,50');
  await tap(seller, 'Save');
  await expect(tile).toContainText('€12.50');

  await tap(seller, 'Mark reserved');
  await expect(tile).toHaveCount(0);
  await choose(buyer, 'Reserved');
  await expect(tile).toContainText('Reserved');
  await tap(seller, 'Make active');
  await expect(tile).toHaveCount(0);

  await tap(seller, 'Mark reserved');
  await tap(seller, 'Mark sold');
  await agree(seller, 'Mark sold');
  await expect(text(seller, 'Sold')).toBeVisible();
  await expect(button(seller, /More actions|Make active|Mark reserved/)).toHaveCount(0);
  await choose(buyer, 'Sold');
  await expect(tile).toContainText('Sold');
});

test('a neighbour reports a listing, and an admin removes it', async ({ estate, open }) => {
  const { id } = await sell(await estate.add('Anna Berg'));
  const neighbour = await open(await estate.add('Ola Holm'), `/listing/${id}`);
  await chooseFromMenu(neighbour, 'Report');
  await tap(neighbour, 'Send report');

  const admin = await open(estate.admin, '/admin/reports');
  await expect(cards(admin, 'report')).toContainText('City bike');
  await tap(admin, /^Open/);
  await chooseFromMenu(admin, 'Remove');
  await agree(admin, 'Remove');
  await expect(text(neighbour, 'This is no longer here')).toBeVisible();
  await expect(button(neighbour, /More actions|Message seller/)).toHaveCount(0);
});

test('a free listing is not also called negotiable', async ({ estate, open }) => {
  await sell(estate.admin, { priceMinor: 0, negotiable: true });
  const tile = cards(await open(estate.admin, '/market'), 'listing');
  await expect(text(tile, 'Free')).toBeVisible();
  await expect(text(tile, 'Negotiable')).toHaveCount(0);
});

test('the grid loads more on scroll', async ({ estate, open }) => {
  for (let number = 1; number <= 45; number++) await sell(estate.admin, { title: `Chair ${number}` });
  const page = await open(estate.admin, '/market');
  await text(page, 'Chair 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'Chair 1')).toBeVisible({ timeout: 300 });
  }).toPass();
});
