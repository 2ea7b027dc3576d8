import { z } from 'zod';
import { limits } from './limits';
import { asProblem } from './problems';
import { asciiDigits, asciiNumbers } from './rules/digits';
import { dropInvisible, isBlank } from './rules/invisible';
import { countCharacters } from './rules/text';

export const id = z.string().regex(/^[\w-]{1,64}$/);

/** Sending a create again with the same one returns the first result. */
export const clientId = z.string().regex(/^[ -~]{1,100}$/);

// PostgreSQL refuses NUL, and a lone surrogate has no UTF-8 form.
const UNSTORABLE = /[\0\p{Cs}]/u;

function bounded(schema: z.ZodString, min: number, max: number, leeway = 0): z.ZodString {
  return schema
    .refine((value) => !UNSTORABLE.test(value), asProblem('unreadable_text'))
    .refine(
      (value) => (isBlank(value) ? 0 : countCharacters(value.trim())) >= min,
      min > 1 ? asProblem('too_short', min) : asProblem('required'),
    )
    .refine((value) => countCharacters(value) <= max + leeway, asProblem('too_long', max))
    .meta({ minLength: min, maxLength: max });
}

/** One line, such as a name: trimmed, with nothing invisible, and each run of white space made one space. */
export function line(min: number, max: number): z.ZodString {
  return bounded(
    z.string().overwrite((value) => dropInvisible(value).normalize('NFC').replace(/\s+/g, ' ').trim()),
    min,
    max,
  );
}

/** Free text that keeps its line breaks. */
export function paragraph(min: number, max: number): z.ZodString {
  return bounded(
    z.string().overwrite((value) => (isBlank(value) ? '' : value.replace(/\r\n?/g, '\n').trim())),
    min,
    max,
  );
}

/** Text left exactly as sent, because ranges point into it. With `leeway`, a closer check must follow. */
export function verbatim(min: number, max: number, leeway = 0): z.ZodString {
  return bounded(z.string(), min, max, leeway);
}

export function distinct<Item extends z.ZodType>(list: z.ZodArray<Item>): z.ZodArray<Item> {
  return list.refine((items) => new Set(items).size === items.length, asProblem('repeated'));
}

const isDate = (value: string): boolean => /^2\d{3}/.test(value) && z.regexes.date.test(value);
const TIME_OF_DAY = /^[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4])(:?[0-5]\d)?)?$/;

/** ISO 8601. Without an offset it is the estate's wall clock. */
export const timeInput = z
  .string()
  .trim()
  .overwrite(asciiDigits)
  .refine((value) => isDate(value.slice(0, 10)) && TIME_OF_DAY.test(value.slice(10)), asProblem('bad_time'));

export const dateInput = z.string().trim().overwrite(asciiDigits).refine(isDate, asProblem('bad_date'));

/** A time of day. `8:00` and `8.00` become `08:00`; `24:00` is the end of the day. */
export const clockInput = z
  .string()
  .overwrite((value) => asciiNumbers(value).trim().replace('.', ':').padStart(5, '0'))
  .refine((value) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value), asProblem('bad_clock'));

/** ISO 8601 with the estate's offset. */
export const time = z.string().meta({ format: 'date-time' });

export const windowSchema = z.object({ from: time, to: time });
export type TimeWindow = z.output<typeof windowSchema>;

export const priceMinor = z.int().min(0).max(limits.priceMinor);

/** A flag in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const paging = {
  cursor: z
    .string()
    .refine((value) => /^[\w.-]{1,120}$/.test(value), asProblem('bad_cursor'))
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.largestPage).default(limits.pageSize),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
