import { voteInput, voteOptionsInput, type Vote, type VoteKind } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { z } from 'zod';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { failField } from '@/lib/utils/form-schemas';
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
    options: typedList(splitOptions, voteOptionsInput),
    maxChoices: z
      .string()
      .trim()
      .transform((typed, ctx) =>
        /^\d{1,9}$/.test(typed) ? Number(typed) : failField(ctx, [], { problem: 'bad_number' }),
      ),
    opensNow: z.boolean(),
    opensAt: z.string(),
    closesAt: z.string(),
  })
  .transform(({ opensNow, opensAt, ...plan }): z.input<typeof voteInput> =>
    opensNow ? plan : { ...plan, opensAt },
  )
  .pipe(voteInput);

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
