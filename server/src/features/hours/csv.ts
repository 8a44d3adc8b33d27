import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import type { AnomalyCode } from '../../domain/anomalies.ts';
import { convertToDecimalHours } from '../../domain/productivity.ts';
import type { CsvRow } from '../../http/csvResponse.ts';
import type { Timesheet, TimesheetShift, WeeklyHours } from './schemas.ts';

const SHIFT_STATUS_LABELS: Record<TimesheetShift['status'], string> = {
  open: 'Still open',
  closed: 'Clocked out',
  auto_closed: 'Auto-closed',
};

const ANOMALY_LABELS: Record<AnomalyCode, string> = {
  off_site: 'Off site',
  no_location_fix: 'No GPS',
  mock_location: 'Simulated location',
  clock_skew: 'Phone clock off',
  duplicate_photo: 'Duplicate photo',
  late_upload: 'Sent late',
};

function formatAnomalies(anomalyCodes: AnomalyCode[]): string {
  return anomalyCodes.map(code => ANOMALY_LABELS[code]).join('; ');
}

export function buildShiftCsvRows({ items, timezone }: Timesheet): CsvRow[] {
  const formatInstant = (instant: Date): string =>
    format(new TZDate(instant, timezone), 'yyyy-MM-dd HH:mm');
  return [
    [
      'Porter',
      'Email',
      'Property',
      'Service date',
      'Clock-in',
      'Clock-out',
      'Hours',
      'Status',
      'Last activity',
      'Time zone',
      'Collected',
      'Clock-in flags',
      'Clock-out flags',
    ],
    ...items.map(shift => [
      shift.porterName,
      shift.porterEmail,
      shift.propertyName,
      shift.serviceDate,
      formatInstant(shift.clockInAt),
      shift.clockOutAt && formatInstant(shift.clockOutAt),
      shift.durationMs === null
        ? null
        : convertToDecimalHours(shift.durationMs),
      SHIFT_STATUS_LABELS[shift.status],
      formatInstant(shift.lastActivityAt),
      timezone,
      shift.collectedCount,
      formatAnomalies(shift.clockInAnomalyCodes),
      formatAnomalies(shift.clockOutAnomalyCodes),
    ]),
  ];
}

export function buildPorterCsvRows({
  items,
  startDate,
  endDate,
}: WeeklyHours): CsvRow[] {
  return [
    [
      'Porter',
      'Email',
      'Week start',
      'Week end',
      'Hours',
      'Shifts',
      'Auto-closed shifts (not in hours)',
      'Open shifts (not in hours)',
      'Flagged shifts',
    ],
    ...items.map(porter => [
      porter.porterName,
      porter.porterEmail,
      startDate,
      endDate,
      convertToDecimalHours(porter.durationMs),
      porter.shiftCount,
      porter.autoClosedCount,
      porter.openCount,
      porter.flaggedCount,
    ]),
  ];
}
