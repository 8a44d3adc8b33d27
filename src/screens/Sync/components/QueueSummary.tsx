import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconCircle,
  Row,
  Text,
  type IconName,
} from '../../../components';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { QueuePause } from '../../../sync/backoff';
import type { QueueItem } from '../../../sync/queueItem';
import { styles } from '../styles';
import { RetryCountdown } from './RetryCountdown';

const ICONS_BY_ACTIVITY = {
  sending: 'cloud-upload',
  noSignal: 'cloud-offline',
  captivePortal: 'wifi',
  serverProblem: 'server',
  blocked: 'pause',
} satisfies Record<string, IconName>;

type QueueActivity = keyof typeof ICONS_BY_ACTIVITY;

function getWaitReason(
  waitingItems: QueueItem[],
  pause: QueuePause | null,
): QueueActivity {
  const error =
    pause?.error ?? waitingItems.find(item => item.retryAtMs !== null)?.error;
  switch (error?.code) {
    case undefined:
      return 'blocked';
    case 'network_error':
    case 'timeout':
      return 'noSignal';
    case 'unexpected_response':
      return 'captivePortal';
    default:
      return 'serverProblem';
  }
}

export function QueueSummary({
  waitingItems,
}: {
  waitingItems: QueueItem[];
}): ReactElement {
  const { t } = useTranslation('sync');
  const { isSending, pause } = useSyncStatus();
  const activity = isSending ? 'sending' : getWaitReason(waitingItems, pause);
  return (
    <Card>
      <Row>
        <IconCircle
          variant="tinted"
          icon={ICONS_BY_ACTIVITY[activity]}
          color={activity === 'sending' ? 'accent' : 'warning'}
        />
        <View style={styles.textColumn}>
          <Text variant="heading">
            {t('summary.waiting', { count: waitingItems.length })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`summary.${activity}`)} {t('summary.saved')}
          </Text>
        </View>
      </Row>
      {pause && <RetryCountdown retryAtMs={pause.retryAtMs} />}
    </Card>
  );
}
