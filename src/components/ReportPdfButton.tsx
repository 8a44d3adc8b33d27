import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportSharing } from '../hooks/useReportSharing';
import { useFormatters } from '../i18n';
import type { Schemas } from '../types/api';
import { Button } from './Button';

export function ReportPdfButton({
  report,
}: {
  report: Schemas['NightlyReport'];
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatServiceDate } = useFormatters();
  const { shareReport, isSharing } = useReportSharing(report);
  return (
    <Button
      size="small"
      variant="secondary"
      icon="download-outline"
      label={t('pdf')}
      accessibilityLabel={t('pdfLabel', {
        property: report.propertyName,
        date: formatServiceDate(report.serviceDate, 'medium'),
      })}
      loading={isSharing}
      onPress={shareReport}
    />
  );
}
