import { addSeconds } from 'date-fns';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { Actor } from '../auth/actor.ts';
import {
  findSessionActor,
  insertSession,
  selectUser,
} from '../auth/queries.ts';
import type { Credentials } from '../auth/schemas.ts';
import { verifyCredentials } from '../auth/service.ts';
import { deleteSession } from './queries.ts';

export const PORTAL_SESSION_LIFETIME_SECONDS = 14 * 24 * 3600;

function canUsePortal(user: Pick<Actor, 'role' | 'deactivatedAt'>): boolean {
  return user.role !== 'porter' && !user.deactivatedAt;
}

/** Returns the id of a new session. Throws `forbidden` for a porter. */
export async function createPortalSession(
  dependencies: Dependencies,
  credentials: Credentials,
  clientAddress: string,
): Promise<string> {
  const { database, clock } = dependencies;
  const userId = await verifyCredentials(
    dependencies,
    credentials,
    clientAddress,
  );
  if (!canUsePortal(await selectUser(database, userId))) {
    throw new ApiError(
      'forbidden',
      `user ${userId} is not an admin or a manager`,
    );
  }
  return insertSession(database, {
    userId,
    expiresAt: addSeconds(clock.now(), PORTAL_SESSION_LIFETIME_SECONDS),
  });
}

/** Returns undefined when the session has ended or its user may no longer use the portal. */
export async function findPortalActor(
  { database, clock }: Dependencies,
  sessionId: string,
): Promise<Actor | undefined> {
  const actor = await findSessionActor(database, sessionId, clock.now());
  return actor && canUsePortal(actor) ? actor : undefined;
}

export async function endPortalSession(
  { database }: Dependencies,
  sessionId: string,
): Promise<void> {
  await deleteSession(database, sessionId);
}
