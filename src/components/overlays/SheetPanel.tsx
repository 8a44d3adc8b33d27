import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { BodyContext, PADDED_BODY } from '../layout/BodyContext';
import { FormScrollView } from '../layout/FormScrollView';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { useOpenProgress } from './ModalLayer';

const CLOSE_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list, which scrolls and pads itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

/** The backdrop and sliding panel of a bottom sheet. Its parent is a ModalLayer. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  scrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openProgress = useOpenProgress();
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0));
    },
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - openProgress.get()) * windowHeight + dragDistance.get(),
      },
    ],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, backdropStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + spacing.sm },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.dragHandle} />
            <Row>
              <View style={styles.titles}>
                <Text role="heading" variant="subtitle">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon="close"
                accessibilityLabel={t('actions.close')}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <BodyContext value={PADDED_BODY}>
          {scrollable ? (
            <FormScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              contentContainerStyle={styles.content}
            >
              {children}
            </FormScrollView>
          ) : (
            children
          )}
        </BodyContext>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.66)' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  titles: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
