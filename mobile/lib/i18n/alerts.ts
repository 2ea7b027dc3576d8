import { preferenceOf, type Push } from '@estate/contract';
import { t } from 'i18next';

/** A notification's headline, the same in the inbox and in a push. */
export function wordAlert({ kind, actor }: Push): string {
  return t(`alerts.${kind}`, { name: actor?.displayName ?? '' });
}

/** Parking news is about a spot, and carries its label. A request to all owners has none, and carries its note. */
export function wordPreview({ kind, preview }: Push): string {
  const isLabel = preferenceOf[kind] === 'parking' && kind !== 'parking_request_fits';
  return isLabel ? t('offer.title', { label: preview }) : preview;
}
