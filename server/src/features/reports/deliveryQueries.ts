import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import {
  nightlyReports,
  reportDeliveries,
} from '../../database/schema/reports.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { ReportDelivery } from './schemas.ts';

export interface PendingDelivery {
  id: string;
  reportId: string;
  managerEmail: string;
}

/** One row for the latest revision of each report and each active manager of its property. */
const recipients = sql`(
  select nightly_reports.id as report_id, users.id as manager_id
  from nightly_reports
  join property_managers using (property_id)
  join users on users.id = property_managers.user_id and users.active and users.role = 'manager'
  where not is_superseded
) as recipients`;

const isRecipientDelivery = sql`(report_deliveries.report_id, report_deliveries.manager_id) = (recipients.report_id, recipients.manager_id)`;

/**
 * Starts a delivery to `managerId`, or to every manager, and returns the ids. An existing
 * delivery gets a new id, which cancels its job and gives the email a new `Message-ID`.
 */
export async function upsertDeliveries(
  transaction: Executor,
  reportId: string,
  managerId?: string,
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    insert into report_deliveries (report_id, manager_id)
    select report_id, manager_id from ${recipients}
    where report_id = ${reportId} and ${managerId ? sql`manager_id = ${managerId}` : sql`true`}
    on conflict (report_id, manager_id) do update set id = excluded.id, failure_count = 0, accepted_at = null
    returning id
  `);
  return rows.map(row => row.id);
}

/** Returns undefined when the email was accepted, the report is superseded or the manager was unlinked. */
export async function findPendingDelivery(
  executor: Executor,
  deliveryId: string,
): Promise<PendingDelivery | undefined> {
  const [delivery] = await executor
    .select({
      id: reportDeliveries.id,
      reportId: reportDeliveries.reportId,
      managerEmail: users.email,
    })
    .from(reportDeliveries)
    .innerJoin(recipients, isRecipientDelivery)
    .innerJoin(users, eq(users.id, reportDeliveries.managerId))
    .where(
      and(
        eq(reportDeliveries.id, deliveryId),
        isNull(reportDeliveries.acceptedAt),
      ),
    );
  return delivery;
}

export async function markDeliveryAccepted(
  transaction: Executor,
  { id, reportId }: PendingDelivery,
  acceptedAt: Date,
): Promise<void> {
  await transaction
    .update(reportDeliveries)
    .set({ acceptedAt })
    .where(eq(reportDeliveries.id, id));
  await transaction
    .update(nightlyReports)
    .set({ deliveredAt: acceptedAt })
    .where(
      and(eq(nightlyReports.id, reportId), isNull(nightlyReports.deliveredAt)),
    );
}

/** Returns the new `failureCount`, or undefined when a resend has replaced the delivery. */
export async function recordDeliveryFailure(
  executor: Executor,
  deliveryId: string,
): Promise<number | undefined> {
  const [delivery] = await executor
    .update(reportDeliveries)
    .set({ failureCount: sql`failure_count + 1` })
    .where(eq(reportDeliveries.id, deliveryId))
    .returning();
  return delivery?.failureCount;
}

export function selectDeliveries(
  executor: Executor,
  reportIds: string[],
): Promise<{ reportId: string; delivery: ReportDelivery }[]> {
  return executor
    .select({
      reportId: sql<string>`recipients.report_id`,
      delivery: {
        managerId: users.id,
        managerName: users.displayName,
        managerEmail: users.email,
        status: sql<ReportDelivery['status']>`case
          when report_deliveries.id is null then 'not_sent'
          when accepted_at is not null then 'sent'
          when failure_count > 0 then 'failed'
          else 'pending'
        end`,
        acceptedAt: reportDeliveries.acceptedAt,
      },
    })
    .from(users)
    .innerJoin(recipients, sql`recipients.manager_id = ${users.id}`)
    .leftJoin(reportDeliveries, isRecipientDelivery)
    .where(isAnyId(sql`recipients.report_id`, reportIds))
    .orderBy(users.displayName, users.id);
}
