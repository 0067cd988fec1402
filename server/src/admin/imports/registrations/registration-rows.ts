import { newWalkUpSchema } from '../../../events/registration-schemas.js';
import type { ColumnTable } from '../columns.js';
import { parseCompany, parseFirstName, parseLastName } from '../contacts/contact-rows.js';
import { parseDate } from '../dates.js';
import { parseEventText, parsePriceCents } from '../events/event-rows.js';
import type { ImportJob } from '../merge-plan.js';
import type { SourceRow } from '../source-row.js';
import { createStatusParser, createTextParser, parseEmail, parseIdentifier } from '../values.js';

const REGISTRATION_ALIASES = {
  eventName: ['Event name', 'Event'],
  eventDate: ['Event start date', 'Event date'],
  name: ['Attendee Name', 'Name', 'Full name'],
  firstName: ['Attendee first name', 'First name'],
  lastName: ['Attendee last name', 'Last name'],
  company: ['Attendee Organization Name', 'Company', 'Organization'],
  email: ['Attendee email', 'Email', 'Email address'],
  contactId: ['Contact ID', 'User ID', 'Member ID'],
  ticketType: ['Ticket type', 'Registration Type'],
  price: ['Ticket price', 'Price'],
  qrCode: ['QR code', 'Barcode number', 'Barcode', 'Ticket code'],
  status: ['Registration Status', 'Attendee status', 'Status'],
};

export type RegistrationField = keyof typeof REGISTRATION_ALIASES;

export const REGISTRATION_COLUMNS: ColumnTable<RegistrationField> = {
  aliases: REGISTRATION_ALIASES,
  requiredGroups: [['name', 'firstName', 'lastName']],
};

export interface RegistrationRow {
  source: SourceRow<RegistrationField>;
  /** Both are undefined with `--event`. */
  eventName: string | undefined;
  eventDate: string | undefined;
  name: string;
  company: string | null | undefined;
  email: string | null | undefined;
  contactSourceId: string | null;
  ticketTypeName: string | null;
  priceCents: number | null;
  qrCode: string | null;
  status: 'registered' | 'cancelled' | undefined;
}

const parseFullName = createTextParser(newWalkUpSchema.shape.name);
const parseRegistrationStatus = createStatusParser({
  registered: ['Registered', 'Attending', 'Attended', 'Checked In', 'No Show'],
  cancelled: ['Canceled', 'Cancelled', 'Declined', 'Not Attending', 'Waiting List'],
});

export function parseRegistrationRow(
  source: SourceRow<RegistrationField>,
  job: ImportJob,
): RegistrationRow | null {
  const needsEvent = job.options.event === undefined;
  const name = readName(source);
  const status = source.readCell('status', parseRegistrationStatus);
  const row = {
    source,
    eventName: needsEvent ? source.readRequiredCell('eventName', parseEventText) : undefined,
    eventDate: needsEvent ? source.readRequiredCell('eventDate', parseDate) : undefined,
    company: source.readCell('company', parseCompany),
    email: source.readCellOrWarn('email', parseEmail),
    contactSourceId: source.readCell('contactId', parseIdentifier) ?? null,
    ticketTypeName: source.readCell('ticketType', parseEventText) ?? null,
    priceCents: source.readCell('price', parsePriceCents) ?? null,
    qrCode: source.readCell('qrCode', parseIdentifier) ?? null,
    status: status === null ? 'registered' : status,
  };
  return name === undefined ? null : { ...row, name };
}

/** A seat that a company has not yet assigned takes the company's name. */
function readName(source: SourceRow<RegistrationField>): string | undefined {
  const nameParts = [
    source.readCell('firstName', parseFirstName),
    source.readCell('lastName', parseLastName),
  ];
  if (nameParts.some(Boolean)) {
    return nameParts.filter(Boolean).join(' ');
  }
  if (source.areBlank(['name', 'firstName', 'lastName']) && !source.areBlank(['company'])) {
    source.addWarning('company', 'is also used as the name, because the row has none');
    return source.readRequiredCell('company', parseFullName);
  }
  const field = (['name', 'lastName'] as const).find(name => source.hasColumn(name)) ?? 'firstName';
  return source.readRequiredCell(field, parseFullName);
}
