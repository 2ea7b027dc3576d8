import { links, parkingRequestApi, type OwnSpot, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useClock } from '@/hooks/useClock';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { lendFormSchema, priceValues } from '@/lib/parking/price-field';
import { restoreSpotChoice, spotChoice } from '@/lib/parking/spot-form';
import { formatWindow } from '@/lib/time/format';
import { PriceFields } from './PriceFields';
import { SpotChooser } from './SpotFields';

export function LendForm({ request, spots }: { request: ParkingRequest; spots: OwnSpot[] }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { estate } = useResident();
  const lend = useWrite(parkingRequestApi.lend);
  const propose = useWrite(parkingRequestApi.propose);
  const { id, requester } = request;
  const form = useCreateForm({
    kind: 'loan',
    schema: lendFormSchema(estate),
    blank: { ...spotChoice(spots[0]), ...priceValues(null, estate) },
    draftKey: `lend:${id}`,
    restore: (values) => restoreSpotChoice(values, spots),
    send: ({ pricePerDayMinor, ...spot }, sending) =>
      pricePerDayMinor
        ? propose.send({ ...spot, pricePerDayMinor, id }, sending)
        : lend.send({ ...spot, id }, sending),
  });
  const isFree = useWatch({ control: form.control, name: 'free' });

  return (
    <>
      <FormBody form={form}>
        <Card>
          <Row>
            <PersonLine person={requester} />
          </Row>
          <AppText kind="strong">{formatWindow(request)}</AppText>
          {request.note ? <AppText color="second">{request.note}</AppText> : null}
        </Card>
        <SpotChooser control={form.control} spots={spots} />
        <PriceFields
          control={form.control}
          hint={t('parkingRequest.proposeHint', { name: formatName(requester) })}
        />
      </FormBody>
      <FormBar
        form={form}
        label={t(isFree ? 'parkingRequest.lend' : 'parkingRequest.propose')}
        onSaved={(savedId) => router.replace(isFree ? links.loan(savedId) : links.parkingRequest(id))}
      />
    </>
  );
}
