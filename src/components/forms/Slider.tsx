import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, radii, sizes } from '../../constants/theme';

const THUMB_SIZE = 32;
const TRACK_HEIGHT = 16;
/** A drag must move this far sideways, so that a vertical drag still scrolls the screen. */
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  /** Receives an integer from `min` to `max`. */
  onChange: (value: number) => void;
  /** Two or more gradient stops, evenly spaced. */
  trackColors: readonly string[];
  thumbColor: string;
}

export function Slider({
  accessibilityLabel,
  value,
  min,
  max,
  onChange,
  trackColors,
  thumbColor,
}: SliderProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const range = max - min;
  const clampValue = (unclamped: number) =>
    Math.round(Math.min(max, Math.max(min, unclamped)));

  function changeByPosition({ x }: { x: number }): void {
    onChange(clampValue(min + ((x - THUMB_SIZE / 2) / travelWidth) * range));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: changeByPosition,
    }),
    useTapGesture({ runOnJS: true, onActivate: changeByPosition }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={clampValue(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onChange(
            clampValue(value + (direction * range) / ACCESSIBILITY_STEP_COUNT),
          );
        }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Svg width={width} height={TRACK_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {trackColors.map((color, index) => (
                <Stop
                  key={index}
                  offset={index / (trackColors.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            width={width}
            height={TRACK_HEIGHT}
            rx={TRACK_HEIGHT / 2}
            fill={`url(#${gradientId})`}
          />
        </Svg>
        <View
          style={[
            styles.thumb,
            {
              left: ((clampValue(value) - min) / range) * travelWidth,
              backgroundColor: thumbColor,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.target, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
});
