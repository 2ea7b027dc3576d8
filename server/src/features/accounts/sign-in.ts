import {
  displayNameInput,
  type accountApi,
  type Received,
  type Reply,
  type SignInOptions,
} from '@estate/contract';
import type { Identity } from '../../platform/access/identity';
import { transact, type Context, type Tx } from '../../platform/context';
import { readMeta } from '../../platform/database/migrate';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { startSession } from './devices';
import { storedSubject } from './provider-accounts';
import { SAMPLE_ESTATE, sampleResidents } from './sample-residents';

export async function signInOptions(
  { db, services }: Context,
  { platform }: Received<typeof accountApi.signInOptions>,
): Promise<SignInOptions> {
  const { mode, provider, emailSignIn } = services.settings;
  if (mode === 'real') {
    if (!provider) return { mode, emailSignIn };
    // A provider that is down must not close the other way in.
    const described = await services.identity
      .describe(platform)
      .catch((error: unknown) => (emailSignIn ? { providerIsDown: true } : Promise.reject(error)));
    return { mode, emailSignIn, ...described };
  }
  const estateId = (await readMeta(db, SAMPLE_ESTATE)) ?? '';
  const estate = await db
    .selectFrom('estates')
    .select('joinCode')
    .where('id', '=', estateId)
    .executeTakeFirst();
  return { mode, emailSignIn, residents: Object.values(sampleResidents), joinCode: estate?.joinCode ?? null };
}

/** The provider's name for someone only fills in the join form, so one that does not fit is dropped. */
const suggestedName = displayNameInput.catch('');

async function spendIdToken({ db, services }: Tx, token: NonNullable<Identity['token']>): Promise<void> {
  const spent = await db
    .insertInto('spentIdTokens')
    .values(token)
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  if (spent) return;
  services.log.warn({ reason: 'The ID token has been used before' }, 'sign-in failed');
  throw new Refusal('sign_in_failed');
}

export async function signIn(
  ctx: Context,
  { idToken, nonce, device }: Received<typeof accountApi.signIn>,
): Promise<Reply<typeof accountApi.signIn>> {
  const { subject, name, token } = await ctx.services.identity.verify(idToken, nonce, ctx.now);
  const displayName = suggestedName.parse(
    name ?? Object.values(sampleResidents).find((each) => each.idToken === idToken)?.displayName,
  );

  return transact(ctx, async (tx) => {
    if (token) await spendIdToken(tx, token);
    const authSubject = await storedSubject(tx.db, subject);
    const user = await tx.db
      .insertInto('users')
      .values({ id: newId(tx.now), authSubject, displayName, photoUrl: null, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ authSubject }))
      .returning(['id', 'displayName', 'photoUrl'])
      .executeTakeFirstOrThrow();
    return { token: await startSession(tx, user.id, device), user };
  });
}
