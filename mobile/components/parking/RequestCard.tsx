import { links, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatDates, formatRequestTarget, formatRequestTime } from '@/lib/parking/format';
import { RequestAnswer } from './RequestAnswer';

export function RequestCard({ request }: { request: ParkingRequest }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const isMine = useResident().user.id === request.requester.id;
  const open = (): void => router.push(links.parkingRequest(request.id));
  return (
    <Card testID="request" holdsControls onPress={open}>
      <Row style={{ marginEnd: -space.md }}>
        <PersonLine person={request.requester} details={[formatRequestTarget(request)]} />
        <IconButton icon={ChevronRight} label={t('parkingRequest.open')} onPress={open} />
      </Row>
      <Column gap="xs" align="flex-start">
        <Row wrap>
          <AppText kind="strong">{formatRequestTime(request)}</AppText>
          {isMine && <Tag label={t('offer.yours')} accent="brand" />}
          {request.anotherCar && <Tag label={t('parkingRequest.forAnotherCar')} />}
        </Row>
        {request.weekly && (
          <AppText kind="small" color="second">
            {formatDates(request)}
          </AppText>
        )}
        {request.note ? (
          <AppText kind="small" color="second" numberOfLines={3}>
            {request.note}
          </AppText>
        ) : null}
        {request.goneBecause && (
          <Tag label={t(`parkingRequest.gone.${request.goneBecause}`)} accent="warning" />
        )}
      </Column>
      {!isMine && <RequestAnswer request={request} compact />}
    </Card>
  );
}
