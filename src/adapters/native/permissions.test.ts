import {
  check,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      ACCESS_FINE_LOCATION: 'fine',
      ACCESS_COARSE_LOCATION: 'coarse',
      CAMERA: 'camera',
    },
  },
  check: jest.fn(),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

type StatusQuery = (permissions: never) => Promise<Record<string, string>>;
const checkMock = jest.mocked<StatusQuery>(checkMultiple);
const requestMock = jest.mocked<StatusQuery>(requestMultiple);

describe('permissions on Android', () => {
  it('reports a permission that was never requested as undetermined', async () => {
    checkMock.mockResolvedValue({ fine: 'denied', coarse: 'denied' });

    expect(await permissions.getStatus('location')).toBe('undetermined');
  });

  it('reports coarse location alone as granted', async () => {
    checkMock.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

    expect(await permissions.getStatus('location')).toBe('granted');
  });

  it('reports approximate precision without fine location', async () => {
    jest.mocked(check).mockResolvedValue('denied');

    expect(await permissions.getLocationPrecision()).toBe('approximate');
  });

  it('remembers a blocked request, which a check reports as denied', async () => {
    requestMock.mockResolvedValue({ camera: 'blocked' });
    checkMock.mockResolvedValue({ camera: 'denied' });

    await permissions.requestPermission('camera');

    expect(await permissions.getStatus('camera')).toBe('blocked');
  });

  it('reports a blocked permission as granted after it is allowed in settings', async () => {
    requestMock.mockResolvedValue({ camera: 'blocked' });
    await permissions.requestPermission('camera');

    checkMock.mockResolvedValue({ camera: 'granted' });

    expect(await permissions.getStatus('camera')).toBe('granted');
  });
});
