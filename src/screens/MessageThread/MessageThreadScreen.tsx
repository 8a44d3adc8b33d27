import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../i18n';
import { hasErrorCode } from '../../services/apiErrors';
import { useStoredDraft } from '../../services/draftStorage';
import { getMessageDraftType } from '../../services/messageDraft';
import {
  useListedThreadProperty,
  useMessageLink,
  useMessages,
  useMessageThread,
  type MessageThread,
} from '../../services/messageQueries';
import type { RootScreenProps } from '../../types/navigation';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { ReadersButton } from './components/ReadersButton';
import { useReadReceipt } from './hooks/useReadReceipt';
import { useThreadEntries } from './hooks/useThreadEntries';
import type { ThreadEntry } from './threadEntries';

type ThreadProps = RootScreenProps<'MessageThread'>;

function Thread({ navigation, route }: ThreadProps): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('messages');
  const { formatShortName } = useFormatters();
  const user = useCurrentUser();
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const threadQuery = useMessageThread(propertyId);
  const messagesQuery = useMessages(propertyId);
  const listedProperty = useListedThreadProperty(propertyId);
  const draftQuery = useStoredDraft(getMessageDraftType(propertyId));
  const linkQuery = useMessageLink(route.params);

  const isRefused =
    hasErrorCode(messagesQuery.error, 'forbidden') ||
    hasErrorCode(messagesQuery.error, 'not_found');
  const thread = isRefused ? undefined : threadQuery.data;
  const property = thread?.property ?? listedProperty;
  const pages = messagesQuery.data?.pages;
  const entries = useThreadEntries(propertyId, pages, thread?.lastReadSequence);
  useReadReceipt(propertyId, threadQuery, pages?.[0]?.items[0]?.sequence ?? 0);

  function formatReaders({ readers }: MessageThread): string {
    const names = readers
      .filter(reader => reader.id !== user.id)
      .map(reader => formatShortName(reader.displayName))
      .join(', ');
    return names ? t('readers.summary', { names }) : t('readers.onlyYou');
  }

  function removeLink(): void {
    navigation.setParams({ refPickupId: undefined, refUnitId: undefined });
  }

  function showSentMessage(): void {
    removeLink();
    listRef.current?.scrollToEnd();
  }

  return (
    <Screen
      layout="list"
      title={property?.name ?? t('title')}
      subtitle={thread && formatReaders(thread)}
      onBack={navigation.goBack}
      actions={thread && <ReadersButton readers={thread.readers} />}
      footer={
        property &&
        !isRefused &&
        !draftQuery.isPending && (
          <Composer
            property={property}
            storedDraft={draftQuery.data ?? null}
            linkQuery={linkQuery}
            onRemoveLink={removeLink}
            onSent={showSentMessage}
          />
        )
      }
    >
      <MessageList
        query={messagesQuery}
        entries={entries}
        timezone={property?.timezone ?? user.company.timezone}
        listRef={listRef}
      />
    </Screen>
  );
}

/** A notification can change the open route's `propertyId`; the key keeps a draft from moving to that thread. */
export function MessageThreadScreen(props: ThreadProps): ReactElement {
  return <Thread key={props.route.params.propertyId} {...props} />;
}
