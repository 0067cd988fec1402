import { z } from 'zod';
import { getContact } from '../contacts/contact-queries.js';
import { createValidationError } from '../http/errors.js';
import { createListSchema, idParamsSchema, timestampSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation, type Operation } from '../http/operation.js';
import {
  paymentConflictSchema,
  transactionRequestSchema,
  transactionSchema,
} from './payment-schemas.js';
import { recordManualPayment } from './record-transaction.js';
import { listContactTransactions, listTransactions } from './transaction-queries.js';

export const transactionOperations: Operation[] = [
  defineWriteOperation(
    {
      operationId: 'createTransaction',
      summary: 'Record cash or a check; the same id returns the same transaction',
      method: 'post',
      path: '/transactions',
      body: transactionRequestSchema,
      status: 201,
      response: transactionSchema,
      errors: ['payments_disabled', 'not_found', 'not_payable', 'duplicate_id'],
      conflict: paymentConflictSchema,
    },
    ({ body, caller }, write) => recordManualPayment(write, caller.staffUserId, body),
  ),

  defineOperation(
    {
      operationId: 'listTransactions',
      summary: 'List transactions from startTime until before endTime, newest first',
      method: 'get',
      path: '/transactions',
      query: z.object({ startTime: timestampSchema, endTime: timestampSchema }),
      response: createListSchema(transactionSchema),
    },
    async ({ query, caller }, { pool }) => {
      if (Date.parse(query.endTime) < Date.parse(query.startTime)) {
        throw createValidationError('endTime', `Must not precede startTime ${query.startTime}`);
      }
      return { items: await listTransactions(pool, caller.tenantId, query) };
    },
  ),

  defineOperation(
    {
      operationId: 'listContactTransactions',
      summary: "List a contact's transactions, newest first",
      method: 'get',
      path: '/contacts/:id/transactions',
      params: idParamsSchema,
      response: createListSchema(transactionSchema),
    },
    async ({ params, caller }, { pool }) => {
      await getContact(pool, caller.tenantId, params.id);
      return { items: await listContactTransactions(pool, caller.tenantId, params.id) };
    },
  ),
];
