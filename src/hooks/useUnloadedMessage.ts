import { useTranslation } from 'react-i18next';

import type { QueryState } from '../components/states/QueryBoundary';
import { useErrorMessage } from '../i18n';

/** Returns why `query` has no data (loading, offline or failed), or undefined when it has. */
export function useUnloadedMessage({
  data,
  error,
  fetchStatus,
}: QueryState<unknown>): string | undefined {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (data !== undefined) {
    return undefined;
  }
  if (error) {
    return getErrorMessage(error);
  }
  return t(
    fetchStatus === 'paused' ? 'states.offlineMessage' : 'states.loading',
  );
}
