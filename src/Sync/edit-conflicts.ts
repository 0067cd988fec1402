import type { Contact } from '../Api/generated';
import {
  CONTACT_FIELD_NAMES,
  type ContactEditPayload,
  type FieldConflict,
} from '../Storage/pending-action';

export type ConflictChoice = 'local' | 'server';

/** Returns the edited fields whose server value is neither the original value nor the new one. */
export function findConflicts(edit: ContactEditPayload, serverContact: Contact): FieldConflict[] {
  return CONTACT_FIELD_NAMES.flatMap(field => {
    const localValue = edit.changes[field];
    const serverValue = serverContact[field];
    if (
      localValue === undefined ||
      serverValue === localValue ||
      serverValue === edit.originalValues[field]
    ) {
      return [];
    }
    const { updatedByName: changedByName, updatedAt: changedAt } = serverContact;
    return { field, localValue, serverValue, changedByName, changedAt };
  });
}

/**
 * Keeping the server's value drops the field from the edit. Keeping the local value makes the
 * server's the original one, so that only a further change to it conflicts again.
 */
export function applyConflictChoice(
  edit: ContactEditPayload,
  { field, serverValue }: FieldConflict,
  choice: ConflictChoice,
): ContactEditPayload {
  if (choice === 'local') {
    return { ...edit, originalValues: { ...edit.originalValues, [field]: serverValue } };
  }
  const otherChanges = Object.entries(edit.changes).filter(([name]) => name !== field);
  return { ...edit, changes: Object.fromEntries(otherChanges) };
}
