import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ConfirmSheet,
  EmptyState,
  PagedList,
  PhotoViewer,
  Skeleton,
  useToast,
} from '../../../components';
import { radii } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';
import { useQueueActions } from '../../../hooks/useQueueActions';
import type { Message } from '../../../services/messageQueries';
import type { PagedQueryResult } from '../../../services/pagination';
import { styles } from '../styles';
import type { ThreadEntry } from '../threadEntries';
import { EntryHeading } from './EntryHeading';
import { MessageBubble } from './MessageBubble';

// Follows a new message only while the reader is within 30% of a screen from the end.
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
};

function ThreadSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="75%" height={96} radius={radii.card} />
      <View style={styles.ownBubble}>
        <Skeleton width={220} height={72} radius={radii.card} />
      </View>
      <Skeleton width="55%" height={72} radius={radii.card} />
    </>
  );
}

interface MessageListProps {
  query: PagedQueryResult<Message>;
  entries: ThreadEntry[] | undefined;
  timezone: string;
  listRef: Ref<FlashListRef<ThreadEntry>>;
}

export function MessageList({
  query,
  entries,
  timezone,
  listRef,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const now = useNow();
  const { discardItem } = useQueueActions();
  const { showErrorToast } = useToast();
  const [viewed, setViewed] = useState<{
    entry: ThreadEntry;
    photoIndex: number;
  } | null>(null);
  const [idToDiscard, setIdToDiscard] = useState<string | null>(null);
  const photoTitle = viewed?.entry.sender?.name ?? t('you');
  // FlashList scrolls to the end whenever its data changes identity.
  const data = useMemo(
    () => entries && { pages: [{ items: entries }] },
    [entries],
  );

  function confirmDiscard(): void {
    setIdToDiscard(null);
    if (idToDiscard) {
      discardItem(idToDiscard).catch(showErrorToast);
    }
  }

  return (
    <>
      <PagedList
        isPagedAtStart
        ref={listRef}
        query={{ ...query, data }}
        keyExtractor={entry => entry.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        skeleton={<ThreadSkeleton />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('thread.empty.title')}
            message={t('thread.empty.message')}
          />
        }
        renderItem={({ item: entry, index }) => (
          <View style={styles.entry}>
            <EntryHeading
              entry={entry}
              previousEntry={entries?.[index - 1]}
              timezone={timezone}
              now={now}
            />
            <MessageBubble
              entry={entry}
              timezone={timezone}
              onPhotoPress={photoIndex => setViewed({ entry, photoIndex })}
              onDiscard={() => setIdToDiscard(entry.id)}
            />
          </View>
        )}
      />
      <PhotoViewer
        photos={
          viewed?.entry.photos.map(({ uri }) => ({ uri, title: photoTitle })) ??
          []
        }
        initialIndex={viewed?.photoIndex ?? null}
        onClose={() => setViewed(null)}
      />
      <ConfirmSheet
        destructive
        visible={idToDiscard !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={confirmDiscard}
        onClose={() => setIdToDiscard(null)}
      />
    </>
  );
}
