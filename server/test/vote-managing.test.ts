import { DAY, HOUR } from '@estate/contract';
import { beforeEach, expect, test } from 'vitest';
import { INBOXES_PER_JOB } from '../src/shared/notifications/fan-out';
import { everything } from './support/residents';
import { inboxKinds, refusal, startServer } from './support/server';
import { cast, votePlanner, wrong } from './support/votes';

const server = await startServer();
let estate, admin, ola, jan;
beforeEach(async () => {
  estate = await server.foundEstate();
  admin = estate.admin;
  [ola, jan] = [await estate.add('Ola'), await estate.add('Jan')];
});

const { after, plan } = votePlanner(server);
const create = (overrides = {}) => admin.post('/admin/votes', plan(overrides));

test('a draft is for admins, and can be edited until it opens', async () => {
  const vote = await create({ opensAt: after(HOUR) });
  expect([(await ola.get('/votes')).items, (await admin.get('/admin/votes')).items]).toEqual([[], [vote]]);
  expect(await ola.try.get(`/votes/${vote.id}`)).toEqual(refusal(404, 'not_found'));

  const edit = () =>
    admin.try.put(`/admin/votes/${vote.id}`, { ...vote, options: [vote.options[1], ' Di '] });
  expect((await edit()).body).toMatchObject({
    status: 'draft',
    options: [{ label: 'Bo' }, { label: 'Di' }],
  });
  await server.moveClock(HOUR);
  expect(await edit()).toEqual(refusal(409, 'vote_frozen'));
});

test('opening and closing notify once each, at the edited times, under the events preference', async () => {
  const [pushes, muted] = [await server.device(ola), await server.device(jan, { events: false })];
  const vote = await create({ opensAt: after(HOUR), closesAt: after(3 * HOUR) });
  for (const opensIn of [4, 2, 2])
    await admin.put(
      `/admin/votes/${vote.id}`,
      plan({ opensAt: after(opensIn * HOUR), closesAt: after(5 * HOUR) }),
    );
  const heard = [];
  for (let hour = 1; hour <= 6; hour++) {
    await server.moveClock(HOUR);
    heard.push((await pushes()).length);
  }
  expect(heard).toEqual([0, 1, 1, 1, 2, 2]);
  expect(await pushes()).toEqual(
    ['vote_opened', 'vote_closed'].map((kind) => ({
      kind,
      window: null,
      actor: null,
      preview: 'The board',
      link: `/votes/${vote.id}`,
    })),
  );
  expect([await muted(), await inboxKinds(jan)]).toEqual([[], ['vote_opened', 'vote_closed']]);
});

test('an admin hears of a scheduled opening and of every close, but not of opening a vote', async () => {
  await create();
  const draft = await create({ opensAt: after(HOUR) });
  await admin.put(`/admin/votes/${draft.id}`, plan());
  await create({ opensAt: after(HOUR) });
  await server.settle();
  const heard = async (person) => (await inboxKinds(person)).filter((kind) => kind.startsWith('vote'));
  expect([await heard(admin), await heard(ola)]).toEqual([[], ['vote_opened', 'vote_opened']]);
  await server.moveClock(HOUR);
  await server.moveClock(DAY);
  expect(await heard(admin)).toEqual(['vote_opened', 'vote_closed', 'vote_closed', 'vote_closed']);
});

test('an estate too large for one job hears once each', async () => {
  const applicants = await Promise.all(Array.from({ length: INBOXES_PER_JOB }, () => estate.apply('Voter')));
  await admin.post('/admin/memberships/approve', { ids: applicants.map((each) => each.membershipId) });
  const vote = await create();
  await server.settle();
  const told = (await server.dump()).notifications.filter(({ itemId }) => itemId === vote.id);
  expect(told.map(({ userId }) => userId).sort()).toEqual(
    [ola, jan, ...applicants].map(({ id }) => id).sort(),
  );
});

test('removal takes the ballots and the notifications along', async () => {
  const vote = await create({ kind: 'poll' });
  await cast(ola, vote, 0);
  await server.settle();
  await admin.delete(`/admin/votes/${vote.id}`);
  await server.moveClock(DAY);
  expect(JSON.stringify(await server.dump())).not.toContain(vote.id);
});

test('a repeated create makes one vote, and pages put open votes first', async () => {
  const first = await create({ title: 'Closed', closesAt: after(HOUR), clientId: 'once' });
  expect(await create({ clientId: 'once' })).toEqual(first);
  for (const title of ['A', 'B', 'C']) await create({ title });
  await server.moveClock(HOUR);
  expect((await everything(ola, '/votes', { limit: 2 })).map(({ title }) => title)).toEqual([
    'C',
    'B',
    'A',
    'Closed',
  ]);
  expect(await ola.try.get('/votes', { cursor: '1.x' })).toEqual(wrong('cursor'));
});

test.each([
  ['title', () => ({ title: 'nul\0' })],
  ['options', () => ({ options: ['Alone'] })],
  ['options', () => ({ options: ['Yes', ' yes'] })],
  ['options', () => ({ options: 'Yes, No' })],
  ['options.1', () => ({ options: ['Yes', ' '] })],
  ['options.1', () => ({ options: ['Yes', 2] })],
  ['maxChoices', () => ({ maxChoices: 0 })],
  ['maxChoices', () => ({ maxChoices: 2 ** 40 })],
  ['opensAt', () => ({ opensAt: after(400 * DAY), closesAt: after(401 * DAY) })],
  ['closesAt', () => ({ closesAt: after(0) })],
  ['closesAt', () => ({ opensAt: after(DAY) })],
  ['closesAt', () => ({ closesAt: after(400 * DAY) })],
])('bad input %# names %s', async (field, overrides) => {
  expect(await admin.try.post('/admin/votes', plan(overrides()))).toEqual(wrong(field));
});
