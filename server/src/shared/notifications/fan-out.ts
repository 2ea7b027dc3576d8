import { batches } from '../../platform/collections';
import type { EstateTx } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';

/** Other requests wait while a job writes, and are served between jobs. */
export const INBOXES_PER_JOB = 100;

/** Queues a job for each batch of these people. */
export async function enqueueFor<Payload extends object>(
  tx: EstateTx,
  audience: string[],
  job: Job<Payload & { userIds: string[] }>,
  payload: Payload,
): Promise<void> {
  for (const userIds of batches(audience, INBOXES_PER_JOB)) await enqueue(tx, job, { ...payload, userIds });
}

/** The same for the estate's members, less one to whom it is no news. */
export function enqueueForEveryone<Payload extends object>(
  tx: EstateTx,
  job: Job<Payload & { userIds: string[] }>,
  payload: Payload,
  exceptId?: string,
): Promise<void> {
  const audience = [...tx.estate.standings.keys()].filter((id) => id !== exceptId);
  return enqueueFor(tx, audience, job, payload);
}
