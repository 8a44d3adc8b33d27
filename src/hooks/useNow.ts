import { useEffect, useState } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';

/** Returns the current time, updated every `intervalMs`. */
export function useNow(intervalMs = 15_000): Date {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
