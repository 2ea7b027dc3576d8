import { buildingFields, structureApi, type Building, type Phase } from '@estate/contract';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormChips, FormText, type Bound } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEditForm } from '@/hooks/useEditForm';
import { fetchPart, usePhases, useStructure } from '@/hooks/useStructure';
import { phaseNameOf } from '@/lib/estate/format';
import { newBuildingsSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { BuildingNamesField } from './BuildingNamesField';
import { leaveEditor, RemoveButton } from './StructureEditor';

const offers = (phases: Phase[], phaseId: string | null): boolean =>
  phaseId === null || phases.some(({ id }) => id === phaseId);

/** If another admin removes the chosen phase, it says so and waits for another choice. */
function PhaseChips<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  const phases = usePhases();
  const isGone = !offers(phases, useWatch(bound));
  if (phases.length === 0 && !isGone) return null;
  const choices = [
    { value: null, label: t('estate.noPhase') },
    ...phases.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormChips
      label={t('estate.phase')}
      choices={choices}
      {...bound}
      {...(isGone && { error: t('problems.phase_gone') })}
    />
  );
}

export function NewBuildingsForm(): ReactNode {
  const { t } = useTranslation();
  const phases = usePhases();
  const add = useWrite(structureApi.addBuildings);
  const form = useCreateForm({
    schema: newBuildingsSchema,
    blank: { names: '', phaseId: null },
    draftKey: 'building:new',
    restore: (values) => (offers(phases, values.phaseId) ? values : { ...values, phaseId: null }),
    kind: 'buildings',
    send: async (list, sending) => void (await add.send(list, sending)),
  });
  return (
    <>
      <FormBody form={form}>
        <BuildingNamesField
          control={form.control}
          name="names"
          label={t('estate.buildingNames')}
          hint={t('estate.buildingNamesHint')}
        />
        <PhaseChips control={form.control} name="phaseId" />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}

export function BuildingForm({ building }: { building: Building }): ReactNode {
  const { t } = useTranslation();
  const phases = usePhases();
  const structure = useStructure();
  const edit = useWrite(structureApi.patchBuilding);
  const { id } = building;
  const form = useEditForm({
    schema: buildingFields,
    item: building,
    toValues: ({ name, phaseId }) => ({ name, phaseId }),
    describe: (values) => ({
      name: [t('estate.name'), values.name],
      phaseId: [t('estate.phase'), phaseNameOf(values, phases) ?? t('estate.noPhase')],
    }),
    reload: () => fetchPart(({ buildings }) => buildings, id).finally(structure.refetch),
    save: (changes, sending) => edit.send({ ...changes, id }, sending),
  });
  return (
    <>
      <FormBody form={form}>
        <FormText control={form.control} name="name" label={t('estate.name')} />
        <PhaseChips control={form.control} name="phaseId" />
        <RemoveButton
          form={form}
          endpoint={structureApi.removeBuilding}
          item={building}
          label={t('estate.removeBuilding')}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}
