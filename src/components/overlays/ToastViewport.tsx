import { useContext, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, sizes, spacing } from '../../constants/theme';
import { Banner } from '../Banner';
import { useModalQueue } from './ModalQueueProvider';
import { CurrentToastContext } from './ToastProvider';

/** Keeps the back button, the title and the camera's unit number uncovered. */
const TOP_OFFSET = 88;

/** Draws the current toast, unless a modal covers this window and draws it instead. */
export function ToastViewport(): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const insets = useSafeAreaInsets();
  const queue = useModalQueue();
  const isCovered = useSyncExternalStore(
    queue.subscribe,
    () => queue.getPresentation()?.phase === 'open',
  );

  if (toast === null || isCovered) {
    return null;
  }
  return (
    <Animated.View
      key={toast.message}
      entering={FadeInUp.duration(motion.durationMs)}
      style={[styles.viewport, { top: insets.top + TOP_OFFSET }]}
    >
      <Banner {...toast} style={styles.toast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.porterTarget + spacing.xs,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)',
  },
});
