import type { Transaction } from './Api/generated';

export type PaymentOrigin =
  | { kind: 'invoice'; contactId: string; invoiceId: string }
  | { kind: 'sale'; contactId?: string }
  | { kind: 'registration'; eventId: string; registrationId: string };

export type PaymentRouteParams = {
  /** The whole flow of a new payment: amount, Collect, and Receipt or Failure. */
  PaymentAmount: PaymentOrigin;
  /** The rest of the flow of a payment that was interrupted. */
  RecoveredPayment: undefined;
  /** The receipt of an earlier transaction. */
  Receipt: { transaction: Transaction };
  TodaysPayments: undefined;
  CardReader: undefined;
  SupportedDevices: undefined;
};
