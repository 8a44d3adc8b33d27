import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { passwordResetTokens, users } from '../../database/schema/accounts.ts';
import type { UserRow } from './queries.ts';

export async function insertResetToken(
  executor: Executor,
  token: typeof passwordResetTokens.$inferInsert,
): Promise<void> {
  await executor.insert(passwordResetTokens).values(token);
}

/** Returns the active user of an unexpired reset token. */
export async function findResetTokenUser(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select(getTableColumns(users))
    .from(passwordResetTokens)
    .innerJoin(users, eq(users.id, passwordResetTokens.userId))
    .where(
      and(
        eq(passwordResetTokens.tokenHash, tokenHash),
        gt(passwordResetTokens.expiresAt, now),
        eq(users.active, true),
      ),
    );
  return user;
}

export async function deleteResetTokens(
  executor: Executor,
  userId: string,
): Promise<void> {
  await executor
    .delete(passwordResetTokens)
    .where(eq(passwordResetTokens.userId, userId));
}

export async function lockUser(
  transaction: Executor,
  userId: string,
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

export async function updatePasswordHash(
  executor: Executor,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await executor
    .update(users)
    .set({ passwordHash })
    .where(eq(users.id, userId));
}
