import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  ItemList,
  QueryBoundary,
  Screen,
  ScrollBody,
  SearchField,
} from '../../components';
import { NotificationBell } from '../../components/NotificationBell';
import { MAX_NAME_LENGTH } from '../../domain';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../i18n';
import {
  DASHBOARD_PAGE_SIZE,
  useDashboard,
  type Dashboard,
  type DashboardFilter,
} from '../../services/dashboardQueries';
import { useSetupStatus } from '../../services/propertySetupQueries';
import { DashboardMap } from './components/DashboardMap';
import {
  DashboardToolbar,
  type DashboardView,
} from './components/DashboardToolbar';
import { DashboardTotals } from './components/DashboardTotals';
import { NoProperties } from './components/NoProperties';
import { PropertyCard } from './components/PropertyCard';
import { SetupProgress } from './components/SetupProgress';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatServiceDate } = useFormatters();
  const [view, setView] = useState<DashboardView>('list');
  const [selection, setSelection] = useState<DashboardFilter>({});
  const [limit, setLimit] = useState(DASHBOARD_PAGE_SIZE);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const filter = {
    ...selection,
    search: useDebouncedValue(searchText?.trim() || undefined),
  };
  const query = useDashboard(filter, limit);
  const { data } = query;
  const isAdmin = useCurrentUser().role === 'admin';
  const setupStatus = useSetupStatus({ enabled: isAdmin }).data;
  const isSearchOpen = searchText !== null;
  const hasNoProperties =
    data?.totals.propertyCount === 0 &&
    !query.isPlaceholderData &&
    !filter.region &&
    !filter.search;
  // The checklist must not hide scheduled services, for example after the last porter is deactivated.
  const isSettingUp =
    Boolean(setupStatus?.nextStep) &&
    !Object.values(filter).some(Boolean) &&
    data?.totals.unitCount === 0;
  const isEmpty = hasNoProperties || isSettingUp;
  const otherDate =
    selection.date === data?.currentServiceDate ? undefined : selection.date;
  const serviceDate = selection.date ?? data?.serviceDate;
  const toolbar = (
    <DashboardToolbar
      dashboard={data}
      filter={selection}
      onFilterChange={changeSelection}
      view={view}
      onViewChange={setView}
    />
  );

  // Every live update refetches `limit` properties, so another filter starts with one page.
  function changeSelection(nextSelection: DashboardFilter): void {
    setSelection(nextSelection);
    setLimit(DASHBOARD_PAGE_SIZE);
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setLimit(DASHBOARD_PAGE_SIZE);
  }

  function clearFilters(): void {
    setSearchText(null);
    changeSelection({ date: selection.date });
  }

  function renderHeaderContent(): ReactElement | null {
    if (isSearchOpen) {
      return (
        <SearchField
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          placeholder={t('search')}
          value={searchText}
          onChangeText={changeSearchText}
        />
      );
    }
    return isEmpty ? null : <DashboardTotals totals={data?.totals} />;
  }

  function renderProperties(dashboard: Dashboard): ReactElement {
    if (view === 'map' && dashboard.items.length > 0) {
      return <DashboardMap filter={filter} header={toolbar} />;
    }
    const hasMoreItems =
      dashboard.items.length < dashboard.totals.propertyCount;
    return (
      <ItemList
        data={dashboard.items}
        keyExtractor={property => property.id}
        renderItem={({ item }) => <PropertyCard property={item} />}
        keyboardDismissMode="on-drag"
        onRefresh={query.refetch}
        onEndReached={
          hasMoreItems
            ? () => setLimit(dashboard.items.length + DASHBOARD_PAGE_SIZE)
            : undefined
        }
        onEndReachedThreshold={2}
        ListHeaderComponent={toolbar}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="search"
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{ label: t('noMatches.action'), onPress: clearFilters }}
          />
        }
      />
    );
  }

  const content = (
    <QueryBoundary
      query={query}
      isEmpty={() => isEmpty}
      empty={isAdmin ? <SetupProgress /> : <NoProperties />}
    >
      {renderProperties}
    </QueryBoundary>
  );

  return (
    <Screen
      layout="list"
      overline={
        serviceDate &&
        formatServiceDate(serviceDate, otherDate ? 'withYear' : 'long')
      }
      title={otherDate ? formatServiceDate(otherDate, 'weekday') : t('tonight')}
      headerContent={renderHeaderContent()}
      actions={
        <>
          {!isEmpty && (
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              accessibilityLabel={t(
                isSearchOpen ? 'closeSearch' : 'common:actions.search',
              )}
              onPress={() => setSearchText(isSearchOpen ? null : '')}
            />
          )}
          <NotificationBell />
        </>
      }
    >
      {!data && (selection.date || selection.region) ? (
        // The toolbar stays, so that a filter whose request fails can be cleared.
        <ScrollBody onRefresh={query.refetch}>
          {toolbar}
          {content}
        </ScrollBody>
      ) : (
        content
      )}
    </Screen>
  );
}
