import { memo, type ReactElement, useMemo, useState } from 'react';

import { EmptyState, LoadingState, QueryFallback } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SearchPill } from '../Components/SectionedList/SearchPill';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { capitalizeWords } from '../Formatting/names';
import { cleanText } from '../Formatting/text';
import { useSearchAttendeesInfiniteQuery } from '../State/event-endpoints';
import { useLoadNextPage } from '../State/use-load-next-page';
import type { Attendee } from '../Storage/registrations';
import { AttendeeCard } from './event-cards';
import { useRegistrationPolling } from './use-event-polling';

interface AttendeeListProps {
  eventId: string;
  isDownloaded: boolean;
  onSelect: (attendee: Attendee) => void;
  onWalkUp: (name?: string) => void;
}

export const AttendeeList = memo(function AttendeeList({
  eventId,
  isDownloaded,
  onSelect,
  onWalkUp,
}: AttendeeListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = cleanText(searchText);
  const hasPollFailed = useRegistrationPolling(eventId);
  const search = useSearchAttendeesInfiniteQuery({ eventId, query });
  const loadNextPage = useLoadNextPage(search, query);
  const pages = search.data?.pages;

  const sections = useMemo(
    () => [
      createSection({
        key: 'attendees',
        items: pages?.flat() ?? [],
        renderItem: attendee => <AttendeeCard attendee={attendee} onPress={onSelect} />,
      }),
    ],
    [pages, onSelect],
  );

  function renderEmptyState(): ReactElement {
    if (search.isError || pages === undefined) {
      return <QueryFallback query={search} />;
    }
    if (!isDownloaded && hasPollFailed) {
      return (
        <EmptyState
          title="No attendee list yet"
          message="Connect to the internet to download it to this phone."
        />
      );
    }
    if (!isDownloaded) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        title={query === '' ? 'No one has registered' : 'No matches'}
        action={{ label: 'Register a walk-up', onPress: () => onWalkUp(capitalizeWords(query)) }}
      />
    );
  }

  return (
    <>
      <SearchPill
        accessibleName="Search attendees"
        placeholder="Name or company"
        value={searchText}
        onChangeText={setSearchText}
      />
      <SectionedList
        sections={sections}
        scrollResetKey={query}
        emptyState={renderEmptyState()}
        onEndReached={loadNextPage}
      />
    </>
  );
});
