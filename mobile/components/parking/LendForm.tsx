import { links, parkingRequestApi, type OwnSpot, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { PersonLine } from '@/components/shared/PersonLine';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { firstSpotChoice, lendFormSchema } from '@/lib/parking/forms';
import { formatWindow } from '@/lib/time/format';
import { SpotChooser } from './SpotFields';

export function LendForm({ request, spots }: { request: ParkingRequest; spots: OwnSpot[] }): ReactNode {
  const { t } = useTranslation();
  const lend = useWrite(parkingRequestApi.lend);
  const form = useDraftedForm({
    schema: lendFormSchema,
    defaults: firstSpotChoice(spots),
    draftKey: `lend:${request.id}`,
  });
  const submit = form.submit(async (spot, clientId) =>
    router.replace(links.loan((await lend.send({ ...spot, id: request.id, clientId })).id)),
  );
  return (
    <>
      <ScrollBody>
        <Card>
          <Row>
            <PersonLine person={request.requester} />
          </Row>
          <AppText kind="strong">{formatWindow(request)}</AppText>
        </Card>
        <SpotChooser control={form.control} spots={spots} />
        <AppText kind="fact" color="faint">
          {t('parkingRequest.lendHint')}
        </AppText>
      </ScrollBody>
      <SubmitBar form={form} label={t('parkingRequest.lend')} onPress={submit} />
    </>
  );
}
