import type { FC } from 'hono/jsx';
import { countDoneUnits, countPendingUnits } from '../../domain/completion.ts';
import { formatNumber, formatPercent } from '../../domain/numberFormat.ts';
import type { ServiceStatus } from '../../domain/serviceStatus.ts';
import type { PropertyOverview } from '../../features/dashboard/schemas.ts';
import {
  formatBuildingLabel,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import type { ArchiveQuery } from '../archive/PhotoArchive.tsx';
import { Chip, type ChipProps } from '../components/Chip.tsx';
import { Phrases } from '../components/Phrases.tsx';
import { SERVICE_STATUS_CHIPS } from '../components/statusChips.ts';
import { getPropertyPath } from '../paths.ts';
import { formatHeadline, formatShiftLine } from './serviceText.ts';

const ENDED_STATUSES: ServiceStatus[] = ['done', 'incomplete', 'not_serviced'];

const CompletionRing: FC<{ completionPct: number | null }> = ({
  completionPct,
}) => (
  <div class="ring">
    <svg viewBox="0 0 100 100" aria-hidden="true">
      <circle class="ring-track" cx="50" cy="50" r="45" />
      {Boolean(completionPct) && (
        <circle
          class="ring-value"
          cx="50"
          cy="50"
          r="45"
          pathLength="100"
          stroke-dasharray={`${completionPct} 100`}
        />
      )}
    </svg>
    <strong>
      {formatPercent(completionPct, 0)}
      <span class="visually-hidden"> complete</span>
    </strong>
  </div>
);

interface CountProps {
  label: string;
  count: number;
  /** The page that lists the counted units. */
  url: string;
  tone?: ChipProps['tone'];
}

const Count: FC<CountProps> = ({ label, count, url, tone }) => {
  const figure = formatNumber(count);
  return (
    <div class={tone && `tone-${tone}`}>
      <dt class="muted">{label}</dt>
      <dd class="figure">
        {count > 0 ? (
          <a class="row-link" href={url} aria-label={`${label}: ${figure}`}>
            {figure}
          </a>
        ) : (
          figure
        )}
      </dd>
    </div>
  );
};

const ServiceCounts: FC<{ overview: PropertyOverview }> = ({ overview }) => {
  const { property, serviceDate, status } = overview;
  const getArchivePath = (filter: ArchiveQuery['filter']) =>
    getPropertyPath(property.id, 'photos', { date: serviceDate, filter });
  return (
    <dl class="service-counts">
      <Count
        label={PICKUP_STATUS_LABELS.collected}
        count={overview.collectedCount}
        url={getArchivePath('photos')}
        tone="success"
      />
      <Count
        label={PICKUP_STATUS_LABELS.no_bin}
        count={overview.noBinCount}
        url={getArchivePath('exceptions')}
      />
      <Count
        label={PICKUP_STATUS_LABELS.skipped}
        count={overview.skippedCount}
        url={getArchivePath('exceptions')}
        tone="skipped"
      />
      <Count
        label={ENDED_STATUSES.includes(status) ? 'Not visited' : 'To go'}
        count={countPendingUnits(overview)}
        url={getArchivePath('pending')}
      />
    </dl>
  );
};

const BuildingTiles: FC<{ overview: PropertyOverview }> = ({
  overview: { property, serviceDate, buildings },
}) => (
  <ul class="building-grid">
    {buildings.map(building => {
      const doneCount = countDoneUnits(building);
      const isComplete = doneCount === building.unitCount;
      return (
        <li>
          <a
            class={isComplete ? 'building-tile complete' : 'building-tile'}
            href={getPropertyPath(property.id, 'photos', {
              date: serviceDate,
              buildingId: building.id,
              filter: 'all',
            })}
          >
            <strong>{formatBuildingLabel(building.label)}</strong>
            <progress
              value={doneCount}
              max={building.unitCount}
              aria-hidden="true"
            />
            <span class="muted small">
              {isComplete ? 'Complete' : `${doneCount} / ${building.unitCount}`}
            </span>
          </a>
        </li>
      );
    })}
  </ul>
);

export const ServiceCard: FC<{ overview: PropertyOverview; now: Date }> = ({
  overview,
  now,
}) => {
  const hasUnits = overview.unitCount > 0;
  return (
    <section class="card stack" aria-label="Service status">
      <div class="service-summary">
        <div class="service-status">
          {hasUnits && (
            <CompletionRing completionPct={overview.completionPct} />
          )}
          <div>
            <Chip {...SERVICE_STATUS_CHIPS[overview.status]} />
            <h2>{formatHeadline(overview)}</h2>
            {overview.service?.cancelReason && (
              <p class="muted user-text">{overview.service.cancelReason}</p>
            )}
            {overview.shifts.map(shift => (
              <p class="muted">
                <Phrases text={formatShiftLine(shift, overview, now)} />
              </p>
            ))}
          </div>
        </div>
        {hasUnits && <ServiceCounts overview={overview} />}
      </div>
      {hasUnits && <BuildingTiles overview={overview} />}
    </section>
  );
};
