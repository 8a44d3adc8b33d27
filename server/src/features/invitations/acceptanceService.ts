import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { hashPassword } from '../auth/passwords.ts';
import { hashToken } from '../auth/randomTokens.ts';
import { replaceManagedProperties } from '../users/managerQueries.ts';
import { insertUser } from '../users/queries.ts';
import * as queries from './queries.ts';

/** Throws `not_found` for a token that is unknown, used, revoked or expired. */
export async function getTokenInvitation(
  { database, clock }: Dependencies,
  token: string,
): Promise<queries.InvitationRow> {
  return requireFound(
    await queries.findTokenInvitation(database, hashToken(token), clock.now()),
    'invitation token',
  );
}

/** Creates the invited user and invalidates every link of the invitation. */
export async function acceptInvitation(
  dependencies: Dependencies,
  token: string,
  { displayName, password }: { displayName: string; password: string },
): Promise<void> {
  const { id, companyId, email, role, propertyIds } = await getTokenInvitation(
    dependencies,
    token,
  );
  const passwordHash = await hashPassword(password);
  await dependencies.database.transaction(async transaction => {
    // Of several parallel requests, only one deletes the row.
    requireFound(
      await queries.deleteInvitation(transaction, { id, companyId }),
      `invitation ${id}`,
    );
    const user = await insertUser(transaction, {
      companyId,
      email,
      role,
      displayName,
      passwordHash,
    });
    if (!user) {
      throw new ApiError(
        'email_in_use',
        `the email of invitation ${id} belongs to an existing user`,
      );
    }
    await replaceManagedProperties(transaction, user, propertyIds);
  });
  dependencies.eventBus.publish({ topic: 'users', companyId });
  if (propertyIds.length > 0) {
    dependencies.eventBus.publish({ topic: 'properties', companyId });
  }
}
