import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';

import type { ItemListProps } from '../../../components/layout/ItemList';
import { useLatestRef } from '../../../hooks/useLatestRef';
import type { RouteRow } from '../buildRouteRows';

/** Keeps the visible rows in place when a teammate's pickup removes a row above them. */
const ANCHORED_SCROLL_POSITION = { disabled: false };

/** An animation renders every row on the way, and their measured heights move the target. */
const INSTANT_SCROLL = { animated: false };

interface RouteScroll {
  listProps: Partial<ItemListProps<RouteRow>>;
  activeBuildingId: string | undefined;
  scrollToBuilding: (buildingId: string) => void;
}

/** Centers the next unit when the list loads, and again after the camera has moved on. */
export function useRouteScroll(
  rows: RouteRow[],
  nextUnitId: string | undefined,
): RouteScroll {
  const listRef = useRef<FlashListRef<RouteRow>>(null);
  const [activeBuildingId, setActiveBuildingId] = useState(rows[0]?.id);
  const latestRef = useLatestRef({ rows, nextUnitId });
  const nextUnitIdAtBlurRef = useRef(nextUnitId);

  const findRowIndex = useCallback(
    (rowId: string | undefined) =>
      latestRef.current.rows.findIndex(row => row.id === rowId),
    [latestRef],
  );

  const scrollToNextUnit = useCallback(() => {
    const index = findRowIndex(latestRef.current.nextUnitId);
    if (index !== -1) {
      void listRef.current?.scrollToIndex({
        ...INSTANT_SCROLL,
        index,
        viewPosition: 0.5,
      });
    }
  }, [findRowIndex, latestRef]);

  const scrollToBuilding = useCallback(
    (buildingId: string) => {
      setActiveBuildingId(buildingId);
      // Without the offset, rounding can leave the previous building's header stuck.
      void listRef.current?.scrollToIndex({
        ...INSTANT_SCROLL,
        index: findRowIndex(buildingId),
        viewOffset: 1,
      });
    },
    [findRowIndex],
  );

  useFocusEffect(
    useCallback(() => {
      if (latestRef.current.nextUnitId !== nextUnitIdAtBlurRef.current) {
        scrollToNextUnit();
      }
      return () => {
        nextUnitIdAtBlurRef.current = latestRef.current.nextUnitId;
      };
    }, [latestRef, scrollToNextUnit]),
  );

  return {
    listProps: {
      ref: listRef,
      maintainVisibleContentPosition: ANCHORED_SCROLL_POSITION,
      // `initialScrollIndex` scrolls by estimated row heights, and misses by several rows.
      onLoad: scrollToNextUnit,
      onChangeStickyIndex: index =>
        setActiveBuildingId(rows[Math.max(0, index)]?.id),
    },
    activeBuildingId,
    scrollToBuilding,
  };
}
