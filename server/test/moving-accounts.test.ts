// The operator's commands for someone whose address, or whose provider's address, has changed.
import { describe, expect, test } from 'vitest';
import { issueSetupCode } from '../src/features/memberships/setup-codes';
import { serveWithMail } from './support/mailed-codes';
import { run } from './support/processes';
import { startQuirkyProvider } from './support/quirky-provider';
import { client, ESTATE } from './support/residents';
import { afterThisFile, scratchStorage, startServer } from './support/server';

const ended = (code, words) => ({ code, output: expect.stringContaining(words) });

async function askToJoin(person, code, displayName) {
  const [{ id: buildingId }] = (await person.get(`/join/${code}`)).buildings;
  return (await person.post('/join', { code, buildingId, displayName, unit: '2' })).id;
}

test('an account with nothing in it gives way to one that is moved, and no other does', async () => {
  const storage = await scratchStorage();
  const { server, signIn, foundEstate } = await serveWithMail({ storage });
  const { admin, add } = await foundEstate();
  const [ola, former] = [await add(), await add()];
  const move = (address) => run(['move-account', ola.membershipId, address], storage).exited;

  await former.delete('/me/membership');
  expect(await move(former.email)).toEqual(ended(1, 'is or was a member'));
  const spare = await signIn("o'neill@example.org");
  const requestId = await askToJoin(spare, (await admin.get('/admin/join-code')).joinCode, 'Ola Again');
  expect(await move(spare.email)).toEqual(ended(1, 'is asking to join'));
  expect((await spare.get('/me/email')).email).toBe(spare.email);

  await admin.post('/admin/memberships/reject', { ids: [requestId] });
  expect(await move('Ola <mailto:O’Neill@example.org>.')).toEqual(
    ended(0, 'An empty account had this address'),
  );
  expect((await spare.try.get('/me')).status).toBe(401);
  expect((await signIn(spare.email)).id).toBe(ola.id);
  await server.settle();
  expect(JSON.stringify(await server.dump())).not.toContain('Ola Again');
});

describe("when the provider's address changes", () => {
  /** A provider at an address of its own, and a server that trusts it. Each person's id there is their name. */
  async function serveWithProvider(storage, habits = {}) {
    const claims = {};
    const provider = await startQuirkyProvider({ claims, ...habits });
    afterThisFile(provider.close);
    const server = await startServer({
      mode: 'real',
      env: provider.env,
      storage,
      now: new Date().toISOString(),
    });
    async function signIn(name) {
      Object.assign(claims, { sub: name, name });
      const grant = { platform: 'web', code: 'code', codeVerifier: 'v'.repeat(43), redirectUri: server.url };
      const anyone = client(server.url);
      const { token, user } = await anyone.post('/auth/session', await anyone.post('/auth/exchange', grant));
      return { ...client(server.url, token), id: user.id };
    }
    return { server, signIn, issuer: provider.env.OIDC_ISSUER, env: { ...storage, ...provider.env } };
  }

  async function estateOf(names, storage) {
    const before = await serveWithProvider(storage);
    const admin = await before.signIn('Marta Lis');
    const setupCode = await issueSetupCode(before.server.services.engine.db, Date.now());
    const { joinCode } = await admin.post('/estates', { ...ESTATE, setupCode });
    const ids = { 'Marta Lis': admin.id };
    for (const name of names) {
      const person = await before.signIn(name);
      await admin.post('/admin/memberships/approve', { ids: [await askToJoin(person, joinCode, name)] });
      ids[name] = person.id;
    }
    await before.server.close();
    return { former: before.issuer, token: admin.token, joinCode, ids };
  }

  async function firstLines(env) {
    const command = run(['serve'], { ...env, BACKUPS_KEPT: '0' });
    await command.ready();
    return (await command.stop()).output;
  }

  test('the start and the check say so, and name the command', async () => {
    const storage = await scratchStorage();
    const { former } = await estateOf(['Ola Berg'], storage);
    const { server, issuer, env } = await serveWithProvider(storage);
    const advice = `2 accounts from ${former} will not be recognised at ${issuer}. If it is the same provider, run "estate move-provider ${former}".`;
    expect(await firstLines(env)).toContain(advice);
    expect((await run(['check'], { ...env, PUBLIC_URL: server.url }).exited).output).toContain(advice);
  });

  test('the command refuses the present address, and one that no account has', async () => {
    const storage = await scratchStorage();
    const { issuer, env } = await serveWithProvider(storage);
    expect(await run(['move-provider', issuer], env).exited).toEqual(ended(1, 'the former one'));
    expect(await run(['move-provider', 'https://other.example'], env).exited).toEqual(ended(1, 'No account'));
  });

  test('one command carries everyone over, also those who have signed in since', async () => {
    const storage = await scratchStorage();
    const { former, token, joinCode, ids } = await estateOf(['Ola Berg', 'Jan Nowak'], storage);
    const { server, signIn, env } = await serveWithProvider(storage);
    const spares = [await signIn('Ola Berg'), await signIn('Jan Nowak')];
    await askToJoin(spares[1], joinCode, 'Jan Nowak');
    const newcomer = await signIn('Noor Haddad');

    expect(await run(['move-provider', `${former}/`], env).exited).toEqual(
      ended(0, 'Carried 3 accounts over'),
    );
    await server.settle();

    for (const [name, id] of Object.entries({ ...ids, 'Noor Haddad': newcomer.id }))
      expect((await signIn(name)).id).toBe(id);
    for (const spare of spares) expect((await spare.try.get('/me')).status).toBe(401);
    expect((await client(server.url, token).get('/admin/memberships')).items).toEqual([]);
    expect(await firstLines(env)).not.toContain('move-provider');
  });

  test('someone who has been approved again keeps the new account, until they delete it', async () => {
    const storage = await scratchStorage();
    const { former, token, joinCode, ids } = await estateOf(['Ola Berg'], storage);
    const { server, signIn, env } = await serveWithProvider(storage);
    const again = await signIn('Ola Berg');
    const requestId = await askToJoin(again, joinCode, 'Ola B.');
    await client(server.url, token).post('/admin/memberships/approve', { ids: [requestId] });
    const move = () => run(['move-provider', former], env).exited;

    expect(await move()).toEqual(ended(0, '"Ola Berg" has since joined with a new account'));
    expect((await signIn('Ola Berg')).id).toBe(again.id);
    await again.delete('/me');
    expect(await move()).toEqual(ended(0, 'Carried 1 account over'));
    expect((await signIn('Ola Berg')).id).toBe(ids['Ola Berg']);
  });

  test('the new address may end in a slash that OIDC_ISSUER lacks', async () => {
    const storage = await scratchStorage();
    const { former, ids } = await estateOf([], storage);
    const { signIn, env } = await serveWithProvider(storage, { ending: '/' });
    expect((await run(['move-provider', former], env).exited).code).toBe(0);
    expect((await signIn('Marta Lis')).id).toBe(ids['Marta Lis']);
  });
});
