import { useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useTheme } from '../ThemeProvider';
import { BodyContext } from './BodyContext';

/** A refetch that React Query pauses offline stays pending, so the spinner needs a timeout. */
const REFRESH_SPINNER_TIMEOUT_MS = 4_000;

export type RefreshHandler = () => Promise<unknown>;

type SharedScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'indicatorStyle'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
>;

/** Returns the padding, keyboard behavior and pull-to-refresh of a screen's scrolling body. */
export function useScrollProps(onRefresh?: RefreshHandler): SharedScrollProps {
  const theme = useTheme();
  const { bottomInset } = useContext(BodyContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const timer = setTimeout(
      () => setIsRefreshing(false),
      REFRESH_SPINNER_TIMEOUT_MS,
    );
    try {
      await onRefresh?.();
    } finally {
      clearTimeout(timer);
      setIsRefreshing(false);
    }
  }

  return {
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.lg,
      paddingBottom: spacing.gutter + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={theme.colors.primary}
        colors={[theme.colors.primary]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}
