import { useUnreadCountQuery } from '../services/notificationQueries';

/** Returns 0 until the count has loaded. */
export function useUnreadNotificationCount(): number {
  return useUnreadCountQuery().data?.unreadCount ?? 0;
}
