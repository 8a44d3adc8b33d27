import { z } from 'zod';

import { ISSUE_TYPES, PICKUP_STATUSES, type IssueCategory } from '../domain';

/** Items of every earlier version must still load after a change: see docs/sync.md. */
export const QUEUE_FORMAT_VERSION = 1;

const locationSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  isMocked: z.boolean(),
});

export const queuedUnitSchema = z.object({
  id: z.string(),
  number: z.string(),
  buildingLabel: z.string(),
});

export const queuedPropertySchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
});

export const savedPhotoSchema = z.object({
  id: z.string(),
  relativePath: z.string(),
  /** Null until the server has acknowledged the upload. */
  photoKey: z.string().nullable(),
});

const baseItemSchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  /** The idempotency key. A clock-in's `id` is the id of its shift. */
  id: z.string(),
  userId: z.string(),
  /** The order of recording, which a change of the device clock cannot affect. */
  sequence: z.int(),
  recordedAt: z.iso.datetime(),
  property: queuedPropertySchema,
  photos: z.array(savedPhotoSchema),
  syncState: z.enum(['local', 'uploading', 'failed', 'synced', 'discarded']),
  /** Why the last attempt failed; null when the cause was the connection. */
  error: z.object({ code: z.string(), message: z.string() }).nullable(),
  /** When `syncState` became `synced` or `discarded`. */
  settledAt: z.iso.datetime().nullable(),
});

export const storedItemSchema = z.discriminatedUnion('type', [
  baseItemSchema.extend({
    type: z.literal('clock_in'),
    assignmentId: z.string(),
    location: locationSchema,
  }),
  baseItemSchema.extend({
    type: z.literal('pickup'),
    shiftId: z.string(),
    serviceDate: z.string(),
    unit: queuedUnitSchema.extend({ buildingId: z.string() }),
    revision: z.int(),
    status: z.enum(PICKUP_STATUSES),
    reason: z.string().nullable(),
    location: locationSchema.nullable(),
  }),
  baseItemSchema.extend({
    type: z.literal('clock_out'),
    shiftId: z.string(),
    location: locationSchema.nullable(),
  }),
  baseItemSchema.extend({
    type: z.literal('issue'),
    unit: queuedUnitSchema.nullable(),
    issueType: z.enum(ISSUE_TYPES),
    // Any string loads, so that a release with other categories can read the item.
    category: z
      .custom<IssueCategory>(category => typeof category === 'string')
      .nullable(),
    note: z.string(),
  }),
  baseItemSchema.extend({
    type: z.literal('message'),
    body: z.string(),
    unit: queuedUnitSchema.nullable(),
    refPickupId: z.string().nullable(),
  }),
]);

export type StoredItem = z.infer<typeof storedItemSchema>;
export type BaseItem = z.infer<typeof baseItemSchema>;
export type SavedPhoto = z.infer<typeof savedPhotoSchema>;
export type QueuedLocation = z.infer<typeof locationSchema>;
export type QueuedUnit = z.infer<typeof queuedUnitSchema>;
export type QueuedProperty = z.infer<typeof queuedPropertySchema>;
export type SyncState = BaseItem['syncState'];
export type SyncError = NonNullable<BaseItem['error']>;

/** Kept in memory only, so that a restart retries every item at once. */
export interface RetryState {
  failureCount: number;
  /** The end of the item's own backoff, or null without one. */
  retryAtMs: number | null;
}

export const INITIAL_RETRY_STATE: RetryState = {
  failureCount: 0,
  retryAtMs: null,
};

export type QueueItem = StoredItem & RetryState;
export type ClockInItem = Extract<QueueItem, { type: 'clock_in' }>;
export type PickupItem = Extract<QueueItem, { type: 'pickup' }>;
export type ClockOutItem = Extract<QueueItem, { type: 'clock_out' }>;
export type IssueItem = Extract<QueueItem, { type: 'issue' }>;
export type MessageItem = Extract<QueueItem, { type: 'message' }>;
export type ShiftItem = ClockInItem | ClockOutItem;

export function isUnsent({ syncState }: QueueItem): boolean {
  return syncState !== 'synced' && syncState !== 'discarded';
}

/** Identifies the series of revisions that a pickup belongs to. */
export function getUnitKey(serviceDate: string, unitId: string): string {
  return `${serviceDate}/${unitId}`;
}
