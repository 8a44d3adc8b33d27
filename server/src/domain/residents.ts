export const MAX_ANNOUNCEMENT_LENGTH = 300;
/** Longer than a unit number, because residents may add their building. */
export const MAX_RESIDENT_UNIT_LENGTH = 40;

export const SMS_KINDS = [
  'confirmation',
  'reminder',
  'cancellation',
  'announcement',
  'help',
] as const;
export type SmsKind = (typeof SMS_KINDS)[number];

/** `dropped` means withheld on purpose: the recipient opted out or the notice became stale. */
export const SMS_STATUSES = ['queued', 'sent', 'failed', 'dropped'] as const;
export type SmsStatus = (typeof SMS_STATUSES)[number];
