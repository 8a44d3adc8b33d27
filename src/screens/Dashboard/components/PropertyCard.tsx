import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Row,
  ServiceStatusChip,
  Text,
  Touchable,
} from '../../../components';
import { SERVICE_STATUS_APPEARANCE } from '../../../constants/serviceStatus';
import { countDoneUnits, needsAttention } from '../../../domain';
import { useStaffingAction } from '../../../hooks/useStaffingAction';
import { useStatusDescription } from '../../../hooks/useStatusDescription';
import type { DashboardProperty } from '../../../services/dashboardQueries';
import { styles } from '../styles';
import { BuildingStrip } from './BuildingStrip';
import { PropertyHeading } from './PropertyHeading';

const COUNT_NAMES = ['collectedCount', 'noBinCount', 'skippedCount'] as const;

export function PropertyCard({
  property,
}: {
  property: DashboardProperty;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const description = useStatusDescription(property, property.timezone);
  const staffingAction = useStaffingAction(property);
  const { status, buildings } = property;
  const attentionColor = needsAttention(status)
    ? SERVICE_STATUS_APPEARANCE[status].color
    : undefined;
  const hasResults = countDoneUnits(property) > 0;
  const isInProgress =
    status !== 'done' &&
    buildings.length > 0 &&
    (hasResults || property.activePorters.length > 0);

  function openOverview(): void {
    navigation.navigate('PropertyOverview', {
      propertyId: property.id,
      date: property.serviceDate,
    });
  }

  const heading = (
    <PropertyHeading
      property={property}
      chip={!staffingAction && <ServiceStatusChip status={status} />}
    >
      <Text variant="caption" color={attentionColor ?? 'textMuted'}>
        {description}
      </Text>
    </PropertyHeading>
  );
  return (
    <Card
      borderColor={attentionColor}
      onPress={staffingAction ? undefined : openOverview}
    >
      {staffingAction ? (
        <Row>
          <Touchable onPress={openOverview} style={styles.fill}>
            {heading}
          </Touchable>
          <Button variant="secondary" size="small" {...staffingAction} />
        </Row>
      ) : (
        heading
      )}
      {isInProgress && <BuildingStrip buildings={buildings} />}
      {hasResults && (
        <Text variant="caption" color="textMuted">
          {COUNT_NAMES.filter(name => property[name] > 0)
            .map(name => t(`counts.${name}`, { count: property[name] }))
            .join(' · ')}
        </Text>
      )}
      {(status === 'late' || status === 'idle') && (
        <Text variant="caption" color="textMuted">
          {t(`signalHint.${status}`)}
        </Text>
      )}
    </Card>
  );
}
