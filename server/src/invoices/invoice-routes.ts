import { getContact } from '../contacts/contact-queries.js';
import { createListSchema, idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, type Operation } from '../http/operation.js';
import { listContactInvoices } from './invoice-queries.js';
import { invoiceSchema } from './invoice-schemas.js';

export const invoiceOperations: Operation[] = [
  defineOperation(
    {
      operationId: 'listContactInvoices',
      summary: "List a contact's invoices by due date",
      method: 'get',
      path: '/contacts/:id/invoices',
      params: idParamsSchema,
      response: createListSchema(invoiceSchema),
    },
    async ({ params, caller }, { pool }) => {
      await getContact(pool, caller.tenantId, params.id);
      return { items: await listContactInvoices(pool, caller.tenantId, params.id) };
    },
  ),
];
