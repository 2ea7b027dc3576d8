import type { Refusals } from '../endpoint';

export const voteRefusals = {} as const satisfies Refusals;
