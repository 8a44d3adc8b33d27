import type { AppStateMonitor } from './appState';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { CameraView } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DeviceInfo } from './deviceInfo';
import type { DeviceLocale } from './deviceLocale';
import type { EventStream } from './eventStream';
import type { FilePicker } from './filePicker';
import type { Haptics } from './haptics';
import type { HttpTransport } from './httpTransport';
import type { IdGenerator } from './idGenerator';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocalNotifications } from './localNotifications';
import type { LocationProvider } from './location';
import type { MapDirections } from './mapDirections';
import type { Maps } from './mapView';
import type { Permissions } from './permissions';
import type { PhotoFiles } from './photoFiles';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';

/**
 * Everything that the app takes from the device. The entry point builds it once.
 * No adapter method uses `this`, so each can be passed as a callback.
 */
export interface AppDependencies {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appState: AppStateMonitor;
  backgroundScheduler: BackgroundScheduler;
  CameraView: CameraView;
  clock: Clock;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  deviceLocale: DeviceLocale;
  eventStream: EventStream;
  filePicker: FilePicker;
  haptics: Haptics;
  http: HttpTransport;
  idGenerator: IdGenerator;
  keepAwake: KeepAwake;
  location: LocationProvider;
  mapDirections: MapDirections;
  maps: Maps;
  notifications: LocalNotifications;
  permissions: Permissions;
  photoFiles: PhotoFiles;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
}
