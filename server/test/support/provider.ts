// A real OpenID Connect provider on loopback, whose sign-in page accepts any name.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';

export const CLIENT_ID = 'estate-app';

export async function startProvider() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  const key = { ...(await exportJWK(privateKey)), kid: 'key', alg: 'RS256', use: 'sig' };

  const configuration = (redirectUri) => ({
    clients: [{ client_id: CLIENT_ID, token_endpoint_auth_method: 'none', redirect_uris: [redirectUri] }],
    jwks: { keys: [key] },
    cookies: { keys: ['for tests only'] },
    claims: { profile: ['name'] },
    conformIdTokenClaims: false,
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ sub: accountId, name: accountId }) }),
    ttl: { AccessToken: 600, IdToken: 600, Grant: 600, Interaction: 600, Session: 600 },
  });
  const acceptRedirectsTo = (uri) =>
    server.removeAllListeners('request').on('request', new Provider(issuer, configuration(uri)).callback());
  acceptRedirectsTo('http://localhost/signed-in');

  return {
    acceptRedirectsTo,
    privateKey,
    env: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: CLIENT_ID },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
