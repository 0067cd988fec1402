import type { Contact } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { selectRecords } from './cached-records';
import type { ContactFields, PendingAction } from './pending-action';
import { listPendingActions } from './pending-actions';
import { buildContactSearchText } from './search-text';

/** A contact with the pending actions applied. The server may not have it yet. */
export type LocalContact = Omit<Contact, 'tenantId' | 'updatedBy' | 'updatedByName'>;

type ContactAction = PendingAction<'contactCreate' | 'contactEdit'>;

/** Older than every server version, so an edit based on it is merged field by field. */
const UNSYNCED_VERSION = new Date(0).toISOString();

function buildNewContact(id: string, fields: ContactFields): LocalContact {
  return {
    ...fields,
    id,
    membershipStatus: 'none',
    balanceCents: 0,
    organizationContactId: null,
    updatedAt: UNSYNCED_VERSION,
    searchText: buildContactSearchText(fields),
  };
}

function applyAction(contactsById: Map<string, LocalContact>, action: ContactAction): void {
  const { contactId } = action.payload;
  const contact = contactsById.get(contactId);
  if (action.kind === 'contactCreate' && contact === undefined) {
    contactsById.set(contactId, buildNewContact(contactId, action.payload.fields));
  } else if (action.kind === 'contactEdit' && contact !== undefined) {
    // The edit may hide a colleague's newer value, so a further edit must not claim that version.
    const edited = { ...contact, ...action.payload.changes, updatedAt: action.payload.updatedAt };
    contactsById.set(contactId, { ...edited, searchText: buildContactSearchText(edited) });
  }
}

function listContactActions(executor: SqlExecutor): Promise<ContactAction[]> {
  return listPendingActions(executor, ['contactCreate', 'contactEdit']);
}

async function readWithActions(
  executor: SqlExecutor,
  contactIds: string[],
  actions: ContactAction[],
): Promise<Map<string, LocalContact>> {
  const cachedContacts = await selectRecords<LocalContact>(
    executor,
    'contacts',
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(contactIds)],
  );
  const contactsById = new Map(cachedContacts.map(contact => [contact.id, contact]));
  for (const action of actions) {
    applyAction(contactsById, action);
  }
  return contactsById;
}

export async function getContactsById(
  executor: SqlExecutor,
  contactIds: string[],
): Promise<Map<string, LocalContact>> {
  const actions = await listContactActions(executor);
  const relevantActions = actions.filter(action => contactIds.includes(action.payload.contactId));
  return readWithActions(executor, contactIds, relevantActions);
}

export async function readContact(
  executor: SqlExecutor,
  contactId: string,
): Promise<LocalContact | null> {
  const contactsById = await getContactsById(executor, [contactId]);
  return contactsById.get(contactId) ?? null;
}

/** Returns the contacts that a pending action creates or edits. */
export async function listPendingContacts(executor: SqlExecutor): Promise<LocalContact[]> {
  const actions = await listContactActions(executor);
  if (actions.length === 0) {
    return [];
  }
  const contactIds = actions.map(action => action.payload.contactId);
  const contactsById = await readWithActions(executor, contactIds, actions);
  return [...contactsById.values()];
}
