import { useEffect } from 'react';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useFreshFixGetter } from '../../../hooks/useLocationFix';
import { usePermission } from '../../../hooks/usePermission';
import { ignoreError } from '../../../services/ignoreError';
import { useApi } from '../../../services/ServicesProvider';
import { sendHeartbeat } from '../../../services/shiftQueries';
import { isFixFresh } from '../../../utils/sitePresence';

const HEARTBEAT_INTERVAL_MS = 60_000;
const FIX_TIMEOUT_MS = 15_000;

/** Reports the position each minute in the foreground. A failed heartbeat is dropped: the next one supersedes it. */
export function useHeartbeat(openShiftId: string | null): void {
  const api = useApi();
  const { clock, location } = useDependencies();
  const getFreshFix = useFreshFixGetter();
  const isForeground = useIsForeground();
  const isGranted = usePermission('location').status === 'granted';

  useEffect(() => {
    if (openShiftId === null || !isForeground || !isGranted) {
      return undefined;
    }
    async function reportPosition(shiftId: string): Promise<void> {
      const locationFix =
        getFreshFix() ??
        (await location.getCurrentFix({ timeoutMs: FIX_TIMEOUT_MS }));
      if (isFixFresh(locationFix, clock.getCurrentTime())) {
        await sendHeartbeat(api, shiftId, locationFix);
      }
    }
    const timer = setInterval(
      () => reportPosition(openShiftId).catch(ignoreError),
      HEARTBEAT_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [openShiftId, isForeground, isGranted, api, clock, location, getFreshFix]);
}
