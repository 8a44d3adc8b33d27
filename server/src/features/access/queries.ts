import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { isAnyId, selectLocalDate } from '../../database/sqlHelpers.ts';

/**
 * Matches the assignments that their porter sees at `now`: those of the local date, and those
 * whose window or shift is still open. The query must join `assignments`,
 * `scheduled_services` and `properties`.
 */
export function isCurrentAssignment(now: Date | Placeholder): SQL {
  // The first condition only bounds the index scan; it holds in every time zone.
  return sql`(
    assignments.service_date between ${now}::timestamptz::date - 4 and ${now}::timestamptz::date + 2
    and (
      exists (select from shifts where shifts.assignment_id = assignments.id and shifts.status = 'open')
      or (
        assignments.revoked_at is null
        and properties.archived_at is null
        and (
          assignments.service_date = ${selectLocalDate(now, properties.timezone)}
          or (scheduled_services.window_start_at <= ${now} and ${now} < scheduled_services.window_end_at)
        )
      )
    )
  )`;
}

/** The access rule: one `(user_id, property_id)` row for each property that a user may read. */
export function selectPropertyAccess(now: Date | Placeholder): SQL {
  return sql`(
    select users.id as user_id, properties.id as property_id
    from users
    join properties on properties.company_id = users.company_id
    where users.active and users.role = 'admin'
    union all
    select users.id, property_managers.property_id
    from users
    join property_managers on property_managers.user_id = users.id
    where users.active and users.role = 'manager'
    union all
    select users.id, properties.id
    from users
    join assignments on assignments.porter_id = users.id
    join scheduled_services on scheduled_services.id = assignments.scheduled_service_id
    join properties on properties.id = scheduled_services.property_id
    where users.active and users.role = 'porter' and ${isCurrentAssignment(now)}
  ) as property_access`;
}

/** Matches the rows whose `propertyIdColumn` names a property that the user may read. */
export function isAccessibleProperty(
  propertyIdColumn: SQLWrapper,
  userId: string,
  now: Date,
): SQL<boolean> {
  return sql<boolean>`${propertyIdColumn} in (
    select property_id from ${selectPropertyAccess(now)} where user_id = ${userId}
  )`;
}

/** Matches the rows whose `userIdColumn` names a user who may read the property. */
export function isPropertyReader(
  userIdColumn: SQLWrapper,
  propertyId: string,
  now: Date,
): SQL<boolean> {
  return sql<boolean>`${userIdColumn} in (
    select user_id from ${selectPropertyAccess(now)} where property_id = ${propertyId}
  )`;
}

export type SessionAccess = { sessionId: string; propertyIds: string[] };

/** Returns the unexpired sessions of active users, each with the `propertyIds` that it may read. */
export async function selectSessionAccess(
  executor: Executor,
  filter: { sessionIds: string[]; propertyIds: string[] },
  now: Date,
): Promise<SessionAccess[]> {
  const { rows } = await executor.execute<SessionAccess>(sql`
    select sessions.id as "sessionId", array_remove(array_agg(property_id), null) as "propertyIds"
    from sessions
    join users on users.id = sessions.user_id and users.active
    left join ${selectPropertyAccess(now)}
      on property_access.user_id = users.id and ${isAnyId(sql`property_id`, filter.propertyIds)}
    where ${isAnyId(sql`sessions.id`, filter.sessionIds)} and sessions.expires_at > ${now}
    group by sessions.id
  `);
  return rows;
}
