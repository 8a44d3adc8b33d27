import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel, PickupProgressBar, Row, Text } from '../../../components';
import { ReturnVisitBanner } from '../../../components/route/ReturnVisitBanner';
import { countDoneUnits } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { CurrentAssignment } from '../../../sync/assignmentOverlay';
import { listUnits } from '../../../utils/routeProgress';
import { styles } from '../styles';

const MAX_LISTED_RETURN_VISIT_COUNT = 2;

interface RouteFactsProps {
  assignment: CurrentAssignment;
  /** Distinguishes two routes of one property. */
  showsRouteName: boolean;
}

export function RouteFacts({
  assignment,
  showsRouteName,
}: RouteFactsProps): ReactElement {
  const { t } = useTranslation(['porterHome', 'common']);
  const { formatInstantWindow, formatShortName, formatTime } = useFormatters();
  const { property, counts, teammateNames, shifts } = assignment;
  const { timezone } = property;
  const doneCount = countDoneUnits(counts);
  const lastShift = shifts.at(-1);
  const returnVisitUnits = listUnits(assignment.buildings).filter(
    unit => unit.returnVisit,
  );
  const unlistedCount = returnVisitUnits.length - MAX_LISTED_RETURN_VISIT_COUNT;
  return (
    <>
      <Row wrap style={styles.facts}>
        {showsRouteName && (
          <IconLabel icon="map-outline" label={assignment.routeName} />
        )}
        <IconLabel
          icon="home-outline"
          label={t('common:counts.units', { count: counts.unitCount })}
        />
        <IconLabel
          icon="time-outline"
          label={formatInstantWindow(
            assignment.windowStartAt,
            assignment.windowEndAt,
            timezone,
          )}
        />
        {property.accessNotes ? (
          <IconLabel icon="key-outline" label={property.accessNotes} />
        ) : null}
        {teammateNames.length > 0 && (
          <IconLabel
            icon="people-outline"
            label={t('teammates', {
              names: teammateNames.map(formatShortName).join(', '),
            })}
          />
        )}
      </Row>
      {(doneCount > 0 || lastShift) && (
        <View style={styles.progress}>
          <PickupProgressBar counts={counts} />
          <Row wrap style={styles.progressLabels}>
            <Text variant="captionStrong">
              {t('progress', { doneCount, unitCount: counts.unitCount })}
            </Text>
            {lastShift && (
              <Text variant="caption" color="textMuted">
                {t(`lastShift.${lastShift.status}`, {
                  time: formatTime(
                    lastShift.clockOutAt ?? lastShift.clockInAt,
                    timezone,
                  ),
                })}
              </Text>
            )}
          </Row>
        </View>
      )}
      {returnVisitUnits.slice(0, MAX_LISTED_RETURN_VISIT_COUNT).map(unit => (
        <ReturnVisitBanner key={unit.id} unit={unit} />
      ))}
      {unlistedCount > 0 && (
        <IconLabel
          icon="return-down-back"
          color="accent"
          label={t('moreReturnVisits', { count: unlistedCount })}
        />
      )}
    </>
  );
}
