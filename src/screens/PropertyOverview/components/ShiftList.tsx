import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AnomalyChips,
  Avatar,
  Card,
  DetailRow,
  ListRow,
  SectionTitle,
} from '../../../components';
import type { AnomalyCode } from '../../../domain';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n';
import type {
  OverviewShift,
  PropertyOverview,
} from '../../../services/dashboardQueries';
import { styles } from '../styles';

function ShiftAnomalies({
  anomalyCodes,
}: {
  anomalyCodes: AnomalyCode[];
}): ReactElement | null {
  return anomalyCodes.length > 0 ? (
    <View style={styles.anomalies}>
      <AnomalyChips anomalyCodes={anomalyCodes} />
    </View>
  ) : null;
}

function ShiftCard({
  shift,
  timezone,
}: {
  shift: OverviewShift;
  timezone: string;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatBuildingLabel, formatRelativeTime, formatTime } =
    useFormatters();
  const now = useNow();
  const isOpen = shift.status === 'open';
  return (
    <Card dense>
      <ListRow
        leading={<Avatar name={shift.porterName} size={40} />}
        title={shift.porterName}
        subtitle={t('counts.collectedCount', { count: shift.collectedCount })}
      />
      <DetailRow
        icon="log-in-outline"
        label={t('shift.clockIn')}
        value={formatTime(shift.clockInAt, timezone)}
      />
      <ShiftAnomalies anomalyCodes={shift.clockInAnomalyCodes} />
      {isOpen && shift.lastBuildingLabel !== null && (
        <DetailRow
          icon="business-outline"
          label={t('shift.lastPickup')}
          value={formatBuildingLabel(shift.lastBuildingLabel)}
        />
      )}
      {isOpen && (
        <DetailRow
          icon="location-outline"
          label={t('shift.lastLocation')}
          value={formatRelativeTime(shift.lastLocationAt, now)}
        />
      )}
      {shift.status === 'auto_closed' && (
        <DetailRow
          icon="time-outline"
          label={t('shift.lastActivity')}
          value={formatTime(shift.lastActivityAt, timezone)}
        />
      )}
      {!isOpen && (
        <DetailRow
          icon="log-out-outline"
          label={t('shift.clockOut')}
          value={
            shift.clockOutAt
              ? formatTime(shift.clockOutAt, timezone)
              : t('shift.autoClosed')
          }
          valueColor={shift.clockOutAt ? undefined : 'warning'}
        />
      )}
      <ShiftAnomalies anomalyCodes={shift.clockOutAnomalyCodes} />
    </Card>
  );
}

export function ShiftList({
  overview,
}: {
  overview: PropertyOverview;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  return (
    <>
      <SectionTitle title={t('overview.shifts')} />
      {overview.shifts.map(shift => (
        <ShiftCard
          key={shift.id}
          shift={shift}
          timezone={overview.property.timezone}
        />
      ))}
    </>
  );
}
