import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called with 1 for a swipe to the left and -1 for one to the right, unless zoomed in. */
  onSwipe: (indexOffset: number) => void;
}

/** Limits `offset` so that content of `length`, magnified by `scale`, still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms its children on pinch or double tap, and pans them while zoomed. */
export function ZoomableView({
  children,
  onSwipe,
}: ZoomableViewProps): ReactElement {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwiping = useSharedValue(false);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      isSwiping.set(false);
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
      offsetX.set(
        clampOffset(offsetX.get(), viewport.get().width, scale.get()),
      );
      offsetY.set(
        clampOffset(offsetY.get(), viewport.get().height, scale.get()),
      );
    },
  });

  const panGesture = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      isSwiping.set(scale.get() === 1);
    },
    onUpdate: event => {
      const { width, height } = viewport.get();
      const nextOffsetX = offsetX.get() + event.changeX;
      offsetX.set(
        isSwiping.get()
          ? nextOffsetX
          : clampOffset(nextOffsetX, width, scale.get()),
      );
      offsetY.set(
        clampOffset(offsetY.get() + event.changeY, height, scale.get()),
      );
    },
    onDeactivate: event => {
      if (!isSwiping.get()) {
        return;
      }
      offsetX.set(withTiming(0));
      if (Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });

  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      const { width, height } = viewport.get();
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      // These offsets keep the tapped point under the finger.
      offsetX.set(withTiming((width / 2 - event.x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - event.y) * (nextScale - 1)));
    },
  });

  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => viewport.set(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
