import type { Refusals } from '../endpoint';

export const groupRefusals = {} as const satisfies Refusals;
