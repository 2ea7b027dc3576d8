import { voteApi, type Vote } from '@estate/contract';
import type { Cast } from './residents';
import type { Actor, Stage } from './stage';

/** Each ballot is a voter and the positions of their choices. */
async function castBallots({ id, options }: Vote, ballots: [Actor, ...number[]][]): Promise<void> {
  for (const [voter, ...positions] of ballots) {
    const optionIds = options.filter((_, at) => positions.includes(at)).map((option) => option.id);
    await voter.call(voteApi.castBallot, { id, optionIds });
  }
}

export async function sampleVotes(
  stage: Stage,
  { marta, anna, jiri, ola, soren, lucja, tomas }: Cast,
): Promise<void> {
  stage.rewind({ days: 20 });
  const poll = await marta.call(voteApi.create, {
    title: 'What should go on the lawn behind Birch House?',
    options: ['Raised beds for vegetables', 'A covered bicycle shed', 'Leave it as it is'],
    closesAt: stage.time(-6, '20:00'),
  });
  await castBallots(poll, [
    [marta, 1],
    [anna, 0],
    [jiri, 1],
    [ola, 0],
    [soren, 1],
    [lucja, 2],
    [tomas, 1],
  ]);

  stage.rewind({ days: 2 });
  const election = await marta.call(voteApi.create, {
    title: 'Two seats on the estate board',
    kind: 'election',
    options: [ola, soren, lucja, tomas].map(({ displayName }) => displayName),
    maxChoices: 2,
    closesAt: stage.time(12, '20:00'),
  });
  await castBallots(election, [
    [ola, 0, 2],
    [soren, 1],
    [tomas, 2, 3],
  ]);
}
