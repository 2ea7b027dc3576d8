import { newsRules, translateStandIns, type Push } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { formatWindow } from '@/lib/time/format';
import { formatName, formatFacts } from './format';

/** A notification's headline, the same in the inbox and in a push. A newer server may send a kind that this app lacks. */
export function formatHeadline({ kind, actor }: Push): string {
  return t(`alerts.${kind}`, { name: actor ? formatName(actor) : '', defaultValue: t('inbox.title') });
}

/** Parking news is about a spot, and carries its label. A request to all owners has none, and may carry its note. */
export function formatPreview({ kind, preview, standIns, window, moreTimes }: Push, now?: Dayjs): string {
  const isLabel =
    newsRules[kind]?.preference === 'parking' && kind !== 'parking_request_fits' && preview !== '';
  const subject = isLabel ? t('offer.title', { label: preview }) : translateStandIns(preview, standIns, t);
  const when = window && formatWindow(window, now);
  return formatFacts([when && moreTimes ? t('inbox.moreTimes', { when, count: moreTimes }) : when, subject]);
}
