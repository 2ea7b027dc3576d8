import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ask, hours, lend, offerSpot } from './support/parking';
import { rich } from './support/residents';
import { fetchPhoto, refusal, startServer, uploadPhoto } from './support/server';

const server = await startServer();

const NAME = 'Zenobia Quillfeather';
const UNIT = 'Attic-QX';
const PLATE = 'ZQ 7731X';
const PUSH_TOKEN = 'push-token-of-an-old-phone';
const DIRECTIONS = 'The remote is under the gnome';

const PHONES = {
  asLender: '+48 600 111 222',
  asBorrower: '+48 600 333 444',
  ofSharedSpot: '+48 600 555 666',
};
const PAUSE_REASON = 'Shouting about the bins';

/** Tables that record what a person did or chose, and that nothing else needs once they are gone. */
const HABITS = {
  spotOwners: 'userId',
  trustedBorrowers: 'userId',
  unaskedOwners: 'userId',
  askedOwners: 'userId',
  proposals: 'ownerId',
  postReaders: 'userId',
  buildingMentions: 'userId',
};

const GYM = { name: 'Gym', slotMinutes: 60, openFrom: '06:00', openTo: '22:00', maxHoursPerWeek: 5 };

const photoIdOf = (url) => url.split('/').at(-1);

/** The names of the traces that are anywhere in any table, or in the photo folder. */
async function surviving(traces) {
  await server.settle();
  const files = await readdir(server.services.photos.folder, { recursive: true }).catch(() => []);
  const stored = JSON.stringify([await server.dump(), files]).toLowerCase();
  return Object.keys(traces).filter((name) => stored.includes(traces[name].toLowerCase()));
}

async function identityOf(person) {
  const { authSubject } = (await server.dump()).users.find(({ id }) => id === person.id);
  const [firstName, surname] = NAME.split(' ');
  return { firstName, surname, unit: UNIT, authSubject };
}

/** Someone who has used the feed, chats, the market, a space and parking. */
async function busyResident(estate, ola) {
  const zenobia = await estate.add(NAME, { unit: UNIT });
  const [photo, unusedPhoto] = [await uploadPhoto(zenobia), await uploadPhoto(zenobia)];
  await zenobia.patch('/me', { photoUrl: photo });
  await zenobia.put('/devices', { pushToken: PUSH_TOKEN, platform: 'android' });

  const post = await zenobia.post('/posts', rich`Thanks for the ladder, ${ola}`);
  const mention = await ola.post('/posts', rich`Welcome, ${zenobia}!`);
  await ola.post(`/posts/${post.id}/comments`, rich`Any time, ${zenobia}`);
  await zenobia.post(`/posts/${mention.id}/comments`, { text: 'Glad to be here' });
  await zenobia.put(`/posts/${mention.id}/reaction`, { kind: 'love' });
  await zenobia.post('/reports', { kind: 'post', itemId: mention.id, reason: `I am ${NAME}` });

  const chat = await zenobia.post('/conversations', { memberIds: [ola.id] });
  await zenobia.post(`/conversations/${chat.id}/messages`, { body: 'See you at six' });

  await ola.post('/conversations', { name: 'Gardeners', memberIds: [zenobia.id, estate.admin.id] });
  await estate.admin.post(`/members/${zenobia.id}/greeting`);

  const listingPhoto = await uploadPhoto(zenobia);
  await zenobia.post('/listings', { title: 'Oak table', priceMinor: 4000, photoUrls: [listingPhoto] });
  const gym = await estate.admin.post('/admin/spaces', GYM);
  const slot = { spaceId: gym.id, start: '2027-06-08T18:00' };
  await zenobia.post('/bookings', slot);

  const offer = await offerSpot(zenobia, { spotLabel: 'P-9', spot: { directions: DIRECTIONS } });
  await lend(zenobia, offer, ola);
  const borrowed = await lend(ola, await offerSpot(ola, hours(8, 20, 13)), zenobia, hours(9, 12, 13));
  await zenobia.patch(`/parking/loans/${borrowed.id}`, { plate: PLATE });

  const traces = {
    ...(await identityOf(zenobia)),
    photo: photoIdOf(photo),
    unusedPhoto: photoIdOf(unusedPhoto),
    listingPhoto: photoIdOf(listingPhoto),
    plate: PLATE,
    pushToken: PUSH_TOKEN,
    directions: DIRECTIONS,
  };
  return { zenobia, traces, photo, post, mention, chat, offer, slot };
}

const departures = {
  'a member': async () => {},
  'someone who left first': (person) => person.delete('/me/membership'),
  'someone who was removed': (person, { admin }) => admin.delete(`/admin/memberships/${person.membershipId}`),
};

test.each(Object.keys(departures))(
  'nothing personal is kept of %s who deletes their account',
  async (who) => {
    const estate = await server.foundEstate();
    const ola = await estate.add('Ola');
    const { zenobia, traces, photo, post, mention, chat } = await busyResident(estate, ola);
    expect(await surviving(traces)).toEqual(Object.keys(traces));

    await departures[who](zenobia, estate);
    await zenobia.delete('/me');

    expect(await surviving(traces)).toEqual([]);
    const { sessions, devices, notifications } = await server.dump();
    expect([...sessions, ...devices, ...notifications].filter(({ userId }) => userId === zenobia.id)).toEqual(
      [],
    );
    expect((await fetchPhoto(ola, photo)).status).toBe(404);

    const former = { displayName: 'Former resident', photoUrl: null, buildingName: null };
    expect(await ola.get(`/posts/${post.id}`)).toMatchObject({
      text: 'Thanks for the ladder, @Ola',
      author: former,
    });
    expect((await ola.get(`/posts/${mention.id}`)).text).toBe('Welcome, @Former resident!');
    expect((await ola.get(`/conversations/${chat.id}/messages`)).items).toMatchObject([
      { body: 'See you at six', author: former },
    ]);
    expect(JSON.stringify(await ola.get('/notifications'))).not.toContain(traces.firstName);
  },
);

async function habitsKeptOf(person) {
  await server.settle();
  const tables = await server.dump();
  return Object.keys(HABITS).filter((name) => tables[name].some((row) => row[HABITS[name]] === person.id));
}

test.each(Object.keys(departures))('no phone number or habit is kept of %s', async (who) => {
  const estate = await server.foundEstate();
  const [zenobia, ola, jan] = [await estate.add(NAME), await estate.add('Ola'), await estate.add('Jan')];

  const own = await offerSpot(zenobia, { spotLabel: 'P-1' });
  const shared = await offerSpot(zenobia, { spotLabel: 'P-2' });
  await zenobia.put(`/parking/spots/${shared.spot.id}/owners/${jan.id}`);
  const olas = await offerSpot(ola, hours(8, 20, 13));
  const loans = {
    asLender: await lend(zenobia, own, ola),
    asBorrower: await lend(ola, olas, zenobia, hours(9, 12, 13)),
    ofSharedSpot: await lend(zenobia, shared, estate.admin),
  };
  for (const [role, { id }] of Object.entries(loans))
    await zenobia.patch(`/parking/loans/${id}`, { phone: PHONES[role] });
  await ola.put(`/parking/spots/${olas.spot.id}/trusted/${zenobia.id}`);
  const request = await ask(ola, null, hours(9, 12, 14));
  await server.settle();
  await zenobia.post(`/parking/requests/${request.id}/proposals`, {
    spotLabel: 'P-2',
    pricePerDayMinor: 400,
  });
  await zenobia.put('/parking/lender', { askMe: false });

  const post = await ola.post('/posts', { text: 'Bins' });
  await zenobia.put(`/posts/${post.id}/saved`, { saved: true });
  await zenobia.put(`/posts/${post.id}/following`, { following: true });
  await zenobia.post('/posts', {
    text: '@x',
    groupMentions: [{ group: estate.buildings[0].id, start: 0, end: 2 }],
  });
  await estate.admin.put(`/pauses/${zenobia.id}`, { reason: PAUSE_REASON });

  const traces = { ...PHONES, pauseReason: PAUSE_REASON };
  expect(await surviving(traces)).toEqual(Object.keys(traces));
  expect(await habitsKeptOf(zenobia)).toEqual(Object.keys(HABITS));

  await departures[who](zenobia, estate);
  await zenobia.delete('/me');

  expect(await surviving(traces)).toEqual([]);
  expect(await habitsKeptOf(zenobia)).toEqual([]);
});

test('deleting ends sessions, offers, listings, loans and bookings, and the next sign-in starts afresh', async () => {
  const estate = await server.foundEstate();
  const ola = await estate.add('Ola');
  const { zenobia, offer, slot } = await busyResident(estate, ola);
  const otherPhone = await server.signIn(NAME, zenobia.idToken);
  const socket = await server.connect(otherPhone);

  await zenobia.delete('/me');

  expect(await otherPhone.try.get('/me')).toEqual(refusal(401, 'unauthorized'));
  await expect.poll(() => socket.connected).toBe(false);
  expect((await ola.get(`/parking/offers/${offer.id}`)).status).toBe('withdrawn');
  expect((await ola.get('/parking/loans')).items.map(({ status }) => status)).toEqual([
    'cancelled',
    'cancelled',
  ]);
  expect((await ola.get('/listings')).items).toEqual([]);
  expect((await ola.post('/bookings', slot)).status).toBe('confirmed');

  const again = await server.signIn(NAME, zenobia.idToken);
  expect(again.id).not.toBe(zenobia.id);
  expect(await again.get('/me')).toMatchObject({ user: { displayName: '' }, membership: null });
  await again.delete('/me');
});

test.each(['waiting', 'rejected'])('someone %s can delete their account', async (standing) => {
  const { admin, apply } = await server.foundEstate();
  const zenobia = await apply(NAME, { unit: UNIT });
  if (standing === 'rejected') await admin.post('/admin/memberships/reject', { ids: [zenobia.membershipId] });
  const traces = await identityOf(zenobia);
  expect(await surviving(traces)).toEqual(Object.keys(traces));

  await zenobia.delete('/me');
  expect(await surviving(traces)).toEqual([]);
});
