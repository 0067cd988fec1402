import type { PaymentMethod } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';

export interface PaymentLinks {
  contactId?: string;
  invoiceId?: string;
  registrationId?: string;
  /** The event of `registrationId`. */
  eventId?: string;
}

export interface PaymentTerms extends PaymentLinks {
  method: PaymentMethod;
  amountCents: number;
  description: string | null;
  checkNumber: string | null;
  payerName: string | null;
}

/** Stored before the first request, and deleted once the payment's final status has been shown. */
export interface UnfinishedPayment extends PaymentTerms {
  id: string;
  /** Staff left it as not charged, or chose to cancel it, so it is canceled without asking. */
  isAbandoned: boolean;
}

export async function saveUnfinishedPayment(
  executor: SqlExecutor,
  payment: UnfinishedPayment,
): Promise<void> {
  await executor.execute('INSERT OR REPLACE INTO unfinished_payments (id, data) VALUES (?, ?)', [
    payment.id,
    JSON.stringify(payment),
  ]);
}

export async function listUnfinishedPayments(executor: SqlExecutor): Promise<UnfinishedPayment[]> {
  const rows = await executor.execute<{ data: string }>(
    'SELECT data FROM unfinished_payments ORDER BY rowid',
  );
  return rows.map(row => JSON.parse(row.data) as UnfinishedPayment);
}

export async function deleteUnfinishedPayment(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM unfinished_payments WHERE id = ?', [id]);
}
