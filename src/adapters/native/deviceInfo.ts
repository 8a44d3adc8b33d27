import {
  getBrand,
  getBuildNumber,
  getModel,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../deviceInfo';
import { idGenerator } from './idGenerator';
import { createKeyValueStorage } from './keyValueStorage';

const INSTALLATION_ID_KEY = 'installationId';
const deviceStorage = createKeyValueStorage('device');
// Generated once, so that concurrent first calls store the same id.
const newInstallationId = idGenerator.generateId();

export const deviceInfo: DeviceInfo = {
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  deviceModel: `${getBrand()} ${getModel()}`.replace(/[^ -~]/g, '').trim(),
  async getInstallationId() {
    const storedId = await deviceStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId !== null) {
      return storedId;
    }
    await deviceStorage.setItem(INSTALLATION_ID_KEY, newInstallationId);
    return newInstallationId;
  },
};
