import type { Feature } from '../../platform/feature';

export const market: Feature = { routes: [] };
