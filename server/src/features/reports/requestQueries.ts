import { and, desc, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { reportRequests } from '../../database/schema/reports.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import {
  MAX_GENERATION_ATTEMPT_COUNT,
  type ReportFailure,
  type ReportFailureQuery,
} from './schemas.ts';

export type ReportRequest = typeof reportRequests.$inferSelect;

/** Returns the send time on the day after `service_date`. The query must join `companies`. */
export function selectSendTime(): SQL {
  return sql`(service_date + 1 + companies.report_send_time::time) at time zone companies.timezone`;
}

/** Adds or updates a request for each ended service whose summary was recounted since the last call. */
export async function requestChangedReports(
  executor: Executor,
  now: Date,
): Promise<void> {
  // A locked summary is being recounted; the next call finds it.
  await executor.execute(sql`
    with changed as (
      update service_summaries set is_report_requested = true
      where scheduled_service_id = any(array(
        select scheduled_service_id from service_summaries
        where not is_report_requested and window_end_at <= ${now}
        for update skip locked
      ))
      returning property_id, service_date
    )
    insert into report_requests (property_id, service_date, changed_at, next_attempt_at)
    select distinct property_id, service_date, ${now}::timestamptz, ${now}::timestamptz from changed
    on conflict (property_id, service_date) do update set changed_at = excluded.changed_at
  `);
}

/**
 * Marks the due requests as queued and returns their ids, latest date first. A request is due after the
 * send time and its date's last window. A correction also requires no change after `maxChangedAt`.
 */
export async function claimDueRequests(
  transaction: Executor,
  {
    now,
    maxChangedAt,
    nextAttemptAt,
  }: { now: Date; maxChangedAt: Date; nextAttemptAt: Date },
): Promise<string[]> {
  const isSameDate = sql`(property_id, service_date) = (request.property_id, request.service_date)`;
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with claimed as (
      update report_requests set is_queued = true, next_attempt_at = ${nextAttemptAt}
      where id = any(array(
        select request.id
        from report_requests as request
        join properties on properties.id = request.property_id
        join companies on companies.id = properties.company_id
        where next_attempt_at <= ${now}
          and failure_count < ${MAX_GENERATION_ATTEMPT_COUNT}
          and ${selectSendTime()} <= ${now}
          and (select count(*) = 0 from scheduled_services where ${isSameDate} and cancelled_at is null and window_end_at > ${now})
          and (changed_at <= ${maxChangedAt} or (select count(*) = 0 from nightly_reports where ${isSameDate}))
        for update of request skip locked
      ))
      returning id, service_date
    )
    select id from claimed order by service_date desc
  `);
  return rows.map(row => row.id);
}

function isQueuedRequest(requestId: string): SQL | undefined {
  return and(
    eq(reportRequests.id, requestId),
    eq(reportRequests.isQueued, true),
  );
}

export async function findQueuedRequest(
  executor: Executor,
  requestId: string,
): Promise<{ request: ReportRequest; property: PropertyRow } | undefined> {
  const [row] = await executor
    .select({ request: reportRequests, property: properties })
    .from(reportRequests)
    .innerJoin(properties, eq(properties.id, reportRequests.propertyId))
    .where(isQueuedRequest(requestId));
  return row;
}

/** Deletes `request`. When its figures changed after it was read, it waits for another job instead. */
export async function completeRequest(
  executor: Executor,
  { id, changedAt }: ReportRequest,
  now: Date,
): Promise<void> {
  const isRequest = eq(reportRequests.id, id);
  await executor
    .delete(reportRequests)
    .where(and(isRequest, eq(reportRequests.changedAt, changedAt)));
  await executor
    .update(reportRequests)
    .set({ isQueued: false, failureCount: 0, nextAttemptAt: now })
    .where(isRequest);
}

/** Returns the new `failureCount`, or undefined when another job has settled the request. */
export async function recordRequestFailure(
  executor: Executor,
  requestId: string,
  nextAttemptAt: Date,
): Promise<number | undefined> {
  const [request] = await executor
    .update(reportRequests)
    .set({
      isQueued: false,
      failureCount: sql`failure_count + 1`,
      nextAttemptAt,
    })
    .where(isQueuedRequest(requestId))
    .returning();
  return request?.failureCount;
}

function isFailedRequest(
  executor: Executor,
  companyId: string,
): SQL | undefined {
  const propertyIds = executor
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.companyId, companyId));
  return and(
    gt(reportRequests.failureCount, 0),
    inArray(reportRequests.propertyId, propertyIds),
  );
}

export function selectFailedRequests(
  executor: Executor,
  companyId: string,
  { propertyId, limit }: ReportFailureQuery,
): Promise<ReportFailure[]> {
  return executor
    .select({
      id: reportRequests.id,
      propertyId: properties.id,
      propertyName: properties.name,
      serviceDate: reportRequests.serviceDate,
      willRetry: lt(
        reportRequests.failureCount,
        MAX_GENERATION_ATTEMPT_COUNT,
      ).mapWith(Boolean),
    })
    .from(reportRequests)
    .innerJoin(properties, eq(properties.id, reportRequests.propertyId))
    .where(
      and(
        isFailedRequest(executor, companyId),
        propertyId ? eq(properties.id, propertyId) : undefined,
      ),
    )
    .orderBy(desc(reportRequests.serviceDate), properties.name)
    .limit(limit);
}

/** Marks a failed request as queued, with a new set of retries. Returns undefined when the company has no such request. */
export async function restartFailedRequest(
  transaction: Executor,
  companyId: string,
  requestId: string,
  nextAttemptAt: Date,
): Promise<ReportRequest | undefined> {
  const [request] = await transaction
    .update(reportRequests)
    .set({ isQueued: true, failureCount: 0, nextAttemptAt })
    .where(
      and(
        eq(reportRequests.id, requestId),
        isFailedRequest(transaction, companyId),
      ),
    )
    .returning();
  return request;
}
