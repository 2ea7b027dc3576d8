import { limits } from '@estate/contract';
import cors from '@fastify/cors';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Services } from '../context';
import { asRefusal } from '../errors';
import { serveSockets } from '../realtime/socket-events';
import { serveApi } from './api';
import { serveWebApp } from './web-app';

function noSchemas(): never {
  throw new Error('Routes are validated by the contract');
}

/** The API, the socket and the web build, on one port. */
export async function buildHttpServer(services: Services): Promise<FastifyInstance> {
  const refuse = (error: unknown, reply: FastifyReply): void => {
    const refusal = asRefusal(error, services.log);
    void reply.code(refusal.status).send(refusal.body);
  };

  const app = fastify({
    bodyLimit: limits.bodyBytes,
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
  await app.register((web) => serveWebApp(web, services.settings.webDir));

  const { io } = services.realtime;
  services.engine.shareEvents?.(io);
  io.attach(app.server);
  serveSockets(services);
  // Closing the transports, not the sockets, leaves clients trying to reconnect.
  app.addHook('preClose', async () => void io.engine.close());
  return app;
}
