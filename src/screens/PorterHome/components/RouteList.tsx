import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, SectionTitle } from '../../../components';
import { LocationProblemCard } from '../../../components/route/LocationProblemCard';
import { sumUnitCounts } from '../../../domain';
import { useLocationAccess } from '../../../hooks/useLocationAccess';
import { useLocationWatch } from '../../../hooks/useLocationFix';
import { hasOpenShift } from '../../../hooks/useOpenAssignment';
import { useFormatters } from '../../../i18n';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import { groupAssignments } from '../groupAssignments';
import { useClockIn } from '../hooks/useClockIn';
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
  const clockIn = useClockIn();
  const [isConflictVisible, setIsConflictVisible] = useState(false);
  const openAssignment = assignments.find(hasOpenShift);
  useLocationWatch();

  function openRoute({ id }: CurrentAssignment): void {
    setIsConflictVisible(false);
    navigation.navigate('RouteRun', { assignmentId: id });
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
      {groupAssignments(assignments, now).map(
        ({ serviceDate, isPast, items }) => (
          <Fragment key={serviceDate}>
            <SectionTitle
              title={t(isPast ? 'lastNight' : 'tonight')}
              detail={
                isPast
                  ? formatServiceDate(serviceDate, 'medium')
                  : formatWorkload(items)
              }
            />
            {items.map(assignment => (
              <RouteCard
                key={assignment.id}
                assignment={assignment}
                hasLocationProblem={locationAccess.problem !== null}
                onResume={() => openRoute(assignment)}
                onClockIn={() =>
                  openAssignment
                    ? setIsConflictVisible(true)
                    : clockIn(assignment)
                }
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
