import { DAY, limits, type accountApi, type Reply } from '@estate/contract';
import type { MemberContext } from '../../platform/context';

/** Each step is done once anyone in the estate has done it. An estate that is no longer new has none. */
export async function listFirstSteps({
  db,
  now,
  estate,
  userId,
}: MemberContext): Promise<Reply<typeof accountApi.firstSteps>> {
  const found = await db
    .selectFrom('estates')
    .select([
      db
        .selectFrom('memberships')
        .select('id')
        .where('estateId', '=', estate.id)
        .where('userId', '<>', userId)
        .limit(1)
        .as('invite'),
      db.selectFrom('posts').select('id').where('estateId', '=', estate.id).limit(1).as('welcome'),
      db.selectFrom('offers').select('id').where('estateId', '=', estate.id).limit(1).as('offer'),
    ])
    .where('id', '=', estate.id)
    .where('createdAt', '>', now - limits.newEstateDays * DAY)
    .executeTakeFirst();
  const steps = ['invite', 'welcome', 'offer'] as const;
  return { steps: found ? steps.map((step) => ({ step, done: found[step] !== null })) : [] };
}
