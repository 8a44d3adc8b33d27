import type {
  IssueItem,
  MessageItem,
  PickupItem,
  QueueItem,
  ShiftItem,
} from './queueItem';

/** Each unit's pickups, by unit id, in the order of their revisions. */
export type PickupBucket = Record<string, PickupItem[]>;

/** Keyed by `getBucketKey`. */
export type BuildingPickups = Record<string, PickupBucket>;

/** Queue items, grouped so that a change to one pickup copies only the entries of its bucket. */
export interface QueueIndex {
  shiftItems: ShiftItem[];
  /** Keyed by `getBuildingKey`. */
  pickupsByBuilding: Record<string, BuildingPickups>;
  issues: IssueItem[];
  messages: MessageItem[];
}

export function getBuildingKey(
  serviceDate: string,
  buildingId: string,
): string {
  return `${serviceDate}/${buildingId}`;
}

/** Spreads a building's units over 16 buckets, by the last hexadecimal digit of `unitId`. */
export function getBucketKey(unitId: string): string {
  return unitId.slice(-1);
}

function upsertById<Item extends QueueItem>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index === -1 ? items.length : index] = item;
}

/** Mutates `index` to contain `item`. */
export function upsertItem(index: QueueIndex, item: QueueItem): void {
  switch (item.type) {
    case 'pickup': {
      const key = getBuildingKey(item.serviceDate, item.unit.buildingId);
      const buildingPickups = (index.pickupsByBuilding[key] ??= {});
      const bucket = (buildingPickups[getBucketKey(item.unit.id)] ??= {});
      const unitPickups = (bucket[item.unit.id] ??= []);
      return upsertById(unitPickups, item);
    }
    case 'issue':
      return upsertById(index.issues, item);
    case 'message':
      return upsertById(index.messages, item);
    default:
      return upsertById(index.shiftItems, item);
  }
}

export function listItems(index: QueueIndex): QueueItem[] {
  const pickups = Object.values(index.pickupsByBuilding)
    .flatMap(buildingPickups => Object.values(buildingPickups))
    .flatMap(bucket => Object.values(bucket).flat());
  return [...index.shiftItems, ...pickups, ...index.issues, ...index.messages];
}
