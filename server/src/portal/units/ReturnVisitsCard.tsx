import type { FC } from 'hono/jsx';
import { checkmark, returnUpBack } from 'ionicons/icons';
import type { Actor } from '../../features/auth/actor.ts';
import type { ReturnVisit } from '../../features/returnVisits/schemas.ts';
import { formatDateTime } from '../../formatting/dates.ts';
import {
  formatUnitLocation,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import { Chip, type ChipProps } from '../components/Chip.tsx';
import { PickupPhoto } from '../components/PickupPhoto.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { getUnitPath } from '../paths.ts';

const STATUS_CHIPS: Record<ReturnVisit['status'], ChipProps> = {
  open: { label: 'Requested', tone: 'warning', icon: returnUpBack },
  completed: { label: 'Done', tone: 'success', icon: checkmark },
};

interface ReturnVisitsCardProps {
  visits: ReturnVisit[];
  timezone: string;
  /** Set on a unit's page, where this user can withdraw a request. */
  actor?: Actor;
}

function canWithdraw(visit: ReturnVisit, actor: Actor): boolean {
  return (
    visit.status === 'open' &&
    (actor.role === 'admin' || actor.userId === visit.requesterId)
  );
}

const VisitRow: FC<
  Omit<ReturnVisitsCardProps, 'visits'> & { visit: ReturnVisit }
> = ({ visit, timezone, actor }) => {
  const { pickup, buildingLabel, propertyId } = visit;
  const unit = {
    number: visit.unitNumber,
    buildingLabel,
    propertyId,
    timezone,
  };
  const unitPath = getUnitPath(visit.unitId);
  return (
    <li id={`visit-${visit.id}`} class="row">
      {pickup && (
        <PickupPhoto
          pickup={pickup}
          unit={unit}
          idPrefix={`visit-${visit.id}`}
        />
      )}
      <div class="row-content">
        <div class="row-text">
          {!actor && (
            <a class="row-link" href={unitPath}>
              {formatUnitLocation(unit)}
            </a>
          )}
          {pickup && (
            <strong>
              {PICKUP_STATUS_LABELS[pickup.status]} ·{' '}
              {formatDateTime(pickup.capturedAt, timezone)}
            </strong>
          )}
          <p class="user-text">{visit.note}</p>
          <p class="muted small">
            {visit.requesterName} ·{' '}
            {formatDateTime(visit.requestedAt, timezone)}
          </p>
          {actor && canWithdraw(visit, actor) && (
            <form
              method="post"
              action={`/portal/return-visits/${visit.id}/withdraw`}
            >
              <button class="button" name="next" value={unitPath}>
                Withdraw request
              </button>
            </form>
          )}
        </div>
        <Chip {...STATUS_CHIPS[visit.status]} />
      </div>
    </li>
  );
};

export const ReturnVisitsCard: FC<ReturnVisitsCardProps> = ({
  visits,
  ...rowProps
}) =>
  visits.length === 0 ? null : (
    <SectionCard title="Return visits">
      <ul class="rows">
        {visits.map(visit => (
          <VisitRow visit={visit} {...rowProps} />
        ))}
      </ul>
    </SectionCard>
  );
