import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastProvider';
import { useRestoreServices } from '../services/scheduleQueries';
import type { CancellationScope } from '../types/schedule';

/** Restores the cancelled services of `scope` and reports the result in a toast. */
export function useRestoreAction(
  scope: CancellationScope,
  onSuccess: () => void,
): { restoreServices: () => void; isRestoring: boolean } {
  const { t } = useTranslation('schedule');
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending } = useRestoreServices();

  function restoreServices(): void {
    mutate(scope, {
      onSuccess({ serviceCount }) {
        onSuccess();
        if (serviceCount > 0) {
          showToast(t('restore.done'));
        } else {
          showToast(t('restore.nothing'), 'error');
        }
      },
      onError: showErrorToast,
    });
  }

  return { restoreServices, isRestoring: isPending };
}
