import { useEffect } from 'react';
import {
  useController,
  type Control,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseControllerReturn,
} from 'react-hook-form';

/** Any form with these values, whatever it turns them into. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type FormControl<Values extends FieldValues> = Control<Values, unknown, any>;

const fieldsOnScreen = new WeakMap<object, Set<string>>();

/** For a field that shows its own error. Any other error is shown beside the form's button. */
export function useField<Values extends FieldValues, Name extends Path<Values>>(
  control: FormControl<Values>,
  name: Name,
): { field: UseControllerReturn<Values, Name>['field']; error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    const names = fieldsOnScreen.get(control) ?? new Set();
    fieldsOnScreen.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);
  return { field, error: fieldState.error?.message };
}

/** The first error that no field on screen shows. */
export function unshownError(control: object, errors: FieldErrors, prefix = ''): string | undefined {
  for (const [key, error] of Object.entries(errors)) {
    const name = prefix + key;
    if (!error) continue;
    const { message } = error;
    if (typeof message === 'string' && fieldsOnScreen.get(control)?.has(name)) continue;
    const unshown =
      typeof message === 'string' ? message : unshownError(control, error as FieldErrors, `${name}.`);
    if (unshown) return unshown;
  }
  return undefined;
}
