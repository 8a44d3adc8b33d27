import {
  getBrand,
  getBuildNumber,
  getModel,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../deviceInfo';

export const deviceInfo: DeviceInfo = {
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  deviceModel: `${getBrand()} ${getModel()}`.replace(/[^ -~]/g, '').trim(),
};
