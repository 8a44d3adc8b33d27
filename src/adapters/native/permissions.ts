import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;
const isIos = Platform.OS === 'ios';

const SYSTEM_PERMISSIONS: Record<'location' | 'camera', Permission[]> = {
  // Android requires both in one request, and grants only the coarse one for "Approximate".
  location: isIos
    ? [IOS.LOCATION_WHEN_IN_USE]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  camera: isIos ? [IOS.CAMERA] : [ANDROID.CAMERA],
};

/** A check on Android cannot tell a refusal from "not asked yet", so refusals are remembered. */
const refusals = new Map<PermissionName, PermissionStatus>();

function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const status = combineStatuses(
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name])),
  );
  return status === 'denied' ? (refusals.get(name) ?? 'undetermined') : status;
}

async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = combineStatuses(
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name])),
  );
  if (status !== 'granted') {
    refusals.set(name, status);
  }
  return status;
}

async function isLocationPrecise(): Promise<boolean> {
  if (!isIos) {
    return (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
  }
  // checkLocationAccuracy rejects unless the permission is granted.
  return (
    (await getStatus('location')) === 'granted' &&
    (await checkLocationAccuracy()) === 'full'
  );
}

export const permissions: Permissions = {
  getStatus,
  requestPermission,
  getLocationPrecision: async () =>
    (await isLocationPrecise()) ? 'precise' : 'approximate',
  openAppSettings: () => openSettings(),
  openLocationSettings: () =>
    isIos
      ? openSettings()
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
