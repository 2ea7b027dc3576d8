import { randomBytes } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { API_ROOT, platformSchema } from '@estate/contract';
import { pino } from 'pino';
import { identityFor } from '../../app';
import { isLoopback, publicUrlOf, type Settings } from '../../platform/settings';
import { fail, note, ok, reasonOf, type Finding } from './finding';

const TIMEOUT = 10_000;

export async function checkSignIn(settings: Settings): Promise<Finding> {
  const { mode, provider } = settings;
  // The provider's fault is never thrown, since a resident would see it. It is logged.
  let reason = '';
  const log = pino({ level: 'warn' }, { write: (line) => (reason = JSON.parse(line).reason ?? reason) });
  const identity = await identityFor(settings, log);
  if (mode === 'demo') return note('In the demo, anyone can sign in as anyone.');
  if (!provider) return ok('Residents sign in with a mailed code.');

  const platform = platformSchema.options.find((each) => provider.clientIds[each]) ?? 'web';
  return identity.describe(platform).then(
    () => ok(`${provider.issuer} answers. Sign in once to test the client id and the redirect.`),
    () => fail(`Cannot use ${provider.issuer} (${reason}); check OIDC_ISSUER.`),
  );
}

function opensWebSocket(url: string): Promise<boolean> {
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': randomBytes(16).toString('base64'),
  };
  const options = { headers, signal: AbortSignal.timeout(TIMEOUT) };
  return new Promise((resolve) => {
    (url.startsWith('https:') ? https : http)
      .get(`${url}/socket.io/?EIO=4&transport=websocket`, options)
      .on('upgrade', (_reply, socket) => {
        resolve(true);
        socket.destroy();
      })
      .on('response', (reply) => reply.destroy())
      .on('error', () => {})
      .on('close', () => resolve(false));
  });
}

async function requireHealth(url: string): Promise<void> {
  const reply = await fetch(`${url}${API_ROOT}/health`, {
    signal: AbortSignal.timeout(TIMEOUT),
    redirect: 'manual',
  });
  if (!reply.ok) throw new Error(`it answered ${reply.status}`);
  if ((await reply.text()) !== '{"status":"ok"}') throw new Error('another program answered');
}

export async function checkAddress(settings: Settings): Promise<Finding> {
  const url = publicUrlOf(settings);
  const { protocol, hostname } = new URL(url);
  if (protocol === 'http:' && !isLoopback(hostname))
    return fail(
      `${url} is not encrypted; put a proxy with HTTPS in front, and set PUBLIC_URL to its address.`,
    );

  const reason = await requireHealth(url).catch(reasonOf);
  if (reason)
    return fail(
      `${url} does not reach the server (${reason}); start it, point the domain at this machine, and open ports 80 and 443.`,
    );
  if (!(await opensWebSocket(url)))
    return fail(`${url} refuses WebSockets, so nothing arrives live; let the proxy pass them on.`);
  if (protocol === 'https:' && !settings.trustedProxies)
    return note(
      `${url} answers. Set TRUST_PROXY to the proxy's address, or everyone shares one sign-in limit.`,
    );
  if (isLoopback(hostname))
    return note(
      `${url} answers, but only on this machine. Set PUBLIC_URL to the address that residents use.`,
    );
  return ok(`${url} answers, over HTTPS and WebSockets.`);
}
