import type { Schemas } from '../../src/types/api';
import { Refusal, type Router } from './routing';
import type { Account, ServerState, Session } from './serverState';

function assertActive({ user, isActive }: Account): void {
  if (!isActive) {
    throw new Refusal(
      403,
      'account_deactivated',
      `user ${user.id} is deactivated`,
    );
  }
}

export function authenticateRequest(
  state: ServerState,
  request: Request,
): Schemas['CurrentUser'] {
  const authorization = request.headers.get('authorization') ?? '';
  const session = [...state.sessions].find(({ accessTokens }) =>
    accessTokens.has(authorization.replace('Bearer ', '')),
  );
  const account = session && state.accounts.get(session.userId);
  if (!account) {
    throw new Refusal(401, 'invalid_token', 'the access token is not valid');
  }
  // A deactivated user can still upload queued work.
  if (request.method === 'GET') {
    assertActive(account);
  }
  return account.user;
}

function issueTokens(session: Session): Schemas['TokenPair'] {
  const accessToken = crypto.randomUUID();
  const refreshToken = crypto.randomUUID();
  session.accessTokens.add(accessToken);
  session.refreshTokens.add(refreshToken);
  return { accessToken, refreshToken };
}

export function createSession(
  state: ServerState,
  userId: string,
): Schemas['TokenPair'] {
  const session: Session = {
    userId,
    accessTokens: new Set(),
    refreshTokens: new Set(),
  };
  state.sessions.add(session);
  return issueTokens(session);
}

export function addAuthRoutes(router: Router, state: ServerState): void {
  const findSession = (refreshToken: string) =>
    [...state.sessions].find(({ refreshTokens }) =>
      refreshTokens.has(refreshToken),
    );

  router.setRoute('post', '/auth/login', ({ body }) => {
    const account = [...state.accounts.values()].find(
      ({ user }) => user.email === body.email.trim().toLowerCase(),
    );
    if (account?.password !== body.password) {
      throw new Refusal(
        401,
        'invalid_credentials',
        'email or password is incorrect',
      );
    }
    assertActive(account);
    return { ...createSession(state, account.user.id), user: account.user };
  });

  router.setRoute('post', '/auth/refresh', ({ body }) => {
    const session = findSession(body.refreshToken);
    if (!session) {
      throw new Refusal(
        401,
        'invalid_token',
        'refreshToken is unknown or superseded',
      );
    }
    // The presented token stays valid until its successor is first used.
    session.refreshTokens = new Set([body.refreshToken]);
    return issueTokens(session);
  });

  router.setRoute('post', '/auth/logout', ({ body }) => {
    const session = findSession(body.refreshToken);
    if (session) {
      state.sessions.delete(session);
    }
  });

  router.setRoute('get', '/me', ({ authenticate }) => authenticate());
}
