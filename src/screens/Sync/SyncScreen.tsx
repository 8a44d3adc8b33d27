import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  ItemList,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import { useQueueActions } from '../../hooks/useQueueActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useFormatters } from '../../i18n';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentItems } from '../../redux/queueSlice';
import type { QueueItem } from '../../sync/queueItem';
import type { RootScreenProps } from '../../types/navigation';
import { buildSyncRows, type SyncRow } from './buildSyncRows';
import { DiscardSheet } from './components/DiscardSheet';
import { QueueItemCard } from './components/QueueItemCard';
import { QueueSummary } from './components/QueueSummary';

export function SyncScreen({
  navigation,
}: RootScreenProps<'Sync'>): ReactElement {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormatters();
  const { sendNow, retryItems } = useQueueActions();
  const { unsentCount, failedCount, unreadableCount } = useSyncStatus();
  const items = useAppSelector(selectUnsentItems);
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);
  const rows = buildSyncRows(items, unreadableCount);

  function renderRow({ item: row }: { item: SyncRow }): ReactElement {
    switch (row.type) {
      case 'unreadable':
        return (
          <Banner
            tone="warning"
            title={t('unreadable.title', { count: unreadableCount })}
            message={t('unreadable.message')}
          />
        );
      case 'summary':
        return <QueueSummary waitingItems={row.waitingItems} />;
      case 'section':
        return (
          <SectionTitle
            title={t(`sections.${row.key}`)}
            detail={formatNumber(row.itemCount)}
          />
        );
      case 'item':
        return <QueueItemCard item={row.item} onDiscard={setItemToDiscard} />;
    }
  }

  const mainAction =
    failedCount > 0 ? (
      <Button
        icon="refresh"
        label={t('retryAll')}
        onPress={() => retryItems(items.map(item => item.id))}
      />
    ) : (
      <Button icon="cloud-upload" label={t('sendNow')} onPress={sendNow} />
    );

  return (
    <Screen
      layout="list"
      title={t('title')}
      onBack={navigation.goBack}
      footer={unsentCount > 0 ? mainAction : undefined}
    >
      {rows.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="cloud-done"
            color="success"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </ScrollBody>
      ) : (
        <ItemList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          // A record that fails moves to the top, and must come into view there.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      <DiscardSheet
        item={itemToDiscard}
        unsentItems={items}
        onClose={() => setItemToDiscard(null)}
      />
    </Screen>
  );
}
