import { buildSearchText } from '../../../contacts/search-text.js';
import { queryRows, type Queryable } from '../../../database/queries.js';
import type { TenantWrite } from '../../../database/tenant-write.js';
import type { Changes, ImportJob } from '../merge-plan.js';
import { analyzeInsertedRows, writeRecords } from '../write-records.js';
import type { ContactFields } from './contact-rows.js';

export const INHERITABLE_FIELDS = ['company', 'membershipStatus'] as const;

/** The value of `contacts.imported_fields`. */
export interface ImportedFields extends Partial<ContactFields> {
  /** The fields whose values came from the contact's organization, and so follow it. */
  inherited?: (typeof INHERITABLE_FIELDS)[number][];
}

export interface StoredContact extends ContactFields {
  id: string;
  sourceId: string | null;
  organizationContactId: string | null;
  importedFields: ImportedFields | null;
}

export type ContactIdentity = Pick<
  StoredContact,
  'id' | 'sourceId' | 'firstName' | 'lastName' | 'email'
>;

/** Queries filter and sort by these columns. Analyzing the others too takes twice as long. */
export const CONTACTS_VACUUM_TARGET = 'contacts (tenant_id, id, search_text, updated_at)';

export const UNKNOWN_CONTACT_PROBLEM = 'is not the id of any contact. Import that contact first';

export function listStoredContacts(
  database: Queryable,
  tenantId: string,
): Promise<StoredContact[]> {
  return queryRows(
    database,
    `SELECT id, source_id AS "sourceId", first_name AS "firstName", last_name AS "lastName",
            company, email, phone, address, membership_status AS "membershipStatus",
            organization_contact_id AS "organizationContactId", imported_fields AS "importedFields"
     FROM contacts
     WHERE tenant_id = $1
     ORDER BY id`,
    [tenantId],
  );
}

/** Returns what invoices and registrations need in order to link to a contact. */
export function listContactIdentities(
  database: Queryable,
  tenantId: string,
): Promise<ContactIdentity[]> {
  return queryRows(
    database,
    `SELECT id, source_id AS "sourceId", first_name AS "firstName", last_name AS "lastName", email
     FROM contacts
     WHERE tenant_id = $1`,
    [tenantId],
  );
}

const CONTACT_RECORDS = `jsonb_to_recordset($3) AS record (id uuid, "sourceId" text,
  "firstName" text, "lastName" text, company text, email text, phone text, address text,
  "membershipStatus" text, "organizationContactId" uuid, "importedFields" jsonb, "searchText" text)`;

const INSERT_CONTACTS = `
  INSERT INTO contacts (tenant_id, updated_at, id, source_id, first_name, last_name, company, email,
    phone, address, membership_status, organization_contact_id, imported_fields, search_text)
  SELECT $1, $2, * FROM ${CONTACT_RECORDS}`;

/** An organization must precede its people in `created`, because of the foreign key. */
export async function saveContacts(
  write: TenantWrite,
  { created, updated }: Changes<StoredContact>,
  job: ImportJob,
): Promise<void> {
  const independent = created.filter(contact => contact.organizationContactId === null);
  const affiliated = created.filter(contact => contact.organizationContactId !== null);
  await writeRecords(write, INSERT_CONTACTS, independent, job, addSearchText);
  if (affiliated.length > 0 || updated.length > 0) {
    await analyzeInsertedRows(write, 'contacts', independent.length);
  }
  await writeRecords(write, INSERT_CONTACTS, affiliated, job, addSearchText);
  await writeRecords(
    write,
    `UPDATE contacts
     SET source_id = "sourceId", first_name = "firstName", last_name = "lastName",
         company = record.company, email = record.email, phone = record.phone,
         address = record.address, membership_status = "membershipStatus",
         organization_contact_id = "organizationContactId", imported_fields = "importedFields",
         search_text = "searchText", updated_at = $2, updated_by = NULL
     FROM ${CONTACT_RECORDS}
     WHERE tenant_id = $1 AND contacts.id = record.id`,
    updated,
    job,
    addSearchText,
  );
}

/** Leaves `updated_at` alone, because phones never see `imported_fields`. */
export async function saveImportedFields(
  write: TenantWrite,
  contacts: StoredContact[],
): Promise<void> {
  await write.client.query(
    `UPDATE contacts SET imported_fields = "importedFields"
     FROM jsonb_to_recordset($2) AS record (id uuid, "importedFields" jsonb)
     WHERE tenant_id = $1 AND contacts.id = record.id`,
    [
      write.tenantId,
      JSON.stringify(contacts.map(({ id, importedFields }) => ({ id, importedFields }))),
    ],
  );
}

function addSearchText(contact: StoredContact): StoredContact & { searchText: string } {
  return { searchText: buildSearchText(contact), ...contact };
}
