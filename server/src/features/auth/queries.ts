import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  refreshTokens,
  sessions,
  users,
} from '../../database/schema/accounts.ts';
import { getSingleRow } from '../../database/sqlHelpers.ts';
import type { Actor } from './actor.ts';

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  return user;
}

export async function selectUser(
  executor: Executor,
  userId: string,
): Promise<UserRow> {
  return getSingleRow(
    await executor.select().from(users).where(eq(users.id, userId)),
  );
}

export async function findSessionActor(
  executor: Executor,
  sessionId: string,
  now: Date,
): Promise<Actor | undefined> {
  const [actor] = await executor
    .select({
      userId: users.id,
      companyId: users.companyId,
      sessionId: sessions.id,
      role: users.role,
      deactivatedAt: users.deactivatedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now)));
  return actor;
}

/** Returns the id of the new session. */
export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<string> {
  return getSingleRow(
    await executor.insert(sessions).values(session).returning(),
  ).id;
}

export async function extendSession(
  executor: Executor,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.id, sessionId));
}

/** Locks the session that owns a refresh token and returns its id. */
export async function lockSessionByToken(
  transaction: Executor,
  tokenHash: string,
): Promise<string | undefined> {
  const [session] = await transaction
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(refreshTokens, eq(refreshTokens.sessionId, sessions.id))
    .where(eq(refreshTokens.tokenHash, tokenHash))
    .for('update', { of: sessions });
  return session?.id;
}

export async function deleteSessionByToken(
  executor: Executor,
  tokenHash: string,
): Promise<void> {
  const sessionIds = executor
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
  await executor.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export async function insertRefreshToken(
  executor: Executor,
  token: typeof refreshTokens.$inferInsert,
): Promise<void> {
  await executor.insert(refreshTokens).values(token);
}

/** Deletes the session's refresh tokens, except the one with `tokenHash` and its successors. */
export async function deleteSupersededTokens(
  executor: Executor,
  sessionId: string,
  tokenHash: string,
): Promise<void> {
  await executor
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.sessionId, sessionId),
        ne(refreshTokens.tokenHash, tokenHash),
        sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
      ),
    );
}
