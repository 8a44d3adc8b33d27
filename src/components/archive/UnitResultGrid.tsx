import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n';
import { SectionTitle } from '../SectionTitle';
import { PagedList } from '../states/PagedList';
import { Skeleton } from '../states/Skeleton';
import {
  buildGridRows,
  GRID_COLUMN_COUNT,
  type GridRow,
  type UnitResult,
} from './buildGridRows';
import { UnitResultTile } from './UnitResultTile';

const SKELETON_ROW_COUNT = 4;

function Columns({
  renderCell,
}: {
  renderCell: (columnIndex: number) => ReactNode;
}): ReactElement {
  return (
    <View style={styles.columns}>
      {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

function ResultRow({ startsSection, results }: GridRow): ReactElement {
  const { formatBuildingLabel, formatServiceDate } = useFormatters();
  return (
    <View style={styles.row}>
      {startsSection && (
        <SectionTitle
          title={formatBuildingLabel(results[0].buildingLabel)}
          detail={formatServiceDate(results[0].serviceDate, 'medium')}
        />
      )}
      <Columns
        renderCell={index =>
          results[index] && <UnitResultTile result={results[index]} />
        }
      />
    </View>
  );
}

function GridSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="40%" height={28} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Columns
          key={rowIndex}
          renderCell={() => <Skeleton height={108} radius={radii.chip} />}
        />
      ))}
    </>
  );
}

interface UnitResultGridProps {
  query: UseInfiniteQueryResult<InfiniteData<{ items: UnitResult[] }>>;
  empty: ReactNode;
  /** For a screen whose header names the only building and date. */
  hideSectionTitles?: boolean;
}

/** A paged thumbnail grid with a section for each building and service date. */
export function UnitResultGrid({
  query,
  empty,
  hideSectionTitles = false,
}: UnitResultGridProps): ReactElement {
  const pages = query.data?.pages;
  const data = useMemo(
    () =>
      pages && {
        pages: [{ items: buildGridRows(pages.flatMap(page => page.items)) }],
      },
    [pages],
  );
  return (
    <PagedList
      query={{ ...query, data }}
      keyExtractor={({ results: [result] }) =>
        `${result.serviceDate}:${result.unitId}`
      }
      getItemType={row => String(row.startsSection)}
      renderItem={({ item }) => (
        <ResultRow
          results={item.results}
          startsSection={item.startsSection && !hideSectionTitles}
        />
      )}
      keyboardDismissMode="on-drag"
      skeleton={<GridSkeleton />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
