import { peopleApi } from '@estate/contract';
import { inEstate } from '../../platform/access/directory';
import { afterCommit, type Context, type Tx } from '../../platform/context';
import { emitChangeToEstate, emitToEstate } from '../../platform/realtime/realtime';

/** Someone with a block or a past here, such as a greeting, is not listed alike for everyone. */
async function areStrangers({ db }: Context, estateId: string, userIds: string[]): Promise<boolean> {
  const known = await db
    .selectFrom('memberships')
    .select('id')
    .where('estateId', '=', estateId)
    .where('userId', 'in', userIds)
    .where((eb) =>
      eb('nameOnLeaving', 'is not', null).or(
        eb.exists(
          eb
            .selectFrom('blocks')
            .select('blockerId')
            .where((block) =>
              block('blockerId', '=', block.ref('userId')).or('blockedId', '=', block.ref('userId')),
            ),
        ),
      ),
    )
    .executeTakeFirst();
  return !known;
}

/** Tells the estate how these people appear now, so that open apps show it without asking. */
export function emitPeopleChange(
  tx: Tx,
  estateId: string,
  userIds: string[],
  change: 'edited' | 'joined' | 'left',
): void {
  if (userIds.length === 0) return;
  // They are read after the commit, so that the later of two changes is the one that apps keep.
  afterCommit(tx, async (committed) => {
    const ctx = await inEstate(committed, estateId);
    const { member, person } = ctx.estate;
    const addsToLists = change === 'joined' && (await areStrangers(ctx, estateId, userIds));
    emitToEstate(ctx, 'people', {
      changed: addsToLists ? [] : userIds.map((userId) => member(userId) ?? person(userId)),
      joined: addsToLists ? userIds.flatMap((userId) => member(userId) ?? []) : [],
    });
    // The event is enough to correct every list but the one that is paged by name.
    const isCarried = addsToLists || change === 'edited';
    emitChangeToEstate(ctx, { topic: 'members', paths: isCarried ? [peopleApi.list.path] : undefined });
  });
}
