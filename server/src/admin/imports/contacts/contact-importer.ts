import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../../database/queries.js';
import { removeRepeatedRows } from '../matching.js';
import { collectChanges, type Importer, type ImportJob, type MergePlan } from '../merge-plan.js';
import {
  CONTACT_COLUMNS,
  MERGED_FIELDS,
  parseContactRow,
  type ContactField,
  type ContactRow,
} from './contact-rows.js';
import { mergeContacts } from './merge-contacts.js';
import {
  CONTACTS_VACUUM_TARGET,
  listStoredContacts,
  saveContacts,
  saveImportedFields,
  type StoredContact,
} from './stored-contacts.js';

const COMPARED_FIELDS = [...MERGED_FIELDS, 'sourceId', 'organizationContactId'] as const;

export const contactImporter: Importer<ContactField, ContactRow> = {
  label: 'Contacts',
  columns: CONTACT_COLUMNS,
  vacuumTargets: [CONTACTS_VACUUM_TARGET],
  parseRow: parseContactRow,
  planMerge: planContactMerge,
};

async function planContactMerge(
  database: Queryable,
  rows: ContactRow[],
  job: ImportJob,
): Promise<MergePlan> {
  // Rows without an id repeat each other only if every value is equal.
  const distinctRows = removeRepeatedRows(
    rows,
    'id',
    row => row.sourceId ?? JSON.stringify([row.fields, row.organizationSourceId]),
  );
  const storedContacts = await listStoredContacts(database, job.tenant.id);
  const merges = mergeContacts(distinctRows, storedContacts, job.report);
  const { created, updated, counts } = collectChanges(merges.inFile, hasSameValues);
  const dependents = collectChanges(merges.outsideFile, hasSameValues).updated;
  // The file has caught up with a staff edit, or conflicts with one.
  const contactsWithNewAncestor = [...merges.inFile, ...merges.outsideFile]
    .filter(
      ({ stored, merged }) =>
        stored &&
        hasSameValues(stored, merged) &&
        !isDeepStrictEqual(stored.importedFields, merged.importedFields),
    )
    .map(merge => merge.merged);
  return {
    counts,
    summaryLines:
      dependents.length > 0 ? [`People updated from their organization: ${dependents.length}`] : [],
    applyChanges: async write => {
      await saveContacts(write, { created, updated: [...updated, ...dependents] }, job);
      await saveImportedFields(write, contactsWithNewAncestor);
    },
  };
}

function hasSameValues(stored: StoredContact, merged: StoredContact): boolean {
  return COMPARED_FIELDS.every(field => stored[field] === merged[field]);
}
