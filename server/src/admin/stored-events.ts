import { queryRows, type Queryable } from '../database/queries.js';
import { CommandError } from './command-error.js';

export interface StoredEvent {
  id: string;
  sourceId: string | null;
  name: string;
  startsAt: string;
  location: string | null;
}

/** Returns every event of the tenant, past ones included, by start time. */
export function listStoredEvents(database: Queryable, tenantId: string): Promise<StoredEvent[]> {
  return queryRows(
    database,
    `SELECT id, source_id AS "sourceId", name, starts_at AS "startsAt", location
     FROM events
     WHERE tenant_id = $1
     ORDER BY starts_at, name`,
    [tenantId],
  );
}

/** `eventOption` is Lapel's id of the event, or the Event ID with which it was imported. */
export function requireEvent(events: StoredEvent[], eventOption: string): StoredEvent {
  const event = events.find(
    ({ id, sourceId }) => id === eventOption.toLowerCase() || sourceId === eventOption,
  );
  if (event === undefined) {
    throw new CommandError(`--event: no event has the id "${eventOption}". See "events list".`);
  }
  return event;
}
