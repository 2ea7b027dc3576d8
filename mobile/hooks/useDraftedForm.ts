import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiFailure, hasCode } from '@/lib/api/http';
import { randomId } from '@/lib/device/random-id';
import { haptics } from '@/lib/device/haptics';
import { formatFailure, formatFieldProblem, formatIssue } from '@/lib/i18n/failures';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { dropDraft, saveDraft, useDrafts } from '@/lib/stores/drafts.store';

interface FormOptions<Values extends FieldValues, Output> {
  /** The contract's schema, or a transform of typed values that is piped into it. */
  schema: z.ZodType<Output, Values>;
  defaults: Values;
  /** With a key, what is typed survives Back, a restart and a failed send. */
  draftKey?: string;
  /**
   * A send that seemed to fail may have been stored. Any change then makes a new item, unless this says that
   * it is still the same one, whose sender must then bring the stored item up to date. Pass a constant.
   */
  isSameItem?(before: NoInfer<Values>, after: NoInfer<Values>): boolean;
}

export interface DraftedForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Makes the handler of the submit button. The draft is dropped once `save` succeeds. */
  submit(save: (output: Output, clientId: string) => Promise<unknown>): () => Promise<void>;
  /** Drops the draft, and goes back to the defaults. */
  startOver(): void;
  /** A submit is under way. */
  busy: boolean;
  /** Why the last submit failed, in words. */
  failure: string | null;
}

export function useDraftedForm<Values extends FieldValues, Output>({
  schema,
  defaults,
  draftKey,
  isSameItem,
}: FormOptions<Values, Output>): DraftedForm<Values, Output> {
  const { t } = useTranslation();
  const [stored] = useState(() => (draftKey ? useDrafts.getState()[draftKey] : undefined));
  const clientId = useRef(randomId());
  const submitting = useRef(false);
  const [busy, setBusy] = useState(false);
  const touched = useRef(stored !== undefined);
  const [failure, setFailure] = useState<{ words: string; wasOffline: boolean } | null>(null);
  const isBackOnline = useConnection((connection) => Boolean(failure?.wasOffline) && !isOffline(connection));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: formatIssue }),
    defaultValues: { ...defaults, ...(stored?.values as object) } as DefaultValues<Values>,
  });

  const { subscribe, reset, getValues } = form;

  // A form often opens on a cached copy. Until something is typed, it follows the fresh one.
  const defaultsJson = JSON.stringify(defaults);
  const followedJson = useRef(defaultsJson);
  useEffect(() => {
    if (!touched.current && followedJson.current !== defaultsJson) reset(JSON.parse(defaultsJson) as Values);
    followedJson.current = defaultsJson;
  }, [defaultsJson, reset]);

  useEffect(() => {
    let before = { ...getValues() };
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        if (!name) return;
        if (!isSameItem?.(before, values)) clientId.current = randomId();
        before = { ...values };
        touched.current = true;
        setFailure(null);
        if (draftKey) saveDraft(draftKey, { values, attempt: null });
      },
    });
  }, [subscribe, getValues, draftKey, isSameItem]);

  function forgetDraft(): void {
    if (draftKey) dropDraft(draftKey);
    clientId.current = randomId();
  }

  function fail(words: string, wasOffline = false): void {
    haptics.failure();
    setFailure({ words, wasOffline });
  }

  async function attempt(save: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    try {
      await save();
      forgetDraft();
    } catch (error) {
      // What an earlier try stored has been deleted since, so the next try starts afresh.
      if (hasCode(error, 'not_found')) clientId.current = randomId();
      const { problems = {} } = error instanceof ApiFailure ? error.details : {};
      for (const [name, problem] of Object.entries(problems))
        form.setError(name as Path<Values>, { message: formatFieldProblem(problem) });
      fail(formatFailure(error), hasCode(error, 'offline'));
    }
  }

  return {
    ...form,
    busy,
    // Nothing is sent by itself, so the note stays and says what is left to do.
    failure: isBackOnline ? t('common.backOnline') : (failure?.words ?? null),
    startOver() {
      reset(defaults);
      touched.current = false;
      forgetDraft();
    },
    submit: (save) => async () => {
      if (submitting.current) return;
      submitting.current = true;
      setBusy(true);
      await form.handleSubmit(
        (output) => attempt(() => save(output, clientId.current)),
        () => fail(t('common.checkFields')),
      )();
      submitting.current = false;
      setBusy(false);
    },
  };
}
