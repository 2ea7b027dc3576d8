import { offerApi, parkingRequestApi, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactButton } from '@/components/shared/ContactButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { showToast } from '@/lib/utils/toast';

/** What an owner can do about someone's open request. */
export function RequestAnswer({
  request,
  compact,
}: {
  request: ParkingRequest;
  compact?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const accept = useWrite(offerApi.accept);
  const decline = useWrite(parkingRequestApi.decline);
  const { id, offerId, requester } = request;
  const look = { grow: true, compact };

  if (!offerId) {
    return (
      <Row>
        <ContactButton {...look} label={t('parking.contact')} about={{ memberIds: [requester.id] }} />
        <ActionButton
          {...look}
          label={t('parkingRequest.lend')}
          onPress={() => router.push(`/parking/lend/${id}`)}
        />
      </Row>
    );
  }
  return (
    <Row>
      <ActionButton
        {...look}
        look="outlined"
        label={t('parkingRequest.decline')}
        busy={decline.pending}
        onPress={() => decline.run({ id })}
      />
      <ActionButton
        {...look}
        label={t('parkingRequest.accept')}
        busy={accept.pending}
        onPress={() =>
          accept.run({ id: offerId, requestId: id }, () =>
            showToast(t('parkingRequest.accepted', { name: formatName(requester) })),
          )
        }
      />
    </Row>
  );
}
