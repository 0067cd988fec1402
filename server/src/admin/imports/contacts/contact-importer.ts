import type { Queryable } from '../../../database/queries.js';
import { removeRepeatedRows } from '../matching.js';
import { collectChanges, type Importer, type ImportJob, type MergePlan } from '../merge-plan.js';
import {
  CONTACT_COLUMNS,
  parseContactRow,
  type ContactField,
  type ContactRow,
} from './contact-rows.js';
import { mergeContacts } from './merge-contacts.js';
import { listStoredContacts, saveContacts } from './stored-contacts.js';

export const contactImporter: Importer<ContactField, ContactRow> = {
  label: 'Contacts',
  columns: CONTACT_COLUMNS,
  tableNames: ['contacts'],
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
  const { created, updated, counts } = collectChanges(merges.inFile);
  const dependents = collectChanges(merges.outsideFile).updated;
  return {
    counts,
    summaryLines:
      dependents.length > 0 ? [`People updated from their organization: ${dependents.length}`] : [],
    applyChanges: write =>
      saveContacts(write, { created, updated: [...updated, ...dependents] }, job),
  };
}
