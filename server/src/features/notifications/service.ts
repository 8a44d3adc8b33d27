import { subDays } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { NotificationContent } from './contentSchemas.ts';
import * as queries from './queries.ts';
import { sendPushJob } from './schemas.ts';
import { formatNotificationBody, formatNotificationTitle } from './wording.ts';

const NOTIFICATION_RETENTION_DAYS = 90;

interface NotificationRequest {
  recipients: queries.Recipients;
  /** Identifies the occurrence within `content.kind`. A user is notified once per key. */
  idempotencyKey: string;
  content: NotificationContent;
}

/** As `notifyUsers`, and returns the ids of the users who had not been notified under `idempotencyKey`. */
export async function enqueuePushes(
  transaction: Executor,
  { recipients, idempotencyKey, content }: NotificationRequest,
): Promise<string[]> {
  const userIds = await queries.selectRecipientIds(transaction, recipients);
  const requests = await queries.insertPushRequests(
    transaction,
    userIds.map(userId => ({
      userId,
      idempotencyKey: `${content.kind}:${idempotencyKey}`,
      content,
    })),
  );
  for (const { id: pushRequestId } of requests) {
    await enqueueJob(transaction, sendPushJob, { pushRequestId });
  }
  return requests.map(request => request.userId);
}

/** Notifies the active users among `recipients` when `transaction` commits. */
export async function notifyUsers(
  transaction: Executor,
  request: NotificationRequest,
): Promise<void> {
  await enqueuePushes(transaction, request);
}

/** Passes a notification to the push gateway. Call it from a job, which retries a failure. */
export async function sendPush(
  { pushGateway, clock }: Dependencies,
  {
    id,
    userId,
    content,
  }: { id: string; userId: string; content: NotificationContent },
): Promise<void> {
  await pushGateway.send(
    userId,
    formatNotificationTitle(content),
    formatNotificationBody(content),
    { notificationId: id, createdAt: clock.now(), content },
  );
}

export async function sendPushRequest(
  dependencies: Dependencies,
  { pushRequestId }: { pushRequestId: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const request = await queries.findUnsentPushRequest(database, pushRequestId);
  if (request) {
    await sendPush(dependencies, request);
    await queries.markPushRequestSent(database, pushRequestId, clock.now());
  }
}

export async function deleteExpiredNotifications({
  database,
  clock,
}: Dependencies): Promise<void> {
  await queries.deleteNotificationsBefore(
    database,
    subDays(clock.now(), NOTIFICATION_RETENTION_DAYS),
  );
}
