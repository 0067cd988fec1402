import { z } from 'zod';
import { contactFieldsSchema } from '../contacts/contact-schemas.js';
import {
  createRequiredTextSchema,
  elapsedMsSchema,
  idSchema,
  timestampSchema,
} from '../http/field-schemas.js';

const registrationStatusSchema = z
  .enum(['registered', 'checked_in', 'cancelled', 'pending_payment'])
  .meta({ id: 'RegistrationStatus' });

export const registrationSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    contactId: idSchema.nullable(),
    name: z.string(),
    company: z.string().nullable(),
    email: z.string().nullable(),
    ticketTypeId: idSchema,
    qrCode: z.string(),
    status: registrationStatusSchema,
    checkInId: idSchema.nullable(),
    checkedInAt: timestampSchema.nullable(),
    checkedInBy: idSchema.nullable(),
    checkedInByName: z.string().nullable(),
    walkUp: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Registration' });

export const newCheckInSchema = z
  .object({ checkInId: idSchema.optional(), elapsedMs: elapsedMsSchema.optional() })
  .meta({ id: 'NewCheckIn' });

/** The error code for a check-in in each status that refuses one. */
export const CHECK_IN_ERROR_CODES = {
  checked_in: 'already_checked_in',
  cancelled: 'registration_cancelled',
  pending_payment: 'payment_required',
} as const;

export const checkInConflictSchema = z
  .object({
    code: z.enum(CHECK_IN_ERROR_CODES),
    message: z.string(),
    registration: registrationSchema,
  })
  .meta({ id: 'CheckInConflict' });

export const newWalkUpSchema = z
  .object({
    id: idSchema.optional(),
    // Fits a contact's first name, a space and last name.
    name: createRequiredTextSchema(301),
    company: contactFieldsSchema.shape.company.optional(),
    email: contactFieldsSchema.shape.email.optional(),
    ticketTypeId: idSchema,
    contactId: idSchema.nullable().optional(),
    elapsedMs: elapsedMsSchema.optional(),
  })
  .meta({ id: 'NewWalkUp' });

export type Registration = z.infer<typeof registrationSchema>;
export type NewCheckIn = z.infer<typeof newCheckInSchema>;
export type NewWalkUp = z.infer<typeof newWalkUpSchema>;
