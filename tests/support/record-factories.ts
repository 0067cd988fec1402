import { randomUUID } from 'node:crypto';

import { BLANK_CONTACT_FIELDS } from '../../dev/fake-backend/contact-routes';
import type { StoredEvent } from '../../dev/fake-backend/tenant-records';
import type * as Api from '../../src/Api/generated';
import { buildContactSearchText } from '../../src/Storage/search-text';

let invoiceCount = 0;

function getCurrentTime(): string {
  return new Date().toISOString();
}

export function buildTenant({
  paymentsEnabled = true,
  ...fields
}: Partial<Api.Tenant> = {}): Api.Tenant {
  const id = randomUUID();
  const suffix = id.replaceAll('-', '');
  return {
    id,
    slug: `chamber-${suffix}`,
    name: 'Riverside Chamber',
    timeZone: 'America/Chicago',
    currency: 'USD',
    paymentsEnabled,
    processorAccountId: paymentsEnabled ? `acct_${suffix}` : null,
    terminalLocationId: paymentsEnabled ? `tml_${suffix}` : null,
    ...fields,
  };
}

export function buildStaffUser(fields: Partial<Api.StaffUser> = {}): Api.StaffUser {
  const id = randomUUID();
  return {
    id,
    tenantId: randomUUID(),
    authSubject: `staff-${id.slice(0, 8)}`,
    displayName: 'Dana Whitfield',
    email: 'dana@riverside.example',
    ...fields,
  };
}

export function buildContact(fields: Partial<Api.Contact> = {}): Api.Contact {
  const contact: Omit<Api.Contact, 'searchText'> = {
    id: randomUUID(),
    tenantId: randomUUID(),
    ...BLANK_CONTACT_FIELDS,
    firstName: 'Ana',
    lastName: 'Ruiz',
    membershipStatus: 'none',
    balanceCents: 0,
    organizationContactId: null,
    updatedAt: getCurrentTime(),
    updatedBy: null,
    updatedByName: null,
    ...fields,
  };
  return { ...contact, searchText: buildContactSearchText(contact) };
}

export function buildNote(fields: Partial<Api.Note> = {}, author = buildStaffUser()): Api.Note {
  return {
    id: randomUUID(),
    contactId: randomUUID(),
    authorId: author.id,
    authorName: author.displayName,
    body: 'Asked about a ribbon cutting',
    createdAt: getCurrentTime(),
    ...fields,
  };
}

export function buildTask(fields: Partial<Api.Task> = {}, assignee = buildStaffUser()): Api.Task {
  return {
    id: randomUUID(),
    tenantId: assignee.tenantId,
    assigneeId: assignee.id,
    contactId: null,
    title: 'Send the renewal packet',
    dueDate: null,
    done: false,
    updatedAt: getCurrentTime(),
    ...fields,
  };
}

export function buildInvoice(fields: Partial<Api.Invoice> = {}): Api.Invoice {
  invoiceCount += 1;
  return {
    id: randomUUID(),
    contactId: randomUUID(),
    number: `INV-${9000 + invoiceCount}`,
    totalCents: 10_000,
    paidCents: 0,
    status: 'open',
    dueDate: null,
    updatedAt: getCurrentTime(),
    ...fields,
  };
}

export function buildTransaction(
  { method = 'tap', ...fields }: Partial<Api.Transaction> = {},
  creator = buildStaffUser(),
): Api.Transaction {
  const isCard = method === 'tap' || method === 'reader';
  return {
    id: randomUUID(),
    tenantId: creator.tenantId,
    contactId: null,
    invoiceId: null,
    registrationId: null,
    amountCents: 500,
    refundedCents: 0,
    description: 'Sale',
    method,
    status: 'succeeded',
    processorPaymentId: isCard ? `pi_${randomUUID()}` : null,
    cardBrand: isCard ? 'visa' : null,
    last4: isCard ? '4242' : null,
    checkNumber: null,
    receiptEmail: null,
    contactName: null,
    contactEmail: null,
    invoiceNumber: null,
    invoiceBalanceCents: null,
    eventName: null,
    createdBy: creator.id,
    createdByName: creator.displayName,
    createdAt: getCurrentTime(),
    updatedAt: getCurrentTime(),
    ...fields,
  };
}

export interface EventFields extends Partial<Omit<StoredEvent, 'ticketTypes'>> {
  ticketTypes?: Partial<Api.TicketType>[];
}

/** By default the event starts now and has one free ticket type. */
export function buildEvent({
  id = randomUUID(),
  ticketTypes = [{}],
  ...fields
}: EventFields = {}): Api.Event {
  return {
    id,
    tenantId: randomUUID(),
    name: 'Monthly Luncheon',
    startsAt: getCurrentTime(),
    location: null,
    ticketTypes: ticketTypes.map(ticketType => ({
      id: randomUUID(),
      eventId: id,
      name: 'Member',
      priceCents: 0,
      ...ticketType,
    })),
    registeredCount: 0,
    checkedInCount: 0,
    ...fields,
  };
}

/** A `status` of `checked_in` fills in a check-in by `staffUser`. */
export function buildRegistration(
  { status = 'registered', ...fields }: Partial<Api.Registration> = {},
  staffUser = buildStaffUser(),
): Api.Registration {
  const isCheckedIn = status === 'checked_in';
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    contactId: null,
    name: 'Sam Okafor',
    company: null,
    email: null,
    ticketTypeId: randomUUID(),
    qrCode: randomUUID(),
    status,
    checkInId: isCheckedIn ? randomUUID() : null,
    checkedInAt: isCheckedIn ? getCurrentTime() : null,
    checkedInBy: isCheckedIn ? staffUser.id : null,
    checkedInByName: isCheckedIn ? staffUser.displayName : null,
    walkUp: status === 'pending_payment',
    updatedAt: getCurrentTime(),
    ...fields,
  };
}

export function buildRaffleDraw(
  fields: Partial<Api.RaffleDraw> = {},
  staffUser = buildStaffUser(),
): Api.RaffleDraw {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    registrationId: randomUUID(),
    drawnAt: getCurrentTime(),
    drawnBy: staffUser.id,
    ...fields,
  };
}
