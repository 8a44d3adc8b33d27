import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../../components';
import { ReportPdfButton } from '../../../components/ReportPdfButton';
import { useReports } from '../../../services/reportQueries';

interface ReportLinkProps {
  propertyId: string;
  date: string;
}

/** Offers the PDF of a date that has a report. */
export function ReportLink({
  propertyId,
  date,
}: ReportLinkProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const report = useReports({ propertyId, date }).data?.pages[0]?.items[0];
  if (!report) {
    return null;
  }
  return (
    <Card dense>
      <ListRow
        icon="document-text"
        iconColor="primary"
        title={t('report')}
        trailing={<ReportPdfButton report={report} />}
      />
    </Card>
  );
}
