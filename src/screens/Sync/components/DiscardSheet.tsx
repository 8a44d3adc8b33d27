import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ConfirmSheet, useToast } from '../../../components';
import { useQueueActions } from '../../../hooks/useQueueActions';
import type { QueueItem } from '../../../sync/queueItem';
import { listShiftDependents } from '../../../sync/sendOrder';
import { styles } from '../styles';
import { QueueItemDescription } from './QueueItemDescription';

interface DiscardSheetProps {
  /** Null hides the sheet. */
  item: QueueItem | null;
  unsentItems: QueueItem[];
  onClose: () => void;
}

export function DiscardSheet({
  item,
  unsentItems,
  onClose,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  const { discardItem } = useQueueActions();
  const { showToast, showErrorToast } = useToast();

  const dependents = item ? listShiftDependents(unsentItems, item) : [];
  const pickupCount = dependents.filter(({ type }) => type === 'pickup').length;
  const warnings = [
    pickupCount > 0 && t('discard.pickups', { count: pickupCount }),
    dependents.some(({ type }) => type === 'clock_out') &&
      t('discard.clockOut'),
  ].filter(Boolean);

  function confirmDiscard(): void {
    onClose();
    if (item) {
      discardItem(item.id).then(
        () => showToast(t('discard.done')),
        showErrorToast,
      );
    }
  }

  return (
    <ConfirmSheet
      destructive
      visible={item !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onConfirm={confirmDiscard}
      onClose={onClose}
    >
      <View style={styles.stack}>
        {item && <QueueItemDescription item={item} />}
        {warnings.length > 0 && (
          <Banner
            tone="error"
            title={t('discard.dependentsTitle')}
            message={warnings.join(' ')}
          />
        )}
      </View>
    </ConfirmSheet>
  );
}
