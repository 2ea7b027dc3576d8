import type { FieldValues } from 'react-hook-form';
import { linesThatDiffer, type FieldLines } from '@/lib/forms/differences';
import { editPorts, type EditRules } from '@/lib/forms/edit-ports';
import { openForm, type Base } from '@/lib/forms/form-state';
import { copyOf, useRunningForm, type RunningForm } from './useRunningForm';

interface EditFormOptions<Item, Values, Output> extends EditRules<Values, Output> {
  /** Read once, when the form opens. `LoadedForEditing` gives a fresh one. */
  item: Item;
  toValues(item: Item): Values;
  /** Fetches the item as it is stored now, with whatever `describe` needs to name its parts. */
  reload(): Promise<Item>;
  /** How each field is shown when someone else has changed it. */
  describe(values: NoInfer<Values>): FieldLines<NoInfer<Values>>;
}

/** A form that changes a stored item. It keeps no draft, and sends only what differs. See docs/forms.md. */
export function useEditForm<
  Item extends { id?: string; version: number },
  Values extends FieldValues,
  Output extends object,
>({
  item,
  toValues,
  reload,
  describe,
  ...rules
}: EditFormOptions<Item, Values, Output>): RunningForm<Values, Output> {
  const baseOf = (stored: Item): Base<Values> => ({
    values: copyOf(toValues(stored)),
    version: stored.version,
  });
  const form = useRunningForm({
    schema: rules.schema,
    open: () => openForm(baseOf(item)),
    ports: editPorts(item.id ?? 'saved', () => reload().then(baseOf), rules),
  });

  const { base, theirs } = form;
  return {
    ...form,
    theirChanges: theirs ? linesThatDiffer(base.values, theirs.values, describe(theirs.values)) : undefined,
    settleConflict(choice) {
      form.settleConflict(choice);
      // Two valid versions can merge into one that is not, such as with too many photos.
      if (choice === 'keptMine') void form.trigger();
    },
  };
}
