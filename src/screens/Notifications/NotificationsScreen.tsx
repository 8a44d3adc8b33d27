import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SkeletonList,
  useToast,
} from '../../components';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { usePermission } from '../../hooks/usePermission';
import { useUnreadNotificationCount } from '../../hooks/useUnreadNotificationCount';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  type Notification,
} from '../../services/notificationQueries';
import type { RootScreenProps } from '../../types/navigation';
import { openNotificationTarget } from '../../utils/openNotificationTarget';
import { NotificationCard } from './components/NotificationCard';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const { showErrorToast } = useToast();
  const { role } = useCurrentUser();
  const now = useNow();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const permission = usePermission('notifications');
  const isPermissionMissing =
    permission.status !== null && permission.status !== 'granted';

  function openNotification({ id, readAt, content }: Notification): void {
    if (readAt === null) {
      markRead.mutate(id);
    }
    openNotificationTarget(navigation, content, role);
  }

  return (
    <Screen
      layout="list"
      title={t('title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="checkmark-done"
          accessibilityLabel={t('markAllRead')}
          disabled={unreadCount === 0}
          loading={markAllRead.isPending}
          onPress={() =>
            markAllRead.mutate(undefined, { onError: showErrorToast })
          }
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={notification => notification.id}
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            now={now}
            onPress={() => openNotification(item)}
          />
        )}
        header={
          isPermissionMissing ? (
            <NotificationPermissionBanner permission={permission} />
          ) : undefined
        }
        skeleton={<SkeletonList shape="row" count={6} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
