import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        color="error"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{
          label: t('actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }}
      />
    </ScrollView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a subtree that threw during render with a screen that can remount it. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
