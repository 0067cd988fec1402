import { z } from 'zod';
import { ApiError } from '../http/errors.js';
import { emailSchema, idSchema } from '../http/field-schemas.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { requirePaymentsEnabled } from '../payments/payment-terms.js';
import { getTransaction, updateReceiptEmail } from '../payments/transaction-queries.js';
import { getTenant } from '../tenants/tenant-queries.js';
import { buildReceiptMessage } from './receipt-message.js';
import { getChipFields } from './receipt-queries.js';

export const receiptOperations: Operation[] = [
  defineOperation(
    {
      operationId: 'sendReceipt',
      summary: "Email a transaction's receipt",
      method: 'post',
      path: '/receipts',
      body: z
        .object({ transactionId: idSchema, email: emailSchema })
        .meta({ id: 'ReceiptRequest' }),
      status: 204,
      errors: ['payments_disabled', 'not_found', 'receipt_not_sent'],
    },
    async ({ body: { transactionId, email }, caller: { tenantId } }, { pool, mailer }) => {
      const transaction = await getTransaction(pool, tenantId, transactionId);
      await requirePaymentsEnabled(pool, tenantId);
      const chipFields = await getChipFields(pool, tenantId, transactionId);
      const message = buildReceiptMessage(await getTenant(pool, tenantId), transaction, chipFields);
      try {
        await mailer.sendMail({ ...message, to: email });
      } catch (cause) {
        const reason = `The SMTP server did not accept the receipt of transaction ${transactionId}`;
        throw new ApiError('receipt_not_sent', reason, {}, { cause });
      }
      await updateReceiptEmail(pool, tenantId, transactionId, email);
    },
  ),
];
