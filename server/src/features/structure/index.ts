import type { Feature } from '../../platform/feature';

export const structure: Feature = { routes: [] };
