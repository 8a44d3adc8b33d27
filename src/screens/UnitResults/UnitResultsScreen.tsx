import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PickupProgressBar,
  Screen,
  UnitResultGrid,
} from '../../components';
import { useFormatters } from '../../i18n';
import { useUnitResults } from '../../services/archiveQueries';
import { usePropertyOverview } from '../../services/dashboardQueries';
import type { RootScreenProps } from '../../types/navigation';

/** Shows the units of one building, or those that match a filter, on one service date. */
export function UnitResultsScreen({
  navigation,
  route,
}: RootScreenProps<'UnitResults'>): ReactElement {
  const { t } = useTranslation('archive');
  const { formatBuildingLabel, formatServiceDate } = useFormatters();
  const { propertyId, date, buildingId, filter } = route.params;
  const query = useUnitResults(route.params);
  const overview = usePropertyOverview(propertyId, date).data;
  const building = overview?.buildings.find(({ id }) => id === buildingId);
  const emptyKey = filter ? 'noMatches' : 'notStarted';
  return (
    <Screen
      layout="list"
      title={
        building
          ? formatBuildingLabel(building.label)
          : t(`results.${filter ?? 'all'}`)
      }
      subtitle={
        overview &&
        `${overview.property.name} · ${formatServiceDate(date, 'medium')}`
      }
      onBack={navigation.goBack}
      headerContent={building && <PickupProgressBar counts={building} />}
    >
      <UnitResultGrid
        query={query}
        hideSectionTitles={building !== undefined}
        empty={
          <EmptyState
            icon={filter ? 'checkmark-done' : 'time-outline'}
            title={t(`results.${emptyKey}.title`)}
            message={t(`results.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
