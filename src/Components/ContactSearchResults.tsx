import { type ReactElement, useMemo } from 'react';

import type { ContactSearchState } from '../Storage/contact-search-state';
import type { LocalContact } from '../Storage/contacts';
import type { AddButtonProps } from './AddButton';
import { ContactCard } from './ContactCard';
import { EmptyState, ErrorState, LoadingState } from './screen-states';
import { createSection } from './SectionedList/list-sections';
import { SearchPill } from './SectionedList/SearchPill';
import { SectionedList } from './SectionedList/SectionedList';

interface ContactSearchResultsProps {
  search: ContactSearchState;
  /** Keep its identity stable, so that a keystroke does not render the rows again. */
  onSelect: (contact: LocalContact) => void;
  /** Offered when nothing matches. */
  onCreate?: () => void;
  /** Shown when the query is empty and the phone has no contacts. */
  noContactsState: ReactElement;
  onRefresh?: () => Promise<unknown>;
  addButton?: AddButtonProps;
  autoFocus?: boolean;
}

/** The contact search field with its matches, or with "No matches" above the close matches. */
export function ContactSearchResults({
  search,
  onSelect,
  onCreate,
  noContactsState,
  onRefresh,
  addButton,
  autoFocus,
}: ContactSearchResultsProps): ReactElement {
  const { appliedQuery, status, matches, closeMatches } = search;
  const hasNoContacts = status === 'ready' && appliedQuery === '' && matches.length === 0;
  const sections = useMemo(() => {
    function renderItem(contact: LocalContact): ReactElement {
      return <ContactCard contact={contact} onPress={onSelect} />;
    }
    return [
      createSection({ key: 'matches', items: matches, renderItem }),
      createSection({ key: 'close', title: 'Close matches', items: closeMatches, renderItem }),
    ];
  }, [matches, closeMatches, onSelect]);

  function renderHeader(): ReactElement | undefined {
    if (matches.length > 0 || hasNoContacts) {
      return undefined;
    }
    switch (status) {
      case 'loading':
        return <LoadingState />;
      case 'failed':
        return <ErrorState onRetry={search.retrySearch} />;
      case 'ready':
        return (
          <EmptyState
            title="No matches"
            action={onCreate && { label: 'Create contact', onPress: onCreate }}
          />
        );
    }
  }

  return (
    <>
      <SearchPill
        accessibleName="Search contacts"
        placeholder="Name, company, email or phone"
        value={search.query}
        onChangeText={search.setQuery}
        autoFocus={autoFocus}
      />
      <SectionedList
        sections={sections}
        header={renderHeader()}
        emptyState={hasNoContacts ? noContactsState : undefined}
        scrollResetKey={appliedQuery}
        addButton={addButton}
        onRefresh={onRefresh}
        onEndReached={search.loadNextPage}
      />
    </>
  );
}
