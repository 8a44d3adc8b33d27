import { addHours, startOfMinute, subMinutes } from 'date-fns';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { alertAdmins } from './deliveryService.ts';
import { generateReport } from './generationService.ts';
import * as queries from './requestQueries.ts';
import {
  generateReportJob,
  MAX_GENERATION_ATTEMPT_COUNT,
  type ReportFailure,
  type ReportFailureQuery,
} from './schemas.ts';

/** A correction waits until no data has arrived for this long, so that one upload causes one correction. */
const CORRECTION_DEBOUNCE_MINUTES = 30;

/** Returns when to retry an attempt that fails or whose process dies. The scheduler runs at whole minutes. */
function getNextAttemptTime(now: Date): Date {
  return startOfMinute(addHours(now, 1));
}

/** Enqueues a job for each report, correction and retry that is due, however old its date is. */
export async function enqueueDueReports({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  await queries.requestChangedReports(database, now);
  await database.transaction(async transaction => {
    const requestIds = await queries.claimDueRequests(transaction, {
      now,
      maxChangedAt: subMinutes(now, CORRECTION_DEBOUNCE_MINUTES),
      nextAttemptAt: getNextAttemptTime(now),
    });
    for (const requestId of requestIds) {
      await enqueueJob(transaction, generateReportJob, { requestId });
    }
  });
}

function recordFailure(
  { database, clock }: Dependencies,
  request: queries.ReportRequest,
  { companyId, name: propertyName }: PropertyRow,
): Promise<void> {
  return database.transaction(async transaction => {
    const nextAttemptAt = getNextAttemptTime(clock.now());
    const failureCount = await queries.recordRequestFailure(
      transaction,
      request.id,
      nextAttemptAt,
    );
    if (failureCount === MAX_GENERATION_ATTEMPT_COUNT) {
      // The key includes the time, because a restarted request can exhaust its retries again.
      const idempotencyKey = `${request.id}:${nextAttemptAt.toISOString()}`;
      await alertAdmins(
        transaction,
        { ...request, companyId, propertyName },
        idempotencyKey,
      );
    }
  });
}

/** Records a failure instead of throwing: the retries are hourly, unlike those of the job queue. */
export async function processReportRequest(
  dependencies: Dependencies,
  { requestId }: { requestId: string },
): Promise<void> {
  const { database, clock, eventBus, logger } = dependencies;
  const queued = await queries.findQueuedRequest(database, requestId);
  if (!queued) {
    return;
  }
  const { request, property } = queued;
  try {
    await generateReport(dependencies, {
      property,
      serviceDate: request.serviceDate,
      omitsUnreadablePhotos: request.failureCount > 0,
    });
    await queries.completeRequest(database, request, clock.now());
  } catch (error) {
    logger.error({ error, requestId }, 'generating a report failed');
    await recordFailure(dependencies, request, property);
  }
  eventBus.publish({ topic: 'reports', propertyId: property.id });
}

export async function listReportFailures(
  dependencies: Dependencies,
  actor: Actor,
  query: ReportFailureQuery,
): Promise<ReportFailure[]> {
  if (query.propertyId) {
    await getAccessibleProperty(dependencies, actor, query.propertyId);
  }
  return queries.selectFailedRequests(
    dependencies.database,
    actor.companyId,
    query,
  );
}

export async function retryReportFailure(
  { database, clock, eventBus }: Dependencies,
  actor: Actor,
  requestId: string,
): Promise<void> {
  const { propertyId } = await database.transaction(async transaction => {
    const request = requireFound(
      await queries.restartFailedRequest(
        transaction,
        actor.companyId,
        requestId,
        getNextAttemptTime(clock.now()),
      ),
      `report failure ${requestId}`,
    );
    await enqueueJob(transaction, generateReportJob, { requestId });
    return request;
  });
  eventBus.publish({ topic: 'reports', propertyId });
}
