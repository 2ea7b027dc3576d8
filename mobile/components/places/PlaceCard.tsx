import type { Place } from '@estate/contract';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Column, Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useResident } from '@/hooks/useMe';
import { formatRating, formatPlaceLocation } from '@/lib/places/format';
import { CategoryDisc } from './CategoryDisc';

export function PlaceCard({ place }: { place: Place }): ReactNode {
  const { estate } = useResident();
  return (
    <Card testID="place" onPress={() => router.push(`/places/${place.id}`)}>
      <Row gap="md">
        <CategoryDisc category={place.category} />
        <Column grow gap="xs">
          <AppText kind="strong" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText kind="fact" color="faint">
            {formatPlaceLocation(place, estate)}
          </AppText>
          <Fact icon={Star} text={formatRating(place)} />
        </Column>
        <AppIcon shape={ChevronRight} size={18} color="faint" />
      </Row>
    </Card>
  );
}
