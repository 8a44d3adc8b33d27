import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { CsvExportButton } from '../../../components/CsvExportButton';
import type { DateRange } from '../../../domain';
import { useFormatters } from '../../../i18n';
import { useShareHoursCsv } from '../../../services/hoursQueries';

const EXPORTS = [
  { groupBy: 'porter', icon: 'people-outline' },
  { groupBy: 'shift', icon: 'list-outline' },
] as const;

export function HoursExportButton({ week }: { week: DateRange }): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  const { showErrorToast } = useToast();
  const shareCsv = useShareHoursCsv();
  return (
    <CsvExportButton
      subtitle={formatDateRange(week.startDate, week.endDate)}
      isExporting={shareCsv.isPending}
      actions={EXPORTS.map(({ groupBy, icon }) => ({
        icon,
        label: t(`hours.export.${groupBy}.label`),
        description: t(`hours.export.${groupBy}.description`),
        onPress: () =>
          shareCsv.mutate(
            { date: week.startDate, groupBy },
            { onError: showErrorToast },
          ),
      }))}
    />
  );
}
