import type { Queryable } from '../../../database/queries.js';
import type { TicketType } from '../../../events/event-schemas.js';
import { generateTicketCode } from '../../../events/registration-queries.js';
import { formatCents } from '../../../invoices/format-cents.js';
import { formatSection } from '../../output.js';
import { listStoredEvents } from '../../stored-events.js';
import { listContactIdentities } from '../contacts/stored-contacts.js';
import {
  DEFAULT_TICKET_TYPE_NAME,
  getTicketTypeKey,
  loadTicketTypes,
  saveTicketTypes,
} from '../events/ticket-types.js';
import { removeRepeatedRows } from '../matching.js';
import {
  chooseValue,
  collectChanges,
  generateRecordId,
  type Importer,
  type ImportJob,
  type MergePlan,
} from '../merge-plan.js';
import { linkRows, type LinkedRow } from './link-rows.js';
import { getCodeKey, matchRegistrations } from './match-registrations.js';
import {
  parseRegistrationRow,
  REGISTRATION_COLUMNS,
  type RegistrationField,
  type RegistrationRow,
} from './registration-rows.js';
import {
  listStoredRegistrations,
  saveRegistrations,
  type StoredRegistration,
} from './stored-registrations.js';

export const registrationImporter: Importer<RegistrationField, RegistrationRow> = {
  label: 'Registrations',
  columns: REGISTRATION_COLUMNS,
  vacuumTargets: ['registrations', 'ticket_types'],
  parseRow: parseRegistrationRow,
  planMerge: planRegistrationMerge,
};

async function planRegistrationMerge(
  database: Queryable,
  fileRows: RegistrationRow[],
  job: ImportJob,
): Promise<MergePlan> {
  const tenantId = job.tenant.id;
  const events = await listStoredEvents(database, tenantId);
  const contacts = await listContactIdentities(database, tenantId);
  const rows = removeRepeatedRows(linkRows(fileRows, events, contacts, job), 'qrCode', getCodeKey);

  const eventIds = [...new Set(rows.map(row => row.eventId))];
  const registrations = await listStoredRegistrations(database, tenantId, eventIds);
  const storedTicketTypes = await loadTicketTypes(database, tenantId);
  const matches = matchRegistrations(rows, registrations, [...storedTicketTypes.values()]);
  const newTicketTypes = new Map<string, TicketType>();

  const changes = collectChanges(
    rows.map(row => {
      const stored = matches.get(row);
      // A walk-up keeps the ticket type that staff sold.
      const ticketTypeId =
        stored && (stored.walkUp || row.ticketTypeName === null)
          ? stored.ticketTypeId
          : findOrAddTicketType(row, storedTicketTypes, newTicketTypes).id;
      return { stored, merged: mergeRegistration(row, stored, ticketTypeId) };
    }),
  );
  const createdTicketTypes = [...newTicketTypes.values()];
  return {
    counts: changes.counts,
    summaryLines: formatSection('New ticket types', createdTicketTypes.map(describeTicketType)),
    applyChanges: async write => {
      await saveTicketTypes(write, { created: createdTicketTypes, updated: [] }, job);
      await saveRegistrations(write, changes, job);
    },
  };
}

/** An attendee may have had a discount, so a stored price stays and a new type takes the highest. */
function findOrAddTicketType(
  { eventId, ticketTypeName, priceCents }: LinkedRow,
  storedTicketTypes: Map<string, TicketType>,
  newTicketTypes: Map<string, TicketType>,
): TicketType {
  const name = ticketTypeName ?? DEFAULT_TICKET_TYPE_NAME;
  const key = getTicketTypeKey({ eventId, name });
  const stored = storedTicketTypes.get(key);
  if (stored !== undefined) {
    return stored;
  }
  const ticketType = newTicketTypes.get(key) ?? {
    id: generateRecordId(),
    eventId,
    name,
    priceCents,
  };
  if (priceCents !== null) {
    ticketType.priceCents = Math.max(priceCents, ticketType.priceCents ?? 0);
  }
  newTicketTypes.set(key, ticketType);
  return ticketType;
}

function mergeRegistration(
  row: LinkedRow,
  stored: StoredRegistration | undefined,
  ticketTypeId: string,
): StoredRegistration {
  const qrCode = row.qrCode ?? stored?.qrCode ?? generateTicketCode();
  if (stored?.status === 'registered' && stored.qrCode !== qrCode) {
    row.source.addReviewItem(
      `the file's code replaces the one that Lapel generated for ${row.name}. "tickets send" emails the new code.`,
    );
  }
  return {
    id: stored?.id ?? generateRecordId(),
    eventId: row.eventId,
    contactId: row.contactId ?? stored?.contactId ?? null,
    name: row.name,
    company: chooseValue(row.company, stored?.company),
    email: chooseValue(row.email, stored?.email),
    ticketTypeId,
    qrCode,
    status: mergeStatus(row, stored),
    walkUp: stored?.walkUp ?? false,
    isCodeGenerated: qrCode === stored?.qrCode ? stored.isCodeGenerated : row.qrCode === null,
  };
}

/** A status that staff set stays. */
function mergeStatus(
  row: LinkedRow,
  stored: StoredRegistration | undefined,
): StoredRegistration['status'] {
  if (stored?.status === 'checked_in' && row.status === 'cancelled') {
    row.source.addReviewItem(`${row.name} is cancelled in the file, but stays checked in.`);
  }
  if (stored?.status === 'checked_in' || stored?.status === 'pending_payment') {
    return stored.status;
  }
  return row.status ?? stored?.status ?? 'registered';
}

function describeTicketType({ name, priceCents }: TicketType): string {
  return `${name}: ${priceCents === null ? 'no price, so not offered to walk-ups' : formatCents(priceCents)}`;
}
