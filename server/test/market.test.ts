import { limits } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { everything } from './support/residents';
import { fetchPhoto, refusal, START, startServer, uploadPhoto } from './support/server';

const server = await startServer();
let estate, admin, anna, ola;
beforeEach(async () => {
  estate = await server.foundEstate();
  [admin, anna, ola] = [estate.admin, await estate.add('Anna'), await estate.add('Ola')];
});

const bike = async (seller, fields = {}) => ({
  title: 'City bike',
  priceMinor: 150000,
  photoUrls: [await uploadPhoto(seller)],
  ...fields,
});
const sell = async (seller, fields = {}) => seller.post('/listings', await bike(seller, fields));
const mark = (person, { id }, status) => person.try.put(`/listings/${id}/status`, { status });
const titles = async (person, query = {}) =>
  (await everything(person, '/listings', query)).map(({ title }) => title);
const report = (person, { id }) => person.post('/reports', { kind: 'listing', itemId: id });

async function listingIn(status, fields = {}) {
  const listing = await sell(anna, fields);
  if (status !== 'active') await mark(anna, listing, 'reserved');
  return (await mark(anna, listing, status)).body;
}

describe('listing something', () => {
  test('neighbours see it, with its photos in order, and are told at once', async () => {
    const socket = await server.connect(ola);
    const photoUrls = [await uploadPhoto(anna), await uploadPhoto(anna)].reverse();
    const { id } = await sell(anna, {
      title: '  City   bike ',
      category: 'Bicycles',
      negotiable: true,
      photoUrls,
    });
    expect(await ola.get(`/listings/${id}`)).toMatchObject({
      sellerId: anna.id,
      seller: { displayName: 'Anna' },
      title: 'City bike',
      description: '',
      category: 'Bicycles',
      photoUrls,
      priceMinor: 150000,
      currency: 'EUR',
      negotiable: true,
      status: 'active',
      createdAt: START,
    });
    expect((await fetchPhoto(ola, photoUrls[0])).status).toBe(200);
    expect(await socket.heard('changed')).toContainEqual({ topic: 'listings' });
  });

  test.each([0, limits.priceMinor])('the price may be %i', async (priceMinor) => {
    expect(await sell(anna, { priceMinor })).toMatchObject({ priceMinor });
  });

  test.each([
    ['title', 'ab', 'Use at least 3 characters'],
    ['title', 'a'.repeat(81), 'Use at most 80 characters'],
    ['description', 'a\0b', 'This contains characters that cannot be stored'],
    ['category', ' ', 'Fill this in'],
    ['priceMinor', -1, 'Use 0 or more'],
    ['priceMinor', limits.priceMinor + 1, 'Use 10000000 or less'],
    ['priceMinor', 12.5, 'This value is not valid'],
    ['photoUrls', [], 'Choose at least 1'],
    ['photoUrls', [...'123456789'], 'Choose at most 8'],
  ])('a bad %s (%j) is refused, new or edited', async (name, value, words) => {
    const refused = refusal(400, 'invalid', { fields: { [name]: words } });
    expect(await anna.try.post('/listings', await bike(anna, { [name]: value }))).toEqual(refused);
    const { id } = await sell(anna);
    expect(await anna.try.patch(`/listings/${id}`, { [name]: value })).toEqual(refused);
  });

  test("someone else's photo is refused, and nothing is stored", async () => {
    expect(await anna.try.post('/listings', await bike(ola))).toEqual(refusal(400, 'photo_not_yours'));
    expect(await titles(anna)).toEqual([]);
  });

  test('a repeated request lists it once', async () => {
    const input = await bike(anna, { clientId: 'once' });
    const [first, second] = await Promise.all([anna.post('/listings', input), anna.post('/listings', input)]);
    expect(second).toEqual(first);
    expect(await titles(ola)).toEqual(['City bike']);
  });
});

describe('the grid', () => {
  test('is newest first, in pages, and filtered by status', async () => {
    for (const [title, status] of Object.entries({
      Lamp: 'sold',
      Desk: 'active',
      Sofa: 'reserved',
      Rug: 'active',
    }))
      await listingIn(status, { title });
    expect(await titles(ola, { limit: 3 })).toEqual(['Rug', 'Sofa', 'Desk', 'Lamp']);
    expect(await titles(ola, { status: 'active', limit: 1 })).toEqual(['Rug', 'Desk']);
    expect(await titles(ola, { status: 'reserved' })).toEqual(['Sofa']);
    expect(await titles(ola, { status: 'sold' })).toEqual(['Lamp']);
  });

  test.each([{ status: 'removed' }, { cursor: 'broken' }])('refuses %j', async (query) => {
    expect(await ola.try.get('/listings', query)).toEqual(refusal(400, 'invalid'));
  });

  test('hides a blocked seller, though an admin can still open their listing', async () => {
    const { id } = await sell(anna);
    for (const person of [ola, admin]) await person.put(`/blocks/${anna.id}`);
    expect([await titles(ola), await titles(admin)]).toEqual([[], []]);
    expect(await ola.try.get(`/listings/${id}`)).toEqual(refusal(404, 'not_found'));
    expect(await admin.get(`/listings/${id}`)).toMatchObject({ id });
    await ola.delete(`/blocks/${anna.id}`);
    expect(await titles(ola)).toEqual(['City bike']);
  });
});

describe('changing a listing', () => {
  test('of two edits from one version only one is stored, and a change of status makes none stale', async () => {
    const { id, version } = await listingIn('reserved');
    const edit = (fields) => anna.try.patch(`/listings/${id}`, fields);
    const replies = await Promise.all([100, 200].map((priceMinor) => edit({ priceMinor, version })));
    expect(replies).toContainEqual(refusal(409, 'edit_conflict'));
    expect(replies).toContainEqual({ status: 200, body: await anna.get(`/listings/${id}`) });
    expect([version, (await edit({ title: 'No version given' })).body.version]).toEqual([1, 3]);
  });

  test.each([
    ['active', 'active', null],
    ['active', 'reserved', null],
    ['active', 'sold', 'listing_not_reserved'],
    ['reserved', 'active', null],
    ['reserved', 'reserved', null],
    ['reserved', 'sold', null],
    ['sold', 'active', 'listing_sold'],
    ['sold', 'reserved', 'listing_sold'],
    ['sold', 'sold', null],
  ])('%s to %s (refusal: %s)', async (from, to, code) => {
    const listing = await listingIn(from);
    expect(await mark(anna, listing, to)).toMatchObject(code ? refusal(409, code) : { status: 200 });
    expect((await ola.get(`/listings/${listing.id}`)).status).toBe(code ? from : to);
  });

  test('an edit changes only what it names, and discards a replaced photo', async () => {
    const before = await listingIn('reserved', { negotiable: true, description: 'Seven gears' });
    const path = `/listings/${before.id}`;
    expect(await anna.patch(path, {})).toEqual({ ...before, version: 2 });
    expect(await anna.patch(path, { priceMinor: 0 })).toEqual({ ...before, priceMinor: 0, version: 3 });
    const change = { negotiable: false, description: '', photoUrls: [await uploadPhoto(anna)] };
    expect(await anna.patch(path, change)).toMatchObject(change);
    expect((await fetchPhoto(anna, before.photoUrls[0])).status).toBe(404);
  });

  test('only the seller edits or marks it', async () => {
    const listing = await sell(anna);
    for (const person of [ola, admin]) {
      expect(await person.try.patch(`/listings/${listing.id}`, {})).toEqual(refusal(403, 'not_yours'));
      expect(await mark(person, listing, 'reserved')).toEqual(refusal(403, 'not_yours'));
    }
  });

  test('once sold it is read-only, and only an admin can remove it', async () => {
    const path = `/listings/${(await listingIn('sold')).id}`;
    expect(await anna.try.patch(path, { priceMinor: 1 })).toEqual(refusal(409, 'listing_sold'));
    expect(await anna.try.delete(path)).toEqual(refusal(409, 'listing_sold'));
    await admin.delete(path);
    expect(await titles(anna)).toEqual([]);
  });

  test('of a sale and a release at once, one wins, and no edit lands after the sale', async () => {
    for (let round = 0; round < 10; round++) {
      const listing = await listingIn('reserved');
      const path = `/listings/${listing.id}`;
      const [sale, release] = await Promise.all([
        mark(anna, listing, 'sold'),
        mark(anna, listing, 'active'),
        anna.try.patch(path, { priceMinor: 1 }),
      ]);
      expect([sale.status, release.status].sort()).toEqual([200, 409]);
      expect(await ola.get(path)).toMatchObject(sale.status === 200 ? sale.body : { status: 'active' });
    }
  });
});

describe('removal', () => {
  async function expectGone({ id, photoUrls }) {
    expect(await ola.try.get(`/listings/${id}`)).toEqual(refusal(404, 'not_found'));
    expect((await fetchPhoto(ola, photoUrls[0])).status).toBe(404);
    expect(await admin.get('/admin/waiting')).toMatchObject({ reports: 0 });
  }

  test('the seller can remove it for good, and a neighbour cannot', async () => {
    const listing = await sell(anna);
    await report(ola, listing);
    expect(await ola.try.delete(`/listings/${listing.id}`)).toEqual(refusal(403, 'not_yours'));
    await anna.delete(`/listings/${listing.id}`);
    await expectGone(listing);
    expect(await mark(anna, listing, 'active')).toEqual(refusal(404, 'not_found'));
  });

  test('an admin removes a reported listing from the queue', async () => {
    const listing = await sell(anna, { description: 'No questions asked' });
    await report(ola, listing);
    expect((await admin.get('/admin/reports')).items).toMatchObject([
      { kind: 'listing', preview: 'City bike\nNo questions asked', link: `/listing/${listing.id}` },
    ]);
    await admin.post(`/admin/reports/${listing.id}`, { verdict: 'remove' });
    await expectGone(listing);
  });

  test.each(['/me/membership', '/me'])("DELETE %s withdraws all of the seller's listings", async (path) => {
    const description = `Collect from Anna ${anna.id}`;
    const listings = [await listingIn('active', { description }), await listingIn('sold', { description })];
    await report(ola, listings[0]);
    await sell(ola, { title: 'Lamp' });
    await anna.delete(path);
    for (const listing of listings) await expectGone(listing);
    expect(await titles(ola)).toEqual(['Lamp']);
    expect(JSON.stringify(await server.dump())).not.toContain(description);
  });

  test('a listing sent while its seller leaves does not stay behind', async () => {
    for (let round = 0; round < 10; round++) {
      const seller = await estate.add('Leaver');
      const input = await bike(seller);
      await Promise.all([seller.try.post('/listings', input), seller.delete('/me/membership')]);
    }
    expect(await titles(ola)).toEqual([]);
  });
});

test('a chat about a listing is its own, follows its title, and outlasts it without the title', async () => {
  const { id: listingId } = await sell(anna);
  const open = (about) => ola.post('/conversations', { memberIds: [anna.id], ...about });
  const chat = await open({ listingId });
  expect(chat).toMatchObject({ listingId, subject: 'City bike' });
  expect((await open({ listingId })).id).toBe(chat.id);
  expect((await open({})).id).not.toBe(chat.id);

  await anna.patch(`/listings/${listingId}`, { title: 'Racing bike' });
  expect((await ola.get(`/conversations/${chat.id}`)).subject).toBe('Racing bike');
  const socket = await server.connect(ola);
  await anna.delete(`/listings/${listingId}`);
  expect(await socket.heard('changed')).toContainEqual({ topic: 'conversations' });
  await ola.post(`/conversations/${chat.id}/messages`, { body: 'Has it gone?' });
  expect(await anna.get(`/conversations/${chat.id}`)).toMatchObject({
    subject: null,
    unreadCount: 1,
  });
});
