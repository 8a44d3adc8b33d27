import { API_URL } from '@env';
import { NativeModules } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { AppDependencies } from '../appDependencies';
import { appState } from './appState';
import { backgroundScheduler } from './backgroundScheduler';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { deviceInfo } from './deviceInfo';
import { downloadFile } from './downloadFile';
import { eventStream } from './eventStream';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { fetchText, uploadFile } from './httpRequests';
import { idGenerator } from './idGenerator';
import { keepAwake } from './keepAwake';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { mapDirections } from './mapDirections';
import { maps } from './maps';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { resolveApiUrl } from './resolveApiUrl';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The database holds unsent work. Renaming it would lose that work on update. */
const DATABASE_NAME = 'nightround';

/** Call it once, while the bundle loads. */
export function createNativeDependencies(): AppDependencies {
  const apiUrl = resolveApiUrl(
    API_URL,
    NativeModules.SourceCode.getConstants().scriptURL,
  );
  return {
    apiUrl,
    appState,
    backgroundScheduler,
    CameraView,
    clock: { getCurrentTime: () => new Date() },
    connectivity: createConnectivity(apiUrl),
    deviceInfo,
    deviceLocale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      getTimeZone,
    },
    eventStream,
    filePicker,
    haptics,
    http: { fetch: fetchText, uploadFile, downloadFile },
    idGenerator,
    keepAwake,
    location,
    mapDirections,
    maps,
    notifications: createLocalNotifications(),
    permissions,
    photoFiles,
    secureStorage,
    sharing,
    storage: createKeyValueStorage(DATABASE_NAME),
  };
}
