import { useCallback } from 'react';

import { useUpdateTaskMutation } from './task-endpoints';

/** Returns a function that queues the change, and rejects if SQLite cannot store it. */
export function useSetTaskDone(): (taskId: string, done: boolean) => Promise<void> {
  const [updateTask] = useUpdateTaskMutation();
  return useCallback(
    (taskId, done) => updateTask({ taskId, changes: { done } }).unwrap(),
    [updateTask],
  );
}
