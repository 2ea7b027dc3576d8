import { dequal } from 'dequal';
import type { z } from 'zod';
import { randomId } from '@/lib/device/random-id';
import type { FormPorts } from './form-runner';
import { changedFields, type Base } from './form-state';
import { mergeEdits } from './merging';
import { needsChecking, photoUrlsIn, prepareToSend } from './sending';

export interface EditRules<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** Fields that change as one and are never merged, named as the form or the request names them. */
  together?: NoInfer<keyof Values | keyof Output>[];
  /** `photoUrls` is undefined unless they changed. */
  save(
    changes: Partial<Output> & { version: number | undefined },
    sending: { photoUrls: string[] | undefined; signal: AbortSignal },
  ): Promise<unknown>;
}

/** How an edit of the item `id` is sent, and how it learns from the stored item what became of a send. */
export function editPorts<Values extends object, Output extends object>(
  id: string,
  fetchStored: () => Promise<Base<Values>>,
  { schema, together, save }: EditRules<Values, Output>,
): FormPorts<Values> {
  function changesFrom(before: Values, after: Values): { fields: Partial<Output>; photoUrls?: string[] } {
    // Stored values can be invalid by now, such as a time that has passed. Then every field counts as changed.
    const was = schema.safeParse(before).data ?? ({} as Output);
    const photoUrls = photoUrlsIn(after);
    return {
      fields: changedFields(was, schema.parse(after), together as (keyof Output)[] | undefined),
      photoUrls: dequal(photoUrls, photoUrlsIn(before)) ? undefined : photoUrls,
    };
  }

  function changedNames(before: Values, after: Values): string[] {
    const { fields, photoUrls } = changesFrom(before, after);
    return Object.keys(photoUrls ? { ...fields, photoUrls } : fields);
  }

  return {
    merge: (versions) => mergeEdits(versions, together as (keyof Values)[] | undefined),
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
      const theirs = await fetchStored();
      if (theirs.version === base.version) return { is: 'notStored' };
      const differing = changedNames(theirs.values, values);
      if (changedNames(base.values, values).some((name) => differing.includes(name)))
        return { is: 'overtaken', theirs };
      // If someone else has changed it too, the form keeps its old version, so that a next save shows that first.
      return { is: 'stored', id, item: differing.length > 0 ? { values, version: base.version } : theirs };
    },
  };
}
