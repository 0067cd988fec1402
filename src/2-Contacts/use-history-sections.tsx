import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { createSection, type ListSection } from '../Components/SectionedList/list-sections';
import { TaskCard } from '../Components/TaskCard';
import { TextButton } from '../Components/TextButton';
import { TransactionCard } from '../Components/TransactionCard';
import { useToday } from '../Components/use-today';
import { formatCount } from '../Formatting/text';
import type { TabStackScreenProps } from '../route-params';
import { useAppSelector } from '../State/hooks';
import { selectPaymentsEnabled } from '../State/session-slice';
import { useSetTaskDone } from '../State/use-set-task-done';
import type { ContactRecord } from '../Storage/contact-record';
import { NoteCard } from './contact-cards';

/** Older notes start collapsed, so that the tasks and payments below them stay within reach. */
const RECENT_NOTE_COUNT = 5;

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
  const paymentsEnabled = useAppSelector(selectPaymentsEnabled);
  const today = useToday();
  const setTaskDone = useSetTaskDone();
  const [showsAllNotes, setShowsAllNotes] = useState(false);

  return useMemo(() => {
    const notes = showsAllNotes ? record.notes : record.notes.slice(0, RECENT_NOTE_COUNT);
    const hiddenNoteCount = record.notes.length - notes.length;
    const notDownloadedText = hasDownloadFailed
      ? 'Connect to see earlier notes, invoices and payments.'
      : 'Loading…';
    return [
      createSection({
        key: 'notes',
        title: 'Notes',
        action: { label: 'Add note', onPress: onAddNote },
        items: notes,
        emptyText: 'No notes yet',
        footerText: record.isDownloaded ? undefined : notDownloadedText,
        renderItem: note => <NoteCard note={note} />,
      }),
      createSection({
        key: 'olderNotes',
        items: hiddenNoteCount > 0 ? [{ id: 'button' }] : [],
        renderItem: () => (
          <TextButton
            label={`Show ${formatCount(hiddenNoteCount, 'older note')}`}
            onPress={() => setShowsAllNotes(true)}
          />
        ),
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
              paymentsEnabled ? () => navigation.navigate('Receipt', { transaction }) : undefined
            }
          />
        ),
      }),
    ];
  }, [
    record,
    showsAllNotes,
    hasDownloadFailed,
    onAddNote,
    paymentsEnabled,
    today,
    navigation,
    setTaskDone,
  ]);
}
