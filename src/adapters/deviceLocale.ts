/** Both values can change while the app is in the background. */
export interface DeviceLocale {
  /** Returns BCP 47 tags such as "es-MX", most preferred first. */
  getLanguageTags(): string[];
  /** Returns an IANA name such as "America/Chicago". */
  getTimeZone(): string;
}
