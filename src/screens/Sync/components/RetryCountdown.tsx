import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { IconLabel } from '../../../components';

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
  const { clock } = useDependencies();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, []);

  const countdown = formatCountdown(
    retryAtMs - clock.getCurrentTime().getTime(),
  );
  return (
    <IconLabel icon="timer-outline" label={t('nextRetry', { countdown })} />
  );
}
