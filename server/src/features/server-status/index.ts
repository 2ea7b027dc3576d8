import { serverStatusApi, type ServerStatus } from '@estate/contract';
import { backupHealth } from '../../platform/archive/nightly-record';
import type { Context, MemberContext } from '../../platform/context';
import { isDiskNearlyFull } from '../../platform/disk';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { lastMailTry } from '../../platform/mail/deliveries';

async function mailState({ db, services }: Context): Promise<ServerStatus['mail']> {
  if (!services.settings.mail) return 'off';
  const last = await lastMailTry(db);
  if (!last) return 'untried';
  return last.error ? 'failing' : 'fine';
}

/** One server may hold many estates, so an admin learns no path, size or address. */
async function describeServer(ctx: MemberContext): Promise<ServerStatus> {
  const { settings } = ctx.services;
  const { state, lastAt, failure } = await backupHealth(ctx.db, settings, ctx.now);
  return {
    backups: {
      state,
      lastAt: lastAt === null ? null : ctx.estate.zone.format(lastAt),
      reason: failure?.fault ?? null,
    },
    disk: (await isDiskNearlyFull(settings)) ? 'nearly_full' : 'fine',
    mail: await mailState(ctx),
  };
}

export const serverStatus: Feature = { routes: [route(serverStatusApi.get, describeServer)] };
