import type { TicketType } from '../../../events/event-schemas.js';
import { buildMatchKey, matchRows, type MatchRule } from '../matching.js';
import type { LinkedRow } from './link-rows.js';
import type { StoredRegistration } from './stored-registrations.js';

type Attendee = LinkedRow | StoredRegistration;

export function getCodeKey({ eventId, qrCode }: Attendee): string | null {
  return qrCode === null ? null : `${eventId} ${qrCode}`;
}

/**
 * Matches by ticket code, and otherwise by name, company and email. Rows that are identical in those
 * pair off with the identical registrations, first where the ticket type and status agree, so that
 * sorting the file differently changes nothing.
 */
export function matchRegistrations(
  rows: LinkedRow[],
  registrations: StoredRegistration[],
  ticketTypes: TicketType[],
): Map<LinkedRow, StoredRegistration> {
  const identityFields = (['company', 'email'] as const).filter(field =>
    rows[0]?.source.hasColumn(field),
  );
  const ticketTypeNames = new Map(ticketTypes.map(({ id, name }) => [id, name]));

  function getTicketTypeName(attendee: Attendee): string | null | undefined {
    return 'ticketTypeId' in attendee
      ? ticketTypeNames.get(attendee.ticketTypeId)
      : attendee.ticketTypeName;
  }

  function createIdentityRule(
    ...tieBreakers: ((attendee: Attendee) => string | null | undefined)[]
  ): MatchRule<LinkedRow, StoredRegistration> {
    function getKey(attendee: Attendee): string {
      return buildMatchKey(
        attendee.eventId,
        attendee.name,
        ...identityFields.map(field => attendee[field]),
        ...tieBreakers.map(getValue => getValue(attendee)),
      );
    }
    return { getRowKey: getKey, getStoredKey: getKey, isMatch: canBeSameTicket };
  }

  return matchRows(rows, registrations, [
    { getRowKey: getCodeKey, getStoredKey: getCodeKey },
    createIdentityRule(getContactId, getTicketTypeName, getFileStatus),
    createIdentityRule(getContactId, getTicketTypeName),
    createIdentityRule(getContactId, getFileStatus),
    createIdentityRule(getFileStatus),
    createIdentityRule(),
  ]);
}

function getContactId(attendee: Attendee): string | null {
  return attendee.contactId;
}

/** A file distinguishes only these two statuses. */
function getFileStatus({ status }: Attendee): string {
  return status === 'cancelled' ? 'cancelled' : 'registered';
}

/** Two codes from the membership system are two tickets, and an unpaid walk-up is no ticket yet. */
function canBeSameTicket(row: LinkedRow, registration: StoredRegistration): boolean {
  const hasLapelCode = registration.isCodeGenerated || registration.walkUp;
  return registration.status !== 'pending_payment' && (row.qrCode === null || hasLapelCode);
}
