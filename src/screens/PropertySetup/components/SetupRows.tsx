import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '../../../components';
import type { PropertySetup } from '../../../services/propertySetupQueries';

export function SetupRows({
  property,
}: {
  property: PropertySetup;
}): ReactElement {
  const { t } = useTranslation([
    'properties',
    'schedule',
    'common',
    'residents',
  ]);
  const navigation = useNavigation();
  const propertyId = property.id;
  const hasManager = property.managers.length > 0;
  return (
    <Card dense>
      <ListRow
        icon="business"
        iconColor="primary"
        title={t('setup.buildings')}
        subtitle={[
          t('common:counts.buildings', { count: property.buildingCount }),
          t('common:counts.units', { count: property.unitCount }),
        ].join(' · ')}
        onPress={() => navigation.navigate('Buildings', { propertyId })}
      />
      <Divider />
      <ListRow
        icon="trail-sign"
        iconColor="accent"
        title={t('schedule:routes.title')}
        subtitle={t('schedule:routes.count', { count: property.routeCount })}
        onPress={() => navigation.navigate('Routes', { propertyId })}
      />
      <Divider />
      <ListRow
        icon="qr-code"
        iconColor="noBin"
        title={t('residents:title')}
        subtitle={t('residents:setupRowDetail')}
        onPress={() => navigation.navigate('ResidentQr', { propertyId })}
      />
      <Divider />
      <ListRow
        icon="pulse"
        iconColor="success"
        title={t('setup.progress')}
        subtitle={t('setup.progressDetail')}
        onPress={() => navigation.navigate('PropertyOverview', { propertyId })}
      />
      <Divider />
      <ListRow
        icon="person-add"
        iconColor="skipped"
        title={t('setup.inviteManager')}
        subtitle={t(
          hasManager ? 'setup.inviteManagerDetail' : 'setup.noManagerDetail',
        )}
        subtitleColor={hasManager ? 'textMuted' : 'warning'}
        onPress={() =>
          navigation.navigate('Invite', { role: 'manager', propertyId })
        }
      />
    </Card>
  );
}
