import { z } from 'zod';
import {
  createRequiredTextSchema,
  elapsedMsSchema,
  idSchema,
  timestampSchema,
} from '../http/field-schemas.js';

export const noteSchema = z
  .object({
    id: idSchema,
    contactId: idSchema,
    authorId: idSchema,
    authorName: z.string(),
    body: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Note' });

export const newNoteSchema = z
  .object({
    id: idSchema.optional(),
    contactId: idSchema,
    body: createRequiredTextSchema(4000),
    elapsedMs: elapsedMsSchema.optional(),
  })
  .meta({ id: 'NewNote' });

export type Note = z.infer<typeof noteSchema>;
export type NewNote = z.infer<typeof newNoteSchema>;
