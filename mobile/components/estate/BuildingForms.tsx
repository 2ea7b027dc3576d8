import { structureApi, type Building, type Phase } from '@estate/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText, type Bound } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useStructureWrite } from '@/hooks/useStructure';
import { newBuildingsSchema } from '@/lib/estate/forms';
import { leaveEditor, RemoveButton } from './StructureEditor';

function PhaseChips<Values extends FieldValues>({
  phases,
  ...bound
}: Bound<Values> & { phases: Phase[] }): ReactNode {
  const { t } = useTranslation();
  if (phases.length === 0) return null;
  const choices = [
    { value: null, label: t('estate.noPhase') },
    ...phases.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FormChips label={t('estate.phase')} choices={choices} {...bound} />;
}

export function NewBuildingsForm({ phases }: { phases: Phase[] }): ReactNode {
  const { t } = useTranslation();
  const add = useStructureWrite(structureApi.addBuildings);
  const form = useDraftedForm({
    schema: newBuildingsSchema,
    defaults: { names: '', phaseId: null },
    draftKey: 'building:new',
  });
  return (
    <>
      <ScrollBody>
        <FormText
          control={form.control}
          name="names"
          label={t('estate.buildingNames')}
          hint={t('estate.buildingNamesHint')}
          multiline
          numberOfLines={6}
        />
        <PhaseChips control={form.control} name="phaseId" phases={phases} />
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t('common.save')}
        onPress={form.submit((values) => add.send(values).then(leaveEditor))}
      />
    </>
  );
}

export function BuildingForm({ building, phases }: { building: Building; phases: Phase[] }): ReactNode {
  const { t } = useTranslation();
  const { id, ...defaults } = building;
  const edit = useStructureWrite(structureApi.editBuilding);
  const form = useDraftedForm({
    schema: structureApi.editBuilding.input,
    defaults,
    draftKey: `building:${id}`,
  });
  return (
    <>
      <ScrollBody>
        <FormText control={form.control} name="name" label={t('estate.name')} />
        <PhaseChips control={form.control} name="phaseId" phases={phases} />
        <RemoveButton
          endpoint={structureApi.removeBuilding}
          item={building}
          label={t('estate.removeBuilding')}
        />
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t('common.save')}
        onPress={form.submit((values) => edit.send({ ...values, id }).then(leaveEditor))}
      />
    </>
  );
}
