import { limits, MINUTE } from '@estate/contract';
import cors from '@fastify/cors';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Services } from '../context';
import { asRefusal } from '../errors';
import { serveSockets } from '../realtime/socket-events';
import { serveApi } from './api';
import { API_HEADERS } from './headers';
import { servePhoneReturn } from './phone-return';
import { servePages } from './pages';
import { serveWebApp } from './web-app';

const SLOWEST_UPLOAD = 5 * MINUTE;
/** Ends a connection whose client neither sends its request nor reads the reply. */
const LONGEST_SILENCE = MINUTE;
const SHUTDOWN_GRACE_MILLISECONDS = 20_000;

function noSchemas(): never {
  throw new Error('Routes are validated by the contract');
}

/** Closing waits for every connection, and a client keeps one open long after its last answer. */
function hangUpWhenIdle({ server }: FastifyInstance): void {
  const idle = setInterval(() => server.closeIdleConnections(), 50).unref();
  const stalled = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MILLISECONDS).unref();
  server.once('close', () => {
    clearInterval(idle);
    clearTimeout(stalled);
  });
}

/** The API, the socket and the web build, on one port. */
export async function buildHttpServer(services: Services): Promise<FastifyInstance> {
  const refuse = (error: unknown, reply: FastifyReply): void => {
    const { method, routeOptions } = reply.request;
    const refusal = asRefusal(error, services.log, `${method} ${routeOptions.url ?? '*'}`);
    void reply.headers(API_HEADERS).code(refusal.status).send(refusal.body);
  };

  const app = fastify({
    bodyLimit: limits.bodyBytes,
    requestTimeout: SLOWEST_UPLOAD,
    connectionTimeout: LONGEST_SILENCE,
    trustProxy: services.settings.trustedProxies,
    // The database stays open until the last connection has gone, so a late request gets its real answer.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => refuse(error, reply),
    // Naming our own compilers keeps Ajv from loading.
    schemaController: {
      compilersFactory: { buildValidator: () => noSchemas, buildSerializer: () => noSchemas },
    },
  });
  app.setErrorHandler((error, _request, reply) => refuse(error, reply));

  // Any origin may call, since access rests on a bearer token and never on a cookie.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register((api) => serveApi(api, services));
  servePhoneReturn(app);
  await app.register((pages) => servePages(pages, services));
  await app.register((web) => serveWebApp(web, services.settings));

  const { io } = services.realtime;
  if (services.engine.shareEvents) {
    services.engine.shareEvents(io);
    services.realtime.relayToPeers();
  }
  io.attach(app.server);
  serveSockets(services);
  app.addHook('preClose', async () => {
    // Closing the transports, not the sockets, leaves clients trying to reconnect.
    io.engine.close();
    hangUpWhenIdle(app);
  });
  return app;
}
