import { links, offerApi, type Offer, type OwnSpot } from '@estate/contract';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { Fact } from '@/components/ui/Fact';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEstateNow, useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { offerFormSchema, offerValues } from '@/lib/parking/offer-form';
import { restoreSpotChoice } from '@/lib/parking/spot-form';
import { SpotChooser } from './SpotFields';
import { TermsFields } from './TermsFields';

interface OfferFormProps {
  spots: OwnSpot[];
  /** The spot to start with. */
  spotId?: string;
  /** An offer that is over, and is being made again. */
  before?: Offer;
}

export function OfferForm({ spots, spotId, before }: OfferFormProps): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const create = useWrite(offerApi.create);
  const choices = spots.filter(({ id }) => !spotId || id === spotId);
  const form = useCreateForm({
    kind: 'offer',
    schema: offerFormSchema(estate),
    blank: restoreSpotChoice(offerValues(choices, useEstateNow(), estate, before), spots),
    draftKey: `offer:${before?.id ?? spotId ?? 'new'}`,
    restore: (values) => restoreSpotChoice(values, spots),
    send: create.send,
  });
  return (
    <>
      <FormBody form={form}>
        <SpotChooser control={form.control} spots={spots} />
        <TermsFields control={form.control} />
        <Fact icon={EyeOff} color="faint" text={t('offerForm.privacy')} />
      </FormBody>
      <FormBar form={form} label={t('offerForm.action')} onSaved={(id) => router.replace(links.offer(id))} />
    </>
  );
}
