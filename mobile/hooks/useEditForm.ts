import { dequal } from 'dequal';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { randomId } from '@/lib/device/random-id';
import { changedFields, openForm, type Base, type FormRules } from '@/lib/forms/form-state';
import { needsChecking, photoUrlsIn, prepareToSend } from '@/lib/forms/sending';
import { copyOf, useRunningForm, type RunningForm } from './useRunningForm';

interface EditFormOptions<Item, Values extends FieldValues, Output> {
  /** Fields that change as one, named as the form or the request names them. */
  together?: NoInfer<keyof Values | keyof Output>[];
  schema: z.ZodType<Output, Values>;
  /** Read once, when the form opens. `LoadedForEditing` gives a fresh one. */
  item: Item;
  toValues(item: Item): Values;
  /** Fetches the item as it is stored now. */
  reload(): Promise<Item>;
  /** Each field's label and value in words, to show what someone else has changed. */
  describe(values: NoInfer<Values>): [label: string, text: string][];
  /** `photoUrls` is undefined unless they changed. */
  save(
    changes: Partial<Output> & { version: number | undefined },
    sending: { photoUrls: string[] | undefined; signal: AbortSignal },
  ): Promise<unknown>;
}

/** A form that changes a stored item. It keeps no draft, and sends only what differs. See docs/forms.md. */
export function useEditForm<
  Item extends { id?: string; version: number },
  Values extends FieldValues,
  Output extends object,
>({
  schema,
  item,
  toValues,
  reload,
  describe,
  save,
  together,
}: EditFormOptions<Item, Values, Output>): RunningForm<Values, Output> {
  const id = item.id ?? 'saved';
  const baseOf = (stored: Item): Base<Values> => ({
    values: copyOf(toValues(stored)),
    version: stored.version,
  });

  function changesFrom(before: Values, after: Values): { fields: Partial<Output>; photoUrls?: string[] } {
    // Stored values can be invalid by now, such as a time that has passed. Then every field counts as changed.
    const was = schema.safeParse(before).data ?? ({} as Output);
    const photoUrls = photoUrlsIn(after);
    return {
      fields: changedFields(was, schema.parse(after), together as (keyof Output)[] | undefined),
      photoUrls: dequal(photoUrls, photoUrlsIn(before)) ? undefined : photoUrls,
    };
  }

  function holdsChanges(stored: Values, before: Values, after: Values): boolean {
    const [mine, missing] = [changesFrom(before, after), changesFrom(stored, after)];
    return (
      !(mine.photoUrls && missing.photoUrls) &&
      Object.keys(mine.fields).every((name) => !(name in missing.fields))
    );
  }

  const form = useRunningForm({
    schema,
    open: () => openForm(baseOf(item)),
    ports: {
      together: together as FormRules<Values>['together'],
      newClientId: randomId,
      prepare: prepareToSend,
      needsChecking,
      async send({ values }, base, signal) {
        const { fields, photoUrls } = changesFrom(base.values, values);
        if (photoUrls || Object.keys(fields).length > 0)
          await save({ ...fields, version: base.version }, { photoUrls, signal });
        return id;
      },
      async findOut({ values }, base) {
        const theirs = baseOf(await reload());
        if (theirs.version === base.version) return { is: 'notStored' };
        return holdsChanges(theirs.values, base.values, values)
          ? { is: 'stored', id, item: theirs }
          : { is: 'overtaken', theirs };
      },
    },
  });

  const opened = form.theirs ? describe(form.base.values) : [];
  const theirChanges = form.theirs
    ? describe(form.theirs.values).filter((line) => !opened.some((each) => dequal(each, line)))
    : undefined;
  return { ...form, theirChanges };
}
