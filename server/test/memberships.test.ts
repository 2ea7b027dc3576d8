import { expect, test } from 'vitest';
import { ESTATE, everything } from './support/residents';
import { refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
const unknownCode = refusal(404, 'code_not_recognised', { message: 'Code not recognised' });
const application = (estate, more = {}) => ({
  code: estate.joinCode,
  displayName: 'Ola',
  buildingId: estate.buildings[0].id,
  unit: '4',
  ...more,
});

test('an estate is created from input as people type it', async () => {
  const { admin, buildings, joinCode } = await server.foundEstate({
    timeZone: 'america/new york',
    currency: ' jpy',
    buildings: [' A ', '', 'a', 'B\r'],
  });
  expect(buildings.map(({ name }) => name)).toEqual(['A', 'B']);
  expect(joinCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(await admin.get('/me')).toMatchObject({
    membership: { status: 'active', role: 'admin', buildingName: 'A' },
    estate: { timeZone: 'America/New_York', utcOffsetMinutes: -240, currency: 'JPY', currencyDigits: 0 },
  });
});

test('the founder lives in the building that they name, and the list keeps its order', async () => {
  const { admin, buildings } = await server.foundEstate({ buildings: ['A', 'B', 'C'], ownBuilding: ' b' });
  expect(buildings.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  expect((await admin.get('/me')).membership.buildingName).toBe('B');
});

test.each([
  [{ ownBuilding: 'Elm House' }, { ownBuilding: 'This value is not valid' }],
  [{ currency: 'EUT' }, { currency: 'Use a three-letter currency code, such as EUR' }],
  [{ buildings: [' '] }, { buildings: 'Fill this in' }],
])('no estate is created with %j', async (wrong, fields) => {
  const person = await server.signIn('Founder');
  expect(await person.try.post('/estates', { ...ESTATE, ...wrong })).toEqual(
    refusal(400, 'invalid', { fields }),
  );
  expect((await person.get('/me')).membership).toBeNull();
});

test('bad input names each field', async () => {
  const person = await server.signIn('Founder');
  const { status, body } = await person.try.post('/estates', {
    ...ESTATE,
    name: ' ',
    timeZone: 'Mars/Base',
    lat: 91,
    unit: undefined,
  });
  expect([status, body.fields]).toEqual([
    400,
    {
      name: 'Fill this in',
      timeZone: 'Choose a time zone, such as Europe/Warsaw',
      lat: 'Use 90 or less',
      unit: 'Fill this in',
    },
  ]);
});

test('someone waits, hears of their approval, and then hears the estate', async () => {
  const estate = await server.foundEstate();
  const ola = await server.signIn('Ola');
  const typed = ` ${estate.joinCode.slice(0, 4)}-${estate.joinCode.slice(4)} `.toLowerCase();
  const { id, status } = await ola.post('/join', application(estate, { code: typed }));
  const socket = await server.connect(ola);
  await estate.admin.post('/posts', { text: 'Before' });
  expect([status, (await ola.get('/me')).estate, await socket.heard('post')]).toEqual(['pending', null, []]);

  await estate.admin.post('/admin/memberships/approve', { ids: [id] });
  await expect
    .poll(() => socket.heard('changed'))
    .toContainEqual(expect.objectContaining({ topic: 'members' }));
  await estate.admin.post('/posts', { text: 'After' });
  expect(await socket.heard('changed')).toContainEqual({ topic: 'me' });
  expect(await socket.heard('post')).toHaveLength(1);
});

test('a person has one membership at a time, even when joins race', async () => {
  const estates = [await server.foundEstate(), await server.foundEstate()];
  const ola = await server.signIn('Ola');
  expect(
    statusCounts(await Promise.all(estates.map((estate) => ola.try.post('/join', application(estate))))),
  ).toEqual({ 200: 1, 409: 1 });
  await ola.delete('/me/membership');
  expect((await ola.get('/me')).membership).toBeNull();
  expect((await ola.post('/join', application(estates[0]))).status).toBe('pending');
});

test('someone rejected is told, and the code stops working for them until it is undone', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.apply('Ola');
  await estate.admin.post('/admin/memberships/reject', { ids: [ola.membershipId] });
  expect((await ola.get('/me')).membership.status).toBe('rejected');
  expect(await ola.try.get(`/join/${estate.joinCode}`)).toEqual(unknownCode);
  expect(await ola.try.post('/join', application(estate))).toEqual(unknownCode);
  await estate.admin.post(`/admin/memberships/${ola.membershipId}/reopen`);
  expect((await ola.get('/me')).membership.status).toBe('pending');
});

test('a new code ends the old one', async () => {
  const { admin, joinCode } = await server.foundEstate();
  const renewed = await admin.post('/admin/join-code');
  expect(await admin.get('/admin/join-code')).toEqual({
    joinCode: renewed.joinCode,
    link: expect.stringContaining(`/invite/${renewed.joinCode}`),
  });
  expect(await admin.try.get(`/join/${joinCode}`)).toEqual(unknownCode);
});

test('guessing is limited per person, and right codes cost nothing', async () => {
  const limited = await startServer({ env: { RATE_LIMITS: 'on' } });
  const { joinCode } = await limited.foundEstate();
  const [guesser, neighbour] = [await limited.signIn('Guesser'), await limited.signIn('Neighbour')];
  expect(
    statusCounts(await Promise.all(Array.from({ length: 12 }, () => guesser.try.get('/join/AAAAAAAA')))),
  ).toEqual({ 404: 10, 429: 2 });
  expect((await guesser.try.get(`/join/${joinCode}`)).status).toBe(429);
  for (let tries = 0; tries < 12; tries++)
    expect((await neighbour.try.get(`/join/${joinCode}`)).status).toBe(200);
});

test('admins see units and who else claims one; neighbours see neither', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.add('Ola Berg', { unit: '21 A' });
  await estate.apply('Érik Berg', { unit: '21-a' });
  await estate.apply('Other Building', { unit: '21a', building: 1 });
  expect((await estate.admin.get('/admin/memberships', { search: 'erik' })).items).toMatchObject([
    { unit: '21-a', sameUnit: ['Ola Berg'] },
  ]);
  const members = await everything(ola, '/members', { limit: 1 });
  expect(members.map(({ displayName }) => displayName)).toEqual(['Marta Lis', 'Ola Berg']);
  expect(members[1]).not.toHaveProperty('unit');
});

test("an admin cannot approve another estate's request", async () => {
  const [ours, theirs] = [await server.foundEstate(), await server.foundEstate()];
  const ola = await theirs.apply('Ola');
  expect((await ours.admin.try.post('/admin/memberships/approve', { ids: [ola.membershipId] })).status).toBe(
    404,
  );
});

test('the last admin must hand over before going', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.add('Ola');
  for (const path of ['/me/membership', '/me'])
    expect(await estate.admin.try.delete(path)).toEqual(refusal(409, 'last_admin'));
  await estate.admin.put(`/admin/memberships/${ola.membershipId}/role`, { role: 'admin' });
  await estate.add('Stays');
  expect(
    statusCounts(await Promise.all([estate.admin, ola].map((admin) => admin.try.delete('/me/membership')))),
  ).toEqual({ 204: 1, 409: 1 });
});

test('someone removed stops hearing the estate on a socket that is already open', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.add('Ola');
  const socket = await server.connect(ola);
  await estate.admin.delete(`/admin/memberships/${ola.membershipId}`);
  await expect.poll(() => server.services.realtime.usersIn(`estate:${estate.id}`)).toEqual([]);
  await estate.admin.post('/posts', { text: 'After' });
  expect(await socket.heard('post')).toEqual([]);
});

const namesIn = async (admin, query) =>
  (await everything(admin, '/admin/memberships', { limit: 2, ...query })).map(
    ({ displayName }) => displayName,
  );

test('members are listed admins first, then by name, and found as admins type', async () => {
  const { admin, add } = await server.foundEstate();
  await add('Zofia Nowak-Wilk', { unit: '21 A', building: 1 });
  await add('Łucja Bąk', { unit: '21a' });
  await add('adam Roe', { unit: '7' });
  const find = (search) => namesIn(admin, { status: 'active', search });
  expect(await find('')).toEqual(['Marta Lis', 'adam Roe', 'Łucja Bąk', 'Zofia Nowak-Wilk']);
  expect(await find('21-A')).toEqual(['Łucja Bąk', 'Zofia Nowak-Wilk']);
  expect(await find('Birch, 21a')).toEqual(['Zofia Nowak-Wilk']);
  expect(await find('wilk nowak')).toEqual(['Zofia Nowak-Wilk']);
  expect(await find(' bak  LUCJA')).toEqual(['Łucja Bąk']);
});

test('a new request joins the end of the queue', async () => {
  const { admin, apply } = await server.foundEstate();
  for (const name of ['Zofia', 'Ada', 'Ben']) await apply(name);
  expect(await namesIn(admin, { status: 'pending' })).toEqual(['Zofia', 'Ada', 'Ben']);
});

test('approving many leaves alone those who were rejected or gave up meanwhile', async () => {
  const { admin, apply } = await server.foundEstate();
  const people = [await apply('Ada'), await apply('Ben'), await apply('Rejected'), await apply('Gave Up')];
  await admin.post('/admin/memberships/reject', { ids: [people[2].membershipId] });
  await people[3].delete('/me/membership');
  await admin.post('/admin/memberships/approve', { ids: people.map(({ membershipId }) => membershipId) });
  expect(await namesIn(admin, { status: 'active' })).toEqual(['Marta Lis', 'Ada', 'Ben']);
  expect(await namesIn(admin, { status: 'rejected' })).toEqual(['Rejected']);
});

test('undoing a rejection while its person joins elsewhere has one winner', async () => {
  const [ours, theirs] = [await server.foundEstate(), await server.foundEstate()];
  for (let round = 0; round < 10; round++) {
    const ola = await ours.apply('Ola');
    await ours.admin.post('/admin/memberships/reject', { ids: [ola.membershipId] });
    const replies = await Promise.all([
      ola.try.post('/join', application(theirs)),
      ours.admin.try.post(`/admin/memberships/${ola.membershipId}/reopen`),
    ]);
    expect([
      { 200: 1, 409: 1 },
      { 204: 1, 409: 1 },
    ]).toContainEqual(statusCounts(replies));
  }
});

test('two admins who unmake each other at once leave one admin', async () => {
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  const setRole = (by, id, role) => by.try.put(`/admin/memberships/${id}/role`, { role });
  const { membership } = await admin.get('/me');
  await setRole(admin, ola.membershipId, 'admin');
  await Promise.all([setRole(admin, ola.membershipId, 'resident'), setRole(ola, membership.id, 'resident')]);
  const roles = await Promise.all([admin, ola].map(async (each) => (await each.get('/me')).membership.role));
  expect(roles.sort()).toEqual(['admin', 'resident']);
});

test('when the last member goes, no one is left waiting and the code ends', async () => {
  const { admin, apply, joinCode } = await server.foundEstate();
  const ola = await apply('Ola');
  await admin.delete('/me/membership');
  expect((await ola.get('/me')).membership).toBeNull();
  expect(await ola.try.get(`/join/${joinCode}`)).toEqual(unknownCode);
});

test('undoing a rejection whose building has gone lets the person ask again', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.apply('Ola', { building: 1 });
  await estate.admin.post('/admin/memberships/reject', { ids: [ola.membershipId] });
  await estate.admin.delete(`/admin/buildings/${estate.buildings[1].id}`);
  await estate.admin.post(`/admin/memberships/${ola.membershipId}/reopen`);
  expect((await ola.post('/join', application(estate))).buildingName).toBe('Alder House');
});
