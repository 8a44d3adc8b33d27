import { addMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

export function signAccessToken(
  { config, clock }: Dependencies,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(Buffer.from(config.signingSecret));
}

/** Returns the session id in `accessToken`. */
export async function verifyAccessToken(
  { config, clock }: Dependencies,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sessionId: string }>(
      accessToken,
      Buffer.from(config.signingSecret),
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
