import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Row, StatCard } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { PorterHours } from '../../../services/hoursQueries';
import { styles } from '../styles';

export function HoursSummary({
  porters,
}: {
  porters: PorterHours[];
}): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDuration, formatNumber } = useFormatters();
  const sumField = (
    field: 'durationMs' | 'shiftCount' | 'autoClosedCount',
  ): number => porters.reduce((sum, porter) => sum + porter[field], 0);
  const autoClosedCount = sumField('autoClosedCount');
  return (
    <>
      <Row>
        <StatCard
          label={t('hours.totalHours')}
          value={formatDuration(sumField('durationMs'))}
          style={styles.durationCard}
        />
        <StatCard
          label={t('hours.totalShifts')}
          value={formatNumber(sumField('shiftCount'))}
        />
      </Row>
      {autoClosedCount > 0 && (
        <Banner
          tone="warning"
          message={t('hours.autoClosedNotice', { count: autoClosedCount })}
        />
      )}
    </>
  );
}
