import { parsePosition } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { FloatingPill } from '@/components/places/FloatingControls';
import { MapPanel } from '@/components/places/MapPanel';
import { PlaceCard } from '@/components/places/PlaceCard';
import { HAS_TILES } from '@/components/places/PlacesMap';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { PagedList } from '@/components/shared/PagedList';
import { IconButton } from '@/components/ui/IconButton';
import { useMapCentre, usePlaces } from '@/hooks/usePlaces';
import { useTranslation } from '@/lib/i18n';

export default function PlacesRoute(): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const { show, at = '' } = useLocalSearchParams<{ show?: string; at?: string }>();
  const mapCentre = useMapCentre(parsePosition(at));
  // With no streets to go by, the list says more than the map.
  const [mode, setMode] = useState<'map' | 'aiming' | 'list'>(HAS_TILES || show ? 'map' : 'list');
  const aim = (): void => setMode('aiming');
  const showMap = (): void => setMode('map');

  return (
    <StackScreen
      title={t('places.title')}
      list="/services"
      action={
        places.query.data && (
          <IconButton icon={MapPinPlus} size={24} look="brand" label={t('places.add')} onPress={aim} />
        )
      }
    >
      {mode === 'list' ? (
        <PagedList
          paged={places}
          header={<FloatingPill icon={MapIcon} label={t('places.map')} onPress={showMap} />}
          renderItem={(place) => <PlaceCard place={place} />}
          empty={
            <EmptyView
              icon={MapPin}
              title={t('places.empty')}
              body={t('places.emptyBody')}
              action={{ label: t('places.add'), onPress: aim }}
            />
          }
        />
      ) : (
        <Loaded query={places.query}>
          {() => (
            <MapPanel
              places={places.items}
              mapCentre={mapCentre}
              shownId={show}
              aiming={mode === 'aiming'}
              onAimed={showMap}
            >
              <FloatingPill icon={List} label={t('places.list')} onPress={() => setMode('list')} />
            </MapPanel>
          )}
        </Loaded>
      )}
    </StackScreen>
  );
}
