import { problemOf, type FieldProblem } from '@estate/contract';
import { t } from 'i18next';
import type { z } from 'zod';
import { ApiFailure } from '@/lib/api/http';

/** A failure on the device whose message is already meant for the person. */
export class ExplainedFailure extends Error {}

/** A part of the web app cannot be loaded, because a newer version has replaced the one that is running. */
export class OutdatedApp extends ExplainedFailure {}

/** The person answered a question with no. There is nothing to report. */
export class Declined extends Error {}

export function formatFailure(error: unknown): string {
  if (error instanceof ExplainedFailure) return error.message;
  if (!(error instanceof ApiFailure)) return t('common.unexpected');
  const { problems = {}, values } = error.details;
  const [problem] = Object.values(problems);
  // A newer server may send a code that this app has no words for.
  return problem
    ? formatFieldProblem(problem)
    : t(`refusals.${error.code}`, { ...values, defaultValue: error.message });
}

export function formatFieldProblem({ problem, limit = '', values }: FieldProblem): string {
  return t(`problems.${problem}`, { limit, ...values, defaultValue: t('problems.invalid') });
}

export function formatIssue(issue: z.core.$ZodRawIssue): string {
  return formatFieldProblem(problemOf(issue));
}
