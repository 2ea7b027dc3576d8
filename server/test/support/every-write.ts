// An estate in which every write can be made, and the inputs that an endpoint's own example does not give.
import { addSampleEstate } from '../../src/samples';
import { signIn, rich } from './residents';
import { picture, uploadPhoto } from './server';

const TOMORROW = { from: '2027-06-08T10:00', to: '2027-06-08T12:00' };
const VOTE = { title: 'A new gate?', options: ['Yes', 'No'], closesAt: '2027-07-01T20:00' };
const PLACE = { name: 'The kiosk', category: 'shop', lat: 52.19, lng: 21.03 };
const SPACE = { name: 'Workshop', slotMinutes: 60, openFrom: '16:00', openTo: '22:00', maxHoursPerWeek: 2 };
const LISTING = { title: 'A blue kettle', priceMinor: 500 };

export const FILTERS = (cast) => ({
  '/posts': [{}, { category: 'help' }, { q: 'ladder' }, { tag: 'tools' }, { mentionsMe: 'true' }].concat([
    { myBuilding: 'true' },
    { saved: 'true' },
    { authorId: cast.jiri.id },
  ]),
  '/conversations/unread': [{ each: true }],
  '/listings': [{}, { status: 'reserved' }],
  '/admin/memberships': ['pending', 'active', 'rejected'].map((status) => ({ status })),
  '/parking/offers': [{}, { mine: 'true' }, TOMORROW],
  '/parking/requests': ['all', 'sent', 'received'].map((box) => ({ box })),
  '/bookings': [{ when: 'coming' }, { when: 'past' }],
  '/spaces/:id/slots': [{ date: '2027-06-09' }],
});

/** The sample estate, with more between Marta, who is its admin, Anna and Jiří. Erik waits to join, and Noor is outside. */
export async function prepareEstate(server, codeAt) {
  await addSampleEstate(server.services);
  const people = {
    marta: await signIn(server.url, 'Marta Lis', 'sample-admin'),
    anna: await signIn(server.url, 'Anna Kowal', 'sample-lender'),
    jiri: await signIn(server.url, 'Jiří Novák', 'sample-borrower'),
    erik: await signIn(server.url, 'Erik Berg', 'sample Erik Berg'),
    noor: await signIn(server.url, 'Noor Haddad', 'sample-newcomer'),
  };
  const { marta, anna, jiri } = people;
  const { joinCode: code } = await marta.get('/admin/join-code');
  const { buildings } = await marta.get('/estate');
  const members = (await marta.get('/admin/memberships', { status: 'active' })).items;
  const named = (name) => members.find(({ displayName }) => displayName === name);

  const written = rich`Has ${anna} a ladder, or the @Board? #tools`;
  const board = written.text.indexOf('@Board');
  const groupMentions = [{ group: 'board', start: board, end: board + '@Board'.length }];
  const post = await jiri.post('/posts', { ...written, groupMentions, category: 'help' });
  await marta.put(`/posts/${post.id}/read`);
  await anna.post('/reports', { kind: 'post', itemId: post.id });
  await anna.put(`/posts/${post.id}/reaction`, { kind: 'like' });
  await anna.put(`/posts/${post.id}/saved`, { saved: true });
  const annas = await anna.post('/posts', { text: 'The shed is open' });
  const comment = await jiri.post(`/posts/${annas.id}/comments`, rich`I left ${marta} a ladder there`);
  await anna.post('/reports', { kind: 'comment', itemId: comment.id });

  const listing = await anna.post('/listings', { ...LISTING, photoUrls: [await uploadPhoto(anna)] });
  await marta.post('/reports', { kind: 'listing', itemId: listing.id });
  const haggling = await jiri.post('/conversations', { memberIds: [anna.id], listingId: listing.id });
  await jiri.post(`/conversations/${haggling.id}/messages`, { body: 'Is it still there?' });
  const group = await anna.post('/conversations', { name: 'Cyclists', memberIds: [jiri.id] });

  const offer = { spotLabel: 'B-12', from: '2027-06-12T08:00', to: '2027-06-13T20:00', shared: true };
  const weekend = await anna.post('/parking/offers', offer);
  const saturday = { offerId: weekend.id, from: '2027-06-12T10:00', to: '2027-06-12T12:00' };
  const asked = await marta.post('/parking/requests', saturday);
  const wanted = await jiri.post('/parking/requests', { from: '2027-06-19T10:00', to: '2027-06-19T12:00' });
  await anna.post(`/parking/requests/${wanted.id}/proposals`, { spotLabel: 'B-12', pricePerDayMinor: 300 });
  const now = { spotLabel: 'M-1', from: '2027-06-07T09:00', to: '2027-06-07T20:00', instant: true };
  const today = await marta.post('/parking/offers', { ...now, shared: true });
  const running = await jiri.post('/parking/requests', {
    offerId: today.id,
    to: '2027-06-07T12:00',
    from: now.from,
  });

  const blockedId = named('Ola Berg').userId;
  await jiri.put(`/blocks/${blockedId}`);
  await marta.put(`/pauses/${blockedId}`, { reason: 'Too many adverts' });
  const { items: added } = await marta.post('/admin/buildings', { names: ['Elm House'] });
  await marta.post('/admin/phases', { name: 'Phase III' });
  const draft = await marta.post('/admin/votes', { ...VOTE, opensAt: '2027-06-20T08:00' });
  const election = (await anna.get('/votes')).items.find(({ status }) => status === 'open');
  const turnedDown = await signIn(server.url, 'Turned down');
  const rejected = await turnedDown.post('/join', {
    code,
    buildingId: added[0].id,
    displayName: 'Tom',
    unit: '1',
  });
  await marta.post('/admin/memberships/reject', { ids: [rejected.id] });
  await anna.post('/me/email/code', { email: 'anna@example.org' });
  await anna.put('/me/email', { email: 'anna@example.org', code: await codeAt(server, 'anna@example.org') });
  await signIn(server.url, 'Another phone', 'sample-lender');
  await server.moveClock(10 * 60_000);

  const things = { post, annas, comment, listing, haggling, group, weekend, asked, wanted, running };
  return {
    ...people,
    ...things,
    people,
    code,
    buildings,
    draft,
    election,
    emptySpace: await marta.post('/admin/spaces', SPACE),
    advert: (await marta.get('/posts', { q: 'blinds' })).items[0],
    applicant: (await marta.get('/admin/memberships', { status: 'pending' })).items[0],
    jirisMembership: named('Jiří Novák'),
    gym: (await anna.get('/spaces')).items.find(({ name }) => name === 'Gym'),
    photos: { anna: await uploadPhoto(anna), jiri: await uploadPhoto(jiri) },
    file: await picture().jpeg().toBuffer(),
  };
}

/**
 * Who makes a write, and with what, or a list of such. For whatever is left out, and for an endpoint that is not here, the test takes
 * the endpoint's example, and tries each person and each id until something is stored.
 */
export function plannedWrites(cast) {
  const { marta, anna, jiri, noor, post, comment, listing, group, weekend, buildings, applicant } = cast;
  const home = { id: cast.jirisMembership.id };
  const loan = { by: jiri, id: cast.running.loanId };
  const [offer, spot] = [weekend, weekend.spot].map(({ id }) => ({ by: anna, id }));
  const mailed = (person, asking, email) => async (call, codeAt) => {
    await call(person, asking, { email });
    return { email, code: await codeAt(email) };
  };
  return {
    'POST /auth/session': { idToken: 'sample-borrower' },
    'POST /auth/email': { email: 'anna@example.org' },
    'POST /auth/email/session': { prepare: mailed(noor, 'POST /auth/email', 'anna@example.org') },
    'PUT /me/email': { by: jiri, prepare: mailed(jiri, 'POST /me/email/code', 'jiri@example.org') },
    'PATCH /me': { by: anna, displayName: 'Anna Hat', photoUrl: cast.photos.anna },
    'DELETE /me': { by: jiri },
    'DELETE /me/membership': { by: anna },
    'POST /estates': {
      by: noor,
      name: 'Elsewhere',
      timeZone: 'Europe/Warsaw',
      currency: 'EUR',
      lat: 52,
      lng: 21,
      buildings: ['One'],
      displayName: 'Noor',
      unit: '1',
    },
    'POST /join': { by: noor, code: cast.code, buildingId: buildings[0].id, displayName: 'Noor', unit: '5' },
    'POST /admin/memberships/approve': { ids: [applicant.id] },
    'POST /admin/memberships/reject': { ids: [applicant.id] },
    'POST /admin/memberships/decide': { verdict: 'approve', requests: [applicant] },
    'PATCH /admin/memberships/:id': { ...home, buildingId: buildings[0].id, unit: '30' },
    'PUT /admin/memberships/:id/role': home,
    'DELETE /admin/memberships/:id': home,
    'PUT /blocks/:id': [
      { by: anna, id: jiri.id },
      { by: marta, id: anna.id },
    ],
    'PUT /pauses/:id': { id: jiri.id },
    'PUT /devices': { pushToken: 'a-phone', platform: 'ios', prefs: { posts: false } },
    'PATCH /preferences': { app: { posts: false } },
    'POST /uploads': { file: cast.file },

    'POST /posts': {
      by: jiri,
      ...rich`A ladder for ${anna} #tools`,
      category: 'help',
      photoUrls: [cast.photos.jiri],
    },
    'PATCH /posts/:id': {
      by: jiri,
      id: post.id,
      ...rich`Has ${marta} a drill? #drills`,
      category: 'general',
    },
    'DELETE /posts/:id': { by: marta, id: cast.annas.id },
    'POST /posts/:id/comments': [
      { by: anna, id: post.id, text: 'I have a ladder' },
      { by: anna, id: cast.advert.id, ...rich`${marta} sells blinds` },
    ],
    'PATCH /comments/:id': { by: jiri, id: comment.id, text: 'I left a drill there' },
    'DELETE /comments/:id': { by: jiri, id: comment.id },
    'PUT /posts/:id/read': { by: anna, id: cast.annas.id, upTo: comment.id },
    'POST /reports': { by: jiri, kind: 'listing', itemId: listing.id },

    'POST /conversations': { by: marta, name: 'Roof repairs', memberIds: [anna.id, jiri.id] },
    'POST /conversations/:id/messages': { by: anna, id: group.id },
    'POST /conversations/:id/read': { by: anna, id: cast.haggling.id },
    'POST /conversations/:id/members': { by: anna, id: group.id, userIds: [marta.id] },
    'DELETE /conversations/:id/members/:userId': { by: anna, id: group.id, userId: jiri.id },

    'POST /listings': { by: jiri, ...LISTING, photoUrls: [cast.photos.jiri] },
    'PATCH /listings/:id': { by: anna, id: listing.id, title: 'A red kettle' },
    'PUT /listings/:id/status': { by: anna, id: listing.id },
    'DELETE /listings/:id': { by: anna, id: listing.id },
    'POST /places': PLACE,
    'PATCH /places/:id': PLACE,

    'POST /parking/offers': { by: marta, spotLabel: 'M-1', from: '2027-06-19T08:00', to: '2027-06-19T20:00' },
    'PATCH /parking/offers/:id': { ...offer, pricePerDayMinor: 200 },
    'DELETE /parking/offers/:id': offer,
    'POST /parking/offers/:id/accept': { ...offer, requestId: cast.asked.id },
    'POST /parking/offers/:id/shorten': { ...offer, to: '2027-06-12T11:00' },
    'PUT /parking/offers/:id/days/:date': { by: anna, date: '2027-06-15' },
    'POST /parking/requests': { by: marta, ...TOMORROW },
    'POST /parking/requests/:id/lend': { by: anna, id: cast.wanted.id },
    'POST /parking/requests/:id/proposals': { by: marta, id: cast.wanted.id, spotLabel: 'M-1' },
    'POST /parking/loans/:id/extend': { ...loan, to: '2027-06-07T15:00' },
    'POST /parking/loans/:id/end': loan,
    'POST /parking/loans/:id/occupied': loan,
    'POST /parking/spots': { by: jiri, label: 'J-2' },
    'PATCH /parking/spots/:id': { ...spot, label: 'b 12', directions: 'By the lift' },
    'DELETE /parking/spots/:id': { ...spot, by: marta },
    'PUT /parking/spots/:id/owners/:userId': { ...spot, userId: marta.id },
    'DELETE /parking/spots/:id/owners/:userId': { ...spot, userId: anna.id },
    'PUT /parking/spots/:id/trusted/:userId': { ...spot, userId: marta.id },
    'DELETE /parking/spots/:id/trusted/:userId': { ...spot, userId: jiri.id },
    'PUT /parking/lender': { by: anna, askMe: false },

    'POST /bookings': { by: anna, spaceId: cast.gym.id, start: '2027-06-09T10:00' },
    'POST /bookings/:id/cancel': { by: jiri },
    'POST /admin/spaces': { ...SPACE, name: 'Sauna' },
    'DELETE /admin/spaces/:id': { id: cast.emptySpace.id },
    'PATCH /admin/spaces/:id': { id: cast.gym.id, name: 'Fitness room', openTo: '18:00' },
    'POST /admin/spaces/:id/cancel-bookings': {
      id: cast.gym.id,
      from: '2027-06-08T00:00',
      to: '2027-06-10T00:00',
    },

    'PATCH /admin/estate': { name: 'Linden Park', address: 'Linden Street 14', lat: 52.2, lng: 21.04 },
    'PUT /admin/contacts': { contacts: 'Ring the bell' },
    'POST /admin/phases': { name: 'Phase IV' },
    'PUT /admin/phases/:id': { name: 'The old part' },
    'PATCH /admin/phases/:id': { name: 'The old part' },
    'POST /admin/buildings': { names: ['Fir House'] },
    'PUT /admin/buildings/:id': { id: buildings[0].id, name: 'Ash House' },
    'PATCH /admin/buildings/:id': { id: buildings[1].id, name: 'Beech House' },

    'POST /admin/votes': VOTE,
    'PATCH /admin/votes/:id': { id: cast.draft.id, title: 'A new fence?' },
    'POST /votes/:id/ballot': { by: anna, id: cast.election.id, optionIds: [cast.election.options[0].id] },
    'POST /writes/settle': { kind: 'post', clientId: 'never-sent' },
  };
}
