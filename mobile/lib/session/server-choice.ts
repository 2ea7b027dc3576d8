import { accountApi, API_ROOT, asProblem, cleanCode } from '@estate/contract';
import axios from 'axios';
import { z } from 'zod';
import { ApiFailure } from '@/lib/api/http';
import { serverUrl } from '@/lib/api/server-address';
import { switchServer } from './lifecycle';
import { keepInvitation } from './opened-links';
import { revokeLeftover } from './revocation';

function parseAddress(typed: string): URL | null {
  try {
    const url = new URL(typed.includes('://') ? typed : `https://${typed}`);
    const isLoopback = url.protocol === 'http:' && ['localhost', '127.0.0.1'].includes(url.hostname);
    return (url.protocol === 'https:' || isLoopback) && !url.username ? url : null;
  } catch {
    return null;
  }
}

/** A typed address, or the join link in a QR code. */
export const serverForm = z.object({
  address: z
    .string()
    .trim()
    .refine((typed) => parseAddress(typed) !== null, asProblem('bad_server')),
});

export async function chooseServer(address: string): Promise<void> {
  const { origin, pathname } = parseAddress(address) as URL;
  const answers = await axios.get(origin + API_ROOT + accountApi.health.path, { timeout: 10_000 }).then(
    ({ data }) => accountApi.health.output.safeParse(data).success,
    () => false,
  );
  if (!answers)
    throw new ApiFailure('invalid', 'invalid', { problems: { address: { problem: 'no_server' } } });
  if (origin !== serverUrl()) {
    await revokeLeftover();
    await switchServer(origin);
  }
  if (pathname.startsWith('/invite/')) await keepInvitation(cleanCode(pathname));
}
