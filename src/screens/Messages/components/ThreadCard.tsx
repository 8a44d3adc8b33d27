import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CountBadge, IconCircle, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { ThreadSummary } from '../../../services/messageQueries';
import { getCalendarDate } from '../../../utils/calendarDate';
import { styles } from '../styles';
import { ThreadPreview } from './ThreadPreview';

interface ThreadCardProps {
  thread: ThreadSummary;
  now: Date;
  onPress: () => void;
}

export function ThreadCard({
  thread,
  now,
  onPress,
}: ThreadCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDate, formatTime } = useFormatters();
  const {
    property: { name, timezone },
    lastMessage,
    unreadCount,
  } = thread;
  const isUnread = unreadCount > 0;

  function formatArrival(receivedAt: string): string {
    return getCalendarDate(receivedAt, timezone) ===
      getCalendarDate(now, timezone)
      ? formatTime(receivedAt, timezone)
      : formatDate(receivedAt, timezone, 'short');
  }

  return (
    <Card onPress={onPress}>
      <Row>
        <IconCircle
          icon="business"
          variant={isUnread ? 'gradient' : 'raised'}
          size={48}
        />
        <View style={styles.threadText}>
          <Row gap={spacing.sm}>
            <Text variant="heading" numberOfLines={2} style={styles.fill}>
              {name}
            </Text>
            {lastMessage && (
              <Text
                variant="footnote"
                color={isUnread ? 'accent' : 'textMuted'}
              >
                {formatArrival(lastMessage.receivedAt)}
              </Text>
            )}
          </Row>
          <Row gap={spacing.sm}>
            <View style={styles.fill}>
              <ThreadPreview thread={thread} />
            </View>
            {isUnread && (
              <View
                role="img"
                aria-label={t('list.unreadCount', { count: unreadCount })}
              >
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}
