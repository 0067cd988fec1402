import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/field-schemas.js';

const ticketTypeSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    name: z.string(),
    priceCents: z.int().nullable().describe('Null if unknown; such a type is not sold to walk-ups'),
  })
  .meta({ id: 'TicketType' });

export const eventSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    name: z.string(),
    startsAt: timestampSchema,
    location: z.string().nullable(),
    ticketTypes: z.array(ticketTypeSchema),
    registeredCount: z.int().describe('Registrations in status registered or checked_in'),
    checkedInCount: z.int(),
  })
  .meta({ id: 'Event' });

export type Event = z.infer<typeof eventSchema>;
export type TicketType = z.infer<typeof ticketTypeSchema>;
