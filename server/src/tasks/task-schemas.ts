import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../http/field-schemas.js';

const taskFieldsSchema = z.object({
  title: createRequiredTextSchema(200),
  dueDate: dateSchema.nullable(),
  contactId: idSchema.nullable(),
  done: z.boolean(),
});

export const taskSchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    assigneeId: idSchema,
    ...taskFieldsSchema.shape,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Task' });

export const newTaskSchema = taskFieldsSchema
  .partial({ dueDate: true, contactId: true, done: true })
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewTask' });

export const taskUpdateSchema = taskFieldsSchema.partial().meta({ id: 'TaskUpdate' });

export type Task = z.infer<typeof taskSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
