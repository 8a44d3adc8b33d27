import { addMinutes, getUnixTime } from 'date-fns';
import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

const claimsSchema = z.object({ sessionId: z.string(), exp: z.number() });
type Claims = z.infer<typeof claimsSchema>;

const getVerifier = memoizeByObject(({ signingSecret }: Config) =>
  createVerifier({
    key: signingSecret,
    algorithms: [ALGORITHM],
    // The library reads the system clock, so `verifyAccessToken` checks `exp`.
    ignoreExpiration: true,
  }),
);

function readVerifiedClaims(
  config: Config,
  accessToken: string,
): Claims | null {
  try {
    return claimsSchema.parse(getVerifier(config)(accessToken));
  } catch {
    return null;
  }
}

export function signAccessToken(
  { config, clock }: Dependencies,
  sessionId: string,
): string {
  const signClaims = createSigner({
    key: config.signingSecret,
    algorithm: ALGORITHM,
    noTimestamp: true,
  });
  const expiresAt = addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES);
  return signClaims({ sessionId, exp: getUnixTime(expiresAt) });
}

/** Returns the session id in `accessToken`. */
export function verifyAccessToken(
  { config, clock }: Dependencies,
  accessToken: string,
): string {
  const claims = readVerifiedClaims(config, accessToken);
  if (!claims || claims.exp <= getUnixTime(clock.now())) {
    throw new ApiError('invalid_token', 'accessToken is invalid or expired');
  }
  return claims.sessionId;
}
