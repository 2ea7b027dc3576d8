import type { FieldProblem } from '@estate/contract';
import { z } from 'zod';

/** Marks one field as wrong, from inside a transform that turns typed values into a request. */
export function failField(ctx: z.RefinementCtx, path: string[], problem: FieldProblem): never {
  ctx.addIssue({ code: 'custom', path, params: problem });
  return z.NEVER;
}
