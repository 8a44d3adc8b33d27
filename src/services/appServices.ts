import type { i18n as I18n } from 'i18next';

import type { AppDependencies } from '../adapters/appDependencies';
import { createAppStore, type AppStore } from '../redux/store';
import { createPublicClient, type JsonClient } from './apiClient';
import { createAppI18n } from './language';
import { restorePreferences } from './preferenceStorage';
import { connectQueryManagers } from './queryClient';
import { createAuthService, type AuthService } from './session/authService';

/** The services that live as long as the process. They run without React. */
export interface AppServices {
  store: AppStore;
  i18n: I18n;
  auth: AuthService;
  /** The client for routes that need no session. */
  publicApi: JsonClient;
  /** Loads the preferences and the session from disk. It runs once, unless it fails. */
  restoreState(): Promise<void>;
}

function createAppServices(dependencies: AppDependencies): AppServices {
  const store = createAppStore();
  const publicApi = createPublicClient(dependencies);
  const auth = createAuthService(dependencies, store, publicApi);
  let restoration: Promise<void> | null = null;

  connectQueryManagers(dependencies);
  dependencies.connectivity.subscribe(auth.sendPendingLogouts);
  dependencies.appState.subscribe(auth.sendPendingLogouts);

  return {
    store,
    i18n: createAppI18n(dependencies, store),
    auth,
    publicApi,
    restoreState() {
      restoration ??= restorePreferences(dependencies.storage, store)
        .then(auth.restoreSession)
        .catch((error: unknown) => {
          restoration = null;
          throw error;
        });
      return restoration;
    },
  };
}

const servicesByDependencies = new WeakMap<AppDependencies, AppServices>();

/** Returns one instance for each `dependencies`, so that the app and a background task share one queue worker. */
export function getAppServices(dependencies: AppDependencies): AppServices {
  const services =
    servicesByDependencies.get(dependencies) ?? createAppServices(dependencies);
  servicesByDependencies.set(dependencies, services);
  return services;
}
