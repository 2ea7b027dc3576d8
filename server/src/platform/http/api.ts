import { once } from 'node:events';
import { API_ROOT, hasBody, limits } from '@estate/contract';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { bearerToken } from '../access/sessions';
import { newContext, type Services } from '../context';
import { invalidField, Refusal } from '../errors';
import { logIfSlow } from '../log';
import { CallerLines } from './caller-lines';
import { API_HEADERS, PHOTO_HEADERS } from './headers';
import { encodeReply } from './json';
import { runRoute, type Route } from './route';

/** A sender who has gone silent must soon give up their turn. */
const LONGEST_UPLOAD_PAUSE = 20_000;

async function readPhoto(request: FastifyRequest): Promise<Buffer> {
  const { socket } = request;
  socket.setTimeout(LONGEST_UPLOAD_PAUSE);
  try {
    // The parser would wait for ever on a client that has already hung up.
    const part = request.isMultipart() && !request.raw.destroyed ? await request.file() : undefined;
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw new Refusal('photo_too_large');
  } finally {
    socket.setTimeout(0);
  }
  throw invalidField('file', { problem: 'required' });
}

/** Scripts send `?category=` for a filter that they leave open. */
function withoutBlanks(query: unknown): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));
}

function mount(app: FastifyInstance, services: Services, route: Route, lines: CallerLines): void {
  const { endpoint } = route;
  const url = API_ROOT + endpoint.path;
  const name = `${endpoint.method} ${url}`;
  const headers = endpoint.photo === 'download' ? PHOTO_HEADERS : API_HEADERS;
  app.route({
    method: endpoint.method,
    url,
    handler: async (request, reply) => {
      // An upload is silent while it waits in line, through no fault of its sender.
      if (endpoint.photo === 'upload') request.socket.setTimeout(0);
      // A client may ask for hundreds of photos on one connection and read none, so each waits for the last.
      if (endpoint.photo === 'download' && !reply.raw.socket) await once(reply.raw, 'socket');

      const startedAt = performance.now();
      const call = {
        token: bearerToken(request.headers.authorization),
        address: request.ip,
        params: request.params as Record<string, string>,
        input: hasBody(endpoint) ? request.body : withoutBlanks(request.query),
        readPhoto: () => readPhoto(request),
      };
      // Photos wait in lines of their own.
      const running = runRoute(newContext(services), route, call, endpoint.photo ? undefined : lines);
      // A request goes on when its client hangs up, and the HTTP server does not wait for it then.
      const result = await services.background.waitFor(running);
      logIfSlow(services.log, name, startedAt);
      reply.headers(headers);
      if (result === undefined) return reply.code(204).send();
      if (endpoint.photo === 'download') return reply.send(result);
      return reply.type('application/json; charset=utf-8').send(encodeReply(result as object));
    },
  });
}

export async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1000 },
  });

  // Many clients name JSON as the type even when they send no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  const lines = new CallerLines(services.settings.rateLimits ? limits.requestsInLine : Infinity);
  for (const route of services.features.flatMap((feature) => feature.routes))
    mount(app, services, route, lines);
}
