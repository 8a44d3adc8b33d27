import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm';
import { defineBatchedCall } from '../../batching.ts';
import type { Executor } from '../../database/connection.ts';
import {
  definePreparedQuery,
  isAnyPlaceholderId,
} from '../../database/preparedQueries.ts';
import {
  invitationTokens,
  passwordResetTokens,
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

const prepareSessions = definePreparedQuery('sessions', executor =>
  executor
    .select({
      expiresAt: sessions.expiresAt,
      actor: {
        userId: users.id,
        companyId: users.companyId,
        sessionId: sessions.id,
        role: users.role,
        porterRoleEndedAt: users.porterRoleEndedAt,
        deactivatedAt: users.deactivatedAt,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isAnyPlaceholderId(sessions.id, 'sessionIds')),
);

const selectSessionBatch = defineBatchedCall(
  (executor: Executor, sessionIds: string[]) =>
    prepareSessions(executor).execute({ sessionIds }),
);

export async function findSessionActor(
  executor: Executor,
  sessionId: string,
  now: Date,
): Promise<Actor | undefined> {
  const rows = await selectSessionBatch(executor, sessionId);
  return rows.find(
    row => row.actor.sessionId === sessionId && row.expiresAt > now,
  )?.actor;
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

function selectTokenSessionId(executor: Executor, tokenHash: string) {
  return executor
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
}

/** Locks the session that owns a refresh token and returns its id. */
export async function lockSessionByToken(
  transaction: Executor,
  tokenHash: string,
): Promise<string | undefined> {
  await transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, selectTokenSessionId(transaction, tokenHash)))
    .for('update');
  // Read again: the previous holder of the lock may have superseded the token.
  const [session] = await selectTokenSessionId(transaction, tokenHash);
  return session?.id;
}

export async function deleteSessionByToken(
  executor: Executor,
  tokenHash: string,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(inArray(sessions.id, selectTokenSessionId(executor, tokenHash)));
}

export async function deleteUserSessions(
  executor: Executor,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined,
      ),
    );
}

/** Deletes the expired sessions, password reset tokens and invitation tokens. */
export async function deleteExpiredCredentials(
  executor: Executor,
  now: Date,
): Promise<void> {
  for (const table of [sessions, passwordResetTokens, invitationTokens]) {
    await executor.delete(table).where(lte(table.expiresAt, now));
  }
}

/** Invalidates the invitation and reset links that an admin received. */
export async function deleteIssuedLinkTokens(
  executor: Executor,
  issuerId: string,
): Promise<void> {
  for (const table of [passwordResetTokens, invitationTokens]) {
    await executor.delete(table).where(eq(table.issuerId, issuerId));
  }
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
