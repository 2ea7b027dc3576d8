import { links, type TimeWindow } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { OffersTab } from '@/components/parking/OffersTab';
import { RequestsTab } from '@/components/parking/RequestsTab';
import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import { Segments } from '@/components/ui/Segments';
import { useOwnSpots, useParkingSummary } from '@/hooks/useParking';

export default function ParkingRoute(): ReactNode {
  const { t } = useTranslation();
  // Kept fresh here, so that the offer form opens with a spot that was only just registered.
  useOwnSpots();
  const [tab, setTab] = useState(
    useLocalSearchParams<{ tab?: string }>().tab === 'requests' ? 'requests' : 'offers',
  );
  const [window, setWindow] = useState<TimeWindow | null>(null);
  const { waitingForMe = 0, neighboursInNeed = 0 } = useParkingSummary().data ?? {};

  const tabs = (
    <Segments
      value={tab}
      onChange={setTab}
      choices={[
        { value: 'offers', label: t('parking.offers') },
        { value: 'requests', label: t('parking.requests'), count: waitingForMe + neighboursInNeed },
      ]}
    />
  );

  return (
    <StackScreen
      title={t('parking.title')}
      list="/services"
      action={
        <ActionButton
          compact
          look="quiet"
          label={t('parking.mine')}
          onPress={() => router.push(links.myParking)}
        />
      }
    >
      {tab === 'offers' ? (
        <OffersTab top={tabs} window={window} onWindow={setWindow} />
      ) : (
        <RequestsTab top={tabs} />
      )}
      <StickyBar>
        <Row>
          <ActionButton
            grow
            look="outlined"
            label={t('parking.askAround')}
            onPress={() => router.push({ pathname: '/parking/new-request', params: { ...window } })}
          />
          <ActionButton
            grow
            label={t('parking.offerSpot')}
            onPress={() => router.push('/parking/new-offer')}
          />
        </Row>
      </StickyBar>
    </StackScreen>
  );
}
