import { z } from 'zod';
import { formatIssue } from '@/lib/i18n/failures';

/** A list typed into one field, which therefore shows the problem of any item. */
export function typedList(
  split: (typed: string) => string[],
  list: z.ZodType<string[]>,
): z.ZodType<string[], string> {
  return z.string().transform((typed, ctx) => {
    const { data, error } = list.safeParse(split(typed), { error: formatIssue });
    if (data) return data;
    ctx.addIssue({ code: 'custom', message: error?.issues[0]?.message });
    return z.NEVER;
  });
}
