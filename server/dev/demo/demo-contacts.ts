import { randomUUID } from 'node:crypto';
import type { ContactFields, MembershipStatus } from '../../src/contacts/contact-schemas.js';
import { buildSearchText } from '../../src/contacts/search-text.js';
import type { TenantWrite } from '../../src/database/tenant-write.js';
import { insertTenantRows } from '../insert-rows.js';
import {
  BUSINESS_NAMES,
  BUSINESS_TYPES,
  FIRST_NAMES,
  LAST_NAMES,
  STREET_NAMES,
  pickItem,
} from './sample-names.js';

interface DemoContact extends ContactFields {
  id: string;
  membershipStatus: MembershipStatus;
  organizationContactId: string | null;
}

export interface DemoRoster {
  organizations: DemoContact[];
  /** Starts with Ana Ruiz, then the other people of FEATURED_MEMBERS in order. */
  people: DemoContact[];
}

interface Member {
  company: string;
  status: MembershipStatus;
  names: [firstName: string, lastName: string][];
}

/** Members that exercise search, membership alerts and long names. */
const FEATURED_MEMBERS: Member[] = [
  { company: 'Bright Bakery', status: 'active', names: [['Ana', 'Ruiz']] },
  {
    company: 'Acme Tool, Inc.',
    status: 'lapsed',
    names: [
      ['Marcus', 'Lee'],
      ['Priya', 'Shah'],
      ['Tom', 'Becker'],
    ],
  },
  { company: 'Peña Auto Body', status: 'active', names: [['José', 'Peña']] },
  {
    company: 'O’Neil & Wright Insurance',
    status: 'prospect',
    names: [
      ['Maureen', 'O’Neil'],
      ['Dwight', 'Wright'],
    ],
  },
  {
    company:
      'Greater Riverbend Regional Association of Independent Manufacturers, Fabricators and Allied Trades',
    status: 'active',
    names: [
      ['Alexandria-Catherine', 'Featherstonehaugh-Vanderbilt'],
      ['Venkatanarasimha', 'Subramaniam Krishnamurthy Raghunathan'],
    ],
  },
];

const STATUSES: MembershipStatus[] = [
  'active',
  'active',
  'lapsed',
  'active',
  'active',
  'prospect',
  'active',
  'active',
  'active',
  'none',
  'active',
];

export async function insertDemoContacts(
  write: TenantWrite,
  generatedMemberCount: number,
): Promise<DemoRoster> {
  const generatedMembers = Array.from({ length: generatedMemberCount }, (_, index) =>
    generateMember(index),
  );
  const roster: DemoRoster = { organizations: [], people: [] };
  for (const [index, member] of [...FEATURED_MEMBERS, ...generatedMembers].entries()) {
    const organization = createOrganization(member, index);
    roster.organizations.push(organization);
    for (const name of member.names) {
      roster.people.push(createPerson(name, organization, roster.people.length));
    }
  }

  const rows = [...roster.organizations, ...roster.people].map((contact, index) => ({
    ...contact,
    sourceId: String(1001 + index),
    searchText: buildSearchText(contact),
    updatedAt: write.writeTime,
  }));
  await insertTenantRows(write, 'contacts', rows);
  return roster;
}

function generateMember(index: number): Member {
  const personIndexes = Array.from({ length: 1 + (index % 4) }, (_, offset) => index * 4 + offset);
  return {
    company: `${pickItem(BUSINESS_NAMES, index)} ${pickItem(BUSINESS_TYPES, index)}`,
    status: pickItem(STATUSES, index),
    names: personIndexes.map(personIndex => [
      pickItem(FIRST_NAMES, personIndex),
      pickItem(LAST_NAMES, personIndex),
    ]),
  };
}

function createOrganization({ company, status }: Member, index: number): DemoContact {
  return {
    id: randomUUID(),
    firstName: '',
    lastName: company,
    company,
    email: formatEmail('info', company),
    phone: formatPhone('020', index),
    address: `${112 + index * 7} ${pickItem(STREET_NAMES, index)}, Riverbend, IL 62002`,
    membershipStatus: status,
    organizationContactId: null,
  };
}

function createPerson(
  [firstName, lastName]: [string, string],
  organization: DemoContact,
  index: number,
): DemoContact {
  return {
    ...organization,
    id: randomUUID(),
    firstName,
    lastName,
    email: formatEmail(firstName, organization.lastName),
    phone: formatPhone('010', index),
    organizationContactId: organization.id,
  };
}

function formatEmail(name: string, company: string): string {
  const [localPart, domain] = [name, company].map(text =>
    text.normalize('NFD').replace(/\W/g, '').toLowerCase().slice(0, 40),
  );
  return `${localPart}@${domain}.example`;
}

function formatPhone(exchange: string, index: number): string {
  return `(555) ${exchange}-${String(122 + index).padStart(4, '0')}`;
}
