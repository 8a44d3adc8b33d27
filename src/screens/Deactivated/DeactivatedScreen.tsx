import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';

export function DeactivatedScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { displayName, company } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen
      overline={company.name}
      title={displayName}
      footer={<Button label={t('signOut')} onPress={signOut} />}
    >
      <EmptyState
        icon="lock-closed-outline"
        title={t('deactivated.title')}
        message={t('deactivated.message')}
      />
    </Screen>
  );
}
