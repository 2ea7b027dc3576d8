import type { chatApi, Received } from '@estate/contract';
import { transact, type MemberContext } from '../../platform/context';
import { found, invalidField, Refusal } from '../../platform/errors';
import type { ChatSubject, ChatSubjectKind } from '../../platform/feature';
import { newId } from '../../platform/ids';
import { blockedBy, blockedEitherWay } from '../../shared/people/blocks';
import type { ConversationRow } from './tables';

type Subject = Pick<ConversationRow, 'subjectKind' | 'subjectId'>;

const NO_SUBJECT: Subject = { subjectKind: null, subjectId: null };

function rulesFor({ services }: MemberContext, kind: ChatSubjectKind): ChatSubject {
  return found(services.features.find(({ chatSubjects }) => chatSubjects?.[kind])?.chatSubjects?.[kind]);
}

async function outlastsBlock(
  ctx: MemberContext,
  partnerId: string,
  { subjectKind, subjectId }: Subject,
): Promise<boolean> {
  if (!subjectKind || !subjectId) return false;
  return (await rulesFor(ctx, subjectKind).outlastsBlock?.(ctx, subjectId, partnerId)) ?? false;
}

/** A block that the partner has set is theirs to know, so it does not count here. */
export async function isClosedByOwnBlock(
  ctx: MemberContext,
  partnerId: string,
  subject: Subject,
): Promise<boolean> {
  return (await blockedBy(ctx)).includes(partnerId) && !(await outlastsBlock(ctx, partnerId, subject));
}

/** Refuses unless the caller may write to this person directly, about this subject. */
export async function requireReachable(
  ctx: MemberContext,
  partnerId: string,
  subject: Subject,
): Promise<void> {
  if (!ctx.estate.isActive(partnerId)) throw new Refusal('neighbour_gone');
  if (!(await blockedEitherWay(ctx, ctx.userId)).has(partnerId)) return;
  if (!(await outlastsBlock(ctx, partnerId, subject))) throw new Refusal('blocked');
}

async function titleOf(
  ctx: MemberContext,
  partnerId: string,
  { subjectKind, subjectId }: Subject,
): Promise<string | null> {
  if (!subjectKind || !subjectId) return null;
  const { title, ownerId } = found(await rulesFor(ctx, subjectKind).describe(ctx, subjectId));
  if (ownerId !== ctx.userId && ownerId !== partnerId)
    throw invalidField('memberIds', { problem: 'invalid' });
  return title;
}

/** They may read what comes after `lastSeq`. Anyone already present stays as they are. */
export async function addParticipants(
  { db }: MemberContext,
  conversationId: string,
  userIds: string[],
  lastSeq: number,
): Promise<void> {
  const start = { conversationId, firstSeq: lastSeq + 1, readSeq: lastSeq, unreadCount: 0 };
  await db
    .insertInto('participants')
    .values(userIds.map((userId) => ({ ...start, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A pair has one plain chat, and one for each subject. Returns its id, starting it if need be. */
export function openDirectChat(ctx: MemberContext, partnerId: string, subject = NO_SUBJECT): Promise<string> {
  const { userId, estate } = ctx;
  if (partnerId === userId) throw new Refusal('not_yourself');
  if (!estate.hasLivedHere(partnerId)) throw new Refusal('not_found');
  const directKey = [...[userId, partnerId].sort(), subject.subjectId ?? ''].join(' ');

  return transact(ctx, async (tx) => {
    const subjectTitle = await titleOf(tx, partnerId, subject);
    await requireReachable(tx, partnerId, subject);
    const { id } = await tx.db
      .insertInto('conversations')
      .values({
        ...subject,
        id: newId(tx.now),
        estateId: estate.id,
        kind: 'direct',
        name: null,
        creatorId: userId,
        inviteeId: partnerId,
        directKey,
        subjectTitle,
        lastSeq: 0,
        activeAt: tx.now,
      })
      .onConflict((conflict) => conflict.columns(['estateId', 'directKey']).doUpdateSet({ subjectTitle }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await addParticipants(tx, id, [userId, partnerId], 0);
    return id;
  });
}

export function subjectOf({ listingId, parkingOfferId }: Received<typeof chatApi.open>): Subject {
  if (listingId && parkingOfferId) throw invalidField('listingId', { problem: 'invalid' });
  if (listingId) return { subjectKind: 'listing', subjectId: listingId };
  return parkingOfferId ? { subjectKind: 'parkingOffer', subjectId: parkingOfferId } : NO_SUBJECT;
}
