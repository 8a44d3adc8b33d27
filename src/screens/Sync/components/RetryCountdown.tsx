import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '../../../components';
import { useNow } from '../../../hooks/useNow';

/** Returns `durationMs` as m:ss. */
function formatCountdown(durationMs: number): string {
  const seconds = Math.max(Math.ceil(durationMs / 1000), 0);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function RetryCountdown({
  retryAtMs,
}: {
  retryAtMs: number;
}): ReactElement {
  const { t } = useTranslation('sync');
  const now = useNow(1000);
  const countdown = formatCountdown(retryAtMs - now.getTime());
  return (
    <IconLabel icon="timer-outline" label={t('nextRetry', { countdown })} />
  );
}
