import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { CsvExportButton } from '../../../components/CsvExportButton';
import type { DateRange } from '../../../domain';
import { useFormatters } from '../../../i18n';
import {
  useShareAnalyticsCsv,
  type AnalyticsFilter,
} from '../../../services/analyticsQueries';

const EXPORTS = [
  { groupBy: 'date', icon: 'calendar-outline' },
  { groupBy: 'property', icon: 'business-outline' },
  { groupBy: 'porter', icon: 'people-outline' },
  { groupBy: 'region', icon: 'map-outline' },
] as const;

interface AnalyticsExportButtonProps {
  filter: AnalyticsFilter;
  range: DateRange;
}

export function AnalyticsExportButton({
  filter,
  range: { startDate, endDate },
}: AnalyticsExportButtonProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  const { showErrorToast } = useToast();
  const shareCsv = useShareAnalyticsCsv();
  return (
    <CsvExportButton
      subtitle={formatDateRange(startDate, endDate)}
      isExporting={shareCsv.isPending}
      actions={EXPORTS.map(({ groupBy, icon }) => ({
        icon,
        label: t(`export.${groupBy}`),
        onPress: () =>
          shareCsv.mutate(
            { ...filter, startDate, endDate, groupBy },
            { onError: showErrorToast },
          ),
      }))}
    />
  );
}
