import { membershipApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChips } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StepHeading } from '@/components/layout/StepHeading';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useMe } from '@/hooks/useMe';
import { joinSchema } from '@/lib/estate/forms';
import type { FoundEstate } from './FindEstate';
import { NameField, UnitField } from './ResidentFields';

export function JoinForm({ estate: { code, estateName, buildings } }: { estate: FoundEstate }): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  const join = useWrite(membershipApi.join, { refreshes: ['me'] });
  const form = useDraftedForm({
    schema: joinSchema,
    defaults: {
      code,
      displayName,
      unit: '',
      buildingId: buildings.length === 1 ? (buildings[0]?.id ?? '') : '',
    },
    draftKey: `join:${code}`,
  });
  const { control } = form;

  return (
    <>
      <ScrollBody>
        <StepHeading step={2} steps={2} title={estateName} body={t('join.detailsBody')} />
        <NameField control={control} name="displayName" />
        <FormChips
          control={control}
          name="buildingId"
          label={t('join.building')}
          choices={buildings
            .map(({ id, name }) => ({ value: id, label: name }))
            .sort((a, b) => a.label.localeCompare(b.label, undefined, { numeric: true }))}
        />
        <UnitField control={control} name="unit" />
      </ScrollBody>
      <SubmitBar form={form} label={t('join.ask')} onPress={form.submit((input) => join.send(input))} />
    </>
  );
}
