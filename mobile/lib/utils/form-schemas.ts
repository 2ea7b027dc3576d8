import { asciiDigits, parsePosition, type FieldProblem } from '@estate/contract';
import { z } from 'zod';
import type { DraftPhoto } from '@/lib/photos/form-photos';

/** Marks one field as wrong, from inside a transform that turns typed values into a request. */
export function failField(ctx: z.RefinementCtx, path: string[], problem: FieldProblem): never {
  ctx.addIssue({ code: 'custom', path, params: problem });
  return z.NEVER;
}

export const typedWholeNumber = z
  .string()
  .trim()
  .overwrite(asciiDigits)
  .transform((typed, ctx) =>
    /^\d{1,9}$/.test(typed) ? Number(typed) : failField(ctx, [], { problem: 'bad_number' }),
  );

export const typedPosition = z
  .string()
  .transform((typed, ctx) => parsePosition(typed) ?? failField(ctx, [], { problem: 'bad_position' }));

export const draftPhotosSchema = z.array(z.custom<DraftPhoto>());
