import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, Divider, ListRow } from '../../../components';
import {
  SHARED_RESET_LINK_LIFETIME_HOURS,
  UPLOAD_GRACE_PERIOD_HOURS,
} from '../../../domain';
import { useShareResetLink } from '../../../hooks/useShareLink';
import type { UserDetail } from '../../../services/userQueries';
import { useSaveUser } from '../hooks/useSaveUser';
import { AccessLossWarnings } from './AccessLossWarnings';

export function AccessCard({ user }: { user: UserDetail }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'access' });
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const closeConfirmation = () => setIsConfirmationVisible(false);
  const { saveUser, isSaving } = useSaveUser(user.id, closeConfirmation);
  const { shareLink, isPending } = useShareResetLink();
  const name = user.displayName;
  return (
    <Card dense>
      {user.active ? (
        <>
          <ListRow
            icon="key"
            title={t('shareResetLink')}
            subtitle={t('shareResetLinkHint', {
              hours: SHARED_RESET_LINK_LIFETIME_HOURS,
            })}
            disabled={isPending}
            onPress={() => shareLink(user)}
          />
          <Divider />
          <ListRow
            icon="person-remove"
            iconColor="error"
            titleColor="error"
            title={t('deactivate')}
            subtitle={t('deactivateHint')}
            onPress={() => setIsConfirmationVisible(true)}
          />
        </>
      ) : (
        <ListRow
          icon="person-add"
          iconColor="success"
          title={t('reactivate')}
          subtitle={t('reactivateHint')}
          disabled={isSaving}
          onPress={() => saveUser({ active: true }, t('reactivated', { name }))}
        />
      )}
      <ConfirmSheet
        visible={isConfirmationVisible}
        destructive
        title={t('deactivateTitle', { name })}
        message={
          user.role === 'porter'
            ? t('deactivatePorterMessage', { hours: UPLOAD_GRACE_PERIOD_HOURS })
            : t('deactivateMessage')
        }
        confirmLabel={t('deactivateConfirm')}
        loading={isSaving}
        onConfirm={() =>
          saveUser({ active: false }, t('deactivated', { name }))
        }
        onClose={closeConfirmation}
      >
        <AccessLossWarnings user={user} />
      </ConfirmSheet>
    </Card>
  );
}
