import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Task } from '../Api/generated';
import { formatDueDate } from '../Formatting/dates';
import { joinDetails } from '../Formatting/text';
import { palette, statePresets } from '../theme';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { RowContent } from './RowCard';

interface TaskCardProps {
  task: Task;
  contactName?: string | null;
  /** The phone's `YYYY-MM-DD` date. */
  today: string;
  onPress: (task: Task) => void;
  onToggleDone: (task: Task) => void;
}

export const TaskCard = memo(function TaskCard({
  task,
  contactName,
  today,
  onPress,
  onToggleDone,
}: TaskCardProps): ReactElement {
  const isOverdue = !task.done && task.dueDate !== null && task.dueDate < today;
  const dueText = task.dueDate === null ? 'No due date' : formatDueDate(task.dueDate);

  return (
    <Card style={styles.card}>
      <Pressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={() => onToggleDone(task)}
        style={({ pressed }) => [styles.checkbox, pressed && statePresets.pressed]}
      >
        <Icon name={task.done ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} />
      </Pressable>
      <Card onPress={() => onPress(task)} style={styles.body}>
        <RowContent
          title={task.title}
          subtitle={joinDetails(dueText, contactName)}
          trailing={isOverdue && <Chip label="Overdue" color={palette.error} />}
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
