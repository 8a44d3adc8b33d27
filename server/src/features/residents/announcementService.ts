import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import * as queries from './announcementQueries.ts';
import { insertBulkMessages } from './outboxQueries.ts';
import { resumeSending } from './outboxService.ts';
import {
  sortKeySchema,
  type Announcement,
  type AnnouncementInput,
} from './schemas.ts';

/** Queues a text for each subscribed contact of the property, once for each `id`. */
export async function sendAnnouncement(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  input: AnnouncementInput,
): Promise<void> {
  const { database, clock, eventBus, smsGateway } = dependencies;
  await getAccessibleProperty(dependencies, actor, propertyId);
  if (!smsGateway) {
    throw new ApiError('sms_not_configured', 'SMS_GATEWAY_URL is not set');
  }
  const { id, text, spanishText = null } = input;
  const now = clock.now();
  await database.transaction(async transaction => {
    const announcement = {
      id,
      propertyId,
      text,
      spanishText,
      senderId: actor.userId,
      createdAt: now,
    };
    if (await queries.insertAnnouncement(transaction, announcement)) {
      await insertBulkMessages(
        transaction,
        { propertyId, kind: 'announcement', announcementId: id },
        now,
      );
      await resumeSending(transaction, now);
      return;
    }
    const stored = await queries.selectAnnouncement(transaction, id);
    if (
      stored.propertyId !== propertyId ||
      stored.text !== text ||
      stored.spanishText !== spanishText
    ) {
      throw new ApiError(
        'id_conflict',
        `id ${id} belongs to a different announcement`,
      );
    }
  });
  eventBus.publish({ topic: 'residents', propertyId });
}

export async function listAnnouncements(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Announcement>> {
  await getAccessibleProperty(dependencies, actor, propertyId);
  const rows = await queries.selectAnnouncements(dependencies.database, {
    propertyId,
    after: decodeCursor(cursor, sortKeySchema),
    limit: limit + 1,
  });
  return buildPage(rows, limit, ({ createdAt, id }) => ({
    time: createdAt,
    id,
  }));
}
