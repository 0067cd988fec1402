import { createTask } from '../../src/Api/generated';
import { zTask } from '../../src/Api/generated/zod.gen';
import {
  buildOneItemList,
  buildValidationError,
  type ContractCase,
  NOT_FOUND,
  UNKNOWN_ID,
} from './contract-case';

const NEW_TASK = { title: 'Send the renewal packet', dueDate: '2030-01-08' };

export const TASK_CASES: ContractCase[] = [
  {
    operationId: 'createTask',
    condition: 'a title and a due date',
    arrangeRequest: () => ({ body: NEW_TASK }),
    expected: { status: 201, schema: zTask, fields: { ...NEW_TASK, done: false } },
  },
  {
    operationId: 'createTask',
    condition: 'a blank title',
    arrangeRequest: () => ({ body: { title: ' ' } }),
    expected: buildValidationError('title'),
  },
  {
    operationId: 'listTasks',
    condition: 'a staff user with one task',
    async arrangeRequest({ client }) {
      await createTask({ client, body: NEW_TASK });
    },
    expected: buildOneItemList(zTask),
  },
  {
    operationId: 'updateTask',
    condition: 'an existing task',
    async arrangeRequest({ client }) {
      const { data: task } = await createTask({ client, body: NEW_TASK });
      return { path: { id: task.id }, body: { done: true } };
    },
    expected: { status: 200, schema: zTask, fields: { ...NEW_TASK, done: true } },
  },
  {
    operationId: 'updateTask',
    condition: 'an unknown id',
    arrangeRequest: () => ({ path: { id: UNKNOWN_ID }, body: { done: true } }),
    expected: NOT_FOUND,
  },
];
