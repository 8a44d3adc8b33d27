import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Text, Touchable } from '../../../components';
import { SERVICE_STATUS_APPEARANCE } from '../../../constants/serviceStatus';
import { countDoneUnits, needsAttention } from '../../../domain';
import { useStaffingAction } from '../../../hooks/useStaffingAction';
import {
  useStatusDescription,
  useStatusHint,
} from '../../../hooks/useStatusDescription';
import type { DashboardProperty } from '../../../services/dashboardQueries';
import { styles } from '../styles';
import { BuildingStrip } from './BuildingStrip';
import { PropertyHeading } from './PropertyHeading';

const COUNT_NAMES = ['collectedCount', 'noBinCount', 'skippedCount'] as const;

function PropertyProgress({
  property,
}: {
  property: DashboardProperty;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { status, buildings, activePorters } = property;
  const hasResults = countDoneUnits(property) > 0;
  const isInProgress =
    status !== 'done' && (hasResults || activePorters.length > 0);
  return (
    <>
      {isInProgress && buildings.length > 0 && (
        <BuildingStrip buildings={buildings} />
      )}
      {hasResults && (
        <Text variant="caption" color="textMuted">
          {COUNT_NAMES.filter(name => property[name] > 0)
            .map(name => t(`counts.${name}`, { count: property[name] }))
            .join(' · ')}
        </Text>
      )}
    </>
  );
}

export function PropertyCard({
  property,
}: {
  property: DashboardProperty;
}): ReactElement {
  const navigation = useNavigation();
  const description = useStatusDescription(property, property.timezone);
  const staffingAction = useStaffingAction(property);
  const { status } = property;
  const hint = useStatusHint(status);
  const attentionColor = needsAttention(status)
    ? SERVICE_STATUS_APPEARANCE[status].color
    : undefined;

  function openOverview(): void {
    navigation.navigate('PropertyOverview', {
      propertyId: property.id,
      date: property.serviceDate,
    });
  }

  const heading = (
    <PropertyHeading property={property}>
      <Text variant="caption" color={attentionColor ?? 'textMuted'}>
        {description}
      </Text>
    </PropertyHeading>
  );
  if (staffingAction) {
    return (
      <Card borderColor={attentionColor}>
        <Touchable onPress={openOverview}>{heading}</Touchable>
        <PropertyProgress property={property} />
        <Row>
          <Text variant="caption" color="textMuted" style={styles.fill}>
            {hint}
          </Text>
          <Button variant="secondary" size="small" {...staffingAction} />
        </Row>
      </Card>
    );
  }
  return (
    <Card borderColor={attentionColor} onPress={openOverview}>
      {heading}
      <PropertyProgress property={property} />
      {hint !== null && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Card>
  );
}
