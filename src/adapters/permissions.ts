export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * `undetermined` and `denied` can be requested; `blocked` changes only in the system settings.
 * Android reports `blocked` only as the result of `requestPermission`.
 */
export type PermissionStatus =
  'undetermined' | 'denied' | 'blocked' | 'granted';

export type LocationPrecision = 'precise' | 'approximate';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the permission is granted or blocked. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Meaningful only while the location permission is granted. */
  getLocationPrecision(): Promise<LocationPrecision>;
  openAppSettings(): Promise<void>;
  /** Opens the device's location switch on Android, and the app's settings on iOS. */
  openLocationSettings(): Promise<void>;
}
