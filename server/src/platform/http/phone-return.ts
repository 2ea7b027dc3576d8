import { PHONE_RETURN_LINK, PHONE_RETURN_PATH } from '@estate/contract';
import type { FastifyInstance } from 'fastify';
import { API_HEADERS } from './headers';

/**
 * Passes a provider's answer on to the phone app, for providers that redirect only to HTTPS. The code in
 * it is worth nothing without the PKCE verifier, which that app holds.
 */
export function servePhoneReturn(app: FastifyInstance): void {
  app.get(PHONE_RETURN_PATH, (request, reply) => {
    const answer = new URLSearchParams(request.query as Record<string, string>);
    return reply.headers(API_HEADERS).redirect(`${PHONE_RETURN_LINK}?${answer}`);
  });
}
