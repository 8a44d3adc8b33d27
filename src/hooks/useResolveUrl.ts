import { useCallback } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';

/** Returns a function that makes a photo or logo URL of the API absolute. It leaves a local file's URI as it is. */
export function useResolveUrl(): (url: string) => string {
  const { apiUrl } = useDependencies();
  return useCallback(
    url => (url.startsWith('/') ? apiUrl + url : url),
    [apiUrl],
  );
}
