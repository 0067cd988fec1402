import { v4 as generateUuid } from 'uuid';

import type * as Api from '../../src/Api/generated';
import { zContactUpdate, zNewContact, zNewNote } from '../../src/Api/generated/zod.gen';
import { buildContactSearchText, splitSearchWords } from '../../src/Storage/search-text';
import { defineRoute, type RouteContext, RouteError } from './routing';
import {
  advanceClock,
  getActionTime,
  getRecord,
  insertRecord,
  readChangeFeed,
  sortNewestFirst,
  updateRecord,
} from './tenant-records';

export const BLANK_CONTACT_FIELDS = {
  firstName: '',
  lastName: '',
  company: null,
  email: null,
  phone: null,
  address: null,
};

const SEARCH_RESULT_LIMIT = 50;

type EditedContact = Omit<Api.Contact, 'searchText' | 'updatedAt' | 'updatedBy' | 'updatedByName'>;

function completeContact(
  { records, staffUser }: RouteContext,
  contact: EditedContact,
): Api.Contact {
  if (contact.firstName === '' && contact.lastName === '') {
    throw new RouteError(400, 'validation_failed', { field: 'firstName' });
  }
  return {
    ...contact,
    searchText: buildContactSearchText(contact),
    updatedAt: advanceClock(records),
    updatedBy: staffUser.id,
    updatedByName: staffUser.displayName,
  };
}

export const contactRoutes = [
  defineRoute<Api.SearchContactsResponse>('GET /contacts', 200, ({ records, query }) => {
    const words = splitSearchWords(query.q ?? '');
    const matches = records.contacts
      .filter(contact => words.every(word => contact.searchText.includes(word)))
      .sort((left, right) => left.searchText.localeCompare(right.searchText));
    return { items: matches.slice(0, SEARCH_RESULT_LIMIT) };
  }),

  defineRoute<Api.ListContactChangesResponse>('GET /contacts/changes', 200, ({ records, query }) =>
    readChangeFeed(records.contacts, query.cursor),
  ),

  defineRoute<Api.Contact>('GET /contacts/{id}', 200, ({ records, id }) =>
    getRecord(records.contacts, id),
  ),

  defineRoute<Api.Contact>('POST /contacts', 201, context => {
    const contact = completeContact(context, {
      id: generateUuid(),
      tenantId: context.records.tenant.id,
      ...BLANK_CONTACT_FIELDS,
      membershipStatus: 'none',
      balanceCents: 0,
      organizationContactId: null,
      ...zNewContact.parse(context.body),
    });
    return insertRecord(context.records.contacts, contact);
  }),

  defineRoute<Api.Contact>('PATCH /contacts/{id}', 200, context => {
    const { updatedAt, ...fields } = zContactUpdate.parse(context.body);
    const contact = getRecord(context.records.contacts, context.id);
    if (updatedAt !== contact.updatedAt) {
      throw new RouteError(409, 'edit_conflict', { contact });
    }
    const editedContact = completeContact(context, { ...contact, ...fields });
    return updateRecord(context.records.contacts, contact.id, editedContact);
  }),

  defineRoute<Api.ListContactNotesResponse>('GET /contacts/{id}/notes', 200, ({ records, id }) => {
    const contact = getRecord(records.contacts, id);
    return { items: sortNewestFirst(records.notes.filter(note => note.contactId === contact.id)) };
  }),

  defineRoute<Api.Note>('POST /notes', 201, ({ records, staffUser, body }) => {
    const note = zNewNote.parse(body);
    return insertRecord(records.notes, {
      id: note.id ?? generateUuid(),
      contactId: getRecord(records.contacts, note.contactId).id,
      authorId: staffUser.id,
      authorName: staffUser.displayName,
      body: note.body,
      createdAt: getActionTime(note.elapsedMs),
    });
  }),
];
