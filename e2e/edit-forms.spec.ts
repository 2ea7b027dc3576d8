// Every edit form, against the first two rules of docs/forms.md.
import { SERVICE_FORMS } from './support/service-forms';
import { dateIn, rich } from '../server/test/support/residents';
import { agree, button, cards, expect, field, tap, test, text } from './support/app';
import { expectTheirs } from './support/conflicts';
import { sell, upload } from './support/market';

const dayIn = (days) => Number(dateIn(days).slice(8));

/** One that the open app has not yet heard of. */
const addBuilding = async (admin, name) =>
  (await admin.post('/admin/buildings', { names: [name] })).items[0].id;

/** Three versions with the same words, which differ only in whom they mention. */
async function mentionChanges(label, add) {
  const [one, namesake] = [await add('Jan'), await add('Jan', { building: 1 })];
  return [
    [rich`Ask ${one}`, `${label} Ask @Jan Mentions: Jan · Alder House`],
    [rich`Ask ${namesake}`, `${label} Ask @Jan Mentions: Jan · Birch House`],
    [{ text: 'Ask @Jan', mentions: [] }, `${label} Ask @Jan Mentions no one`],
  ];
}

const offerForm = ({ name, terms, others }) => ({
  name,
  label: 'Price per day (EUR)',
  sends: ['agreement', 'pricePerDayMinor'],
  values: ['4.50', '5.50', '6.50'],
  async make({ admin: person }) {
    const { id } = await person.post('/parking/offers', {
      spotLabel: 'B-12',
      pricePerDayMinor: 450,
      ...terms,
    });
    const path = `/parking/offers/${id}`;
    return {
      person,
      start: `/parking/offer/${id}`,
      enter: (page) => tap(page, 'Edit offer'),
      read: async () => ((await person.get(path)).pricePerDayMinor / 100).toFixed(2),
      change: (price) => person.patch(path, { pricePerDayMinor: price * 100 }),
      patch: (changes) => person.patch(path, changes),
      others,
    };
  },
});

/**
 * `make` stores an item whose `label` field holds "Stored", and gives who edits it, a screen to start from, how
 * to get from there to the form, how to read the field's stored value, and how someone else changes it.
 * `others` lists a change of each other field, with what the conflict then shows, and `patch` makes them in turn.
 * `sends` lists all that a change of that field may send, beside the version. `values` replaces the three texts.
 */
const FORMS = [
  {
    name: "a spot's directions",
    label: 'Directions',
    sends: ['directions'],
    async make({ admin: person }) {
      const { id } = await person.post('/parking/spots', {
        label: 'B-12',
        directions: 'Stored',
        heightLimitCm: 210,
      });
      return {
        person,
        start: `/parking/spot/${id}`,
        enter: (page) => tap(page, 'Edit details'),
        read: async () => (await person.get(`/parking/spots/${id}`)).directions,
        change: (directions) => person.patch(`/parking/spots/${id}`, { directions }),
        patch: (changes) => person.patch(`/parking/spots/${id}`, changes),
        others: [
          [{ garage: 'North' }, 'Garage (optional) North'],
          [{ location: 'Level 2' }, 'Where it is Level 2'],
          [{ access: 'remote' }, 'Getting in Needs a remote'],
          [{ covered: true }, 'Covered On'],
          [{ charger: true }, 'Charger On'],
          [{ accessible: true }, 'Accessible On'],
          [{ heightLimitCm: null }, 'Height limit (metres) (nothing)'],
        ],
      };
    },
  },
  offerForm({
    name: 'a weekly parking offer',
    terms: {
      from: `${dateIn(1)}T00:00`,
      to: `${dateIn(30)}T00:00`,
      weekly: { days: [1, 2], start: '08:00', end: '17:00' },
    },
    others: [
      [{ weekly: { days: [6, 7], start: '08:00', end: '17:00' } }, /^When is it free\?\s+Weekends/],
      [{ weekly: { days: [6, 7], start: '09:00', end: '16:00' } }, /09:00–16:00/],
      [{ from: `${dateIn(3)}T09:00` }, new RegExp(`\\b${dayIn(3)} `)],
      [{ to: `${dateIn(20)}T16:00` }, new RegExp(`\\b${dayIn(20)} `)],
      [{ instant: true }, 'Instant On'],
      [{ renews: true }, /Renew it until I stop it\s+On/],
      [{ pricePerDayMinor: null }, 'Cost Free'],
    ],
  }),
  offerForm({
    name: 'a single parking offer',
    terms: { from: `${dateIn(2)}T08:00`, to: `${dateIn(2)}T12:00`, shared: false },
    others: [
      [{ from: `${dateIn(2)}T09:00` }, /09:00.*12:00$/],
      [{ shared: true }, 'Shared On'],
      [{ to: `${dateIn(5)}T13:00` }, /09:00.*13:00$/],
      [{ shared: false }, 'Who can borrow it? One neighbour'],
    ],
  }),
  {
    name: "a loan's plate",
    label: 'Number plate (optional)',
    sends: ['plate'],
    values: ['STORED', 'MINE', 'THEIRS'],
    async make({ admin, add }) {
      const person = await add('Jan');
      const times = { from: `${dateIn(2)}T08:00`, to: `${dateIn(2)}T12:00` };
      const offer = await admin.post('/parking/offers', { spotLabel: 'B-12', ...times, instant: true });
      const path = `/parking/loans/${(await person.post('/parking/requests', { offerId: offer.id })).loanId}`;
      await person.patch(path, { plate: 'Stored' });
      return {
        person,
        start: '/parking/mine',
        enter: (page) => tap(page, /Borrowed from/),
        read: async () => (await person.get(path)).plate,
        change: (plate) => person.patch(path, { plate }),
        patch: (changes) => person.patch(path, changes),
        others: [[{ phone: '+48 601 234 567' }, 'Your phone number (optional) +48 601 234 567']],
      };
    },
  },
  ...SERVICE_FORMS,
  {
    name: 'a post',
    label: 'Post text',
    sends: ['text', 'mentions', 'groupMentions'],
    async make({ admin, add }) {
      const person = await add('Ola');
      const { id } = await person.post('/posts', { text: 'Stored', category: 'help' });
      const [first, second] = [await upload(person), await upload(person)];
      return {
        person,
        start: `/post/${id}`,
        async enter(page) {
          await tap(page, 'More actions');
          await tap(page, 'Edit');
        },
        read: async () => (await person.get(`/posts/${id}`)).text,
        change: (text) => admin.patch(`/posts/${id}`, { text }),
        patch: (changes) => person.patch(`/posts/${id}`, changes),
        others: [
          ...(await mentionChanges('Post text', add)),
          [{ photoUrls: [first] }, 'Photos', 1],
          [{ photoUrls: [second] }, 'Photos', 1],
          [{ category: 'event' }, 'Category Event'],
          [{ startsAt: `${dateIn(9)}T18:00` }, /^Starts\s.*18:00$/],
          [{ endsAt: `${dateIn(9)}T20:00` }, /^Ends\s.*20:00$/],
          [{ place: 'The yard' }, 'Place (optional) The yard'],
        ],
      };
    },
  },
  {
    name: 'an announcement',
    label: 'Post text',
    sends: ['text', 'mentions', 'groupMentions'],
    async make({ admin, buildings }) {
      const announcement = { text: 'Stored', category: 'announcement', buildingIds: [buildings[0].id] };
      const path = `/posts/${(await admin.post('/posts', announcement)).id}`;
      return {
        person: admin,
        start: path.replace('posts', 'post'),
        async enter(page) {
          await tap(page, 'More actions');
          await tap(page, 'Edit');
        },
        read: async () => (await admin.get(path)).text,
        change: (text) => admin.patch(path, { text }),
        patch: async ({ building, ...changes }) =>
          admin.patch(path, building ? { buildingIds: [await addBuilding(admin, building)] } : changes),
        others: [
          [{ building: 'Cedar House' }, 'For buildings Cedar House'],
          [{ buildingIds: [] }, 'For buildings The whole estate'],
          [{ important: true }, 'Mark as important On'],
        ],
      };
    },
  },
  {
    name: 'a comment',
    label: 'Write a comment',
    save: 'Send comment',
    sends: ['text', 'mentions', 'groupMentions'],
    async make({ admin, add }) {
      const person = await add('Ola');
      const post = await admin.post('/posts', { text: 'Ladder?' });
      const { id } = await person.post(`/posts/${post.id}/comments`, { text: 'Stored' });
      return {
        person,
        start: '/',
        async enter(page) {
          await tap(page, '1 comment');
          await tap(page, 'Comment actions');
          await tap(page, 'Edit');
        },
        read: async () => (await person.get(`/comments/${id}`)).text,
        change: (text) => admin.patch(`/comments/${id}`, { text }),
        patch: (changes) => admin.patch(`/comments/${id}`, changes),
        others: await mentionChanges('Comment', add),
      };
    },
  },
  {
    name: 'a listing',
    label: 'Title',
    sends: ['title'],
    async make({ admin: person }) {
      const { id } = await sell(person, { title: 'Stored' });
      const photo = await upload(person);
      return {
        person,
        start: `/listing/${id}`,
        async enter(page) {
          await tap(page, 'More actions');
          await tap(page, 'Edit');
        },
        read: async () => (await person.get(`/listings/${id}`)).title,
        change: (title) => person.patch(`/listings/${id}`, { title }),
        patch: (changes) => person.patch(`/listings/${id}`, changes),
        others: [
          [{ photoUrls: [photo] }, 'Photos', 1],
          [{ priceMinor: 7050 }, 'Price (EUR) 70.50'],
          [{ negotiable: true }, 'Negotiable On'],
          [{ category: 'sport' }, 'Category Sport'],
          [{ description: 'New tyres' }, 'Description New tyres'],
        ],
      };
    },
  },
  {
    name: 'the profile',
    label: 'Display name',
    sends: ['displayName'],
    async make({ add }) {
      const person = await add('Stored');
      const [first, second] = [await upload(person), await upload(person)];
      return {
        person,
        start: '/profile',
        enter: (page) => tap(page, 'Name and photo'),
        read: async () => (await person.get('/me')).user.displayName,
        change: (displayName) => person.patch('/me', { displayName }),
        patch: (changes) => person.patch('/me', changes),
        others: [
          [{ photoUrl: first }, 'Photos', 1],
          [{ photoUrl: second }, 'Photos', 1],
        ],
      };
    },
  },
  {
    name: "a member's unit",
    label: 'Unit',
    sends: ['unit'],
    async make({ admin, add }) {
      const path = `/admin/memberships/${(await add('Ola', { unit: 'Stored' })).membershipId}`;
      return {
        person: admin,
        start: '/admin/members',
        async enter(page) {
          await tap(page, 'Manage Ola');
          await tap(page, 'Edit building or unit');
        },
        read: async () => (await admin.get(path)).unit,
        change: (unit) => admin.patch(path, { unit }),
        patch: async ({ building }) => admin.patch(path, { buildingId: await addBuilding(admin, building) }),
        others: [[{ building: 'Cedar House' }, 'Building Cedar House']],
      };
    },
  },
];

for (const { name, label, save = 'Save', sends, values = ['Stored', 'Mine', 'Theirs'], make } of FORMS) {
  const [stored, mine, theirs] = values;

  test(`editing ${name} asks before leaving, sends only its changes, and never overwrites another's`, async ({
    estate,
    open,
  }) => {
    const { person, start, enter, read, change, patch, others } = await make(estate);
    const page = await open(person, start);
    const input = field(page, label);

    for (const goBack of [() => tap(page, 'Back'), () => page.evaluate(() => history.back())]) {
      await enter(page);
      await expect(input).toHaveValue(stored);
      await input.fill(mine);
      await goBack();
      await agree(page, 'Keep editing');
      await expect(input).toHaveValue(mine);
      await goBack();
      await agree(page, 'Discard');
      await expect(input).toBeHidden();
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    await enter(page);
    await expect(input).toHaveValue(stored);
    await input.fill(mine);
    await change(theirs);
    await tap(page, save);
    await expect(cards(page, 'their-changes')).toContainText(theirs);
    await expect(input).toHaveValue(mine);
    expect(await read()).toBe(theirs);

    await tap(page, 'Keep my changes');
    for (const [changes, words, photos] of others) {
      await patch(changes);
      await tap(page, save);
      await expectTheirs(page, words, photos);
      await tap(page, 'Keep my changes');
    }

    await expect(input).toHaveValue(mine);
    const sent = page.waitForRequest((request) => ['PUT', 'PATCH'].includes(request.method()));
    await tap(page, save);
    expect(Object.keys((await sent).postDataJSON()).sort()).toEqual([...sends, 'version'].sort());
    await expect.poll(read).toBe(mine);
    await expect(text(page, 'Discard your changes?').or(button(page, 'Keep my changes'))).toBeHidden();
  });
}
