import type { ReactElement } from 'react';

import { Card, ListRow } from '../../../components';
import { useFormatters } from '../../../i18n';
import { useScheduledService } from '../../../services/scheduleQueries';

export function ServiceSummary({
  serviceId,
}: {
  serviceId: string;
}): ReactElement | null {
  const { formatServiceDate } = useFormatters();
  const { data: service } = useScheduledService(serviceId);
  if (!service) {
    return null;
  }
  return (
    <Card dense>
      <ListRow
        icon="business"
        iconColor="primary"
        title={service.property.name}
        subtitle={`${service.route.name} · ${formatServiceDate(service.serviceDate, 'medium')}`}
      />
    </Card>
  );
}
