import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  Icon,
  IconCircle,
  IconLabel,
  ListRow,
  Row,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import type { PropertySummary } from '../../../services/propertySetupQueries';
import { findSetupGap } from '../../../utils/setupGap';
import { styles } from '../styles';

interface PropertyCardProps {
  property: PropertySummary;
  onPress: () => void;
}

export function PropertyCard({
  property,
  onPress,
}: PropertyCardProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const gap = findSetupGap(property);
  return (
    <Card
      onPress={onPress}
      borderColor={gap ? 'warning' : undefined}
      style={styles.card}
    >
      <ListRow
        titleVariant="heading"
        title={property.name}
        subtitle={property.address}
        leading={
          property.archivedAt ? (
            <IconCircle variant="raised" icon="archive" color="textMuted" />
          ) : (
            <IconCircle icon="business" />
          )
        }
        trailing={<Icon name="chevron-forward" size={20} color="textMuted" />}
      />
      <Row wrap gap={spacing.sm} style={styles.facts}>
        {property.unitCount > 0 && (
          <>
            <IconLabel
              icon="home-outline"
              label={t('common:counts.units', { count: property.unitCount })}
            />
            <IconLabel
              icon="business-outline"
              label={t('common:counts.buildings', {
                count: property.buildingCount,
              })}
            />
          </>
        )}
        {property.region ? (
          <IconLabel icon="map-outline" label={property.region} />
        ) : null}
        {gap && (
          <Chip
            icon="warning"
            color="warning"
            label={t(`gaps.${gap}.title`, {
              count: property.unroutedBuildingCount,
            })}
          />
        )}
      </Row>
    </Card>
  );
}
