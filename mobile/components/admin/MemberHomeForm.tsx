import { membershipApi, type AdminMembership, type Building } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { BuildingField, UnitField } from '@/components/join/ResidentFields';
import { goBack } from '@/components/layout/Headers';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { useStructure } from '@/hooks/useStructure';
import { request } from '@/lib/api/http';
import { joinSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';

const schema = joinSchema.pick({ buildingId: true, unit: true });

interface MemberHomeFormProps {
  member: AdminMembership;
  buildings: Building[];
}

export function MemberHomeForm({ member, buildings }: MemberHomeFormProps): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(membershipApi.edit);
  const structure = useStructure();
  const { id } = member;
  const form = useEditForm({
    schema,
    item: member,
    toValues: ({ buildingId, unit }) => ({ buildingId: buildingId ?? '', unit }),
    describe: ({ buildingId, unit }) => ({
      buildingId: [t('join.building'), buildings.find((building) => building.id === buildingId)?.name ?? ''],
      unit: [t('join.unit'), unit],
    }),
    reload: () => request(membershipApi.get, { id }).finally(structure.refetch),
    save: (changes, { signal }) => edit.send({ ...changes, id }, { signal }),
  });
  return (
    <>
      <FormBody form={form}>
        <AppText kind="title">{member.displayName}</AppText>
        <BuildingField control={form.control} name="buildingId" buildings={buildings} />
        <UnitField control={form.control} name="unit" />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={() => goBack('/admin/members')} />
    </>
  );
}
