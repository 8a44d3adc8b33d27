import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../adapters/DependenciesProvider';
import {
  Avatar,
  Card,
  Divider,
  IconLabel,
  ListRow,
  Screen,
  Text,
} from '../../components';
import { SyncBadge } from '../../components/SyncBadge';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { LanguageRow } from './components/LanguageRow';
import { PorterCard } from './components/PorterCard';
import { SignOutButton } from './components/SignOutButton';

/** Serves the `Account` tab, and the `AccountSettings` route that admins open from Setup. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Account';
  const { deviceInfo } = useDependencies();
  const { displayName, email, role, company } = useCurrentUser();
  return (
    <Screen
      title={t('title')}
      onBack={isTab ? undefined : navigation.goBack}
      actions={<SyncBadge />}
    >
      <Card>
        <ListRow
          leading={<Avatar name={displayName} size={52} />}
          titleVariant="heading"
          title={displayName}
          subtitle={email}
        />
        <IconLabel
          icon="briefcase-outline"
          label={`${t(`common:roles.${role}`)} · ${company.name}`}
        />
      </Card>
      {role === 'porter' && <PorterCard />}
      <Card dense>
        <LanguageRow />
        <Divider />
        <ListRow
          icon="key-outline"
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      <SignOutButton />
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { version: deviceInfo.appVersion })}
      </Text>
    </Screen>
  );
}
