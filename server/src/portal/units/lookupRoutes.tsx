import { Hono } from 'hono';
import type { FC } from 'hono/jsx';
import { search } from 'ionicons/icons';
import {
  unitSearchQuerySchema,
  type UnitMatch,
} from '../../features/archive/schemas.ts';
import { searchUnits } from '../../features/archive/service.ts';
import { getProperty } from '../../features/properties/service.ts';
import { formatDateTime } from '../../formatting/dates.ts';
import { formatUnitLocation } from '../../formatting/labels.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { Chip } from '../components/Chip.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { Pagination } from '../components/Pagination.tsx';
import { PickupPhoto } from '../components/PickupPhoto.tsx';
import { UNIT_OUTCOME_CHIPS } from '../components/statusChips.ts';
import { parseQuery } from '../http/requests.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getUnitPath, UNIT_LOOKUP_PATH } from '../paths.ts';

const lookupQuerySchema = unitSearchQuerySchema.partial({ number: true });

const UnitRow: FC<{ unit: UnitMatch }> = ({ unit }) => (
  <li id={`unit-${unit.id}`} class="row">
    <PickupPhoto pickup={unit.pickup} unit={unit} />
    <div class="row-content">
      <div class="row-text">
        <a class="row-link" href={getUnitPath(unit.id)}>
          {formatUnitLocation(unit)}
        </a>
        <p>{unit.propertyName}</p>
        <p class="muted">
          {unit.pickup
            ? `Last visit ${formatDateTime(unit.pickup.capturedAt, unit.timezone)}`
            : 'No visits yet'}
        </p>
      </div>
      {unit.pickup && <Chip {...UNIT_OUTCOME_CHIPS[unit.pickup.status]} />}
    </div>
  </li>
);

export const unitLookupRoutes = new Hono<AppEnvironment>();

unitLookupRoutes.get(UNIT_LOOKUP_PATH, async context => {
  const { dependencies, actor } = context.var;
  const query = parseQuery(context, lookupQuerySchema);
  const { number, propertyId, cursor } = query;
  const property = propertyId
    ? await getProperty(dependencies, actor, propertyId)
    : undefined;
  const { items, nextCursor } = number
    ? await searchUnits(dependencies, actor, { ...query, number })
    : { items: [], nextCursor: null };
  if (items[0] && items.length === 1 && !cursor && !nextCursor) {
    return context.redirect(getUnitPath(items[0].id));
  }
  return renderPortalPage(context, {
    property,
    section: 'photos',
    title: 'Unit lookup',
    subtitle: property?.name ?? 'All properties',
    unitNumber: number,
    content: (
      <>
        <div class="card list-card">
          {items.length > 0 ? (
            <ul class="rows">
              {items.map(unit => (
                <UnitRow unit={unit} />
              ))}
            </ul>
          ) : (
            <EmptyState
              icon={search}
              title={number ? `No unit matches “${number}”` : 'Look up a unit'}
              description="Type the number as it appears on the door."
            />
          )}
        </div>
        <Pagination
          path={UNIT_LOOKUP_PATH}
          query={query}
          nextCursor={nextCursor}
          nextLabel="More units"
        />
      </>
    ),
  });
});
