import type { Refusals } from '../endpoint';

export const reservationRefusals = {} as const satisfies Refusals;
