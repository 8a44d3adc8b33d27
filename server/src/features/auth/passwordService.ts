import { addHours, addMinutes } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  EMAILED_RESET_LINK_LIFETIME_MINUTES,
  SHARED_RESET_LINK_LIFETIME_HOURS,
} from '../../domain/accounts.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import { ApiError, requireFound } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import {
  consumeRateLimit,
  limitFailedAttempts,
  type RateLimit,
} from '../rateLimits/service.ts';
import { getCompanyUser } from '../users/service.ts';
import type { Actor } from './actor.ts';
import * as queries from './passwordQueries.ts';
import { buildPasswordResetMail } from './passwordResetMail.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import {
  deleteUserSessions,
  findUserByEmail,
  selectUser,
  type UserRow,
} from './queries.ts';
import { generateLinkToken, hashToken } from './randomTokens.ts';
import {
  passwordResetMailJob,
  type PasswordChange,
  type PasswordResetRequest,
  type SingleUseLink,
} from './schemas.ts';

export const PASSWORD_RESET_PAGE_PATH = '/portal/reset-password';

const PASSWORD_CHANGE_LIMIT: RateLimit = {
  name: 'password_change',
  maxCount: 10,
  windowMinutes: 15,
};
const ADDRESS_RESET_REQUEST_LIMIT: RateLimit = {
  name: 'password_reset_address',
  maxCount: 20,
  windowMinutes: 60,
};
/** The window equals a link's lifetime, so a user who is refused always has a valid link. */
const EMAIL_RESET_REQUEST_LIMIT: RateLimit = {
  name: 'password_reset_email',
  maxCount: 3,
  windowMinutes: EMAILED_RESET_LINK_LIFETIME_MINUTES,
};

/** Also invalidates the user's reset links and every session except `retainedSessionId`. */
async function replacePassword(
  transaction: Executor,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): Promise<void> {
  await queries.updatePasswordHash(transaction, userId, passwordHash);
  await queries.deleteResetTokens(transaction, userId);
  await deleteUserSessions(transaction, userId, retainedSessionId);
}

export async function changePassword(
  dependencies: Dependencies,
  { userId, sessionId }: Actor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await selectUser(dependencies.database, userId);
  const isPasswordValid = await limitFailedAttempts(
    dependencies,
    [{ limit: PASSWORD_CHANGE_LIMIT, key: userId }],
    () => verifyPassword(currentPassword, user.passwordHash),
  );
  if (!isPasswordValid) {
    throw new ApiError('incorrect_password', 'currentPassword is incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await dependencies.database.transaction(transaction =>
    replacePassword(transaction, userId, passwordHash, sessionId),
  );
}

async function createResetLink(
  { database, config }: Dependencies,
  token: { userId: string; issuerId: string | null; expiresAt: Date },
): Promise<SingleUseLink> {
  const { tokenHash, url } = generateLinkToken(
    config,
    PASSWORD_RESET_PAGE_PATH,
  );
  await queries.insertResetToken(database, { ...token, tokenHash });
  return { url, expiresAt: token.expiresAt };
}

/** Does the same work for a known and an unknown email: the job looks the account up. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  request: PasswordResetRequest,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(dependencies, {
    limit: ADDRESS_RESET_REQUEST_LIMIT,
    key: clientAddress,
  });
  await consumeRateLimit(dependencies, {
    limit: EMAIL_RESET_REQUEST_LIMIT,
    key: request.email,
  });
  await enqueueJob(dependencies.database, passwordResetMailJob, request);
}

/** Generates the token here, so that the job payload does not contain it. */
export async function sendPasswordResetMail(
  dependencies: Dependencies,
  request: PasswordResetRequest,
): Promise<void> {
  const user = await findUserByEmail(dependencies.database, request.email);
  if (!user?.active) {
    return;
  }
  const { url } = await createResetLink(dependencies, {
    userId: user.id,
    issuerId: null,
    expiresAt: addMinutes(
      dependencies.clock.now(),
      EMAILED_RESET_LINK_LIFETIME_MINUTES,
    ),
  });
  await sendBrandedMail(
    dependencies,
    user.companyId,
    buildPasswordResetMail(request, url),
  );
}

/** Returns a reset link that an admin passes on to a user who cannot receive email. */
export async function issueResetLink(
  dependencies: Dependencies,
  actor: Actor,
  userId: string,
): Promise<SingleUseLink> {
  const user = await getCompanyUser(dependencies.database, actor, userId);
  if (!user.active) {
    throw new ApiError('invalid_request', `user ${userId} is deactivated`);
  }
  return createResetLink(dependencies, {
    userId,
    issuerId: actor.userId,
    expiresAt: addHours(
      dependencies.clock.now(),
      SHARED_RESET_LINK_LIFETIME_HOURS,
    ),
  });
}

/** Throws `not_found` for a token that is unknown, used or expired. */
export async function getResetTokenUser(
  { database, clock }: Dependencies,
  token: string,
): Promise<UserRow> {
  return requireFound(
    await queries.findResetTokenUser(database, hashToken(token), clock.now()),
    'reset token',
  );
}

export async function resetPassword(
  dependencies: Dependencies,
  token: string,
  newPassword: string,
): Promise<void> {
  const { id: userId } = await getResetTokenUser(dependencies, token);
  const passwordHash = await hashPassword(newPassword);
  await dependencies.database.transaction(async transaction => {
    await queries.lockUser(transaction, userId);
    // A parallel request may have used the token while this one waited for the lock.
    requireFound(
      await queries.findResetTokenUser(
        transaction,
        hashToken(token),
        dependencies.clock.now(),
      ),
      'reset token',
    );
    await replacePassword(transaction, userId, passwordHash);
  });
}
