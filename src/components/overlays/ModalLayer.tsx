import {
  createContext,
  memo,
  useContext,
  useEffect,
  useId,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { motion } from '../../constants/theme';
import { ModalQueueProvider, useModalQueue } from './ModalQueueProvider';
import { ToastViewport } from './ToastViewport';

const IsOpenContext = createContext(false);

/** Returns a value that animates to 1 as the enclosing ModalLayer opens, and to 0 as it closes. */
export function useOpenProgress(): SharedValue<number> {
  const isOpen = useContext(IsOpenContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = isOpen ? motion.durationMs : motion.exitDurationMs;
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isOpen, progress]);
  return progress;
}

/** Keeps its last children while `frozen`, since a caller clears its state before the exit animation ends. */
const FreezableContent = memo(
  ({ children }: { children: ReactNode; frozen: boolean }) => children,
  (_, nextProps) => nextProps.frozen,
);

export interface ModalControlProps {
  visible: boolean;
  /** Called when the user asks to close, the Android back button included. */
  onClose: () => void;
}

export interface ModalLayerProps extends ModalControlProps {
  /** Called once the modal has left the screen, when iOS can present another view controller. */
  onDismissed?: () => void;
  children?: ReactNode;
}

/** A transparent full-screen Modal that waits for its siblings. Children mount anew on each opening. */
export function ModalLayer({
  visible,
  onClose,
  onDismissed,
  children,
}: ModalLayerProps): ReactElement | null {
  const modalId = useId();
  const queue = useModalQueue();
  const phase = useSyncExternalStore(queue.subscribe, () => {
    const presentation = queue.getPresentation();
    return presentation?.modalId === modalId ? presentation.phase : null;
  });
  const wasPresented = useRef(false);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    Keyboard.dismiss();
    return queue.requestPresentation(modalId);
  }, [visible, queue, modalId]);

  useEffect(() => {
    const isDismissed = wasPresented.current && phase === null;
    wasPresented.current = phase !== null;
    if (isDismissed) {
      onDismissed?.();
    }
  }, [phase, onDismissed]);

  if (phase === null || phase === 'dismissing') {
    return null;
  }
  const isOpen = visible && phase === 'open';
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[styles.fill, !isOpen && styles.inert]}
        >
          <ModalQueueProvider>
            <IsOpenContext value={isOpen}>
              <FreezableContent frozen={!isOpen}>{children}</FreezableContent>
            </IsOpenContext>
            {isOpen && <ToastViewport />}
          </ModalQueueProvider>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
