import { z } from 'zod';
import { elapsedMsSchema, idSchema, timestampSchema } from '../http/field-schemas.js';

export const raffleDrawSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    registrationId: idSchema,
    drawnAt: timestampSchema,
    drawnBy: idSchema,
  })
  .meta({ id: 'RaffleDraw' });

export const newRaffleDrawSchema = z
  .object({
    id: idSchema.optional(),
    eventId: idSchema,
    registrationId: idSchema,
    excludePreviousWinners: z.boolean().optional(),
    isOfflineDraw: z
      .boolean()
      .optional()
      .describe('Skips the eligibility check, because the winner was already announced'),
    elapsedMs: elapsedMsSchema.optional(),
  })
  .meta({ id: 'NewRaffleDraw' });

export type RaffleDraw = z.infer<typeof raffleDrawSchema>;
export type NewRaffleDraw = z.infer<typeof newRaffleDrawSchema>;
