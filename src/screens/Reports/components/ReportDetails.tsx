import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, SectionTitle } from '../../../components';
import { ReportPdfButton } from '../../../components/ReportPdfButton';
import { useFormatters } from '../../../i18n';
import type { NightlyReport } from '../../../services/reportQueries';
import { DeliveryRow } from './Deliveries';

interface ReportDetailsProps {
  report: NightlyReport;
  onClose: () => void;
}

export function ReportDetails({
  report,
  onClose,
}: ReportDetailsProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { propertyId, deliveries } = report;

  function openServiceDate(): void {
    onClose();
    navigation.navigate('PropertyOverview', {
      propertyId,
      date: report.serviceDate,
    });
  }

  return (
    <>
      <ListRow
        icon="document-text"
        iconColor="primary"
        title={t(report.revision > 1 ? 'correctedReport' : 'report')}
        subtitle={formatDateTime(report.generatedAt, report.timezone)}
        trailing={<ReportPdfButton report={report} />}
      />
      {report.earlierRevisions.map(({ id, revision }) => (
        <ListRow
          key={id}
          icon="document-outline"
          iconColor="textMuted"
          title={revision > 1 ? t('revision', { revision }) : t('original')}
          subtitle={t('superseded')}
          trailing={<ReportPdfButton report={{ ...report, id, revision }} />}
        />
      ))}
      <ListRow
        icon="images"
        iconColor="accent"
        title={t('openNight')}
        subtitle={t('openNightDetail')}
        onPress={openServiceDate}
      />
      {deliveries && <SectionTitle title={t('delivery.title')} />}
      {deliveries?.length === 0 && (
        <Banner tone="warning" message={t('delivery.noManagerHint')} />
      )}
      {deliveries?.map(delivery => (
        <DeliveryRow
          key={delivery.managerId}
          report={report}
          delivery={delivery}
        />
      ))}
    </>
  );
}
