import { formatContactName } from '../Formatting/names';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import { getContactsById } from './contacts';
import type { TaskFields } from './pending-action';
import { listPendingActions } from './pending-actions';

/** A task with the pending actions applied. The server may not have it yet. */
interface LocalTask extends TaskFields {
  id: string;
}

export interface TaskListEntry extends LocalTask {
  contactName: string | null;
}

async function getTasksById(executor: SqlExecutor): Promise<Map<string, LocalTask>> {
  const actions = await listPendingActions(executor, ['task']);
  const cachedTasks = await selectRecords<LocalTask>(executor, 'tasks');
  const tasksById = new Map(cachedTasks.map(task => [task.id, task]));
  for (const { payload } of actions) {
    const task = tasksById.get(payload.taskId);
    if (task !== undefined) {
      tasksById.set(task.id, { ...task, ...payload.fields });
    } else if (payload.isNew) {
      tasksById.set(payload.taskId, { id: payload.taskId, ...payload.fields });
    }
  }
  return tasksById;
}

function getSortKey(task: LocalTask): string {
  return `${task.dueDate ?? '9999-99-99'} ${task.title.toLowerCase()} ${task.id}`;
}

/** Returns the tasks that satisfy `predicate`, by due date and title, with undated tasks last. */
export async function readTasks(
  executor: SqlExecutor,
  predicate: (task: LocalTask) => boolean = () => true,
): Promise<TaskListEntry[]> {
  const tasks = [...(await getTasksById(executor)).values()].filter(predicate);
  const contactIds = tasks.flatMap(task => task.contactId ?? []);
  const contactsById = await getContactsById(executor, contactIds);
  return tasks
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map(task => {
      const contact = task.contactId === null ? undefined : contactsById.get(task.contactId);
      return { ...task, contactName: contact ? formatContactName(contact) : null };
    });
}
