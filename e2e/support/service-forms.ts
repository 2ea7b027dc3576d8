// The edit forms of spaces, places, votes and the estate, as rows of the table in edit-forms.spec.ts.
import { dateIn } from '../../server/test/support/residents';
import { tap } from './app';

/** A row for a form that an admin reaches by tapping these buttons, and whose field is `key` in the API. */
function adminForm({ name, label = 'Name', key = 'name', alsoSends = [], save = 'Save', taps, add }) {
  return {
    name,
    label,
    save,
    sends: [key, ...alsoSends],
    async make({ admin }) {
      const { path, start = '/admin/structure', read } = await add(admin);
      return {
        person: admin,
        start,
        async enter(page) {
          for (const button of taps) await tap(page, button);
        },
        read: async () => (await read())[key],
        change: (text) => admin.patch(path, { [key]: text }),
      };
    },
  };
}

const estateWith = (changes) => async (admin) => {
  await admin.patch('/admin/estate', changes);
  return { path: '/admin/estate', read: () => admin.get('/estate') };
};

const partOfEstate = (list, add) => async (admin) => {
  const { id } = await add(admin);
  return {
    path: `/admin/${list}/${id}`,
    read: async () => (await admin.get('/estate'))[list].find((each) => each.id === id),
  };
};

export const SERVICE_FORMS = [
  adminForm({
    name: 'the estate',
    taps: ['Edit name, address and position'],
    add: estateWith({ name: 'Stored' }),
  }),
  adminForm({
    name: 'the contacts',
    label: 'Contacts',
    key: 'contacts',
    taps: ['Edit contacts'],
    add: estateWith({ contacts: 'Stored' }),
  }),
  adminForm({
    name: 'a phase',
    taps: ['Stored'],
    add: partOfEstate('phases', (admin) =>
      admin.post('/admin/phases', { name: 'Stored', description: 'Old' }),
    ),
  }),
  adminForm({
    name: 'a building',
    taps: ['Stored'],
    add: partOfEstate(
      'buildings',
      async (admin) => (await admin.post('/admin/buildings', { names: ['Stored'] })).items[0],
    ),
  }),
  adminForm({
    name: 'a space',
    alsoSends: ['agreement'],
    taps: [/^Stored/],
    async add(admin) {
      const terms = { slotMinutes: 60, openFrom: '08:00', openTo: '24:00', maxHoursPerWeek: 2 };
      const { id } = await admin.post('/admin/spaces', { name: 'Stored', ...terms });
      return { path: `/admin/spaces/${id}`, start: '/admin/spaces', read: () => admin.get(`/spaces/${id}`) };
    },
  }),
  adminForm({
    name: 'a place',
    taps: ['Edit place'],
    async add(admin) {
      const { id } = await admin.post('/places', {
        name: 'Stored',
        category: 'shop',
        lat: 52.2012345,
        lng: 21,
      });
      const path = `/places/${id}`;
      return { path, start: path, read: () => admin.get(path) };
    },
  }),
  adminForm({
    name: 'a vote',
    label: 'Question or title',
    key: 'title',
    save: 'Schedule the vote',
    taps: ['More actions', 'Edit vote'],
    async add(admin) {
      const times = { opensAt: `${dateIn(2)}T08:00`, closesAt: `${dateIn(4)}T20:00` };
      const { id } = await admin.post('/admin/votes', {
        title: 'Stored',
        kind: 'election',
        options: ['Ada', 'Bo'],
        ...times,
      });
      return { path: `/admin/votes/${id}`, start: `/votes/${id}`, read: () => admin.get(`/votes/${id}`) };
    },
  }),
];
