import { links, offerApi, type Offer } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { TermsFields } from '@/components/parking/TermsFields';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { useResident } from '@/hooks/useMe';
import { useOffer } from '@/hooks/useParking';
import { request } from '@/lib/api/http';
import { withAgreement } from '@/lib/forms/agreement';
import { useTranslation } from '@/lib/i18n';
import { describeTerms, offerEditSchema, termsValues } from '@/lib/parking/offer-form';

function EditOffer({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const edit = useWrite(offerApi.edit);
  const { id } = offer;
  const question = { title: t('offer.editTitle'), action: t('common.save') };
  const form = useEditForm({
    schema: offerEditSchema(estate),
    item: offer,
    toValues: (stored) => termsValues(stored, estate),
    together: ['free', 'pricePerDayMinor'],
    describe: (values) => describeTerms(values, estate),
    reload: () => request(offerApi.get, { id }),
    save: (changes, sending) =>
      withAgreement(question, (agreement) => edit.send({ ...changes, agreement, id }, sending)),
  });
  return (
    <>
      <FormBody form={form}>
        <TermsFields control={form.control} isStored />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={() => goBack(links.offer(id))} />
    </>
  );
}

export default function EditOfferRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('offer.edit')} list={links.offer(id)}>
      <LoadedForEditing query={useOffer(id)}>{(offer) => <EditOffer offer={offer} />}</LoadedForEditing>
    </StackScreen>
  );
}
