import type { Consequence } from '@estate/contract';
import { t } from 'i18next';
import { ApiFailure } from '@/lib/api/http';
import { Declined } from '@/lib/i18n/failures';
import { formatName } from '@/lib/i18n/format';
import { formatWindow } from '@/lib/time/format';
import { confirm, type Question } from '@/lib/utils/confirm';

/** One sentence for each person and effect, so that the weeks of a standing loan do not fill the screen. */
function formatConsequences(consequences: Consequence[]): string[] {
  const sentences = consequences.map(({ effect, person }) => {
    const alike = consequences.filter((each) => each.effect === effect && each.person?.id === person?.id);
    const time = alike.map(({ window }) => formatWindow(window)).join('; ');
    return effect === 'loan_cancelled' && !person
      ? t('consequences.unnamed_loan_cancelled', { time })
      : t(`consequences.${effect}`, { name: person ? formatName(person) : '', time });
  });
  return [...new Set(sentences)];
}

export interface AgreementQuestion extends Question {
  /** Said where it touches no one. Without it, such an act goes ahead unasked. */
  ifNone?: string;
  /** One sentence for them all, in place of a line for each. */
  summarise?(consequences: Consequence[]): string;
}

/**
 * Has the server say what an act would do, asks, and does just that. So a refusal comes before the question, and
 * if the consequences change meanwhile the person is asked again.
 */
export async function withAgreement<Result>(
  { ifNone, summarise, ...question }: AgreementQuestion,
  act: (agreement: string) => Promise<Result>,
): Promise<Result> {
  for (let agreed = 'ask', asked = false; ;) {
    try {
      return await act(agreed);
    } catch (error) {
      const { consequences, agreement } = error instanceof ApiFailure ? error.details : {};
      if (!consequences || !agreement) throw error;
      const described = summarise ? [summarise(consequences)] : formatConsequences(consequences);
      const lines = consequences.length > 0 ? described : ifNone ? [ifNone] : [];
      const body = [asked && t('consequences.changed'), question.body, ...lines].filter(Boolean).join('\n\n');
      if (lines.length > 0 && !(await confirm({ ...question, body }))) throw new Declined();
      asked ||= lines.length > 0;
      agreed = agreement;
    }
  }
}
