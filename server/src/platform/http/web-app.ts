import path from 'node:path';
import { API_ROOT } from '@estate/contract';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import { webAppHeaders } from './headers';

/** The web build. Any path that is neither a file nor the API's is a screen of the app. */
export async function serveWebApp(app: FastifyInstance, settings: Settings): Promise<void> {
  const { webDir } = settings;
  await app.register(helmet, webAppHeaders(settings));
  if (webDir) {
    await app.register(fastifyStatic, { root: webDir, preCompressed: true, cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      const hasHashInName = reply.statusCode < 400 && /^\/(_expo|assets)\//.test(request.url);
      reply.header('cache-control', hasHashInName ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isScreen = request.method === 'GET' && !pathname.startsWith(API_ROOT) && !path.extname(pathname);
    if (webDir && isScreen) return reply.sendFile('index.html');
    return reply.code(404).send(new Refusal('not_found').body);
  });
}
