import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  EmptyState,
  ItemList,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../components';
import { filterBySearchText, getWeekRange } from '../../domain';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useFormatters } from '../../i18n';
import { useWeeklyHours, type PorterHours } from '../../services/hoursQueries';
import type { RootScreenProps } from '../../types/navigation';
import { HoursExportButton } from './components/HoursExportButton';
import { HoursSummary } from './components/HoursSummary';
import { PorterHoursCard } from './components/PorterHoursCard';
import { Timesheet } from './components/Timesheet';
import { WeekSelector } from './components/WeekSelector';

const MIN_SEARCHABLE_PORTER_COUNT = 9;

export function HoursScreen({
  navigation,
}: RootScreenProps<'Hours'>): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);
  const { formatDateRange, formatDuration } = useFormatters();
  const today = useCompanyDate();
  const [date, setDate] = useState(today);
  const [searchText, setSearchText] = useState('');
  const [selectedPorter, setSelectedPorter] = useState<PorterHours | null>(
    null,
  );
  const week = getWeekRange(date);
  const query = useWeeklyHours(week.startDate);
  return (
    <Screen
      layout="list"
      title={t('hours.title')}
      subtitle={t('hours.subtitle')}
      onBack={navigation.goBack}
      actions={<HoursExportButton week={week} />}
      headerContent={
        <WeekSelector week={week} today={today} onChange={setDate} />
      }
    >
      <QueryBoundary
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('hours.empty.title')}
            message={t('hours.empty.message')}
          />
        }
      >
        {({ items }) => (
          <ItemList
            data={filterBySearchText(
              items,
              searchText,
              porter => porter.porterName,
            )}
            keyExtractor={porter => porter.porterId}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <>
                <HoursSummary porters={items} />
                {(items.length >= MIN_SEARCHABLE_PORTER_COUNT ||
                  searchText !== '') && (
                  <SearchField
                    placeholder={t('hours.search')}
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                )}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                compact
                icon="search"
                title={t('common:pickers.noMatches', { searchText })}
              />
            }
            renderItem={({ item }) => (
              <PorterHoursCard
                porter={item}
                onPress={() => setSelectedPorter(item)}
              />
            )}
          />
        )}
      </QueryBoundary>
      <BottomSheet
        visible={selectedPorter !== null}
        title={selectedPorter?.porterName ?? ''}
        subtitle={`${formatDateRange(week.startDate, week.endDate)} · ${formatDuration(selectedPorter?.durationMs ?? null)}`}
        onClose={() => setSelectedPorter(null)}
      >
        {selectedPorter && (
          <Timesheet date={week.startDate} porterId={selectedPorter.porterId} />
        )}
      </BottomSheet>
    </Screen>
  );
}
