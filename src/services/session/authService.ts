import { replaceEqualDeep } from '@tanstack/react-query';

import type { AppDependencies } from '../../adapters/appDependencies';
import {
  sessionCleared,
  sessionUpdated,
  type SignOutReason,
} from '../../redux/authSlice';
import type { AppStore } from '../../redux/store';
import type { Credentials, CurrentUser } from '../../types/api';
import { readData, type JsonClient } from '../apiClient';
import { ignoreError } from '../ignoreError';
import { deletePersistedQueries } from '../queryPersister';
import { loadUserServices, type UserServices } from '../userServices';
import { createSessionStorage, type Session } from './sessionStorage';
import { createTokenManager } from './tokenManager';

export interface AuthService {
  /** Opens the stored session, if there is one. It needs neither the network nor the keychain. */
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline. It deletes cached server data and keeps the user's queue. */
  signOut(): Promise<void>;
  /** Applies a response of `GET /me`. */
  updateUser(user: CurrentUser): void;
  /** Ends signed-out sessions on the server. It never rejects: a later call sends what remains. */
  sendPendingLogouts(): Promise<void>;
  /** Returns null while nobody is signed in. */
  getUserServices(): UserServices | null;
}

export function createAuthService(
  dependencies: AppDependencies,
  store: AppStore,
  publicApi: JsonClient,
): AuthService {
  const sessionStorage = createSessionStorage(dependencies);
  let active: { session: Session; services: UserServices } | null = null;
  let pendingSignIn: Promise<void> | null = null;

  async function openSession(
    session: Session,
    initialAccessToken: string | null,
  ): Promise<void> {
    const tokenManager = createTokenManager({
      sessionId: session.id,
      initialAccessToken,
      publicApi,
      sessionStorage,
      // If the cleanup fails, the next start restores the session and it expires again.
      onExpired: () => closeSession('expired').catch(ignoreError),
      onDeactivated: () => updateSession({ isDeactivated: true }),
    });
    const services = await loadUserServices({
      dependencies,
      store,
      userId: session.user.id,
      tokenManager,
    });
    active = { session, services };
    store.dispatch(sessionUpdated(session));
  }

  async function createSession(credentials: Credentials): Promise<void> {
    const { accessToken, refreshToken, user } = await readData(
      publicApi.POST('/auth/login', { body: credentials }),
    );
    const id = dependencies.idGenerator.generateId();
    const session = { id, user, isDeactivated: false };
    await sessionStorage.saveRefreshToken(id, refreshToken);
    await sessionStorage.saveCurrentSession(session);
    await openSession(session, accessToken);
    void sendPendingLogouts();
  }

  function updateSession(changes: Partial<Session>): void {
    if (!active) {
      return;
    }
    const previous = active.session;
    const session = replaceEqualDeep(previous, { ...previous, ...changes });
    if (session === previous) {
      return;
    }
    if (session.isDeactivated || session.user.role !== previous.user.role) {
      active.services.queryClient.clear();
    }
    active.session = session;
    store.dispatch(sessionUpdated(session));
    // If the write fails, the next start gets the same changes from the server.
    sessionStorage.saveCurrentSession(session).catch(ignoreError);
  }

  async function closeSession(reason: SignOutReason): Promise<void> {
    if (!active) {
      return;
    }
    const { services } = active;
    active = null;
    store.dispatch(sessionCleared(reason));
    await Promise.all([services.stop(), sessionStorage.clearCurrentSession()]);
    void sendPendingLogouts();
    await Promise.all([
      deletePersistedQueries(dependencies.storage),
      dependencies.notifications.cancelAll(),
    ]);
  }

  async function sendLogout(sessionId: string): Promise<void> {
    const refreshToken = await sessionStorage.readRefreshToken(sessionId);
    if (refreshToken !== null) {
      await publicApi.POST('/auth/logout', { body: { refreshToken } });
    }
    await sessionStorage.deleteRefreshToken(sessionId);
  }

  async function sendPendingLogouts(): Promise<void> {
    await sessionStorage
      .listEndedSessionIds()
      .then(sessionIds => Promise.all(sessionIds.map(sendLogout)))
      .catch(ignoreError);
  }

  return {
    async restoreSession() {
      const session = await sessionStorage.readCurrentSession();
      if (session) {
        await openSession(session, null);
      } else {
        store.dispatch(sessionCleared(null));
      }
      void sendPendingLogouts();
    },
    signIn(credentials) {
      // A second session would start a second worker on the user's queue.
      pendingSignIn ??= createSession(credentials).finally(() => {
        pendingSignIn = null;
      });
      return pendingSignIn;
    },
    signOut: () => closeSession('requested'),
    updateUser(user) {
      if (user.id === active?.session.user.id) {
        updateSession({ user, isDeactivated: false });
      }
    },
    sendPendingLogouts,
    getUserServices: () => active?.services ?? null,
  };
}
