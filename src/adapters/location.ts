import type { Unsubscribe } from './subscription';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** When the fix was measured, in epoch milliseconds. The OS can deliver an old fix. */
  timestampMs: number;
  /** Always false on iOS, where the library does not report it. */
  isMocked: boolean;
}

export type LocationErrorCode =
  'timeout' | 'services_off' | 'permission_denied' | 'unavailable';

export class LocationError extends Error {
  override readonly name = 'LocationError';
  readonly code: LocationErrorCode;

  constructor(code: LocationErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Foreground GPS. It never prompts for the permission: use `Permissions` first. */
export interface LocationProvider {
  /** Rejects with `LocationError`. */
  getCurrentFix(options: { timeoutMs: number }): Promise<LocationFix>;
  /** Reports a fix every few seconds. After an error it resumes by itself. */
  watchFixes(
    onFix: (locationFix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): Unsubscribe;
}
