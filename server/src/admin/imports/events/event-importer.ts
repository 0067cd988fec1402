import type { Queryable } from '../../../database/queries.js';
import type { TenantWrite } from '../../../database/tenant-write.js';
import type { TicketType } from '../../../events/event-schemas.js';
import { listStoredEvents, type StoredEvent } from '../../stored-events.js';
import { getLocalDate } from '../dates.js';
import { formatCounts } from '../import-report.js';
import { buildMatchKey, groupByKey, matchRows, removeRepeatedRows } from '../matching.js';
import {
  chooseValue,
  collectChanges,
  generateRecordId,
  type Importer,
  type ImportJob,
  type Merge,
  type MergePlan,
} from '../merge-plan.js';
import { analyzeInsertedRows, writeRecords } from '../write-records.js';
import { EVENT_COLUMNS, parseEventRow, type EventField, type EventRow } from './event-rows.js';
import { getTicketTypeKey, loadTicketTypes, saveTicketTypes } from './ticket-types.js';

/** The rows of one event: one per ticket type. */
type EventGroup = [EventRow, ...EventRow[]];

export const eventImporter: Importer<EventField, EventRow> = {
  label: 'Events',
  columns: EVENT_COLUMNS,
  vacuumTargets: ['events', 'ticket_types'],
  parseRow: parseEventRow,
  planMerge: planEventMerge,
};

async function planEventMerge(
  database: Queryable,
  rows: EventRow[],
  job: ImportJob,
): Promise<MergePlan> {
  const { id: tenantId, timeZone } = job.tenant;
  const groups = [
    ...groupByKey(rows, row => row.sourceId ?? getNameAndDateKey(row, timeZone)).values(),
  ];
  const matches = matchEvents(groups, await listStoredEvents(database, tenantId), timeZone);
  const storedTicketTypes = await loadTicketTypes(database, tenantId);

  const merges = groups.map(group => {
    const stored = matches.get(group);
    return { group, stored, merged: mergeEvent(group, stored) };
  });
  const events = collectChanges(merges);
  const ticketTypes = collectChanges(
    merges.flatMap(({ group, merged }) => mergeTicketTypes(group, merged.id, storedTicketTypes)),
  );
  return {
    counts: events.counts,
    summaryLines: [`Ticket types: ${formatCounts(ticketTypes.counts)}`],
    applyChanges: async write => {
      await saveEvents(write, [...events.created, ...events.updated], job);
      await saveTicketTypes(write, ticketTypes, job);
    },
  };
}

export function getNameAndDateKey(
  { name, startsAt }: Pick<EventRow, 'name' | 'startsAt'>,
  timeZone: string,
): string | null {
  return name && startsAt ? buildMatchKey(name, getLocalDate(startsAt, timeZone)) : null;
}

function matchEvents(
  groups: EventGroup[],
  events: StoredEvent[],
  timeZone: string,
): Map<EventGroup, StoredEvent> {
  return matchRows(groups, events, [
    { getRowKey: ([row]) => row.sourceId, getStoredKey: event => event.sourceId },
    {
      getRowKey: ([row]) => getNameAndDateKey(row, timeZone),
      getStoredKey: event => getNameAndDateKey(event, timeZone),
      isMatch: ([row], event) => row.sourceId === null || event.sourceId === null,
    },
  ]);
}

function mergeEvent(group: EventGroup, stored: StoredEvent | undefined): StoredEvent {
  const reference = group.find(row => row.location) ?? group[0];
  if (stored === undefined) {
    reference.source.requireColumnsToCreate(['name', 'startsAt']);
  }
  for (const row of group) {
    for (const field of ['name', 'startsAt', 'location'] as const) {
      if (row[field] && buildMatchKey(row[field]) !== buildMatchKey(reference[field])) {
        row.source.addError(
          field,
          `differs from row ${reference.source.rowNumber} of the same event. ` +
            'If they are two events, give each its own Event ID',
        );
      }
    }
  }
  return {
    id: stored?.id ?? generateRecordId(),
    sourceId: reference.sourceId ?? stored?.sourceId ?? null,
    name: reference.name ?? stored?.name ?? '',
    startsAt: reference.startsAt ?? stored?.startsAt ?? '',
    location: chooseValue(reference.location, stored?.location),
  };
}

function mergeTicketTypes(
  group: EventGroup,
  eventId: string,
  storedTicketTypes: Map<string, TicketType>,
): Merge<TicketType>[] {
  const rows = removeRepeatedRows(
    group,
    'ticketType',
    row => buildMatchKey(row.ticketTypeName) || null,
  );
  return rows.flatMap(({ ticketTypeName: name, priceCents }) => {
    if (name === null) {
      return [];
    }
    const stored = storedTicketTypes.get(getTicketTypeKey({ eventId, name }));
    const id = stored?.id ?? generateRecordId();
    return {
      stored,
      merged: { id, eventId, name, priceCents: chooseValue(priceCents, stored?.priceCents) },
    };
  });
}

async function saveEvents(
  write: TenantWrite,
  events: StoredEvent[],
  job: ImportJob,
): Promise<void> {
  await writeRecords(
    write,
    `INSERT INTO events (tenant_id, updated_at, id, source_id, name, starts_at, location)
     SELECT $1, $2, *
     FROM jsonb_to_recordset($3)
       AS record (id uuid, "sourceId" text, name text, "startsAt" timestamptz, location text)
     ON CONFLICT (tenant_id, id) DO UPDATE
     SET source_id = excluded.source_id, name = excluded.name, starts_at = excluded.starts_at,
         location = excluded.location, updated_at = $2`,
    events,
    job,
  );
  await analyzeInsertedRows(write, 'events', events.length);
}
