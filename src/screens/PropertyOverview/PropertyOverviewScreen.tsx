import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DateStepper,
  IconButton,
  QueryBoundary,
  Screen,
} from '../../components';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useFormatters } from '../../i18n';
import { usePropertyOverview } from '../../services/dashboardQueries';
import { useProperty } from '../../services/propertyQueries';
import type { RootScreenProps } from '../../types/navigation';
import { BuildingGrid } from './components/BuildingGrid';
import { OpenReturnVisits } from './components/OpenReturnVisits';
import { OverviewSkeleton } from './components/OverviewSkeleton';
import { PropertyLinks } from './components/PropertyLinks';
import { ReportLink } from './components/ReportLink';
import { ServiceList } from './components/ServiceList';
import { ShiftList } from './components/ShiftList';
import { StatusCard } from './components/StatusCard';
import { UnitFilterLinks } from './components/UnitFilterLinks';

export function PropertyOverviewScreen({
  navigation,
  route,
}: RootScreenProps<'PropertyOverview'>): ReactElement {
  const { t } = useTranslation(['dashboard', 'archive']);
  const { formatServiceDate } = useFormatters();
  const today = useCompanyDate();
  const { propertyId, date } = route.params;
  const property = useProperty(propertyId).data;
  const query = usePropertyOverview(propertyId, date);
  const serviceDate = date ?? query.data?.serviceDate;

  return (
    <Screen
      title={property?.name ?? t('overview.title')}
      subtitle={property?.address}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="images-outline"
          accessibilityLabel={t('archive:title')}
          onPress={() =>
            navigation.navigate('PhotoArchive', {
              propertyId,
              date: serviceDate,
            })
          }
        />
      }
      headerContent={
        serviceDate !== undefined && (
          <DateStepper
            value={serviceDate}
            today={today}
            labels={{
              value: formatServiceDate(serviceDate, 'long'),
              previous: t('overview.previousDate'),
              next: t('overview.nextDate'),
              picker: t('chooseDate'),
            }}
            onChange={nextDate => navigation.setParams({ date: nextDate })}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<OverviewSkeleton />}>
        {overview => (
          <>
            <StatusCard overview={overview} />
            <PropertyLinks propertyId={propertyId} />
            <ReportLink propertyId={propertyId} date={overview.serviceDate} />
            <UnitFilterLinks overview={overview} />
            {overview.serviceDate === overview.currentServiceDate && (
              <OpenReturnVisits propertyId={propertyId} />
            )}
            {overview.buildings.length > 0 && (
              <BuildingGrid overview={overview} />
            )}
            {overview.shifts.length > 0 && <ShiftList overview={overview} />}
            {overview.services.length > 0 && (
              <ServiceList overview={overview} />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
