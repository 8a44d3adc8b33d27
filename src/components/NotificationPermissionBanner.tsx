import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../hooks/usePermission';
import { Banner } from './Banner';

interface NotificationPermissionBannerProps {
  permission: Permission;
  message?: string;
}

export function NotificationPermissionBanner({
  permission,
  message,
}: NotificationPermissionBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const isBlocked = permission.status === 'blocked';
  return (
    <Banner
      icon="notifications-off-outline"
      message={message ?? t('permission.message')}
      action={{
        label: t(isBlocked ? 'permission.openSettings' : 'permission.allow'),
        onPress: permission.requestAccess,
      }}
    />
  );
}
