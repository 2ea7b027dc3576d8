// An account from a provider is stored as the provider's address, a space, and the provider's id for the
// person. So when that address changes, nobody is recognised until the accounts are carried over.
import type { Db } from '../../platform/database/tables';
import type { Settings } from '../../platform/settings';
import { claimOf, type Claim } from './spare-accounts';

/** A final slash makes no other provider. */
export const issuerKey = (issuer: string): string => issuer.replace(/\/$/, '');

/** The subject as its account has it, which may differ by the final slash of the provider's address. */
export async function storedSubject(db: Db, subject: string): Promise<string> {
  const spellings = [' ', '/ '].map((ending) => subject.replace(/\/? /, ending));
  const rows = await db
    .selectFrom('users')
    .select('authSubject')
    .where('authSubject', 'in', spellings)
    .execute();
  return (rows.length === 1 && rows[0]?.authSubject) || subject;
}

interface ProviderAccount {
  id: string;
  displayName: string;
  issuer: string;
  /** The provider's id for the person. */
  sub: string;
}

async function readProviderAccounts(db: Db): Promise<ProviderAccount[]> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'authSubject'])
    .where('authSubject', 'like', 'http%')
    .orderBy('id')
    .execute();
  return rows.map(({ authSubject, ...user }) => {
    const [issuer = '', ...sub] = (authSubject ?? '').split(' ');
    return { ...user, issuer: issuerKey(issuer), sub: sub.join(' ') };
  });
}

export interface StrandedAccount extends ProviderAccount {
  /** The account that the same person has made since, and an estate of this one. */
  spare?: { id: string; estateId: string };
  /** Whether this person has since become a member with a new account, which must not be lost either. */
  isMemberTwice: boolean;
}

const WEIGHTS: Record<Claim['kind'], number> = { none: 0, applicant: 1, member: 2 };

/** The accounts of other addresses than `issuer`, less those whose owner is as well off with a new account. */
export async function findStrandedAccounts(db: Db, issuer: string): Promise<StrandedAccount[]> {
  const accounts = await readProviderAccounts(db);
  const isCurrent = (account: ProviderAccount): boolean => account.issuer === issuerKey(issuer);
  const currentIds = new Map(accounts.filter(isCurrent).map(({ sub, id }) => [sub, id]));
  const stranded: StrandedAccount[] = [];
  for (const account of accounts.filter((each) => !isCurrent(each))) {
    const newId = currentIds.get(account.sub);
    if (!newId) {
      stranded.push({ ...account, isMemberTwice: false });
      continue;
    }
    const [before, since] = [await claimOf(db, account.id), await claimOf(db, newId)];
    if (before.kind !== 'none' && WEIGHTS[before.kind] > WEIGHTS[since.kind])
      stranded.push({ ...account, spare: { id: newId, estateId: before.estateId }, isMemberTwice: false });
    else if (before.kind === 'member') stranded.push({ ...account, isMemberTwice: true });
  }
  return stranded;
}

export const countAccounts = (count: number): string => `${count} ${count === 1 ? 'account' : 'accounts'}`;

/** What the operator must be told, for as long as there are accounts to carry over. */
export async function describeProviderChange(db: Db, { provider }: Settings): Promise<string | undefined> {
  if (!provider) return undefined;
  const counts = new Map<string, number>();
  for (const { issuer, isMemberTwice } of await findStrandedAccounts(db, provider.issuer))
    if (!isMemberTwice) counts.set(issuer, (counts.get(issuer) ?? 0) + 1);
  const sentences = Array.from(
    counts,
    ([former, count]) =>
      `The sign-in provider's address has changed: ${countAccounts(count)} from ${former} will not be recognised at ${provider.issuer}. If it is the same provider, run "estate move-provider ${former}".`,
  );
  return sentences.join(' ') || undefined;
}
