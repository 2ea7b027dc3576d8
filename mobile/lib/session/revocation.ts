import { accountApi } from '@estate/contract';
import { hasCode, request } from '@/lib/api/http';
import { lacksServer } from '@/lib/api/server-address';
import { vault } from '@/lib/device/vault';

/** A token that was signed out of, and that the server has yet to revoke. */
const UNREVOKED = 'unrevoked';

export const queueRevocation = (token: string): Promise<void> => vault.write(UNREVOKED, token);

/** Safe to repeat. Offline, the token waits for the next call. */
export async function revokeLeftover(): Promise<void> {
  const token = await vault.read(UNREVOKED).catch(() => null);
  if (!token || lacksServer()) return;
  try {
    await request(accountApi.signOut, {}, { token });
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) return;
  }
  await vault.erase(UNREVOKED);
}

export const forgetLeftover = (): Promise<void> => vault.erase(UNREVOKED);
