import type { FC } from 'hono/jsx';
import { time } from 'ionicons/icons';
import { formatShortName } from '../../domain/names.ts';
import type {
  ArchivePickup,
  ArchiveUnit,
  UnitHistoryEntry,
  UnitHistoryQuery,
} from '../../features/archive/schemas.ts';
import { formatServiceDate, formatTime } from '../../formatting/dates.ts';
import {
  formatPickupReason,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import { formatCount } from '../../formatting/quantities.ts';
import type { Page } from '../../http/pagination.ts';
import { Chip } from '../components/Chip.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { TextField } from '../components/fields.tsx';
import { Pagination } from '../components/Pagination.tsx';
import {
  formatPickupLocation,
  PickupPhoto,
} from '../components/PickupPhoto.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { UNIT_OUTCOME_CHIPS } from '../components/statusChips.ts';
import { getUnitPath } from '../paths.ts';

const PickupText: FC<{ pickup: ArchivePickup; timezone: string }> = ({
  pickup,
  timezone,
}) => (
  <>
    {pickup.reason && (
      <p class="user-text">{formatPickupReason(pickup.reason)}</p>
    )}
    <p class="muted">
      {formatTime(pickup.capturedAt, timezone)} ·{' '}
      {formatShortName(pickup.porterName)} · {formatPickupLocation(pickup)}
    </p>
  </>
);

const OtherPickups: FC<{ pickups: ArchivePickup[]; unit: ArchiveUnit }> = ({
  pickups,
  unit,
}) => (
  <details class="row-details">
    <summary>{formatCount(pickups.length, 'other record')} that night</summary>
    {pickups.map(pickup => (
      <div class="row">
        <PickupPhoto pickup={pickup} unit={unit} />
        <div class="row-text">
          <strong>
            {pickup.status === 'pending'
              ? 'Cleared'
              : PICKUP_STATUS_LABELS[pickup.status]}
          </strong>
          <PickupText pickup={pickup} timezone={unit.timezone} />
        </div>
      </div>
    ))}
  </details>
);

const HistoryRow: FC<{ entry: UnitHistoryEntry; unit: ArchiveUnit }> = ({
  entry,
  unit,
}) => (
  <li id={`history-${entry.serviceDate}`}>
    <div class="row">
      <PickupPhoto pickup={entry.pickup} outcome={entry.outcome} unit={unit} />
      <div class="row-content">
        <div class="row-text">
          <strong>{formatServiceDate(entry.serviceDate, 'long')}</strong>
          {entry.pickup && (
            <PickupText pickup={entry.pickup} timezone={unit.timezone} />
          )}
          {entry.cancelReason && (
            <p class="muted user-text">{entry.cancelReason}</p>
          )}
        </div>
        <Chip {...UNIT_OUTCOME_CHIPS[entry.outcome]} />
      </div>
    </div>
    {entry.otherPickups.length > 0 && (
      <OtherPickups pickups={entry.otherPickups} unit={unit} />
    )}
  </li>
);

interface UnitHistoryProps {
  unit: ArchiveUnit;
  query: Omit<UnitHistoryQuery, 'limit'>;
  history: Page<UnitHistoryEntry>;
}

export const UnitHistory: FC<UnitHistoryProps> = ({ unit, query, history }) => {
  const path = getUnitPath(unit.id);
  return (
    <SectionCard
      title="Pickup history"
      aside={
        query.endDate && (
          <a class="text-link" href={path}>
            Latest
          </a>
        )
      }
    >
      <form class="filters" action={path}>
        <TextField
          name="endDate"
          label="Go to a night"
          type="date"
          value={query.endDate}
        />
        <button class="button">Show</button>
      </form>
      {history.items.length > 0 ? (
        <ul class="rows">
          {history.items.map(entry => (
            <HistoryRow entry={entry} unit={unit} />
          ))}
        </ul>
      ) : (
        <EmptyState
          icon={time}
          title="No service nights"
          description={
            query.endDate
              ? 'Try a later date.'
              : 'Each visit to this unit appears here with its photo.'
          }
        />
      )}
      <Pagination
        path={path}
        query={query}
        nextCursor={history.nextCursor}
        nextLabel="Earlier nights"
      />
    </SectionCard>
  );
};
