import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 300;

/** Returns the trimmed `query` once it has been unchanged for 300 ms. */
export function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query.trim());

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return debouncedQuery;
}
