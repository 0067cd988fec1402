import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { createSection, type ListSection } from '../Components/SectionedList/list-sections';
import { TaskCard } from '../Components/TaskCard';
import { TransactionCard } from '../Components/TransactionCard';
import { useToday } from '../Components/use-today';
import type { TabStackScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectTenant } from '../State/session-slice';
import { useSetTaskDone } from '../State/use-set-task-done';
import type { ContactRecord } from '../Storage/contact-record';
import { NoteCard } from './contact-cards';

interface HistoryOptions {
  record: ContactRecord;
  hasDownloadFailed: boolean;
  onAddNote: () => void;
}

/** Returns the Notes, Tasks and Payments sections of a contact's record. */
export function useHistorySections({
  record,
  hasDownloadFailed,
  onAddNote,
}: HistoryOptions): ListSection[] {
  const navigation = useNavigation<TabStackScreenProps<'ContactDetail'>['navigation']>();
  const arePaymentsEnabled = useAppSelector(selectTenant)?.paymentsEnabled;
  const today = useToday();
  const setTaskDone = useSetTaskDone();

  return useMemo(() => {
    const notDownloadedText = hasDownloadFailed
      ? 'Connect to see earlier notes, invoices and payments.'
      : 'Loading…';
    return [
      createSection({
        key: 'notes',
        title: 'Notes',
        action: { label: 'Add note', onPress: onAddNote },
        items: record.notes,
        emptyText: 'No notes yet',
        footerText: record.isDownloaded ? undefined : notDownloadedText,
        renderItem: note => <NoteCard note={note} />,
      }),
      createSection({
        key: 'tasks',
        title: 'Tasks',
        action: {
          label: 'Add task',
          onPress: () => navigation.navigate('TaskForm', { contactId: record.contact.id }),
        },
        items: record.tasks,
        emptyText: 'No tasks yet',
        renderItem: task => (
          <TaskCard
            task={task}
            showsContact={false}
            today={today}
            onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
            onSetDone={setTaskDone}
          />
        ),
      }),
      createSection({
        key: 'transactions',
        title: 'Payments',
        items: record.transactions,
        renderItem: transaction => (
          <TransactionCard
            transaction={transaction}
            onPress={
              arePaymentsEnabled ? () => navigation.navigate('Receipt', { transaction }) : undefined
            }
          />
        ),
      }),
    ];
  }, [record, hasDownloadFailed, onAddNote, arePaymentsEnabled, today, navigation, setTaskDone]);
}
