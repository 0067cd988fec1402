import type { TenantWrite } from '../database/tenant-write.js';
import { ApiError } from '../http/errors.js';
import { createListSchema, idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation } from '../http/operation.js';
import { assertEventExists } from './event-queries.js';
import { insertRaffleDraw, listRaffleDraws } from './raffle-queries.js';
import { newRaffleDrawSchema, raffleDrawSchema, type NewRaffleDraw } from './raffle-schemas.js';
import { getRegistration } from './registration-queries.js';

export const raffleOperations = [
  defineOperation(
    {
      operationId: 'listRaffleDraws',
      summary: "List the event's raffle draws, newest first",
      method: 'get',
      path: '/events/:id/raffle-draws',
      params: idParamsSchema,
      response: createListSchema(raffleDrawSchema),
    },
    async ({ params, caller }, { pool }) => {
      await assertEventExists(pool, caller.tenantId, params.id);
      return { items: await listRaffleDraws(pool, caller.tenantId, params.id) };
    },
  ),

  defineWriteOperation(
    {
      operationId: 'createRaffleDraw',
      summary: 'Store a winner that a phone drew',
      method: 'post',
      path: '/raffle-draws',
      body: newRaffleDrawSchema,
      status: 201,
      response: raffleDrawSchema,
      errors: ['not_found', 'not_eligible', 'duplicate_id'],
    },
    async ({ body, caller }, write) => {
      await assertEventExists(write.client, write.tenantId, body.eventId);
      await assertEligible(write, body);
      return insertRaffleDraw(write, caller.staffUserId, body);
    },
  ),
];

async function assertEligible(
  { client, tenantId }: TenantWrite,
  draw: NewRaffleDraw,
): Promise<void> {
  const { id, eventId, status } = await getRegistration(client, tenantId, draw.registrationId);
  if (eventId !== draw.eventId) {
    throw new ApiError('not_eligible', `Registration ${id} belongs to another event`);
  }
  if (draw.isOfflineDraw) {
    return;
  }
  if (status !== 'checked_in') {
    throw new ApiError('not_eligible', `Registration ${id} is in status ${status}`);
  }
  if (draw.excludePreviousWinners) {
    // A resent draw must fail as duplicate_id: not_eligible would make the phone draw again.
    const storedDraws = await listRaffleDraws(client, tenantId, eventId);
    if (storedDraws.some(stored => stored.registrationId === id && stored.id !== draw.id)) {
      throw new ApiError('not_eligible', `Registration ${id} has already won at this event`);
    }
  }
}
