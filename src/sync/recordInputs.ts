import {
  isExceptionStatus,
  MAX_ATTACHED_PHOTO_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REASON_LENGTH,
  type PickupStatus,
} from '../domain';
import type {
  IssueItem,
  PickupItem,
  QueuedLocation,
  QueuedProperty,
  QueuedUnit,
  SavedPhoto,
} from './queueItem';

interface AssignmentReference {
  id: string;
  serviceDate: string;
  property: QueuedProperty;
}

export interface ClockInInput {
  assignment: AssignmentReference;
  locationFix: QueuedLocation;
}

export interface ClockOutInput {
  assignment: AssignmentReference;
  shiftId: string;
  locationFix: QueuedLocation | null;
}

export interface PickupInput {
  assignment: AssignmentReference;
  shiftId: string;
  /** `revision` is the porter's highest revision that the caller knows. */
  unit: PickupItem['unit'] & { revision: number };
  /** `pending` clears the porter's earlier result. */
  status: PickupStatus;
  reason?: string;
  /** The camera's temporary file, which the queue takes over. */
  photoUri?: string;
  locationFix: QueuedLocation | null;
}

export interface IssueInput {
  /** The id of the draft. Submitting it again has no effect. */
  id: string;
  property: QueuedProperty;
  unit: QueuedUnit | null;
  issueType: IssueItem['issueType'];
  category: IssueItem['category'];
  note: string;
  photos: SavedPhoto[];
}

export interface MessageInput {
  property: QueuedProperty;
  body: string;
  photos: SavedPhoto[];
  unit: QueuedUnit | null;
  refPickupId: string | null;
}

// These checks refuse at once what the server would refuse hours later.

function assertLength(
  name: string,
  { length }: { length: number },
  minLength: number,
  maxLength: number,
): void {
  if (length < minLength || length > maxLength) {
    throw new RangeError(
      `${name}.length is ${length}, expected ${minLength} to ${maxLength}`,
    );
  }
}

export function assertValidPickup(input: PickupInput): void {
  const { status, photoUri, reason = '' } = input;
  if (status === 'collected' && photoUri === undefined) {
    throw new TypeError('photoUri is required when status is "collected"');
  }
  const minLength = isExceptionStatus(status) ? 1 : 0;
  assertLength('reason', reason.trim(), minLength, MAX_REASON_LENGTH);
}

export function assertValidIssue({ note, photos }: IssueInput): void {
  assertLength('note', note.trim(), 0, MAX_NOTE_LENGTH);
  assertLength('photos', photos, 1, MAX_ATTACHED_PHOTO_COUNT);
}

export function assertValidMessage({ body, photos }: MessageInput): void {
  assertLength('body', body.trim(), 0, MAX_MESSAGE_LENGTH);
  assertLength('photos', photos, 0, MAX_ATTACHED_PHOTO_COUNT);
}
