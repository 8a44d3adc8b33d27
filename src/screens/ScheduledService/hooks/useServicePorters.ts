import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import {
  useSetServicePorters,
  type ScheduledServiceDetail,
} from '../../../services/scheduleQueries';

interface ServicePorters {
  assignedIds: string[];
  isSaving: boolean;
  savePorters: (porterIds: string[]) => void;
  describeWorkload: (porterId: string) => string;
}

export function useServicePorters({
  id,
  porters,
  otherServiceCounts,
}: ScheduledServiceDetail): ServicePorters {
  const { t } = useTranslation('schedule');
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending } = useSetServicePorters(id);
  return {
    assignedIds: porters
      .filter(porter => porter.isAssigned)
      .map(porter => porter.id),
    isSaving: isPending,
    savePorters: porterIds =>
      mutate(porterIds, {
        onSuccess: () => showToast(t('service.portersSaved')),
        onError: showErrorToast,
      }),
    describeWorkload(porterId) {
      const count = otherServiceCounts[porterId];
      return count
        ? t('service.otherRoutes', { count })
        : t('service.noOtherRoutes');
    },
  };
}
