import { z } from 'zod';
import { queryOptionalRow } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import { createValidationError } from './errors.js';

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(255).optional(),
});

interface IdempotencyScope {
  staffUserId: string;
  operationId: string;
  key: string | undefined;
}

/**
 * Returns the response stored under `key`, or else runs `handler` and stores its response in the
 * same transaction. A failure rolls back, so it does not consume the key.
 */
export async function runIdempotently(
  { client, tenantId }: TenantWrite,
  { staffUserId, operationId, key }: IdempotencyScope,
  handler: () => Promise<unknown>,
): Promise<unknown> {
  if (key === undefined) {
    return handler();
  }
  const stored = await queryOptionalRow<{ operationId: string; response: unknown }>(
    client,
    {
      name: 'find-idempotency-key',
      text: `SELECT operation_id AS "operationId", response FROM idempotency_keys
             WHERE tenant_id = $1 AND staff_user_id = $2 AND key = $3`,
    },
    [tenantId, staffUserId, key],
  );
  if (stored !== null) {
    if (stored.operationId !== operationId) {
      throw createValidationError('Idempotency-Key', `Already used for ${stored.operationId}`);
    }
    return stored.response;
  }
  const response = await handler();
  await client.query(
    {
      name: 'insert-idempotency-key',
      text: `INSERT INTO idempotency_keys (tenant_id, staff_user_id, key, operation_id, response, expires_at)
             VALUES ($1, $2, $3, $4, $5, now() + interval '90 days')`,
    },
    [tenantId, staffUserId, key, operationId, JSON.stringify(response)],
  );
  return response;
}
