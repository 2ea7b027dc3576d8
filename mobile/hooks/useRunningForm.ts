import { zodResolver } from '@hookform/resolvers/zod';
import { dequal } from 'dequal';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiFailure, hasCode } from '@/lib/api/http';
import { haptics } from '@/lib/device/haptics';
import type { FieldLine } from '@/lib/forms/differences';
import { FormRunner, type FormPorts } from '@/lib/forms/form-runner';
import { hasChanges, isBusy, type FormState, type Phase } from '@/lib/forms/form-state';
import { findOpenForm, showForm } from '@/lib/forms/open-forms';
import { useTranslation } from '@/lib/i18n';
import { Declined, formatFailure, formatFieldProblem, formatIssue } from '@/lib/i18n/failures';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { unshownError } from './useField';

/** What the shared parts of a form show and do, whatever its values are. */
export interface FormStatus extends Pick<FormState<object>, 'notice' | 'savedId'> {
  phase: Phase;
  busy: boolean;
  hasChanges: boolean;
  /** Leaving keeps what is typed, so it needs no question. */
  keepsDraft: boolean;
  /** Why the last submit failed, in words. */
  failure: string | null;
  /** In a conflict: what someone else has stored, where it differs from what the form opened on. */
  theirChanges?: FieldLine[];
  submit(): Promise<void>;
  cancel(): Promise<void>;
  discard(): Promise<void>;
  settleConflict(choice: 'keptMine' | 'tookTheirs'): void;
}

export type RunningForm<Values extends FieldValues, Output> = FormStatus &
  Pick<
    UseFormReturn<Values, unknown, Output>,
    'control' | 'getValues' | 'setValue' | 'setError' | 'trigger'
  > &
  Pick<FormState<Values>, 'base' | 'theirs'>;

/** Drafts are stored as JSON, and react-hook-form changes its own objects in place. */
export const copyOf = <Values>(values: Values): Values => JSON.parse(JSON.stringify(values)) as Values;

interface RunningFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  draftKey?: string;
  open(): FormState<Values>;
  ports: FormPorts<Values>;
}

/** Binds react-hook-form to a form's state machine. Screens use `useCreateForm` or `useEditForm`. */
export function useRunningForm<Values extends FieldValues, Output>({
  schema,
  draftKey,
  open,
  ports,
}: RunningFormOptions<Values, Output>): RunningForm<Values, Output> {
  const { t } = useTranslation();
  const [reopen] = useState(() => open);
  const [runner] = useState(
    () => (draftKey && findOpenForm<Values>(draftKey)) || new FormRunner(open(), ports),
  );
  const [defaultValues] = useState(() => copyOf(runner.state.values) as DefaultValues<Values>);
  const { control, getValues, getFieldState, setValue, setError, trigger, reset, subscribe, handleSubmit } =
    useForm<Values, unknown, Output>({
      resolver: zodResolver(schema, { error: formatIssue }),
      defaultValues,
    });
  const [invalid, setInvalid] = useState<string | null>(null);
  // Not the values, so that a keystroke renders only its own field.
  const { failure, ...state } = useStore(
    runner.store,
    useShallow(({ values: _values, attempt: _attempt, ...rest }) => ({
      ...rest,
      hasChanges: hasChanges(runner.state),
    })),
  );
  const isBackOnline = useConnection((connection) => hasCode(failure, 'offline') && !isOffline(connection));

  useEffect(() => runner.connect(ports));

  useEffect(() => {
    const showValues = (): void => {
      if (!dequal(copyOf(getValues()), runner.state.values)) reset(copyOf(runner.state.values));
    };
    const stops = [
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name) return;
          setInvalid(null);
          // The library checks a field again only after a submit, which a form's first step never has.
          if (getFieldState(name as Path<Values>).invalid) void trigger(name as Path<Values>);
          runner.dispatch({ type: 'typed', values: copyOf(values) });
          showValues();
        },
      }),
      runner.store.subscribe((now, before) => now.values !== before.values && showValues()),
      showForm(runner, draftKey, reopen),
    ];
    showValues();
    return () => stops.forEach((stop) => stop());
  }, [runner, draftKey, reopen, subscribe, getValues, getFieldState, trigger, reset]);

  useEffect(() => {
    if (failure && !(failure instanceof Declined)) haptics.failure();
    const { problems = {} } = failure instanceof ApiFailure ? failure.details : {};
    for (const [name, problem] of Object.entries(problems))
      setError(name as Path<Values>, { message: formatFieldProblem(problem) });
  }, [failure, setError]);

  function describeFailure(): string | null {
    if (invalid) return invalid;
    if (!failure || failure instanceof Declined || isBusy(state.phase)) return null;
    // Nothing is sent by itself, so the note stays and says what is left to do.
    return isBackOnline ? t('common.backOnline') : formatFailure(failure);
  }

  return {
    ...state,
    control,
    getValues,
    setValue,
    setError,
    trigger,
    busy: isBusy(state.phase),
    keepsDraft: draftKey !== undefined,
    failure: describeFailure(),
    submit: () =>
      handleSubmit(
        () => {
          setInvalid(null);
          return runner.submit();
        },
        (errors) => {
          haptics.failure();
          setInvalid(unshownError(control, errors) ?? t('common.checkFields'));
        },
      )(),
    cancel: () => runner.cancel(),
    discard() {
      setInvalid(null);
      return runner.discard();
    },
    settleConflict: (type) => runner.dispatch({ type }),
  };
}
