import { assertContactExists } from '../contacts/contact-queries.js';
import { createListSchema, idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation } from '../http/operation.js';
import { getOwnTask, insertTask, listOwnTasks, updateTask } from './task-queries.js';
import { newTaskSchema, taskSchema, taskUpdateSchema } from './task-schemas.js';

export const taskOperations = [
  defineOperation(
    {
      operationId: 'listTasks',
      summary: "List the caller's tasks by due date",
      method: 'get',
      path: '/tasks',
      response: createListSchema(taskSchema),
    },
    async ({ caller }, { pool }) => ({ items: await listOwnTasks(pool, caller) }),
  ),

  defineWriteOperation(
    {
      operationId: 'createTask',
      summary: 'Create a task assigned to the caller',
      method: 'post',
      path: '/tasks',
      body: newTaskSchema,
      status: 201,
      response: taskSchema,
      errors: ['not_found', 'duplicate_id'],
    },
    async ({ body, caller }, write) => {
      await assertContactExists(write, body.contactId);
      return insertTask(write, caller.staffUserId, body);
    },
  ),

  defineWriteOperation(
    {
      operationId: 'updateTask',
      summary: "Change the given fields of one of the caller's tasks",
      method: 'patch',
      path: '/tasks/:id',
      params: idParamsSchema,
      body: taskUpdateSchema,
      response: taskSchema,
    },
    async ({ params, body, caller }, write) => {
      const task = await getOwnTask(write.client, caller, params.id);
      await assertContactExists(write, body.contactId);
      return updateTask(write, { ...task, ...body });
    },
  ),
];
