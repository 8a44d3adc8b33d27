import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRow,
  Divider,
  IconCircle,
  ListRow,
  PickupProgressBar,
  Row,
  Screen,
  Stat,
} from '../../components';
import { countDoneUnits } from '../../domain';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { UploadStatusBanner } from './components/UploadStatusBanner';

export function ShiftSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'ShiftSummary'>): ReactElement {
  const { propertyName, timezone, clockInAt, clockOutAt, counts } =
    route.params;
  const { t } = useTranslation(['routeRun', 'porterHome', 'common']);
  const { formatNumber, formatDuration, formatTime } = useFormatters();
  const doneCount = countDoneUnits(counts);
  const pendingCount = counts.unitCount - doneCount;
  const isComplete = pendingCount === 0;
  return (
    <Screen
      overline={propertyName}
      title={t('summary.title')}
      footer={
        <Button
          size="large"
          label={t('common:actions.done')}
          onPress={navigation.goBack}
        />
      }
    >
      <UploadStatusBanner onOpenSync={() => navigation.navigate('Sync')} />
      <Card>
        <ListRow
          leading={
            <IconCircle
              variant="tinted"
              icon={isComplete ? 'checkmark-done' : 'home'}
              color={isComplete ? 'success' : 'primary'}
            />
          }
          titleVariant="title"
          title={t('porterHome:progress', {
            doneCount,
            unitCount: counts.unitCount,
          })}
          subtitle={
            isComplete
              ? t('summary.complete')
              : t('clockOut.pendingTitle', { count: pendingCount })
          }
        />
        <PickupProgressBar counts={counts} />
        <Row>
          <Stat
            color="success"
            value={formatNumber(counts.collectedCount)}
            label={t('common:pickupStatus.collected')}
          />
          <Stat
            color="noBin"
            value={formatNumber(counts.noBinCount)}
            label={t('common:pickupStatus.no_bin')}
          />
          <Stat
            color="skipped"
            value={formatNumber(counts.skippedCount)}
            label={t('common:pickupStatus.skipped')}
          />
        </Row>
      </Card>
      <Card dense>
        <DetailRow
          icon="log-in-outline"
          label={t('summary.clockIn')}
          value={formatTime(clockInAt, timezone)}
        />
        <DetailRow
          icon="log-out-outline"
          label={t('summary.clockOut')}
          value={formatTime(clockOutAt, timezone)}
        />
        <Divider />
        <DetailRow
          icon="time-outline"
          label={t('summary.duration')}
          valueColor="primary"
          value={formatDuration(Date.parse(clockOutAt) - Date.parse(clockInAt))}
        />
      </Card>
    </Screen>
  );
}
