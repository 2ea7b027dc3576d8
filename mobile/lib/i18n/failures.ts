import { problemOf, type FieldProblem } from '@estate/contract';
import { t } from 'i18next';
import type { z } from 'zod';
import { ApiFailure } from '@/lib/api/http';

export function formatFailure(error: unknown): string {
  if (!(error instanceof ApiFailure)) return t('common.unexpected');
  // A newer server may send a code that this app has no words for.
  return Object.values(error.fields)[0] ?? t(`refusals.${error.code}`, { defaultValue: error.message });
}

export function formatFieldProblem({ problem, limit = '' }: FieldProblem): string {
  return t(`problems.${problem}`, { limit });
}

export function formatIssue(issue: z.core.$ZodRawIssue): string {
  return formatFieldProblem(problemOf(issue));
}
