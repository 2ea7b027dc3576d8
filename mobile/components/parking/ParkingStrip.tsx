import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui/Strip';
import { useParkingSummary } from '@/hooks/useParking';

/** Hides when there is nothing to say. */
export function ParkingStrip(): ReactNode {
  const { t } = useTranslation();
  const { freeNow = 0, neighboursInNeed = 0, waitingForMe = 0 } = useParkingSummary().data ?? {};
  const parts = [
    waitingForMe > 0 && t('parking.waiting', { count: waitingForMe }),
    freeNow > 0 && t('parking.freeNow', { count: freeNow }),
    neighboursInNeed > 0 &&
      t(freeNow > 0 ? 'parking.inNeed' : 'parking.inNeedAlone', { count: neighboursInNeed }),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  const tab = waitingForMe > 0 || freeNow === 0 ? 'requests' : 'offers';
  return (
    <Strip
      icon={Car}
      accent="brand"
      text={parts.join(' · ')}
      onPress={() => router.push({ pathname: '/parking', params: { tab } })}
    />
  );
}
