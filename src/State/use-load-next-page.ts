import { useEffect, useState } from 'react';

interface InfiniteQuery {
  currentData?: { pages: unknown[] };
  requestId?: string;
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached` for the results of `searchText`. RTK Query ignores
 * `fetchNextPage` during a refetch, and FlashList reports its end only once, so the request is
 * kept until its page has loaded.
 */
export function useLoadNextPage(query: InfiniteQuery, searchText: string): () => void {
  const { currentData, requestId, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const endPosition = `${currentData?.pages.length}:${searchText}`;
  const [reachedPosition, setReachedPosition] = useState<string | null>(null);
  const isPageDue = reachedPosition === endPosition && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isPageDue) {
      fetchNextPage();
    }
  }, [isPageDue, requestId, fetchNextPage]);

  return () => setReachedPosition(endPosition);
}
