import {
  buildAssignment,
  buildLocationFix,
  buildUser,
} from '../../../test/factories';
import {
  signIn,
  startTestPhone,
  type TestPhone,
} from '../../../test/testPhone';
import { readData } from '../apiClient';
import { SessionEndedError } from '../apiErrors';
import { runBackgroundTasks } from '../backgroundTasks';

const fetchUser = (phone: TestPhone) =>
  readData(phone.getUserServices().api.GET('/me'));
const getAuthState = (phone: TestPhone) => phone.services.store.getState().auth;
const countRequests = (phone: TestPhone, path: string) =>
  phone.server.requests.filter(request => request.path === path).length;

it('opens one session for two concurrent sign-ins', async () => {
  const phone = await startTestPhone({ isSignedIn: false });

  await Promise.all([signIn(phone, phone.user), signIn(phone, phone.user)]);

  expect(countRequests(phone, '/auth/login')).toBe(1);
});

describe('token refresh', () => {
  it('runs once for concurrent requests with an expired token', async () => {
    const phone = await startTestPhone();
    await fetchUser(phone);
    phone.server.expireAccessTokens();
    phone.server.requests.length = 0;

    await Promise.all([fetchUser(phone), fetchUser(phone), fetchUser(phone)]);

    expect(countRequests(phone, '/auth/refresh')).toBe(1);
  });

  it('keeps the session when its response is lost and the retry comes an hour later', async () => {
    const phone = await startTestPhone();
    phone.server.injectFault(
      { type: 'lose_response' },
      { path: '/auth/refresh', count: 1 },
    );
    await expect(fetchUser(phone)).rejects.toMatchObject({
      code: 'network_error',
    });

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(await fetchUser(phone)).toEqual(phone.user);
  });

  it('keeps the session when a keychain read fails once', async () => {
    const phone = await startTestPhone();
    phone.dependencies.secureStorage.failNextRead();
    await expect(fetchUser(phone)).rejects.toThrow('keychain');

    expect(await fetchUser(phone)).toEqual(phone.user);
  });

  it('keeps the session when a captive portal answers it with 401', async () => {
    const phone = await startTestPhone();
    phone.dependencies.http.fetch = async () =>
      new Response('<html></html>', { status: 401 });

    await expect(fetchUser(phone)).rejects.toMatchObject({
      code: 'unexpected_response',
    });

    expect(getAuthState(phone).user).toEqual(phone.user);
  });

  it('stores each rotated token for the next start', async () => {
    let phone = await startTestPhone();

    for (let restartCount = 0; restartCount < 3; restartCount += 1) {
      await fetchUser(phone);
      phone = await phone.restart();
    }

    const sentTokens = phone.server.requests.flatMap(
      ({ body }) => body.refreshToken ?? [],
    );
    expect(new Set(sentTokens).size).toBe(3);
  });

  it('ends the session when the server refuses it', async () => {
    const phone = await startTestPhone();
    phone.server.endSessions();

    await expect(fetchUser(phone)).rejects.toThrow(SessionEndedError);

    expect(getAuthState(phone)).toMatchObject({
      user: null,
      signOutReason: 'expired',
    });
  });

  it('ends the session when the new access token is refused too', async () => {
    const phone = await startTestPhone();
    phone.server.injectFault(
      { type: 'refuse', status: 401, code: 'invalid_token' },
      { path: '/me' },
    );

    await expect(fetchUser(phone)).rejects.toThrow(SessionEndedError);

    expect(countRequests(phone, '/me')).toBe(2);
  });
});

describe('signOut', () => {
  it('ends the session on the server and empties the keychain', async () => {
    const { services, server, dependencies } = await startTestPhone();

    await services.auth.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.state.sessions.size).toBe(0);
    expect([...dependencies.disk.keychainEntries.keys()]).toEqual([]);
  });

  it('works offline and ends the session after the next start', async () => {
    const phone = await startTestPhone();
    phone.dependencies.connectivity.setOnline(false);
    await phone.services.auth.signOut();

    const restartedPhone = await phone.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(getAuthState(restartedPhone).user).toBeNull();
    expect(phone.server.state.sessions.size).toBe(0);
  });

  it("leaves the next user's session alone when its request is sent late", async () => {
    const phone = await startTestPhone();
    const nextUser = buildUser();
    phone.server.injectFault(
      { type: 'drop_request' },
      { path: '/auth/logout' },
    );
    await phone.services.auth.signOut();
    await signIn(phone, nextUser);

    phone.server.clearFaults();
    await runBackgroundTasks(phone.dependencies);

    expect([...phone.server.state.sessions]).toMatchObject([
      { userId: nextUser.id },
    ]);
  });

  it("removes the user's system notifications", async () => {
    const { services, dependencies } = await startTestPhone();
    const { notifications } = dependencies;
    await notifications.showNotification({
      id: '1',
      title: 'New message',
      body: 'Gate 4471',
      data: {},
    });

    await services.auth.signOut();

    expect(notifications.getDisplayedNotifications()).toEqual([]);
  });

  it("never repeats a request with the next user's token", async () => {
    const phone = await startTestPhone();
    const nextUser = buildUser();
    await phone.getUserServices().getAccessToken();
    phone.server.expireAccessTokens();
    phone.server.injectFault(
      { type: 'delay', delayMs: 1_000 },
      { path: '/me' },
    );
    const error = fetchUser(phone).catch(reason => reason);
    await jest.advanceTimersByTimeAsync(0);

    await phone.services.auth.signOut();
    await signIn(phone, nextUser);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await error).toBeInstanceOf(SessionEndedError);
    expect(countRequests(phone, '/me')).toBe(1);
    expect(getAuthState(phone).user).toEqual(nextUser);
  });
});

it('shares one queue between the app and concurrent background tasks', async () => {
  const assignment = buildAssignment();
  const phone = await startTestPhone();
  phone.server.addAssignment(phone.user.id, assignment);
  const { syncEngine } = phone.getUserServices();

  await syncEngine.clockIn({ assignment, locationFix: buildLocationFix() });
  await Promise.all([
    runBackgroundTasks(phone.dependencies),
    runBackgroundTasks(phone.dependencies),
  ]);

  expect(countRequests(phone, '/shifts')).toBe(1);
});
