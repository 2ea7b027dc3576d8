import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormChips, FormTime, FormToggle } from '@/components/forms/Fields';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { FormControl } from '@/hooks/useField';
import { useTranslation } from '@/lib/i18n';
import { isLongerThanADay, type TermsValues } from '@/lib/parking/offer-form';
import { formatWeekday, weekdaysInOrder } from '@/lib/time/format';
import { PriceFields } from './PriceFields';
import { FormWindow } from './WindowPicker';

type Control = FormControl<TermsValues>;

function WeeklyFields({ control }: { control: Control }): ReactNode {
  const { t } = useTranslation();
  const { start, end } = useWatch({ control, name: 'weekly' });
  return (
    <Column gap="md">
      <FormChips
        control={control}
        name="weekly.days"
        label={t('offerForm.days')}
        choices={weekdaysInOrder().map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <Row wrap align="flex-start">
        <FormTime grow control={control} name="weekly.start" mode="time" label={t('time.from')} />
        <FormTime
          grow
          control={control}
          name="weekly.end"
          mode="time"
          label={t('time.until')}
          hint={end <= start ? t('offerForm.overnight') : undefined}
        />
      </Row>
      <Row wrap align="flex-start">
        <FormTime grow control={control} name="firstDay" mode="date" label={t('offerForm.firstDay')} />
        <FormTime grow control={control} name="lastDay" mode="date" label={t('offerForm.lastDay')} />
      </Row>
      <FormToggle
        control={control}
        name="renews"
        label={t('offerForm.renews')}
        hint={t('offerForm.renewsHint')}
      />
    </Column>
  );
}

function WhoBorrows({ control }: { control: Control }): ReactNode {
  const { t } = useTranslation();
  const [from, to, several] = useWatch({ control, name: ['from', 'to', 'severalNeighbours'] });
  if (!isLongerThanADay({ from, to }))
    return (
      <FormToggle
        control={control}
        name="shared"
        label={t('offerForm.shared')}
        hint={t('offerForm.sharedHint')}
      />
    );
  return (
    <FormChips
      control={control}
      name="severalNeighbours"
      label={t('offerForm.whoBorrows')}
      hint={t(several ? 'offerForm.severalHint' : 'offerForm.oneHint')}
      choices={[
        { value: true, label: t('offerForm.several') },
        { value: false, label: t('offerForm.one') },
      ]}
    />
  );
}

/** An offer's time and terms. A stored offer cannot change between once and weekly. */
export function TermsFields<Values extends TermsValues>({
  isStored = false,
  ...props
}: {
  control: FormControl<Values>;
  isStored?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const control = props.control as unknown as Control;
  const repeats = useController({ control, name: 'repeats' }).field;
  const kinds = [
    { value: false, label: t('offerForm.once') },
    { value: true, label: t('offerForm.weekly') },
  ];
  return (
    <>
      <Section title={t('offerForm.when')}>
        {!isStored && <Segments value={repeats.value} onChange={repeats.onChange} choices={kinds} />}
        {repeats.value ? (
          <WeeklyFields control={control} />
        ) : (
          <FormWindow control={control} shortcuts={isStored ? null : undefined} />
        )}
      </Section>
      {!repeats.value && <WhoBorrows control={control} />}
      <FormToggle
        control={control}
        name="instant"
        label={t('offerForm.instant')}
        hint={t('offerForm.instantHint')}
      />
      <PriceFields control={control} hint={t(isStored ? 'offerForm.keepsPrice' : 'offer.paidHint')} />
    </>
  );
}
