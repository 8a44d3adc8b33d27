import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '../../../components';
import type { ResidentSummary } from '../../../services/residentQueries';

interface ResidentRowsProps {
  propertyId: string;
  summary: ResidentSummary;
}

export function ResidentRows({
  propertyId,
  summary: { subscribedCount, optedOutCount },
}: ResidentRowsProps): ReactElement {
  const { t } = useTranslation('residents');
  const navigation = useNavigation();
  const countLabels: string[] = [
    t('contacts.subscribedCount', { count: subscribedCount }),
  ];
  if (optedOutCount > 0) {
    countLabels.push(t('contacts.optedOutCount', { count: optedOutCount }));
  }
  return (
    <Card dense>
      <ListRow
        icon="people"
        iconColor="primary"
        title={t('contacts.title')}
        subtitle={countLabels.join(' · ')}
        onPress={() => navigation.navigate('ResidentContacts', { propertyId })}
      />
      <Divider />
      <ListRow
        icon="megaphone"
        iconColor="accent"
        title={t('announcements.title')}
        subtitle={t('announcements.detail')}
        onPress={() => navigation.navigate('Announcements', { propertyId })}
      />
    </Card>
  );
}
