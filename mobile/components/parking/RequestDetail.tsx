import { links, parkingRequestApi, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { EmailPrompt } from '@/components/auth/EmailPrompt';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { ContactButton } from '@/components/shared/ContactButton';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { formatDates, formatDayPrice, formatRequestTarget, formatRequestTime } from '@/lib/parking/format';
import { isAhead } from '@/lib/time/wall-clock';
import { confirm } from '@/lib/utils/confirm';
import { Alternatives } from './Alternatives';
import { Proposals } from './Proposals';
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
  const { user, isAdmin, estate } = useResident();
  useClock();
  const withdraw = useWrite(parkingRequestApi.withdraw);
  const { id, status, owner, requester, offerId, loanId, gone } = request;
  const isMine = requester.id === user.id;
  const isOpen = status === 'open';
  const needsAnother =
    isMine &&
    !request.weekly &&
    !request.extendsLoanId &&
    isAhead(request.to) &&
    (status === 'declined' || gone || (isOpen && !owner));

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
          <AppText kind="lead">{formatRequestTime(request)}</AppText>
          {request.weekly && <AppText color="second">{formatDates(request)}</AppText>}
          {request.anotherCar && <Fact icon={Car} text={t('parkingRequest.forAnotherCar')} />}
          {request.pricePerDayMinor !== null && (
            <AppText kind="label">{formatDayPrice(request.pricePerDayMinor, estate)}</AppText>
          )}
          {request.note ? <AppText color="second">{request.note}</AppText> : null}
          {owner && offerId && (
            <ContactButton
              compact
              label={t('parking.contact')}
              about={{ memberIds: [isMine ? owner.id : requester.id], parkingOfferId: offerId }}
            />
          )}
        </Card>
        {request.goneBecause && (
          <Callout accent="warning" text={t(`parkingRequest.goneHints.${request.goneBecause}`)} />
        )}
        <Proposals proposals={request.proposals} isMine={isMine} />
        {isMine && isOpen && !gone && (
          <Callout
            text={
              owner
                ? t('parkingRequest.waitingFor', { name: formatName(owner) })
                : request.reached > 0
                  ? t('parkingRequest.reached', { count: request.reached })
                  : t('parkingRequest.reachedNoOne')
            }
          />
        )}
        {isMine && isOpen && <EmailPrompt reason="parking" />}
        {needsAnother && (
          <Alternatives
            need={request}
            fellThrough={(offer) => offer.spotLabel === request.spotLabel && offer.owner.id === owner?.id}
            offersToAsk={owner !== null}
          />
        )}
        {isOpen && (isMine || (isAdmin && !owner)) && (
          <ActionButton
            compact
            look="quiet"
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
