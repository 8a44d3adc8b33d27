import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Icon, IconCircle, ListRow } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { Building } from '../../../services/unitSetupQueries';

const MAX_CIRCLE_LABEL_LENGTH = 2;

interface BuildingCardProps {
  building: Building;
  /** Whether the property has any route. Without one, no single building is marked. */
  hasRoute: boolean;
}

function BuildingStatus({
  building,
  hasRoute,
}: BuildingCardProps): ReactElement {
  const { t } = useTranslation('units');
  if (!building.active) {
    return (
      <Chip
        icon="pause-circle"
        color="textMuted"
        label={t('building.inactive')}
      />
    );
  }
  if (hasRoute && !building.isRouted) {
    return (
      <Chip icon="warning" color="warning" label={t('building.unrouted')} />
    );
  }
  return <Icon name="chevron-forward" size={20} color="textMuted" />;
}

export function BuildingCard({
  building,
  hasRoute,
}: BuildingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBuildingLabel } = useFormatters();
  const { id, label, active, unitCount } = building;
  return (
    <Card
      dense
      onPress={() => navigation.navigate('BuildingUnits', { buildingId: id })}
    >
      <ListRow
        titleVariant="heading"
        title={formatBuildingLabel(label)}
        titleColor={active ? 'text' : 'textMuted'}
        subtitle={t('counts.units', { count: unitCount })}
        leading={
          <IconCircle
            variant="tinted"
            size={44}
            color={active ? 'primary' : 'textMuted'}
            text={label}
            icon={
              label.length > MAX_CIRCLE_LABEL_LENGTH ? 'business' : undefined
            }
          />
        }
        trailing={<BuildingStatus building={building} hasRoute={hasRoute} />}
      />
    </Card>
  );
}
