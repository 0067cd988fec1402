import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../http/field-schemas.js';

export const invoiceSchema = z
  .object({
    id: idSchema,
    contactId: idSchema,
    number: z.string(),
    totalCents: z.int(),
    paidCents: z.int(),
    status: z.enum(['open', 'paid', 'void']),
    dueDate: dateSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Invoice' });

export type Invoice = z.infer<typeof invoiceSchema>;
