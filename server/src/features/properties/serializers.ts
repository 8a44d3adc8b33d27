import type { PropertyRow } from '../access/propertyQueries.ts';
import type { Actor } from '../auth/actor.ts';
import type { Property } from './schemas.ts';

/** Returns the fields of `row` that `actor` may see. */
export function serializeProperty(row: PropertyRow, actor: Actor): Property {
  return {
    id: row.id,
    name: row.name,
    address: row.address,
    region: row.region,
    timezone: row.timezone,
    lat: row.lat,
    lng: row.lng,
    geofenceRadiusM: row.geofenceRadiusM,
    accessNotes: actor.role === 'manager' ? null : row.accessNotes,
    archivedAt: row.archivedAt,
  };
}
