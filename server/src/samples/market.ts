import type { Cast } from './residents';
import type { Stage } from './stage';

export async function sampleMarket(_stage: Stage, _cast: Cast): Promise<void> {}
