import { lateModule } from '@/lib/scripts/late-module';

/** The gesture and animation libraries, which only the photo viewer and the plan of Places need. */
export const lateGestures = lateModule(() => import('./gestures'));
