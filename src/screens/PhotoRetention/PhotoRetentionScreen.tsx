import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  CheckRow,
  ConfirmSheet,
  QueryBoundary,
  Screen,
  SectionTitle,
  SkeletonList,
  useToast,
} from '../../components';
import {
  usePhotoRetention,
  useUpdatePhotoRetention,
} from '../../services/companyQueries';
import type { RootScreenProps } from '../../types/navigation';

const DAYS_PER_YEAR = 365;
const PRESET_RETENTION_DAYS = [null, 730, 365, 180, 90, 30];

export function PhotoRetentionScreen({
  navigation,
}: RootScreenProps<'PhotoRetention'>): ReactElement {
  const { t } = useTranslation('setup');
  const { showToast, showErrorToast } = useToast();
  const retentionQuery = usePhotoRetention();
  const { mutate: updateRetention, isPending } = useUpdatePhotoRetention();
  const [selectedDays, setSelectedDays] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);

  function formatPeriod(dayCount: number): string {
    return dayCount % DAYS_PER_YEAR === 0
      ? t('retention.years', { count: dayCount / DAYS_PER_YEAR })
      : t('retention.days', { dayCount });
  }

  function saveRetention(retentionDays: number | null): void {
    updateRetention(
      { retentionDays },
      {
        onSuccess: () => showToast(t('retention.saved')),
        onError: showErrorToast,
        onSettled: () => setIsConfirming(false),
      },
    );
  }

  function selectRetention(retentionDays: number | null): void {
    if (retentionDays === retentionQuery.data?.retentionDays) {
      return;
    }
    if (retentionDays === null) {
      saveRetention(null);
    } else {
      setSelectedDays(retentionDays);
      setIsConfirming(true);
    }
  }

  return (
    <Screen title={t('rows.PhotoRetention.title')} onBack={navigation.goBack}>
      <SectionTitle title={t('retention.heading')} />
      <QueryBoundary
        query={retentionQuery}
        skeleton={<SkeletonList shape="row" />}
      >
        {({ retentionDays }) => (
          <Card dense>
            {[...new Set([...PRESET_RETENTION_DAYS, retentionDays])].map(
              days => (
                <CheckRow
                  key={days}
                  role="radio"
                  label={
                    days === null
                      ? t('retention.unlimited')
                      : t('retention.period', { period: formatPeriod(days) })
                  }
                  checked={days === retentionDays}
                  onChange={() => selectRetention(days)}
                />
              ),
            )}
          </Card>
        )}
      </QueryBoundary>
      <Banner message={t('retention.hint')} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('retention.confirmTitle', {
          period: formatPeriod(selectedDays),
        })}
        message={t('retention.confirmMessage', {
          period: formatPeriod(selectedDays),
        })}
        confirmLabel={t('retention.confirm')}
        destructive
        loading={isPending}
        onConfirm={() => saveRetention(selectedDays)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
