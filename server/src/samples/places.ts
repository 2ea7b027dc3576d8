import type { Cast } from './residents';
import type { Stage } from './stage';

export async function samplePlaces(_stage: Stage, _cast: Cast): Promise<void> {}
