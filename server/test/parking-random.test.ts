import { HOUR } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { everything } from './support/residents';
import { startServer } from './support/server';

const server = await startServer();

const step = fc.record({
  act: fc.constantFrom(
    'offer',
    'offer',
    'ask',
    'ask',
    'ask',
    'askAll',
    'accept',
    'accept',
    'accept',
    'lend',
    'cancel',
    'end',
    'extend',
    'withdraw',
    'wait',
  ),
  who: fc.nat(3),
  pick: fc.nat(5),
  start: fc.nat(6),
  length: fc.integer({ min: 1, max: 5 }),
  shared: fc.boolean(),
  instant: fc.boolean(),
});

test.each([1, 2, 3])(
  'a random run, three steps at a time, never lends a spot twice (seed %i)',
  async (seed) => {
    const estate = await server.foundEstate();
    const people = [estate.admin, await estate.add('A'), await estate.add('B'), await estate.add('C')];
    const [offers, requests, loans] = [[], [], []];
    const person = ({ id }) => people.find((each) => each.id === id);
    const time = (hoursAhead) => new Date(server.now() + hoursAhead * HOUR).toISOString();

    async function perform({ act, who, pick, start, length, shared, instant }) {
      const [offer, request, loan] = [offers, requests, loans].map((list) =>
        list.at(-1 - (pick % list.length)),
      );
      const window = { from: time(start), to: time(start + length) };
      const aimedAt = offers.find(({ id }) => id === request?.offerId) ?? offer;
      const [list, reply] = {
        offer: () => [
          offers,
          people[who % 2].try.post('/parking/offers', {
            spotLabel: `S${who % 2}`,
            from: time(0),
            to: time(8 + start),
            shared,
            instant,
          }),
        ],
        ask: () => [
          requests,
          offer && people[who].try.post('/parking/requests', { offerId: offer.id, ...window }),
        ],
        askAll: () => [requests, people[who].try.post('/parking/requests', window)],
        accept: () => [
          loans,
          request &&
            aimedAt &&
            person(aimedAt.owner).try.post(`/parking/offers/${aimedAt.id}/accept`, { requestId: request.id }),
        ],
        lend: () => [
          loans,
          request &&
            people[who % 2].try.post(`/parking/requests/${request.id}/lend`, { spotLabel: `S${who % 2}` }),
        ],
        cancel: () => [
          [],
          loan && person(shared ? loan.owner : loan.borrower).try.post(`/parking/loans/${loan.id}/cancel`),
        ],
        end: () => [[], loan && person(loan.borrower).try.post(`/parking/loans/${loan.id}/end`)],
        extend: () => [
          requests,
          loan && person(loan.borrower).try.post(`/parking/loans/${loan.id}/extend`, { to: window.to }),
        ],
        withdraw: () => [[], offer && person(offer.owner).try.delete(`/parking/offers/${offer.id}`)],
        wait: () => [],
      }[act]();
      const { status = 0, body } = (await reply) ?? {};
      expect(status).toBeLessThan(500);
      if (status === 200) list.push(body);
    }

    for (const steps of fc.sample(fc.tuple(step, step, step), { seed, numRuns: 120 })) {
      await Promise.all(steps.map(perform));
      if (steps.some(({ act }) => act === 'wait')) await server.moveClock(steps[0].length * HOUR);
    }

    for (const owner of people.slice(0, 2)) {
      const lent = (await everything(owner, '/parking/loans', { limit: 100 }))
        .filter((loan) => loan.owner.id === owner.id && loan.status !== 'cancelled' && loan.from !== loan.to)
        .sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
      expect(lent.length).toBeGreaterThan(3);
      expect(
        lent.filter((loan, at) => at > 0 && Date.parse(loan.from) < Date.parse(lent[at - 1].to)),
      ).toEqual([]);
    }
  },
);
