import type { Feature } from '../../platform/feature';

export const votes: Feature = { routes: [] };
