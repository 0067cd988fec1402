import type { TaskFields } from '../Storage/pending-action';
import { readTasks, type TaskListEntry } from '../Storage/tasks';
import { buildTaskCreate, buildTaskUpdate } from '../Sync/action-builders';
import { cacheApi, withSession } from './base-apis';

export const taskApi = cacheApi.injectEndpoints({
  endpoints: build => ({
    getTasks: build.query<TaskListEntry[], void>({
      queryFn: withSession(({ database }) => readTasks(database)),
      providesTags: ['tasks', 'contacts'],
    }),
    getTask: build.query<TaskListEntry | null, string>({
      queryFn: withSession(async ({ database }, taskId) => {
        const [task] = await readTasks(database, ({ id }) => id === taskId);
        return task ?? null;
      }),
      providesTags: ['tasks', 'contacts'],
    }),
    createTask: build.mutation<void, TaskFields>({
      queryFn: withSession(({ queue }, fields) => queue.enqueue(buildTaskCreate(fields))),
    }),
    updateTask: build.mutation<void, { taskId: string; changes: Partial<TaskFields> }>({
      queryFn: withSession(async ({ queue }, { taskId, changes }) => {
        if (Object.keys(changes).length > 0) {
          await queue.enqueue(buildTaskUpdate(taskId, changes));
        }
      }),
    }),
  }),
});

export const { useGetTasksQuery, useGetTaskQuery, useCreateTaskMutation, useUpdateTaskMutation } =
  taskApi;
