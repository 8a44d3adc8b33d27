import { z } from 'zod';

import type { AppDependencies } from '../../adapters/appDependencies';
import { ROLES } from '../../domain';
import type { CurrentUser } from '../../types/api';
import { parseJson } from '../parseJson';

const CURRENT_SESSION_KEY = 'session:current';
/** One key for each session whose refresh token is in the keychain. */
const SESSION_ID_PREFIX = 'session:id:';
const FORMAT_VERSION = 1;

export interface Session {
  /** Generated on the phone at sign-in. It names the keychain entry of the refresh token. */
  id: string;
  user: CurrentUser;
  isDeactivated: boolean;
}

// A release that adds a field to CurrentUser must still open the sessions that earlier releases stored.
const requiredUserFieldsSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  company: z.object({}),
});

const storedSessionSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  session: z.object({
    id: z.string(),
    user: z.custom<CurrentUser>(
      user => requiredUserFieldsSchema.safeParse(user).success,
    ),
    isDeactivated: z.boolean(),
  }),
});

export interface SessionStorage {
  readCurrentSession(): Promise<Session | null>;
  saveCurrentSession(session: Session): Promise<void>;
  /** Keeps the refresh token, which the logout request needs. */
  clearCurrentSession(): Promise<void>;
  /** Returns the sessions that are no longer current and still have a refresh token. */
  listEndedSessionIds(): Promise<string[]>;
  readRefreshToken(sessionId: string): Promise<string | null>;
  saveRefreshToken(sessionId: string, refreshToken: string): Promise<void>;
  deleteRefreshToken(sessionId: string): Promise<void>;
}

export function createSessionStorage({
  storage,
  secureStorage,
}: AppDependencies): SessionStorage {
  const getTokenKey = (sessionId: string): string =>
    `refreshToken.${sessionId}`;

  async function readCurrentSession(): Promise<Session | null> {
    const json = await storage.getItem(CURRENT_SESSION_KEY);
    return parseJson(json, storedSessionSchema)?.session ?? null;
  }

  return {
    readCurrentSession,
    saveCurrentSession: session =>
      storage.setMany({
        [CURRENT_SESSION_KEY]: JSON.stringify({
          version: FORMAT_VERSION,
          session,
        }),
        [SESSION_ID_PREFIX + session.id]: session.id,
      }),
    clearCurrentSession: () => storage.removeItem(CURRENT_SESSION_KEY),
    async listEndedSessionIds() {
      // Read the keys first: in the other order, a concurrent sign-in would be listed as ended.
      const keys = await storage.getAllKeys();
      const currentSession = await readCurrentSession();
      return keys
        .filter(key => key.startsWith(SESSION_ID_PREFIX))
        .map(key => key.slice(SESSION_ID_PREFIX.length))
        .filter(sessionId => sessionId !== currentSession?.id);
    },
    readRefreshToken: sessionId =>
      secureStorage.getItem(getTokenKey(sessionId)),
    saveRefreshToken: (sessionId, refreshToken) =>
      secureStorage.setItem(getTokenKey(sessionId), refreshToken),
    async deleteRefreshToken(sessionId) {
      await secureStorage.removeItem(getTokenKey(sessionId));
      await storage.removeItem(SESSION_ID_PREFIX + sessionId);
    },
  };
}
