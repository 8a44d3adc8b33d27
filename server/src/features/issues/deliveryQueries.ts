import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { issueDeliveries, issues } from '../../database/schema/issues.ts';
import { DELIVERY_CHANNELS } from '../../domain/issues.ts';
import { isUnacknowledgedIssue } from './queries.ts';

export type IssueDelivery = typeof issueDeliveries.$inferSelect;
export type OpenIssueFilter = { issueId: string } | { receivedAfter: Date };

/** One row for each issue and active manager of its property. */
const issueManagers = sql`issues
  join property_managers on property_managers.property_id = issues.property_id
  join users on users.id = property_managers.user_id and users.active and users.role = 'manager'`;

/**
 * Adds the missing deliveries of the open issues that match `filter`, sets the
 * `deliveryCheckAt` of those issues, and returns the ids of the new deliveries.
 */
export async function insertMissingDeliveries(
  executor: Executor,
  filter: OpenIssueFilter,
  deliveryCheckAt: Date,
): Promise<string[]> {
  const matchesFilter =
    'issueId' in filter
      ? eq(issues.id, filter.issueId)
      : gt(issues.receivedAt, filter.receivedAfter);
  const { rows } = await executor.execute<{ id: string }>(sql`
    with inserted as (
      insert into issue_deliveries (issue_id, manager_id, channel)
      select issues.id, users.id, channel
      from ${issueManagers}, unnest(${sql.param(DELIVERY_CHANNELS)}::text[]) as channel
      where issues.status = 'open' and ${matchesFilter}
      on conflict do nothing
      returning id, issue_id
    ), updated as (
      update issues set delivery_check_at = ${deliveryCheckAt}
      where id in (select issue_id from inserted)
    )
    select id from inserted
  `);
  return rows.map(row => row.id);
}

/** Returns undefined when the delivery was accepted or its recipient no longer manages the property. */
export async function findPendingDelivery(
  executor: Executor,
  deliveryId: string,
): Promise<IssueDelivery | undefined> {
  const [delivery] = await executor
    .select()
    .from(issueDeliveries)
    .where(
      and(
        eq(issueDeliveries.id, deliveryId),
        isNull(issueDeliveries.acceptedAt),
        sql`exists (
          select from ${issueManagers}
          where issues.id = issue_deliveries.issue_id and users.id = issue_deliveries.manager_id
        )`,
      ),
    );
  return delivery;
}

export async function markDeliveryAccepted(
  executor: Executor,
  deliveryId: string,
  acceptedAt: Date,
): Promise<void> {
  await executor
    .update(issueDeliveries)
    .set({ acceptedAt })
    .where(eq(issueDeliveries.id, deliveryId));
}

/**
 * Clears each `deliveryCheckAt` that is due. An issue is undelivered when it is not
 * acknowledged, no email was accepted, and no manager's device received or read the push.
 */
export function completeDueDeliveryChecks(
  executor: Executor,
  now: Date,
): Promise<{ issueId: string; companyId: string; isUndelivered: boolean }[]> {
  return executor
    .update(issues)
    .set({ deliveryCheckAt: null })
    .where(lte(issues.deliveryCheckAt, now))
    .returning({
      issueId: issues.id,
      companyId: issues.companyId,
      isUndelivered: sql<boolean>`${isUnacknowledgedIssue} and not exists (
        select from issue_deliveries
        left join notifications on notifications.id = issue_deliveries.id
        where issue_deliveries.issue_id = issues.id and (
          (channel = 'email' and accepted_at is not null)
          or notifications.received_at is not null
          or notifications.read_at is not null
        )
      )`,
    });
}
