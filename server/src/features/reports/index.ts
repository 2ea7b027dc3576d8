import { reportApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countWaiting, listQueue, report, settle } from './queue';

export const reports: Feature = {
  routes: [
    route(reportApi.create, report),
    route(reportApi.queue, listQueue),
    route(reportApi.settle, settle),
    route(reportApi.waiting, countWaiting),
  ],

  async onErasure({ db }, userId) {
    await db.deleteFrom('reports').where('reporterId', '=', userId).execute();
  },
};
