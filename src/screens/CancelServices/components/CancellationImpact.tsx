import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, IconLabel, Row, Stat } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { CancellationPreview } from '../../../services/scheduleQueries';

const COUNT_NAMES = ['propertyCount', 'serviceCount', 'porterCount'] as const;

export function CancellationImpact({
  preview,
}: {
  preview: CancellationPreview;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatNumber } = useFormatters();
  if (preview.serviceCount === 0) {
    return (
      <Banner
        message={t(
          preview.restorableCount > 0
            ? 'cancel.alreadyCancelled'
            : 'cancel.nothing',
        )}
      />
    );
  }
  return (
    <Card>
      <Row>
        {COUNT_NAMES.map(name => (
          <Stat
            key={name}
            value={formatNumber(preview[name])}
            label={t(`cancel.${name}`, { count: preview[name] })}
          />
        ))}
      </Row>
      {preview.openShiftCount > 0 && (
        <IconLabel
          icon="walk"
          color="warning"
          label={t('cancel.openShifts', { count: preview.openShiftCount })}
        />
      )}
      <IconLabel icon="notifications-outline" label={t('cancel.notified')} />
      <IconLabel icon="stats-chart-outline" label={t('cancel.excluded')} />
    </Card>
  );
}
