import type { FC } from 'hono/jsx';
import { arrowBack, chevronForward } from 'ionicons/icons';
import { formatPercent } from '../../domain/numberFormat.ts';
import type { ComplianceDate } from '../../features/compliance/schemas.ts';
import type { PropertyOverview } from '../../features/dashboard/schemas.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { formatCompletionCounts } from '../components/completionText.ts';
import { Icon } from '../components/Icon.tsx';
import { Phrases } from '../components/Phrases.tsx';
import { getPropertyPath } from '../paths.ts';

/** Links from an earlier date to the current one, and before a clock-in to the last finished date. */
export const OtherDateLink: FC<{
  overview: PropertyOverview;
  lastFinished?: ComplianceDate;
}> = ({ overview, lastFinished }) => {
  const { property, serviceDate, currentServiceDate, shifts } = overview;
  if (serviceDate !== currentServiceDate) {
    return (
      <a class="text-link" href={getPropertyPath(property.id)}>
        <Icon source={arrowBack} />
        Back to tonight
      </a>
    );
  }
  if (
    !lastFinished ||
    lastFinished.serviceDate === serviceDate ||
    shifts.length > 0
  ) {
    return null;
  }
  const result = lastFinished.isServiced
    ? `${formatPercent(lastFinished.completionPct)} complete`
    : 'Not serviced';
  return (
    <a
      class="card link-card"
      href={getPropertyPath(property.id, 'overview', {
        date: lastFinished.serviceDate,
      })}
    >
      <div>
        <strong>
          {formatServiceDate(lastFinished.serviceDate, 'long')}: {result}
        </strong>
        <p class="muted">
          <Phrases text={formatCompletionCounts(lastFinished)} />
        </p>
      </div>
      <Icon source={chevronForward} />
    </a>
  );
};
