import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { eventually, serveDemo } from './support/processes';
import { client, dateIn, everything, foundEstate, rich } from './support/residents';
import { fetchPhoto, picture, scratchStorage, tryUpload } from './support/server';

const KILLS = 30;
const ANSWERS_PER_ROUND = 12;

const idsOf = (items) => items.map(({ id }) => id);
const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** A server that is killed right after a chosen answer and started again, while its clients retry as the app does. */
async function doomedServer() {
  const storage = await scratchStorage();
  let running = serveDemo(storage);
  let kills = 0;
  let answersLeft = Infinity;

  function kill(server) {
    kills++;
    running = server.stop('SIGKILL').then(() => serveDemo(storage));
  }

  /** Settles once `send` has had an answer. It is told whether an earlier try may have been stored. */
  async function asUser(person, send) {
    for (let isRetry = false; ; isRetry = true) {
      const server = await running;
      try {
        const answer = await send(client(server.url, person.token), isRetry);
        if (!server.child.killed && --answersLeft === 0) kill(server);
        return answer;
      } catch (error) {
        if (!server.child.killed || !error.isAxiosError) throw error;
      }
    }
  }

  return {
    asUser,
    killAfter: (answers) => (answersLeft = answers),
    kills: () => kills,
    url: async () => (await running).url,
  };
}

test(
  `${KILLS} kills under mixed writes lose nothing that was acknowledged, and double nothing`,
  { timeout: 600_000 },
  async () => {
    const server = await doomedServer();
    const { admin, add } = await foundEstate(await server.url());
    const [ola, jan] = [await add('Ola'), await add('Jan')];
    const chat = await ola.post('/conversations', { memberIds: [jan.id] });
    const gym = await admin.post('/admin/spaces', {
      name: 'Gym',
      slotMinutes: 60,
      openFrom: '00:00',
      openTo: '24:00',
      maxHoursPerWeek: 168,
    });
    const jpeg = await picture().jpeg().toBuffer();

    function create(person, path, input) {
      const clientId = randomUUID();
      return server.asUser(person, (user) => user.post(path, { ...input, clientId }));
    }
    /** For writes that are refused, not replayed, when an earlier try was stored. */
    const act = (person, path, input) =>
      server.asUser(person, async (user, isRetry) => {
        expect(isRetry ? [200, 409] : [200]).toContain((await user.try.post(path, input)).status);
      });
    // An hour of its own for each round, clear of the night in which clocks change.
    const hourOf = (round) =>
      [0, 1].map((edge) => `${dateIn(2 + Math.floor(round / 16))}T${clock(6 + (round % 16) + edge)}`);

    const writers = {
      posts: () => create(ola, '/posts', rich`Hello ${jan}`),
      announcements: () =>
        create(admin, '/posts', { text: 'No water', category: 'announcement', important: true }),
      messages: (round) => create(ola, `/conversations/${chat.id}/messages`, { body: `Message ${round}` }),
      bookings: (round) => create(jan, '/bookings', { spaceId: gym.id, start: hourOf(round)[0] }),
      async photos() {
        const { body } = await server.asUser(jan, (user) => tryUpload(user, jpeg));
        return create(jan, '/posts', { text: 'Look', photoUrls: [body.url] });
      },
      async loans(round) {
        const [from, to] = hourOf(round);
        const offer = await create(ola, '/parking/offers', { spotLabel: 'K-1', from, to });
        const request = await create(jan, '/parking/requests', { offerId: offer.id, from, to });
        await act(ola, `/parking/offers/${offer.id}/accept`, { requestId: request.id });
        return {
          id: (await server.asUser(jan, (user) => user.get(`/parking/requests/${request.id}`))).loanId,
        };
      },
      async ballots() {
        const vote = await create(admin, '/admin/votes', {
          title: 'Chair',
          kind: 'election',
          options: ['A', 'B'],
          closesAt: `${dateIn(9)}T12:00`,
        });
        await act(jan, `/votes/${vote.id}/ballot`, { optionIds: [vote.options[0].id] });
        return vote;
      },
    };

    // In each round every writer starts at once, so the kill finds the others halfway.
    const written = Object.fromEntries(Object.keys(writers).map((kind) => [kind, []]));
    for (let round = 0; round < KILLS; round++) {
      server.killAfter(1 + (round % ANSWERS_PER_ROUND));
      await Promise.all(
        Object.entries(writers).map(async ([kind, write]) => written[kind].push(await write(round))),
      );
    }
    expect(server.kills()).toBe(KILLS);

    const reader = client(await server.url(), jan.token);
    const storedIds = async (path) => idsOf(await everything(reader, path, { limit: 100 })).sort();
    const { posts, announcements, photos, messages, bookings, loans, ballots } = written;
    expect(await storedIds('/posts')).toEqual(idsOf([...posts, ...announcements, ...photos]).sort());
    expect(await storedIds(`/conversations/${chat.id}/messages`)).toEqual(idsOf(messages).sort());
    expect(await storedIds('/bookings')).toEqual(idsOf(bookings).sort());
    expect(await storedIds('/parking/loans')).toEqual(idsOf(loans).sort());
    expect(idsOf((await everything(reader, '/votes')).filter(({ hasVoted }) => hasVoted)).sort()).toEqual(
      idsOf(ballots).sort(),
    );
    for (const post of photos) expect((await fetchPhoto(reader, post.photos[0].url)).status).toBe(200);
    expect((await reader.get('/conversations/unread')).count).toBe(messages.length);

    // Announcements reach inboxes through a job, which a kill may have cut short.
    const due = {
      mention: posts,
      announcement: announcements,
      parking_accepted: loans,
      vote_opened: ballots,
    };
    async function toldOf() {
      const inbox = await everything(reader, '/notifications', { limit: 100 });
      return Object.keys(due).map((kind) =>
        inbox
          .filter((each) => each.kind === kind)
          .map(({ link }) => link.split('/').at(-1))
          .sort(),
      );
    }
    await eventually(toldOf).toEqual(Object.values(due).map((items) => idsOf(items).sort()));
  },
);
