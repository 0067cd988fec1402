import { queryOptionalRow } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';

/** Stores `paymentId` whether or not a payment has it yet. */
export async function insertCancellation(write: TenantWrite, paymentId: string): Promise<void> {
  await write.client.query(
    `INSERT INTO payment_cancellations (tenant_id, payment_id) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [write.tenantId, paymentId],
  );
}

export async function hasCancellation(write: TenantWrite, paymentId: string): Promise<boolean> {
  const cancellation = await queryOptionalRow(
    write.client,
    'SELECT payment_id FROM payment_cancellations WHERE tenant_id = $1 AND payment_id = $2',
    [write.tenantId, paymentId],
  );
  return cancellation !== null;
}
