import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../i18n';
import {
  useShareReportPdf,
  type NightlyReport,
} from '../services/reportQueries';
import { Button } from './Button';
import { useToast } from './overlays/ToastProvider';

/** Downloads the PDF and opens the share sheet, which can view, print, save and send it. */
export function ReportPdfButton({
  report,
}: {
  report: NightlyReport;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatServiceDate } = useFormatters();
  const { showErrorToast } = useToast();
  const sharePdf = useShareReportPdf();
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
      loading={sharePdf.isPending}
      onPress={() => sharePdf.mutate(report, { onError: showErrorToast })}
    />
  );
}
