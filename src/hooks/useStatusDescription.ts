import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { useTranslation } from 'react-i18next';

import { countDoneUnits, type ServiceStatus } from '../domain';
import { useFormatters } from '../i18n';
import type {
  DashboardProperty,
  PropertyOverview,
} from '../services/dashboardQueries';
import { useNow } from './useNow';

/** Returns one line that explains a property's status, such as "Luis O. · GPS 1 min ago". */
export function useStatusDescription(
  summary: DashboardProperty | PropertyOverview,
  timezone: string,
): string {
  const { t } = useTranslation('dashboard');
  const format = useFormatters();
  const now = useNow();
  const { status, service, activePorters } = summary;
  if (status === 'no_service' || !service) {
    return t('description.no_service');
  }
  const lastActivityAt = summary.lastActivityAt ?? service.windowStartAt;
  const window = format.formatInstantWindow(
    service.windowStartAt,
    service.windowEndAt,
    timezone,
  );
  const formatElapsedTime = (startAt: string): string =>
    format.formatDuration(differenceInMilliseconds(now, startAt));
  const formatNames = ([firstName = '', ...otherNames]: string[]): string =>
    format.formatShortName(firstName) +
    (otherNames.length > 0 ? ` +${otherNames.length}` : '');
  const appendAssignedNames = (text: string): string =>
    service.porterNames.length > 0
      ? `${text} · ${formatNames(service.porterNames)}`
      : text;
  const names = formatNames(activePorters.map(porter => porter.name));

  switch (status) {
    case 'late':
      return appendAssignedNames(
        t('description.late', {
          duration: formatElapsedTime(service.windowStartAt),
        }),
      );
    case 'idle':
      return t('description.idle', {
        names,
        duration: formatElapsedTime(lastActivityAt),
      });
    case 'active':
      return t('description.active', {
        names,
        time: format.formatRelativeTime(
          activePorters[0]?.lastLocationAt ?? lastActivityAt,
          now,
        ),
      });
    case 'incomplete':
      return t('description.incomplete', {
        count: summary.unitCount - countDoneUnits(summary),
      });
    case 'done':
      return t('description.done', {
        time: format.formatTime(lastActivityAt, timezone),
      });
    case 'scheduled':
      return appendAssignedNames(window);
    case 'cancelled':
      return service.cancelReason ?? window;
    case 'unassigned':
      return window;
    case 'not_serviced':
      return t('description.not_serviced', { window });
  }
}

/** Returns a sentence on the possible cause of `status`, or null when it needs none. */
export function useStatusHint(status: ServiceStatus): string | null {
  const { t } = useTranslation('dashboard');
  return status === 'late' || status === 'idle' || status === 'unassigned'
    ? t(`hint.${status}`)
    : null;
}
