import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  changeFeedQuerySchema,
  createChangeFeedSchema,
  readChangeFeed,
} from '../http/change-feed.js';
import { ApiError, createValidationError } from '../http/errors.js';
import { createListSchema, idParamsSchema } from '../http/field-schemas.js';
import { defineOperation, defineWriteOperation } from '../http/operation.js';
import {
  getContact,
  insertContact,
  listChangedContacts,
  searchContacts,
  updateContact,
} from './contact-queries.js';
import {
  BLANK_CONTACT_FIELDS,
  contactSchema,
  contactSearchQuerySchema,
  contactUpdateSchema,
  newContactSchema,
  type ContactFields,
} from './contact-schemas.js';

export const contactOperations = [
  defineOperation(
    {
      operationId: 'searchContacts',
      summary: 'List the first 50 contacts, by name, that match every word of q',
      method: 'get',
      path: '/contacts',
      query: contactSearchQuerySchema,
      response: createListSchema(contactSchema),
    },
    async ({ query, caller }, { pool }) => ({
      items: await searchContacts(pool, caller.tenantId, query.q ?? ''),
    }),
  ),

  defineOperation(
    {
      operationId: 'listContactChanges',
      summary: 'List the contacts that changed after the cursor',
      method: 'get',
      path: '/contacts/changes',
      query: changeFeedQuerySchema,
      response: createChangeFeedSchema(contactSchema).meta({ id: 'ContactChanges' }),
    },
    ({ query, caller }, { pool }) =>
      readChangeFeed(query.cursor, (after, limit) =>
        listChangedContacts(pool, caller.tenantId, after, limit),
      ),
  ),

  defineOperation(
    {
      operationId: 'getContact',
      summary: 'Get a contact',
      method: 'get',
      path: '/contacts/:id',
      params: idParamsSchema,
      response: contactSchema,
    },
    ({ params, caller }, { pool }) => getContact(pool, caller.tenantId, params.id),
  ),

  defineWriteOperation(
    {
      operationId: 'createContact',
      summary: 'Create a contact',
      method: 'post',
      path: '/contacts',
      body: newContactSchema,
      status: 201,
      response: contactSchema,
      errors: ['duplicate_id'],
    },
    ({ body, caller }, write) => {
      const contact = {
        id: randomUUID(),
        ...BLANK_CONTACT_FIELDS,
        ...body,
        updatedBy: caller.staffUserId,
      };
      assertHasName(contact);
      return insertContact(write, contact);
    },
  ),

  defineWriteOperation(
    {
      operationId: 'updateContact',
      summary: 'Change the given fields, unless the contact changed after updatedAt',
      method: 'patch',
      path: '/contacts/:id',
      params: idParamsSchema,
      body: contactUpdateSchema,
      response: contactSchema,
      errors: ['edit_conflict'],
      conflict: z
        .object({ code: z.literal('edit_conflict'), message: z.string(), contact: contactSchema })
        .meta({ id: 'EditConflict' }),
    },
    async ({ params, body, caller }, write) => {
      const contact = await getContact(write.client, write.tenantId, params.id);
      if (Date.parse(body.updatedAt) !== Date.parse(contact.updatedAt)) {
        const message = `updatedAt ${body.updatedAt} differs from the stored ${contact.updatedAt}`;
        throw new ApiError('edit_conflict', message, { contact });
      }
      const editedContact = { ...contact, ...body, updatedBy: caller.staffUserId };
      assertHasName(editedContact);
      return updateContact(write, editedContact);
    },
  ),
];

function assertHasName({ firstName, lastName }: ContactFields): void {
  if (firstName === '' && lastName === '') {
    throw createValidationError('firstName', 'Required when lastName is blank');
  }
}
