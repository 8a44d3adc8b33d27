import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { AppDependencies } from './src/adapters/appDependencies';
import { DependenciesProvider } from './src/adapters/DependenciesProvider';
import {
  CompanyLogoContext,
  ErrorBoundary,
  OverlayProvider,
  ThemeProvider,
} from './src/components';
import { colors } from './src/constants/theme';
import { useResolveUrl } from './src/hooks/useResolveUrl';
import { SessionNavigator } from './src/navigation/SessionNavigator';
import { useAppSelector } from './src/redux/hooks';
import { getAppServices } from './src/services/appServices';
import { runBackgroundTasks } from './src/services/backgroundTasks';
import { ignoreError } from './src/services/ignoreError';
import { AppServicesProvider } from './src/services/ServicesProvider';

function BrandedApp(): ReactElement {
  const company = useAppSelector(state => state.auth.user?.company);
  const resolveUrl = useResolveUrl();
  const logoUri = company?.logoUrl ? resolveUrl(company.logoUrl) : null;
  return (
    <ThemeProvider
      primaryColor={company?.primaryColor}
      accentColor={company?.accentColor}
    >
      <CompanyLogoContext value={logoUri}>
        <ErrorBoundary>
          <OverlayProvider>
            <SessionNavigator />
          </OverlayProvider>
        </ErrorBoundary>
      </CompanyLogoContext>
    </ThemeProvider>
  );
}

interface AppProps {
  dependencies: AppDependencies;
}

export default function App({ dependencies }: AppProps): ReactElement {
  useEffect(() => {
    // The user can turn background refresh off. The same work then runs when the app opens.
    dependencies.backgroundScheduler
      .registerTask(() => runBackgroundTasks(dependencies))
      .catch(ignoreError);
  }, [dependencies]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesProvider dependencies={dependencies}>
          <AppServicesProvider services={getAppServices(dependencies)}>
            <BrandedApp />
          </AppServicesProvider>
        </DependenciesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
