import {
  countCharacters,
  limits,
  links,
  type Page,
  type Received,
  type Reply,
  type ReportableKind,
  type reportApi,
  type ReportedItem,
} from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import { groupBy } from '../../platform/collections';
import { transact, type EstateTx, type MemberContext, type Tx } from '../../platform/context';
import { found, invalidField } from '../../platform/errors';
import type { Reportable } from '../../platform/feature';
import { slicePage, type Paging } from '../../platform/paging';
import { notify, retractNotices } from '../../shared/notifications/notify';
import { readPlainText, storeText } from '../../shared/people/stored-text';
import { adminIdsOf, emitToAdmins } from '../memberships/changes';

declare module '../../platform/database/tables' {
  interface Tables {
    reports: {
      estateId: string;
      itemId: string;
      reporterId: string;
      kind: ReportableKind;
      containerId: string;
      /** Each reason that this reporter gave, a paragraph apart. */
      reason: string;
      /** What the item said when they first reported it. Null in reports from before this was kept. */
      content: string | null;
      createdAt: number;
    };
  }
}

function reportable({ services }: MemberContext, kind: ReportableKind): Reportable {
  return found(services.features.find(({ reportables }) => reportables?.[kind])?.reportables?.[kind]);
}

const sourceOf = (itemId: string): string => `${itemId} reported`;

function withReason(earlier: string, reason: string): string {
  if (earlier.includes(reason)) return earlier;
  const reasons = `${earlier}\n\n${reason}`.trim();
  const limit = limits.reasonsPerReport * limits.reportReason;
  if (countCharacters(reasons) > limit) throw invalidField('reason', { problem: 'too_long', limit });
  return reasons;
}

export function report(
  ctx: MemberContext,
  { kind, itemId, reason }: Received<typeof reportApi.create>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockMembership(tx);
    const { containerId, preview } = found(await reportable(tx, kind).describe(tx, itemId));
    const key = { estateId: tx.estate.id, itemId, reporterId: tx.userId };
    const earlier = await tx.db
      .selectFrom('reports')
      .select('reason')
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    const reasons = withReason(earlier?.reason ?? '', reason);
    await tx.db
      .insertInto('reports')
      .values({ ...key, kind, containerId, reason: reasons, content: preview, createdAt: tx.now })
      .onConflict((conflict) =>
        conflict.columns(['estateId', 'itemId', 'reporterId']).doUpdateSet({ reason: reasons }),
      )
      .execute();
    await emitToAdmins(tx, tx.estate.id);
    await notify(tx, await adminIdsOf(tx, tx.estate.id), {
      kind: 'reported',
      actorId: tx.userId,
      preview: storeText({ text: reason, mentions: [] }),
      link: links.reports,
      sourceId: sourceOf(itemId),
      itemId,
    });
  });
}

/** Call when an item is edited, since the queue shows what a reported one says now. */
export async function emitIfReported(tx: EstateTx, itemId: string): Promise<void> {
  const reported = await tx.db
    .selectFrom('reports')
    .select('itemId')
    .where('estateId', '=', tx.estate.id)
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  if (reported) await emitToAdmins(tx, tx.estate.id);
}

/** Call when an item is deleted. It also drops the reports of what the item contained. */
export async function dropReports(tx: EstateTx, itemId: string): Promise<void> {
  const dropped = await tx.db
    .deleteFrom('reports')
    .where('estateId', '=', tx.estate.id)
    .where((eb) => eb('itemId', '=', itemId).or('containerId', '=', itemId))
    .returning('itemId')
    .execute();
  await retractReportNotices(tx, dropped);
  if (dropped.length > 0) await emitToAdmins(tx, tx.estate.id);
}

export async function retractReportNotices(tx: Tx, reports: { itemId: string }[]): Promise<void> {
  for (const id of new Set(reports.map(({ itemId }) => itemId)))
    await retractNotices(tx, 'sourceId', sourceOf(id));
}

export async function listQueue(ctx: MemberContext, paging: Paging): Promise<Page<ReportedItem>> {
  const { estate } = ctx;
  const rows = await ctx.db
    .selectFrom('reports')
    .selectAll()
    .where('estateId', '=', estate.id)
    .orderBy('createdAt')
    .orderBy('itemId')
    .execute();
  const page = slicePage([...groupBy(rows, ({ itemId }) => itemId)], paging);

  const items: ReportedItem[] = [];
  for (const [id, reports] of page.items) {
    const { kind, content: reported } = found(reports[0]);
    const content = await reportable(ctx, kind).describe(ctx, id);
    if (!content) continue;
    const first = readPlainText(reported ?? content.preview, estate);
    const edited =
      reported === null || reported === content.preview ? null : readPlainText(content.preview, estate);
    items.push({
      id,
      kind,
      author: estate.person(content.authorId),
      preview: first.text,
      standIns: first.standIns,
      editedTo: edited?.text ?? null,
      editedStandIns: edited?.standIns,
      link: content.link,
      reports: reports.map(({ reporterId, reason, createdAt }) => ({
        reporter: estate.person(reporterId),
        reason,
        createdAt: estate.zone.format(createdAt),
      })),
    });
  }
  return { ...page, items };
}

export function settle(
  ctx: MemberContext,
  { id, verdict }: Received<typeof reportApi.settle>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const [settled] = await tx.db
      .deleteFrom('reports')
      .where('estateId', '=', tx.estate.id)
      .where('itemId', '=', id)
      .returning('kind')
      .execute();
    const { kind } = found(settled);
    await retractNotices(tx, 'sourceId', sourceOf(id));
    if (verdict === 'remove') await reportable(tx, kind).remove(tx, id);
    await emitToAdmins(tx, tx.estate.id);
  });
}

export function countWaiting({ db, estate }: MemberContext): Promise<Reply<typeof reportApi.waiting>> {
  const joins = db
    .selectFrom('memberships')
    .where('estateId', '=', estate.id)
    .where('status', '=', 'pending');
  const reported = db.selectFrom('reports').where('estateId', '=', estate.id);
  return db
    .selectNoFrom([
      joins.select((eb) => eb.fn.countAll<number>().as('count')).as('joins'),
      reported.select((eb) => eb.fn.count<number>('itemId').distinct().as('count')).as('reports'),
    ])
    .$narrowType<{ joins: number; reports: number }>()
    .executeTakeFirstOrThrow();
}
