import type { ApiClient } from '../services/apiClient';
import type { QueueItem } from './queueItem';

/** Posts the record of `item`, whose photos are already uploaded. */
export function postRecord(
  api: ApiClient,
  item: QueueItem,
): Promise<{ data?: { id: string } }> {
  const { id, recordedAt } = item;
  const photoKeys = item.photos.flatMap(photo => photo.photoKey ?? []);

  switch (item.type) {
    case 'clock_in':
      return api.POST('/shifts', {
        body: {
          id,
          assignmentId: item.assignmentId,
          clockInAt: recordedAt,
          clockInLat: item.location.lat,
          clockInLng: item.location.lng,
          accuracyM: item.location.accuracyM,
          isLocationMocked: item.location.isMocked,
        },
      });
    case 'pickup':
      return api.POST('/pickups', {
        body: {
          id,
          shiftId: item.shiftId,
          unitId: item.unit.id,
          revision: item.revision,
          status: item.status,
          reason: item.reason,
          photoKey: photoKeys[0],
          capturedAt: recordedAt,
          lat: item.location?.lat,
          lng: item.location?.lng,
          accuracyM: item.location?.accuracyM,
          isLocationMocked: item.location?.isMocked,
        },
      });
    case 'clock_out':
      return api.POST('/shifts/{id}/clock-out', {
        params: { path: { id: item.shiftId } },
        body: {
          clockOutAt: recordedAt,
          clockOutLat: item.location?.lat,
          clockOutLng: item.location?.lng,
          accuracyM: item.location?.accuracyM,
          isLocationMocked: item.location?.isMocked,
        },
      });
    case 'issue':
      return api.POST('/issues', {
        body: {
          id,
          propertyId: item.property.id,
          unitId: item.unit?.id,
          type: item.issueType,
          category: item.category,
          note: item.note,
          photoKeys,
          createdAt: recordedAt,
        },
      });
    case 'message':
      return api.POST('/messages', {
        body: {
          id,
          propertyId: item.property.id,
          body: item.body,
          photoKeys,
          refUnitId: item.unit?.id,
          refPickupId: item.refPickupId,
          createdAt: recordedAt,
        },
      });
  }
}
