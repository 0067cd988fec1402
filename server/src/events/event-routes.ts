import { createListSchema } from '../http/field-schemas.js';
import { defineOperation } from '../http/operation.js';
import { listCurrentEvents } from './event-queries.js';
import { eventSchema } from './event-schemas.js';

export const eventOperations = [
  defineOperation(
    {
      operationId: 'listEvents',
      summary: 'List the events that start 24 hours ago or later',
      method: 'get',
      path: '/events',
      response: createListSchema(eventSchema),
    },
    async ({ caller }, { pool }) => ({ items: await listCurrentEvents(pool, caller.tenantId) }),
  ),
];
