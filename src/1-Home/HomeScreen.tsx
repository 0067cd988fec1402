import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '../Components/Button';
import { ButtonRow } from '../Components/ButtonRow';
import { ContactCard } from '../Components/ContactCard';
import { EventCard } from '../Components/EventCard';
import { Screen } from '../Components/Screen';
import { ErrorState, LoadingState, SyncedEmptyState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { TaskCard } from '../Components/TaskCard';
import { useToday } from '../Components/use-today';
import { WarningCard } from '../Components/WarningCard';
import { formatLongDate, getStartDate } from '../Formatting/dates';
import { joinDetails } from '../Formatting/text';
import type { TabStackScreenProps } from '../route-params';
import { useGetRecentContactsQuery } from '../State/contact-endpoints';
import { useDownloadEventsQuery, useSyncNowMutation } from '../State/download-endpoints';
import { useGetEventsQuery } from '../State/event-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectTenant, selectPaymentsEnabled } from '../State/session-slice';
import { selectSyncStatus } from '../State/sync-slice';
import { useGetTasksQuery } from '../State/task-endpoints';
import { useSetTaskDone } from '../State/use-set-task-done';
import { spacing, textPresets } from '../theme';

const MAX_TASK_COUNT = 3;

export function HomeScreen({ navigation }: TabStackScreenProps<'Home'>): ReactElement {
  const today = useToday();
  const tenant = useAppSelector(selectTenant);
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasSynced = syncStatus.lastSyncedAt !== null;
  const events = useGetEventsQuery();
  const tasks = useGetTasksQuery();
  const recentContacts = useGetRecentContactsQuery();
  const setTaskDone = useSetTaskDone();
  const [syncNow] = useSyncNowMutation();
  useDownloadEventsQuery(undefined, { skip: !useIsFocused() });

  const sections = useMemo(() => {
    const taskSection = createSection({
      key: 'tasks',
      title: 'My open tasks',
      action: { label: 'See all', onPress: () => navigation.navigate('TasksTab') },
      items: (tasks.data ?? []).filter(task => !task.done).slice(0, MAX_TASK_COUNT),
      renderItem: task => (
        <TaskCard
          task={task}
          today={today}
          onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
          onSetDone={setTaskDone}
        />
      ),
    });
    const contactSection = createSection({
      key: 'contacts',
      title: 'Recently viewed',
      items: recentContacts.data ?? [],
      renderItem: contact => (
        <ContactCard
          contact={contact}
          onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
        />
      ),
    });
    const hasOtherRows = taskSection.length + contactSection.length > 0;
    const eventSection = createSection({
      key: 'events',
      title: "Today's events",
      items: (events.data ?? []).filter(event => getStartDate(event) === today),
      emptyText: hasOtherRows && hasSynced && events.isSuccess ? 'No events today' : undefined,
      renderItem: event => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate('CheckIn', { eventId: event.id })}
        />
      ),
    });
    return [eventSection, taskSection, contactSection];
  }, [
    events.data,
    events.isSuccess,
    tasks.data,
    recentContacts.data,
    hasSynced,
    today,
    navigation,
    setTaskDone,
  ]);

  const newContact = {
    label: 'New contact',
    onPress: () => navigation.navigate('ContactForm', {}),
  };
  const quickSale = paymentsEnabled
    ? { label: 'Quick sale', onPress: () => navigation.navigate('PaymentAmount', { kind: 'sale' }) }
    : undefined;
  const hasRows = sections.some(section => section.length > 0);
  const queries = [events, tasks, recentContacts];
  const hasReadFailed = queries.some(query => query.isError);

  function retryQueries(): void {
    queries.forEach(query => void query.refetch());
  }

  function renderEmptyState(): ReactElement {
    if (hasReadFailed) {
      return <ErrorState onRetry={retryQueries} />;
    }
    if (queries.some(query => query.isLoading)) {
      return <LoadingState />;
    }
    return (
      <SyncedEmptyState
        syncStatus={syncStatus}
        onSync={syncNow}
        icon="calendar-blank-outline"
        title="No events today"
        message="Met someone new? Add them while you remember."
        action={newContact}
        secondaryAction={quickSale}
      />
    );
  }

  return (
    <Screen title="Today">
      <SectionedList
        sections={sections}
        header={
          <View style={styles.header}>
            <Text style={textPresets.caption}>
              {joinDetails(tenant?.name, formatLongDate(today))}
            </Text>
            {(hasRows || !hasSynced) && (
              <ButtonRow>
                <Button {...newContact} kind="outline" icon="account-plus" />
                {quickSale && <Button {...quickSale} kind="outline" icon="contactless-payment" />}
              </ButtonRow>
            )}
            {hasRows && hasReadFailed && (
              <WarningCard
                message="Lapel couldn't load part of this page."
                action={{ label: 'Try again', onPress: retryQueries }}
              />
            )}
          </View>
        }
        emptyState={renderEmptyState()}
        onRefresh={syncNow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.inset, paddingBottom: spacing.tight },
});
