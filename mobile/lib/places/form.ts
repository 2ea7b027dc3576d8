import { parsePosition, placeApi } from '@estate/contract';
import { z } from 'zod';
import { failField } from '@/lib/utils/form-schemas';

const { name, category } = placeApi.create.input.shape;

export const placeFormSchema = z
  .object({
    name,
    // Starts with none chosen.
    category: z.string().pipe(category),
    position: z
      .string()
      .transform((typed, ctx) => parsePosition(typed) ?? failField(ctx, [], { problem: 'bad_position' })),
  })
  .transform(({ position, ...place }) => ({ ...place, ...position }));
