import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;

export interface PinchZoomProps {
  children: ReactNode;
  /** While zoomed, a drag moves the photo and does not turn the page. */
  zoomed: boolean;
  onZoomed(zoomed: boolean): void;
}

export function PinchZoom({ children, zoomed, onZoomed }: PinchZoomProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoomed, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(zoomed ? 1 : DOUBLE_TAP_ZOOM));
      scheduleOnRN(onZoomed, !zoomed);
    });
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      // As shares of how far the photo can move, so that zooming out brings it back to the middle.
      const room = Math.max(scale.get() - 1, 0.01) / 2;
      x.set(clamp(x.get() + changeX / (width * room), -1, 1));
      y.set(clamp(y.get() + changeY / (height * room), -1, 1));
    });

  const transform = useAnimatedStyle(() => {
    const room = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: x.get() * width * room },
        { translateY: y.get() * height * room },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}
      touchAction={zoomed ? 'none' : 'pan-x'}
    >
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transform]} testID="zoomable">
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
