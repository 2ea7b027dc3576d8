// The edit forms of spaces, places, votes and the estate, as rows of the table in edit-forms.spec.ts.
import { dateIn } from '../../server/test/support/residents';
import { tap } from './app';

/** A row for a form that an admin reaches by tapping these buttons, and whose field is `key` in the API. */
function adminForm({
  name,
  label = 'Name',
  key = 'name',
  alsoSends = [],
  save = 'Save',
  taps,
  add,
  others = [],
}) {
  return {
    name,
    label,
    save,
    sends: [key, ...alsoSends],
    async make({ admin }) {
      const { path, start = '/admin/structure', read, patch } = await add(admin);
      return {
        person: admin,
        start,
        async enter(page) {
          for (const button of taps) await tap(page, button);
        },
        read: async () => (await read())[key],
        change: (text) => admin.patch(path, { [key]: text }),
        patch: patch ?? ((changes) => admin.patch(path, changes)),
        others,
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
    others: [
      [{ address: 'Lipowa 1' }, 'Street address (optional) Lipowa 1'],
      [{ lat: 50.5, lng: 19.5 }, /^Position\s+50.5\d*, 19.5\d*$/],
    ],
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
    others: [[{ description: '' }, 'Description (optional) (nothing)']],
  }),
  adminForm({
    name: 'a building',
    taps: ['Stored'],
    async add(admin) {
      const addBuilding = async () => (await admin.post('/admin/buildings', { names: ['Stored'] })).items[0];
      const building = await partOfEstate('buildings', addBuilding)(admin);
      const moveTo = async (phase) =>
        admin.patch(building.path, { phaseId: (await admin.post('/admin/phases', phase)).id });
      return { ...building, patch: moveTo };
    },
    others: [[{ name: 'Riverside' }, 'Phase Riverside']],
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
    others: [
      [{ kind: 'playground' }, 'Kind Playground'],
      [{ openFrom: '09:00' }, 'Opens 09:00'],
      [{ openTo: '21:00' }, 'Closes 21:00'],
      [{ slotMinutes: 30 }, 'Slot length in minutes 30'],
      [{ maxHoursPerWeek: 5 }, 'Hours a week for each resident 5'],
      [{ bookable: false }, 'Take new bookings Off'],
    ],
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
    others: [
      [{ category: 'clinic' }, 'Category Clinic'],
      [{ lat: 52.21, lng: 21.01 }, /^Position\s+52.21\d*, 21.01\d*$/],
    ],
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
    others: [
      [{ kind: 'poll' }, 'Kind Poll'],
      [{ options: ['Ada', 'Bo', 'Cy'] }, 'Options Ada Bo Cy'],
      [{ maxChoices: 2 }, 'Choices per member 2'],
      [{ opensAt: `${dateIn(3)}T09:00` }, /^Opens\s.*09:00$/],
      [{ closesAt: `${dateIn(5)}T19:00` }, /^Closes\s.*19:00$/],
    ],
  }),
];
