export interface DeviceInfo {
  /** For example "1.0.0 (12)". ASCII, so valid in an HTTP header. */
  appVersion: string;
  /** For example "Google Pixel 8". ASCII, so valid in an HTTP header. */
  deviceModel: string;
}
