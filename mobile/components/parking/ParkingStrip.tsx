import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui/Strip';
import { useParkingSummary } from '@/hooks/useParking';
import { formatWindow } from '@/lib/time/format';

/** Parking's news on the Feed. It hides when there is nothing to say. */
export function ParkingStrip(): ReactNode {
  const { t } = useTranslation();
  const { freeNow = 0, neighboursInNeed = 0, waitingForMe = 0, nextRequest } = useParkingSummary().data ?? {};
  const open = (params: Record<string, string>): void => router.push({ pathname: '/parking', params });
  return (
    <>
      {waitingForMe > 0 && (
        <Strip
          icon={Car}
          accent="brand"
          text={t('parking.waiting', { count: waitingForMe })}
          onPress={() => open({ tab: 'requests' })}
        />
      )}
      {nextRequest && (
        <Strip
          icon={HandHelping}
          accent="brand"
          lead={t('parkingRequest.lend')}
          text={t('parking.needsSpot', {
            name: nextRequest.requester.displayName,
            when: formatWindow(nextRequest),
          })}
          onPress={() =>
            neighboursInNeed > 1 ? open({ tab: 'requests' }) : router.push(`/parking/lend/${nextRequest.id}`)
          }
        />
      )}
      {freeNow > 0 && (
        <Strip
          icon={Car}
          accent="success"
          text={t('parking.freeNow', { count: freeNow })}
          onPress={() => open({ when: 'now' })}
        />
      )}
    </>
  );
}
