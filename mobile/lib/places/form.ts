import { placeApi } from '@estate/contract';
import { z } from 'zod';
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
