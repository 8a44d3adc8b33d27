import { readData, type AuthorizeRequest, type JsonClient } from '../apiClient';
import { hasErrorCode, SessionEndedError } from '../apiErrors';
import { ignoreError } from '../ignoreError';
import type { SessionStorage } from './sessionStorage';

interface TokenManagerOptions {
  sessionId: string;
  /** Null for a restored session: access tokens are kept only in memory. */
  initialAccessToken: string | null;
  publicApi: JsonClient;
  sessionStorage: SessionStorage;
  onExpired: () => void;
  onDeactivated: () => void;
}

/** The tokens of one session. */
export interface TokenManager {
  getAccessToken(): Promise<string>;
  authorizeRequest: AuthorizeRequest;
  /** Makes every later call reject with `SessionEndedError`. */
  close(): void;
}

export function createTokenManager({
  sessionId,
  initialAccessToken,
  publicApi,
  sessionStorage,
  onExpired,
  onDeactivated,
}: TokenManagerOptions): TokenManager {
  let accessToken = initialAccessToken;
  let pendingRefresh: Promise<string> | null = null;
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) {
      throw new SessionEndedError();
    }
  }

  function expireSession(): never {
    assertOpen();
    onExpired();
    throw new SessionEndedError();
  }

  function expireSessionOnInvalidToken(error: unknown): never {
    if (hasErrorCode(error, 'invalid_token')) {
      expireSession();
    }
    throw error;
  }

  async function refreshTokens(): Promise<string> {
    const refreshToken =
      (await sessionStorage.readRefreshToken(sessionId)) ?? expireSession();
    const tokens = await readData(
      publicApi.POST('/auth/refresh', { body: { refreshToken } }),
    ).catch(expireSessionOnInvalidToken);
    assertOpen();
    // A full disk must not stop the uploads that free it. The stored token stays valid until its successor is used.
    await sessionStorage
      .saveRefreshToken(sessionId, tokens.refreshToken)
      .catch(ignoreError);
    accessToken = tokens.accessToken;
    return accessToken;
  }

  async function getAccessToken(): Promise<string> {
    assertOpen();
    if (accessToken !== null) {
      return accessToken;
    }
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  const sendWithToken: AuthorizeRequest = async send => {
    const sentToken = await getAccessToken();
    assertOpen();
    try {
      return await send(sentToken);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token') && accessToken === sentToken) {
        accessToken = null;
      }
      if (hasErrorCode(error, 'account_deactivated') && !isClosed) {
        onDeactivated();
      }
      throw error;
    }
  };

  return {
    getAccessToken,
    async authorizeRequest(send) {
      try {
        return await sendWithToken(send);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token')) {
          throw error;
        }
        return sendWithToken(send).catch(expireSessionOnInvalidToken);
      }
    },
    close() {
      isClosed = true;
    },
  };
}
