import { serverStatusApi, type ServerStatus } from '@estate/contract';
import { backupHealth } from '../../platform/archive/nightly-record';
import type { MemberContext } from '../../platform/context';
import { isDiskNearlyFull } from '../../platform/disk';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { describeAllowance, readMailState } from '../../platform/mail/health';

/** One server may hold many estates, so an admin learns no path, size or address. */
async function describeServer(ctx: MemberContext): Promise<ServerStatus> {
  const { settings, outbox } = ctx.services;
  const withoutMailbox = outbox.transport ? 'demo' : 'off';
  const { state, lastAt, failure } = await backupHealth(ctx.db, settings, ctx.now);
  return {
    backups: {
      state,
      lastAt: lastAt === null ? null : ctx.estate.zone.format(lastAt),
      reason: failure?.fault ?? null,
    },
    disk: (await isDiskNearlyFull(settings)) ? 'nearly_full' : 'fine',
    mail: settings.mail ? await readMailState(ctx.db) : withoutMailbox,
    mailAllowance: settings.mail ? await describeAllowance(ctx.db, settings.mail, ctx.now) : null,
  };
}

export const serverStatus: Feature = { routes: [route(serverStatusApi.get, describeServer)] };
