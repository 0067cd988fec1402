import { z } from 'zod';
import { idSchema } from '../http/field-schemas.js';

export const tenantSchema = z
  .object({
    id: idSchema,
    slug: z.string(),
    name: z.string(),
    timeZone: z.string(),
    currency: z.literal('USD'),
    paymentsEnabled: z.boolean(),
    processorAccountId: z.string().nullable(),
    terminalLocationId: z.string().nullable(),
  })
  .meta({ id: 'Tenant' });

export const staffUserSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    authSubject: z.string(),
    displayName: z.string(),
    email: z.string(),
  })
  .meta({ id: 'StaffUser' });

export type Tenant = z.infer<typeof tenantSchema>;
export type StaffUser = z.infer<typeof staffUserSchema>;
