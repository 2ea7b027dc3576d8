import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, type Bound } from '@/components/forms/Fields';

export function NameField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormText {...bound} label={t('join.name')} autoComplete="name" autoCapitalize="words" />;
}

export function UnitField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormText {...bound} label={t('join.unit')} placeholder={t('join.unitPlaceholder')} />;
}
