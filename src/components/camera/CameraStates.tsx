import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../../hooks/usePermission';
import { EmptyState } from '../states/EmptyState';

interface CameraAccessStateProps {
  permission: Permission;
  message?: string;
  compact?: boolean;
}

/** Shown while the camera permission is not granted. */
export function CameraAccessState({
  permission,
  message,
  compact,
}: CameraAccessStateProps): ReactElement {
  const { t } = useTranslation('camera');
  const isBlocked = permission.status === 'blocked';
  return (
    <EmptyState
      compact={compact}
      icon="camera-outline"
      title={t(
        permission.status === 'undetermined'
          ? 'access.requestTitle'
          : 'access.title',
      )}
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
  compact,
}: {
  onRetry: () => void;
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  return (
    <EmptyState
      compact={compact}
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
