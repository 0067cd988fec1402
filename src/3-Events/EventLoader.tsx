import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../Components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../Components/screen-states';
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
  const { currentData: event, isError, refetch } = useGetEventQuery(eventId);
  if (event) {
    return renderScreen(event);
  }

  function renderState(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    return event === undefined ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon="calendar-check"
        title="This event is over"
        message="An event leaves Lapel a day after it starts."
      />
    );
  }

  return (
    <Screen onBack={() => navigation.goBack()}>
      <ScrollBody>{renderState()}</ScrollBody>
    </Screen>
  );
}
