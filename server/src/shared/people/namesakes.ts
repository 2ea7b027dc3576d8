import { personNameKey, type peopleApi, type Reply } from '@estate/contract';
import { inEstate } from '../../platform/access/directory';
import type { UserContext } from '../../platform/context';

/** Only someone whose request the admins can see is told, so a join code alone reveals no one's name. */
export async function checkOwnName(ctx: UserContext): Promise<Reply<typeof peopleApi.namesake>> {
  const own = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['estateId', 'displayName'])
    .where('userId', '=', ctx.userId)
    .where('status', 'in', ['pending', 'active'])
    .executeTakeFirst();
  if (!own) return { nameInUse: false };
  const members = (await inEstate(ctx, own.estateId)).estate.membersByName();
  const key = personNameKey(own.displayName);
  return {
    nameInUse: members.some(({ id, displayName }) => id !== ctx.userId && personNameKey(displayName) === key),
  };
}
