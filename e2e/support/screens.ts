// Every screen of the app, as the sample estate shows it. Both Jest and the browser tests walk this list.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { client, signIn } from '../../server/test/support/residents';

/** These only pass people on to another screen. */
const REDIRECTS = ['/invite/[code]', '/signed-in'];

/** Paths as the router knows them, such as `/post/[id]`. */
export function allScreens(appFolder) {
  return readdirSync(appFolder, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`)
    .filter((screen) => !REDIRECTS.includes(screen))
    .sort();
}

const idIn =
  (list, fits = () => true) =>
  async (person) =>
    (await person.get(list)).items.find(fits).id;
const withPhotos = ({ photos }) => photos.length > 0;
const group = idIn('/conversations', ({ kind }) => kind === 'group');

/** Who opens a screen, where it is not the lender, and the id that it needs. */
const VISITS = {
  '/sign-in': { who: null },
  '/join': { who: 'newcomer' },
  '/join/create': { who: 'newcomer' },
  '/waiting': { who: 'applicant' },
  '/+not-found': { url: () => '/no-such-screen' },
  '/post/[id]': { id: idIn('/posts', withPhotos) },
  '/post/edit': { who: 'admin', id: idIn('/posts', withPhotos) },
  '/photos': {
    id: async (person) => (await person.get('/posts')).items.find(withPhotos).photoUrls[0].split('/').pop(),
    url: (id) => `/photos?ids=${id}`,
  },
  '/report': { id: idIn('/posts'), url: (id) => `/report?kind=post&itemId=${id}` },
  '/neighbour/[id]': { who: 'admin', id: idIn('/members') },
  '/admin/pause': { id: idIn('/members', ({ board }) => !board) },
  '/admin/member': { id: idIn('/admin/memberships?status=active') },
  '/chat/[id]': { id: idIn('/conversations', ({ parkingOfferId }) => parkingOfferId) },
  '/chat/add/[id]': { id: group },
  '/chat/members/[id]': { id: group },
  '/listing/[id]': { id: idIn('/listings?status=active') },
  '/listing/edit': { id: idIn('/listings?status=active') },
  '/parking/offer/[id]': { id: idIn('/parking/offers', ({ weekly }) => weekly) },
  '/parking/request/[id]': { id: idIn('/parking/requests') },
  '/parking/lend/[id]': { id: idIn('/parking/requests') },
  '/parking/loan/[id]': { who: 'borrower', id: idIn('/parking/loans') },
  '/parking/edit-offer': { id: idIn('/parking/offers?mine=true') },
  '/parking/edit-spot': { id: idIn('/parking/spots') },
  '/parking/add-person': { id: idIn('/parking/spots') },
  '/parking/spot/[id]': { id: idIn('/parking/spots') },
  '/reservations/[id]': { id: idIn('/spaces') },
  '/places': { id: idIn('/places'), url: (id) => `/places?show=${id}` },
  '/places/[id]': { id: idIn('/places') },
  '/places/edit': { who: 'admin', id: idIn('/places') },
  '/admin/cancel-bookings': { id: idIn('/spaces') },
  '/votes/[id]': { id: idIn('/votes') },
};

async function applicant(server) {
  const person = await signIn(server, 'Sam Applicant');
  const { joinCode: code } = await client(server).get('/auth/options');
  const [{ id: buildingId }] = (await person.get(`/join/${code}`)).buildings;
  await person.post('/join', { code, buildingId, displayName: person.name, unit: '5' });
  return person;
}

/** The person who can see this screen, if any, and its URL. */
export async function visitTo(server, screen) {
  const { who = screen.startsWith('/admin') ? 'admin' : 'lender', id: findId, url } = VISITS[screen] ?? {};
  if (screen.includes('[') && !findId) throw new Error(`Say in VISITS which id ${screen} needs`);
  const person =
    who && (who === 'applicant' ? await applicant(server) : await signIn(server, who, `sample-${who}`));
  const id = await findId?.(person);
  if (url || !id) return { person, url: url?.(id) ?? screen };
  return { person, url: screen.includes('[id]') ? screen.replace('[id]', id) : `${screen}?id=${id}` };
}
