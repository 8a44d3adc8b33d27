import type { Executor } from '../../database/connection.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { convertToServerTime, NO_DEVICE_INFO } from '../../http/deviceInfo.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { getUploadProperty } from '../access/uploadService.ts';
import { assertRecordedWhileActive, type Actor } from '../auth/actor.ts';
import { signPhotoUrls } from '../media/signedUrls.ts';
import { notifyUsers } from '../notifications/service.ts';
import * as queries from './queries.ts';
import {
  threadPositionSchema,
  type Message,
  type MessageInput,
  type MessageListQuery,
} from './schemas.ts';
import { selectReaders } from './threadQueries.ts';

export function serializeMessage(
  dependencies: Dependencies,
  row: queries.MessageRow,
): Message {
  const photos = row.photoKeys.map(key => signPhotoUrls(dependencies, key));
  return { ...row, photos };
}

async function resolveLinkedUnitId(
  executor: Executor,
  { propertyId, refPickupId, refUnitId }: MessageInput,
): Promise<string | null> {
  if (!refPickupId) {
    return refUnitId ?? null;
  }
  return requireFound(
    await queries.findPickupUnitId(executor, propertyId, refPickupId),
    `pickup ${refPickupId} of property ${propertyId}`,
  );
}

async function notifyReaders(
  transaction: Executor,
  message: queries.MessageRow,
  propertyName: string,
): Promise<void> {
  const { propertyId, senderId, receivedAt } = message;
  const readers = await selectReaders(transaction, propertyId, receivedAt);
  await notifyUsers(transaction, {
    recipients: {
      userIds: readers.map(reader => reader.id).filter(id => id !== senderId),
    },
    idempotencyKey: message.id,
    content: {
      kind: 'message_received',
      propertyId,
      propertyName,
      messageId: message.id,
      senderName: message.senderName,
      messageBody: message.body,
    },
  });
}

/** Appends a message to its property's thread and notifies the readers. Idempotent by `input.id`. */
export async function sendMessage(
  dependencies: Dependencies,
  actor: Actor,
  input: MessageInput,
  device = NO_DEVICE_INFO,
): Promise<Message> {
  const { database, clock, eventBus } = dependencies;
  const receivedAt = clock.now();
  const createdAt = convertToServerTime(input.createdAt, device, receivedAt);
  assertRecordedWhileActive(actor, createdAt);
  const property = await getUploadProperty(dependencies, actor, {
    ...input,
    unitId: input.refUnitId,
  });
  const refUnitId = await resolveLinkedUnitId(database, input);

  const message = await database.transaction(async transaction => {
    const isInserted = await queries.appendMessage(transaction, {
      ...input,
      senderId: actor.userId,
      refUnitId,
      createdAt,
      receivedAt,
    });
    const stored = getSingleRow(
      await queries.selectMessagesById(transaction, [input.id]),
    );
    if (isInserted) {
      await notifyReaders(transaction, stored, property.name);
    }
    return stored;
  });
  if (message.senderId !== actor.userId || message.propertyId !== property.id) {
    throw new ApiError(
      'id_conflict',
      `message ${input.id} exists with a different sender or propertyId`,
    );
  }
  eventBus.publish({ topic: 'messages', propertyId: property.id });
  return serializeMessage(dependencies, message);
}

/** Lists a thread's messages, latest arrival first. */
export async function listMessages(
  dependencies: Dependencies,
  actor: Actor,
  { propertyId, cursor, limit }: MessageListQuery,
): Promise<Page<Message>> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  const rows = await queries.selectThreadMessages(
    dependencies.database,
    propertyId,
    { before: decodeCursor(cursor, threadPositionSchema), limit: limit + 1 },
  );
  const messages = rows.map(row => serializeMessage(dependencies, row));
  return buildPage(messages, limit, ({ sequence }) => ({ sequence }));
}
