import { expect, test } from 'vitest';
import { runEstate } from './support/command';
import { client, signIn } from './support/residents';
import { afterThisFile, scratchStorage } from './support/server';

const REAL = { OIDC_ISSUER: 'http://127.0.0.1:1', OIDC_CLIENT_ID: 'app' };

function run(args, env) {
  const command = runEstate(args, env);
  afterThisFile(() => command.stop('SIGKILL'));
  return command;
}

test('the demo makes its sample estate once, and Ctrl-C stops it cleanly', async () => {
  const storage = await scratchStorage();
  const postIds = [];
  for (let starts = 0; starts < 2; starts++) {
    const server = run(['serve', '--demo'], storage);
    const url = await server.ready();
    const [{ idToken }] = (await client(url).get('/auth/options')).residents;
    postIds.push((await (await signIn(url, '', idToken)).get('/posts')).items.map(({ id }) => id));
    expect(await server.stop()).toEqual({ code: 0, output: `The demo is ready at ${url}\n` });
  }
  expect(postIds[0].length).toBeGreaterThan(3);
  expect(postIds[1]).toEqual(postIds[0]);
});

test('real mode prints a setup code while it has no estate, and setup-code makes another', async () => {
  const storage = await scratchStorage();
  const server = run(['serve'], { ...storage, ...REAL });
  const port = new URL(await server.ready()).port;
  expect(server.output()).toMatch(/setup code (\w{4}-){2}\w{4}\n/);
  expect(await run(['setup-code'], storage).exited).toEqual({
    code: 0,
    output: expect.stringMatching(/^(\w{4}-){2}\w{4}\n$/),
  });

  expect(await run(['serve'], { ...storage, ...REAL, PORT: port }).exited).toEqual({
    code: 1,
    output: `Port ${port} is in use; stop the other program or set PORT to a free one.\n`,
  });
});

test.each([
  [{}, 'Set OIDC_ISSUER and OIDC_CLIENT_ID to your sign-in provider, or run the demo with --demo.'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [
    { ...REAL, OIDC_ISSUER: 'http://login.example' },
    'OIDC_ISSUER must be an https:// address, or http:// on loopback.',
  ],
  [
    { ...REAL, OIDC_CLIENT_ID: 'phone=abc' },
    'OIDC_CLIENT_ID must be one id, or a list such as web=abc,ios=def,android=ghi.',
  ],
  [{ PUBLIC_URL: 'estate.example' }, 'PUBLIC_URL must be an address such as https://estate.example.'],
])('%j gets one plain sentence', async (env, sentence) => {
  expect(await run(['serve'], { ...(await scratchStorage()), ...env }).exited).toEqual({
    code: 1,
    output: `${sentence}\n`,
  });
});
