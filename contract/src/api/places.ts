import type { Refusals } from '../endpoint';

export const placeRefusals = {} as const satisfies Refusals;
