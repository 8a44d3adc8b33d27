import type { FC } from 'hono/jsx';
import { formatNumber } from '../../domain/numberFormat.ts';
import { formatViolationCategory } from '../../features/compliance/csv.ts';
import type { ComplianceSummary } from '../../features/compliance/schemas.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { formatUnitLocation } from '../../formatting/labels.ts';
import { formatCount } from '../../formatting/quantities.ts';
import { SectionCard } from '../components/SectionCard.tsx';
import { getUnitPath } from '../paths.ts';

const MAX_LISTED_UNIT_COUNT = 8;

export const CategoryCard: FC<{
  categories: ComplianceSummary['violationsByCategory'];
}> = ({ categories }) => (
  <SectionCard title="Violations by category">
    {categories.length === 0 ? (
      <p class="muted">No violations in these dates.</p>
    ) : (
      <ul class="stack bar-list">
        {categories.map(({ category, violationCount }) => (
          <li>
            <span>{formatViolationCategory(category)}</span>
            <strong>{formatNumber(violationCount)}</strong>
            <progress
              value={violationCount}
              max={categories[0]?.violationCount}
              aria-hidden="true"
            />
          </li>
        ))}
      </ul>
    )}
  </SectionCard>
);

export const RepeatUnitsCard: FC<{
  units: ComplianceSummary['repeatUnits'];
}> = ({ units }) => (
  <SectionCard title="Repeat units">
    {units.length === 0 ? (
      <p class="muted">No unit has more than one violation in these dates.</p>
    ) : (
      <ul class="rows compact">
        {units.slice(0, MAX_LISTED_UNIT_COUNT).map(unit => (
          <li class="row">
            <div class="row-text">
              <a class="row-link" href={getUnitPath(unit.unitId)}>
                {formatUnitLocation(unit)}
              </a>
              <p class="muted small">
                Latest {formatServiceDate(unit.lastServiceDate, 'short')}
              </p>
            </div>
            <span class="chip tone-warning">
              {formatCount(unit.violationCount, 'violation')}
            </span>
          </li>
        ))}
      </ul>
    )}
    {units.length > MAX_LISTED_UNIT_COUNT && (
      <p class="muted small">
        The CSV export lists all {formatNumber(units.length)} units.
      </p>
    )}
  </SectionCard>
);
