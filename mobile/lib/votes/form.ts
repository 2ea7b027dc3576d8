import { voteInput, voteOptionsInput, type Vote, type VoteKind } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { typedWholeNumber } from '@/lib/utils/form-schemas';
import { typedList } from '@/lib/utils/typed-list';

interface VoteValues extends Record<'title' | 'options' | 'maxChoices' | 'opensAt' | 'closesAt', string> {
  kind: VoteKind;
  opensNow: boolean;
}

/** Repeats are kept, to be refused: two candidates of one name must be told apart, not merged. */
const splitOptions = (typed: string): string[] => typed.split(/[\r\n]/).filter((line) => line.trim());

export const voteFormSchema = z
  .object({
    title: voteInput.shape.title,
    kind: voteInput.shape.kind.unwrap(),
    options: z
      .string()
      .refine((typed) => splitOptions(typed).length > 1, { error: () => t('votes.form.tooFewOptions') })
      .pipe(typedList(splitOptions, voteOptionsInput)),
    maxChoices: typedWholeNumber,
    opensNow: z.boolean(),
    opensAt: z.string(),
    closesAt: z.string(),
  })
  .transform(({ opensNow, opensAt, ...plan }): z.input<typeof voteInput> =>
    opensNow ? plan : { ...plan, opensAt },
  )
  .pipe(voteInput);

/** An opening time that has passed, as in an old draft, opens the vote too. */
export function opensAtOnce({ opensNow, opensAt }: VoteValues, now: Dayjs): boolean {
  return opensNow || !wall(opensAt).isAfter(now);
}

const USUAL_DAYS_OPEN = 7;

export function voteValues(now: Dayjs, vote?: Vote): VoteValues {
  const tomorrow = now.startOf('day').add(1, 'day');
  return {
    title: vote?.title ?? '',
    kind: vote?.kind ?? 'poll',
    options: vote?.options.map(({ label }) => label).join('\n') ?? '',
    maxChoices: String(vote?.maxChoices ?? 1),
    opensNow: !vote,
    opensAt: toWallTime(vote ? wall(vote.opensAt) : tomorrow.hour(8)),
    closesAt: toWallTime(vote ? wall(vote.closesAt) : tomorrow.add(USUAL_DAYS_OPEN, 'day').hour(20)),
  };
}
