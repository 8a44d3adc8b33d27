import { getUnitKey, type QueueItem } from './queueItem';

/** A lower value is sent first. Items of equal priority keep the order of recording. */
const PRIORITIES: Record<QueueItem['type'], number> = {
  clock_in: 0,
  issue: 1,
  message: 2,
  pickup: 3,
  clock_out: 3,
};

export function compareSendOrder(first: QueueItem, second: QueueItem): number {
  return (
    PRIORITIES[first.type] - PRIORITIES[second.type] ||
    first.sequence - second.sequence
  );
}

/** Puts the items with the fewest failures first, so that an item that always fails blocks no other. */
export function compareRetryOrder(first: QueueItem, second: QueueItem): number {
  return (
    first.failureCount - second.failureCount || compareSendOrder(first, second)
  );
}

/** Returns the id of the record that the server must have before it accepts `item`. */
function getDependencyId(item: QueueItem): string | null {
  switch (item.type) {
    case 'pickup':
    case 'clock_out':
      return item.shiftId;
    case 'message':
      return item.refPickupId;
    default:
      return null;
  }
}

/** Items with one series key are sent in order: one unit's revisions, or one thread's messages. */
function getSeriesKey(item: QueueItem): string {
  switch (item.type) {
    case 'pickup':
      return getUnitKey(item.serviceDate, item.unit.id);
    case 'message':
      return item.property.id;
    default:
      return item.id;
  }
}

type ItemsById = ReadonlyMap<string, QueueItem>;

function findUnsentDependency(
  unsentItems: ItemsById,
  item: QueueItem,
): QueueItem | undefined {
  const dependencyId = getDependencyId(item);
  return dependencyId === null ? undefined : unsentItems.get(dependencyId);
}

/** Returns true when `item`, or a record that it depends on, has failed. */
function isStoppedByRefusal(unsentItems: ItemsById, item: QueueItem): boolean {
  const dependency = findUnsentDependency(unsentItems, item);
  return (
    item.syncState === 'failed' ||
    (dependency !== undefined && isStoppedByRefusal(unsentItems, dependency))
  );
}

function isFirstInSeries(unsentItems: ItemsById, item: QueueItem): boolean {
  const seriesKey = getSeriesKey(item);
  for (const other of unsentItems.values()) {
    // A retake must not wait for the photo that was refused.
    if (
      getSeriesKey(other) === seriesKey &&
      !isStoppedByRefusal(unsentItems, other)
    ) {
      return other === item;
    }
  }
  return false;
}

function isReady(unsentItems: ItemsById, item: QueueItem): boolean {
  return (
    item.syncState === 'local' &&
    item.retryAtMs === null &&
    !findUnsentDependency(unsentItems, item) &&
    isFirstInSeries(unsentItems, item)
  );
}

/** Returns the first item by `compareItems` that can be sent now. `unsentItems` is in the order of recording. */
export function selectNextItem(
  unsentItems: ItemsById,
  compareItems: (first: QueueItem, second: QueueItem) => number,
): QueueItem | null {
  let nextItem: QueueItem | null = null;
  for (const item of unsentItems.values()) {
    const isEarlier: boolean =
      nextItem === null || compareItems(item, nextItem) < 0;
    if (isEarlier && isReady(unsentItems, item)) {
      nextItem = item;
    }
  }
  return nextItem;
}

/** Returns the items that cannot be sent without `item`: a clock-in's pickups and clock-out. */
export function listShiftDependents(
  unsentItems: Iterable<QueueItem>,
  item: QueueItem,
): QueueItem[] {
  return item.type === 'clock_in'
    ? [...unsentItems].filter(other => getDependencyId(other) === item.id)
    : [];
}
