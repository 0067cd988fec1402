import { contactFieldsSchema, type Contact } from '../../../contacts/contact-schemas.js';
import type { ColumnTable } from '../columns.js';
import type { SourceRow } from '../source-row.js';
import {
  createStatusParser,
  createTextParser,
  parseEmail,
  parseIdentifier,
  parseText,
  checkNotScientificNotation,
  validateText,
} from '../values.js';

const CONTACT_ALIASES = {
  id: ['Contact ID', 'User ID', 'ID', 'Source ID', 'Member ID'],
  firstName: ['First name', 'Contact First Name'],
  lastName: ['Last name', 'Contact Last Name'],
  name: ['Contact Name', 'Name', 'Full name'],
  company: ['Company', 'Organization', 'Company name', 'Organization name'],
  email: ['Email', 'Default Email', 'Email address'],
  phone: ['Phone', 'Default Phone', 'Phone number'],
  address: ['Address', 'Default Address 1', 'Address 1'],
  address2: ['Default Address 2', 'Address 2'],
  city: ['Default City', 'City'],
  state: ['Default State Province', 'State'],
  postalCode: ['Default Postal', 'Postal code', 'ZIP', 'ZIP code'],
  status: ['Membership status', 'Contact Membership Status', 'Status'],
  organizationId: ['Primary Business Id'],
};

export type ContactField = keyof typeof CONTACT_ALIASES;

export const CONTACT_COLUMNS: ColumnTable<ContactField> = {
  aliases: CONTACT_ALIASES,
  requiredGroups: [['id', 'firstName', 'lastName', 'name', 'company']],
};

export const MERGED_FIELDS = [
  'firstName',
  'lastName',
  'company',
  'email',
  'phone',
  'address',
  'membershipStatus',
] as const;

export type ContactFields = Pick<Contact, (typeof MERGED_FIELDS)[number]>;

export interface ContactRow {
  source: SourceRow<ContactField>;
  sourceId: string | null;
  organizationSourceId: string | null | undefined;
  fields: Partial<ContactFields>;
}

const fieldSchemas = contactFieldsSchema.shape;
export const parseFirstName = createTextParser(fieldSchemas.firstName);
export const parseLastName = createTextParser(fieldSchemas.lastName);
export const parseCompany = createTextParser(fieldSchemas.company);
const parseMembershipStatus = createStatusParser<Contact['membershipStatus']>({
  active: [
    'Active',
    'Courtesy',
    'Active - Courtesy',
    'Pending - Renewal',
    'Pending - Level change',
  ],
  lapsed: ['Lapsed', 'Dropped', 'Suspended'],
  prospect: ['Prospect', 'Pending Approval', 'Pending - New'],
  none: ['None', 'Non Member'],
});

export function parseContactRow(source: SourceRow<ContactField>): ContactRow | null {
  const names = readNames(source);
  if (names.firstName === '' && names.lastName === '') {
    source.markSkipped('no name or company');
    return null;
  }
  const organizationSourceId = source.readCell('organizationId', parseIdentifier);
  const status = source.readCell('status', parseMembershipStatus);
  const blankStatus = organizationSourceId ? undefined : 'none';
  return {
    source,
    sourceId: source.readCell('id', parseIdentifier) ?? null,
    organizationSourceId,
    fields: {
      firstName: names.firstName,
      lastName: names.lastName,
      company: organizationSourceId ? (names.company ?? undefined) : names.company,
      email: source.readCellOrWarn('email', parseEmail),
      phone: source.readCellOrWarn('phone', parsePhone),
      address: readAddress(source),
      membershipStatus: status === null ? blankStatus : status,
    },
  };
}

/** A row without a person's name is an organization, whose name is also its `lastName`. */
function readNames(
  source: SourceRow<ContactField>,
): Partial<Pick<ContactFields, 'firstName' | 'lastName' | 'company'>> {
  const firstName = source.readCell('firstName', parseFirstName);
  const lastName = source.readCell('lastName', parseLastName);
  const company = source.readCell('company', parseCompany);
  const names = {
    firstName: firstName === null ? '' : firstName,
    lastName: lastName === null ? '' : lastName,
    company,
  };
  if (firstName || lastName) {
    return names;
  }
  const name =
    source.readCell('name', parseLastName) ||
    (company && source.readCell('company', parseLastName));
  if (!name) {
    return names;
  }
  return { ...names, lastName: name, company: company === undefined ? name : company };
}

function parsePhone(cell: string): string | null {
  checkNotScientificNotation(cell);
  // A number format with decimals turns 5550100140 into 5550100140.00.
  const phone = parseText(cell)
    .normalize('NFKC')
    .replace(/^(\d{10,})\.0+$/, '$1');
  return validateText(phone, fieldSchemas.phone);
}

function readAddress(source: SourceRow<ContactField>): string | null | undefined {
  if (!source.hasColumn('address') && !source.hasColumn('city')) {
    return undefined;
  }
  const region = [source.readCell('state', parseText), source.readCell('postalCode', parseZipCode)];
  const parts = [
    source.readCell('address', parseMultilineText),
    source.readCell('address2', parseText),
    source.readCell('city', parseText),
    region.filter(Boolean).join(' '),
  ];
  const result = fieldSchemas.address.safeParse(parts.filter(Boolean).join(', '));
  if (!result.success) {
    source.addError('address', `makes an invalid address (${result.error.issues[0]?.message})`);
  }
  return result.data;
}

function parseMultilineText(cell: string): string {
  return cell.split('\n').map(parseText).join('\n');
}

/** Restores the leading zeros that a spreadsheet drops from a ZIP code such as 02134. */
function parseZipCode(cell: string): string {
  return /^\d{3,4}$/.test(cell) ? cell.padStart(5, '0') : parseText(cell);
}
