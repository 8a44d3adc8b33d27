import { randomUUID } from 'node:crypto';
import type { FC } from 'hono/jsx';
import { send } from 'ionicons/icons';
import {
  BYTES_PER_MEGABYTE,
  MAX_ATTACHED_PHOTO_COUNT,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTO_BYTES,
} from '../../domain/limits.ts';
import type { ThreadReader } from '../../features/messages/schemas.ts';
import { formatCount } from '../../formatting/quantities.ts';
import { TextAreaField, TextField } from '../components/fields.tsx';
import { Icon } from '../components/Icon.tsx';
import { ReferenceLink, type MessageReference } from './Thread.tsx';

const EMPTY_BODY_ERROR = 'Write a message or add a photo.';
const LONG_BODY_ERROR = `Use at most ${formatCount(MAX_MESSAGE_LENGTH, 'character')}.`;
const PHOTOS_ERROR = `Choose up to ${MAX_ATTACHED_PHOTO_COUNT} JPEG or PNG photos of at most ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB each.`;

function getBodyError(body = ''): string {
  return body.trim() ? LONG_BODY_ERROR : EMPTY_BODY_ERROR;
}

/** The state of a refused submission. */
export interface ComposerState {
  body?: string;
  invalidField?: 'body' | 'photos';
}

interface ComposerProps extends ComposerState {
  path: string;
  readers: ThreadReader[];
  reference: MessageReference | null;
}

export const Composer: FC<ComposerProps> = ({
  path,
  readers,
  reference,
  body,
  invalidField,
}) => (
  <form
    id="composer"
    class="composer"
    method="post"
    enctype="multipart/form-data"
    hx-morph-skip
  >
    {/* The id makes a repeated submission harmless. Without `autocomplete`, Firefox restores a used id. */}
    <input
      type="hidden"
      name="messageId"
      value={randomUUID()}
      autocomplete="off"
    />
    {reference && (
      <div class="cluster">
        <ReferenceLink reference={reference} />
        <a class="text-link" href={path}>
          Remove link
        </a>
      </div>
    )}
    <TextAreaField
      name="body"
      label="Message"
      hint={`Visible to ${readers.map(reader => reader.displayName).join(', ')}`}
      rows={2}
      value={body}
      maxlength={MAX_MESSAGE_LENGTH}
      autofocus={Boolean(reference ?? invalidField)}
      error={invalidField === 'body' ? getBodyError(body) : undefined}
    />
    <div class="composer-actions">
      <TextField
        name="photos"
        label="Photos (optional)"
        type="file"
        accept="image/jpeg,image/png"
        multiple
        data-max-count={MAX_ATTACHED_PHOTO_COUNT}
        data-max-bytes={MAX_PHOTO_BYTES}
        data-limit-message={PHOTOS_ERROR}
        error={invalidField === 'photos' ? PHOTOS_ERROR : undefined}
      />
      <button class="button primary">
        <Icon source={send} />
        Send
      </button>
    </div>
  </form>
);
