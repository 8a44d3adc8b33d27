import { countPendingUnits } from '../../domain/completion.ts';
import { formatShortName, getFirstName } from '../../domain/names.ts';
import type {
  OverviewService,
  OverviewShift,
  PropertyOverview,
} from '../../features/dashboard/schemas.ts';
import {
  formatServiceDate,
  formatTime,
  formatZoneName,
} from '../../formatting/dates.ts';
import { formatBuildingLabel } from '../../formatting/labels.ts';
import { formatAge, formatCount } from '../../formatting/quantities.ts';

const listFormat = new Intl.ListFormat('en-US');

/** Returns "8–11 PM CST" or "9:30 PM–1 AM CST". */
function formatWindow(
  { windowStartAt, windowEndAt }: OverviewService,
  timezone: string,
): string {
  const formatHour = (instant: Date) =>
    formatTime(instant, timezone).replace(':00', '');
  const start = formatHour(windowStartAt);
  const end = formatHour(windowEndAt);
  const endPeriod = end.slice(-' PM'.length);
  return `${start.replace(endPeriod, '')}–${end} ${formatZoneName(windowEndAt, timezone)}`;
}

/** Returns "Thursday, Jan 7 · Service window 8–11 PM CST". */
export function formatSchedule({
  serviceDate,
  services,
  property,
}: PropertyOverview): string {
  const date = formatServiceDate(serviceDate, 'long');
  const windows = new Set(
    services
      .filter(service => !service.isCancelled)
      .map(service => formatWindow(service, property.timezone)),
  );
  return windows.size > 0
    ? `${date} · Service window ${listFormat.format(windows)}`
    : date;
}

function formatPorterPosition(shifts: OverviewShift[]): string {
  const openShifts = shifts.filter(shift => shift.status === 'open');
  const names = listFormat.format(
    openShifts.map(shift => getFirstName(shift.porterName)),
  );
  if (openShifts.length > 1) {
    return `${names} are on the route`;
  }
  const buildingLabel = openShifts[0]?.lastBuildingLabel;
  return buildingLabel
    ? `${names} is in ${formatBuildingLabel(buildingLabel)}`
    : `${names} has clocked in`;
}

export function formatHeadline(overview: PropertyOverview): string {
  const { service, property } = overview;
  const startTime =
    service && formatTime(service.windowStartAt, property.timezone);
  switch (overview.status) {
    case 'active':
      return formatPorterPosition(overview.shifts);
    case 'idle':
      return 'No recent pickups';
    case 'scheduled':
      return `Service starts at ${startTime}`;
    case 'late':
      return `Service was due to start at ${startTime}`;
    case 'unassigned':
      return 'No porter is assigned';
    case 'done':
      return 'The route is finished';
    case 'incomplete':
      return `${formatCount(countPendingUnits(overview), 'door')} not visited`;
    case 'not_serviced':
      return 'No porter clocked in';
    case 'cancelled':
      return 'Service is cancelled';
    case 'no_service':
      return 'No service is scheduled';
  }
}

/** Returns "Clocked in 8:01 PM · last GPS 1 min ago". Names the porter when there are several shifts. */
export function formatShiftLine(
  shift: OverviewShift,
  { shifts, property }: PropertyOverview,
  now: Date,
): string {
  const subject =
    shifts.length > 1
      ? `${formatShortName(shift.porterName)} clocked in`
      : 'Clocked in';
  const location = shift.clockInAnomalyCodes.includes('off_site')
    ? ' (off site)'
    : '';
  const start = `${subject} ${formatTime(shift.clockInAt, property.timezone)}${location}`;
  if (shift.status === 'open') {
    return `${start} · last GPS ${formatAge(shift.lastLocationAt, now)}`;
  }
  return shift.clockOutAt
    ? `${start} · out ${formatTime(shift.clockOutAt, property.timezone)}`
    : `${start} · no clock-out`;
}
