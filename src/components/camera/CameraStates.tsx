import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../../hooks/usePermission';
import { EmptyState } from '../states/EmptyState';

interface CameraAccessStateProps {
  permission: Permission;
  message?: string;
}

/** Shown while the camera permission is not granted. */
export function CameraAccessState({
  permission,
  message,
}: CameraAccessStateProps): ReactElement {
  const { t } = useTranslation('camera');
  const isBlocked = permission.status === 'blocked';
  return (
    <EmptyState
      icon="camera-outline"
      title={t('access.title')}
      message={message ?? t('access.message')}
      action={{
        label: t(isBlocked ? 'access.openSettings' : 'access.allow'),
        onPress: permission.requestAccess,
      }}
    />
  );
}

export function CameraErrorState({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  return (
    <EmptyState
      icon="camera-outline"
      color="error"
      title={t('error.title')}
      message={t('error.message')}
      action={{
        icon: 'refresh',
        label: t('common:actions.retry'),
        onPress: onRetry,
      }}
    />
  );
}
