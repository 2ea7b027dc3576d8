import { formatPosition, type Place, type Position } from '@estate/contract';
import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import type { MapCentre } from '@/hooks/usePlaces';
import { haptics } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n';
import { RoundControl } from './FloatingControls';
import { PlaceCard } from './PlaceCard';
import { PlacesMap } from './PlacesMap';

interface MapPanelProps {
  places: Place[];
  mapCentre: MapCentre;
  /** The place whose card shows at first. */
  shownId?: string;
  /** A cross marks the middle as the spot for a new place, for those who cannot long-press. */
  aiming: boolean;
  onAimed(): void;
  /** The first of the floating controls. */
  children: ReactNode;
}

/** The map, and all that floats above it. */
export function MapPanel({
  places,
  mapCentre,
  shownId,
  aiming,
  onAimed,
  children,
}: MapPanelProps): ReactNode {
  const { t } = useTranslation();
  const { centre, move, here, showEstate, showMe } = mapCentre;
  const [chosenId, setChosenId] = useState(shownId ?? null);
  const chosen = places.find(({ id }) => id === chosenId);

  function addAt(position: Position): void {
    haptics.choice();
    onAimed();
    router.push({ pathname: '/places/new', params: { at: formatPosition(position) } });
  }

  return (
    <Column grow>
      <PlacesMap
        places={places}
        centre={centre}
        onMove={move}
        here={here}
        chosenId={chosenId}
        onChoose={setChosenId}
        onLongPress={addAt}
      />
      {aiming && (
        <View style={[StyleSheet.absoluteFill, styles.cross]}>
          <AppIcon shape={Crosshair} size={56} color="main" />
        </View>
      )}
      <Column gap="sm" style={styles.controls}>
        {children}
        <RoundControl icon={LocateFixed} label={t('places.showMe')} onPress={showMe} />
        <RoundControl icon={House} label={t('places.showEstate')} onPress={showEstate} />
      </Column>
      <View style={styles.foot}>
        {aiming && (
          <Card>
            <AppText color="second">{t('places.aim')}</AppText>
            <Row>
              <ActionButton compact grow look="outlined" label={t('common.cancel')} onPress={onAimed} />
              <ActionButton compact grow label={t('places.addHere')} onPress={() => addAt(centre)} />
            </Row>
          </Card>
        )}
        {!aiming && chosen && <PlaceCard place={chosen} />}
        {!aiming && places.length === 0 && (
          <Card>
            <AppText kind="strong">{t('places.empty')}</AppText>
            <AppText color="second">{t('places.emptyBody')}</AppText>
          </Card>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  cross: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  controls: { position: 'absolute', top: space.lg, end: space.lg, pointerEvents: 'box-none' },
  // High enough to leave Google's logo in view, as its terms ask.
  foot: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.xxl + space.sm },
});
