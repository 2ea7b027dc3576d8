import type { Feature } from '../../platform/feature';
import { eraseDeliveries, sweepDeliveries } from '../../platform/mail/deliveries';

export const mail: Feature = {
  routes: [],
  onErasure: eraseDeliveries,
  sweep: sweepDeliveries,
};
