import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../hooks/useUnreadNotificationCount';
import { IconButton } from './IconButton';

/** Opens the inbox and shows its unread count. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={t('title')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
