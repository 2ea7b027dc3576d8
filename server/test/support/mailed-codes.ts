import { expect } from 'vitest';
import { issueSetupCode } from '../../src/features/memberships/setup-codes';
import { startMailServer } from './mail-server';
import { client, ESTATE } from './residents';
import { afterThisFile, refusal, startServer } from './server';

export const WRONG = refusal(401, 'mailed_code_wrong');
export const box = await startMailServer();
afterThisFile(box.close);

let made = 0;
export const newAddress = () => `person${++made}@example.org`;
export const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, at) => work(at)));

export async function serveWithMail({ env, ...options } = {}) {
  const server = await startServer({
    mode: 'real',
    env: { ...box.env, TRUST_PROXY: 'loopback', ...env },
    ...options,
  });

  /** Someone who is signed out, on the network with this number. */
  function caller(network = 1) {
    const anyone = client(server.url);
    anyone.headers['x-forwarded-for'] = `10.0.${network >> 8}.${network % 256}`;
    return anyone;
  }

  async function codeAt(email) {
    await server.services.outbox.sendDue();
    return /^\d+/.exec(box.to(email).findLast(({ subject }) => /^\d/.test(subject))?.subject)?.[0];
  }

  const tryAsk = (email, { network, attempt, joinCode } = {}) =>
    caller(network).try.post('/auth/email', { email, attempt, joinCode });

  /** Returns the latest code in the mailbox, which is an earlier one if no mail came. */
  async function ask(email, from = {}) {
    expect((await tryAsk(email, from)).status).toBe(204);
    return codeAt(email);
  }

  const redeem = (email, code, { network, attempt } = {}) =>
    caller(network).try.post('/auth/email/session', { email, code, attempt });

  async function signIn(email = newAddress(), from = {}) {
    const { token, user } = (await redeem(email, await ask(email, from), from)).body;
    return { ...client(server.url, token), id: user.id, email };
  }

  async function confirm(person, email) {
    await person.post('/me/email/code', { email });
    return person.try.put('/me/email', { email, code: await codeAt(email) });
  }

  async function foundEstate() {
    const admin = await signIn();
    const setupCode = await issueSetupCode(server.services.engine.db, server.now());
    const { joinCode: code } = await admin.post('/estates', { ...ESTATE, setupCode });
    const [{ id: buildingId }] = (await admin.get(`/join/${code}`)).buildings;
    async function add(email) {
      const person = await signIn(email, { joinCode: code });
      const { id } = await person.post('/join', { code, buildingId, displayName: `Ola ${made}`, unit: '2' });
      await admin.post('/admin/memberships/approve', { ids: [id] });
      return { ...person, membershipId: id };
    }
    return { admin, add, joinCode: code, buildingId };
  }

  return { server, caller, codeAt, tryAsk, ask, redeem, signIn, confirm, foundEstate };
}
