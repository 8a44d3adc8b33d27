import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stat } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { Dashboard } from '../../../services/dashboardQueries';

export function DashboardTotals({
  totals,
}: {
  totals: Dashboard['totals'] | undefined;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatNumber, formatPercent } = useFormatters();
  const {
    completionPct = null,
    activePorterCount = null,
    attentionCount = null,
  } = totals ?? {};
  return (
    <Row>
      <Stat
        value={formatPercent(completionPct, 0)}
        label={t('totals.complete')}
      />
      <Stat
        value={formatNumber(activePorterCount)}
        label={t('totals.porters', { count: activePorterCount ?? 0 })}
      />
      <Stat
        value={formatNumber(attentionCount)}
        label={t('totals.attention', { count: attentionCount ?? 0 })}
        color={attentionCount ? 'error' : undefined}
      />
    </Row>
  );
}
