// Cleaning and checking a value can cost far more than reading it: normalising 120,000 stacked accents takes
// seconds. So an input's sizes are compared with those that its schema declares before the schema runs.
import type { FieldProblem } from '@estate/contract';
import { z } from 'zod';

type Shape = z.core.JSONSchema.BaseSchema;

/** A character may arrive as a surrogate pair, or as a letter and its accents. */
const UNITS_PER_CHARACTER = 4;
/** Room for white space that is trimmed, and all the room for a text with no stated length, such as an id. */
const SPARE_UNITS = 1000;

interface Bounds {
  characters?: number;
  items?: number;
  eachItem?: Bounds;
  fields: Map<string, Bounds>;
  otherFields?: Bounds;
}

function formsOf(shape: unknown): Shape[] {
  if (typeof shape !== 'object' || shape === null) return [];
  const { anyOf, oneOf, allOf } = shape as Shape;
  return (anyOf ?? oneOf ?? allOf)?.flatMap(formsOf) ?? [shape as Shape];
}

/** Where a value has several forms, the most generous one counts. */
function boundsOf(shapes: unknown[]): Bounds | undefined {
  const forms = shapes.flatMap(formsOf);
  if (forms.length === 0) return undefined;
  const largest = (size: 'maxLength' | 'maxItems'): number | undefined =>
    Math.max(...forms.map((form) => form[size] ?? 0)) || undefined;
  const names = forms.flatMap(({ properties = {} }) => Object.keys(properties));
  return {
    characters: largest('maxLength'),
    items: largest('maxItems'),
    eachItem: boundsOf(forms.map(({ items }) => items)),
    fields: new Map(
      names.map((name) => [name, boundsOf(forms.map(({ properties }) => properties?.[name])) as Bounds]),
    ),
    otherFields: boundsOf(forms.map(({ additionalProperties }) => additionalProperties)),
  };
}

export interface Oversized {
  path: string[];
  problem: FieldProblem;
}

function ownProblem(value: unknown, { characters, items }: Bounds): FieldProblem | undefined {
  if (typeof value === 'string' && value.length > (characters ?? 0) * UNITS_PER_CHARACTER + SPARE_UNITS)
    return characters ? { problem: 'too_long', limit: characters } : { problem: 'invalid' };
  if (Array.isArray(value) && items && value.length > items) return { problem: 'too_many', limit: items };
  return undefined;
}

function search(value: unknown, bounds: Bounds): Oversized | undefined {
  const problem = ownProblem(value, bounds);
  if (problem) return { path: [], problem };
  if (typeof value !== 'object' || value === null) return undefined;

  const forAny = Array.isArray(value) ? bounds.eachItem : bounds.otherFields;
  for (const key of forAny ? Object.keys(value) : bounds.fields.keys()) {
    const part = (value as Record<string, unknown>)[key];
    const found = search(part, bounds.fields.get(key) ?? (forAny as Bounds));
    if (found) return { ...found, path: [key, ...found.path] };
  }
  return undefined;
}

const known = new WeakMap<z.ZodType, Bounds>();

/** The first text or list that is too long to be worth a closer look. */
export function findOversized(schema: z.ZodType, input: unknown): Oversized | undefined {
  if (!known.has(schema))
    known.set(schema, boundsOf([z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })]) as Bounds);
  return search(input, known.get(schema) as Bounds);
}
