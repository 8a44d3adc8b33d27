import { addHours, addMinutes, addSeconds, subDays } from 'date-fns';
import {
  SmsRejectedError,
  type OutboundSms,
  type SmsGateway,
} from '../../adapters/smsGateway.ts';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { composeSms } from './composeSms.ts';
import { deleteReceipts } from './inboundQueries.ts';
import {
  deleteNoticeStates,
  selectServiceDateStatuses,
} from './noticeQueries.ts';
import * as queries from './outboxQueries.ts';
import type {
  ClaimedMessage,
  MessageChanges,
  NewMessage,
} from './outboxQueries.ts';
import { findQuietHoursEnd } from './quietHours.ts';
import { sendDueSmsJob } from './schemas.ts';

/** Also the number of parallel requests to the gateway. */
export const SMS_BATCH_SIZE = 20;
const JOB_DURATION_SECONDS = 10;
const RETRY_DELAY_MINUTES = 5;
const MESSAGE_LIFETIME_HOURS = 24;
const RECORD_RETENTION_DAYS = 30;

export async function queueDirectMessage(
  transaction: Executor,
  message: Pick<NewMessage, 'kind' | 'contactId' | 'replyPhoneE164'>,
  now: Date,
): Promise<void> {
  await queries.insertMessage(transaction, {
    ...message,
    createdAt: now,
    nextAttemptAt: now,
  });
  await enqueueJob(transaction, sendDueSmsJob, {});
}

/** Enqueues the send job if any message is due. */
export async function resumeSending(
  executor: Executor,
  now: Date,
): Promise<void> {
  if (await queries.hasDueMessage(executor, now)) {
    await enqueueJob(executor, sendDueSmsJob, {});
  }
}

async function attemptDelivery(
  { clock, logger }: Dependencies,
  smsGateway: SmsGateway,
  message: ClaimedMessage,
  sms: OutboundSms | null,
): Promise<MessageChanges> {
  const { id: messageId, kind, property, createdAt } = message;
  const now = clock.now();
  if (!sms) {
    return { status: 'dropped' };
  }
  if (now >= addHours(createdAt, MESSAGE_LIFETIME_HOURS)) {
    return { status: 'failed' };
  }
  const quietHoursEnd = property && findQuietHoursEnd(now, property.timezone);
  // The sender of HELP is waiting for the answer.
  if (quietHoursEnd && kind !== 'help') {
    return { nextAttemptAt: quietHoursEnd };
  }
  try {
    await smsGateway.send(sms);
    return { status: 'sent' };
  } catch (error) {
    logger.warn({ error, messageId }, 'SMS gateway did not accept a message');
    return { status: error instanceof SmsRejectedError ? 'failed' : 'queued' };
  }
}

/** Returns the number of messages that were due. */
async function sendBatch(
  dependencies: Dependencies,
  smsGateway: SmsGateway,
): Promise<number> {
  const { database, clock, eventBus } = dependencies;
  const now = clock.now();
  const messages = await queries.claimDueMessages(database, {
    now,
    retryAt: addMinutes(now, RETRY_DELAY_MINUTES),
    limit: SMS_BATCH_SIZE,
  });
  const propertyIds = messages.flatMap(({ property }) => property?.id ?? []);
  const statuses = await selectServiceDateStatuses(database, now, propertyIds);
  const attempts = await Promise.all(
    messages.map(async message => ({
      message,
      changes: await attemptDelivery(
        dependencies,
        smsGateway,
        message,
        composeSms(message, statuses),
      ),
    })),
  );
  // Sequential, so that a batch holds one connection of the pool.
  for (const { message, changes } of attempts) {
    await queries.updateMessage(database, message.id, changes);
    if (message.announcement && message.property) {
      eventBus.publish({ topic: 'residents', propertyId: message.property.id });
    }
  }
  return messages.length;
}

/** Sends due messages. A backlog continues in a new job, so that shutdown need not wait for it. */
export async function sendDueSms(dependencies: Dependencies): Promise<void> {
  const { database, clock, smsGateway } = dependencies;
  if (!smsGateway) {
    return;
  }
  const deadline = addSeconds(clock.now(), JOB_DURATION_SECONDS);
  while (clock.now() < deadline) {
    if ((await sendBatch(dependencies, smsGateway)) < SMS_BATCH_SIZE) {
      return;
    }
  }
  await resumeSending(database, clock.now());
}

export async function deleteExpiredSmsRecords({
  database,
  clock,
}: Dependencies): Promise<void> {
  const before = subDays(clock.now(), RECORD_RETENTION_DAYS);
  await queries.deleteMessages(database, before);
  await deleteNoticeStates(database, before);
  await deleteReceipts(database, before);
}
