import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryBoundary, Screen } from '../../components';
import { NotificationBell } from '../../components/NotificationBell';
import { SyncBadge } from '../../components/SyncBadge';
import { getFirstName } from '../../domain';
import { useCurrentAssignments } from '../../hooks/useCurrentAssignments';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import { hasOpenShift } from '../../hooks/useOpenAssignment';
import { useFormatters } from '../../i18n';
import { RouteList } from './components/RouteList';
import { useHeartbeat } from './hooks/useHeartbeat';

export function PorterHomeScreen(): ReactElement {
  const { t } = useTranslation('porterHome');
  const { formatDate } = useFormatters();
  const { displayName, company } = useCurrentUser();
  const now = useNow();
  const dateStyle = useIsNarrowWindow() ? 'medium' : 'long';
  const query = useCurrentAssignments();
  // This screen stays mounted below all others, so the heartbeat lasts the whole shift.
  useHeartbeat(query.data?.find(hasOpenShift)?.openShift.id ?? null);
  const timezone = query.data?.[0]?.property.timezone ?? company.timezone;

  return (
    <Screen
      overline={formatDate(now, timezone, dateStyle)}
      title={t('greeting', { name: getFirstName(displayName) })}
      wrapActions
      actions={
        <>
          <SyncBadge />
          <NotificationBell />
        </>
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary
        query={query}
        isEmpty={assignments => assignments.length === 0}
        empty={
          <EmptyState
            icon="moon-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              icon: 'refresh',
              label: t('empty.action'),
              loading: query.fetchStatus === 'fetching',
              onPress: query.refetch,
            }}
          />
        }
      >
        {assignments => <RouteList assignments={assignments} now={now} />}
      </QueryBoundary>
    </Screen>
  );
}
