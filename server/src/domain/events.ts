/** The kinds of data whose changes the event stream announces. */
export const EVENT_TOPICS = [
  'assignments',
  'company',
  'issues',
  'messages',
  'notifications',
  'progress',
  'properties',
  'reports',
  'residents',
  'returnVisits',
  'schedule',
  'users',
] as const;
export type EventTopic = (typeof EVENT_TOPICS)[number];

/** Interval between `ping` events on an open stream. */
export const EVENT_STREAM_PING_INTERVAL_MS = 20_000;
