import { createTransaction } from '../../src/Api/generated';
import { zPaymentConflict, zTransaction } from '../../src/Api/generated/zod.gen';
import {
  buildError,
  buildOneItemList,
  buildValidationError,
  type ContractCase,
  NO_CONTENT,
  NOT_FOUND,
  UNKNOWN_ID,
} from './contract-case';

const CASH_SALE = { amountCents: 500, method: 'cash' } as const;

export const TRANSACTION_CASES: ContractCase[] = [
  {
    operationId: 'createTransaction',
    condition: 'a check',
    arrangeRequest: () => ({ body: { amountCents: 500, method: 'check', checkNumber: '1187' } }),
    expected: {
      status: 201,
      schema: zTransaction,
      fields: { checkNumber: '1187', description: 'Sale', last4: null },
    },
  },
  {
    operationId: 'createTransaction',
    condition: 'a repeated request',
    async arrangeRequest({ client }) {
      const { data: transaction } = await createTransaction({ client, body: CASH_SALE });
      return { body: { ...CASH_SALE, id: transaction.id } };
    },
    expected: { status: 201, schema: zTransaction },
  },
  {
    operationId: 'createTransaction',
    condition: 'a void invoice',
    async arrangeRequest({ tenant }) {
      const contact = await tenant.addContact();
      const invoice = await tenant.addInvoice({ contactId: contact.id, status: 'void' });
      return { body: { ...CASH_SALE, invoiceId: invoice.id } };
    },
    expected: { status: 409, schema: zPaymentConflict, fields: { reason: 'invoice_void' } },
  },
  {
    operationId: 'createTransaction',
    condition: 'a tenant without payments',
    tenantFields: { paymentsEnabled: false },
    arrangeRequest: () => ({ body: CASH_SALE }),
    expected: buildError(403, 'payments_disabled'),
  },
  {
    operationId: 'listTransactions',
    condition: 'a period with one transaction',
    async arrangeRequest({ client }) {
      const { data: transaction } = await createTransaction({ client, body: CASH_SALE });
      const endTime = new Date(Date.parse(transaction.createdAt) + 1).toISOString();
      return { query: { startTime: transaction.createdAt, endTime } };
    },
    expected: buildOneItemList(zTransaction),
  },
  {
    operationId: 'listContactTransactions',
    condition: 'a contact with one transaction',
    async arrangeRequest({ client, tenant }) {
      const { id } = await tenant.addContact();
      await createTransaction({ client, body: { ...CASH_SALE, contactId: id } });
      return { path: { id } };
    },
    expected: buildOneItemList(zTransaction),
  },
  {
    operationId: 'sendReceipt',
    condition: 'an existing transaction',
    async arrangeRequest({ client }) {
      const { data: transaction } = await createTransaction({ client, body: CASH_SALE });
      return { body: { transactionId: transaction.id, email: 'ana@brightbakery.example' } };
    },
    expected: NO_CONTENT,
  },
  {
    operationId: 'sendReceipt',
    condition: 'an invalid email',
    arrangeRequest: () => ({ body: { transactionId: UNKNOWN_ID, email: 'ana' } }),
    expected: buildValidationError('email'),
  },
  {
    operationId: 'sendReceipt',
    condition: 'an unknown transactionId',
    arrangeRequest: () => ({
      body: { transactionId: UNKNOWN_ID, email: 'ana@brightbakery.example' },
    }),
    expected: NOT_FOUND,
  },
];
