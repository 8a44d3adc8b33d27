import type { AppDependencies } from '../adapters/appDependencies';
import {
  closesReturnVisit,
  selectUnitResult,
  type PickupCandidate,
  type PickupStatus,
} from '../domain';
import type { AssignmentUnit, CurrentUser } from '../types/api';
import type { PickupItem, SyncState } from './queueItem';

/** The pickup that determines a unit's status. */
export interface UnitPickup {
  id: string;
  /** Null when the pickup is the signed-in porter's. */
  teammateName: string | null;
  /** A preset code or free text. */
  reason: string | null;
  capturedAt: string;
  /** A local file or a signed URL. Null without a photo, and while a synced photo's URL is not fetched. */
  photoUri: string | null;
  thumbnailUri: string | null;
}

export interface UnitResult {
  status: PickupStatus;
  /** The porter's highest revision. The queue assigns the next one. */
  revision: number;
  pickup: UnitPickup | null;
  /** The time of the porter's result on this phone, even when a teammate's result outranks it. */
  ownResultAt: string | null;
  /** The state of the porter's latest record for the unit; `synced` without one on this phone. */
  syncState: SyncState;
  /** A request to service the unit again that no pickup has closed. */
  returnVisit: NonNullable<AssignmentUnit['returnVisit']> | null;
}

export type PhotoSources = Pick<AppDependencies, 'apiUrl' | 'photoFiles'>;

export interface OverlayContext {
  user: CurrentUser;
  photoSources: PhotoSources;
}

interface Candidate extends PickupCandidate {
  pickup: UnitPickup;
}

function buildServerCandidate(
  { pickup, status, revision }: AssignmentUnit,
  user: CurrentUser,
  { apiUrl }: PhotoSources,
): Candidate | null {
  if (pickup === null) {
    return null;
  }
  const { id, porterId, porterName, reason, capturedAt, photo } = pickup;
  return {
    id,
    porterId,
    revision,
    status,
    capturedAt: new Date(capturedAt),
    pickup: {
      id,
      teammateName: porterId === user.id ? null : porterName,
      reason,
      capturedAt,
      photoUri: photo && apiUrl + photo.url,
      thumbnailUri: photo && apiUrl + photo.thumbnailUrl,
    },
  };
}

function buildLocalCandidate(item: PickupItem): Candidate {
  const { id, userId, revision, status, reason, recordedAt } = item;
  return {
    id,
    porterId: userId,
    revision,
    status,
    capturedAt: new Date(recordedAt),
    pickup: {
      id,
      teammateName: null,
      reason,
      capturedAt: recordedAt,
      photoUri: null,
      thumbnailUri: null,
    },
  };
}

function applyLocalPhoto(
  pickup: UnitPickup,
  items: readonly PickupItem[],
  { photoFiles }: PhotoSources,
): UnitPickup {
  const photo = items.find(item => item.id === pickup.id)?.photos[0];
  if (!photo) {
    return pickup;
  }
  const photoUri = photoFiles.resolveUri(photo.relativePath);
  return { ...pickup, photoUri, thumbnailUri: photoUri };
}

function getOpenReturnVisit(
  { returnVisit }: AssignmentUnit,
  items: readonly PickupItem[],
): UnitResult['returnVisit'] {
  if (!returnVisit) {
    return null;
  }
  const isClosed = items.some(({ status, photos, recordedAt }) =>
    closesReturnVisit(
      {
        status,
        // `photos` is empty once the file of a synced pickup is deleted.
        hasPhoto: status === 'collected' || photos.length > 0,
        capturedAt: new Date(recordedAt),
      },
      new Date(returnVisit.requestedAt),
    ),
  );
  return isClosed ? null : returnVisit;
}

/** Returns the result that the server will report for `unit` once it has all of `items`. */
export function calculateUnitResult(
  unit: AssignmentUnit,
  items: readonly PickupItem[],
  { user, photoSources }: OverlayContext,
): UnitResult {
  const keptItems = items.filter(item => item.syncState !== 'discarded');
  const latestItem = keptItems.at(-1);
  // The revision, not `syncState`, tells whether `unit` was fetched before an item arrived.
  const newerItems = keptItems.filter(item => item.revision > unit.revision);
  const serverCandidate = buildServerCandidate(unit, user, photoSources);
  const result = selectUnitResult([
    ...(serverCandidate ? [serverCandidate] : []),
    ...newerItems.map(buildLocalCandidate),
  ]);
  return {
    status: result?.status ?? 'pending',
    revision: Math.max(unit.revision, latestItem?.revision ?? 0),
    pickup: result && applyLocalPhoto(result.pickup, items, photoSources),
    ownResultAt:
      latestItem && latestItem.status !== 'pending'
        ? latestItem.recordedAt
        : null,
    syncState: latestItem?.syncState ?? 'synced',
    returnVisit: getOpenReturnVisit(unit, newerItems),
  };
}
