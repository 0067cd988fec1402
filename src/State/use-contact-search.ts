import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import type { ContactSearchState } from '../Storage/contact-search-state';
import type { LocalContact } from '../Storage/contacts';
import { useGetCloseMatchesQuery, useSearchContactsInfiniteQuery } from './contact-endpoints';
import { useDownloadContactMatchesQuery } from './download-endpoints';
import { useDebouncedQuery } from './use-debounced-query';
import { useLoadNextPage } from './use-load-next-page';

const NO_CONTACTS: LocalContact[] = [];

/** Searches the cache, into which the server's matches are merged when they arrive. */
export function useContactSearch(): ContactSearchState {
  const [query, setQuery] = useState('');
  const appliedQuery = useDebouncedQuery(query);
  useDownloadContactMatchesQuery(appliedQuery || skipToken);
  const search = useSearchContactsInfiniteQuery(appliedQuery);
  const loadNextPage = useLoadNextPage(search, appliedQuery);
  const pages = search.data?.pages;
  const matches = useMemo(() => pages?.flat() ?? NO_CONTACTS, [pages]);
  const hasNoMatches = search.currentData !== undefined && matches.length === 0;
  const closeMatches = useGetCloseMatchesQuery(hasNoMatches ? appliedQuery : skipToken);

  function getStatus(): ContactSearchState['status'] {
    if (search.isError) {
      return 'failed';
    }
    return search.currentData === undefined ? 'loading' : 'ready';
  }

  return {
    query,
    setQuery,
    appliedQuery,
    status: getStatus(),
    matches: search.isError ? NO_CONTACTS : matches,
    closeMatches: closeMatches.currentData ?? NO_CONTACTS,
    loadNextPage,
    retrySearch: () => void search.refetch(),
  };
}
