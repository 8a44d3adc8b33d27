import { and, count, eq, isNotNull, isNull, ne, not } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { properties } from '../../database/schema/properties.ts';
import {
  assignments,
  scheduledServices,
} from '../../database/schema/schedule.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { ServiceRow } from './propertyScheduleQueries.ts';
import { isServiceProperty } from './queries.ts';

type DatedService = Pick<ServiceRow, 'id' | 'serviceDate'>;

/** Joins a service to its assignments that are not revoked. */
export const isActiveAssignment = and(
  eq(assignments.scheduledServiceId, scheduledServices.id),
  isNull(assignments.revokedAt),
);

/** Assigns `porterIds` and returns those that were not assigned. A revoked assignment keeps its id. */
export async function upsertAssignments(
  transaction: Executor,
  { id, serviceDate }: DatedService,
  porterIds: string[],
): Promise<string[]> {
  if (porterIds.length === 0) {
    return [];
  }
  const rows = await transaction
    .insert(assignments)
    .values(
      porterIds.map(porterId => ({
        scheduledServiceId: id,
        serviceDate,
        porterId,
      })),
    )
    .onConflictDoUpdate({
      target: [assignments.scheduledServiceId, assignments.porterId],
      set: { revokedAt: null },
      setWhere: isNotNull(assignments.revokedAt),
    })
    .returning({ porterId: assignments.porterId });
  return rows.map(row => row.porterId);
}

/** Revokes the service's assignments except those of `retainedPorterIds`, and returns their porters' ids. */
export async function revokeOtherAssignments(
  transaction: Executor,
  serviceId: string,
  retainedPorterIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await transaction
    .update(assignments)
    .set({ revokedAt: now })
    .where(
      and(
        eq(assignments.scheduledServiceId, serviceId),
        isNull(assignments.revokedAt),
        not(isAnyId(assignments.porterId, retainedPorterIds)),
      ),
    )
    .returning({ porterId: assignments.porterId });
  return rows.map(row => row.porterId);
}

export async function markServiceReassigned(
  transaction: Executor,
  serviceId: string,
): Promise<void> {
  await transaction
    .update(scheduledServices)
    .set({ isReassigned: true })
    .where(eq(scheduledServices.id, serviceId));
}

export async function countOtherServicesByPorter(
  executor: Executor,
  companyId: string,
  service: DatedService,
): Promise<Record<string, number>> {
  const rows = await executor
    .select({ porterId: assignments.porterId, serviceCount: count() })
    .from(scheduledServices)
    .innerJoin(properties, isServiceProperty)
    .innerJoin(assignments, isActiveAssignment)
    .where(
      and(
        eq(properties.companyId, companyId),
        eq(scheduledServices.serviceDate, service.serviceDate),
        ne(scheduledServices.id, service.id),
        isNull(scheduledServices.cancelledAt),
      ),
    )
    .groupBy(assignments.porterId);
  return Object.fromEntries(rows.map(row => [row.porterId, row.serviceCount]));
}

export function selectCompanyUsers(
  executor: Executor,
  companyId: string,
  userIds: string[],
): Promise<Pick<typeof users.$inferSelect, 'id' | 'role' | 'active'>[]> {
  return executor
    .select({ id: users.id, role: users.role, active: users.active })
    .from(users)
    .where(and(eq(users.companyId, companyId), isAnyId(users.id, userIds)));
}
