import type { PaymentMethod } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';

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
  await executor.execute('REPLACE INTO unfinished_payments (id, record) VALUES (?, ?)', [
    payment.id,
    JSON.stringify(payment),
  ]);
}

export function listUnfinishedPayments(executor: SqlExecutor): Promise<UnfinishedPayment[]> {
  return selectRecords(executor, 'unfinished_payments', 'ORDER BY rowid');
}

export async function deleteUnfinishedPayment(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM unfinished_payments WHERE id = ?', [id]);
}
