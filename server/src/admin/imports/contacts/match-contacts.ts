import { buildMatchKey, matchRows, type MatchRule } from '../matching.js';
import { MERGED_FIELDS, type ContactFields, type ContactRow } from './contact-rows.js';
import { getFullName } from './merge-fields.js';
import type { StoredContact } from './stored-contacts.js';

type Fields = Partial<ContactFields>;

/** Matches by source id, and otherwise by email and name together. */
export function matchContacts(
  rows: ContactRow[],
  contacts: StoredContact[],
): Map<ContactRow, StoredContact> {
  return matchRows(rows, contacts, [
    { getRowKey: row => row.sourceId, getStoredKey: contact => contact.sourceId },
    // The imported values come first, because staff may have edited the name or email since.
    createIdentityRule(contact => contact.importedFields, hasSameValues),
    createIdentityRule(contact => contact.importedFields, isSamePerson),
    createIdentityRule(contact => contact, hasSameValues),
    createIdentityRule(contact => contact, isSamePerson),
  ]);
}

function getIdentityKey(fields: Fields): string {
  return buildMatchKey(fields.email, getFullName(fields));
}

function createIdentityRule(
  getFields: (contact: StoredContact) => Fields | null,
  isMatch: (rowFields: Fields, storedFields: Fields) => boolean,
): MatchRule<ContactRow, StoredContact> {
  return {
    getRowKey: row => getIdentityKey(row.fields),
    getStoredKey: contact => {
      const fields = getFields(contact);
      return fields && getIdentityKey(fields);
    },
    // Two different source ids are two records of the membership system, whatever their names.
    isMatch: (row, contact) =>
      (row.sourceId === null || contact.sourceId === null) &&
      isMatch(row.fields, getFields(contact) ?? {}),
  };
}

function hasSameValues(rowFields: Fields, storedFields: Fields): boolean {
  return MERGED_FIELDS.every(
    field => rowFields[field] === undefined || rowFields[field] === storedFields[field],
  );
}

/** Without an email, namesakes at two different companies are two people. */
function isSamePerson(rowFields: Fields, storedFields: Fields): boolean {
  if (rowFields.email || !rowFields.company || !storedFields.company) {
    return true;
  }
  return buildMatchKey(rowFields.company) === buildMatchKey(storedFields.company);
}
