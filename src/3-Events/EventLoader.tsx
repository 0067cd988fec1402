import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../Components/Screen';
import { EmptyState, QueryFallback } from '../Components/screen-states';
import { ScrollBody } from '../Components/ScrollBody';
import { useGetEventQuery } from '../State/event-endpoints';
import type { LocalEvent } from '../Storage/events';

interface EventLoaderProps {
  eventId: string;
  renderScreen: (event: LocalEvent) => ReactElement;
}

/** Renders a screen of one event, or else its loading, error or missing state. */
export function EventLoader({ eventId, renderScreen }: EventLoaderProps): ReactElement {
  const navigation = useNavigation();
  const eventQuery = useGetEventQuery(eventId);
  const event = eventQuery.currentData;
  if (event) {
    return renderScreen(event);
  }

  return (
    <Screen onBack={() => navigation.goBack()}>
      <ScrollBody>
        {event === undefined ? (
          <QueryFallback query={eventQuery} />
        ) : (
          <EmptyState
            icon="calendar-check"
            title="This event is over"
            message="An event leaves Lapel a day after it starts."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
