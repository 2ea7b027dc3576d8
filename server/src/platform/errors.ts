import {
  fillIn,
  problemOf,
  refusals,
  formatProblem,
  type ErrorBody,
  type FieldProblem,
  type RefusalCode,
  type RefusalDetails,
} from '@estate/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { findOversized } from './raw-length';
import { storageFaultOf } from './storage-faults';

/** Something for whoever runs the server to fix. The command prints its one sentence and stops. */
export class OperatorError extends Error {}

function inEnglish(problems: RefusalDetails['problems'] = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, problem]) => [field, formatProblem(problem)]),
  );
}

/** A request that the rules do not allow. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    const [field] = Object.entries(inEnglish(details.problems));
    super(field ? `${field[0]}: ${field[1]}` : fillIn(refusals[code][1], details.values));
  }

  get status(): number {
    return refusals[this.code][0];
  }

  get body(): ErrorBody {
    const fields = this.status === 400 ? inEnglish(this.details.problems) : undefined;
    return { code: this.code, message: this.message, fields, ...this.details };
  }
}

export function invalidField(field: string, problem: FieldProblem): Refusal {
  return new Refusal('invalid', { problems: { [field]: problem } });
}

/** One answer for what is missing and for what is in another estate. */
export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new Refusal('not_found');
  return row;
}

const MOST_FIELDS_REPORTED = 20;

const fieldAt = (path: PropertyKey[]): string => path.join('.') || 'body';

/** Problems are read from each issue's code, so a message that a schema sets never reaches a client. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const oversized = findOversized(schema, input);
  if (oversized) throw invalidField(fieldAt(oversized.path), oversized.problem);

  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const problems: Record<string, FieldProblem> = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_REPORTED))
    problems[fieldAt(issue.path)] ??= problemOf(issue);
  throw new Refusal('invalid', { problems });
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500) return new Refusal('invalid');
  return new Refusal(storageFaultOf(error) ?? 'server_fault');
}

/** What a client is told of any error. `route` is a pattern or an event's name, never a URL. */
export function asRefusal(error: unknown, log: Logger, route: string): Refusal {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) log.error({ route, code: refusal.code, err: error }, 'request failed');
  else log.debug({ route, code: refusal.code }, 'request refused');
  return refusal;
}
