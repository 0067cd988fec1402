import { authOperations } from './auth/auth-routes.js';
import { contactOperations } from './contacts/contact-routes.js';
import { eventOperations } from './events/event-routes.js';
import { raffleOperations } from './events/raffle-routes.js';
import { registrationOperations } from './events/registration-routes.js';
import { healthOperations } from './http/health-routes.js';
import type { Operation } from './http/operation.js';
import { invoiceOperations } from './invoices/invoice-routes.js';
import { noteOperations } from './notes/note-routes.js';
import { paymentOperations } from './payments/payment-routes.js';
import { transactionOperations } from './payments/transaction-routes.js';
import { webhookOperations } from './payments/webhook-routes.js';
import { receiptOperations } from './receipts/receipt-routes.js';
import { taskOperations } from './tasks/task-routes.js';

/** Every route. The router and openapi.json are both built from this list. */
export const operations: Operation[] = [
  ...healthOperations,
  ...authOperations,
  ...contactOperations,
  ...noteOperations,
  ...taskOperations,
  ...eventOperations,
  ...registrationOperations,
  ...raffleOperations,
  ...invoiceOperations,
  ...paymentOperations,
  ...transactionOperations,
  ...receiptOperations,
  ...webhookOperations,
];
