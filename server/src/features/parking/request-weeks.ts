import type { EstateTx } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { emitInboxChange } from '../../shared/notifications/notify';
import { sourceOf } from './notices';
import { requestRow } from './request-reads';
import type { RequestRow } from './tables';
import { timesWanted } from './time';

/** A request for every week outlasts its first. Its notice moves on to the next, and so still awaits an answer. */
export const askForNextWeek: Job<{ requestId: string }> = {
  kind: 'ask-for-next-week',
  async run(tx, { requestId }) {
    const request = await requestRow(tx, requestId);
    const [next] = request.status === 'open' ? timesWanted(tx, request) : [];
    if (!next) return;
    const moved = await tx.db
      .updateTable('notifications')
      .set(next)
      .where('sourceId', '=', sourceOf(requestId, 'parking_asked_weekly'))
      .returning('userId')
      .execute();
    emitInboxChange(tx, moved);
    await scheduleNextWeek(tx, request);
  },
};

export async function scheduleNextWeek(tx: EstateTx, request: RequestRow): Promise<void> {
  const [first, second] = timesWanted(tx, request);
  if (first && second) await enqueue(tx, askForNextWeek, { requestId: request.id }, first.to);
}
