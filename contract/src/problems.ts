import { z } from 'zod';

/** What can be wrong with one field. The server sends these words; the app translates by key. */
export const problems = {
  required: 'Fill this in',
  invalid: 'This value is not valid',
  too_long: 'Use at most {{limit}} characters',
  too_short: 'Use at least {{limit}} characters',
  too_many: 'Choose at most {{limit}}',
  too_few: 'Choose at least {{limit}}',
  too_large: 'Use {{limit}} or less',
  too_small: 'Use {{limit}} or more',
  repeated: 'Each one may appear only once',
  unreadable_text: 'This contains characters that cannot be stored',
  reserved_name: 'This name stands for deleted accounts. Use your own',
  bad_time: 'Give a date and time, such as 2027-03-28T08:00',
  bad_date: 'Give a date, such as 2027-03-28',
  bad_clock: 'Give a time of day, such as 08:00',
  bad_cursor: 'Use the nextCursor of the page before',
  important_needs_announcement: 'Only an announcement can be marked important',
  needs_announcement: 'Only an announcement can have this',
  needs_event: 'Only an event can have a time and a place',
  too_many_tags: 'Use at most {{limit}} hashtags',
  bad_mention: 'A mention must cover an @name in the text, and overlap no other',
  unknown_zone: 'Choose a time zone, such as Europe/Warsaw',
  unknown_currency: 'Use a three-letter currency code, such as EUR',
  cannot_add: 'You cannot add {{names}}',
  no_longer_resident: 'You cannot add someone who has left the estate: {{names}}',
  building_gone: 'This building has just been removed. Choose another',
  bad_position: 'Give latitude and longitude, such as 52.2297, 21.0122',
  bad_server: 'Type an address such as lindencourt.example. It must use HTTPS',
  no_server: 'No estate answers at this address. Check it, and your connection',
  bad_email: 'Type an e-mail address, such as ola@example.org',
  bad_mailed_code: 'Type the digits from the mail',
  phase_gone: 'That phase has been removed. Choose again',
  bad_number: 'Type a whole number',
  bad_phone: 'Type a phone number, such as +48 601 234 567',
  bad_height: 'Type a height from 1 to 6 metres, such as 2.1',
  bad_price: 'Type a price in digits, such as 12.50',
  ambiguous_price: 'This could be thousands or decimals. Type it without the separator, or as 1.50',
  price_too_precise: 'This currency has {{limit}} decimal places',
  price_too_high: 'The highest price is {{limit}}',
  price_needed: 'A paid offer needs a price above 0',
  window_order: 'The end must be after the start',
  window_too_long: 'Choose at most {{limit}} days',
  window_past: 'This time has already passed',
  window_too_far: 'Start within a year from now',
  window_not_sooner: 'Choose a time before the offer ends. For more time, edit the offer',
  window_empty: 'None of the chosen days falls between these dates',
} as const;

export type Problem = keyof typeof problems;

/** What fills the `{{placeholders}}` of a problem or a refusal. */
export const valuesSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type Values = z.output<typeof valuesSchema>;

export interface FieldProblem {
  problem: Problem;
  limit?: number | string;
  /** Any other placeholders. */
  values?: Values;
}

/** Options for `refine`, naming the problem that a failed check stands for. */
export function asProblem(problem: Problem, limit?: number): { params: FieldProblem } {
  return { params: { problem, limit } };
}

export function problemOf(issue: z.core.$ZodRawIssue | z.core.$ZodIssue): FieldProblem {
  switch (issue.code) {
    case 'custom':
      return { problem: 'invalid', ...issue.params };
    case 'too_big':
      return {
        problem: boundProblem(issue.origin, 'too_many', 'too_long', 'too_large'),
        limit: Number(issue.maximum),
      };
    case 'too_small':
      return {
        problem: boundProblem(issue.origin, 'too_few', 'too_short', 'too_small'),
        limit: Number(issue.minimum),
      };
    default:
      return { problem: issue.input === undefined || issue.input === '' ? 'required' : 'invalid' };
  }
}

function boundProblem(origin: string, ofList: Problem, ofText: Problem, ofNumber: Problem): Problem {
  if (origin === 'array') return ofList;
  return origin === 'string' ? ofText : ofNumber;
}

export function fillIn(sentence: string, values: Partial<Values> = {}): string {
  return sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}

export function formatProblem({ problem, limit, values }: FieldProblem): string {
  return fillIn(problems[problem], { limit, ...values });
}
