import { reportApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { countWaiting, listQueue, report, retractReportNotices, settle } from './queue';

export const reports: Feature = {
  routes: [
    route(reportApi.create, report),
    route(reportApi.queue, listQueue),
    route(reportApi.settle, settle),
    route(reportApi.waiting, countWaiting),
  ],

  async onErasure(tx, userId) {
    const erased = tx.db.deleteFrom('reports').where('reporterId', '=', userId).returning('itemId');
    await retractReportNotices(tx, await erased.execute());
  },
};
