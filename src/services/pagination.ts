import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<
  InfiniteData<Page<Item>>
>;

interface CursorPagination {
  initialPageParam: string | undefined;
  getNextPageParam(page: Page<unknown>): string | null;
}

/** The `useInfiniteQuery` options of a route that returns a `Page`. */
export const CURSOR_PAGINATION: CursorPagination = {
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor,
};
