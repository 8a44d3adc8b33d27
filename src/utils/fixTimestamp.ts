import type { Clock } from '../adapters/clock';
import type { LocationFix } from '../adapters/location';

/** A watch can start with several cached fixes, which arrive closer together than this. */
const MIN_LIVE_FIX_INTERVAL_MS = 1_000;

/**
 * Returns a function that converts the timestamps of one watch to the device clock. Android can
 * stamp a fix with satellite time, by which every fix would be too old on a phone that runs fast.
 */
export function createFixTimestampConverter(
  clock: Clock,
): (locationFix: LocationFix) => LocationFix {
  let previous: { timestampMs: number; receivedAtMs: number } | null = null;
  return locationFix => {
    const { timestampMs } = locationFix;
    const receivedAtMs = clock.getCurrentTime().getTime();
    const isLive =
      previous !== null &&
      timestampMs > previous.timestampMs &&
      receivedAtMs - previous.receivedAtMs >= MIN_LIVE_FIX_INTERVAL_MS;
    previous = { timestampMs, receivedAtMs };
    return {
      ...locationFix,
      timestampMs: isLive ? receivedAtMs : Math.min(timestampMs, receivedAtMs),
    };
  };
}
