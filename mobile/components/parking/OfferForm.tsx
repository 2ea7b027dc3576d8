import { links, offerApi, type Offer, type OwnSpot } from '@estate/contract';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { FormControl } from '@/hooks/useField';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useEstateNow, useResident } from '@/hooks/useMe';
import { offerFormSchema, offerValues, type OfferValues } from '@/lib/parking/forms';
import { wall } from '@/lib/time/wall-clock';
import { formatWeekday } from '@/lib/time/format';
import { SpotChooser } from './SpotFields';
import { FormWindow } from './WindowPicker';

function WeeklyFields({ control }: { control: FormControl<OfferValues> }): ReactNode {
  const { t } = useTranslation();
  const { start, end } = useWatch({ control, name: 'weekly' });
  return (
    <Column gap="md">
      <FormChips
        control={control}
        name="weekly.days"
        label={t('offerForm.days')}
        choices={[1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: formatWeekday(value) }))}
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
    </Column>
  );
}

/** `before` is an offer to continue. */
export function OfferForm({ spots, before }: { spots: OwnSpot[]; before?: Offer }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const create = useWrite(offerApi.create);
  const form = useDraftedForm({
    schema: offerFormSchema(estate),
    defaults: offerValues(spots, useEstateNow(), estate, before),
    draftKey: `offer:${before?.id}`,
  });
  const { control } = form;
  const [repeats, free, shared, from, to] = useWatch({
    control,
    name: ['repeats', 'free', 'shared', 'from', 'to'],
  });
  const suggestsSharing = !shared && wall(to).diff(wall(from), 'hour', true) > 24;

  const publish = form.submit(async (offer, clientId) =>
    router.replace(links.offer((await create.send({ ...offer, clientId })).id)),
  );

  return (
    <>
      <ScrollBody>
        <SpotChooser control={control} spots={spots} />
        <Section title={t('offerForm.when')}>
          <Segments
            value={repeats}
            onChange={(value) => form.setValue('repeats', value)}
            choices={[
              { value: false, label: t('offerForm.once') },
              { value: true, label: t('offerForm.weekly') },
            ]}
          />
          {repeats ? <WeeklyFields control={control} /> : <FormWindow control={control} />}
        </Section>
        {!repeats && (
          <FormToggle
            control={control}
            name="shared"
            label={t('offerForm.shared')}
            suggested={suggestsSharing}
            hint={t(suggestsSharing ? 'offerForm.sharedSuggested' : 'offerForm.sharedHint')}
          />
        )}
        <FormToggle
          control={control}
          name="instant"
          label={t('offerForm.instant')}
          hint={t('offerForm.instantHint')}
        />
        <FormChips
          control={control}
          name="free"
          label={t('offerForm.cost')}
          choices={[
            { value: true, label: t('common.free') },
            { value: false, label: t('offerForm.paid') },
          ]}
        />
        {!free && (
          <FormText
            control={control}
            name="pricePerDayMinor"
            label={t('offerForm.price', { currency: estate.currency })}
            hint={t('offer.paidHint')}
            inputMode="decimal"
          />
        )}
        <Fact icon={EyeOff} color="faint" text={t('offerForm.privacy')} />
      </ScrollBody>
      <SubmitBar form={form} label={t('offerForm.action')} onPress={publish} />
    </>
  );
}
