import { spaceInput, type Space } from '@estate/contract';
import { z } from 'zod';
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

export function spaceValues(space = NEW_SPACE): z.input<typeof spaceFormSchema> {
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
  .object({ ...spaceInput.shape, slotMinutes: typedWholeNumber, maxHoursPerWeek: typedWholeNumber })
  .transform((terms): z.input<typeof spaceInput> => terms)
  .pipe(spaceInput);
