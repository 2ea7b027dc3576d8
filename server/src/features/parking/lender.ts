import type { Reply, spotApi } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { selectOwnLoans } from './loan-reads';
import { actOnParking } from './transaction';

type Lender = Reply<typeof spotApi.lender>;

export async function describeLender(ctx: MemberContext): Promise<Lender> {
  const { db, userId, estate } = ctx;
  const unasked = await db
    .selectFrom('unaskedOwners')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const { neighboursHelped } = await selectOwnLoans(ctx)
    .select(({ fn }) => fn.count<number>('borrowerId').distinct().as('neighboursHelped'))
    .where('borrowerId', '<>', userId)
    .where('cancelled', '=', 0)
    .executeTakeFirstOrThrow();
  const { estateLoans } = await db
    .selectFrom('loans')
    .select(({ fn }) => fn.countAll<number>().as('estateLoans'))
    .where('spotId', 'in', db.selectFrom('spots').select('id').where('estateId', '=', estate.id))
    .where('cancelled', '=', 0)
    .executeTakeFirstOrThrow();
  return { askMe: !unasked, neighboursHelped, estateLoans };
}

export async function setLender(ctx: MemberContext, { askMe }: Pick<Lender, 'askMe'>): Promise<Lender> {
  await actOnParking(ctx, async ({ db, userId, changes }) => {
    await db.deleteFrom('unaskedOwners').where('userId', '=', userId).execute();
    if (!askMe) await db.insertInto('unaskedOwners').values({ userId }).execute();
    changes.addPeople([userId]);
  });
  return describeLender(ctx);
}
