import { z } from 'zod';
import {
  createNullableSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  phoneSchema,
  timestampSchema,
} from '../http/field-schemas.js';

const membershipStatusSchema = z
  .enum(['active', 'lapsed', 'prospect', 'none'])
  .meta({ id: 'MembershipStatus' });

/** The fields that staff edit. */
export const contactFieldsSchema = z.object({
  firstName: createTextSchema(100),
  // An organization's name is its last name, so this limit equals that of company.
  lastName: createTextSchema(200),
  company: createNullableSchema(createTextSchema(200)),
  email: createNullableSchema(emailSchema),
  phone: createNullableSchema(phoneSchema),
  address: createNullableSchema(createTextSchema(500)),
});

export const BLANK_CONTACT_FIELDS: ContactFields = {
  firstName: '',
  lastName: '',
  company: null,
  email: null,
  phone: null,
  address: null,
};

export const contactSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    ...contactFieldsSchema.shape,
    membershipStatus: membershipStatusSchema,
    balanceCents: z.int(),
    organizationContactId: idSchema.nullable(),
    searchText: z.string().describe('The normalized text that search matches and sorts by'),
    updatedAt: timestampSchema,
    updatedBy: idSchema.nullable().describe('Null when an import made the latest change'),
    updatedByName: z.string().nullable(),
  })
  .meta({ id: 'Contact' });

export const newContactSchema = z
  .object({ id: idSchema.optional(), ...contactFieldsSchema.partial().shape })
  .meta({ id: 'NewContact', description: 'firstName or lastName must not be blank' });

export const contactUpdateSchema = z
  .object({
    updatedAt: timestampSchema.describe('The updatedAt of the contact that was edited'),
    ...contactFieldsSchema.partial().shape,
  })
  .meta({ id: 'ContactUpdate' });

export const contactSearchQuerySchema = z.object({ q: createTextSchema(254).optional() });

export type Contact = z.infer<typeof contactSchema>;
export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;
