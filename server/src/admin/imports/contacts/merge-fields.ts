import { BLANK_CONTACT_FIELDS } from '../../../contacts/contact-schemas.js';
import { MERGED_FIELDS, type ContactFields } from './contact-rows.js';
import type { ImportedFields, StoredContact } from './stored-contacts.js';

export const EMPTY_FIELDS: ContactFields = { ...BLANK_CONTACT_FIELDS, membershipStatus: 'none' };

/**
 * Merges `fileFields` into `contact` three ways, with the previous import as the common ancestor.
 * Where staff and the file both changed a field, the edit stays and `reportConflict` is called.
 */
export function mergeFields(
  contact: StoredContact,
  fileFields: Partial<ContactFields>,
  reportConflict: (message: string) => void,
): StoredContact & { importedFields: ImportedFields } {
  const importedFields: Partial<ContactFields> = { ...contact.importedFields };
  const changes: Partial<ContactFields> = {};

  function mergeField<Field extends keyof ContactFields>(field: Field): void {
    const fileValue = fileFields[field];
    const previousValue = importedFields[field] ?? EMPTY_FIELDS[field];
    if (fileValue === undefined || fileValue === previousValue) {
      return;
    }
    importedFields[field] = fileValue;
    if (contact[field] === previousValue) {
      changes[field] = fileValue;
    } else if (contact[field] !== fileValue) {
      reportConflict(describeConflict(contact, field, fileValue));
    }
  }

  MERGED_FIELDS.forEach(mergeField);
  const merged = { ...contact, ...changes, importedFields };
  // Staff can have cleared one name and the file the other, but a contact needs one of them.
  return getFullName(merged) === ''
    ? { ...merged, firstName: contact.firstName, lastName: contact.lastName }
    : merged;
}

export function getFullName({ firstName = '', lastName = '' }: Partial<ContactFields>): string {
  return `${firstName} ${lastName}`.trim();
}

function describeConflict(
  contact: StoredContact,
  field: keyof ContactFields,
  fileValue: string | null,
): string {
  return (
    `the ${field} of ${getFullName(contact)} is "${contact[field] ?? ''}" in Lapel and ` +
    `"${fileValue ?? ''}" in the file. Staff edited it, so Lapel's value stays.`
  );
}
