import { structureApi, type Phase } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useStructureWrite } from '@/hooks/useStructure';
import { leaveEditor, RemoveButton } from './StructureEditor';

export function PhaseForm({ phase }: { phase?: Phase }): ReactNode {
  const { t } = useTranslation();
  const add = useStructureWrite(structureApi.addPhase);
  const edit = useStructureWrite(structureApi.editPhase);
  const form = useDraftedForm({
    schema: structureApi.editPhase.input,
    defaults: { name: phase?.name ?? '', description: phase?.description ?? '' },
    draftKey: `phase:${phase?.id ?? 'new'}`,
  });

  const save = form.submit((values) =>
    (phase ? edit.send({ ...values, id: phase.id }) : add.send(values)).then(leaveEditor),
  );

  return (
    <>
      <ScrollBody>
        <FormText control={form.control} name="name" label={t('estate.name')} hint={t('estate.phaseHint')} />
        <FormText control={form.control} name="description" label={t('estate.description')} multiline />
        {phase && (
          <RemoveButton endpoint={structureApi.removePhase} item={phase} label={t('estate.removePhase')} />
        )}
      </ScrollBody>
      <SubmitBar form={form} label={t('common.save')} onPress={save} />
    </>
  );
}
