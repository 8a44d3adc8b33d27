import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  Icon,
  ListRow,
  PickupProgressBar,
  Row,
  Touchable,
} from '../../../components';
import { ReportPdfButton } from '../../../components/ReportPdfButton';
import { UnitCountsText } from '../../../components/UnitCountsText';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { NightlyReport } from '../../../services/reportQueries';
import { styles } from '../styles';
import { DeliveryChip } from './Deliveries';

interface ReportCardProps {
  report: NightlyReport;
  showsProperty: boolean;
  onPress: () => void;
}

export function ReportCard({
  report,
  showsProperty,
  onPress,
}: ReportCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent, formatServiceDate } = useFormatters();
  const { deliveries, revision, isServiced, issueCount } = report;
  const date = formatServiceDate(report.serviceDate, 'medium');
  const result = isServiced
    ? t('complete', { percent: formatPercent(report.completionPct, 1) })
    : t('notServiced');
  const issues =
    issueCount > 0 ? t('issues', { count: issueCount }) : t('noIssues');
  return (
    <Card style={styles.card}>
      <Row>
        <ListRow
          style={styles.fill}
          titleVariant="heading"
          title={
            showsProperty
              ? `${report.propertyName} · ${formatServiceDate(report.serviceDate, 'short')}`
              : date
          }
          subtitle={`${result} · ${issues}`}
          subtitleColor={isServiced ? 'textMuted' : 'error'}
          trailing={null}
          onPress={onPress}
        />
        <ReportPdfButton key={report.id} report={report} />
      </Row>
      <PickupProgressBar counts={report} />
      <UnitCountsText counts={report} />
      {(deliveries !== null || revision > 1) && (
        <Touchable style={styles.statusRow} onPress={onPress}>
          <Row wrap gap={spacing.sm} style={styles.fill}>
            {deliveries && <DeliveryChip deliveries={deliveries} />}
            {revision > 1 && (
              <Chip icon="create" color="warning" label={t('corrected')} />
            )}
          </Row>
          <Icon name="chevron-forward" size={20} color="textMuted" />
        </Touchable>
      )}
    </Card>
  );
}
