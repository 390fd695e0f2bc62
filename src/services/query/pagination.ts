import type { InfiniteData, QueryFunctionContext, QueryKey } from '@tanstack/react-query';

type Cursor = string | null;

export interface CursorPage<Item = unknown> {
  items: Item[];
  nextCursor: Cursor;
}

export interface CursorRequest {
  query: { cursor?: string };
  signal: AbortSignal;
}

interface PaginationOptions<Page> {
  queryFn: (context: QueryFunctionContext<QueryKey, Cursor>) => Promise<Page>;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page) => Cursor;
}

/** Returns the `useInfiniteQuery` options that follow the `nextCursor` of a list route. */
export function buildPaginationOptions<Page extends CursorPage>(
  fetchPage: (request: CursorRequest) => Promise<Page>,
): PaginationOptions<Page> {
  return {
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ query: { cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  };
}

export function flattenPages<Item>(data: InfiniteData<CursorPage<Item>> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
