import type { AppDependencies } from '../adapters/appDependencies';
import type { PhotoStore } from './photoStore';
import type { Queue } from './queue';
import {
  getUnitKey,
  INITIAL_RETRY_STATE,
  QUEUE_FORMAT_VERSION,
  storedItemSchema,
  type BaseItem,
  type QueuedProperty,
  type StoredItem,
} from './queueItem';
import type { QueueStorage } from './queueStorage';
import {
  assertValidIssue,
  assertValidMessage,
  assertValidPickup,
  type ClockInInput,
  type ClockOutInput,
  type IssueInput,
  type MessageInput,
  type PickupInput,
} from './recordInputs';

/**
 * Each method resolves with the record's id once the record is on disk. When it rejects,
 * for example with `StorageFullError`, nothing was recorded.
 */
export interface Recorder {
  clockIn(input: ClockInInput): Promise<string>;
  recordPickup(input: PickupInput): Promise<string>;
  clockOut(input: ClockOutInput): Promise<string>;
  submitIssue(input: IssueInput): Promise<string>;
  sendMessage(input: MessageInput): Promise<string>;
}

interface RecorderOptions {
  dependencies: Pick<AppDependencies, 'clock' | 'idGenerator'>;
  userId: string;
  queue: Queue;
  queueStorage: QueueStorage;
  photoStore: PhotoStore;
  onRecorded: () => void;
}

export function createRecorder({
  dependencies: { clock, idGenerator },
  userId,
  queue,
  queueStorage,
  photoStore,
  onRecorded,
}: RecorderOptions): Recorder {
  const revisionsByUnitKey = new Map<string, number>();
  let lastSequence = 0;
  let lastTask: Promise<unknown> = Promise.resolve();

  function advanceCounters(item: StoredItem): void {
    lastSequence = item.sequence;
    if (item.type === 'pickup') {
      const unitKey = getUnitKey(item.serviceDate, item.unit.id);
      revisionsByUnitKey.set(unitKey, item.revision);
    }
  }

  /** Runs calls one at a time, so that sequences and revisions follow the order of the calls. */
  function serializeCalls<Input>(
    record: (input: Input) => Promise<string>,
  ): (input: Input) => Promise<string> {
    return input => {
      const runTask = (): Promise<string> => record(input);
      const task = lastTask.then(runTask, runTask);
      lastTask = task;
      return task;
    };
  }

  function buildBaseItem(property: QueuedProperty): BaseItem {
    return {
      version: QUEUE_FORMAT_VERSION,
      id: idGenerator.generateId(),
      userId,
      sequence: lastSequence + 1,
      recordedAt: clock.getCurrentTime().toISOString(),
      property,
      photos: [],
      syncState: 'local',
      error: null,
      settledAt: null,
    };
  }

  async function enqueueItem(fields: StoredItem): Promise<string> {
    // Parsing drops the other fields of the caller's objects, such as a property's gate code.
    const item = storedItemSchema.parse(fields);
    await queueStorage.writeItems([item]);
    advanceCounters(item);
    queue.setItems([{ ...item, ...INITIAL_RETRY_STATE }]);
    onRecorded();
    return item.id;
  }

  async function clockIn({
    assignment,
    locationFix,
  }: ClockInInput): Promise<string> {
    // A double tap must not open two shifts.
    const lastItem = [...queue.unsentItems.values()].at(-1);
    if (
      lastItem?.type === 'clock_in' &&
      lastItem.assignmentId === assignment.id
    ) {
      return lastItem.id;
    }
    return enqueueItem({
      ...buildBaseItem(assignment.property),
      type: 'clock_in',
      assignmentId: assignment.id,
      location: locationFix,
    });
  }

  async function recordPickup(input: PickupInput): Promise<string> {
    assertValidPickup(input);
    const { assignment, unit, photoUri } = input;
    const unitKey = getUnitKey(assignment.serviceDate, unit.id);
    const localRevision = revisionsByUnitKey.get(unitKey) ?? 0;
    const photos = photoUri ? [await photoStore.savePhoto(photoUri)] : [];
    try {
      return await enqueueItem({
        ...buildBaseItem(assignment.property),
        type: 'pickup',
        shiftId: input.shiftId,
        serviceDate: assignment.serviceDate,
        unit,
        revision: Math.max(unit.revision, localRevision) + 1,
        status: input.status,
        reason: input.reason?.trim() || null,
        location: input.locationFix,
        photos,
      });
    } catch (error) {
      await photoStore.deleteUnusedPhotos(photos);
      throw error;
    }
  }

  function clockOut(input: ClockOutInput): Promise<string> {
    return enqueueItem({
      ...buildBaseItem(input.assignment.property),
      type: 'clock_out',
      shiftId: input.shiftId,
      location: input.locationFix,
    });
  }

  async function submitIssue(input: IssueInput): Promise<string> {
    assertValidIssue(input);
    if (queue.items.has(input.id)) {
      return input.id;
    }
    return enqueueItem({
      ...buildBaseItem(input.property),
      ...input,
      type: 'issue',
      note: input.note.trim(),
    });
  }

  async function sendMessage(input: MessageInput): Promise<string> {
    assertValidMessage(input);
    return enqueueItem({
      ...buildBaseItem(input.property),
      ...input,
      type: 'message',
      body: input.body.trim(),
    });
  }

  queue.items.forEach(advanceCounters);

  return {
    clockIn: serializeCalls(clockIn),
    recordPickup: serializeCalls(recordPickup),
    clockOut: serializeCalls(clockOut),
    submitIssue: serializeCalls(submitIssue),
    sendMessage: serializeCalls(sendMessage),
  };
}
