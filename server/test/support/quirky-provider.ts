// A provider of a few lines, for the habits of real ones that `oidc-provider` will not act out.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const formDecode = (part) => new URLSearchParams(`part=${part}`).get('part');

/**
 * It signs anyone in at once, as Ola. `metadata` adds to its discovery document, `claims` to its ID tokens
 * and `headers` to its sign-in page. `refuse(sent)` may answer a token request with a status and
 * a body, and it never answers on the path `hangsOn`. It calls itself by its address with `ending` added.
 */
export async function startQuirkyProvider({
  metadata = () => ({}),
  claims,
  headers,
  refuse,
  hangsOn,
  ending = '',
} = {}) {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const [visits, tokenRequests] = [[], []];

  async function answer(request, reply) {
    const { pathname, searchParams } = new URL(request.url, issuer);
    const send = (body, status = 200) =>
      reply.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    if (pathname === hangsOn) return;
    if (pathname === '/keys') return send({ keys: [await exportJWK(publicKey)] });

    if (pathname === '/auth') {
      const visit = Object.fromEntries(searchParams);
      const query = new URLSearchParams({ code: `${visits.push(visit) - 1}+code`, state: visit.state });
      return reply
        .writeHead(200, { 'content-type': 'text/html', ...headers })
        .end(`<link rel="icon" href="data:,"><a href="${visit.redirect_uri}?${query}">Continue as Ola</a>`);
    }

    if (pathname === '/token') {
      const form = Object.fromEntries(new URLSearchParams(await text(request)));
      const basic = request.headers.authorization?.replace('Basic ', '');
      const [basicId, basicSecret] = basic ? atob(basic).split(':').map(formDecode) : [];
      const sent = { ...form, ...(basic && { basicId, basicSecret, basic: atob(basic) }) };
      tokenRequests.push(sent);
      const [status, body] = refuse?.(sent) ?? [];
      if (status) return send(body, status);
      const nonce = visits[parseInt(form.code)]?.nonce;
      const token = await new SignJWT({ sub: 'ola', name: 'Ola Berg', jti: randomUUID(), nonce, ...claims })
        .setProtectedHeader({ alg: 'ES256' })
        .setIssuer(issuer + ending)
        .setAudience(basicId ?? form.client_id)
        .setIssuedAt()
        .setExpirationTime('10m')
        .sign(privateKey);
      return send({ access_token: 'unused', token_type: 'Bearer', id_token: token });
    }

    send({
      issuer: issuer + ending,
      authorization_endpoint: `${issuer}/auth`,
      token_endpoint: `${issuer}/token`,
      jwks_uri: `${issuer}/keys`,
      subject_types_supported: ['public'],
      id_token_signing_alg_values_supported: ['ES256'],
      ...metadata(issuer),
    });
  }

  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  return {
    visits,
    tokenRequests,
    env: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'estate-app' },
    close: () => server.close().closeAllConnections(),
  };
}
