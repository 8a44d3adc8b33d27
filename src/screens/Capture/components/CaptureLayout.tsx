import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../../components';
import { spacing } from '../../../constants/theme';
import { styles } from '../styles';

interface CaptureLayoutProps {
  /** Drawn behind everything above `controls`. */
  viewfinder: ReactNode;
  header: ReactNode;
  /** Shown near the controls, because a toast can cover the top of the body. */
  failureMessage: string | null;
  lastResult: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

export function CaptureLayout({
  viewfinder,
  header,
  failureMessage,
  lastResult,
  controls,
  children,
}: CaptureLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={styles.fill}>
        {viewfinder}
        {header}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {failureMessage !== null && (
          <Banner
            tone="error"
            message={failureMessage}
            style={styles.failure}
          />
        )}
        {lastResult}
      </View>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {controls}
      </View>
    </View>
  );
}
