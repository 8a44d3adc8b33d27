import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../components';
import { countDoneUnits } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { PropertyOverview } from '../../../services/dashboardQueries';

export function UnitFilterLinks({
  overview,
}: {
  overview: PropertyOverview;
}): ReactElement | null {
  const { t } = useTranslation('archive');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const doneCount = countDoneUnits(overview);
  const links = (
    [
      {
        filter: 'flagged',
        icon: 'flag',
        color: 'warning',
        unitCount: overview.flaggedUnitCount,
      },
      {
        filter: 'exceptions',
        icon: 'remove-circle',
        color: 'noBin',
        unitCount: overview.noBinCount + overview.skippedCount,
      },
      {
        filter: 'pending',
        icon: 'ellipse-outline',
        color: 'textMuted',
        unitCount: doneCount > 0 ? overview.unitCount - doneCount : 0,
      },
    ] as const
  ).filter(link => link.unitCount > 0);
  if (links.length === 0) {
    return null;
  }
  return (
    <Card dense>
      {links.map(({ filter, icon, color, unitCount }) => (
        <ListRow
          key={filter}
          icon={icon}
          iconColor={color}
          title={t(`results.${filter}`)}
          value={formatNumber(unitCount)}
          onPress={() =>
            navigation.navigate('UnitResults', {
              propertyId: overview.property.id,
              date: overview.serviceDate,
              filter,
            })
          }
        />
      ))}
    </Card>
  );
}
