import { randomUUID } from 'node:crypto';
import type { Caller } from '../auth/tokens.js';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { requireRecord } from '../http/errors.js';
import type { NewTask, Task } from './task-schemas.js';

const TASK_COLUMNS = `
  id, tenant_id AS "tenantId", assignee_id AS "assigneeId", contact_id AS "contactId", title,
  due_date AS "dueDate", done, updated_at AS "updatedAt"`;

export function listOwnTasks(database: Queryable, caller: Caller): Promise<Task[]> {
  return queryRows(
    database,
    `SELECT ${TASK_COLUMNS} FROM tasks
     WHERE tenant_id = $1 AND assignee_id = $2
     ORDER BY due_date NULLS LAST, title, id`,
    [caller.tenantId, caller.staffUserId],
  );
}

/** Throws `not_found` unless the task is assigned to `caller`. */
export async function getOwnTask(
  database: Queryable,
  caller: Caller,
  taskId: string,
): Promise<Task> {
  const task = await queryOptionalRow<Task>(
    database,
    `SELECT ${TASK_COLUMNS} FROM tasks WHERE tenant_id = $1 AND assignee_id = $2 AND id = $3`,
    [caller.tenantId, caller.staffUserId, taskId],
  );
  return requireRecord(task, 'Task', taskId);
}

export function insertTask(write: TenantWrite, assigneeId: string, task: NewTask): Promise<Task> {
  const { id = randomUUID(), contactId = null, title, dueDate = null, done = false } = task;
  return queryRow(
    write.client,
    `INSERT INTO tasks (tenant_id, id, assignee_id, contact_id, title, due_date, done, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${TASK_COLUMNS}`,
    [write.tenantId, id, assigneeId, contactId, title, dueDate, done, write.writeTime],
  );
}

export function updateTask(write: TenantWrite, task: Task): Promise<Task> {
  return queryRow(
    write.client,
    `UPDATE tasks SET contact_id = $3, title = $4, due_date = $5, done = $6, updated_at = $7
     WHERE tenant_id = $1 AND id = $2
     RETURNING ${TASK_COLUMNS}`,
    [write.tenantId, task.id, task.contactId, task.title, task.dueDate, task.done, write.writeTime],
  );
}
