import { expect, test } from 'vitest';
import { ESTATE } from './support/residents';
import { startServer } from './support/server';

const server = await startServer();
const estate = await server.foundEstate();
const [ola, tomek] = [await estate.add('Ola Bąk'), await estate.add('Tomek Wilk')];

const problemsOf = async (attempt) => (await attempt).body.problems;

test.each(['\u200b', '\u3164'])('a name, post or message of only %j is refused as empty', async (blank) => {
  const { id } = await ola.post('/conversations', { memberIds: [tomek.id] });
  const required = { problem: 'required' };
  expect(await problemsOf(ola.try.patch('/me', { displayName: blank }))).toEqual({ displayName: required });
  expect(await problemsOf(ola.try.post('/posts', { text: blank }))).toEqual({ text: required });
  expect(await problemsOf(ola.try.post(`/conversations/${id}/messages`, { body: blank }))).toEqual({
    body: required,
  });
});

test.each(['Former resident', 'former  RESIDENT.', 'Former res\u200bident', 'byly mieszkaniec', 'ساكن سابق'])(
  'no one can be called %j',
  async (displayName) => {
    const refused = { displayName: { problem: 'reserved_name' } };
    const stranger = await server.signIn('Stranger');
    const request = { code: estate.joinCode, buildingId: estate.buildings[0].id, unit: '9', displayName };
    expect(await problemsOf(ola.try.patch('/me', { displayName }))).toEqual(refused);
    expect(await problemsOf(stranger.try.post('/join', request))).toEqual(refused);
    expect(await problemsOf(stranger.try.post('/estates', { ...ESTATE, displayName }))).toEqual(refused);
  },
);

test('someone who asks to join under a name in use is told, until they add to it', async () => {
  const nameInUse = async (person) => (await person.get('/me/namesake')).nameInUse;
  const twin = await estate.apply('ola B\u200bak\u202e');
  expect((await twin.get('/me')).user.displayName).toBe('ola Bak');
  expect([await nameInUse(twin), await nameInUse(ola)]).toEqual([true, false]);
  await twin.patch('/me', { displayName: 'Ola M. Bąk' });
  expect(await nameInUse(twin)).toBe(false);

  await twin.delete('/me/membership');
  await twin.patch('/me', { displayName: 'Ola Bąk' });
  expect(await nameInUse(twin)).toBe(false);
});

test("a blocked neighbour is not in the blocker's picker, and cannot tell from their own", async () => {
  const offered = async (person) => (await person.get('/members/all')).items.map(({ id }) => id);
  await ola.put(`/blocks/${tomek.id}`);
  expect(await offered(ola)).toEqual([estate.admin.id, ola.id]);
  expect(await offered(tomek)).toContain(ola.id);
  await ola.delete(`/blocks/${tomek.id}`);
  expect(await offered(ola)).toContain(tomek.id);
});
