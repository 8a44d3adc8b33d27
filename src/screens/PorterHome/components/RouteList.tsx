import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, SectionTitle } from '../../../components';
import { NotificationPermissionBanner } from '../../../components/NotificationPermissionBanner';
import { LocationProblemCard } from '../../../components/route/LocationProblemCard';
import { sumUnitCounts } from '../../../domain';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useLocationWatch } from '../../../hooks/useLocationFix';
import { hasOpenShift } from '../../../hooks/useOpenAssignment';
import { usePermission } from '../../../hooks/usePermission';
import { useFormatters } from '../../../i18n';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import { groupAssignments, isUpcoming } from '../groupAssignments';
import { useClockIn } from '../hooks/useClockIn';
import { EarlyClockInSheet } from './EarlyClockInSheet';
import { RouteCard } from './RouteCard';
import { RouteFacts } from './RouteFacts';

interface RouteListProps {
  assignments: CurrentAssignment[];
  now: Date;
}

export function RouteList({ assignments, now }: RouteListProps): ReactElement {
  const { t } = useTranslation(['porterHome', 'common']);
  const { formatServiceDate } = useFormatters();
  const navigation = useNavigation();
  const locationAccess = useLocationAccess();
  const notificationPermission = usePermission('notifications');
  const clockIn = useClockIn();
  const [earlyAssignment, setEarlyAssignment] =
    useState<CurrentAssignment | null>(null);
  const [isConflictVisible, setIsConflictVisible] = useState(false);
  const openAssignment = assignments.find(hasOpenShift);
  useLocationWatch();

  function openRoute({ id }: CurrentAssignment): void {
    setIsConflictVisible(false);
    navigation.navigate('RouteRun', { assignmentId: id });
  }

  function requestClockIn(assignment: CurrentAssignment): void {
    if (openAssignment) {
      setIsConflictVisible(true);
    } else if (isUpcoming(assignment, now)) {
      setEarlyAssignment(assignment);
    } else {
      clockIn(assignment);
    }
  }

  function formatWorkload(items: CurrentAssignment[]): string {
    const activeItems = items.filter(
      item => !item.cancelledAt && !item.revokedAt,
    );
    const { unitCount } = sumUnitCounts(activeItems.map(item => item.counts));
    return `${t('routeCount', { count: activeItems.length })} · ${t('common:counts.units', { count: unitCount })}`;
  }

  return (
    <>
      <LocationProblemCard access={locationAccess} />
      {locationAccess.problem === null &&
        notificationPermission.status === 'undetermined' && (
          <NotificationPermissionBanner
            permission={notificationPermission}
            message={t('notificationRequest')}
          />
        )}
      {groupAssignments(assignments, now).map(
        ({ serviceDate, period, items }) => (
          <Fragment key={serviceDate}>
            <SectionTitle
              title={t(`periods.${period}`)}
              detail={
                period === 'current'
                  ? formatWorkload(items)
                  : formatServiceDate(serviceDate, 'medium')
              }
            />
            {items.map(assignment => (
              <RouteCard
                key={assignment.id}
                assignment={assignment}
                hasLocationProblem={locationAccess.problem !== null}
                onResume={() => openRoute(assignment)}
                onClockIn={() => requestClockIn(assignment)}
              >
                <RouteFacts
                  assignment={assignment}
                  showsRouteName={items.some(
                    other =>
                      other !== assignment &&
                      other.property.id === assignment.property.id,
                  )}
                />
              </RouteCard>
            ))}
          </Fragment>
        ),
      )}
      <EarlyClockInSheet
        assignment={earlyAssignment}
        onConfirm={clockIn}
        onClose={() => setEarlyAssignment(null)}
      />
      {openAssignment && (
        <ConfirmSheet
          visible={isConflictVisible}
          title={t('conflict.title')}
          message={t('conflict.message', {
            propertyName: openAssignment.property.name,
          })}
          confirmLabel={t('conflict.action')}
          onConfirm={() => openRoute(openAssignment)}
          onClose={() => setIsConflictVisible(false)}
        />
      )}
    </>
  );
}
