import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { formatDueDate } from '../Formatting/dates';
import { joinDetails } from '../Formatting/text';
import type { TaskListEntry } from '../Storage/tasks';
import { palette, statePresets } from '../theme';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { RowContent } from './RowCard';
import { showSaveFailure, showToast } from './toasts';

interface TaskCardProps {
  task: TaskListEntry;
  showsContact?: boolean;
  /** False under an "Overdue" heading. */
  showsOverdueChip?: boolean;
  /** The phone's `YYYY-MM-DD` date. */
  today: string;
  onPress: (task: TaskListEntry) => void;
  /** Rejects if the change cannot be stored. */
  onSetDone: (taskId: string, done: boolean) => Promise<void>;
}

export const TaskCard = memo(function TaskCard({
  task,
  showsContact = true,
  showsOverdueChip = true,
  today,
  onPress,
  onSetDone,
}: TaskCardProps): ReactElement {
  const isOverdue = !task.done && task.dueDate !== null && task.dueDate < today;
  const dueText = task.dueDate === null ? 'No due date' : formatDueDate(task.dueDate);

  function toggleDone(): void {
    onSetDone(task.id, !task.done).then(
      () => showToast('success', task.done ? 'Task reopened' : 'Task marked done'),
      showSaveFailure,
    );
  }

  return (
    <Card style={styles.card}>
      <Pressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={toggleDone}
        style={({ pressed }) => [styles.checkbox, pressed && statePresets.pressed]}
      >
        <Icon name={task.done ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />
      </Pressable>
      <Card onPress={() => onPress(task)} style={styles.body}>
        <RowContent
          title={task.title}
          subtitle={joinDetails(dueText, showsContact && task.contactName)}
          trailing={showsOverdueChip && isOverdue && <Chip label="Overdue" color={palette.error} />}
        />
      </Card>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0 },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, paddingLeft: 0 },
});
