import { limits } from '@estate/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { Refusal } from '../../platform/errors';

const everyone = pLimit(limits.uploadsAtOnce);
const byMember = new Map<string, { limit: LimitFunction; inLine: number }>();
let inLine = 0;

/**
 * An upload's body stays unread until its turn, which bounds the memory that photos take in this process.
 * It first waits behind its sender's other photos, so that one member cannot take every place.
 */
export async function waitInLine<Result>(userId: string, upload: () => Promise<Result>): Promise<Result> {
  const own = byMember.get(userId) ?? { limit: pLimit(limits.uploadsAtOncePerMember), inLine: 0 };
  if (own.inLine >= limits.uploadsInLinePerMember) throw new Refusal('too_fast');
  if (inLine >= limits.uploadsInLine) throw new Refusal('uploads_busy');

  byMember.set(userId, own);
  own.inLine++;
  inLine++;
  try {
    return await own.limit(() => everyone(upload));
  } finally {
    inLine--;
    if (--own.inLine === 0) byMember.delete(userId);
  }
}
