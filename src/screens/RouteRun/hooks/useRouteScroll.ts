import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';

import { useLatestRef } from '../../../hooks/useLatestRef';
import type { RouteRow } from '../buildRouteRows';

/** The sticky header covers most of the first row, which leaves the last result in view. */
const ROWS_ABOVE_NEXT_UNIT = 2;

interface RouteScroll {
  listProps: {
    ref: RefObject<FlashListRef<RouteRow> | null>;
    initialScrollIndex: number;
    onChangeStickyIndex: (index: number) => void;
  };
  activeBuildingId: string | undefined;
  scrollToBuilding: (buildingId: string) => void;
}

/** Shows the next unit when the list opens, and again when the camera has moved on. */
export function useRouteScroll(
  rows: RouteRow[],
  nextUnitId: string | undefined,
): RouteScroll {
  const listRef = useRef<FlashListRef<RouteRow>>(null);
  const [activeBuildingId, setActiveBuildingId] = useState(rows[0]?.id);
  const nextIndex = rows.findIndex(row => row.id === nextUnitId);
  const startIndex = Math.max(0, nextIndex - ROWS_ABOVE_NEXT_UNIT);
  const latestRef = useLatestRef({ rows, nextUnitId, startIndex });
  const nextUnitIdAtBlurRef = useRef(nextUnitId);

  useFocusEffect(
    useCallback(() => {
      const latest = latestRef.current;
      if (latest.nextUnitId !== nextUnitIdAtBlurRef.current) {
        void listRef.current?.scrollToIndex({ index: latest.startIndex });
      }
      return () => {
        nextUnitIdAtBlurRef.current = latestRef.current.nextUnitId;
      };
    }, [latestRef]),
  );

  const scrollToBuilding = useCallback(
    (buildingId: string) => {
      const index = latestRef.current.rows.findIndex(
        row => row.id === buildingId,
      );
      setActiveBuildingId(buildingId);
      // Without the offset, rounding can leave the previous building's header stuck.
      void listRef.current?.scrollToIndex({ index, viewOffset: 1 });
    },
    [latestRef],
  );

  return {
    listProps: {
      ref: listRef,
      initialScrollIndex: startIndex,
      onChangeStickyIndex: index =>
        setActiveBuildingId(rows[Math.max(0, index)]?.id),
    },
    activeBuildingId,
    scrollToBuilding,
  };
}
