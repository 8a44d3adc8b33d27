import { addDays } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { getCompany } from '../company/service.ts';
import { limitFailedAttempts, type RateLimit } from '../rateLimits/service.ts';
import { signAccessToken, verifyAccessToken } from './accessTokens.ts';
import { assertActive, canKeepSession, type Actor } from './actor.ts';
import { verifyPassword } from './passwords.ts';
import * as queries from './queries.ts';
import { generateToken, hashToken } from './randomTokens.ts';
import type {
  Credentials,
  CurrentUser,
  SignInResult,
  TokenPair,
} from './schemas.ts';

/** A session expires this long after its last refresh. */
const SESSION_LIFETIME_DAYS = 90;

const ACCOUNT_SIGN_IN_LIMIT: RateLimit = {
  name: 'sign_in_account',
  maxCount: 10,
  windowMinutes: 15,
};
const ADDRESS_SIGN_IN_LIMIT: RateLimit = {
  name: 'sign_in_address',
  maxCount: 100,
  windowMinutes: 15,
};

async function getSessionActor(
  executor: Executor,
  sessionId: string,
  now: Date,
): Promise<Actor> {
  const actor = await queries.findSessionActor(executor, sessionId, now);
  if (!actor || !canKeepSession(actor, now)) {
    throw new ApiError('invalid_token', 'the session has ended');
  }
  return actor;
}

export async function authenticateAccessToken(
  dependencies: Dependencies,
  accessToken: string,
): Promise<Actor> {
  const sessionId = verifyAccessToken(dependencies, accessToken);
  return getSessionActor(
    dependencies.database,
    sessionId,
    dependencies.clock.now(),
  );
}

export async function getCurrentUser(
  dependencies: Dependencies,
  userId: string,
): Promise<CurrentUser> {
  const { id, companyId, email, displayName, role } = await queries.selectUser(
    dependencies.database,
    userId,
  );
  const company = await getCompany(dependencies, companyId);
  return { id, companyId, email, displayName, role, company };
}

/** Returns the id of the active user that `credentials` identify. Throttles failed attempts. */
export async function verifyCredentials(
  dependencies: Dependencies,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<string> {
  const user = await queries.findUserByEmail(dependencies.database, email);
  // Every key contains the address, so that a caller elsewhere cannot lock a user out.
  const isPasswordValid = await limitFailedAttempts(
    dependencies,
    [
      { limit: ACCOUNT_SIGN_IN_LIMIT, key: `${clientAddress} ${email}` },
      { limit: ADDRESS_SIGN_IN_LIMIT, key: clientAddress },
    ],
    () => verifyPassword(password, user?.passwordHash),
  );
  if (!user || !isPasswordValid) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  assertActive(user);
  return user.id;
}

export async function createSession(
  dependencies: Dependencies,
  userId: string,
): Promise<TokenPair> {
  const expiresAt = addDays(dependencies.clock.now(), SESSION_LIFETIME_DAYS);
  const refreshToken = generateToken();
  return dependencies.database.transaction(async transaction => {
    const sessionId = await queries.insertSession(transaction, {
      userId,
      expiresAt,
    });
    await queries.insertRefreshToken(transaction, {
      sessionId,
      tokenHash: hashToken(refreshToken),
    });
    return {
      accessToken: signAccessToken(dependencies, sessionId),
      refreshToken,
    };
  });
}

export async function signIn(
  dependencies: Dependencies,
  credentials: Credentials,
  clientAddress: string,
): Promise<SignInResult> {
  const userId = await verifyCredentials(
    dependencies,
    credentials,
    clientAddress,
  );
  const tokens = await createSession(dependencies, userId);
  return { ...tokens, user: await getCurrentUser(dependencies, userId) };
}

/**
 * Exchanges `refreshToken` for a new pair. It stays valid until a successor is first
 * used, so that a lost response does not end the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const now = dependencies.clock.now();
  const tokenHash = hashToken(refreshToken);
  const successorToken = generateToken();
  return dependencies.database.transaction(async transaction => {
    const sessionId = await queries.lockSessionByToken(transaction, tokenHash);
    if (!sessionId) {
      throw new ApiError(
        'invalid_token',
        'refreshToken is unknown or superseded',
      );
    }
    await getSessionActor(transaction, sessionId, now);
    await queries.extendSession(
      transaction,
      sessionId,
      addDays(now, SESSION_LIFETIME_DAYS),
    );
    await queries.deleteSupersededTokens(transaction, sessionId, tokenHash);
    await queries.insertRefreshToken(transaction, {
      sessionId,
      tokenHash: hashToken(successorToken),
      predecessorHash: tokenHash,
    });
    return {
      accessToken: signAccessToken(dependencies, sessionId),
      refreshToken: successorToken,
    };
  });
}

export async function signOut(
  { database }: Dependencies,
  refreshToken: string,
): Promise<void> {
  await queries.deleteSessionByToken(database, hashToken(refreshToken));
}

export async function deleteExpiredCredentials({
  database,
  clock,
}: Dependencies): Promise<void> {
  await queries.deleteExpiredCredentials(database, clock.now());
}
