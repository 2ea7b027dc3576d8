import type { Push } from '@estate/contract';
import { t } from 'i18next';

/** A notification's headline, the same in the inbox and in a push. */
export function wordAlert({ kind, actor }: Push): string {
  return t(`alerts.${kind}`, { name: actor?.displayName ?? '' });
}
