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

const LARGE_PAGE_SIZE = 500;

/** Returns the items of every page, for a list that is searched on the phone. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: LARGE_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
