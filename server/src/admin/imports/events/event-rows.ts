import { createRequiredTextSchema } from '../../../http/field-schemas.js';
import type { ColumnTable } from '../columns.js';
import { parseTimestamp } from '../dates.js';
import type { ImportJob } from '../merge-plan.js';
import type { SourceRow } from '../source-row.js';
import { createTextParser, parseCents, parseIdentifier } from '../values.js';
import { DEFAULT_TICKET_TYPE_NAME } from './ticket-types.js';

const EVENT_ALIASES = {
  id: ['Event ID', 'ID'],
  name: ['Event name', 'Event', 'Name'],
  startsAt: ['Starts at'],
  location: ['Location', 'Venue'],
  ticketType: ['Ticket type'],
  price: ['Price', 'Ticket price'],
};

export type EventField = keyof typeof EVENT_ALIASES;

export const EVENT_COLUMNS: ColumnTable<EventField> = {
  aliases: EVENT_ALIASES,
  requiredGroups: [
    ['id', 'name'],
    ['id', 'startsAt'],
  ],
};

export interface EventRow {
  source: SourceRow<EventField>;
  sourceId: string | null;
  name: string | undefined;
  startsAt: string | undefined;
  location: string | null | undefined;
  ticketTypeName: string | null;
  priceCents: number | null | undefined;
}

/** Parses the name of an event, of its location or of a ticket type. */
export const parseEventText = createTextParser(createRequiredTextSchema(300));

export function parsePriceCents(cell: string): number {
  return cell.toLowerCase() === 'free' ? 0 : parseCents(cell);
}

export function parseEventRow(source: SourceRow<EventField>, job: ImportJob): EventRow | null {
  const sourceId = source.readCell('id', parseIdentifier) ?? null;
  const name = source.readRequiredCell('name', parseEventText);
  const startsAt = source.readRequiredCell('startsAt', cell =>
    parseTimestamp(cell, job.tenant.timeZone),
  );
  const location = source.readCell('location', parseEventText);
  const priceCents = source.readCell('price', parsePriceCents);
  const ticketTypeName =
    source.readCell('ticketType', parseEventText) ??
    (typeof priceCents === 'number' ? DEFAULT_TICKET_TYPE_NAME : null);
  if (sourceId === null) {
    source.requireColumnsToCreate(['name', 'startsAt']);
  }
  if (source.hasErrors) {
    return null;
  }
  return { source, sourceId, name, startsAt, location, ticketTypeName, priceCents };
}
