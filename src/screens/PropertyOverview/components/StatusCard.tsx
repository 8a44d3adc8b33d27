import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  PickupProgressBar,
  ProgressRing,
  Row,
  ServiceStatusChip,
  Text,
} from '../../../components';
import { PICKUP_STATUS_APPEARANCE } from '../../../constants/pickupStatus';
import { SERVICE_STATUS_APPEARANCE } from '../../../constants/serviceStatus';
import { spacing } from '../../../constants/theme';
import {
  countDoneUnits,
  needsAttention,
  PICKUP_STATUSES,
  type UnitCounts,
} from '../../../domain';
import { useStaffingAction } from '../../../hooks/useStaffingAction';
import {
  useStatusDescription,
  useStatusHint,
} from '../../../hooks/useStatusDescription';
import { useFormatters } from '../../../i18n';
import type { PropertyOverview } from '../../../services/dashboardQueries';
import { styles } from '../styles';

function StatusCounts({ counts }: { counts: UnitCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const countsByStatus = {
    collected: counts.collectedCount,
    no_bin: counts.noBinCount,
    skipped: counts.skippedCount,
    pending: counts.unitCount - countDoneUnits(counts),
  };
  return (
    <View style={styles.counts}>
      {PICKUP_STATUSES.map(status => (
        <View key={status} accessible>
          <Text variant="title" color={PICKUP_STATUS_APPEARANCE[status].color}>
            {formatNumber(countsByStatus[status])}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t(PICKUP_STATUS_APPEARANCE[status].labelKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function StatusCard({
  overview,
}: {
  overview: PropertyOverview;
}): ReactElement {
  const description = useStatusDescription(
    overview,
    overview.property.timezone,
  );
  const staffingAction = useStaffingAction(overview);
  const { status } = overview;
  const hint = useStatusHint(status);
  return (
    <Card
      borderColor={
        needsAttention(status)
          ? SERVICE_STATUS_APPEARANCE[status].color
          : undefined
      }
    >
      <Row gap={spacing.lg}>
        <ProgressRing percent={overview.completionPct} size={84} />
        <View style={styles.statusText}>
          <Row>
            <ServiceStatusChip status={status} />
          </Row>
          <Text variant="heading">{description}</Text>
          {hint !== null && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )}
        </View>
      </Row>
      {overview.unitCount > 0 && (
        <>
          <PickupProgressBar counts={overview} />
          <StatusCounts counts={overview} />
        </>
      )}
      {staffingAction && <Button icon="people" {...staffingAction} />}
    </Card>
  );
}
