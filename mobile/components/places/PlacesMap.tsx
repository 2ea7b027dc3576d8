import type { Position } from '@estate/contract';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useResident } from '@/hooks/useMe';
import { formatPin } from '@/lib/places/format';
import { useIsDark, usePalette } from '@/lib/theme';
import { categoryLooks } from './CategoryDisc';
import { FIRST_ZOOM, type PlacesMapProps } from './map-props';
import { Plan } from './Plan';

const toLatLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });

function GoogleMap({ places, centre, onMove, here, onChoose, onLongPress }: PlacesMapProps): ReactNode {
  const { estate } = useResident();
  const palette = usePalette();
  const map = useRef<MapView>(null);
  const reported = useRef(centre);
  const [ready, setReady] = useState(false);
  const [initialCamera] = useState({ center: toLatLng(centre), zoom: FIRST_ZOOM, heading: 0, pitch: 0 });

  // Android drops a move that comes before the map is ready. A centre that the map itself reported needs none.
  useEffect(() => {
    if (ready && centre !== reported.current) map.current?.animateCamera({ center: toLatLng(centre) });
  }, [ready, centre]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={useIsDark() ? 'dark' : 'light'}
      initialCamera={initialCamera}
      showsUserLocation={here !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      // A region's middle is the middle of the screen only while the map lies flat.
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        reported.current = toPosition(region);
        onMove(reported.current);
      }}
      // A marker's press reaches the map too.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onChoose(null)}
      onLongPress={({ nativeEvent }) => onLongPress(toPosition(nativeEvent.coordinate))}
    >
      <Marker
        coordinate={toLatLng(estate)}
        title={estate.name}
        pinColor={palette.brandFill}
        onPress={() => onChoose(null)}
      />
      {places.map((place) => (
        <Marker
          key={place.id}
          coordinate={toLatLng(place)}
          title={formatPin(place)}
          pinColor={palette[categoryLooks[place.category].accent]}
          tracksViewChanges={false}
          onPress={() => onChoose(place.id)}
        />
      ))}
    </MapView>
  );
}

/** Google's map cannot start without a key. */
export const HAS_TILES = Boolean(Constants.expoConfig?.extra?.hasMapsKey);

export const PlacesMap = HAS_TILES ? GoogleMap : Plan;
