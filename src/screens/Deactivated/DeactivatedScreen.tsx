import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { RootScreenProps } from '../../types/navigation';

export function DeactivatedScreen({
  navigation,
}: RootScreenProps<'Deactivated'>): ReactElement {
  const { t } = useTranslation('auth');
  const { displayName, company } = useCurrentUser();
  const { unsentCount } = useSyncStatus();
  const signOut = useSignOut();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const hasUnsentWork = unsentCount > 0;

  return (
    <Screen
      overline={company.name}
      title={displayName}
      footer={
        <Button
          label={t('signOut')}
          icon="log-out-outline"
          variant={hasUnsentWork ? 'secondary' : 'primary'}
          onPress={
            hasUnsentWork ? () => setIsConfirmationVisible(true) : signOut
          }
        />
      }
    >
      {hasUnsentWork ? (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t('deactivated.unsent', { count: unsentCount })}
          message={t('deactivated.unsentHint')}
          action={{
            label: t('deactivated.details'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      ) : (
        <Banner tone="success" message={t('deactivated.allSent')} />
      )}
      <EmptyState
        icon="lock-closed-outline"
        title={t('deactivated.title')}
        message={t('deactivated.message')}
      />
      <ConfirmSheet
        destructive
        visible={isConfirmationVisible && hasUnsentWork}
        title={t('deactivated.confirmSignOut')}
        message={t('deactivated.confirmSignOutMessage')}
        confirmLabel={t('deactivated.signOutAnyway')}
        onConfirm={signOut}
        onClose={() => setIsConfirmationVisible(false)}
      />
    </Screen>
  );
}
