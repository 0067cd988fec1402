import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../database/queries.js';
import type { TenantWrite } from '../database/tenant-write.js';
import type { FeedPosition } from '../http/change-feed.js';
import { requireRecord } from '../http/errors.js';
import { selectStaffName } from '../tenants/tenant-queries.js';
import type { Contact, ContactFields } from './contact-schemas.js';
import { buildSearchText, parseSearchWords } from './search-text.js';

export const SEARCH_RESULT_LIMIT = 50;

/** Each trigram costs an index lookup, and those of an email's domain narrow the search little. */
const INDEXED_PREFIX_LENGTH = 10;

export const CONTACT_COLUMNS = `
  id, tenant_id AS "tenantId", first_name AS "firstName", last_name AS "lastName", company, email,
  phone, address, membership_status AS "membershipStatus", balance_cents AS "balanceCents",
  organization_contact_id AS "organizationContactId", search_text AS "searchText",
  updated_at AS "updatedAt", updated_by AS "updatedBy",
  ${selectStaffName('contacts', 'updated_by')} AS "updatedByName"`;

type ContactEdit = ContactFields & { id: string; updatedBy: string };

/** Throws `not_found` if the tenant has no such contact. */
export async function getContact(
  database: Queryable,
  tenantId: string,
  contactId: string,
): Promise<Contact> {
  const contact = await queryOptionalRow<Contact>(
    database,
    `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE tenant_id = $1 AND id = $2`,
    [tenantId, contactId],
  );
  return requireRecord(contact, 'Contact', contactId);
}

/** Throws `not_found` if `contactId` is given and the tenant has no such contact. */
export async function assertContactExists(
  write: TenantWrite,
  contactId: string | null | undefined,
): Promise<void> {
  if (contactId) {
    await getContact(write.client, write.tenantId, contactId);
  }
}

export function searchContacts(
  database: Queryable,
  tenantId: string,
  query: string,
): Promise<Contact[]> {
  const words = parseSearchWords(query);
  const prefixes = words.map(word => [...word].slice(0, INDEXED_PREFIX_LENGTH).join(''));
  const longWords = words.filter(word => !prefixes.includes(word));
  // The trigram index serves each separate LIKE condition. LIKE ALL only filters the rows found.
  const prefixConditions = prefixes.map((_, index) => `AND search_text LIKE $${index + 3}`);
  return queryRows(
    database,
    `SELECT ${CONTACT_COLUMNS} FROM contacts
     WHERE tenant_id = $1 AND search_text LIKE ALL ($2) ${prefixConditions.join(' ')}
     ORDER BY search_text, id
     LIMIT ${SEARCH_RESULT_LIMIT}`,
    [tenantId, longWords.map(createSubstringPattern), ...prefixes.map(createSubstringPattern)],
  );
}

function createSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export function listChangedContacts(
  database: Queryable,
  tenantId: string,
  after: FeedPosition,
  limit: number,
): Promise<Contact[]> {
  return queryRows(
    database,
    `SELECT ${CONTACT_COLUMNS} FROM contacts
     WHERE tenant_id = $1 AND (updated_at, id) > ($2, $3)
     ORDER BY updated_at, id
     LIMIT $4`,
    [tenantId, after.updatedAt, after.id, limit],
  );
}

export function insertContact(write: TenantWrite, contact: ContactEdit): Promise<Contact> {
  return queryRow(
    write.client,
    `INSERT INTO contacts (tenant_id, id, first_name, last_name, company, email, phone, address,
       search_text, updated_at, updated_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING ${CONTACT_COLUMNS}`,
    listContactValues(write, contact),
  );
}

export function updateContact(write: TenantWrite, contact: ContactEdit): Promise<Contact> {
  return queryRow(
    write.client,
    `UPDATE contacts
     SET first_name = $3, last_name = $4, company = $5, email = $6, phone = $7, address = $8,
       search_text = $9, updated_at = $10, updated_by = $11
     WHERE tenant_id = $1 AND id = $2
     RETURNING ${CONTACT_COLUMNS}`,
    listContactValues(write, contact),
  );
}

function listContactValues({ tenantId, writeTime }: TenantWrite, contact: ContactEdit): unknown[] {
  const { id, firstName, lastName, company, email, phone, address, updatedBy } = contact;
  const fieldValues = [firstName, lastName, company, email, phone, address];
  return [tenantId, id, ...fieldValues, buildSearchText(contact), writeTime, updatedBy];
}
