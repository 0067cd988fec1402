import type { ImportReport } from '../import-report.js';
import { generateRecordId, type Merge } from '../merge-plan.js';
import type { ContactFields, ContactRow } from './contact-rows.js';
import { matchContacts } from './match-contacts.js';
import { EMPTY_FIELDS, getFullName, mergeFields } from './merge-fields.js';
import {
  INHERITABLE_FIELDS,
  UNKNOWN_CONTACT_PROBLEM,
  type StoredContact,
} from './stored-contacts.js';

/** A contact that is stored, in the file, or both. */
interface ContactNode extends Merge<StoredContact> {
  row: ContactRow | undefined;
  organization: ContactNode | undefined;
}

interface ContactMerges {
  /** Each organization precedes its people. */
  inFile: Merge<StoredContact>[];
  /** These change only by inheriting from an organization. */
  outsideFile: Merge<StoredContact>[];
}

export function mergeContacts(
  rows: ContactRow[],
  storedContacts: StoredContact[],
  report: ImportReport,
): ContactMerges {
  const matches = matchContacts(rows, storedContacts);
  const matchedContacts = new Set(matches.values());
  const unorderedNodes = [
    ...rows.map(row => createNode(row, matches.get(row))),
    ...storedContacts
      .filter(contact => !matchedContacts.has(contact))
      .map(contact => createNode(undefined, contact)),
  ];
  linkOrganizations(unorderedNodes);

  const nodes = sortOrganizationsFirst(unorderedNodes);
  for (const node of nodes) {
    node.merged = node.row ? mergeRow(node, node.row) : refreshInheritedFields(node, report);
  }
  return {
    inFile: nodes.filter(node => node.row !== undefined),
    outsideFile: nodes.filter(node => node.row === undefined),
  };
}

function createNode(row: ContactRow | undefined, stored: StoredContact | undefined): ContactNode {
  const merged = stored ?? {
    id: generateRecordId(),
    sourceId: null,
    organizationContactId: null,
    importedFields: null,
    ...EMPTY_FIELDS,
  };
  return { row, stored, merged, organization: undefined };
}

function linkOrganizations(nodes: ContactNode[]): void {
  const nodesById = new Map<string | undefined, ContactNode>();
  const nodesBySourceId = new Map<string | null | undefined, ContactNode>();
  for (const node of nodes) {
    nodesById.set(node.stored?.id, node);
    nodesBySourceId.set(node.row?.sourceId ?? node.stored?.sourceId, node);
  }
  for (const node of nodes) {
    const { row, stored } = node;
    if (row?.organizationSourceId) {
      const organization = nodesBySourceId.get(row.organizationSourceId);
      if (organization === undefined) {
        row.source.addError('organizationId', UNKNOWN_CONTACT_PROBLEM);
      }
      node.organization = organization === node ? undefined : organization;
    } else if (row?.organizationSourceId === undefined && stored?.organizationContactId) {
      node.organization = nodesById.get(stored.organizationContactId);
    }
  }
}

function sortOrganizationsFirst(nodes: ContactNode[]): ContactNode[] {
  const sortedNodes = new Set<ContactNode>();
  for (const node of nodes) {
    const path = new Set<ContactNode>();
    let current: ContactNode | undefined = node;
    while (current !== undefined && !sortedNodes.has(current) && !path.has(current)) {
      path.add(current);
      current = current.organization;
    }
    if (current !== undefined && path.has(current)) {
      node.row?.source.addError('organizationId', 'leads to a cycle of organizations');
    }
    [...path].reverse().forEach(pathNode => sortedNodes.add(pathNode));
  }
  return [...sortedNodes];
}

function mergeRow({ merged: contact, organization }: ContactNode, row: ContactRow): StoredContact {
  const fileFields = getFileFields(row, contact);
  const inheritableFields = row.organizationSourceId
    ? INHERITABLE_FIELDS
    : (contact.importedFields?.inherited ?? []);
  const inherited = inheritableFields.filter(field => !fileFields[field]);

  const merged = mergeFields(
    contact,
    { ...fileFields, ...getInheritedFields(organization, inherited) },
    message => row.source.addReviewItem(message),
  );
  if (getFullName(merged) === '' && !row.source.hasErrors) {
    row.source.addError('id', 'is not the id of any contact, and the row has no name');
  }
  merged.sourceId = row.sourceId ?? contact.sourceId;
  merged.organizationContactId = organization?.merged.id ?? null;
  merged.importedFields.inherited = organization ? inherited : [];
  return merged;
}

/** Omits the values that would overwrite something for which the file has no column. */
function getFileFields(
  { fields, source }: ContactRow,
  contact: StoredContact,
): Partial<ContactFields> {
  const fileFields = { ...fields };
  if (!source.hasColumn('address') && contact.address !== null) {
    fileFields.address = undefined;
  }
  // Without a last name column, rows read as organizations, which must not rename a known person.
  const hasOwnLastName = contact.lastName !== '' && contact.lastName !== contact.company;
  const isPerson = contact.firstName !== '' || (hasOwnLastName && !source.hasColumn('name'));
  if (isPerson && !source.hasColumn('lastName')) {
    fileFields.lastName = undefined;
    fileFields.company = source.hasColumn('company') ? fields.company : undefined;
  }
  return fileFields;
}

function refreshInheritedFields(node: ContactNode, report: ImportReport): StoredContact {
  const { merged: contact, organization } = node;
  const inherited = contact.importedFields?.inherited ?? [];
  if (inherited.length === 0) {
    return contact;
  }
  return mergeFields(contact, getInheritedFields(organization, inherited), message =>
    report.reviewItems.push(`From the organization: ${message}`),
  );
}

/** A person who has left the organization inherits empty values. */
function getInheritedFields(
  organization: ContactNode | undefined,
  fields: (typeof INHERITABLE_FIELDS)[number][],
): Partial<ContactFields> {
  const source = organization?.merged ?? EMPTY_FIELDS;
  const values = {
    company: source.company ?? (getFullName(source) || null),
    membershipStatus: source.membershipStatus,
  };
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}
