import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { PlaceDetail } from '@/components/places/PlaceDetail';
import { Loaded } from '@/components/shared/Loaded';
import { usePlace } from '@/hooks/usePlaces';
import { useTranslation } from '@/lib/i18n';

export default function PlaceRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('places.place')} list="/places">
      <Loaded query={usePlace(id)}>{(place) => <PlaceDetail place={place} />}</Loaded>
    </StackScreen>
  );
}
