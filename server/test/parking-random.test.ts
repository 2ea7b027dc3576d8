// Random acts by callers who overlap, against the rules that must hold whatever they do.
import { HOUR } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer } from './support/server';

const server = await startServer();

const OFTEN = ['offer', 'ask', 'ask', 'askAll', 'accept', 'accept', 'lend'];
const SOMETIMES = [
  'cancel',
  'end',
  'extend',
  'withdraw',
  'shorten',
  'edit',
  'propose',
  'agree',
  'share',
  'leave',
  'wait',
];
const step = fc.record({
  act: fc.constantFrom(...OFTEN, ...OFTEN, ...SOMETIMES),
  who: fc.nat(4),
  pick: fc.nat(3),
  start: fc.nat(8),
  length: fc.integer({ min: 1, max: 5 }),
  yes: fc.boolean(),
  seldom: fc.constantFrom(true, false, false, false),
});

const overlap = (a, b) => a.from < b.to && b.from < a.to;

/** Each rule lists the rows that break it. */
function breaches({ loans, parkingRequests, memberships }, now) {
  const standing = loans.filter(({ cancelled, from, to }) => !cancelled && to > from);
  const current = standing.filter(({ to }) => to > now);
  const isMember = (userId) => memberships.some((each) => each.userId === userId && each.status === 'active');
  const covers = (loan, { from, to }) => loan.from <= Math.max(from, now) && loan.to >= to;
  const isSameCar = (loan, borrowerId, { anotherCar }) =>
    loan.borrowerId === borrowerId && !loan.anotherCar && !anotherCar;
  const requests = parkingRequests.filter(({ to }) => to > now);
  return {
    lentTwice: standing.filter((a) =>
      standing.some((b) => a !== b && a.spotId === b.spotId && overlap(a, b)),
    ),
    stillAsking: requests.filter(
      (each) =>
        each.status === 'open' &&
        !each.extendsLoanId &&
        current.some(
          (loan) => isSameCar(loan, each.requesterId, each) && loan.from <= each.from && loan.to >= each.to,
        ),
    ),
    twoForOneNeed: current.filter((a) =>
      current.some((b) => a !== b && isSameCar(a, b.borrowerId, b) && a.asked === b.asked),
    ),
    fulfilledWithout: requests.filter(
      (each) =>
        each.status === 'fulfilled' && !current.some((loan) => loan.id === each.loanId && covers(loan, each)),
    ),
    outlivesMember: current.filter(
      ({ borrowerId, ownerId, from }) => !isMember(borrowerId) || (from > now && !isMember(ownerId)),
    ),
    unagreedPrice: standing.filter(
      ({ requestId, pricePerDayMinor, agreedProposal }) =>
        !agreedProposal &&
        pricePerDayMinor > parkingRequests.find(({ id }) => id === requestId).pricePerDayMinor,
    ),
  };
}

test.each([1, 2, 3])('a random run, three acts at a time, breaks no rule (seed %i)', async (seed) => {
  const estate = await server.foundEstate();
  let joined = 0;
  const newcomer = () => estate.add(`Neighbour ${++joined}`);
  const people = [await newcomer(), await newcomer(), await newcomer(), await newcomer(), await newcomer()];
  const everyone = [...people];
  const made = { offers: [], requests: [], loans: [], proposals: [], others: [] };
  const [agreed, asked, succeeded] = [new Set(), new Map(), new Set()];
  const time = (hoursAhead) => new Date(server.now() + hoursAhead * HOUR).toISOString();
  const as = ({ id }) => everyone.find((each) => each.id === id).try;

  async function perform({ act, who, pick, start, length, yes, seldom }) {
    const [offer, request, loan, proposed] = Object.values(made).map((list) =>
      list.at(-1 - (pick % list.length)),
    );
    const [me, owner] = [people[who], people[who % 3]];
    const spotLabel = owner.name;
    const window = { from: time(start), to: time(start + length) };
    const need = { ...window, anotherCar: seldom };
    const aimedAt = made.offers.find(({ id }) => id === request?.offerId) ?? offer;
    const [list, call] = {
      offer: [
        'offers',
        () =>
          owner.try.post('/parking/offers', {
            spotLabel,
            from: time(yes ? 0 : start),
            to: time(8 + start),
            shared: !seldom,
            instant: yes,
            pricePerDayMinor: pick === 3 ? 200 : null,
          }),
      ],
      ask: ['requests', () => offer && me.try.post('/parking/requests', { offerId: offer.id, ...need })],
      askAll: ['requests', () => me.try.post('/parking/requests', need)],
      accept: [
        'loans',
        () =>
          request &&
          aimedAt &&
          as(aimedAt.owner).post(`/parking/offers/${aimedAt.id}/accept`, { requestId: request.id }),
      ],
      lend: ['loans', () => request && owner.try.post(`/parking/requests/${request.id}/lend`, { spotLabel })],
      propose: [
        'proposals',
        () =>
          request &&
          owner.try.post(`/parking/requests/${request.id}/proposals`, { spotLabel, pricePerDayMinor: 300 }),
      ],
      agree: [
        'loans',
        () =>
          proposed && as(proposed.requester).post(`/parking/proposals/${proposed.proposals[0]?.id}/accept`),
      ],
      cancel: [
        'others',
        () => loan && as(yes ? loan.owner : loan.borrower).post(`/parking/loans/${loan.id}/cancel`),
      ],
      end: ['others', () => loan && as(loan.borrower).post(`/parking/loans/${loan.id}/end`)],
      extend: [
        'requests',
        () => loan && as(loan.borrower).post(`/parking/loans/${loan.id}/extend`, { to: window.to }),
      ],
      withdraw: ['others', () => offer && as(offer.owner).delete(`/parking/offers/${offer.id}`)],
      shorten: [
        'others',
        () => offer && as(offer.owner).post(`/parking/offers/${offer.id}/shorten`, { to: window.to }),
      ],
      edit: [
        'others',
        () =>
          offer &&
          as(offer.owner).patch(`/parking/offers/${offer.id}`, {
            ...window,
            pricePerDayMinor: yes ? 400 : null,
          }),
      ],
      share: [
        'others',
        () => offer && seldom && as(offer.owner).put(`/parking/spots/${offer.spot.id}/owners/${me.id}`),
      ],
      leave: [
        'others',
        () =>
          yes &&
          newcomer().then((next) => everyone.push((people[who] = next)) && me.try.delete('/me/membership')),
      ],
      wait: ['others', () => {}],
    }[act];
    const { status = 0, body } = (await call()) || {};
    expect(status).toBeLessThan(500);
    if (status === 200) made[list].push(body);
    if (status === 200 && act === 'agree') agreed.add(body.id);
    if (status >= 200 && status < 300) succeeded.add(act);
  }

  const { db } = server.services.engine;
  const rowsOf = (table) => db.selectFrom(table).selectAll().where('estateId', '=', estate.id).execute();
  for (const steps of fc.sample(fc.tuple(step, step, step), { seed, numRuns: 130 })) {
    await Promise.all(steps.map(perform));
    await server.moveClock(steps.some(({ act }) => act === 'wait') ? steps[0].length * HOUR : 0);
    const [loans, parkingRequests, memberships] = await Promise.all(
      ['loans', 'parkingRequests', 'memberships'].map(rowsOf),
    );
    for (const loan of loans) {
      // A need is the time that the loan was made for, whatever became of the loan since.
      if (!asked.has(loan.id)) asked.set(loan.id, { from: loan.from, to: loan.to });
      const isAsMade = asked.get(loan.id).from === loan.from && asked.get(loan.id).to === loan.to;
      Object.assign(loan, {
        asked: isAsMade ? `${loan.from} ${loan.to}` : loan.id,
        agreedProposal: agreed.has(loan.id),
      });
    }
    const broken = Object.entries(breaches({ loans, parkingRequests, memberships }, server.now())).filter(
      ([, rows]) => rows.length > 0,
    );
    expect(broken).toEqual([]);
  }
  expect([...succeeded]).toEqual(
    expect.arrayContaining(['ask', 'askAll', 'accept', 'lend', 'cancel', 'withdraw', 'leave']),
  );
});
