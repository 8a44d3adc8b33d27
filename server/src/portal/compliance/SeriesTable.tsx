import type { FC } from 'hono/jsx';
import { checkmark, timeOutline } from 'ionicons/icons';
import { countPendingUnits } from '../../domain/completion.ts';
import { formatNumber, formatPercent } from '../../domain/numberFormat.ts';
import type { ComplianceDate } from '../../features/compliance/schemas.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { Chip, type ChipProps } from '../components/Chip.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { SERVICE_STATUS_CHIPS } from '../components/statusChips.ts';
import { getPropertyPath } from '../paths.ts';

const COLUMN_LABELS = [
  'Night',
  'Start',
  'Completion',
  'Collected',
  'No bin out',
  'Skipped',
  'Not visited',
];

function getStartChip({
  isServiced,
  onTimeStartCount,
  scheduledStartCount,
}: ComplianceDate): ChipProps {
  if (!isServiced) {
    return SERVICE_STATUS_CHIPS.not_serviced;
  }
  return onTimeStartCount === scheduledStartCount
    ? { label: 'On time', tone: 'success', icon: checkmark }
    : { label: 'Not on time', tone: 'warning', icon: timeOutline };
}

export const SeriesTable: FC<{
  propertyId: string;
  series: ComplianceDate[];
}> = ({ propertyId, series }) => (
  <SectionCard title="Night by night">
    <div
      class="table-scroller"
      role="region"
      aria-label="Night by night"
      tabindex={0}
    >
      <table>
        <thead>
          <tr>
            {COLUMN_LABELS.map(label => (
              <th scope="col">{label}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {series.toReversed().map(entry => (
            <tr>
              <th scope="row">
                <a
                  class="text-link"
                  href={getPropertyPath(propertyId, 'overview', {
                    date: entry.serviceDate,
                  })}
                >
                  {formatServiceDate(entry.serviceDate)}
                </a>
              </th>
              <td>
                <Chip {...getStartChip(entry)} />
              </td>
              <td>
                <strong>{formatPercent(entry.completionPct)}</strong>
              </td>
              <td>{formatNumber(entry.collectedCount)}</td>
              <td>{formatNumber(entry.noBinCount)}</td>
              <td>{formatNumber(entry.skippedCount)}</td>
              <td>{formatNumber(countPendingUnits(entry))}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  </SectionCard>
);
