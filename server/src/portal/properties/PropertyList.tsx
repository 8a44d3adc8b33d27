import type { FC } from 'hono/jsx';
import { business, search } from 'ionicons/icons';
import { countDoneUnits } from '../../domain/completion.ts';
import { formatNumber } from '../../domain/numberFormat.ts';
import type { Role } from '../../domain/roles.ts';
import type {
  Dashboard,
  DashboardProperty,
  DashboardQuery,
} from '../../features/dashboard/schemas.ts';
import { formatCount } from '../../formatting/quantities.ts';
import { Chip } from '../components/Chip.tsx';
import { EmptyState } from '../components/EmptyState.tsx';
import { SearchForm } from '../components/SearchForm.tsx';
import { SERVICE_STATUS_CHIPS } from '../components/statusChips.ts';
import type { BadgeCounts } from '../layout/badgeCounts.ts';
import { appendQuery, getPropertyPath, PROPERTY_LIST_PATH } from '../paths.ts';

/** A shorter list needs no second search field beside the unit lookup. */
const MIN_SEARCHABLE_COUNT = 6;

const NewItemCounts: FC<BadgeCounts> = ({ issues, messages }) => {
  const phrases = [
    issues && formatCount(issues, 'new issue'),
    messages && formatCount(messages, 'unread message'),
  ].filter(Boolean);
  return phrases.length > 0 ? (
    <p class="tone-danger toned small">{phrases.join(' · ')}</p>
  ) : null;
};

const PropertyCard: FC<{
  property: DashboardProperty;
  badgeCounts?: BadgeCounts;
}> = ({ property, badgeCounts }) => (
  <a class="card property-card" href={getPropertyPath(property.id)}>
    <div>
      <h2>{property.name}</h2>
      <p class="muted small">{property.address}</p>
      <NewItemCounts {...badgeCounts} />
    </div>
    <progress
      value={countDoneUnits(property)}
      max={property.unitCount || 1}
      aria-hidden="true"
    />
    <div class="cluster spread">
      <Chip {...SERVICE_STATUS_CHIPS[property.status]} />
      {property.unitCount > 0 && (
        <span class="muted small">
          {formatNumber(countDoneUnits(property))} of{' '}
          {formatCount(property.unitCount, 'door')}
        </span>
      )}
    </div>
  </a>
);

const EmptyPropertyList: FC<{ searchText?: string; role: Role }> = ({
  searchText,
  role,
}) => {
  if (searchText) {
    return (
      <EmptyState
        icon={search}
        title={`No property matches “${searchText}”`}
        description="Try part of its name or address."
      >
        <a class="button" href={PROPERTY_LIST_PATH}>
          Show all properties
        </a>
      </EmptyState>
    );
  }
  return role === 'admin' ? (
    <EmptyState
      icon={business}
      title="Add your first property."
      description="Open Setup in the app. It appears here right away."
    />
  ) : (
    <EmptyState
      icon={business}
      title="No properties yet"
      description="Ask your valet trash company to link your account to your property."
    />
  );
};

interface PropertyListProps {
  dashboard: Dashboard;
  query: DashboardQuery;
  badgeCounts: Record<string, BadgeCounts>;
  role: Role;
}

export const PropertyList: FC<PropertyListProps> = ({
  dashboard: { items, totals },
  query,
  badgeCounts,
  role,
}) => (
  <>
    {(query.search || totals.propertyCount >= MIN_SEARCHABLE_COUNT) && (
      <SearchForm
        action={PROPERTY_LIST_PATH}
        name="search"
        label="Search by name or address"
        value={query.search}
      />
    )}
    {items.length === 0 ? (
      <div class="card">
        <EmptyPropertyList searchText={query.search} role={role} />
      </div>
    ) : (
      <ul class="property-grid">
        {items.map(property => (
          <li id={`property-${property.id}`}>
            <PropertyCard
              property={property}
              badgeCounts={badgeCounts[property.id]}
            />
          </li>
        ))}
      </ul>
    )}
    {items.length < totals.propertyCount && (
      <div class="pagination">
        <p class="muted">
          Showing {formatNumber(items.length)} of{' '}
          {formatNumber(totals.propertyCount)}
        </p>

        <a
          class="button"
          href={`${appendQuery(PROPERTY_LIST_PATH, { ...query, limit: totals.propertyCount })}#property-${items.at(-1)?.id}`}
        >
          Show all
        </a>
      </div>
    )}
  </>
);
