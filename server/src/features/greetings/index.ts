import type { Feature } from '../../platform/feature';

export const greetings: Feature = { routes: [] };
