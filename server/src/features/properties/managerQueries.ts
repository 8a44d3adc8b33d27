import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { propertyManagers } from '../../database/schema/properties.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { Role } from '../../domain/roles.ts';
import type { PropertyRow } from '../access/propertyQueries.ts';
import type { PropertySetup } from './schemas.ts';

export function selectActiveManagers(
  executor: Executor,
  propertyId: string,
): Promise<PropertySetup['managers']> {
  return executor
    .select({ id: users.id, displayName: users.displayName })
    .from(propertyManagers)
    .innerJoin(users, eq(users.id, propertyManagers.userId))
    .where(
      and(
        eq(propertyManagers.propertyId, propertyId),
        eq(users.role, 'manager'),
        eq(users.active, true),
      ),
    )
    .orderBy(users.displayName);
}

export async function selectRolesByUserId(
  executor: Executor,
  companyId: string,
  userIds: string[],
): Promise<Map<string, Role>> {
  const rows = await executor
    .select({ id: users.id, role: users.role })
    .from(users)
    .where(and(eq(users.companyId, companyId), isAnyId(users.id, userIds)));
  return new Map(rows.map(({ id, role }) => [id, role]));
}

/** Keeps the links of deactivated managers, who regain their properties when reactivated. */
export async function replaceActiveManagers(
  transaction: Executor,
  { id: propertyId, companyId }: PropertyRow,
  managerIds: string[],
): Promise<void> {
  const activeUserIds = transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.active, true)));
  await transaction
    .delete(propertyManagers)
    .where(
      and(
        eq(propertyManagers.propertyId, propertyId),
        inArray(propertyManagers.userId, activeUserIds),
      ),
    );
  if (managerIds.length > 0) {
    await transaction
      .insert(propertyManagers)
      .values(managerIds.map(userId => ({ propertyId, userId })))
      .onConflictDoNothing();
  }
}
