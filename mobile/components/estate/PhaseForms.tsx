import { phaseFields, structureApi, type Phase } from '@estate/contract';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEditForm } from '@/hooks/useEditForm';
import type { FormControl } from '@/hooks/useField';
import { fetchPart } from '@/hooks/useStructure';
import { useTranslation } from '@/lib/i18n';
import { leaveEditor, RemoveButton } from './StructureEditor';

function PhaseFields({ control }: { control: FormControl<z.input<typeof phaseFields>> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormText control={control} name="name" label={t('estate.name')} hint={t('estate.phaseHint')} />
      <FormText control={control} name="description" label={t('estate.description')} multiline />
    </>
  );
}

export function NewPhaseForm(): ReactNode {
  const { t } = useTranslation();
  const form = useCreateForm({
    schema: phaseFields,
    blank: { name: '', description: '' },
    draftKey: 'phase:new',
    kind: 'phase',
    send: useWrite(structureApi.addPhase).send,
  });
  return (
    <>
      <FormBody form={form}>
        <PhaseFields control={form.control} />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}

export function PhaseForm({ phase }: { phase: Phase }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(structureApi.patchPhase);
  const { id } = phase;
  const form = useEditForm({
    schema: phaseFields,
    item: phase,
    toValues: ({ name, description }) => ({ name, description }),
    describe: ({ name, description }) => ({
      name: [t('estate.name'), name],
      description: [t('estate.description'), description],
    }),
    reload: () => fetchPart(({ phases }) => phases, id),
    save: (changes, sending) => edit.send({ ...changes, id }, sending),
  });
  return (
    <>
      <FormBody form={form}>
        <PhaseFields control={form.control} />
        <RemoveButton
          form={form}
          endpoint={structureApi.removePhase}
          item={phase}
          label={t('estate.removePhase')}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}
