import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text, useTheme } from '../../../components';
import type { Appearance } from '../../../constants/issueAppearance';
import { useFormatters } from '../../../i18n';
import type { Notification } from '../../../services/notificationQueries';
import { formatNotification } from '../../../utils/notificationFormat';
import { styles } from '../styles';

const APPEARANCE_BY_KIND: Record<Notification['content']['kind'], Appearance> =
  {
    issue_reported: { icon: 'alert-circle', color: 'primary' },
    issue_no_manager: { icon: 'person-remove', color: 'warning' },
    issue_undelivered: { icon: 'mail-unread', color: 'error' },
    message_received: { icon: 'chatbubble', color: 'accent' },
    assignment_added: { icon: 'calendar', color: 'accent' },
    assignment_removed: { icon: 'calendar-clear', color: 'textMuted' },
    route_changed: { icon: 'calendar', color: 'accent' },
    service_cancelled: { icon: 'close-circle', color: 'warning' },
    service_restored: { icon: 'refresh-circle', color: 'success' },
    late_start: { icon: 'time', color: 'warning' },
    service_missed: { icon: 'warning', color: 'error' },
    report_ready: { icon: 'document-text', color: 'accent' },
    report_failed: { icon: 'document-text', color: 'error' },
    return_visit_requested: { icon: 'return-up-back', color: 'primary' },
    return_visit_completed: { icon: 'checkmark-circle', color: 'success' },
  };

interface NotificationCardProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  now,
  onPress,
}: NotificationCardProps): ReactElement {
  const { t, i18n } = useTranslation('notifications');
  const { formatRelativeTime } = useFormatters();
  const theme = useTheme();
  const { title, body } = formatNotification(i18n, notification);
  const isUnread = notification.readAt === null;

  return (
    <Card
      borderColor={isUnread ? 'primary' : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <IconCircle
        variant="tinted"
        size={40}
        {...APPEARANCE_BY_KIND[notification.content.kind]}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isUnread ? 'text' : 'textMuted'}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={isUnread ? 'text' : 'textMuted'}
          numberOfLines={4}
        >
          {body}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatRelativeTime(notification.createdAt, now)}
        </Text>
      </View>
      {isUnread && (
        <View
          role="img"
          aria-label={t('unread')}
          style={[styles.unreadDot, { backgroundColor: theme.colors.primary }]}
        />
      )}
    </Card>
  );
}
