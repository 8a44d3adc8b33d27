import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatShortName } from '../../domain';
import type { Schemas } from '../../types/api';
import { IconLabel } from '../IconLabel';
import { Row } from '../layout/Row';
import { ScheduleStatusChip } from './ScheduleStatusChip';

/** One line with a service's porters, or its cancellation reason, and its status. */
export function ServiceStaffing({
  service,
}: {
  service: Schemas['ScheduledService'];
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { porters, cancelReason } = service;
  const porterNames = porters
    .filter(porter => porter.isAssigned)
    .map(porter => formatShortName(porter.displayName))
    .join(', ');
  return (
    <Row>
      <IconLabel
        icon={cancelReason ? 'information-circle-outline' : 'person-outline'}
        label={cancelReason ?? (porterNames || t('noPorter'))}
        style={styles.label}
      />
      <ScheduleStatusChip service={service} />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
