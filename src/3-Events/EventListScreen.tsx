import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useMemo } from 'react';

import type { Event } from '../Api/generated';
import { EventCard } from '../Components/EventCard';
import { Screen } from '../Components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { useToday } from '../Components/use-today';
import { toLocalDate } from '../Formatting/dates';
import type { TabStackScreenProps } from '../route-params';
import { useDownloadEventsQuery } from '../State/download-endpoints';
import { useGetEventsQuery } from '../State/event-endpoints';
import { useIsScreenActive } from './use-is-screen-active';

function getStartDate(event: Event): string {
  return toLocalDate(parseISO(event.startsAt));
}

export function EventListScreen({ navigation }: TabStackScreenProps<'EventList'>): ReactElement {
  const today = useToday();
  const { data: events, isError, refetch } = useGetEventsQuery();
  // Each return to the screen downloads the counts again.
  const download = useDownloadEventsQuery(undefined, { skip: !useIsScreenActive() });

  const openEvent = useCallback(
    (event: Event) => navigation.navigate('CheckIn', { eventId: event.id }),
    [navigation],
  );

  const sections = useMemo(() => {
    const currentEvents = (events ?? []).filter(event => getStartDate(event) >= today);
    if (currentEvents.length === 0) {
      return [];
    }
    function renderItem(event: Event): ReactElement {
      return <EventCard event={event} onPress={openEvent} />;
    }
    return [
      createSection({
        key: 'today',
        title: 'Today',
        items: currentEvents.filter(event => getStartDate(event) === today),
        emptyText: 'No events today',
        renderItem,
      }),
      createSection({
        key: 'upcoming',
        title: 'Upcoming',
        items: currentEvents.filter(event => getStartDate(event) > today),
        renderItem,
      }),
    ];
  }, [events, today, openEvent]);

  function renderEmptyState(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (events === undefined || download.isLoading) {
      return <LoadingState />;
    }
    if (download.isError) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="No events on this phone"
          message="Connect to the internet to download them."
          action={{ label: 'Try again', onPress: () => void download.refetch() }}
        />
      );
    }
    return (
      <EmptyState
        icon="calendar-star"
        title="No upcoming events"
        message="Events appear here once your office adds them."
      />
    );
  }

  return (
    <Screen title="Events">
      <SectionedList
        sections={sections}
        emptyState={renderEmptyState()}
        onRefresh={download.refetch}
      />
    </Screen>
  );
}
