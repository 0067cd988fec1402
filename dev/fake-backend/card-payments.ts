import type { Payment } from '../../src/Api/generated';
import type { CardOutcome } from '../services/present-card';
import { getRecord, type TenantRecords } from './tenant-records';
import type { PaymentTerms } from './transactions';

export interface CardPayment extends PaymentTerms {
  clientSecret: string;
  /** The fields of the API's Payment that differ from their defaults. */
  state: Partial<Payment>;
}

/** A Transaction of any method reads as a succeeded Payment. */
export function describePayment(records: TenantRecords, id: string): Payment {
  const transaction = records.transactions.find(candidate => candidate.id === id) ?? null;
  return {
    id,
    status: 'pending',
    pendingState: null,
    isAuthorized: false,
    failureCode: null,
    declineCode: null,
    payableCents: null,
    transaction,
    ...(transaction ? { status: 'succeeded' } : getRecord(records.payments, id).state),
  };
}

export function presentCard(
  tenants: TenantRecords[],
  clientSecret: string,
  outcome: CardOutcome,
): void {
  const payment = tenants
    .flatMap(records => records.payments)
    .find(candidate => candidate.clientSecret === clientSecret);
  if (payment?.state.pendingState !== 'awaiting_card') {
    throw new Error(`No payment with clientSecret ${clientSecret} is in state awaiting_card`);
  }
  payment.state =
    outcome === 'decline'
      ? {
          pendingState: 'awaiting_card',
          failureCode: 'card_declined',
          declineCode: 'insufficient_funds',
        }
      : { pendingState: 'authorized', isAuthorized: true };
}
