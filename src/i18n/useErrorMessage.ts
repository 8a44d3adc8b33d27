import { useCallback } from 'react';

import { resources } from './resources';
import { useLanguage } from './useLanguage';

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}

/** Returns a function that maps `error.code` to its wording in the `errors` namespace. */
export function useErrorMessage(): (error: unknown) => string {
  const { errors } = resources[useLanguage()];
  return useCallback(
    error => {
      const errorCode = getErrorCode(error);
      const entry = Object.entries(errors).find(([code]) => code === errorCode);
      return entry?.[1] ?? errors.unknown;
    },
    [errors],
  );
}
