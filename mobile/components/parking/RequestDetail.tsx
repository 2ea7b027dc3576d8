import { links, parkingRequestApi, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButton } from '@/components/shared/ContactButton';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useResident } from '@/hooks/useMe';
import { formatRequestTarget } from '@/lib/parking/format';
import { isAhead } from '@/lib/time/wall-clock';
import { formatWindow } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';
import { Alternatives } from './Alternatives';
import { RequestAnswer } from './RequestAnswer';

const ACCENTS = {
  open: 'info',
  fulfilled: 'success',
  withdrawn: undefined,
  declined: 'warning',
  expired: undefined,
} as const;

export function RequestDetail({ request }: { request: ParkingRequest }): ReactNode {
  const { t } = useTranslation();
  const { user, isAdmin } = useResident();
  const withdraw = useWrite(parkingRequestApi.withdraw);
  const { id, status, owner, requester, offerId, loanId, gone } = request;
  const isMine = requester.id === user.id;
  const isOpen = status === 'open';
  const needsAnother = isMine && isAhead(request.to) && (status === 'declined' || gone || (isOpen && !owner));

  async function askAndWithdraw(): Promise<void> {
    if (
      await confirm({
        title: t('parkingRequest.withdrawTitle'),
        action: t('offer.withdraw'),
        destructive: true,
      })
    )
      await withdraw.run({ id });
  }

  return (
    <>
      <ScrollBody>
        <Card>
          <Row>
            <PersonLine person={requester} details={[formatRequestTarget(request)]} />
            <Tag label={t(`parkingRequest.statuses.${status}`)} accent={ACCENTS[status]} />
          </Row>
          <AppText kind="lead">{formatWindow(request)}</AppText>
          {request.note ? <AppText color="second">{request.note}</AppText> : null}
          {owner && offerId && (
            <ContactButton
              compact
              label={t('parking.contact')}
              about={{ memberIds: [isMine ? owner.id : requester.id], parkingOfferId: offerId }}
            />
          )}
        </Card>
        {gone && <Callout accent="warning" text={t('parkingRequest.goneHint')} />}
        {isMine && isOpen && !gone && (
          <Callout
            text={
              owner
                ? t('parkingRequest.waitingFor', { name: owner.displayName })
                : t('parkingRequest.waitingForAnyone')
            }
          />
        )}
        {needsAnother && (
          <Alternatives window={request} exceptLabel={request.spotLabel} offersToAsk={owner !== null} />
        )}
        {isOpen && (isMine || (isAdmin && !owner)) && (
          <ActionButton
            compact
            look="danger"
            label={t('parkingRequest.withdraw')}
            busy={withdraw.pending}
            onPress={askAndWithdraw}
          />
        )}
      </ScrollBody>
      {isOpen && !isMine && (
        <StickyBar>
          <RequestAnswer request={request} />
        </StickyBar>
      )}
      {loanId && (
        <StickyBar>
          <ActionButton
            label={t('parkingRequest.openLoan')}
            onPress={() => router.replace(links.loan(loanId))}
          />
        </StickyBar>
      )}
    </>
  );
}
