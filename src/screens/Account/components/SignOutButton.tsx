import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmSheet } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { OpenShiftBanner } from './OpenShiftBanner';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const signOut = useSignOut();
  const { unsentCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);

  function openSyncScreen(): void {
    setIsConfirming(false);
    navigation.navigate('Sync');
  }

  function openRoute(assignmentId: string): void {
    setIsConfirming(false);
    navigation.navigate('RouteRun', { assignmentId });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(
          unsentCount > 0 ? 'signOut.confirmAnyway' : 'signOut.confirm',
        )}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {role === 'porter' && <OpenShiftBanner onOpenRoute={openRoute} />}
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title={t('signOut.unsentTitle', { count: unsentCount })}
            message={t('signOut.unsentMessage')}
            action={{ label: t('signOut.view'), onPress: openSyncScreen }}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
