import type { Refusals } from '../endpoint';

export const structureRefusals = {} as const satisfies Refusals;
