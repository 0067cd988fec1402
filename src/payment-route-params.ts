import type { Transaction } from './Api/generated';

export type PaymentRouteParams = {
  PaymentAmount:
    | { kind: 'invoice'; contactId: string; invoiceId: string }
    | { kind: 'sale'; contactId?: string }
    | { kind: 'registration'; eventId: string; registrationId: string };
  Receipt: { transaction: Transaction };
  TodaysPayments: undefined;
  CardReader: undefined;
  SupportedDevices: undefined;
};
