import type { Feature } from '../../platform/feature';

export const places: Feature = { routes: [] };
