import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreAction } from '../../hooks/useRestoreAction';
import { useFormatters } from '../../i18n';
import type { CancellationScope } from '../../types/schedule';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import type { ModalControlProps } from '../overlays/ModalLayer';

interface RestoreSheetProps extends ModalControlProps {
  scope: CancellationScope;
  serviceCount: number;
}

export function RestoreSheet({
  scope,
  serviceCount,
  visible,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatServiceDate } = useFormatters();
  const { restoreServices, isRestoring } = useRestoreAction(scope, onClose);
  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('restore.title', {
        date: formatServiceDate(scope.serviceDate, 'short'),
      })}
      message={t('restore.message', { count: serviceCount })}
      confirmLabel={t('restore.confirm')}
      cancelLabel={t('restore.keep')}
      loading={isRestoring}
      onConfirm={restoreServices}
    />
  );
}
