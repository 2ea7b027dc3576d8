import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { GlyphDisc } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useParkingSummary } from '@/hooks/useParking';

export default function ServicesRoute(): ReactNode {
  const { t } = useTranslation();
  const waitingForMe = useParkingSummary().data?.waitingForMe;
  return (
    <ScreenFrame header={<TabHeader title={t('tabs.services')} />}>
      <ScrollBody>
        <ListGroup>
          <ListRow
            label={t('parking.title')}
            detail={t('services.parkingHint')}
            leading={<GlyphDisc glyph={Car} />}
            count={waitingForMe}
            onPress={() => router.push('/parking')}
          />
        </ListGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}
