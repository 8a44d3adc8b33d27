import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { EmptyState } from '../states/EmptyState';

/** Replaces a route's screen after an auto-close, or a clock-out on another phone. */
export function ShiftEndedView(): ReactElement {
  const { t } = useTranslation('routeRun');
  const navigation = useNavigation();
  const closeRoute = (): void => navigation.dispatch(StackActions.popToTop());
  return (
    <Screen title={t('ended.header')} onBack={closeRoute}>
      <EmptyState
        icon="time-outline"
        title={t('ended.title')}
        message={t('ended.message')}
        action={{ label: t('ended.action'), onPress: closeRoute }}
      />
    </Screen>
  );
}
