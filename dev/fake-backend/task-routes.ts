import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import { zNewTask, zTaskUpdate } from '../../src/Api/generated/zod.gen';
import { defineRoute, type RouteContext } from './routing';
import { advanceClock, getRecord, insertRecord, updateRecord } from './tenant-records';

function listOwnTasks({ records, staffUser }: RouteContext): Api.Task[] {
  return records.tasks.filter(task => task.assigneeId === staffUser.id);
}

export const taskRoutes = [
  defineRoute<Api.ListTasksResponse>('GET /tasks', 200, context => ({
    items: listOwnTasks(context),
  })),

  defineRoute<Api.Task>('POST /tasks', 201, ({ records, staffUser, body }) => {
    const { contactId, ...fields } = zNewTask.parse(body);
    return insertRecord(records.tasks, {
      id: generateUuid(),
      tenantId: records.tenant.id,
      assigneeId: staffUser.id,
      contactId: contactId ? getRecord(records.contacts, contactId).id : null,
      dueDate: null,
      done: false,
      ...fields,
      updatedAt: advanceClock(records),
    });
  }),

  defineRoute<Api.Task>('PATCH /tasks/{id}', 200, context => {
    const { records, id, body } = context;
    const changes = { ...zTaskUpdate.parse(body), updatedAt: advanceClock(records) };
    return updateRecord(records.tasks, getRecord(listOwnTasks(context), id).id, changes);
  }),
];
