import { spaceInput, type Space } from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLines } from '@/lib/forms/differences';
import { formatClock } from '@/lib/time/format';
import { typedWholeNumber } from '@/lib/utils/form-schemas';

const NEW_SPACE: Omit<Space, 'id' | 'version'> = {
  name: '',
  kind: 'meeting_room',
  slotMinutes: 60,
  openFrom: '08:00',
  openTo: '22:00',
  maxHoursPerWeek: 4,
  bookable: true,
};

export function spaceValues(space = NEW_SPACE): SpaceValues {
  const { name, kind, slotMinutes, openFrom, openTo, maxHoursPerWeek, bookable } = space;
  return {
    name,
    kind,
    slotMinutes: String(slotMinutes),
    openFrom,
    // A time picker has no 24:00.
    openTo: openTo === '24:00' ? '00:00' : openTo,
    maxHoursPerWeek: String(maxHoursPerWeek),
    bookable,
  };
}

export const spaceFormSchema = z
  .object({
    ...spaceInput.shape,
    kind: spaceInput.shape.kind.unwrap(),
    slotMinutes: typedWholeNumber,
    maxHoursPerWeek: typedWholeNumber,
  })
  .transform((terms): z.input<typeof spaceInput> => terms)
  .pipe(spaceInput);

export type SpaceValues = z.input<typeof spaceFormSchema>;

export function describeSpace(values: SpaceValues): FieldLines<SpaceValues> {
  return {
    name: [t('reservations.admin.name'), values.name],
    kind: [t('reservations.admin.kind'), t(`reservations.kinds.${values.kind}`)],
    openFrom: [t('reservations.admin.opens'), formatClock(values.openFrom)],
    openTo: [t('reservations.admin.closes'), formatClock(values.openTo)],
    slotMinutes: [t('reservations.admin.slotMinutes'), values.slotMinutes],
    maxHoursPerWeek: [t('reservations.admin.maxHours'), values.maxHoursPerWeek],
    bookable: [t('reservations.admin.bookable'), Boolean(values.bookable)],
  };
}
