import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Executor } from '../../database/connection.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import { notifyUsers } from '../notifications/service.ts';
import { notifyAssignmentChange } from '../schedule/notificationService.ts';
import type { RouteRow } from '../schedule/propertyScheduleQueries.ts';
import * as queries from './queries.ts';

/** Who works a route: by weekday, and on each service that has not ended. */
interface Staffing {
  defaultPorters: queries.DefaultPorterRow[];
  assignments: queries.UpcomingAssignment[];
}

interface RouteChange {
  property: PropertyRow;
  route: RouteRow;
  before: Staffing;
  after: Staffing;
}

export async function getStaffing(
  transaction: Executor,
  routeId: string,
  now: Date,
): Promise<Staffing> {
  return {
    defaultPorters: await queries.selectDefaultPorters(transaction, routeId),
    assignments: await queries.selectUpcomingAssignments(
      transaction,
      routeId,
      now,
    ),
  };
}

function filterByPorter(
  { defaultPorters, assignments }: Staffing,
  porterId: string,
): Staffing {
  return {
    defaultPorters: defaultPorters.filter(row => row.porterId === porterId),
    assignments: assignments.filter(row => row.porterId === porterId),
  };
}

function subtractAssignments(
  left: Staffing,
  right: Staffing,
): queries.UpcomingAssignment[] {
  return left.assignments.filter(
    assignment =>
      !right.assignments.some(other => isDeepStrictEqual(assignment, other)),
  );
}

/** Sends one notification, dated at the first of the porter's assignments that changed, if any did. */
async function notifyPorter(
  transaction: Executor,
  { property, route, ...change }: RouteChange,
  porterId: string,
): Promise<void> {
  const before = filterByPorter(change.before, porterId);
  const after = filterByPorter(change.after, porterId);
  const [firstChange] = [
    ...subtractAssignments(before, after),
    ...subtractAssignments(after, before),
  ].sort((left, right) => left.serviceDate.localeCompare(right.serviceDate));
  if (!firstChange) {
    return;
  }
  const { serviceId, serviceDate } = firstChange;
  if (before.defaultPorters.length === 0 && after.defaultPorters.length === 0) {
    const isAssigned = after.assignments.some(
      row => row.serviceId === serviceId,
    );
    const kind = isAssigned ? 'assignment_added' : 'assignment_removed';
    const service = { id: serviceId, serviceDate, property };
    return notifyAssignmentChange(transaction, kind, service, [porterId]);
  }
  await notifyUsers(transaction, {
    recipients: { userIds: [porterId] },
    idempotencyKey: randomUUID(),
    content: {
      kind: 'route_changed',
      propertyId: property.id,
      propertyName: property.name,
      serviceDate,
      weekdays: after.defaultPorters.map(row => row.weekday),
      windowStart: route.windowStart,
      windowEnd: route.windowEnd,
    },
  });
}

/** Notifies each affected porter once. Returns the ids of all porters of the route, before or after. */
export async function notifyRouteChange(
  transaction: Executor,
  change: RouteChange,
): Promise<string[]> {
  const assignments = [
    ...change.before.assignments,
    ...change.after.assignments,
  ];
  const porterIds = [...new Set(assignments.map(row => row.porterId))];
  for (const porterId of porterIds) {
    await notifyPorter(transaction, change, porterId);
  }
  return porterIds;
}
