import {
  DAY,
  formatTimeOfDay,
  formatTimeSpan,
  shorten,
  translateMentions,
  type Interval,
  type MailedKind,
  type MailRule,
} from '@estate/contract';
import { DateTime } from 'luxon';
import type { News, ReaderContext } from '../../platform/mail/news';
import type { NoticeRow } from '../notifications/tables';
import { effectiveKind, isOfComments } from '../notifications/threads';
import { previewOf, readText } from '../people/stored-text';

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

const nameOf = ({ estate }: ReaderContext, { actorId }: NoticeRow): string =>
  actorId ? estate.person(actorId).displayName : '';

export const formatHeadline = (reader: ReaderContext, row: NoticeRow): string =>
  reader.t(`alerts.${row.kind}`, { name: nameOf(reader, row) });

function formatTimes(reader: ReaderContext, { from, to, moreTimes }: NoticeRow): string {
  if (from === null || to === null) return '';
  const when = formatWhen(reader, { from, to });
  return moreTimes > 0 ? reader.t('inbox.moreTimes', { when, count: moreTimes }) : when;
}

/** `postText` is that of the notice's post, in stored form. An announcement is quoted whole. */
export function wordNotice(
  reader: ReaderContext,
  row: NoticeRow,
  rule: MailRule,
  postText: string | undefined,
): Pick<News, 'subject' | 'paragraph'> {
  const { t, estate } = reader;
  const read = (stored: string): string => translateMentions(readText(stored, estate), t).text;
  const kind = effectiveKind(row) as MailedKind;
  const quote = rule.quotes ? read(row.preview) : '';
  const [start, when] = [shorten(quote, QUOTE_IN_SUBJECT), formatTimes(reader, row)];
  const subject = t(`mail.subjects.${kind}`, {
    name: nameOf(reader, row),
    estate: estate.name,
    quote: start,
    when,
    quoteAndWhen: start ? t('mail.quoteAndWhen', { quote: start, when }) : when,
  });
  if (rule.quotes !== 'text') return { subject, paragraph: subject };

  const words = rule.lane === 'announcement' && postText ? read(postText) : quote;
  const post = postText && isOfComments(row) && shorten(read(previewOf(postText)), QUOTE_IN_SUBJECT);
  const lines = [
    formatHeadline(reader, { ...row, kind }),
    words && t('mail.quoted', { quote: words }),
    when,
    post && t('inbox.onPost', { post }),
  ];
  return { subject, paragraph: lines.filter(Boolean).join('\n') };
}
