import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormChips, FormText, type Bound } from '@/components/forms/Fields';
import { useTranslation } from '@/lib/i18n';

export function NameField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormText {...bound} label={t('join.name')} autoComplete="name" autoCapitalize="words" />;
}

export function BuildingField<Values extends FieldValues>({
  buildings,
  ...bound
}: Bound<Values> & { buildings: { id: string; name: string }[] }): ReactNode {
  const { t } = useTranslation();
  const choices = buildings
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label, undefined, { numeric: true }));
  return <FormChips {...bound} label={t('join.building')} choices={choices} />;
}

export function UnitField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormText {...bound} label={t('join.unit')} placeholder={t('join.unitPlaceholder')} />;
}
