import { useIsFocused } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { type ReactElement, useCallback, useMemo } from 'react';

import type { Event } from '../Api/generated';
import { EventCard } from '../Components/EventCard';
import { Screen } from '../Components/Screen';
import { QueryFallback, SyncedEmptyState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { useToday } from '../Components/use-today';
import { toLocalDate, getStartDate } from '../Formatting/dates';
import type { TabStackScreenProps } from '../route-params';
import { useDownloadEventsQuery, useSyncNowMutation } from '../State/download-endpoints';
import { useGetEventsQuery } from '../State/event-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectSyncStatus } from '../State/sync-slice';

export function EventListScreen({ navigation }: TabStackScreenProps<'EventList'>): ReactElement {
  const today = useToday();
  const syncStatus = useAppSelector(selectSyncStatus);
  const eventsQuery = useGetEventsQuery();
  const events = eventsQuery.data;
  const [syncNow] = useSyncNowMutation();
  // Each return to the screen downloads the counts again.
  useDownloadEventsQuery(undefined, { skip: !useIsFocused() });

  const openEvent = useCallback(
    (event: Event) => navigation.navigate('CheckIn', { eventId: event.id }),
    [navigation],
  );

  const sections = useMemo(() => {
    // An evening event can run past midnight, with its raffle still to draw.
    const yesterday = toLocalDate(subDays(parseISO(today), 1));
    const currentEvents = (events ?? []).filter(event => getStartDate(event) >= yesterday);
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
      createSection({
        key: 'yesterday',
        title: 'Yesterday',
        items: currentEvents.filter(event => getStartDate(event) === yesterday),
        renderItem,
      }),
    ];
  }, [events, today, openEvent]);

  function renderEmptyState(): ReactElement {
    if (events === undefined) {
      return <QueryFallback query={eventsQuery} />;
    }
    return (
      <SyncedEmptyState
        syncStatus={syncStatus}
        onSync={syncNow}
        icon="calendar-star"
        title="No upcoming events"
        message="Events appear here once your office adds them."
      />
    );
  }

  return (
    <Screen title="Events">
      <SectionedList sections={sections} emptyState={renderEmptyState()} onRefresh={syncNow} />
    </Screen>
  );
}
