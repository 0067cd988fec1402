import { assertContactExists, getContact } from '../contacts/contact-queries.js';
import { createListSchema, idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation } from '../http/operation.js';
import { insertNote, listNotes } from './note-queries.js';
import { newNoteSchema, noteSchema } from './note-schemas.js';

export const noteOperations = [
  defineOperation(
    {
      operationId: 'listContactNotes',
      summary: "List a contact's notes, newest first",
      method: 'get',
      path: '/contacts/:id/notes',
      params: idParamsSchema,
      response: createListSchema(noteSchema),
    },
    async ({ params, caller }, { pool }) => {
      const contact = await getContact(pool, caller.tenantId, params.id);
      return { items: await listNotes(pool, caller.tenantId, contact.id) };
    },
  ),

  defineWriteOperation(
    {
      operationId: 'createNote',
      summary: 'Add a note to a contact',
      method: 'post',
      path: '/notes',
      body: newNoteSchema,
      status: 201,
      response: noteSchema,
      errors: ['not_found', 'duplicate_id'],
    },
    async ({ body, caller }, write) => {
      await assertContactExists(write, body.contactId);
      return insertNote(write, caller.staffUserId, body);
    },
  ),
];
