import { spaceInput, type Space } from '@estate/contract';
import { z } from 'zod';
import { failField } from '@/lib/utils/form-schemas';

type TypedNumber = 'slotMinutes' | 'maxHoursPerWeek';
type SpaceValues = Omit<Space, 'id' | TypedNumber> & Record<TypedNumber, string>;

const NEW_SPACE: Omit<Space, 'id'> = {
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
  .custom<SpaceValues>()
  .transform((values, ctx): z.input<typeof spaceInput> => {
    const whole = (field: TypedNumber): number =>
      /^\d{1,9}$/.test(values[field].trim())
        ? Number(values[field])
        : failField(ctx, [field], { problem: 'bad_number' });
    return { ...values, slotMinutes: whole('slotMinutes'), maxHoursPerWeek: whole('maxHoursPerWeek') };
  })
  .pipe(spaceInput);
