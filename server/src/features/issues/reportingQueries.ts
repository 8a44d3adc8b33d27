import { and, desc, eq, gte, lte } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { issues } from '../../database/schema/issues.ts';
import { scheduledServices } from '../../database/schema/schedule.ts';

/** Returns the date of the latest service that had started, and was not yet auto-closed, at `instant`. */
export async function findServiceDateAt(
  executor: Executor,
  propertyId: string,
  instant: Date,
): Promise<string | undefined> {
  const [service] = await executor
    .select({ serviceDate: scheduledServices.serviceDate })
    .from(scheduledServices)
    .where(
      and(
        eq(scheduledServices.propertyId, propertyId),
        lte(scheduledServices.windowStartAt, instant),
        gte(scheduledServices.autoCloseAt, instant),
      ),
    )
    .orderBy(desc(scheduledServices.serviceDate))
    .limit(1);
  return service?.serviceDate;
}

/** Returns false when the id exists. */
export async function insertIssue(
  executor: Executor,
  issue: typeof issues.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(issues)
    .values(issue)
    .onConflictDoNothing();
  return rowCount === 1;
}
