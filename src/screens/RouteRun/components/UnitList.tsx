import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ItemList } from '../../../components';
import type { RouteBuilding } from '../../../sync/assignmentOverlay';
import {
  buildRouteRows,
  isBuildingRow,
  type RouteRow,
} from '../buildRouteRows';
import { useRouteScroll } from '../hooks/useRouteScroll';
import { useRouteView } from '../hooks/useRouteView';
import { styles } from '../styles';
import { BuildingHeader } from './BuildingHeader';
import { BuildingJumpBar } from './BuildingJumpBar';
import { RouteToolbar } from './RouteToolbar';
import { UnitRow, type UnitRowHandlers } from './UnitRow';

interface UnitListProps extends UnitRowHandlers {
  buildings: RouteBuilding[];
  nextUnitId: string | undefined;
  timezone: string;
}

const getRowKey = (row: RouteRow): string => row.id;
const getRowType = (row: RouteRow): string =>
  isBuildingRow(row) ? 'building' : 'unit';

function hasNumericUnits({ units }: RouteBuilding): boolean {
  return units.every(unit => /^\d+$/.test(unit.number));
}

function NoRowsState({
  searchText,
}: {
  searchText: string | null;
}): ReactElement {
  const { t } = useTranslation('routeRun');
  return (
    <View style={styles.emptyList}>
      {searchText ? (
        <EmptyState
          compact
          icon="search"
          title={t('search.emptyTitle', { searchText })}
          message={t('search.emptyMessage')}
        />
      ) : (
        <EmptyState
          compact
          icon="checkmark-done"
          color="success"
          title={t('nothingPending.title')}
          message={t('nothingPending.message')}
        />
      )}
    </View>
  );
}

export function UnitList({
  buildings,
  nextUnitId,
  timezone,
  onOpenCamera,
  onSelect,
}: UnitListProps): ReactElement {
  const viewState = useRouteView();
  const { isReversed, isPendingOnly, searchText } = viewState.view;
  const viewKey = [isReversed, isPendingOnly, searchText].join();
  const rows = buildRouteRows(buildings, viewState.view);
  const scroll = useRouteScroll(rows, searchText ? undefined : nextUnitId);
  const headerIndices: number[] = [];
  rows.forEach((row, index) => {
    if (isBuildingRow(row)) {
      headerIndices.push(index);
    }
  });

  const renderRow = useCallback<ListRenderItem<RouteRow>>(
    ({ item }) =>
      isBuildingRow(item) ? (
        <BuildingHeader building={item} />
      ) : (
        <UnitRow
          unit={item}
          isNext={item.id === nextUnitId}
          timezone={timezone}
          onOpenCamera={onOpenCamera}
          onSelect={onSelect}
        />
      ),
    [nextUnitId, timezone, onOpenCamera, onSelect],
  );

  return (
    <>
      <RouteToolbar
        viewState={viewState}
        hasNumericUnits={
          searchText !== null && buildings.every(hasNumericUnits)
        }
      >
        <BuildingJumpBar
          key={viewKey}
          buildings={rows.filter(isBuildingRow)}
          activeBuildingId={scroll.activeBuildingId}
          onSelect={scroll.scrollToBuilding}
        />
      </RouteToolbar>
      <View style={styles.list}>
        <ItemList
          // A new view mounts a new list, whose `onLoad` sets the scroll position.
          key={viewKey}
          {...scroll.listProps}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          stickyHeaderIndices={headerIndices}
          keyboardDismissMode="on-drag"
          ItemSeparatorComponent={null}
          ListEmptyComponent={<NoRowsState searchText={searchText} />}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </>
  );
}
