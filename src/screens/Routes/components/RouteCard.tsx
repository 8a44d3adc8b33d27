import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  IconCircle,
  IconLabel,
  ListRow,
} from '../../../components';
import { formatShortName } from '../../../domain';
import { useBuildingSummary } from '../../../hooks/useBuildingSummary';
import { useFormatters } from '../../../i18n';
import type { ServiceRoute } from '../../../services/serviceRouteQueries';
import { useBuildings } from '../../../services/unitSetupQueries';
import { useActiveUsers } from '../../../services/userQueries';
import { NextServiceLink } from './NextServiceLink';
import { ServiceDayStrip } from './ServiceDayStrip';

interface RouteCardProps {
  propertyId: string;
  serviceRoute: ServiceRoute;
  onEdit: () => void;
}

export function RouteCard({
  propertyId,
  serviceRoute,
  onEdit,
}: RouteCardProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatWindow } = useFormatters();
  const { data: buildings } = useBuildings(propertyId);
  const { data: porters = [] } = useActiveUsers('porter');
  const { defaultPorters, nextService } = serviceRoute;
  const buildingSummary = useBuildingSummary(
    buildings ?? [],
    serviceRoute.buildingOrder,
  );
  const porterIds = defaultPorters.flatMap(entry => entry.porterIds);
  const porterNames = porters
    .filter(porter => porterIds.includes(porter.id))
    .map(porter => formatShortName(porter.displayName));
  const unstaffedDayCount =
    serviceRoute.serviceDays.length - defaultPorters.length;

  return (
    <Card>
      <ListRow
        titleVariant="heading"
        title={serviceRoute.name}
        subtitle={formatWindow(
          serviceRoute.windowStart,
          serviceRoute.windowEnd,
        )}
        leading={<IconCircle icon="trail-sign" />}
        onPress={onEdit}
      />
      <ServiceDayStrip serviceDays={serviceRoute.serviceDays} />
      {buildings && (
        <IconLabel icon="business-outline" label={buildingSummary} />
      )}
      {porterNames.length > 0 && (
        <IconLabel icon="people-outline" label={porterNames.join(', ')} />
      )}
      {unstaffedDayCount > 0 && (
        <IconLabel
          icon="alert-circle"
          color="warning"
          label={t('routes.unstaffed', { count: unstaffedDayCount })}
        />
      )}
      {nextService && (
        <>
          <Divider />
          <NextServiceLink service={nextService} />
        </>
      )}
    </Card>
  );
}
