import type { FC } from 'hono/jsx';
import { chatbubbles, homeOutline } from 'ionicons/icons';
import { getInitials } from '../../domain/names.ts';
import type { Role } from '../../domain/roles.ts';
import type { Message } from '../../features/messages/schemas.ts';
import {
  formatDate,
  formatDateTimeWithZone,
  formatServiceDate,
  formatTime,
} from '../../formatting/dates.ts';
import {
  formatUnitLocation,
  PICKUP_STATUS_LABELS,
} from '../../formatting/labels.ts';
import type { Page } from '../../http/pagination.ts';
import { EmptyState } from '../components/EmptyState.tsx';
import { Icon } from '../components/Icon.tsx';
import { Pagination } from '../components/Pagination.tsx';
import { PhotoButton } from '../components/PhotoButton.tsx';
import { Phrases } from '../components/Phrases.tsx';
import { getUnitPath } from '../paths.ts';

const ROLE_LABELS: Record<Role, string> = {
  porter: 'Porter',
  admin: 'Admin',
  manager: 'Property manager',
};

export type MessageReference = Pick<
  Message,
  'refUnitId' | 'refUnit' | 'refPickupId' | 'refPickup'
>;

export const ReferenceLink: FC<{ reference: MessageReference }> = ({
  reference: { refUnitId, refUnit, refPickup },
}) => {
  if (!refUnitId || !refUnit) {
    return null;
  }
  const pickupText = refPickup
    ? ` · ${PICKUP_STATUS_LABELS[refPickup.status]}, ${formatServiceDate(refPickup.serviceDate, 'short')}`
    : '';
  return (
    <a
      class="button message-reference"
      href={getUnitPath(refUnitId, refPickup?.serviceDate)}
    >
      <Icon source={homeOutline} />
      <span>
        <Phrases text={formatUnitLocation(refUnit) + pickupText} />
      </span>
    </a>
  );
};

const MessageBubble: FC<{
  message: Message;
  timezone: string;
  isOwn: boolean;
}> = ({ message, timezone, isOwn }) => (
  <div class={isOwn ? 'message own' : 'message'}>
    {!isOwn && (
      <span class="avatar" aria-hidden="true">
        {getInitials(message.senderName)}
      </span>
    )}
    <div class="message-bubble">
      <p class="muted small">
        <strong>{isOwn ? 'You' : message.senderName}</strong>
        {!isOwn && ` · ${ROLE_LABELS[message.senderRole]}`} ·{' '}
        <span class="nowrap">{formatTime(message.createdAt, timezone)}</span>
      </p>
      {message.body && <p class="user-text">{message.body}</p>}
      {message.photos.length > 0 && (
        <div class="cluster">
          {message.photos.map(photo => (
            <PhotoButton
              photo={photo}
              idPrefix={`photo-${message.id}`}
              title={`From ${message.senderName}`}
            >
              <p class="muted">
                {formatDateTimeWithZone(message.createdAt, timezone)}
              </p>
            </PhotoButton>
          ))}
        </div>
      )}
      <ReferenceLink reference={message} />
    </div>
  </div>
);

interface ThreadProps {
  path: string;
  cursor?: string;
  messages: Page<Message>;
  timezone: string;
  userId: string;
}

export const Thread: FC<ThreadProps> = ({
  path,
  cursor,
  messages,
  timezone,
  userId,
}) => {
  const oldestFirst = messages.items.toReversed();
  const dateLabels = oldestFirst.map(message =>
    formatDate(message.createdAt, timezone, 'long'),
  );
  if (oldestFirst.length === 0) {
    return (
      <EmptyState
        icon={chatbubbles}
        title="No messages yet"
        description="Ask a question, or pass on a note from a resident."
      />
    );
  }
  return (
    <div
      id="thread"
      class="thread"
      role="log"
      aria-label="Messages"
      tabindex={0}
    >
      <div class="stack">
        <Pagination
          path={path}
          query={{ cursor }}
          nextCursor={messages.nextCursor}
          nextLabel="Earlier messages"
        />
        {oldestFirst.map((message, index) => (
          <div id={`message-${message.id}`} class="stack">
            {dateLabels[index] !== dateLabels[index - 1] && (
              <h2 class="thread-date muted small">{dateLabels[index]}</h2>
            )}
            <MessageBubble
              message={message}
              timezone={timezone}
              isOwn={message.senderId === userId}
            />
          </div>
        ))}
      </div>
    </div>
  );
};
