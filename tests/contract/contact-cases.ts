import { randomUUID } from 'node:crypto';

import { createContact, createNote } from '../../src/Api/generated';
import {
  zContact,
  zContactChanges,
  zEditConflict,
  zInvoice,
  zNote,
} from '../../src/Api/generated/zod.gen';
import {
  buildError,
  buildOneItemList,
  buildValidationError,
  type ContractCase,
  NOT_FOUND,
  UNKNOWN_ID,
} from './contract-case';

export const CONTACT_CASES: ContractCase[] = [
  {
    operationId: 'searchContacts',
    condition: 'a query that matches one contact',
    async arrangeRequest({ tenant }) {
      await tenant.addContact({ company: 'Bright Bakery' });
      await tenant.addContact({ company: 'Wright Roofing' });
      return { query: { q: 'bright' } };
    },
    expected: buildOneItemList(zContact),
  },
  {
    operationId: 'listContactChanges',
    condition: 'the first page',
    async arrangeRequest({ tenant }) {
      await tenant.addContact({ firstName: 'Ana' });
    },
    expected: {
      status: 200,
      schema: zContactChanges,
      fields: { items: [{ firstName: 'Ana' }], hasMore: false },
    },
  },
  {
    operationId: 'createContact',
    condition: 'a first name alone',
    arrangeRequest: () => ({ body: { firstName: 'Ana' } }),
    expected: { status: 201, schema: zContact, fields: { lastName: '', company: null } },
  },
  {
    operationId: 'createContact',
    condition: 'a body without a name',
    arrangeRequest: () => ({ body: { company: 'Bright Bakery' } }),
    expected: buildValidationError('firstName'),
  },
  {
    operationId: 'createContact',
    condition: 'an existing id',
    async arrangeRequest({ tenant }) {
      const { id } = await tenant.addContact();
      return { body: { id, firstName: 'Ana' } };
    },
    expected: buildError(409, 'duplicate_id'),
  },
  {
    operationId: 'createContact',
    condition: 'a repeated Idempotency-Key',
    async arrangeRequest({ client }) {
      const id = randomUUID();
      const options = { body: { id, firstName: 'Ana' }, headers: { 'Idempotency-Key': id } };
      await createContact({ client, ...options });
      return options;
    },
    expected: { status: 201, schema: zContact },
  },
  {
    operationId: 'getContact',
    condition: 'a contact with a partly paid invoice',
    async arrangeRequest({ tenant }) {
      const { id } = await tenant.addContact();
      await tenant.addInvoice({ contactId: id, totalCents: 10_000, paidCents: 4000 });
      return { path: { id } };
    },
    expected: { status: 200, schema: zContact, fields: { balanceCents: 6000 } },
  },
  {
    operationId: 'getContact',
    condition: 'an unknown id',
    arrangeRequest: () => ({ path: { id: UNKNOWN_ID } }),
    expected: NOT_FOUND,
  },
  {
    operationId: 'updateContact',
    condition: 'the current updatedAt',
    async arrangeRequest({ tenant }) {
      const { id, updatedAt } = await tenant.addContact();
      return { path: { id }, body: { updatedAt, phone: '555 0100 22' } };
    },
    expected: {
      status: 200,
      schema: zContact,
      fields: { phone: '555 0100 22', updatedByName: 'Dana Whitfield' },
    },
  },
  {
    operationId: 'updateContact',
    condition: 'a stale updatedAt',
    async arrangeRequest({ tenant }) {
      const { id } = await tenant.addContact();
      return {
        path: { id },
        body: { updatedAt: '2020-01-01T00:00:00.000Z', phone: '555 0100 22' },
      };
    },
    expected: buildError(409, 'edit_conflict', zEditConflict),
  },
  {
    operationId: 'createNote',
    condition: 'an existing contact',
    async arrangeRequest({ tenant }) {
      const { id } = await tenant.addContact();
      return { body: { contactId: id, body: 'Renewing in March' } };
    },
    expected: { status: 201, schema: zNote, fields: { authorName: 'Dana Whitfield' } },
  },
  {
    operationId: 'createNote',
    condition: 'an unknown contactId',
    arrangeRequest: () => ({ body: { contactId: UNKNOWN_ID, body: 'Renewing in March' } }),
    expected: NOT_FOUND,
  },
  {
    operationId: 'listContactNotes',
    condition: 'a contact with one note',
    async arrangeRequest({ client, tenant }) {
      const { id } = await tenant.addContact();
      await createNote({ client, body: { contactId: id, body: 'Renewing in March' } });
      return { path: { id } };
    },
    expected: buildOneItemList(zNote),
  },
  {
    operationId: 'listContactInvoices',
    condition: 'a contact with one invoice',
    async arrangeRequest({ tenant }) {
      const { id } = await tenant.addContact();
      await tenant.addInvoice({ contactId: id });
      return { path: { id } };
    },
    expected: buildOneItemList(zInvoice),
  },
];
