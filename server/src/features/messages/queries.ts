import { and, desc, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { messages } from '../../database/schema/messages.ts';
import { pickups } from '../../database/schema/pickups.ts';
import { shifts } from '../../database/schema/shifts.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { Message } from './schemas.ts';

export type MessageRow = Omit<Message, 'photos'>;

/** Returns the sequence of a thread's newest message, or 0 for an empty thread. */
export function selectLastSequence(
  propertyId: SQLWrapper | string,
): SQL<number> {
  return sql<number>`(select coalesce(max(sequence), 0) from messages where property_id = ${propertyId})`;
}

/**
 * Appends a message to its thread. Returns false when the id exists. The lock makes
 * messages commit in sequence order, so that none appears below a read position.
 */
export async function appendMessage(
  transaction: Executor,
  message: Omit<typeof messages.$inferInsert, 'sequence'>,
): Promise<boolean> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${message.propertyId}), hashtext('messages'))`,
  );
  const { rowCount } = await transaction
    .insert(messages)
    .values({
      ...message,
      sequence: sql`${selectLastSequence(message.propertyId)} + 1`,
    })
    .onConflictDoNothing({ target: messages.id });
  return rowCount === 1;
}

function selectMessages(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<MessageRow[]> {
  return executor
    .select({
      id: messages.id,
      propertyId: messages.propertyId,
      sequence: messages.sequence,
      senderId: messages.senderId,
      senderName: users.displayName,
      senderRole: users.role,
      body: messages.body,
      photoKeys: messages.photoKeys,
      refUnitId: messages.refUnitId,
      refUnit: sql<Message['refUnit']>`(
        select json_build_object('buildingLabel', buildings.label, 'number', units.number)
        from units
        join buildings on buildings.id = units.building_id
        where units.id = messages.ref_unit_id
      )`,
      refPickupId: messages.refPickupId,
      refPickup: { status: pickups.status, serviceDate: pickups.serviceDate },
      createdAt: messages.createdAt,
      receivedAt: messages.receivedAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(pickups, eq(pickups.id, messages.refPickupId))
    .where(condition)
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

export function selectMessagesById(
  executor: Executor,
  messageIds: string[],
): Promise<MessageRow[]> {
  return selectMessages(
    executor,
    isAnyId(messages.id, messageIds),
    messageIds.length,
  );
}

export function selectThreadMessages(
  executor: Executor,
  propertyId: string,
  {
    before,
    limit,
  }: { before: { sequence: number } | undefined; limit: number },
): Promise<MessageRow[]> {
  const condition = and(
    eq(messages.propertyId, propertyId),
    before && lt(messages.sequence, before.sequence),
  );
  return selectMessages(executor, condition, limit);
}

export async function findPickupUnitId(
  executor: Executor,
  propertyId: string,
  pickupId: string,
): Promise<string | undefined> {
  const [pickup] = await executor
    .select({ unitId: pickups.unitId })
    .from(pickups)
    .innerJoin(shifts, eq(shifts.id, pickups.shiftId))
    .where(and(eq(pickups.id, pickupId), eq(shifts.propertyId, propertyId)));
  return pickup?.unitId;
}
