import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { BodyContext } from './BodyContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import type { RefreshHandler } from './useScrollProps';

interface ScreenProps extends ScreenHeaderProps {
  /**
   * - `scroll`: the body scrolls and has the gutter.
   * - `list`: the child is an ItemList or PagedList, which scrolls and pads itself.
   * - `fixed`: the body has no gutter and ends above the home indicator.
   */
  layout?: 'scroll' | 'list' | 'fixed';
  /** Shown inside the header, below the title. */
  headerContent?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Enables pull-to-refresh in the `scroll` layout. */
  onRefresh?: RefreshHandler;
}

export function Screen({
  layout = 'scroll',
  headerContent,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const screenInset = isAboveTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : screenInset;
  const isFixed = layout === 'fixed';
  const bodyLayout = useMemo(
    () => ({ isPadded: false, bottomInset: isFixed ? 0 : bodyInset }),
    [isFixed, bodyInset],
  );
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-screenInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader>
      <View style={[styles.body, isFixed && { paddingBottom: bodyInset }]}>
        <BodyContext value={bodyLayout}>
          {layout === 'scroll' ? (
            <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody>
          ) : (
            children
          )}
        </BodyContext>
      </View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: screenInset + spacing.sm }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
