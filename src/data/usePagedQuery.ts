import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

/** Reads an online-only list page by page. `query.data` holds the pages read so far. */
export function usePagedQuery<
  Cursor,
  Page extends { nextCursor: Cursor | null },
>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor | undefined) => Promise<Page>,
  getPollIntervalMs?: (pages: Page[]) => number | false,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      getPollIntervalMs?.(state.data?.pages ?? []),
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { query, loadNextPage };
}
