/**
 * Sends the deliveries that `queueMail` wrote, the most urgent first and one at a time. A try that drags on is left
 * to finish by itself, so that it holds up no one else's mail.
 */
import { setTimeout as pause, setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { newContext, type Context, type Services } from '../context';
import { SharedPass } from '../shared-pass';
import { allowedPriorities, PRIORITIES } from './allowance';
import type { DeliveryRow } from './deliveries';
import { hasTurn, lease, tryToSend } from './sending';
import type { MailTransport } from './transport';

const POLL_MILLISECONDS = 2000;
const PATIENCE_MILLISECONDS = 2000;

async function nextDue(ctx: Context): Promise<DeliveryRow | undefined> {
  // A literal, so that the planner can use the partial index.
  const due = ctx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('state', '=', sql.lit('waiting'))
    .where('dueAt', '<=', ctx.now)
    .limit(1);
  if (!(await due.executeTakeFirst())) return undefined;

  const allowed = (await allowedPriorities(ctx)).map((priority) => PRIORITIES.indexOf(priority));
  if (allowed.length === 0) return undefined;
  return due
    .where('priority', 'in', allowed)
    .where(hasTurn(ctx.now))
    .orderBy('priority')
    .orderBy('turn')
    .orderBy('dueAt')
    .orderBy('id')
    .executeTakeFirst();
}

export class Outbox {
  private timer?: NodeJS.Timeout;
  private stopped = false;
  private readonly passes = new SharedPass(() => this.drain());
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    private readonly services: () => Services,
    /** Undefined where the estate has no mail. */
    readonly transport: MailTransport | undefined,
  ) {}

  start(): void {
    if (this.transport)
      this.timer = setInterval(
        () => this.services().background.run(() => this.passes.run()),
        POLL_MILLISECONDS,
      ).unref();
  }

  stop(): void {
    this.stopped = true;
    clearInterval(this.timer);
  }

  /** Settles once all that is due, and that the allowance has room for, has been tried. */
  async sendDue(): Promise<void> {
    await this.passes.run();
    while (this.underWay.size > 0) {
      await Promise.all(this.underWay);
      await this.passes.run();
    }
  }

  private async drain(): Promise<void> {
    while (this.transport && !this.stopped) {
      const ctx = newContext(this.services());
      const row = await nextDue(ctx);
      if (!row) return;
      if (await lease(ctx, row)) {
        const sending = tryToSend(ctx, this.transport, row).finally(() => this.underWay.delete(sending));
        this.underWay.add(sending);
        ctx.services.background.run(() => sending);
        await Promise.race([sending, pause(PATIENCE_MILLISECONDS, undefined, { ref: false })]);
      }
      await yieldToRequests();
    }
  }
}
