import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionTitle } from '../../../components';
import { useFormatters } from '../../../i18n';
import { useReturnVisits } from '../../../services/returnVisitQueries';

export function OpenReturnVisits({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const { t } = useTranslation('archive');
  const { formatUnitLocation } = useFormatters();
  const navigation = useNavigation();
  const visits = useReturnVisits({ propertyId, status: 'open' }).data?.pages[0]
    ?.items;
  if (!visits?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('returnVisit.openTitle')} />
      <Card dense>
        {visits.map(visit => (
          <ListRow
            key={visit.id}
            icon="return-up-back"
            iconColor="warning"
            title={formatUnitLocation({
              buildingLabel: visit.buildingLabel,
              number: visit.unitNumber,
            })}
            subtitle={visit.note}
            onPress={() =>
              navigation.navigate('UnitHistory', { unitId: visit.unitId })
            }
          />
        ))}
      </Card>
    </>
  );
}
