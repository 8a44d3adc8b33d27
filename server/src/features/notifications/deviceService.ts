import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../auth/actor.ts';
import * as queries from './deviceQueries.ts';
import { MAX_PENDING_PUSH_COUNT, type Notification } from './schemas.ts';

/** Registers the actor's device until its session ends. */
export function registerDevice(
  { pushGateway }: Dependencies,
  actor: Actor,
): Promise<void> {
  return pushGateway.register(actor.userId, actor.sessionId);
}

export function listPendingPushes(
  { database }: Dependencies,
  actor: Actor,
): Promise<Notification[]> {
  return queries.selectPendingPushes(
    database,
    actor.sessionId,
    MAX_PENDING_PUSH_COUNT,
  );
}

export function recordPushReceipts(
  { database, clock }: Dependencies,
  actor: Actor,
  notificationIds: string[],
): Promise<void> {
  return queries.markPushesReceived(
    database,
    actor.sessionId,
    notificationIds,
    clock.now(),
  );
}
