import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import {
  useRestoreServices,
  type CancellationScope,
} from '../../services/scheduleQueries';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import type { ModalControlProps } from '../overlays/ModalLayer';
import { useToast } from '../overlays/ToastProvider';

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
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending } = useRestoreServices();

  function restoreServices(): void {
    mutate(scope, {
      onSuccess(result) {
        onClose();
        if (result.serviceCount > 0) {
          showToast(t('restore.done'));
        } else {
          showToast(t('restore.nothing'), 'error');
        }
      },
      onError: showErrorToast,
    });
  }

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
      loading={isPending}
      onConfirm={restoreServices}
    />
  );
}
