import type { TaskListEntry } from '../Storage/tasks';

export const TASK_FILTERS = ['Open', 'Done'] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

interface TaskGroup {
  title?: string;
  tasks: TaskListEntry[];
}

const OPEN_GROUP_TITLES = ['Overdue', 'Today', 'Later'];

function getGroupTitle({ dueDate }: TaskListEntry, today: string): string {
  if (dueDate === null || dueDate > today) {
    return 'Later';
  }
  return dueDate === today ? 'Today' : 'Overdue';
}

/** `tasks` is ordered by due date. The done tasks form one group, with the latest first. */
export function groupTasks(tasks: TaskListEntry[], filter: TaskFilter, today: string): TaskGroup[] {
  if (filter === 'Done') {
    return [{ tasks: tasks.filter(task => task.done).reverse() }];
  }
  return OPEN_GROUP_TITLES.map(title => ({
    title,
    tasks: tasks.filter(task => !task.done && getGroupTitle(task, today) === title),
  }));
}
