import { links, type TimeWindow } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { askForSpot } from '@/components/parking/ask-for-spot';
import { OffersTab } from '@/components/parking/OffersTab';
import { RequestsTab } from '@/components/parking/RequestsTab';
import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import { Segments } from '@/components/ui/Segments';
import { useEstateNow } from '@/hooks/useMe';
import { useParkingSummary } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { presetWindow } from '@/lib/parking/presets';

export default function ParkingRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string; when?: string }>();
  const now = useEstateNow();
  const [tab, setTab] = useState(params.tab === 'requests' ? 'requests' : 'offers');
  const [window, setWindow] = useState<TimeWindow | null>(
    params.when === 'now' ? presetWindow('now', now) : null,
  );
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
            onPress={() => askForSpot({ ...window })}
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
