import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { EventTopic } from '../../domain/events.ts';
import type { Role } from '../../domain/roles.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { canKeepSession, type Actor } from '../auth/actor.ts';
import { deleteResetTokens } from '../auth/passwordQueries.ts';
import {
  deleteIssuedLinkTokens,
  deleteUserSessions,
  type UserRow,
} from '../auth/queries.ts';
import { lockCompany } from '../company/queries.ts';
import {
  replaceManagedProperties,
  selectCompanyPropertyIds,
  selectManagedProperties,
} from './managerQueries.ts';
import { countUpcomingAssignments, unassignPorter } from './porterQueries.ts';
import * as queries from './queries.ts';
import {
  personSortKeySchema,
  type User,
  type UserChanges,
  type UserDetail,
  type UserQuery,
} from './schemas.ts';

/** The topics whose data contains users, their assignments or their properties. */
const AFFECTED_TOPICS: EventTopic[] = [
  'users',
  'properties',
  'schedule',
  'progress',
];

export async function listUsers(
  { database }: Dependencies,
  { companyId }: Actor,
  { cursor, limit, ...filter }: UserQuery,
): Promise<Page<User>> {
  const users = await queries.selectUsers(database, {
    ...filter,
    companyId,
    after: decodeCursor(cursor, personSortKeySchema),
    limit: limit + 1,
  });
  return buildPage(users, limit, ({ displayName, id }) => ({
    displayName,
    id,
  }));
}

/** Throws `not_found` for another company's user. */
export async function getCompanyUser(
  executor: Executor,
  actor: Actor,
  userId: string,
): Promise<UserRow> {
  return requireFound(
    await queries.findCompanyUser(executor, actor.companyId, userId),
    `user ${userId}`,
  );
}

export async function getUser(
  { database, clock }: Dependencies,
  actor: Actor,
  userId: string,
): Promise<UserDetail> {
  const { id, email, displayName, role, active, deactivatedAt } =
    await getCompanyUser(database, actor, userId);
  return {
    id,
    email,
    displayName,
    role,
    active,
    deactivatedAt,
    managedProperties: await selectManagedProperties(database, id),
    upcomingAssignmentCount: await countUpcomingAssignments(
      database,
      id,
      clock.now(),
    ),
  };
}

/** Throws unless a user with `role` in the company can be linked to each of `propertyIds`. */
export async function assertManageableProperties(
  executor: Executor,
  { companyId, role }: Pick<UserRow, 'companyId' | 'role'>,
  propertyIds: string[],
): Promise<void> {
  if (role !== 'manager' && propertyIds.length > 0) {
    throw new ApiError(
      'invalid_request',
      `propertyIds: must be empty when role is "${role}"`,
    );
  }
  const knownIds = await selectCompanyPropertyIds(
    executor,
    companyId,
    propertyIds,
  );
  const unknownId = propertyIds.find(id => !knownIds.has(id));
  if (unknownId) {
    throw new ApiError('not_found', `property ${unknownId} does not exist`);
  }
}

/** Withdraws what a user held through a role that a role change or deactivation ended. */
async function revokeLostAccess(
  transaction: Executor,
  previousUser: UserRow,
  user: UserRow,
  now: Date,
): Promise<void> {
  const hasLostRole = (role: Role): boolean =>
    previousUser.role === role && (user.role !== role || !user.active);
  if (hasLostRole('admin')) {
    if ((await queries.countActiveAdmins(transaction, user.companyId)) === 0) {
      throw new ApiError(
        'last_admin',
        `user ${user.id} is the company's only active admin`,
      );
    }
    await deleteIssuedLinkTokens(transaction, user.id);
  }
  if (hasLostRole('porter')) {
    await unassignPorter(transaction, user.id, now);
  }
  // A deactivated manager stays linked, so that reactivation restores the properties.
  if (user.role !== 'manager') {
    await replaceManagedProperties(transaction, user, []);
  }
  if (!user.active) {
    await deleteResetTokens(transaction, user.id);
  }
  // Checking `previousUser` prevents a reactivation from restoring sessions that had ended.
  if (!canKeepSession(previousUser, now) || !canKeepSession(user, now)) {
    await deleteUserSessions(transaction, user.id);
  }
}

export async function updateUser(
  dependencies: Dependencies,
  actor: Actor,
  { userId, propertyIds, ...changes }: UserChanges & { userId: string },
): Promise<UserDetail> {
  const { database, clock, eventBus } = dependencies;
  const { companyId } = actor;
  const now = clock.now();
  await database.transaction(async transaction => {
    await lockCompany(transaction, companyId);
    const previousUser = await getCompanyUser(transaction, actor, userId);
    const { displayName, role, active } = { ...previousUser, ...changes };
    const isPorterRoleEnding =
      previousUser.role === 'porter' && role !== 'porter';
    const user = await queries.updateUser(transaction, userId, {
      displayName,
      role,
      porterRoleEndedAt: isPorterRoleEnding
        ? (previousUser.deactivatedAt ?? now)
        : undefined,
      deactivatedAt: active ? null : (previousUser.deactivatedAt ?? now),
    });
    await revokeLostAccess(transaction, previousUser, user, now);
    if (propertyIds) {
      await assertManageableProperties(transaction, user, propertyIds);
      await replaceManagedProperties(transaction, user, propertyIds);
    }
  });
  AFFECTED_TOPICS.forEach(topic => eventBus.publish({ topic, companyId }));
  return getUser(dependencies, actor, userId);
}
