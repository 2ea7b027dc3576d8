import { membershipApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { StepHeading } from '@/components/layout/StepHeading';
import { useResource, useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useMe } from '@/hooks/useMe';
import { checkSoon } from '@/lib/api/query-client';
import { joinSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import type { FoundEstate } from './FindEstate';
import { BuildingField, NameField, UnitField } from './ResidentFields';
import { SignedInAs } from './SignedInAs';

export function JoinForm({ estate: { code, ...found } }: { estate: FoundEstate }): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  // No event reaches someone outside the estate, so the buildings are fetched again after each try.
  const { estateName, buildings } =
    useResource(membershipApi.lookUpCode, { code }, { transient: true, staleTime: 0 }).data ?? found;
  const join = useWrite(membershipApi.join);
  const onlyId = found.buildings.length === 1 ? (found.buildings[0]?.id ?? '') : '';
  const form = useCreateForm({
    kind: 'membership',
    schema: joinSchema,
    blank: { code, displayName, unit: '', buildingId: onlyId },
    draftKey: `join:${code}`,
    restore: (draft) =>
      found.buildings.some(({ id }) => id === draft.buildingId) ? draft : { ...draft, buildingId: onlyId },
    send: join.send,
  });
  const { control } = form;

  return (
    <>
      <FormBody form={form}>
        <StepHeading step={2} steps={2} title={estateName} body={t('join.detailsBody')} />
        <NameField control={control} name="displayName" />
        <BuildingField control={control} name="buildingId" buildings={buildings} />
        <UnitField control={control} name="unit" />
        <SignedInAs />
      </FormBody>
      <FormBar form={form} label={t('join.ask')} onSaved={() => checkSoon()} />
    </>
  );
}
