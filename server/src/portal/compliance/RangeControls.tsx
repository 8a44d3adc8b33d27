import type { FC } from 'hono/jsx';
import { findDateRangeError, type DateRange } from '../../domain/dateRanges.ts';
import { MAX_DATE_RANGE_DAYS } from '../../domain/limits.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import { DEFAULT_RANGE_DAYS } from '../../features/compliance/schemas.ts';
import { ExportLink } from '../components/ExportLink.tsx';
import { TextField } from '../components/fields.tsx';
import { LinkTabs } from '../components/LinkTabs.tsx';
import { appendQuery } from '../paths.ts';

const ERROR_MESSAGES = {
  reversed: 'Pick a date on or after the first one.',
  too_long: `Pick a range of at most ${MAX_DATE_RANGE_DAYS} days.`,
};

function getMonthToDate(endDate: string): DateRange {
  return { startDate: `${endDate.slice(0, 'YYYY-MM'.length)}-01`, endDate };
}

function getLastDays(dayCount: number, endDate: string): DateRange {
  return { startDate: addServiceDays(endDate, 1 - dayCount), endDate };
}

function listPresets(localDate: string): (DateRange & { label: string })[] {
  const currentMonth = getMonthToDate(localDate);
  return [
    { label: '4 weeks', ...getLastDays(DEFAULT_RANGE_DAYS, localDate) },
    { label: 'This month', ...currentMonth },
    {
      label: 'Last month',
      ...getMonthToDate(addServiceDays(currentMonth.startDate, -1)),
    },
    { label: 'Year', ...getLastDays(365, localDate) },
  ];
}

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
  const tabs = listPresets(localDate).map(({ label, startDate, endDate }) => ({
    label,
    url: appendQuery(path, { startDate, endDate }),
    isCurrent: startDate === range.startDate && endDate === range.endDate,
  }));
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
