import { useState } from 'react';

import { usePreference } from '../../../hooks/usePreference';
import type { RouteView } from '../buildRouteRows';

export interface RouteViewState {
  view: RouteView;
  setIsReversed: (isReversed: boolean) => void;
  setIsPendingOnly: (isPendingOnly: boolean) => void;
  setSearchText: (searchText: string | null) => void;
}

export function useRouteView(): RouteViewState {
  const [isReversed, setIsReversed] = usePreference('isWalkingOrderReversed');
  const [isPendingOnly, setIsPendingOnly] = useState(false);
  const [searchText, setSearchText] = useState<string | null>(null);
  return {
    view: { isReversed, isPendingOnly, searchText },
    setIsReversed,
    setIsPendingOnly,
    setSearchText,
  };
}
