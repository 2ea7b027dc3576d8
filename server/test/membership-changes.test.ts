import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, START, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, admin;
beforeEach(async () => {
  estate = await server.foundEstate();
  admin = estate.admin;
});

const waiting = async () => (await admin.get('/admin/memberships')).items;
const decide = async (verdict, requests) =>
  (await admin.post('/admin/memberships/decide', { verdict, requests })).decidedIds;
const askAgain = (person, unit = '9') =>
  person.post('/join', {
    code: estate.joinCode,
    displayName: person.name,
    buildingId: estate.buildings[0].id,
    unit,
  });

test.each([
  ['approve', 'active'],
  ['reject', 'rejected'],
])('to %s passes over requests that were cancelled or made again, and says so', async (verdict, status) => {
  const people = [];
  for (const name of ['Ada', 'Cancels', 'Asks Again', 'Deletes']) people.push(await estate.apply(name));
  const seen = await waiting();
  await people[1].delete('/me/membership');
  await people[2].delete('/me/membership');
  await askAgain(people[2]);
  await people[3].delete('/me');
  expect(await decide(verdict, seen)).toEqual([people[0].membershipId]);
  expect((await people[0].get('/me')).membership.status).toBe(status);
  expect(await waiting()).toMatchObject([{ displayName: 'Asks Again', unit: '9' }]);
  expect(await decide(verdict, seen)).toEqual([]);
});

test("an admin decides nothing about another estate's request", async () => {
  const { membershipId: id } = await (await server.foundEstate()).apply('Ola');
  expect(await decide('approve', [{ id, version: 1 }])).toEqual([]);
});

describe("correcting a member's home", () => {
  test('reaches the member, and neighbours see the building', async () => {
    const ola = await estate.add('Ola');
    await estate.add('Jan', { building: 1, unit: '12' });
    const socket = await server.connect(ola);
    const home = { buildingId: estate.buildings[1].id, unit: '12' };
    expect(await admin.patch(`/admin/memberships/${ola.membershipId}`, home)).toMatchObject({
      ...home,
      sameUnit: ['Jan'],
    });
    expect((await ola.get('/me')).membership).toMatchObject(home);
    expect((await admin.get(`/members/${ola.id}`)).buildingName).toBe('Birch House');
    expect(await socket.heard('changed')).toContainEqual({ topic: 'me' });
  });

  test('is refused for a stale version, a foreign building, or someone who is not a member', async () => {
    const [ola, applicant] = [await estate.add('Ola'), await estate.apply('Jan')];
    const edit = ({ membershipId }, fields) => admin.try.patch(`/admin/memberships/${membershipId}`, fields);
    const { version } = await admin.get(`/admin/memberships/${ola.membershipId}`);
    expect(statusCounts(await Promise.all(['7', '8'].map((unit) => edit(ola, { unit, version }))))).toEqual({
      200: 1,
      409: 1,
    });
    const [{ id: buildingId }] = (await server.foundEstate()).buildings;
    expect(await edit(ola, { buildingId })).toEqual(refusal(400, 'invalid'));
    expect(await edit(applicant, { unit: '7' })).toEqual(refusal(404, 'not_found'));
  });
});

test('of two profile edits from one version only one is stored, also with no estate', async () => {
  for (const person of [admin, await server.signIn('Outsider')]) {
    const { version } = (await person.get('/me')).user;
    const replies = await Promise.all(
      ['A', 'B'].map((displayName) => person.try.patch('/me', { displayName, version })),
    );
    expect(replies).toContainEqual(refusal(409, 'edit_conflict'));
    expect(replies).toContainEqual({ status: 200, body: await person.get('/me') });
  }
});

test('someone removed is told, and admins see the removal on each request until one is approved', async () => {
  const ola = await estate.add('Ola');
  await admin.delete(`/admin/memberships/${ola.membershipId}`);
  expect(await ola.get('/me')).toMatchObject({
    membership: null,
    ending: { cause: 'removal', estateName: 'Test Court' },
  });
  await askAgain(ola);
  await ola.delete('/me/membership');
  expect((await ola.get('/me')).ending).toBeNull();
  await askAgain(ola);
  expect(await waiting()).toMatchObject([{ removedAt: START }]);

  await decide('approve', await waiting());
  await ola.delete('/me/membership');
  await askAgain(ola);
  expect(await waiting()).toMatchObject([{ removedAt: null }]);
});

test.each(['/me/membership', '/me'])('DELETE %s by the last member binds to who is waiting', async (path) => {
  const leave = (agreement) => admin.try.delete(`${path}?agreement=${agreement}`);
  const ola = await estate.apply('Ola');
  const first = await leave('ask');
  expect(first).toMatchObject({ status: 409, body: { consequences: [{ id: ola.membershipId }] } });
  await estate.apply('Jan');
  const second = await leave(first.body.agreement);
  expect([second.body.consequences.length, (await waiting()).length]).toEqual([2, 2]);
  expect((await leave(second.body.agreement)).status).toBe(204);
  expect((await ola.get('/me')).ending).toEqual({ cause: 'closure', estateName: 'Test Court' });
});
