import { links, type ParkingRequest } from '@estate/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonLine } from '@/components/shared/PersonLine';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Tag } from '@/components/ui/Tag';
import { Words } from '@/components/ui/Words';
import { space } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { formatRequestTarget } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';
import { RequestAnswer } from './RequestAnswer';

export function RequestCard({ request }: { request: ParkingRequest }): ReactNode {
  const { t } = useTranslation();
  const isMine = useResident().user.id === request.requester.id;
  const open = (): void => router.push(links.parkingRequest(request.id));
  return (
    <Card testID="request" holdsControls onPress={open}>
      <Row style={{ marginRight: -space.md }}>
        <PersonLine person={request.requester} details={[formatRequestTarget(request)]} />
        <GlyphButton glyph={ChevronRight} label={t('parkingRequest.open')} onPress={open} />
      </Row>
      <Column gap="xs" align="flex-start">
        <Row wrap>
          <Words kind="strong">{formatWindow(request)}</Words>
          {isMine && <Tag label={t('offer.yours')} accent="brand" />}
        </Row>
        {request.note ? (
          <Words kind="small" ink="second" numberOfLines={3}>
            {request.note}
          </Words>
        ) : null}
        {request.gone && <Tag label={t('parkingRequest.gone')} accent="warning" />}
      </Column>
      {!isMine && <RequestAnswer request={request} compact />}
    </Card>
  );
}
