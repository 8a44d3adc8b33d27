import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DashboardProperty } from '../services/dashboardQueries';
import { useCurrentUser } from './useCurrentUser';

/** Returns an admin's Assign or Reassign action for a service that is unassigned or late. */
export function useStaffingAction({
  status,
  service,
}: Pick<DashboardProperty, 'status' | 'service'>): {
  label: string;
  onPress: () => void;
} | null {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  if (
    role !== 'admin' ||
    !service ||
    (status !== 'late' && status !== 'unassigned')
  ) {
    return null;
  }
  return {
    label: t(status === 'late' ? 'reassign' : 'assign'),
    onPress: () =>
      navigation.navigate('ScheduledService', {
        scheduledServiceId: service.id,
      }),
  };
}
