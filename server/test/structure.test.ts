import { limits } from '@estate/contract';
import { beforeEach, expect, test } from 'vitest';
import { refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, admin, ola;
beforeEach(async () => {
  estate = await server.foundEstate();
  admin = estate.admin;
  ola = await estate.add('Ola');
});

const buildingNames = async () => (await ola.get('/estate')).buildings.map(({ name }) => name);
const numbered = (count) => Array.from({ length: count }, (_, at) => `Block ${at}`);

test('a resident reads the phases, buildings and contacts that an admin wrote, and hears of it', async () => {
  const socket = await server.connect(ola);
  const phase = await admin.post('/admin/phases', { name: ' Phase  I ' });
  await admin.put(`/admin/phases/${phase.id}`, { name: 'phase I', description: 'By the road' });
  await admin.post('/admin/buildings', { names: ['Cedar House'], phaseId: phase.id });
  await admin.put('/admin/contacts', { contacts: ' Office\r\n555 0100\n' });

  expect(await ola.get('/estate')).toMatchObject({
    name: 'Test Court',
    phases: [{ id: phase.id, name: 'phase I', description: 'By the road' }],
    buildings: [{ phaseId: null }, { phaseId: null }, { name: 'Cedar House', phaseId: phase.id }],
    contacts: 'Office\n555 0100',
  });
  expect(await socket.heard('changed')).toContainEqual({ topic: 'estate' });
});

test("an admin corrects the estate's name, address and position, and every member has them at once", async () => {
  const socket = await server.connect(ola);
  const { estate: before } = await ola.get('/me');
  expect(before.address).toBe('');
  await admin.patch('/admin/estate', { address: ' Linden Street 12,\nWarsaw ' });
  const corrected = { name: 'Best Court', address: 'Linden Street 12, Warsaw', lat: 50.06, lng: before.lng };
  expect(await admin.patch('/admin/estate', { name: 'Best Court', lat: 50.06 })).toMatchObject(corrected);
  expect(await ola.get('/me')).toMatchObject({ estate: corrected, membership: { estateName: 'Best Court' } });
  expect(await socket.heard('changed')).toContainEqual({ topic: 'me' });
});

test('a pasted list is cleaned, and adds only what is missing', async () => {
  const names = ['  Elm   House\r', '', 'alder house', 'ELM HOUSE', 'Fir House'];
  const { items } = await admin.post('/admin/buildings', { names });
  await admin.post('/admin/buildings', { names });
  expect(items.map(({ name }) => name)).toEqual(['Alder House', 'Elm House', 'Fir House']);
  expect(await buildingNames()).toEqual(['Alder House', 'Birch House', 'Elm House', 'Fir House']);
  expect((await admin.get(`/join/${estate.joinCode}`)).buildings).toHaveLength(4);
});

test('pasting names with a phase puts the buildings that had none in it', async () => {
  const { id: phaseId } = await admin.post('/admin/phases', { name: 'North' });
  await admin.post('/admin/buildings', { names: ['birch house', 'Elm House'], phaseId });
  await admin.post('/admin/buildings', { names: ['Birch House'] });
  expect((await ola.get('/estate')).buildings).toMatchObject([
    { name: 'Alder House', phaseId: null },
    { name: 'Birch House', phaseId },
    { name: 'Elm House', phaseId },
  ]);
});

test("a building's new name shows beside its residents at once", async () => {
  const post = await ola.post('/posts', { text: 'Hello' });
  await admin.put(`/admin/buildings/${estate.buildings[0].id}`, { name: 'Ash House', phaseId: null });
  expect((await admin.get(`/posts/${post.id}`)).author.buildingName).toBe('Ash House');
});

test('names are unique, also in a race, and a repeated create is not a clash', async () => {
  const add = (input) => admin.try.post('/admin/phases', input);
  expect(statusCounts(await Promise.all(numbered(8).map(() => add({ name: 'North' }))))).toEqual({
    200: 1,
    409: 7,
  });
  const south = await add({ name: 'South', clientId: 'once' });
  expect(await add({ name: 'South', clientId: 'once' })).toEqual(south);
  expect(await admin.try.put(`/admin/phases/${south.body.id}`, { name: 'NORTH' })).toEqual(
    refusal(409, 'phase_name_taken'),
  );
  expect(
    await admin.try.put(`/admin/buildings/${estate.buildings[1].id}`, { name: 'alder house', phaseId: null }),
  ).toEqual(refusal(409, 'building_name_taken'));
});

test('removing what is in use says what stands in the way', async () => {
  const phase = await admin.post('/admin/phases', { name: 'North' });
  const building = `/admin/buildings/${estate.buildings[1].id}`;
  await admin.put(building, { name: 'Birch House', phaseId: phase.id });
  expect(await admin.try.delete(`/admin/phases/${phase.id}`)).toEqual(refusal(409, 'phase_has_buildings'));

  const jan = await estate.apply('Jan', { building: 1 });
  expect(await admin.try.delete(building)).toEqual(refusal(409, 'building_has_requests'));
  await admin.post('/admin/memberships/approve', { ids: [jan.membershipId] });
  expect(await admin.try.delete(building)).toEqual(refusal(409, 'building_has_residents'));

  await jan.delete('/me/membership');
  await admin.delete(building);
  await admin.delete(`/admin/phases/${phase.id}`);
  expect(await ola.get('/estate')).toMatchObject({ phases: [], buildings: [{ name: 'Alder House' }] });
});

test("a building cannot be put in another estate's phase", async () => {
  const { id: phaseId } = await (await server.foundEstate()).admin.post('/admin/phases', { name: 'Theirs' });
  const wrongPhase = refusal(400, 'invalid', { fields: { phaseId: expect.any(String) } });
  expect(await admin.try.post('/admin/buildings', { names: ['Elm'], phaseId })).toEqual(wrongPhase);
  expect(await admin.try.put(`/admin/buildings/${estate.buildings[0].id}`, { name: 'Elm', phaseId })).toEqual(
    wrongPhase,
  );
});

test('phases and buildings stop at their limits', async () => {
  await admin.post('/admin/buildings', { names: numbered(limits.buildings - 2) });
  expect(await admin.try.post('/admin/buildings', { names: ['One more'] })).toEqual(
    refusal(409, 'too_many_buildings'),
  );
  expect(await buildingNames()).toHaveLength(limits.buildings);
  const replies = await Promise.all(
    numbered(limits.phases + 2).map((name) => admin.try.post('/admin/phases', { name })),
  );
  expect(statusCounts(replies)).toEqual({ 200: limits.phases, 409: 2 });
});

test.each([
  ['post', '/admin/phases', { name: '  ' }, 'name'],
  ['post', '/admin/phases', { name: 'A', description: 'nul\0' }, 'description'],
  ['post', '/admin/buildings', { names: ['', ' '] }, 'names'],
  ['post', '/admin/buildings', { names: ['x'.repeat(limits.buildingName + 1)] }, 'names.0'],
  ['patch', '/admin/estate', { name: ' ' }, 'name'],
  ['patch', '/admin/estate', { lat: 91 }, 'lat'],
  ['put', '/admin/contacts', { contacts: 'x'.repeat(limits.contacts + 1) }, 'contacts'],
])('bad input %#: %s %s names its field', async (method, path, input, field) => {
  expect(await admin.try[method](path, input)).toEqual(
    refusal(400, 'invalid', { fields: { [field]: expect.any(String) } }),
  );
});

test("pasting another phase's building names is refused, not ignored", async () => {
  const { admin } = await server.foundEstate();
  const [first, second] = [
    await admin.post('/admin/phases', { name: 'I' }),
    await admin.post('/admin/phases', { name: 'II' }),
  ];
  await admin.post('/admin/buildings', { names: ['A'], phaseId: first.id });
  expect(
    (await admin.try.post('/admin/buildings', { names: ['a', 'B'], phaseId: second.id })).body.code,
  ).toBe('building_in_other_phase');
});
