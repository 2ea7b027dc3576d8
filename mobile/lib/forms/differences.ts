// What a conflict shows. Differences are found in the values, since two values can read alike in words.
import type { RichText } from '@estate/contract';
import { dequal } from 'dequal';
import type { DraftPhoto } from '@/lib/photos/form-photos';

/** A field as a conflict shows it. Fields that are read as one give the same line, which is shown once. */
export type FieldLine = [label: string, content: string | boolean | RichText | DraftPhoto[]];

/** A line for every field of a form, so that the compiler refuses a field that a conflict could not show. */
export type FieldLines<Values> = {
  [Name in keyof Values]-?: FieldLine | (Values[Name] extends object ? FieldLines<Values[Name]> : never);
};

/** The lines of those fields that differ between two versions, in the order of `lines`. */
export function linesThatDiffer<Values>(
  before: Values,
  after: Values,
  lines: FieldLines<Values>,
): FieldLine[] {
  const found = (Object.keys(lines) as (keyof Values)[]).flatMap((name): FieldLine[] => {
    if (dequal(before[name], after[name])) return [];
    const line: FieldLine | object = lines[name];
    return Array.isArray(line)
      ? [line as FieldLine]
      : linesThatDiffer(before[name], after[name], line as FieldLines<Values[keyof Values]>);
  });
  return found.filter((line, at) => found.findIndex((other) => dequal(other, line)) === at);
}
