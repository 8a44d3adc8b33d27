import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, StatCard } from '../../../components';
import { LATE_START_THRESHOLD_MINUTES } from '../../../domain';
import { useFormatters } from '../../../i18n';
import type { ComplianceSummary } from '../../../services/complianceQueries';
import type { Schemas } from '../../../types/api';

const MS_PER_MINUTE = 60_000;

export function ServiceFigures({
  summary,
}: {
  summary: ComplianceSummary;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDuration, formatPercent } = useFormatters();
  const { servicedDates, onTimeStarts, photoCoverage } = summary;
  const { medianMinutes, unacknowledgedCount } = summary.acknowledgement;

  function formatRatio({ count, totalCount }: Schemas['Ratio']): string {
    return t('compliance.ratio', { partCount: count, totalCount });
  }

  return (
    <>
      <Row>
        <StatCard
          label={t('compliance.servicedDates')}
          value={formatRatio(servicedDates)}
          color={
            servicedDates.count < servicedDates.totalCount
              ? 'warning'
              : undefined
          }
          detail={t('compliance.servicedDatesDetail')}
        />
        <StatCard
          label={t('compliance.onTimeStarts')}
          value={formatPercent(onTimeStarts.pct, 1)}
          detail={t('compliance.onTimeStartsDetail', {
            ratio: formatRatio(onTimeStarts),
            minutes: LATE_START_THRESHOLD_MINUTES,
          })}
        />
      </Row>
      <Row>
        <StatCard
          label={t('compliance.photoCoverage')}
          value={formatPercent(photoCoverage.pct, 1)}
          detail={t('compliance.photoCoverageDetail', {
            ratio: formatRatio(photoCoverage),
          })}
        />
        <StatCard
          label={t('compliance.acknowledgement')}
          value={formatDuration(
            medianMinutes === null ? null : medianMinutes * MS_PER_MINUTE,
          )}
          detail={t('compliance.acknowledgementDetail', {
            unacknowledgedCount,
          })}
        />
      </Row>
    </>
  );
}
