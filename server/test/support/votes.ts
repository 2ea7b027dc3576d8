import { DAY } from '@estate/contract';
import { expect } from 'vitest';
import { refusal } from './server';

/** Times and votes on this server's clock. */
export function votePlanner(server) {
  const after = (milliseconds) => new Date(server.now() + milliseconds).toISOString();
  const plan = (overrides = {}) => ({
    title: 'The board',
    kind: 'election',
    options: ['Ada', 'Bo', 'Cy'],
    closesAt: after(DAY),
    ...overrides,
  });
  return { after, plan };
}

export const cast = (person, vote, ...positions) =>
  person.try.post(`/votes/${vote.id}/ballot`, { optionIds: positions.map((at) => vote.options[at].id) });

export const wrong = (field) => refusal(400, 'invalid', { fields: { [field]: expect.any(String) } });
