import type { Message, MessageLink } from '../../services/messageQueries';
import type { MessageItem } from '../../sync/queueItem';

/** A message from the server or from this phone's queue. */
export interface ThreadEntry {
  id: string;
  /** Null for the current user. */
  sender: { name: string; role: Message['senderRole'] } | null;
  body: string;
  photos: { uri: string; thumbnailUri: string }[];
  link: MessageLink | null;
  createdAt: string;
  /** Decides under which date the entry is listed. */
  listedAt: string;
  isFirstUnread: boolean;
  syncState: MessageItem['syncState'];
  error: MessageItem['error'];
}

interface EntryContext {
  userId: string;
  /** The read position when the thread was opened. */
  lastReadSequence: number;
  resolveUrl(relativeUrl: string): string;
  resolveFileUri(relativePath: string): string;
}

function convertMessage(
  message: Message,
  { userId, resolveUrl }: EntryContext,
): Omit<ThreadEntry, 'isFirstUnread'> {
  const { id, body, createdAt, refUnit, refUnitId } = message;
  const unit = refUnit && refUnitId ? { ...refUnit, id: refUnitId } : null;
  return {
    id,
    sender:
      message.senderId === userId
        ? null
        : { name: message.senderName, role: message.senderRole },
    body,
    photos: message.photos.map(({ url, thumbnailUrl }) => ({
      uri: resolveUrl(url),
      thumbnailUri: resolveUrl(thumbnailUrl),
    })),
    link: unit && {
      unit,
      pickupId: message.refPickupId,
      pickup: message.refPickup,
    },
    createdAt,
    listedAt: message.receivedAt,
    syncState: 'synced',
    error: null,
  };
}

function convertQueueItem(
  item: MessageItem,
  { resolveFileUri }: EntryContext,
): ThreadEntry {
  const { id, body, unit, recordedAt, syncState, error } = item;
  return {
    id,
    sender: null,
    body,
    photos: item.photos
      .map(photo => resolveFileUri(photo.relativePath))
      .map(uri => ({ uri, thumbnailUri: uri })),
    link: unit && { unit, pickupId: item.refPickupId, pickup: null },
    createdAt: recordedAt,
    listedAt: recordedAt,
    isFirstUnread: false,
    syncState,
    error,
  };
}

/** Merges `messages` (newest first) and `queueItems` (oldest first) into entries, oldest first. */
export function buildThreadEntries(
  messages: readonly Message[],
  queueItems: readonly MessageItem[],
  context: EntryContext,
): ThreadEntry[] {
  const oldestMessage = messages.at(-1);
  const isOnUnloadedPage = ({ settledAt }: MessageItem): boolean =>
    settledAt !== null &&
    oldestMessage !== undefined &&
    oldestMessage.sequence > 1 &&
    settledAt < oldestMessage.receivedAt;
  const firstUnreadMessage = messages
    .filter(
      ({ senderId, sequence }) =>
        senderId !== context.userId && sequence > context.lastReadSequence,
    )
    .at(-1);
  const receivedEntries = messages.map(message => ({
    ...convertMessage(message, context),
    isFirstUnread: message === firstUnreadMessage,
  }));
  const queuedEntries = queueItems
    .filter(item => !isOnUnloadedPage(item))
    .map(item => convertQueueItem(item, context));
  return [...receivedEntries.reverse(), ...queuedEntries];
}
