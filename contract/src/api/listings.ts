import type { Refusals } from '../endpoint';

export const listingRefusals = {} as const satisfies Refusals;
