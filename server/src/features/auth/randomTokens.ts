import { createHash, randomBytes } from 'node:crypto';
import type { Config } from '../../config.ts';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** The database holds only this hash, never the token. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export interface LinkToken {
  tokenHash: string;
  url: string;
}

/** Generates a token and the link to the page at `pagePath` that redeems it. */
export function generateLinkToken(
  { publicUrl }: Config,
  pagePath: string,
): LinkToken {
  const token = generateToken();
  return {
    tokenHash: hashToken(token),
    url: `${publicUrl}${pagePath}/${token}`,
  };
}
