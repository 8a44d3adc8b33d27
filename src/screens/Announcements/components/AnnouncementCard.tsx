import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { Announcement } from '../../../services/residentQueries';

export function AnnouncementCard({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation('residents', { keyPrefix: 'announcements' });
  const { formatDateTime, formatShortName } = useFormatters();
  const { timezone } = useCurrentUser().company;
  const { spanishText, sentCount, queuedCount, failedCount } = announcement;
  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {[
          formatDateTime(announcement.createdAt, timezone),
          formatShortName(announcement.senderName),
        ].join(' · ')}
      </Text>
      <Text>{announcement.text}</Text>
      {spanishText !== null && <Text color="textMuted">{spanishText}</Text>}
      <Row wrap gap={spacing.sm}>
        {sentCount > 0 && (
          <Chip
            color="success"
            icon="checkmark-circle"
            label={t('sentCount', { count: sentCount })}
          />
        )}
        {queuedCount > 0 && (
          <Chip
            color="accent"
            icon="time"
            label={t('queuedCount', { total: queuedCount })}
          />
        )}
        {failedCount > 0 && (
          <Chip
            color="error"
            icon="alert-circle"
            label={t('failedCount', { count: failedCount })}
          />
        )}
        {sentCount + queuedCount + failedCount === 0 && (
          <Chip icon="remove-circle" label={t('noneSent')} />
        )}
      </Row>
    </Card>
  );
}
