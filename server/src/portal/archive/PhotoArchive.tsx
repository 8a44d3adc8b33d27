import type { FC } from 'hono/jsx';
import { images } from 'ionicons/icons';
import { z } from 'zod';
import {
  unitResultQuerySchema,
  type UnitResult,
} from '../../features/archive/schemas.ts';
import type { Property } from '../../features/properties/schemas.ts';
import { formatServiceDate, formatTime } from '../../formatting/dates.ts';
import {
  formatBuildingLabel,
  formatPickupReason,
} from '../../formatting/labels.ts';
import type { Page } from '../../http/pagination.ts';
import { Chip } from '../components/Chip.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { SelectField, TextField } from '../components/fields.tsx';
import { Pagination } from '../components/Pagination.tsx';
import { PickupPhoto } from '../components/PickupPhoto.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { UNIT_OUTCOME_CHIPS } from '../components/statusChips.ts';
import { getPropertyPath, getUnitPath } from '../paths.ts';

export const archiveQuerySchema = unitResultQuerySchema
  .pick({ date: true, buildingId: true, cursor: true })
  .extend({
    filter: z
      .enum(['photos', 'exceptions', 'pending', 'all'])
      .default('photos'),
  });
export type ArchiveQuery = z.infer<typeof archiveQuerySchema>;

const FILTER_LABELS: Record<ArchiveQuery['filter'], string> = {
  photos: 'With a photo',
  exceptions: 'No bin or skipped',
  pending: 'Not visited',
  all: 'Every unit',
};

const ResultTile: FC<{ result: UnitResult; property: Property }> = ({
  result,
  property: { id: propertyId, timezone },
}) => {
  const { pickup, outcome, unitNumber, buildingLabel } = result;
  return (
    <li id={`result-${result.unitId}-${result.serviceDate}`} class="photo-tile">
      <PickupPhoto
        pickup={pickup}
        outcome={outcome}
        unit={{ number: unitNumber, buildingLabel, propertyId, timezone }}
      />
      {outcome !== 'collected' && <Chip {...UNIT_OUTCOME_CHIPS[outcome]} />}
      <a href={getUnitPath(result.unitId, result.serviceDate)}>
        <strong>Unit {unitNumber}</strong>
        <p class="muted small">
          {formatBuildingLabel(buildingLabel)}
          {pickup && ` · ${formatTime(pickup.capturedAt, timezone)}`}
        </p>
        {pickup?.reason && (
          <p class="small line-clamp">{formatPickupReason(pickup.reason)}</p>
        )}
      </a>
    </li>
  );
};

interface PhotoArchiveProps {
  property: Property;
  query: ArchiveQuery;
  buildings: { id: string; label: string }[];
  results: Page<UnitResult>;
}

export const PhotoArchive: FC<PhotoArchiveProps> = ({
  property,
  query,
  buildings,
  results,
}) => {
  const path = getPropertyPath(property.id, 'photos');
  const serviceDates = [
    ...new Set(results.items.map(result => result.serviceDate)),
  ];
  const buildingLabels = Object.fromEntries(
    buildings.map(({ id, label }) => [id, formatBuildingLabel(label)]),
  );
  const isFiltered =
    Boolean(query.date ?? query.buildingId) || query.filter !== 'photos';
  return (
    <>
      <form class="filters" action={path}>
        <TextField name="date" label="Night" type="date" value={query.date} />
        <SelectField
          name="buildingId"
          label="Building"
          value={query.buildingId}
          options={{ '': 'All buildings', ...buildingLabels }}
        />
        <SelectField
          name="filter"
          label="Show"
          value={query.filter}
          options={FILTER_LABELS}
        />
        <button class="button">Apply</button>
      </form>
      {serviceDates.length === 0 && (
        <div class="card">
          {isFiltered ? (
            <EmptyState
              icon={images}
              title="Nothing matches"
              description="Try another night or building."
            >
              <a class="button" href={path}>
                Clear filters
              </a>
            </EmptyState>
          ) : (
            <EmptyState
              icon={images}
              title="No photos yet"
              description="Each pickup’s photo appears here with its time and location."
            />
          )}
        </div>
      )}
      {serviceDates.map(serviceDate => (
        <SectionCard title={formatServiceDate(serviceDate, 'full')}>
          <ul class="photo-grid">
            {results.items
              .filter(result => result.serviceDate === serviceDate)
              .map(result => (
                <ResultTile result={result} property={property} />
              ))}
          </ul>
        </SectionCard>
      ))}
      <Pagination
        path={path}
        query={query}
        nextCursor={results.nextCursor}
        nextLabel="Next page"
      />
    </>
  );
};
