import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  IconLabel,
  ListRow,
  useToast,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import {
  useResendReport,
  type NightlyReport,
  type ReportDelivery,
} from '../../../services/reportQueries';

const STATUS_APPEARANCE = {
  failed: { icon: 'alert-circle', color: 'error' },
  pending: { icon: 'paper-plane', color: 'noBin' },
  sent: { icon: 'checkmark-circle', color: 'success' },
  not_sent: { icon: 'mail-outline', color: 'warning' },
} as const;

/** A report has the first of these statuses that any of its deliveries has. */
const STATUS_PRECEDENCE = ['failed', 'pending', 'sent'] as const;

export function DeliveryChip({
  deliveries,
}: {
  deliveries: ReportDelivery[];
}): ReactElement {
  const { t } = useTranslation('reports');
  const status =
    STATUS_PRECEDENCE.find(candidate =>
      deliveries.some(delivery => delivery.status === candidate),
    ) ?? 'not_sent';
  return (
    <Chip
      {...STATUS_APPEARANCE[status]}
      label={t(
        deliveries.length > 0
          ? `delivery.statuses.${status}`
          : 'delivery.noManager',
      )}
    />
  );
}

export function DeliveryRow({
  report,
  delivery,
}: {
  report: NightlyReport;
  delivery: ReportDelivery;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const { showToast, showErrorToast } = useToast();
  const resend = useResendReport(report.id);
  const { managerId, managerName: name, status, acceptedAt } = delivery;
  const actionLabel = t(
    status === 'not_sent' ? 'delivery.send' : 'delivery.resend',
  );
  return (
    <View>
      <ListRow
        title={name}
        subtitle={delivery.managerEmail}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}, ${name}`}
            loading={resend.isPending}
            onPress={() =>
              resend.mutate(managerId, {
                onSuccess: () => showToast(t('delivery.queued', { name })),
                onError: showErrorToast,
              })
            }
          />
        }
      />
      <IconLabel
        {...STATUS_APPEARANCE[status]}
        label={
          acceptedAt
            ? t('delivery.sentAt', {
                time: formatDateTime(acceptedAt, report.timezone),
              })
            : t(`delivery.statuses.${status}`)
        }
      />
    </View>
  );
}
