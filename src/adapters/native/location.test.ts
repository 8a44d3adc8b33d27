import { isLocationEnabled } from 'react-native-device-info';
import Geolocation from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 },
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);

function startFailingWatch() {
  const unsubscribe = location.watchFixes(jest.fn(), jest.fn());
  const reportError = geolocation.watchPosition.mock.lastCall?.[1];
  reportError?.({ code: 2, message: 'unavailable' });
  return unsubscribe;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('location.getCurrentFix', () => {
  it.each([
    { libraryCode: 1, isEnabled: true, expectedCode: 'permission_denied' },
    { libraryCode: 2, isEnabled: true, expectedCode: 'unavailable' },
    { libraryCode: 2, isEnabled: false, expectedCode: 'services_off' },
    { libraryCode: 3, isEnabled: true, expectedCode: 'timeout' },
  ])(
    'rejects with $expectedCode',
    async ({ libraryCode, isEnabled, expectedCode }) => {
      jest.mocked(isLocationEnabled).mockResolvedValue(isEnabled);
      geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
        onError?.({ code: libraryCode, message: 'failure' }),
      );

      await expect(
        location.getCurrentFix({ timeoutMs: 1000 }),
      ).rejects.toMatchObject({ code: expectedCode });
    },
  );
});

describe('location.watchFixes', () => {
  it('restarts the watch after an error', async () => {
    startFailingWatch();

    await jest.runAllTimersAsync();

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart after unsubscribing', async () => {
    const unsubscribe = startFailingWatch();

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('clears a watch id only once', () => {
    const unsubscribe = startFailingWatch();

    unsubscribe();

    expect(geolocation.clearWatch).toHaveBeenCalledTimes(1);
  });
});
