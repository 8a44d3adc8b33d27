import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../adapters/DependenciesProvider';
import type { PermissionName, PermissionStatus } from '../adapters/permissions';

export interface Permission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the settings when the permission is blocked. */
  requestAccess: () => Promise<void>;
}

/** Returns a status that all screens share. It is checked again on each return to the app. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = ['permissions', name];
  const { data: status = null } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(name),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  async function requestAccess(): Promise<void> {
    if (status === 'blocked') {
      await permissions.openAppSettings();
    } else {
      queryClient.setQueryData(
        queryKey,
        await permissions.requestPermission(name),
      );
    }
  }

  return { status, requestAccess };
}
