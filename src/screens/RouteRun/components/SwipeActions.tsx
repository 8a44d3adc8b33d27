import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StatusChip } from '../../../components';
import { motion } from '../../../constants/theme';
import type { ExceptionStatus } from '../../../domain';
import { styles } from '../styles';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 80;
const MAX_DISTANCE = 140;

interface SwipeActionsProps {
  isEnabled: boolean;
  /** Receives `no_bin` for a swipe to the right, and `skipped` for one to the left. */
  onSwipe: (status: ExceptionStatus) => void;
  /** True from the start of a swipe until the row is back in place. */
  onSlidingChange: (isSliding: boolean) => void;
  children: ReactNode;
}

/** The row always slides back, so it holds no state that recycling could carry to another unit. */
export function SwipeActions({
  isEnabled,
  onSwipe,
  onSlidingChange,
  children,
}: SwipeActionsProps): ReactElement {
  const offset = useSharedValue(0);

  function finishSwipe(distance: number): void {
    setTimeout(() => onSlidingChange(false), motion.durationMs);
    if (Math.abs(distance) >= TRIGGER_DISTANCE) {
      onSwipe(distance > 0 ? 'no_bin' : 'skipped');
    }
  }

  const panGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(onSlidingChange, true);
    },
    onUpdate: event => {
      offset.set(clamp(event.translationX, -MAX_DISTANCE, MAX_DISTANCE));
    },
    onDeactivate: ({ translationX, canceled }) => {
      scheduleOnRN(finishSwipe, canceled ? 0 : translationX);
      offset.set(withTiming(0, { duration: motion.durationMs }));
    },
  });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offset.get()) / TRIGGER_DISTANCE),
  }));

  return (
    <View style={styles.swipeFrame}>
      <Animated.View aria-hidden style={[styles.swipeHints, hintStyle]}>
        <StatusChip status="no_bin" />
        <StatusChip status="skipped" />
      </Animated.View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
