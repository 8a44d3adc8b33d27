import type { FC } from 'hono/jsx';
import {
  COMPLIANCE_RANGE_PRESETS,
  getComplianceRanges,
  type ComplianceRangePreset,
} from '../../domain/complianceRanges.ts';
import { findDateRangeError, type DateRange } from '../../domain/dateRanges.ts';
import { MAX_DATE_RANGE_DAYS } from '../../domain/limits.ts';
import { ExportLink } from '../components/ExportLink.tsx';
import { TextField } from '../components/fields.tsx';
import { LinkTabs } from '../components/LinkTabs.tsx';
import { appendQuery } from '../paths.ts';

const ERROR_MESSAGES = {
  reversed: 'Pick a date on or after the first one.',
  too_long: `Pick a range of at most ${MAX_DATE_RANGE_DAYS} days.`,
};

const PRESET_LABELS: Record<ComplianceRangePreset, string> = {
  fourWeeks: '4 weeks',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  year: 'Year',
};

interface RangeControlsProps {
  path: string;
  range: DateRange;
  localDate: string;
}

export const RangeControls: FC<RangeControlsProps> = ({
  path,
  range,
  localDate,
}) => {
  const rangeError = findDateRangeError(range);
  const ranges = getComplianceRanges(localDate);
  const tabs = COMPLIANCE_RANGE_PRESETS.map(preset => {
    const { startDate, endDate } = ranges[preset];
    return {
      label: PRESET_LABELS[preset],
      url: appendQuery(path, { startDate, endDate }),
      isCurrent: startDate === range.startDate && endDate === range.endDate,
    };
  });
  return (
    <>
      <LinkTabs label="Date range" tabs={tabs} />
      <form class="filters" action={path}>
        <TextField
          name="startDate"
          label="From"
          type="date"
          value={range.startDate}
          required
        />
        <TextField
          name="endDate"
          label="To"
          type="date"
          value={range.endDate}
          required
          error={rangeError ? ERROR_MESSAGES[rangeError] : undefined}
        />
        <button class="button">Apply</button>
        {!rangeError && (
          <ExportLink url={appendQuery(`${path}.csv`, { ...range })} />
        )}
      </form>
    </>
  );
};
