import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users, type invitations } from '../../database/schema/accounts.ts';
import { containsText, getSingleRow } from '../../database/sqlHelpers.ts';
import type { UserRow } from '../auth/queries.ts';
import type { PersonSortKey, User, UserQuery } from './schemas.ts';

/** Users and invitations are filtered and sorted alike. */
type PersonTable = typeof users | typeof invitations;

export interface PersonFilter extends Pick<
  UserQuery,
  'role' | 'search' | 'limit'
> {
  companyId: string;
  after: PersonSortKey | undefined;
}

export function getPersonSortColumns(table: PersonTable): SQL {
  return sql`lower(${table.displayName}), ${table.id}`;
}

export function isMatchingPerson(
  table: PersonTable,
  { companyId, role, search, after }: PersonFilter,
): SQL | undefined {
  return and(
    eq(table.companyId, companyId),
    role && eq(table.role, role),
    search
      ? or(
          containsText(table.displayName, search),
          containsText(table.email, search),
        )
      : undefined,
    after &&
      sql`(${getPersonSortColumns(table)}) > (lower(${after.displayName}), ${after.id})`,
  );
}

export function selectUsers(
  executor: Executor,
  { active, ...filter }: PersonFilter & Pick<UserQuery, 'active'>,
): Promise<User[]> {
  return executor
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      role: users.role,
      active: users.active,
    })
    .from(users)
    .where(
      and(
        isMatchingPerson(users, filter),
        active === undefined ? undefined : eq(users.active, active),
      ),
    )
    .orderBy(getPersonSortColumns(users))
    .limit(filter.limit);
}

export async function findCompanyUser(
  executor: Executor,
  companyId: string,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.companyId, companyId)));
  return user;
}

export async function countActiveAdmins(
  executor: Executor,
  companyId: string,
): Promise<number> {
  return executor.$count(
    users,
    and(
      eq(users.companyId, companyId),
      eq(users.role, 'admin'),
      eq(users.active, true),
    ),
  );
}

/** Returns undefined when a user with that email exists. */
export async function insertUser(
  executor: Executor,
  values: typeof users.$inferInsert,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .insert(users)
    .values(values)
    .onConflictDoNothing()
    .returning();
  return user;
}

export async function updateUser(
  executor: Executor,
  userId: string,
  values: Partial<typeof users.$inferInsert>,
): Promise<UserRow> {
  return getSingleRow(
    await executor
      .update(users)
      .set(values)
      .where(eq(users.id, userId))
      .returning(),
  );
}
