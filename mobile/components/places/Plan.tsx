import { distanceScale, project, unproject, type PlanPoint } from '@estate/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Direction } from '@/components/ui/Direction';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';
import { RoundControl } from './FloatingControls';
import { FIRST_ZOOM, type PlacesMapProps } from './map-props';
import { PlanGrid, ScaleBar } from './PlanGrid';
import { CLOSEST_ZOOM, PlanPins } from './PlanPins';

const WIDEST_ZOOM = 2;
const LONGEST_SCALE = 110;

/** The pins on squared paper, where there is no Google map. It fetches no tiles. */
export function Plan({ centre, onMove, onLongPress, ...pins }: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { estate } = useResident();
  const [zoom, setZoom] = useState(FIRST_ZOOM);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const view = { centre, zoom };
  const scale = distanceScale(view, LONGEST_SCALE);

  const zoomBy = (steps: number): void =>
    setZoom((now) => Math.max(WIDEST_ZOOM, Math.min(CLOSEST_ZOOM, now + steps)));
  const fromMiddle = ({ x, y }: PlanPoint): PlanPoint => ({ x: x - size.width / 2, y: y - size.height / 2 });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onMove((before) => unproject({ x: -changeX, y: -changeY }, { centre: before, zoom })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(Math.log2(scaleChange)));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((pressed) => onLongPress(unproject(fromMiddle(pressed), view)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => pins.onChoose(null));

  return (
    <View testID="plan" style={styles.plan} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Direction dir="ltr" style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), longPress, tap)}>
          <View
            collapsable={false}
            style={StyleSheet.absoluteFill}
            // A browser would turn the end of a long press into a click on the form that it opened.
            onTouchEnd={(touch) => touch.cancelable && touch.preventDefault()}
          >
            <PlanGrid size={size} through={project(estate, view)} square={scale.length} />
          </View>
        </GestureDetector>
        <PlanPins
          {...pins}
          view={view}
          size={size}
          onCloser={(position) => {
            onMove(position);
            zoomBy(2);
          }}
        />
        <ScaleBar {...scale} />
      </Direction>
      <Column gap="sm" style={styles.zoom}>
        <RoundControl
          icon={Plus}
          label={t('places.zoomIn')}
          disabled={zoom === CLOSEST_ZOOM}
          onPress={() => zoomBy(1)}
        />
        <RoundControl
          icon={Minus}
          label={t('places.zoomOut')}
          disabled={zoom === WIDEST_ZOOM}
          onPress={() => zoomBy(-1)}
        />
      </Column>
    </View>
  );
}

const sheets = themed((palette) => ({
  plan: { flex: 1, overflow: 'hidden', backgroundColor: palette.sunken },
  zoom: { position: 'absolute', top: space.lg, start: space.lg },
}));
