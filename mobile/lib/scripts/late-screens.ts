import { lateModule } from './late-module';

/** Every screen but the Feed. */
export const lateScreens = lateModule(() => import('./screens'));
