import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Chip, Row, Text } from '../../../components';
import type { ColorName } from '../../../constants/theme';
import { useQueueActions } from '../../../hooks/useQueueActions';
import { useErrorMessage } from '../../../i18n';
import type { QueueItem, SyncError, SyncState } from '../../../sync/queueItem';
import { styles } from '../styles';
import { QueueItemDescription } from './QueueItemDescription';
import { RetryCountdown } from './RetryCountdown';

/** The error codes whose general wording does not fit a queued record. */
const REWORDED_CODES = [
  'internal_error',
  'invalid_request',
  'not_found',
  'photo_missing',
] as const;

function SyncStateChip({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation('sync');
  switch (syncState) {
    case 'failed':
      return (
        <Chip
          icon="alert-circle"
          color="error"
          label={t('itemStates.failed')}
        />
      );
    case 'uploading':
      return (
        <Chip
          icon="cloud-upload"
          color="accent"
          label={t('itemStates.sending')}
        />
      );
    default:
      return <Chip icon="time-outline" label={t('itemStates.waiting')} />;
  }
}

function ErrorText({
  error,
  color,
}: {
  error: SyncError;
  color: ColorName;
}): ReactElement {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const code = REWORDED_CODES.find(candidate => candidate === error.code);
  return (
    <View style={styles.errorText}>
      <Text variant="bodyStrong" color={color}>
        {code ? t(`reasons.${code}`) : getErrorMessage(error)}
      </Text>
      <Text variant="footnote" color="textMuted">
        {error.message}
      </Text>
    </View>
  );
}

interface QueueItemCardProps {
  item: QueueItem;
  onDiscard: (item: QueueItem) => void;
}

export const QueueItemCard = memo(function QueueItemCardContent({
  item,
  onDiscard,
}: QueueItemCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { retryItems } = useQueueActions();
  const { error, retryAtMs, syncState } = item;
  const isFailed = syncState === 'failed';
  return (
    <Card>
      <QueueItemDescription
        item={item}
        chip={<SyncStateChip syncState={syncState} />}
      />
      {error && (
        <ErrorText error={error} color={isFailed ? 'error' : 'warning'} />
      )}
      {error && retryAtMs !== null && <RetryCountdown retryAtMs={retryAtMs} />}
      {isFailed && (
        <Row wrap>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => retryItems([item.id])}
            style={styles.action}
          />
          <Button
            variant="danger"
            label={t('discard.action')}
            onPress={() => onDiscard(item)}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
});
