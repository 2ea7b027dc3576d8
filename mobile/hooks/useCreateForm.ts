import { writeApi, type CreateKind } from '@estate/contract';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { request } from '@/lib/api/http';
import { otherTabs } from '@/lib/device/other-tabs';
import { randomId } from '@/lib/device/random-id';
import { openForm, type Draft, type FormRules } from '@/lib/forms/form-state';
import { needsChecking, photoUrlsIn, prepareToSend } from '@/lib/forms/sending';
import { drafts } from '@/lib/stores/drafts.store';
import { copyOf, useRunningForm, type RunningForm } from './useRunningForm';

interface CreateFormOptions<Values extends FieldValues, Output> extends Pick<
  FormRules<NoInfer<Values>>,
  'withoutSent'
> {
  /** The contract's schema, or a transform of typed values that is piped into it. */
  schema: z.ZodType<Output, Values>;
  /** Read once, when the form opens. */
  blank: NoInfer<Values>;
  /** With a key, what is typed survives Back, a restart and a failed send. It must not change while the form is open. */
  draftKey?: string;
  /** Takes out of a restored draft whatever the form no longer offers, so that nothing unseen is sent. */
  restore?(values: NoInfer<Values>): NoInfer<Values>;
  /** What the route creates. Leave it out only where sending twice is harmless. */
  kind?: CreateKind;
  send(
    input: Output & { clientId: string },
    sending: { photoUrls: string[]; signal: AbortSignal },
  ): Promise<{ id: string } | void>;
}

/** A form for something new. See docs/forms.md. */
export function useCreateForm<Values extends FieldValues, Output>({
  schema,
  blank,
  draftKey,
  restore = (values) => values,
  kind,
  send,
  withoutSent,
}: CreateFormOptions<Values, Output>): RunningForm<Values, Output> {
  return useRunningForm({
    schema,
    draftKey,
    open() {
      const draft = draftKey ? (drafts.useAll.getState()[draftKey] as Draft<Values> | undefined) : undefined;
      return openForm(
        { values: copyOf(blank) },
        draft && { ...draft, values: copyOf(restore({ ...blank, ...draft.values })) },
      );
    },
    ports: {
      withoutSent,
      newClientId: randomId,
      prepare: async (values) => kind && prepareToSend(values),
      needsChecking: (failure) => kind !== undefined && needsChecking(failure),
      async send({ clientId, values }, _base, signal) {
        const stored = await otherTabs.takeTurn(clientId, () =>
          send({ ...schema.parse(values), clientId }, { photoUrls: photoUrlsIn(values), signal }),
        );
        return stored?.id ?? clientId;
      },
      async findOut({ clientId }) {
        // Asking would cancel a send that another tab still has under way.
        const id =
          kind && (await otherTabs.takeTurn(clientId, () => request(writeApi.settle, { kind, clientId }))).id;
        return id ? { is: 'stored', id } : { is: 'notStored' };
      },
    },
  });
}
