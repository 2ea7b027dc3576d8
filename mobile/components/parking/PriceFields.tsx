import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips, FormText } from '@/components/forms/Fields';
import type { FormControl } from '@/hooks/useField';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import type { PriceValues } from '@/lib/parking/price-field';

export function PriceFields<Values extends PriceValues>(props: {
  control: FormControl<Values>;
  hint: string;
}): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const control = props.control as unknown as FormControl<PriceValues>;
  const isFree = useWatch({ control, name: 'free' });
  const choices = [
    { value: true, label: t('common.free') },
    { value: false, label: t('offerForm.paid') },
  ];
  return (
    <>
      <FormChips control={control} name="free" label={t('offerForm.cost')} choices={choices} />
      {!isFree && (
        <FormText
          control={control}
          name="pricePerDayMinor"
          label={t('offerForm.price', { currency: estate.currency })}
          hint={props.hint}
          inputMode="decimal"
        />
      )}
    </>
  );
}
