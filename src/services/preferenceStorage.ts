import type { KeyValueStorage } from '../adapters/keyValueStorage';
import {
  preferencesChanged,
  preferencesSchema,
} from '../redux/preferencesSlice';
import type { AppStore } from '../redux/store';
import { ignoreError } from './ignoreError';
import { parseJson } from './parseJson';

export const PREFERENCES_KEY = 'preferences:v1';

/** Loads the stored preferences into `store`, then saves each change. */
export async function restorePreferences(
  storage: KeyValueStorage,
  store: AppStore,
): Promise<void> {
  const json = await storage.getItem(PREFERENCES_KEY);
  store.dispatch(preferencesChanged(parseJson(json, preferencesSchema) ?? {}));

  let savedPreferences = store.getState().preferences;
  store.subscribe(() => {
    const { preferences } = store.getState();
    if (preferences !== savedPreferences) {
      savedPreferences = preferences;
      // With a full disk, the change still applies until the app restarts.
      storage
        .setItem(PREFERENCES_KEY, JSON.stringify(preferences))
        .catch(ignoreError);
    }
  });
}
