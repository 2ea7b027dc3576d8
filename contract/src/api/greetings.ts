import type { Refusals } from '../endpoint';

export const greetingRefusals = {} as const satisfies Refusals;
