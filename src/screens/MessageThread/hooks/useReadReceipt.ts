import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '../../../hooks/useIsForeground';
import { useUnreadNotificationCount } from '../../../hooks/useUnreadNotificationCount';
import {
  useMarkThreadRead,
  type MessageThread,
} from '../../../services/messageQueries';

/** Marks the messages through `newestSequence` as read while the thread is on screen. */
export function useReadReceipt(
  propertyId: string,
  { data: thread, dataUpdatedAt }: UseQueryResult<MessageThread>,
  newestSequence: number,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const notificationCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkThreadRead(propertyId);
  const isVisible = isFocused && isForeground && thread !== undefined;
  const hasVisibleUnread =
    isVisible && newestSequence > thread.lastReadSequence;

  // Depending on `dataUpdatedAt` repeats a failed request after the next refetch.
  useEffect(() => {
    if (hasVisibleUnread) {
      markRead(newestSequence);
    }
  }, [hasVisibleUnread, newestSequence, dataUpdatedAt, markRead]);

  // A job creates a message's notification, so it can arrive after the message was read.
  const clearLateNotifications = useEffectEvent(() => {
    if (isVisible && !hasVisibleUnread && newestSequence > 0) {
      markRead(newestSequence);
    }
  });
  useEffect(() => {
    if (notificationCount > 0) {
      clearLateNotifications();
    }
  }, [notificationCount]);
}
