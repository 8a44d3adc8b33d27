import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../adapters/DependenciesProvider';
import type { PermissionStatus } from '../adapters/permissions';
import { useAppSelector } from '../redux/hooks';
import { usePermission } from './usePermission';

export type LocationProblem =
  Exclude<PermissionStatus, 'granted'> | 'approximate' | 'services_off';

export interface LocationAccess {
  /** What the porter must change to get a precise fix. */
  problem: LocationProblem | null;
  /** Blocks route work. The other problems only cause flagged pickups. */
  isPermissionMissing: boolean;
  /** Shows the system prompt or the settings page that resolves `problem`. */
  resolveProblem: () => Promise<void>;
}

export function useLocationAccess(): LocationAccess {
  const { permissions } = useDependencies();
  const { status, requestAccess } = usePermission('location');
  const areServicesOff = useAppSelector(
    state => state.location.errorCode === 'services_off',
  );
  const { data: precision } = useQuery({
    queryKey: ['permissions', 'locationPrecision'],
    queryFn: permissions.getLocationPrecision,
    enabled: status === 'granted',
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  if (status !== 'granted') {
    return {
      problem: status,
      isPermissionMissing: status !== null,
      resolveProblem: requestAccess,
    };
  }
  if (areServicesOff) {
    return {
      problem: 'services_off',
      isPermissionMissing: false,
      resolveProblem: permissions.openLocationSettings,
    };
  }
  return {
    problem: precision === 'approximate' ? 'approximate' : null,
    isPermissionMissing: false,
    resolveProblem: permissions.openAppSettings,
  };
}
