import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createFakeDependencies } from '../../../dev/adapters/createFakeDependencies';
import { createApiClient, readData } from '../../services/apiClient';
import type { UploadRequest } from '../httpTransport';
import { eventStream } from './eventStream';
import { fetchText, uploadFile } from './httpRequests';

// Installs React Native's own XMLHttpRequest, FormData and Response. Only the native module is simulated.
jest.requireActual('react-native/Libraries/Core/setUpXHR');

const networking = NativeModules.Networking;
let requestId = 0;

function emitNativeEvent(name: string, ...args: unknown[]): void {
  DeviceEventEmitter.emit(name, [requestId, ...args]);
}

beforeEach(() => {
  requestId += 1;
  networking.sendRequest.mockImplementation(
    (_request: unknown, onCreated: (id: number) => void) =>
      onCreated(requestId),
  );
});

describe('fetchText', () => {
  const PICKUPS_URL = 'https://api.nightround.test/pickups';

  /** Resolves once the native module has the request. */
  async function startRequest(init?: RequestInit) {
    const response = fetchText(new Request(PICKUPS_URL, init));
    await jest.advanceTimersByTimeAsync(0);
    return { response };
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
  afterEach(() => jest.useRealTimers());

  it('sends the method, headers and body', async () => {
    await startRequest({
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"id":"pickup-1"}',
    });

    expect(networking.sendRequest.mock.lastCall[0]).toMatchObject({
      method: 'POST',
      url: PICKUPS_URL,
      headers: { 'content-type': 'application/json' },
      data: { string: '{"id":"pickup-1"}' },
    });
  });

  it('sends no body for a request without one', async () => {
    await startRequest({ method: 'PUT' });

    expect(networking.sendRequest.mock.lastCall[0].data).not.toHaveProperty(
      'string',
    );
  });

  it('resolves while timers are suspended', async () => {
    const { response } = await startRequest();

    emitNativeEvent('didReceiveNetworkResponse', 201, {});
    emitNativeEvent('didReceiveNetworkData', '{"id":"pickup-1"}');
    emitNativeEvent('didCompleteNetworkResponse');

    expect(await (await response).json()).toEqual({ id: 'pickup-1' });
  }, 5_000);
});

describe("the API client with React Native's Request and Response", () => {
  const CLOCK_OUT_BODY = { clockOutAt: '2027-01-08T04:00:00.000Z' };

  /** Resolves once the native module has the request. */
  async function startClockOut() {
    const dependencies = createFakeDependencies();
    dependencies.http.fetch = fetchText;
    const api = createApiClient(dependencies, send => send('access-token'));
    const response = api.POST('/shifts/{id}/clock-out', {
      params: { path: { id: 'shift-1' } },
      body: CLOCK_OUT_BODY,
    });
    await jest.advanceTimersByTimeAsync(0);
    return { response };
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
  afterEach(() => jest.useRealTimers());

  it('sends the access token and the JSON body', async () => {
    await startClockOut();

    expect(networking.sendRequest.mock.lastCall[0]).toMatchObject({
      headers: {
        authorization: 'Bearer access-token',
        'content-type': 'application/json',
      },
      data: { string: JSON.stringify(CLOCK_OUT_BODY) },
    });
  });

  it('returns the parsed response body', async () => {
    const { response } = await startClockOut();

    emitNativeEvent('didReceiveNetworkResponse', 200, {});
    emitNativeEvent('didReceiveNetworkData', '{"id":"shift-1"}');
    emitNativeEvent('didCompleteNetworkResponse');

    expect(await readData(response)).toEqual({ id: 'shift-1' });
  });
});

describe('uploadFile', () => {
  function startUpload(overrides: Partial<UploadRequest> = {}) {
    return uploadFile({
      url: 'https://api.nightround.test/media',
      headers: {},
      file: {
        uri: 'file:///photo.jpg',
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      },
      ...overrides,
    });
  }

  it('sends the fields and the file as multipart parts', () => {
    void startUpload({ fields: { id: 'photo-1' } });

    expect(networking.sendRequest.mock.lastCall[0].data.formData).toMatchObject(
      [
        { fieldName: 'id', string: 'photo-1' },
        { fieldName: 'file', uri: 'file:///photo.jpg', type: 'image/jpeg' },
      ],
    );
  });

  it('reports progress', () => {
    const onProgress = jest.fn();
    void startUpload({ onProgress });

    emitNativeEvent('didSendNetworkData', 100, 400);

    expect(onProgress).toHaveBeenCalledWith({
      sentBytes: 100,
      totalBytes: 400,
    });
  });

  it('resolves with the status, headers and body of a refusal', async () => {
    const upload = startUpload();

    emitNativeEvent('didReceiveNetworkResponse', 429, { 'Retry-After': '30' });
    emitNativeEvent('didReceiveNetworkData', '{"code":"rate_limited"}');
    emitNativeEvent('didCompleteNetworkResponse');

    const response = await upload;
    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toBe('30');
    expect(await response.json()).toEqual({ code: 'rate_limited' });
  });

  it('rejects on a network failure', async () => {
    const upload = startUpload();

    emitNativeEvent('didCompleteNetworkResponse', 'connection lost');

    await expect(upload).rejects.toThrow('Network request failed');
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const upload = startUpload({ signal: controller.signal });

    controller.abort();

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('eventStream', () => {
  function openStream(status = 200) {
    const listeners = {
      onOpen: jest.fn(),
      onEvent: jest.fn(),
      onClose: jest.fn(),
    };
    const disconnect = eventStream.connect({
      url: 'https://api.nightround.test/events',
      accessToken: 'token',
      eventTypes: ['progress'],
      ...listeners,
    });
    emitNativeEvent('didReceiveNetworkResponse', status, {});
    return { ...listeners, disconnect };
  }

  it('requests an incremental response with the bearer token', () => {
    openStream();

    expect(networking.sendRequest.mock.lastCall[0]).toMatchObject({
      incrementalUpdates: true,
      headers: { authorization: 'Bearer token' },
    });
  });

  it('delivers an event that is split across chunks once', () => {
    const { onEvent } = openStream();

    emitNativeEvent('didReceiveNetworkIncrementalData', 'event: progress\nda');
    emitNativeEvent('didReceiveNetworkIncrementalData', 'ta: 1\n\n');
    emitNativeEvent('didReceiveNetworkIncrementalData', ': keep-alive\n\n');

    expect(onEvent.mock.calls).toEqual([[{ type: 'progress', data: '1' }]]);
  });

  it('reports the status of a refused connection once', () => {
    expect(openStream(401).onClose.mock.calls).toEqual([[401]]);
  });

  it('reports a stream that the server ended', () => {
    const { onClose } = openStream();

    emitNativeEvent('didCompleteNetworkResponse');

    expect(onClose.mock.calls).toEqual([[null]]);
  });

  it('does not report its own disconnection', () => {
    const { disconnect, onClose } = openStream();

    disconnect();

    expect(onClose).not.toHaveBeenCalled();
  });
});
