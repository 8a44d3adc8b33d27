import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import {
  ChipRow,
  ChoiceChip,
  DateFilterChip,
  FilterChip,
  OptionPickerSheet,
  SectionTitle,
  SegmentedControl,
} from '../../../components';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import type {
  Dashboard,
  DashboardFilter,
} from '../../../services/dashboardQueries';

const VIEWS = ['list', 'map'] as const;
export type DashboardView = (typeof VIEWS)[number];

interface DashboardToolbarProps {
  dashboard: Dashboard | undefined;
  filter: DashboardFilter;
  onFilterChange: (filter: DashboardFilter) => void;
  view: DashboardView;
  onViewChange: (view: DashboardView) => void;
}

export function DashboardToolbar({
  dashboard,
  filter,
  onFilterChange,
  view,
  onViewChange,
}: DashboardToolbarProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { maps } = useDependencies();
  const [isRegionPickerOpen, setIsRegionPickerOpen] = useState(false);
  const today = useCompanyDate();
  const { currentServiceDate = today, regions = [] } = dashboard ?? {};

  return (
    <>
      <ChipRow>
        <ChoiceChip
          role="button"
          icon="images-outline"
          label={t('photos')}
          selected={false}
          onPress={() => navigation.navigate('PhotoArchive')}
        />
        <DateFilterChip
          emptyLabel={t('tonight')}
          today={currentServiceDate}
          value={filter.date}
          onChange={date =>
            onFilterChange({
              ...filter,
              date: date === currentServiceDate ? undefined : date,
            })
          }
        />
        {(regions.length > 1 || filter.region !== undefined) && (
          <FilterChip
            label={filter.region ?? t('allRegions')}
            selected={filter.region !== undefined}
            onPress={() => setIsRegionPickerOpen(true)}
          />
        )}
      </ChipRow>
      <SectionTitle
        title={t('properties')}
        trailing={
          maps.isAvailable && (
            <SegmentedControl
              accessibilityLabel={t('view.label')}
              options={VIEWS.map(value => ({
                value,
                label: t(`view.${value}`),
              }))}
              value={view}
              onChange={onViewChange}
            />
          )
        }
      />
      <OptionPickerSheet
        visible={isRegionPickerOpen}
        onClose={() => setIsRegionPickerOpen(false)}
        title={t('region')}
        options={[
          { value: null, label: t('allRegions') },
          ...regions.map(region => ({ value: region, label: region })),
        ]}
        value={filter.region ?? null}
        onChange={region =>
          onFilterChange({ ...filter, region: region ?? undefined })
        }
      />
    </>
  );
}
