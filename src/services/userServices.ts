import type { QueryClient } from '@tanstack/react-query';

import type { AppDependencies } from '../adapters/appDependencies';
import type { AppStore } from '../redux/store';
import type { SyncEngine } from '../sync/syncEngine';
import { createApiClient, type ApiClient } from './apiClient';
import { createPushReceiver, type PushReceiver } from './pushReceiver';
import { createQueryClient } from './queryClient';
import { createQueryPersister } from './queryPersister';
import type { TokenManager } from './session/tokenManager';
import { startSyncService } from './syncService';

/** Everything that belongs to one session. The next session gets new instances, so nothing passes between users. */
export interface UserServices {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  pushReceiver: PushReceiver;
  getAccessToken(): Promise<string>;
  /** Ends all network and disk activity, and deletes nothing from disk. */
  stop(): Promise<void>;
}

interface UserServicesOptions {
  dependencies: AppDependencies;
  store: AppStore;
  userId: string;
  tokenManager: TokenManager;
}

/** Resolves when the user's stored data is loaded. It needs no network. */
export async function loadUserServices({
  dependencies,
  store,
  userId,
  tokenManager,
}: UserServicesOptions): Promise<UserServices> {
  const api = createApiClient(dependencies, tokenManager.authorizeRequest);
  const queryClient = createQueryClient();
  const queryPersister = createQueryPersister(
    dependencies.storage,
    queryClient,
    userId,
  );
  await queryPersister.start();
  const syncEngine = await startSyncService({
    dependencies,
    userId,
    api,
    store,
    queryClient,
  });
  const pushReceiver = createPushReceiver(dependencies, api);

  return {
    userId,
    api,
    queryClient,
    syncEngine,
    pushReceiver,
    getAccessToken: tokenManager.getAccessToken,
    async stop() {
      syncEngine.stop();
      pushReceiver.stop();
      tokenManager.close();
      await queryPersister.stop();
      queryClient.clear();
    },
  };
}
