import { formatPosition, placeApi, type Place } from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLines } from '@/lib/forms/differences';
import { typedPosition } from '@/lib/utils/form-schemas';

const { name, category } = placeApi.create.input.shape;

export const placeFormSchema = z
  .object({
    name,
    // Starts with none chosen.
    category: z.string().pipe(category),
    position: typedPosition,
  })
  .transform(({ position, ...place }) => ({ ...place, ...position }));

export type PlaceValues = z.input<typeof placeFormSchema>;

export function placeValues(place: Place): PlaceValues {
  return { name: place.name, category: place.category, position: formatPosition(place) };
}

export function describePlace(values: PlaceValues): FieldLines<PlaceValues> {
  return {
    name: [t('places.name'), values.name],
    category: [t('places.category'), t(`places.categories.${category.parse(values.category)}`)],
    position: [t('places.position'), values.position],
  };
}
