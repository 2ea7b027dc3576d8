import { HOUR } from '@estate/contract';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { onPostgres, refusal, startServer, statusCounts } from './support/server';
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
const read = (person, vote) => person.get(`/votes/${vote.id}`);

async function rejoin(person) {
  const home = { buildingId: estate.buildings[1].id, unit: '9' };
  const { id } = await person.post('/join', { code: estate.joinCode, displayName: person.name, ...home });
  await admin.post('/admin/memberships/approve', { ids: [id] });
  return person;
}

const comeBack = async ({ name, idToken }) => rejoin(await server.signIn(name, idToken));
const erasedVoterHashes = async (vote) =>
  (await server.dump()).erasedVoters.filter(({ voteId }) => voteId === vote.id);

async function close(vote) {
  await server.moveClock(vote.closesAt);
  return (await read(admin, vote)).results;
}

describe('ballots', () => {
  test('are taken from the opening up to, but not at, the close', async () => {
    const vote = await create({ opensAt: after(HOUR), closesAt: after(2 * HOUR) });
    await server.moveClock(HOUR - 1);
    expect(await cast(ola, vote, 0)).toEqual(refusal(409, 'vote_not_open'));
    await server.moveClock(1);
    expect((await cast(ola, vote, 0)).body).toMatchObject({ status: 'open', hasVoted: true });
    await server.moveClock(HOUR - 1);
    expect((await cast(jan, vote, 0)).status).toBe(200);
    await server.moveClock(1);
    expect(await cast(admin, vote, 0)).toEqual(refusal(409, 'vote_over'));
  });

  test('hold 1 to maxChoices distinct options of this vote, and a spoilt one is not used up', async () => {
    const [vote, other] = [await create({ maxChoices: 2 }), await create()];
    for (const positions of [[], [0, 0], [0, 1, 2]])
      expect(await cast(ola, vote, ...positions)).toEqual(wrong('optionIds'));
    expect(await cast(ola, { ...other, id: vote.id }, 0)).toEqual(wrong('optionIds'));
    expect((await cast(ola, vote, 0, 2)).status).toBe(200);
  });

  test('in a race, each member is counted exactly once', async () => {
    const voters = [ola, jan];
    while (voters.length < 8) voters.push(await estate.add('Voter'));
    const vote = await create();
    const tries = voters.flatMap((voter) => [0, 1, 2, 0, 1, 2].map((at) => ({ voter, at })));
    const replies = await Promise.all(tries.map(({ voter, at }) => cast(voter, vote, at)));
    expect(statusCounts(replies)).toEqual({ 200: 8, 409: 40 });

    const taken = tries.filter((_, at) => replies[at].status === 200);
    const { ballots, standings } = await close(vote);
    expect(ballots).toBe(8);
    expect(vote.options.map(({ id }) => standings.find((each) => each.id === id).count)).toEqual(
      [0, 1, 2].map((position) => taken.filter(({ at }) => at === position).length),
    );
  });

  test('leaving and rejoining gives no second one', async () => {
    const vote = await create();
    await cast(ola, vote, 0);
    await ola.delete('/me/membership');
    await rejoin(ola);
    expect(await cast(ola, vote, 1)).toEqual(refusal(409, 'already_voted'));
  });

  test.each(['election', 'poll'])('nor does a new account with the same sign-in (%s)', async (kind) => {
    const [vote, skipped] = [await create({ kind }), await create({ kind })];
    await cast(ola, vote, 0);
    for (let round = 0; round < 2; round++) {
      await ola.delete('/me');
      ola = await comeBack(ola);
      expect(await read(ola, vote)).toMatchObject({ hasVoted: true, myOptionIds: [] });
      expect(await cast(ola, vote, 0)).toEqual(refusal(409, 'already_voted'));
    }
    expect((await cast(ola, skipped, 0)).status).toBe(200);
    expect((await cast(await estate.add('Newcomer'), vote, 1)).status).toBe(200);
    expect(await close(vote)).toMatchObject({ ballots: 2, eligible: 4 });
  });

  test('nor does a ballot that races the deletion', async () => {
    const vote = await create();
    const voters = await Promise.all(Array.from({ length: 8 }, () => estate.add('Voter')));
    for (const voter of voters) {
      await Promise.all([voter.delete('/me'), cast(voter, vote, 0)]);
      await cast(await comeBack(voter), vote, 0);
    }
    expect((await close(vote)).ballots).toBe(voters.length);
  });

  test('a deleted account leaves a different mark in each open vote, and none after the close', async () => {
    const votes = [await create({ closesAt: after(HOUR) }), await create(), await create()];
    for (const vote of votes) await cast(ola, vote, 0);
    await close(votes[0]);
    await ola.delete('/me');
    const marks = await Promise.all(votes.map(erasedVoterHashes));
    expect(marks.map(({ length }) => length)).toEqual([0, 1, 1]);
    expect(marks[1][0].mark).not.toBe(marks[2][0].mark);
    expect(JSON.stringify(await server.dump())).not.toContain(ola.idToken);

    await close(votes[1]);
    expect(await Promise.all(votes.map(erasedVoterHashes))).toEqual([[], [], []]);
  });

  test('a poll shows each member their own choice, until their account is deleted', async () => {
    const vote = await create({ kind: 'poll' });
    await cast(ola, vote, 1);
    expect((await read(ola, vote)).myOptionIds).toEqual([vote.options[1].id]);
    expect(await read(admin, vote)).toMatchObject({ hasVoted: false, myOptionIds: [] });

    await ola.delete('/me');
    const { ballots, pollChoices } = await server.dump();
    expect(JSON.stringify([ballots, pollChoices])).not.toContain(ola.id);
    expect((await close(vote)).standings[0]).toMatchObject({ label: 'Bo', count: 1 });
  });
});

describe('secrecy', () => {
  test('before the close, a ballot changes nothing that anyone else can read', async () => {
    const vote = await create({ kind: 'poll' });
    const seen = () => Promise.all([read(admin, vote), admin.get('/votes'), admin.get('/admin/votes')]);
    const before = await seen();
    expect((await cast(ola, vote, 0)).body.results).toBeNull();
    expect(await seen()).toEqual(before);
  });

  test("an election's ballot leaves only who voted, and the counts", async () => {
    const vote = await create();
    await server.settle();
    const before = await server.dump();
    const ballot = { optionIds: [vote.options[1].id], clientId: 'again' };
    expect(await ola.post(`/votes/${vote.id}/ballot`, ballot)).toEqual({ ...vote, hasVoted: true });
    expect(await ola.try.post(`/votes/${vote.id}/ballot`, ballot)).toEqual(refusal(409, 'already_voted'));

    const rows = await server.dump();
    const contents = (table) => String(table.map((row) => JSON.stringify(row)).sort());
    const changed = Object.keys(rows).filter((table) => contents(rows[table]) !== contents(before[table]));
    expect(changed.sort()).toEqual(['ballots', 'voteOptions', 'votes']);
    expect(rows.ballots.filter(({ voteId }) => voteId === vote.id)).toEqual([
      { voteId: vote.id, userId: ola.id },
    ]);
  });

  test('neither the order nor the stamps of the stored rows single out the last choice', async () => {
    const vote = await create();
    await cast(ola, vote, 0);
    const stamp = onPostgres ? sql`xmin::text` : sql`0`;
    const stored = sql`select label, ${stamp} as stamp from "voteOptions" where "voteId" = ${vote.id}
      order by ${sql.raw(onPostgres ? 'ctid' : 'rowid')}`;
    const { rows } = await stored.execute(server.services.engine.db);
    expect(rows).toEqual(['Ada', 'Bo', 'Cy'].map((label) => ({ label, stamp: Object(rows[0]).stamp })));
  });
});

describe('results', () => {
  test('rank the options and show ties', async () => {
    const vote = await create({ options: ['Ada', 'Bo', 'Cy', 'Di', 'Ed'], maxChoices: 3 });
    await cast(ola, vote, 1, 2, 3);
    await cast(jan, vote, 2, 3);
    expect(await close(vote)).toMatchObject({
      ballots: 2,
      eligible: 3,
      turnoutPercent: 66.7,
      standings: [
        { label: 'Cy', count: 2, rank: 1, tied: true },
        { label: 'Di', count: 2, rank: 1, tied: true },
        { label: 'Bo', count: 1, rank: 3, tied: false },
        { label: 'Ada', count: 0, rank: 4, tied: false },
        { label: 'Ed', count: 0, rank: 4, tied: false },
      ],
    });
  });

  test('turnout stays within 100% when voters leave, and is fixed at the close', async () => {
    const vote = await create();
    for (const person of [admin, ola, jan]) await cast(person, vote, 0);
    await ola.delete('/me/membership');
    await jan.delete('/me');
    const results = await close(vote);
    expect(results).toMatchObject({ ballots: 3, eligible: 3, turnoutPercent: 100 });
    expect((await read(await estate.add('Newcomer'), vote)).results).toEqual(results);
  });

  test('with no ballots, nothing is tied', async () => {
    const { standings, ...turnout } = await close(await create());
    expect(turnout).toEqual({ ballots: 0, eligible: 3, turnoutPercent: 0 });
    expect(standings.map(({ tied }) => tied)).toEqual([false, false, false]);
  });
});
