import { shorten, type ListEntry } from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { formatIssue } from '@/lib/i18n/failures';

const QUOTED_CHARACTERS = 20;

/** A list typed into one field, which therefore shows the problem of any item, and names its line. */
export function typedList(
  read: (typed: string) => ListEntry[],
  list: z.ZodType<string[]>,
): z.ZodType<string[], string> {
  return z.string().transform((typed, ctx) => {
    const entries = read(typed);
    const { data, error } = list.safeParse(
      entries.map(({ text }) => text),
      { error: formatIssue },
    );
    if (data) return data;
    const { path = [], message: problem = '' } = error?.issues[0] ?? {};
    const entry = entries[Number(path[0])];
    const message = entry
      ? t('forms.lineProblem', { line: entry.line, start: shorten(entry.text, QUOTED_CHARACTERS), problem })
      : problem;
    ctx.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}
