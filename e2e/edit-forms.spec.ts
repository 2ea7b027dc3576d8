// Every edit form, against the first two rules of docs/forms.md.
import { SERVICE_FORMS } from './support/service-forms';
import { dateIn } from '../server/test/support/residents';
import { agree, button, cards, expect, field, tap, test, text } from './support/app';
import { sell } from './support/market';

/**
 * `make` stores an item whose `label` field holds "Stored", and gives who edits it, a screen to start from, how
 * to get from there to the form, how to read the field's stored value, and how someone else changes it.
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
      };
    },
  },
  {
    name: 'a parking offer',
    label: 'Price per day (EUR)',
    sends: ['agreement', 'pricePerDayMinor'],
    values: ['4.50', '5.50', '6.50'],
    async make({ admin: person }) {
      const weekly = { days: [1, 2], start: '08:00', end: '17:00' };
      const times = { from: `${dateIn(1)}T00:00`, to: `${dateIn(30)}T00:00`, weekly };
      const { id } = await person.post('/parking/offers', {
        spotLabel: 'B-12',
        ...times,
        pricePerDayMinor: 450,
      });
      return {
        person,
        start: `/parking/offer/${id}`,
        enter: (page) => tap(page, 'Edit offer'),
        read: async () => ((await person.get(`/parking/offers/${id}`)).pricePerDayMinor / 100).toFixed(2),
        change: (price) => person.patch(`/parking/offers/${id}`, { pricePerDayMinor: price * 100 }),
      };
    },
  },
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
      return {
        person,
        start: `/post/${id}`,
        async enter(page) {
          await tap(page, 'More actions');
          await tap(page, 'Edit');
        },
        read: async () => (await person.get(`/posts/${id}`)).text,
        change: (text) => admin.patch(`/posts/${id}`, { text }),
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
      };
    },
  },
  {
    name: 'a listing',
    label: 'Title',
    sends: ['title'],
    async make({ admin: person }) {
      const { id } = await sell(person, { title: 'Stored' });
      return {
        person,
        start: `/listing/${id}`,
        async enter(page) {
          await tap(page, 'More actions');
          await tap(page, 'Edit');
        },
        read: async () => (await person.get(`/listings/${id}`)).title,
        change: (title) => person.patch(`/listings/${id}`, { title }),
      };
    },
  },
  {
    name: 'the profile',
    label: 'Display name',
    sends: ['displayName'],
    async make({ add }) {
      const person = await add('Stored');
      return {
        person,
        start: '/profile',
        enter: (page) => tap(page, 'Name and photo'),
        read: async () => (await person.get('/me')).user.displayName,
        change: (displayName) => person.patch('/me', { displayName }),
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
    const { person, start, enter, read, change } = await make(estate);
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
    const sent = page.waitForRequest((request) => ['PUT', 'PATCH'].includes(request.method()));
    await tap(page, save);
    expect(Object.keys((await sent).postDataJSON()).sort()).toEqual([...sends, 'version'].sort());
    await expect.poll(read).toBe(mine);
    await expect(text(page, 'Discard your changes?').or(button(page, 'Keep my changes'))).toBeHidden();
  });
}
