import { and, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { containsText, getSingleRow } from '../../database/sqlHelpers.ts';
import type { UserRow } from '../auth/queries.ts';
import type { PersonSortKey, User, UserQuery } from './schemas.ts';

interface UserFilter extends Omit<UserQuery, 'cursor'> {
  companyId: string;
  after: PersonSortKey | undefined;
}

export function selectUsers(
  executor: Executor,
  { companyId, role, active, search, after, limit }: UserFilter,
): Promise<User[]> {
  const sortName = sql`lower(${users.displayName})`;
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
        eq(users.companyId, companyId),
        role && eq(users.role, role),
        active === undefined ? undefined : eq(users.active, active),
        search
          ? or(
              containsText(users.displayName, search),
              containsText(users.email, search),
            )
          : undefined,
        after &&
          sql`(${sortName}, ${users.id}) > (lower(${after.displayName}), ${after.id})`,
      ),
    )
    .orderBy(sortName, users.id)
    .limit(limit);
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
