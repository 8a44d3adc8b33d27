import { addMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { memoizeByObject } from '../../memoizeByObject.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

// Given the secret's bytes, jose would import the key for every request.
const getSigningKey = memoizeByObject(({ signingSecret }: Config) =>
  crypto.subtle.importKey(
    'raw',
    Buffer.from(signingSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export async function signAccessToken(
  { config, clock }: Dependencies,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await getSigningKey(config));
}

/** Returns the session id in `accessToken`. */
export async function verifyAccessToken(
  { config, clock }: Dependencies,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(
      accessToken,
      await getSigningKey(config),
      {
        algorithms: [ALGORITHM],
        currentDate: clock.now(),
        requiredClaims: ['sessionId'],
      },
    );
    return payload.sessionId;
  } catch {
    throw new ApiError('invalid_token', 'accessToken is invalid or expired');
  }
}
