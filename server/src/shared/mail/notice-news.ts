import {
  DAY,
  formatTimeOfDay,
  formatTimeSpan,
  shorten,
  translateMentions,
  type Interval,
} from '@estate/contract';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Tables } from '../../platform/database/tables';
import type { News, ReaderContext } from '../../platform/mail/news';
import { selectInbox } from '../notifications/rows';
import { readText } from '../people/stored-text';
import { mailRules, type Lane, type MailedKind } from './rules';

type Row = Tables['notifications'];

/** Further off, a weekday alone could mean either of two days. */
const WEEKDAY_IS_CLEAR = 5 * DAY;
const QUOTE_IN_SUBJECT = 70;

/** `Sat 10:00–14:00`, on the estate's clock. */
function formatWhen(reader: ReaderContext, { from, to }: Interval): string {
  const { estate, now, language, t } = reader;
  const format = (instant: number, pattern: string): string =>
    DateTime.fromMillis(instant, {
      zone: estate.timeZone,
      locale: language,
      numberingSystem: 'latn',
    }).toFormat(pattern);
  const day = (instant: number): string =>
    format(
      instant,
      t(instant > now - DAY && instant < now + WEEKDAY_IS_CLEAR ? 'mail.time.soon' : 'mail.time.later'),
    );
  const [start, end] = [format(from, 'HH:mm'), format(to, 'HH:mm')];
  return estate.zone.dateAt(from) === estate.zone.dateAt(to - 1)
    ? t('mail.time.sameDay', { day: day(from), hours: formatTimeSpan(start, end, reader) })
    : t('mail.time.days', {
        firstDay: day(from),
        from: formatTimeOfDay(start, reader),
        lastDay: day(to),
        to: formatTimeOfDay(end, reader),
      });
}

const nameOf = ({ estate }: ReaderContext, { actorId }: Row): string =>
  actorId ? estate.person(actorId).displayName : '';

export const formatHeadline = (reader: ReaderContext, row: Row): string =>
  reader.t(`alerts.${row.kind}`, { name: nameOf(reader, row) });

function newsOf(reader: ReaderContext, row: Row): News[] {
  const { id, link, from, to, createdAt, mailLane } = row;
  // Someone whom an important announcement mentions has one row for both.
  const kind = mailLane === 'announcement' ? 'announcement' : row.kind;
  const rule = mailRules[kind];
  if (!rule || (to !== null && to <= reader.now && !rule.outlastsWindow)) return [];

  const quote = rule.quotes ? translateMentions(readText(row.preview, reader.estate), reader.t).text : '';
  const when = from !== null && to !== null ? formatWhen(reader, { from, to }) : '';
  const subject = reader.t(`mail.subjects.${kind as MailedKind}`, {
    name: nameOf(reader, row),
    estate: reader.estate.name,
    quote: shorten(quote, QUOTE_IN_SUBJECT),
    when,
  });
  const lines = [formatHeadline(reader, { ...row, kind }), quote && reader.t('mail.quoted', { quote }), when];
  return [
    {
      topic: rule.topic,
      at: createdAt,
      link,
      subject,
      paragraph: rule.quotes === 'text' ? lines.filter(Boolean).join('\n') : subject,
      startsAt: rule.lane === 'prompt' ? (from ?? undefined) : undefined,
      // By id, so that a row which has been renewed since is still owed its mail.
      markMailed: ({ db }) =>
        db.updateTable('notifications').set({ mailLane: null }).where('id', '=', id).execute(),
    },
  ];
}

/** Unread notifications that are owed a mail. One that has stopped being true has been deleted, or its time is over. */
export async function unmailedNotices(reader: ReaderContext, lane: Lane, sourceId?: string): Promise<News[]> {
  const owed = selectInbox(reader).selectAll().where('read', '=', sql.lit(0)).where('mailLane', '=', lane);
  const rows = await (sourceId ? owed.where('sourceId', '=', sourceId) : owed).orderBy('id').execute();
  return rows.flatMap((row) => newsOf(reader, row));
}
