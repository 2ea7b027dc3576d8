import {
  countAccounts,
  findStrandedAccounts,
  issuerKey,
  type StrandedAccount,
} from '../features/accounts/provider-accounts';
import { retireAccount } from '../features/accounts/spare-accounts';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/errors';
import { withStoredData } from './stored-data';

async function carryOver(db: Db, former: string, issuer: string): Promise<StrandedAccount[]> {
  const accounts = (await findStrandedAccounts(db, issuer)).filter((each) => each.issuer === former);
  if (accounts.length === 0)
    throw new OperatorError(
      `No account is left to carry over from ${former}; "estate check" names any that are.`,
    );
  for (const { id, sub, spare, isMemberTwice } of accounts) {
    if (isMemberTwice) continue;
    if (spare) await retireAccount(db, spare.id, spare.estateId);
    await db
      .updateTable('users')
      .set({ authSubject: `${issuer} ${sub}` })
      .where('id', '=', id)
      .execute();
  }
  return accounts;
}

/** The server never does this by itself, since another provider may give the same ids to other people. */
export function moveProvider(formerAddress: string): Promise<void> {
  return withStoredData({}, async ({ db }, { provider }) => {
    const former = issuerKey(formerAddress.trim());
    if (!provider || issuerKey(provider.issuer) === former)
      throw new OperatorError(
        "Set OIDC_ISSUER to the provider's new address, and give this command the former one.",
      );
    const accounts = await db
      .transaction()
      .execute((tx) => carryOver(tx, former, issuerKey(provider.issuer)));
    const left = accounts.filter(({ isMemberTwice }) => isMemberTwice);
    const spares = accounts.filter(({ spare }) => spare);
    console.log(`Carried ${countAccounts(accounts.length - left.length)} over to ${provider.issuer}.`);
    if (spares.length > 0)
      console.log(`Deleted ${countAccounts(spares.length)} that the same people had made since.`);
    // As JSON, so that no control character in a name reaches the terminal.
    for (const { displayName } of left)
      console.log(
        `${JSON.stringify(displayName)} has since joined with a new account, and keeps it. To get the former one back, they delete the new one and you run this again.`,
      );
  });
}
