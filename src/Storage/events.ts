import type { Event } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { ATTENDEE_ACTIONS } from './attendee-actions';

/** An event whose counts include the pending actions. */
export interface LocalEvent extends Event {
  /** Whether the download of its registrations has completed at least once. */
  isDownloaded: boolean;
}

interface EventRow {
  record: string;
  completedAt: string | null;
  cachedCheckedInCount: number;
  cachedRegisteredCount: number;
  /** Negative if more check-ins are undone than made. */
  pendingCheckedInCount: number;
  pendingRegisteredCount: number;
}

const CACHED_COUNTS = `(
  SELECT event_id,
    sum(iif(status = 'checked_in', row_count, 0)) AS checked_in_count,
    sum(iif(status IN ('registered', 'checked_in'), row_count, 0)) AS registered_count
  FROM registration_counts GROUP BY event_id
)`;

const PENDING_COUNTS = `(
  SELECT event_id,
    sum(new_status = 'checked_in') - sum(cached_status IS 'checked_in') AS checked_in_count,
    sum(cached_status IS NULL) AS registered_count
  FROM ${ATTENDEE_ACTIONS} WHERE is_effective GROUP BY event_id
)`;

/** Counts the cached registrations once they are complete, and until then uses the server's counts. */
function buildLocalEvent(row: EventRow): LocalEvent {
  const event = JSON.parse(row.record) as Event;
  const isDownloaded = row.completedAt !== null;
  const checkedInCount = isDownloaded ? row.cachedCheckedInCount : event.checkedInCount;
  const registeredCount = isDownloaded ? row.cachedRegisteredCount : event.registeredCount;
  return {
    ...event,
    isDownloaded,
    checkedInCount: checkedInCount + row.pendingCheckedInCount,
    registeredCount: registeredCount + row.pendingRegisteredCount,
  };
}

/** Returns the events by start time. One statement reads all counts, so no write can come between. */
export async function listLocalEvents(executor: SqlExecutor): Promise<LocalEvent[]> {
  const rows = await executor.execute<EventRow>(
    `SELECT record, completed_at AS completedAt,
       coalesce(cached.checked_in_count, 0) AS cachedCheckedInCount,
       coalesce(cached.registered_count, 0) AS cachedRegisteredCount,
       coalesce(pending.checked_in_count, 0) AS pendingCheckedInCount,
       coalesce(pending.registered_count, 0) AS pendingRegisteredCount
     FROM events
     LEFT JOIN downloads ON downloads.name = 'registrations/' || id
     LEFT JOIN ${CACHED_COUNTS} AS cached ON cached.event_id = id
     LEFT JOIN ${PENDING_COUNTS} AS pending ON pending.event_id = id
     ORDER BY starts_at, id`,
  );
  return rows.map(buildLocalEvent);
}

export async function readEvent(
  executor: SqlExecutor,
  eventId: string,
): Promise<LocalEvent | null> {
  const events = await listLocalEvents(executor);
  return events.find(event => event.id === eventId) ?? null;
}
