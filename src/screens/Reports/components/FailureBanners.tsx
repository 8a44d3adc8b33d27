import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useToast } from '../../../components';
import { useFormatters } from '../../../i18n';
import {
  useReportFailures,
  useRetryReportFailure,
} from '../../../services/reportQueries';

export function FailureBanners({
  propertyId,
}: {
  propertyId: string | undefined;
}): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatServiceDate } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const failures = useReportFailures(propertyId).data?.items ?? [];
  const retry = useRetryReportFailure();
  return (
    <>
      {failures.map(({ id, propertyName, serviceDate, willRetry }) => (
        <Banner
          key={id}
          tone={willRetry ? 'warning' : 'error'}
          title={`${propertyName} · ${formatServiceDate(serviceDate, 'medium')}`}
          message={t(willRetry ? 'failure.willRetry' : 'failure.stopped')}
          action={{
            label: t('common:actions.retry'),
            onPress: () =>
              retry.mutate(id, {
                onSuccess: () => showToast(t('failure.restarted')),
                onError: showErrorToast,
              }),
          }}
        />
      ))}
    </>
  );
}
