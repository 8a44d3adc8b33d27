import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../components';

export function ComplianceLink({
  propertyId,
}: {
  propertyId: string;
}): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <Card dense>
      <ListRow
        icon="shield-checkmark"
        iconColor="accent"
        title={t('compliance.title')}
        subtitle={t('compliance.description')}
        onPress={() => navigation.navigate('Compliance', { propertyId })}
      />
    </Card>
  );
}
