import type {
  LocationPrecision,
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/adapters/permissions';

/** Every permission starts as granted. */
export interface FakePermissions extends Permissions {
  /** The permissions for which the system prompt appeared, in order. */
  promptedNames: PermissionName[];
  openedSettings: ('app' | 'location')[];
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's answer to every later prompt. The default is `granted`. */
  setPromptResult(status: PermissionStatus): void;
  setLocationPrecision(precision: LocationPrecision): void;
  /** Returns null unless the location permission is granted. */
  getGrantedLocationPrecision(): LocationPrecision | null;
}

export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  const promptedNames: PermissionName[] = [];
  const openedSettings: FakePermissions['openedSettings'] = [];
  let promptResult: PermissionStatus = 'granted';
  let locationPrecision: LocationPrecision = 'precise';

  return {
    promptedNames,
    openedSettings,
    getStatus: async name => statuses[name],
    async requestPermission(name) {
      if (statuses[name] === 'undetermined' || statuses[name] === 'denied') {
        promptedNames.push(name);
        statuses[name] = promptResult;
      }
      return statuses[name];
    },
    getLocationPrecision: async () => locationPrecision,
    async openAppSettings() {
      openedSettings.push('app');
    },
    async openLocationSettings() {
      openedSettings.push('location');
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(status) {
      promptResult = status;
    },
    setLocationPrecision(precision) {
      locationPrecision = precision;
    },
    getGrantedLocationPrecision: () =>
      statuses.location === 'granted' ? locationPrecision : null,
  };
}
