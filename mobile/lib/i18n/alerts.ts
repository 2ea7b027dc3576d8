import { preferenceOf, type Push } from '@estate/contract';
import { t } from 'i18next';
import { wordWindow } from '@/lib/time/wording';

/** A notification's headline, the same in the inbox and in a push. */
export function wordAlert({ kind, actor }: Push): string {
  return t(`alerts.${kind}`, { name: actor?.displayName ?? '' });
}

/** Parking news is about a spot, and carries its label. A request to all owners has none, and carries its note. */
export function wordPreview({ kind, preview, window }: Push): string {
  const isLabel = preferenceOf[kind] === 'parking' && kind !== 'parking_request_fits';
  const subject = isLabel ? t('offer.title', { label: preview }) : preview;
  return [window && wordWindow(window), subject].filter(Boolean).join(' · ');
}
