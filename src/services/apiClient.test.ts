import { Refusal } from '../../dev/server/routing';
import { DURING_WINDOW_AT } from '../../test/factories';
import { startTestPhone } from '../../test/testPhone';

async function startClient() {
  const phone = await startTestPhone();
  await phone.getUserServices().getAccessToken();
  return { ...phone, api: phone.getUserServices().api };
}

it('sends the device time, app version and device model', async () => {
  const { api, server } = await startClient();

  await api.GET('/me');

  expect(
    Object.fromEntries(server.requests.at(-1)?.headers ?? []),
  ).toMatchObject({
    'x-device-time': DURING_WINDOW_AT,
    'x-app-version': '1.0.0 (1)',
    'x-device-model': 'Simulated phone',
  });
});

it('throws the status, code, message and Retry-After of a refusal', async () => {
  const { api, server } = await startClient();
  const refusal = {
    status: 429,
    code: 'rate_limited',
    message: 'limit exceeded',
  } as const;
  server.injectFault({ type: 'refuse', ...refusal, retryAfterSeconds: 30 });

  await expect(api.GET('/me')).rejects.toMatchObject({
    name: 'ApiError',
    ...refusal,
    retryAfterMs: 30_000,
  });
});

it.each([
  [200, '<html>Accept the terms</html>'],
  [200, ''],
  [200, '{"id":"truncat'],
  [401, '<html>Sign in to the Wi-Fi</html>'],
  [403, '<html>Blocked</html>'],
  [403, '{"error":"blocked by proxy"}'],
])(
  'treats status %d with body "%s" as a connection error',
  async (status, body) => {
    const { api, dependencies } = await startClient();
    dependencies.http.fetch = async () => new Response(body, { status });

    await expect(api.GET('/me')).rejects.toMatchObject({
      name: 'ConnectionError',
      code: 'unexpected_response',
    });
  },
);

it('times out after 15 s', async () => {
  const { api, server } = await startClient();
  server.injectFault({ type: 'hang' });

  const error = api.GET('/me').catch(reason => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject({ code: 'timeout' });
});

describe('uploadFile', () => {
  async function uploadForOneMinute(bytesPerSecond: number): Promise<unknown> {
    const { api, dependencies, server } = await startClient();
    server.setRoute('post', '/media', () => ({ photoKey: 'uploaded' }));
    dependencies.http.setUploadBytesPerSecond(bytesPerSecond);
    const uri = dependencies.photoFiles.writeCacheFile(new Uint8Array(400_000));
    const file = { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };

    const result = api.uploadFile('/media', { file }).catch(reason => reason);
    await jest.advanceTimersByTimeAsync(60_000);
    return result;
  }

  it('continues past 15 s while it makes progress', async () => {
    expect(await uploadForOneMinute(8_000)).toEqual({ photoKey: 'uploaded' });
  });

  it('times out without progress', async () => {
    expect(await uploadForOneMinute(0)).toMatchObject({ code: 'timeout' });
  });
});

describe('shareFile', () => {
  const options = { fileName: 'export.json', mimeType: 'application/json' };

  it('shares the download even if the access token had expired', async () => {
    const { api, dependencies, server } = await startClient();
    server.expireAccessTokens();

    await api.shareFile('/assignments', {
      ...options,
      params: { query: { date: '2027-01-07' } },
    });

    expect(server.requests.at(-1)?.query.get('date')).toBe('2027-01-07');
    expect(dependencies.sharing.sharedFiles).toMatchObject([
      { name: 'export.json' },
    ]);
  });

  it('throws the code of a refused download', async () => {
    const { api, server } = await startClient();
    server.setRoute('get', '/assignments', () => {
      throw new Refusal(403, 'forbidden', 'role "porter" is not allowed');
    });

    await expect(api.shareFile('/assignments', options)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it("does not share a captive portal's page", async () => {
    const { api, dependencies, server } = await startClient();
    server.injectFault({ type: 'captive_portal' });

    await expect(api.shareFile('/assignments', options)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
    expect(dependencies.sharing.sharedFiles).toEqual([]);
  });
});
