import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { sessions } from '../../database/schema/accounts.ts';

export async function deleteSession(
  executor: Executor,
  sessionId: string,
): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}
