import { personNameKey } from '@estate/contract';
import { invalidField } from '../../platform/errors';
import { translators } from '../../platform/translation';

const RESERVED = new Set(Object.values(translators).map((t) => personNameKey(t('common.formerResident'))));

/** No one may pass for a deleted account in any language. The schema knows only English, since browsers load it. */
export function refuseReservedName(displayName: string): void {
  if (RESERVED.has(personNameKey(displayName)))
    throw invalidField('displayName', { problem: 'reserved_name' });
}
