import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconLabel, Row, Text, useToast } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useQueueActions } from '../../../hooks/useQueueActions';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useErrorMessage, useFormatters } from '../../../i18n';
import { getCalendarDate } from '../../../utils/calendarDate';
import { styles } from '../styles';
import type { ThreadEntry } from '../threadEntries';

function QueuedStatus(): ReactElement {
  const { t } = useTranslation('messages');
  const { pause } = useSyncStatus();
  return pause ? (
    <IconLabel
      icon="cloud-offline-outline"
      color="warning"
      label={t('status.waiting')}
      style={styles.bubbleStatus}
    />
  ) : (
    <Text variant="footnote" color="textMuted" style={styles.bubbleStatus}>
      {t('status.sending')}
    </Text>
  );
}

interface DeliveryStatusProps {
  entry: ThreadEntry;
  timezone: string;
  onDiscard: () => void;
}

function FailedStatus({
  entry,
  onDiscard,
}: Omit<DeliveryStatusProps, 'timezone'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const getErrorMessage = useErrorMessage();
  const { retryItems } = useQueueActions();
  const { showErrorToast } = useToast();
  return (
    <>
      <IconLabel
        icon="alert-circle"
        color="error"
        label={t('status.failed', { cause: getErrorMessage(entry.error) })}
      />
      <Row wrap gap={spacing.sm}>
        <Button
          variant="secondary"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => retryItems([entry.id]).catch(showErrorToast)}
        />
        <Button
          variant="danger"
          size="small"
          label={t('discard.action')}
          onPress={onDiscard}
        />
      </Row>
    </>
  );
}

/** The time at which a sent message was written, or the state of an unsent one. */
export function DeliveryStatus({
  entry,
  timezone,
  onDiscard,
}: DeliveryStatusProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDateTime, formatTime } = useFormatters();
  const { createdAt, listedAt, syncState } = entry;
  if (syncState === 'failed') {
    return <FailedStatus entry={entry} onDiscard={onDiscard} />;
  }
  if (syncState !== 'synced') {
    return <QueuedStatus />;
  }
  return (
    <Text variant="footnote" color="textMuted" style={styles.bubbleStatus}>
      {getCalendarDate(createdAt, timezone) ===
      getCalendarDate(listedAt, timezone)
        ? formatTime(createdAt, timezone)
        : t('status.writtenAt', { time: formatDateTime(createdAt, timezone) })}
    </Text>
  );
}
