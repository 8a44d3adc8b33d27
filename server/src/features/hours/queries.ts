import { and, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { properties } from '../../database/schema/properties.ts';
import { shifts } from '../../database/schema/shifts.ts';
import type { PorterHours, TimesheetShift } from './schemas.ts';

/** Selects the shifts whose clock-in is at or after `startAt` and before `endAt`. */
export interface ShiftScope {
  companyId: string;
  porterId?: string;
  startAt: Date;
  endAt: Date;
}

const shiftDurationMs = sql<
  number | null
>`(extract(epoch from clock_out_at - clock_in_at) * 1000)::float8`;

function isInScope(scope: ShiftScope): SQL | undefined {
  return and(
    eq(users.companyId, scope.companyId),
    scope.porterId ? eq(users.id, scope.porterId) : undefined,
    gte(shifts.clockInAt, scope.startAt),
    lt(shifts.clockInAt, scope.endAt),
  );
}

function countWhere(condition: SQL): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

export function selectPorterHours(
  executor: Executor,
  scope: ShiftScope,
): Promise<PorterHours[]> {
  return executor
    .select({
      porterId: users.id,
      porterName: users.displayName,
      porterEmail: users.email,
      durationMs: sql<number>`coalesce(sum(${shiftDurationMs}), 0)`,
      shiftCount: count(),
      openCount: countWhere(eq(shifts.status, 'open')),
      autoClosedCount: countWhere(eq(shifts.status, 'auto_closed')),
      flaggedCount: countWhere(
        sql`cardinality(clock_in_anomaly_codes || clock_out_anomaly_codes) > 0`,
      ),
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.porterId))
    .where(isInScope(scope))
    .groupBy(users.id)
    .orderBy(users.displayName, users.id);
}

export function selectTimesheetShifts(
  executor: Executor,
  scope: ShiftScope,
): Promise<TimesheetShift[]> {
  return executor
    .select({
      id: shifts.id,
      porterName: users.displayName,
      porterEmail: users.email,
      propertyName: properties.name,
      serviceDate: shifts.serviceDate,
      status: shifts.status,
      clockInAt: shifts.clockInAt,
      clockOutAt: shifts.clockOutAt,
      lastActivityAt: shifts.lastActivityAt,
      durationMs: shiftDurationMs,
      collectedCount: shifts.collectedCount,
      clockInAnomalyCodes: shifts.clockInAnomalyCodes,
      clockOutAnomalyCodes: shifts.clockOutAnomalyCodes,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.porterId))
    .innerJoin(properties, eq(properties.id, shifts.propertyId))
    .where(isInScope(scope))
    .orderBy(users.displayName, users.id, shifts.clockInAt);
}
