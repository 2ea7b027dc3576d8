import {
  gatherCrowds,
  project,
  type Crowd,
  type Place,
  type Position,
  type Viewpoint,
} from '@estate/contract';
import House from 'lucide-react-native/icons/house';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/ui/AppIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, TOUCH_TARGET } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatList } from '@/lib/i18n/format';
import { formatPin, formatRating } from '@/lib/places/format';
import { themed, useStyles } from '@/lib/theme';
import { CategoryDisc } from './CategoryDisc';
import type { PlacesMapProps } from './map-props';
import type { PlanSize } from './PlanGrid';

export const CLOSEST_ZOOM = 19;

/** The side of the square that holds a pin and two lines of its name. */
const PIN_ROOM = 76;

interface PlanPinsProps extends Pick<PlacesMapProps, 'places' | 'here' | 'chosenId' | 'onChoose'> {
  view: Viewpoint;
  size: PlanSize;
  onCloser(position: Position): void;
}

/** The estate, the phone and the places in view. Pins that would overlap become one, with a count. */
export function PlanPins({
  places,
  here,
  chosenId,
  onChoose,
  view,
  size,
  onCloser,
}: PlanPinsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { estate } = useResident();
  const [listed, setListed] = useState<Place[] | null>(null);
  // Gathered around the estate, not the view's middle, so that dragging does not regroup them.
  const crowds = useMemo(
    () => gatherCrowds(places, { centre: estate, zoom: view.zoom }, PIN_ROOM),
    [places, estate, view.zoom],
  );

  function drawAt(position: Position, key: string, mark: ReactNode, name?: string): ReactNode {
    const { x, y } = project(position, view);
    const left = x + (size.width - TOUCH_TARGET) / 2;
    const top = y + (size.height - TOUCH_TARGET) / 2;
    if (Math.min(left, top) < -PIN_ROOM || left > size.width || top > size.height) return null;
    return (
      <View key={key} style={[styles.spot, { left, top }]}>
        {mark}
        {name ? (
          <AppText
            aria-hidden
            kind="meta"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            centred
            style={styles.name}
          >
            {name}
          </AppText>
        ) : null}
      </View>
    );
  }

  /** Zooms in, or lists places that no zoom would part, such as two shops at one door. */
  function openCrowd(crowd: Crowd<Place>): void {
    const [{ lat, lng }] = crowd;
    const parts = gatherCrowds(crowd, { centre: estate, zoom: CLOSEST_ZOOM }, PIN_ROOM);
    if (parts.length > 1) onCloser({ lat, lng });
    else setListed(crowd);
  }

  function pin(crowd: Crowd<Place>): ReactNode {
    const [place] = crowd;
    if (crowd.length === 1)
      return (
        <Tappable aria-label={formatPin(place)} style={styles.target} onPress={() => onChoose(place.id)}>
          <CategoryDisc category={place.category} chosen={place.id === chosenId} />
        </Tappable>
      );
    return (
      <Tappable
        aria-label={t('places.crowd', { count: crowd.length })}
        style={[styles.target, styles.crowd]}
        onPress={() => openCrowd(crowd)}
      >
        <AppText kind="label" color="brand" maxFontSizeMultiplier={1}>
          {crowd.length}
        </AppText>
      </Tappable>
    );
  }

  return (
    <>
      {drawAt(
        estate,
        'estate',
        <View accessible role="img" aria-label={estate.name} style={styles.estate}>
          <AppIcon shape={House} size={18} color="onBrand" />
        </View>,
      )}
      {here &&
        drawAt(
          here,
          'here',
          <View accessible role="img" aria-label={t('places.myPosition')} style={styles.here} />,
        )}
      {crowds.map((crowd) =>
        drawAt(crowd[0], crowd[0].id, pin(crowd), formatList(crowd.map(({ name }) => name))),
      )}
      {listed && (
        <Sheet title={t('places.crowd', { count: listed.length })} onClose={() => setListed(null)}>
          {listed.map((place) => (
            <ListRow
              key={place.id}
              label={place.name}
              detail={formatRating(place)}
              leading={<CategoryDisc category={place.category} />}
              onPress={() => {
                setListed(null);
                onChoose(place.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const sheets = themed((palette) => ({
  spot: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  name: {
    position: 'absolute',
    top: TOUCH_TARGET,
    left: (TOUCH_TARGET - PIN_ROOM) / 2,
    width: PIN_ROOM,
    // On the web, text with a line limit is otherwise no wider than its parent.
    maxWidth: PIN_ROOM,
    pointerEvents: 'none',
  },
  target: { alignItems: 'center' },
  crowd: {
    borderRadius: corners.pill,
    borderWidth: 2,
    borderColor: palette.brand,
    backgroundColor: palette.brandTint,
  },
  estate: { padding: 7, borderRadius: corners.sm, backgroundColor: palette.brandFill, pointerEvents: 'none' },
  here: {
    padding: 7,
    borderRadius: corners.pill,
    borderWidth: 3,
    borderColor: palette.white,
    backgroundColor: palette.info,
    pointerEvents: 'none',
  },
}));
