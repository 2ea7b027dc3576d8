import {
  limits,
  line,
  type accountApi,
  type Received,
  type Reply,
  type SignInOptions,
} from '@estate/contract';
import { openSession } from '../../platform/access/sessions';
import { afterCommit, transact, type Context, type UserContext } from '../../platform/context';
import { readMeta } from '../../platform/database/migrate';
import { newId } from '../../platform/ids';
import { rooms } from '../../platform/realtime/realtime';
import { SAMPLE_ESTATE, sampleResidents } from './sample-residents';

export async function signInOptions(
  { db, services }: Context,
  { platform }: Received<typeof accountApi.signInOptions>,
): Promise<SignInOptions> {
  if (services.settings.mode === 'real')
    return { mode: 'real', ...(await services.identity.describe(platform)) };
  const estateId = (await readMeta(db, SAMPLE_ESTATE)) ?? '';
  const estate = await db
    .selectFrom('estates')
    .select('joinCode')
    .where('id', '=', estateId)
    .executeTakeFirst();
  return { mode: 'demo', residents: Object.values(sampleResidents), joinCode: estate?.joinCode ?? null };
}

/** The provider's name for someone only fills in the join form, so one that does not fit is dropped. */
const suggestedName = line(1, limits.displayName).catch('');

export async function signIn(
  ctx: Context,
  { idToken, nonce }: Received<typeof accountApi.signIn>,
): Promise<Reply<typeof accountApi.signIn>> {
  const { subject: authSubject, name } = await ctx.services.identity.verify(idToken, nonce, ctx.now);
  const displayName = suggestedName.parse(
    name ?? Object.values(sampleResidents).find((each) => each.idToken === idToken)?.displayName,
  );

  return transact(ctx, async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({ id: newId(tx.now), authSubject, displayName, photoUrl: null, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ authSubject }))
      .returning(['id', 'displayName', 'photoUrl'])
      .executeTakeFirstOrThrow();
    return { token: await openSession(tx, user.id), user };
  });
}

/** The session's device, with its push token, goes with it. */
export async function signOut(ctx: UserContext): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('id', '=', ctx.sessionId).execute();
  afterCommit(ctx, ({ services }) =>
    services.realtime.io.in(rooms.session(ctx.sessionId)).disconnectSockets(true),
  );
}
