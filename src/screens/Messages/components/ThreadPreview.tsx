import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useQueuedMessages } from '../../../hooks/useQueuedRecords';
import { useFormatters } from '../../../i18n';
import type { Message, ThreadSummary } from '../../../services/messageQueries';
import { isUnsent } from '../../../sync/queueItem';

/** Shows the state of this phone's unsent messages, or else the thread's last message. */
export function ThreadPreview({
  thread,
}: {
  thread: ThreadSummary;
}): ReactElement {
  const { t } = useTranslation('messages');
  const { formatShortName, formatUnitLocation } = useFormatters();
  const user = useCurrentUser();
  const unsentItems = useQueuedMessages(undefined).filter(
    item => item.property.id === thread.property.id && isUnsent(item),
  );
  const failedCount = unsentItems.filter(
    item => item.syncState === 'failed',
  ).length;

  function formatPreview({
    senderId,
    senderName,
    body,
    refUnit,
    photos,
  }: Message): string {
    const sender =
      senderId === user.id ? t('you') : formatShortName(senderName);
    const attachment = refUnit
      ? formatUnitLocation(refUnit)
      : t('list.photoCount', { count: photos.length });
    return `${sender}: ${body || attachment}`;
  }

  if (failedCount > 0) {
    return (
      <IconLabel
        icon="alert-circle"
        color="error"
        label={t('list.failedCount', { count: failedCount })}
      />
    );
  }
  if (unsentItems.length > 0) {
    return (
      <IconLabel
        icon="time-outline"
        color="warning"
        label={t('list.waitingCount', { count: unsentItems.length })}
      />
    );
  }
  return (
    <Text
      variant="caption"
      color={thread.unreadCount > 0 ? 'text' : 'textMuted'}
      numberOfLines={2}
    >
      {thread.lastMessage
        ? formatPreview(thread.lastMessage)
        : t('thread.empty.title')}
    </Text>
  );
}
