import {
  voteInput,
  voteOptionsInput,
  voteTimeProblem,
  type ListEntry,
  type Vote,
  type VoteKind,
} from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLines } from '@/lib/forms/differences';
import { Declined } from '@/lib/i18n/failures';
import { formatMoment } from '@/lib/time/format';
import { toWallTime, wall, wallNow } from '@/lib/time/wall-clock';
import { confirm } from '@/lib/utils/confirm';
import { failField, typedWholeNumber } from '@/lib/utils/form-schemas';
import { typedList } from '@/lib/utils/typed-list';

export interface VoteValues extends Record<
  'title' | 'options' | 'maxChoices' | 'opensAt' | 'closesAt',
  string
> {
  kind: VoteKind;
  opensNow: boolean;
}

/** Repeats are kept, to be refused: two candidates of one name must be told apart, not merged. */
const readOptions = (typed: string): ListEntry[] =>
  typed
    .split(/\r\n?|\n/)
    .map((text, at) => ({ text, line: at + 1 }))
    .filter(({ text }) => text.trim());

const typedVote = z.object({
  title: voteInput.shape.title,
  kind: voteInput.shape.kind.unwrap(),
  options: z
    .string()
    .refine((typed) => readOptions(typed).length > 1, { error: () => t('votes.form.tooFewOptions') })
    .pipe(typedList(readOptions, voteOptionsInput)),
  maxChoices: typedWholeNumber,
  opensNow: z.boolean(),
  opensAt: z.string(),
  closesAt: z.string(),
});

/** Its `opensAt` is null for a vote that opens at once, as one does whose opening time has passed. */
export function voteFormSchema(utcOffsetMinutes: number): z.ZodType<z.output<typeof voteInput>, VoteValues> {
  return typedVote
    .transform(({ opensNow, opensAt, ...plan }, ctx): z.input<typeof voteInput> => {
      const now = wallNow(utcOffsetMinutes).valueOf();
      const opening = opensNow ? now : Math.max(now, wall(opensAt).valueOf());
      const wrong = voteTimeProblem(opening, wall(plan.closesAt).valueOf(), now);
      if (wrong) return failField(ctx, [wrong[0]], wrong[1]);
      return { ...plan, opensAt: opening === now ? null : opensAt };
    })
    .pipe(voteInput);
}

export async function confirmOpening(closesAt: string, now: Dayjs): Promise<void> {
  const question = {
    title: t('votes.form.openTitle'),
    body: t('votes.form.openBody', { time: formatMoment(closesAt, now) }),
    action: t('votes.form.open'),
  };
  if (!(await confirm(question))) throw new Declined();
}

const USUAL_DAYS_OPEN = 7;

export function voteValues(now: Dayjs, vote?: Vote): VoteValues {
  const tomorrow = now.startOf('day').add(1, 'day');
  return {
    title: vote?.title ?? '',
    kind: vote?.kind ?? 'poll',
    options: vote?.options.map(({ label }) => label).join('\n') ?? '',
    maxChoices: String(vote?.maxChoices ?? 1),
    opensNow: vote?.status !== 'draft',
    opensAt: toWallTime(vote ? wall(vote.opensAt) : tomorrow.hour(8)),
    closesAt: toWallTime(vote ? wall(vote.closesAt) : tomorrow.add(USUAL_DAYS_OPEN, 'day').hour(20)),
  };
}

export function describeVote(values: VoteValues, now: Dayjs): FieldLines<VoteValues> {
  return {
    title: [t('votes.form.title'), values.title],
    kind: [t('votes.form.kind'), t(`votes.kinds.${values.kind}`)],
    options: [t('votes.form.options'), values.options],
    maxChoices: [t('votes.form.maxChoices'), values.maxChoices],
    opensNow: [t('votes.form.opensNow'), values.opensNow],
    opensAt: [t('votes.form.opensAt'), formatMoment(values.opensAt, now)],
    closesAt: [t('votes.form.closesAt'), formatMoment(values.closesAt, now)],
  };
}
