import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconLabel, ListRow, Row, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RecentShift } from '../../../services/shiftQueries';
import { getShiftDurationMs } from '../shiftDuration';
import { styles } from '../styles';

export function ShiftCard({ shift }: { shift: RecentShift }): ReactElement {
  const { t } = useTranslation('account');
  const { formatServiceDate, formatInstantWindow, formatTime, formatDuration } =
    useFormatters();
  const { clockInAt, clockOutAt, timezone, status } = shift;
  return (
    <Card dense>
      <ListRow
        titleVariant="heading"
        title={shift.propertyName}
        subtitle={formatServiceDate(shift.serviceDate, 'long')}
        trailing={
          <Text variant="heading">
            {formatDuration(getShiftDurationMs(shift))}
          </Text>
        }
      />
      <Row wrap style={styles.facts}>
        <IconLabel
          icon="time-outline"
          label={
            clockOutAt
              ? formatInstantWindow(clockInAt, clockOutAt, timezone)
              : formatTime(clockInAt, timezone)
          }
        />
        <IconLabel
          icon="checkmark-circle-outline"
          label={t('shifts.collected', { count: shift.collectedCount })}
        />
        {status === 'open' && (
          <IconLabel icon="walk" color="primary" label={t('shifts.open')} />
        )}
        {status === 'auto_closed' && (
          <IconLabel
            icon="warning-outline"
            color="warning"
            label={t('shifts.autoClosed')}
          />
        )}
      </Row>
    </Card>
  );
}
