import { DAY, HOUR } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, admin;
beforeEach(async () => {
  estate = await server.foundEstate();
  admin = estate.admin;
});

const after = (milliseconds) => new Date(server.now() + milliseconds).toISOString();
const PLACE = { name: 'Bakry', category: 'shop', lat: 52.2, lng: 21 };
const SPACE = {
  name: 'Gym',
  kind: 'gym',
  slotMinutes: 30,
  openFrom: '18:00',
  openTo: '02:00',
  maxHoursPerWeek: 3,
  bookable: false,
};
const addVote = () =>
  admin.post('/admin/votes', {
    title: 'Board',
    kind: 'election',
    options: ['Ada', 'Bo', 'Cy'],
    maxChoices: 2,
    opensAt: after(HOUR),
    closesAt: after(DAY),
  });
async function addBuilding() {
  const { id: phaseId } = await admin.post('/admin/phases', { name: 'North' });
  return (await admin.post('/admin/buildings', { names: ['Elm'], phaseId })).items[0];
}

describe.each([
  ['/admin/spaces/:id', 'name', () => admin.post('/admin/spaces', SPACE)],
  ['/places/:id', 'name', () => admin.post('/places', PLACE)],
  ['/admin/votes/:id', 'title', addVote],
  ['/admin/phases/:id', 'name', () => admin.post('/admin/phases', { name: 'I', description: 'By the road' })],
  ['/admin/buildings/:id', 'name', addBuilding],
  ['/admin/estate', 'name', () => admin.patch('/admin/estate', { address: 'Linden Street 12' })],
])('PATCH %s', (route, field, add) => {
  test('changes only what it is sent, and refuses an older version', async () => {
    const item = await add();
    const edit = (text, version) =>
      admin.try.patch(route.replace(':id', item.id), { [field]: text, version });
    expect((await edit('First', item.version)).body).toEqual({
      ...item,
      [field]: 'First',
      version: item.version + 1,
    });
    expect(await edit('Stale', item.version)).toEqual(refusal(409, 'edit_conflict'));
    expect((await edit('Unversioned')).body.version).toBe(item.version + 2);

    const atOnce = await Promise.all(['A', 'B', 'C', 'D'].map((text) => edit(text, item.version + 2)));
    expect(statusCounts(atOnce)).toEqual({ 200: 1, 409: 3 });
  });
});

test("one admin's contacts do not erase another's", async () => {
  const { version } = await admin.get('/estate');
  await admin.put('/admin/contacts', { contacts: 'Office', version });
  expect(await admin.try.put('/admin/contacts', { contacts: '', version })).toEqual(
    refusal(409, 'edit_conflict'),
  );
  expect((await admin.get('/estate')).contacts).toBe('Office');
});

test('a building that a pasted list moves into a phase has a newer version', async () => {
  const [building] = (await admin.get('/estate')).buildings;
  const { id: phaseId } = await admin.post('/admin/phases', { name: 'North' });
  await admin.post('/admin/buildings', { names: [building.name], phaseId });
  expect(await admin.try.put(`/admin/buildings/${building.id}`, building)).toEqual(
    refusal(409, 'edit_conflict'),
  );
});

test('a place is corrected by its creator or an admin, and a rating neither ages it nor is lost', async () => {
  const [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  const { id, version } = await anna.post('/places', PLACE);
  await ola.put(`/places/${id}/rating`, { stars: 4 });
  expect(await ola.try.patch(`/places/${id}`, { name: 'Mine' })).toEqual(refusal(403, 'not_yours'));
  await anna.patch(`/places/${id}`, { name: 'Bakery', version });
  await admin.patch(`/places/${id}`, { lat: 52.3 });
  expect(await ola.get(`/places/${id}`)).toMatchObject({ name: 'Bakery', lat: 52.3, averageRating: 4 });
});

test('a part of a vote is checked with the rest, and a null opening opens it', async () => {
  const path = `/admin/votes/${(await addVote()).id}`;
  const wrong = (field) => refusal(400, 'invalid', { fields: { [field]: expect.any(String) } });
  expect(await admin.try.patch(path, { maxChoices: 4 })).toEqual(wrong('maxChoices'));
  expect(await admin.try.patch(path, { opensAt: after(2 * DAY) })).toEqual(wrong('closesAt'));
  expect(await admin.patch(path, { opensAt: null })).toMatchObject({ status: 'open', kind: 'election' });
});

test('agreeing to delete a draft does not delete a vote that has since opened', async () => {
  const { id } = await addVote();
  const remove = (agreement) => admin.try.delete(`/admin/votes/${id}?agreement=${agreement}`);
  const asked = (await remove('ask')).body;
  expect(asked.consequences).toEqual([]);
  await server.moveClock(HOUR);
  const again = (await remove(asked.agreement)).body;
  expect(again.consequences).toMatchObject([{ effect: 'ballots_deleted', id }]);
  expect((await remove(again.agreement)).status).toBe(204);
});
