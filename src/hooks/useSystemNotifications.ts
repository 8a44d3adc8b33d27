import type { NavigationContainerRef } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import { useAppSelector } from '../redux/hooks';
import { useMarkNotificationRead } from '../services/notificationQueries';
import { useAppServices, useUserServices } from '../services/ServicesProvider';
import type { RootStackParamList } from '../types/navigation';
import {
  notificationTargetSchema,
  openNotificationTarget,
} from '../utils/openNotificationTarget';
import { useCurrentUser } from './useCurrentUser';
import { usePermission } from './usePermission';

/** Shows new notifications in the system tray, and opens the subject of a pressed one. */
export function useSystemNotifications(
  navigationRef: NavigationContainerRef<RootStackParamList>,
): void {
  const { notifications } = useDependencies();
  const { role } = useCurrentUser();
  const { i18n } = useAppServices();
  const { pushReceiver } = useUserServices();
  const { mutate: markRead } = useMarkNotificationRead();
  const { status } = usePermission('notifications');
  const isActive = useAppSelector(state => !state.auth.isDeactivated);

  // As a query, this runs on each `notifications` event, on reconnect and on return to the app.
  useQuery({
    queryKey: ['notifications', 'pendingPushes'],
    queryFn: () => pushReceiver.showPendingPushes(i18n),
    enabled: isActive && status === 'granted',
  });

  useEffect(
    () =>
      notifications.subscribeToPresses(({ notificationId, ...fields }) => {
        const { data: target } = notificationTargetSchema.safeParse(fields);
        if (isActive && notificationId && target) {
          markRead(notificationId);
          openNotificationTarget(navigationRef, target, role);
        }
      }),
    [notifications, navigationRef, markRead, isActive, role],
  );
}
