import type { Feature } from '../../platform/feature';

export const reservations: Feature = { routes: [] };
