import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { features } from './features';
import { migrations } from './migrations';
import { Directories } from './platform/access/directory';
import { demoIdentity, noProvider, type IdentityProvider } from './platform/access/identity';
import { Background } from './platform/background';
import { systemClock, type Clock } from './platform/clock';
import type { Services } from './platform/context';
import { explainOpening, openEngine, type Engine } from './platform/database/engine';
import { migrate } from './platform/database/migrate';
import { OperatorError } from './platform/errors';
import { buildHttpServer } from './platform/http/server';
import { JobRunner } from './platform/jobs';
import { openLog } from './platform/log';
import { Outbox } from './platform/mail/outbox';
import { openMailTransport } from './platform/mail/transport';
import { PhotoStore } from './platform/photo-store';
import { localPushSender, type PushSender } from './platform/push';
import { RateLimiter } from './platform/rate-limiter';
import { Realtime } from './platform/realtime/realtime';
import { publicUrlOf, type Settings } from './platform/settings';

/** Parts that a test, or a deployment with a push vendor, supplies in place of the usual ones. */
export interface Parts {
  clock?: Clock;
  engine?: Engine;
  pushSender?: PushSender;
}

export interface App {
  services: Services;
  http: FastifyInstance;
  /** Finishes the requests and background work under way, then lets go of the database. */
  close(): Promise<void>;
}

export async function identityFor(settings: Settings, log: Logger): Promise<IdentityProvider> {
  const { mode, provider, emailSignIn } = settings;
  if (mode === 'demo') return demoIdentity;
  if (!provider && emailSignIn) return noProvider;
  if (!provider) {
    throw new OperatorError(
      'Set SMTP_URL and MAIL_FROM to sign people in by e-mail, or OIDC_ISSUER and OIDC_CLIENT_ID for a provider, or run the demo with --demo.',
    );
  }
  return (await import('./platform/access/openid')).openIdProvider(
    provider,
    () => publicUrlOf(settings),
    log,
  );
}

/** The migrated database, for the server and for commands that need no server. */
export async function openDatabase(
  settings: Settings,
  onFault: (error: Error) => void,
  given?: Engine,
): Promise<Engine> {
  let engine = given;
  try {
    engine ??= await openEngine(settings, onFault);
    await migrate(engine, migrations, settings.mode);
    return engine;
  } catch (error) {
    await engine?.close();
    throw explainOpening(error, settings);
  }
}

/** Builds the server from its parts, without listening or running jobs. */
export async function buildApp(settings: Settings, parts: Parts = {}): Promise<App> {
  const log = openLog(settings.logLevel);
  const identity = await identityFor(settings, log);
  const engine = await openDatabase(
    settings,
    (error) => log.warn({ reason: error.message }, 'database connection lost'),
    parts.engine,
  );
  const realtime = new Realtime();
  const services: Services = {
    settings,
    log,
    engine,
    features,
    identity,
    realtime,
    clock: parts.clock ?? systemClock,
    background: new Background(log),
    directories: new Directories(),
    jobs: new JobRunner(() => services),
    limiter: new RateLimiter(settings.rateLimits),
    outbox: new Outbox(() => services, await openMailTransport(settings)),
    photos: new PhotoStore(settings.dataDir),
    pushSender: parts.pushSender ?? localPushSender(realtime),
  };
  const http = await buildHttpServer(services);
  http.addHook('onListen', async () => services.outbox.start());

  async function close(): Promise<void> {
    services.jobs.stop();
    services.outbox.stop();
    await http.close();
    await services.background.idle();
    await realtime.close();
    await engine.close();
  }

  return { services, http, close };
}
