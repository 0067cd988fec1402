import type { LocalContact } from './contacts';

/** A contact search in progress: `useContactSearch` provides it, and shared components show it. */
export interface ContactSearchState {
  /** The text in the search field. */
  query: string;
  setQuery: (query: string) => void;
  /** The trimmed `query` after the debounce. */
  appliedQuery: string;
  status: 'loading' | 'ready' | 'failed';
  matches: LocalContact[];
  /** Empty unless `matches` is. */
  closeMatches: LocalContact[];
  loadNextPage: () => void;
  retrySearch: () => void;
}
