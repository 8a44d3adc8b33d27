import { signIn, startTestPhone, type TestPhone } from '../../test/testPhone';
import { ApiError, ConnectionError } from './apiErrors';
import { CACHE_LIFETIME_MS } from './queryClient';

const queryKey = ['properties', 'detail'];
const property = { accessNotes: 'Gate 4471' };

async function runQuery(
  phone: TestPhone,
  queryFn: () => unknown,
  isPersisted = true,
): Promise<void> {
  await phone.getUserServices().queryClient.prefetchQuery({
    queryKey,
    queryFn,
    staleTime: 0,
    meta: { isPersisted },
  });
  await jest.advanceTimersByTimeAsync(1_000);
}

async function startWithCachedProperty(): Promise<TestPhone> {
  const phone = await startTestPhone();
  await runQuery(phone, () => property);
  return phone;
}

async function getDataAfterRestart(phone: TestPhone): Promise<unknown> {
  const restartedPhone = await phone.restart();
  return restartedPhone.getUserServices().queryClient.getQueryData(queryKey);
}

it('restores a persisted query', async () => {
  const phone = await startWithCachedProperty();

  expect(await getDataAfterRestart(phone)).toEqual(property);
});

it('does not store a query that has not opted in', async () => {
  const phone = await startTestPhone();

  await runQuery(phone, () => property, false);

  expect(await getDataAfterRestart(phone)).toBeUndefined();
});

it('keeps the data when a refetch fails', async () => {
  const phone = await startWithCachedProperty();

  await runQuery(phone, () =>
    Promise.reject(new ConnectionError('timeout', 'no response')),
  );

  expect(await getDataAfterRestart(phone)).toEqual(property);
});

it('keeps the stored data when its replacement is too large to read back', async () => {
  const phone = await startWithCachedProperty();

  await runQuery(phone, () => 'x'.repeat(2_000_000));

  expect(await getDataAfterRestart(phone)).toEqual(property);
});

it('deletes the data when the server refuses access to it', async () => {
  const phone = await startWithCachedProperty();
  const error = new ApiError({
    status: 403,
    code: 'forbidden',
    message: 'not assigned',
  });

  await runQuery(phone, () => Promise.reject(error));

  expect(await getDataAfterRestart(phone)).toBeUndefined();
});

it('does not restore data older than the cache lifetime', async () => {
  const phone = await startWithCachedProperty();

  jest.setSystemTime(Date.now() + CACHE_LIFETIME_MS);

  expect(await getDataAfterRestart(phone)).toBeUndefined();
});

it('opens the session when expired data cannot be deleted', async () => {
  const phone = await startWithCachedProperty();
  jest.setSystemTime(Date.now() + CACHE_LIFETIME_MS);

  const restartedPhone = await phone.restart(({ dependencies }) => {
    dependencies.storage.removeMany = () =>
      Promise.reject(new Error('database or disk is full'));
  });

  expect(restartedPhone.getUserServices().userId).toBe(phone.user.id);
});

it('deletes the data at sign-out', async () => {
  const phone = await startWithCachedProperty();

  await phone.services.auth.signOut();
  await signIn(phone, phone.user);

  expect(await getDataAfterRestart(phone)).toBeUndefined();
});

it('deletes the data when the account is deactivated', async () => {
  const phone = await startWithCachedProperty();
  phone.server.deactivateUser(phone.user.id);

  await expect(phone.getUserServices().api.GET('/me')).rejects.toThrow(
    ApiError,
  );
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await getDataAfterRestart(phone)).toBeUndefined();
});
