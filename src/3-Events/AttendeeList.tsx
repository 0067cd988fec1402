import { memo, type ReactElement, useMemo, useState } from 'react';

import { EmptyState, ErrorState, LoadingState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SearchPill } from '../Components/SectionedList/SearchPill';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { cleanText } from '../Formatting/text';
import { useSearchAttendeesInfiniteQuery } from '../State/event-endpoints';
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
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useSearchAttendeesInfiniteQuery({
    eventId,
    query,
  });

  const sections = useMemo(
    () => [
      createSection({
        key: 'attendees',
        items: data?.pages.flat() ?? [],
        renderItem: attendee => <AttendeeCard attendee={attendee} onPress={onSelect} />,
      }),
    ],
    [data, onSelect],
  );

  function renderEmptyState(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (!isDownloaded && hasPollFailed) {
      return (
        <EmptyState
          title="No attendee list yet"
          message="Connect to the internet to download it to this phone."
        />
      );
    }
    if (!isDownloaded || data === undefined) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        title={query === '' ? 'No one has registered' : 'No matches'}
        action={{ label: 'Register a walk-up', onPress: () => onWalkUp(query) }}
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
        onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
      />
    </>
  );
});
