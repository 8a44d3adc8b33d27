import type { DateRange } from './dateRanges.ts';
import { addServiceDays } from './serviceDates.ts';

export const COMPLIANCE_RANGE_PRESETS = [
  'fourWeeks',
  'thisMonth',
  'lastMonth',
  'year',
] as const;
export type ComplianceRangePreset = (typeof COMPLIANCE_RANGE_PRESETS)[number];

function getMonthToDate(endDate: string): DateRange {
  return { startDate: `${endDate.slice(0, 'YYYY-MM'.length)}-01`, endDate };
}

function getLastDays(dayCount: number, endDate: string): DateRange {
  return { startDate: addServiceDays(endDate, 1 - dayCount), endDate };
}

export function getComplianceRanges(
  localDate: string,
): Record<ComplianceRangePreset, DateRange> {
  const thisMonth = getMonthToDate(localDate);
  return {
    fourWeeks: getLastDays(28, localDate),
    thisMonth,
    lastMonth: getMonthToDate(addServiceDays(thisMonth.startDate, -1)),
    year: getLastDays(365, localDate),
  };
}
