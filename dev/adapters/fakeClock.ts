import type { Clock } from '../../src/adapters/clock';

/** Runs at an offset from `Date.now()`, so it also follows Jest's fake timers. */
export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
