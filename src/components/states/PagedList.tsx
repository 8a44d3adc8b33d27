import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../Banner';
import { ItemList, type ItemListProps } from '../layout/ItemList';
import { useTheme } from '../ThemeProvider';
import { QueryBoundary, type QueryState } from './QueryBoundary';

/** The fields of a `useInfiniteQuery` result that the list reads. */
interface PagedQueryState<Item> extends QueryState<{
  // The two array types differ on purpose: TypeScript can stop inferring inside a repeated one.
  pages: readonly { items: Item[] }[];
}> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  isFetchingNextPage: boolean;
}

interface PagedListProps<Item> extends Omit<
  ItemListProps<Item>,
  'data' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  query: PagedQueryState<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the items, and is also shown above `empty`. */
  header?: ReactElement;
  /** Loads the next page at the top, as a conversation does. Its progress replaces `header`. */
  isPagedAtStart?: boolean;
}

/** An infinite list of `{ items, nextCursor }` pages, with every state of QueryBoundary. */
export function PagedList<Item>({
  query,
  empty,
  skeleton,
  header,
  isPagedAtStart = false,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const {
    data,
    errorUpdateCount,
    fetchStatus,
    refetch,
    hasNextPage,
    isFetchNextPageError,
    isFetchingNextPage,
  } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  // `renderPagingState` reports a failed next page.
  const error = isFetchNextPageError ? null : query.error;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderPagingState(): ReactElement | null {
    if (isFetchingNextPage) {
      return (
        <ActivityIndicator
          aria-label={t('states.loading')}
          color={theme.colors.primary}
        />
      );
    }
    if (isFetchNextPageError) {
      return (
        <Banner
          tone="warning"
          message={t('states.nextPageFailed')}
          action={{ label: t('actions.retry'), onPress: loadNextPage }}
        />
      );
    }
    return null;
  }

  const pagingProps = isPagedAtStart
    ? {
        onStartReached: loadNextPage,
        onStartReachedThreshold: 1,
        ListHeaderComponent: renderPagingState(),
      }
    : {
        onRefresh: refetch,
        onEndReached: loadNextPage,
        onEndReachedThreshold: 1,
        ListHeaderComponent: header,
        ListFooterComponent: renderPagingState(),
      };

  return (
    <QueryBoundary
      query={{ data: items, error, errorUpdateCount, fetchStatus, refetch }}
      skeleton={skeleton}
      isEmpty={loadedItems => loadedItems.length === 0}
      empty={
        <>
          {header}
          {empty}
        </>
      }
    >
      {loadedItems => (
        <ItemList data={loadedItems} {...pagingProps} {...listProps} />
      )}
    </QueryBoundary>
  );
}
