import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnomalyChips, Chip, ListRow, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { TimesheetShift } from '../../../services/hoursQueries';

function ShiftResult({ shift }: { shift: TimesheetShift }): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDuration } = useFormatters();
  switch (shift.status) {
    case 'closed':
      return (
        <Text variant="bodyStrong">{formatDuration(shift.durationMs)}</Text>
      );
    case 'auto_closed':
      return (
        <Chip
          icon="alert-circle"
          color="warning"
          label={t('hours.autoClosed')}
        />
      );
    case 'open':
      return <Chip icon="walk" color="accent" label={t('hours.open')} />;
  }
}

interface TimesheetRowProps {
  shift: TimesheetShift;
  timezone: string;
}

export function TimesheetRow({
  shift,
  timezone,
}: TimesheetRowProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDate, formatInstantWindow, formatTime } = useFormatters();
  const { clockInAt, clockOutAt, lastActivityAt } = shift;
  const anomalyCodes = [
    ...new Set([...shift.clockInAnomalyCodes, ...shift.clockOutAnomalyCodes]),
  ];
  const times = clockOutAt
    ? formatInstantWindow(clockInAt, clockOutAt, timezone)
    : t('hours.clockedIn', { time: formatTime(clockInAt, timezone) });
  const lastActivity = clockOutAt
    ? []
    : [t('hours.lastActivity', { time: formatTime(lastActivityAt, timezone) })];
  return (
    <View>
      <ListRow
        title={formatDate(clockInAt, timezone, 'medium')}
        subtitle={[shift.propertyName, times, ...lastActivity].join('\n')}
        trailing={<ShiftResult shift={shift} />}
      />
      <AnomalyChips anomalyCodes={anomalyCodes} />
    </View>
  );
}
