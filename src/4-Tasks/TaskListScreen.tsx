import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Screen } from '../Components/Screen';
import { QueryFallback, SyncedEmptyState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { SegmentedFilter } from '../Components/SectionedList/SegmentedFilter';
import { TaskCard } from '../Components/TaskCard';
import { useToday } from '../Components/use-today';
import type { TabStackScreenProps } from '../route-params';
import { useDownloadTasksQuery, useSyncNowMutation } from '../State/download-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectSyncStatus } from '../State/sync-slice';
import { useGetTasksQuery } from '../State/task-endpoints';
import { useSetTaskDone } from '../State/use-set-task-done';
import { groupTasks, TASK_FILTERS, type TaskFilter } from './task-groups';

const EMPTY_STATES: Record<TaskFilter, { title: string; message: string }> = {
  Open: { title: 'No open tasks', message: 'Tap + to add something to follow up on.' },
  Done: { title: 'Nothing done yet', message: 'Tasks that you check off appear here.' },
};

export function TaskListScreen({ navigation }: TabStackScreenProps<'TaskList'>): ReactElement {
  const today = useToday();
  const [filter, setFilter] = useState<TaskFilter>('Open');
  const tasks = useGetTasksQuery();
  const setTaskDone = useSetTaskDone();
  const syncStatus = useAppSelector(selectSyncStatus);
  const [syncNow] = useSyncNowMutation();
  useDownloadTasksQuery(undefined, { skip: !useIsFocused() });

  const sections = useMemo(
    () =>
      groupTasks(tasks.data ?? [], filter, today).map(group =>
        createSection({
          key: group.title ?? filter,
          title: group.title,
          items: group.tasks,
          renderItem: task => (
            <TaskCard
              task={task}
              showsOverdueChip={false}
              today={today}
              onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
              onSetDone={setTaskDone}
            />
          ),
        }),
      ),
    [tasks.data, filter, today, navigation, setTaskDone],
  );

  return (
    <Screen title="Tasks">
      <SegmentedFilter options={TASK_FILTERS} selectedOption={filter} onSelect={setFilter} />
      <SectionedList
        sections={sections}
        scrollResetKey={filter}
        emptyState={
          tasks.data ? (
            <SyncedEmptyState
              syncStatus={syncStatus}
              onSync={syncNow}
              icon="checkbox-marked-outline"
              {...EMPTY_STATES[filter]}
            />
          ) : (
            <QueryFallback query={tasks} />
          )
        }
        addButton={{
          accessibleName: 'New task',
          onPress: () => navigation.navigate('TaskForm', {}),
        }}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
