import { z } from 'zod';
import {
  changeFeedQuerySchema,
  createChangeFeedSchema,
  readChangeFeed,
} from '../http/change-feed.js';
import { idParamsSchema, idSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation } from '../http/operation.js';
import { checkInRegistration, registerWalkUp, undoCheckIn } from './check-in.js';
import { assertEventExists } from './event-queries.js';
import { listChangedRegistrations } from './registration-queries.js';
import {
  CHECK_IN_ERROR_CODES,
  checkInConflictSchema,
  newCheckInSchema,
  newWalkUpSchema,
  registrationSchema,
} from './registration-schemas.js';

export const registrationOperations = [
  defineOperation(
    {
      operationId: 'listRegistrationChanges',
      summary: "List the event's registrations that changed after the cursor",
      method: 'get',
      path: '/events/:id/registrations',
      params: idParamsSchema,
      query: changeFeedQuerySchema,
      response: createChangeFeedSchema(registrationSchema).meta({ id: 'RegistrationChanges' }),
    },
    async ({ params, query, caller }, { pool }) => {
      await assertEventExists(pool, caller.tenantId, params.id);
      return readChangeFeed(query.cursor, (after, limit) =>
        listChangedRegistrations(pool, caller.tenantId, params.id, after, limit),
      );
    },
  ),

  defineWriteOperation(
    {
      operationId: 'checkInRegistration',
      summary: 'Check an attendee in',
      method: 'post',
      path: '/registrations/:id/check-in',
      params: idParamsSchema,
      body: newCheckInSchema,
      response: registrationSchema,
      errors: Object.values(CHECK_IN_ERROR_CODES),
      conflict: checkInConflictSchema,
    },
    ({ params, body, caller }, write) =>
      checkInRegistration(write, caller.staffUserId, params.id, body),
  ),

  defineWriteOperation(
    {
      operationId: 'undoCheckIn',
      summary: 'Undo the current check-in, unless checkInId names another',
      method: 'delete',
      path: '/registrations/:id/check-in',
      params: idParamsSchema,
      query: z.object({ checkInId: idSchema.optional() }),
      response: registrationSchema,
    },
    ({ params, query }, write) => undoCheckIn(write, params.id, query.checkInId),
  ),

  defineWriteOperation(
    {
      operationId: 'createWalkUp',
      summary: 'Register a walk-up: checked_in if the ticket is free, else pending_payment',
      method: 'post',
      path: '/events/:id/walk-ups',
      params: idParamsSchema,
      body: newWalkUpSchema,
      status: 201,
      response: registrationSchema,
      errors: ['payments_disabled', 'duplicate_id'],
    },
    ({ params, body, caller }, write) => registerWalkUp(write, caller.staffUserId, params.id, body),
  ),
];
