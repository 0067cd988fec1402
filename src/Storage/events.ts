import type { Event, RegistrationStatus } from '../Api/generated';
import type { SqlExecutor } from '../Services/sqlite';
import { type Attendee, listPendingAttendees, type UserCache } from './registrations';

/** An event whose counts include the pending actions. */
export interface LocalEvent extends Event {
  /** Whether the download of its registrations has completed at least once. */
  isDownloaded: boolean;
}

interface StatusCount {
  eventId: string;
  status: RegistrationStatus;
  cachedCount: number;
  /** The part of `cachedCount` that pending attendees replace. */
  replacedCount: number;
}

/** Reads both counts in one statement, so that no download can commit between them. */
function selectStatusCounts(
  database: SqlExecutor,
  pendingAttendees: Attendee[],
): Promise<StatusCount[]> {
  // CROSS JOIN fixes the join order: one lookup by id for each pending attendee.
  return database.execute<StatusCount>(
    `SELECT event_id AS eventId, status, row_count AS cachedCount, (
       SELECT count(*) FROM json_each(?) CROSS JOIN registrations ON registrations.id = value
       WHERE registrations.event_id = counts.event_id AND registrations.status = counts.status
     ) AS replacedCount
     FROM registration_counts AS counts`,
    [JSON.stringify(pendingAttendees.map(attendee => attendee.id))],
  );
}

/** Counts the cached registrations once they are complete, and until then uses the server's counts. */
function applyCounts(
  event: LocalEvent,
  statusCounts: StatusCount[],
  pendingAttendees: Attendee[],
): LocalEvent {
  function countStatuses(statuses: RegistrationStatus[], serverCount: number): number {
    function isCounted({ eventId, status }: StatusCount | Attendee): boolean {
      return eventId === event.id && statuses.includes(status);
    }
    const rows = statusCounts.filter(isCounted);
    const cachedCount = rows.reduce((sum, row) => sum + row.cachedCount, 0);
    const replacedCount = rows.reduce((sum, row) => sum + row.replacedCount, 0);
    const pendingCount = pendingAttendees.filter(isCounted).length;
    return (event.isDownloaded ? cachedCount : serverCount) - replacedCount + pendingCount;
  }

  return {
    ...event,
    checkedInCount: countStatuses(['checked_in'], event.checkedInCount),
    registeredCount: countStatuses(['registered', 'checked_in'], event.registeredCount),
  };
}

/** Returns the event `eventId`, or every event if it is null, by start time. */
async function selectEvents(cache: UserCache, eventId: string | null): Promise<LocalEvent[]> {
  const rows = await cache.database.execute<{
    id: string;
    record: string;
    completedAt: string | null;
  }>(
    `SELECT id, record, completed_at AS completedAt
     FROM events LEFT JOIN downloads ON downloads.name = 'registrations/' || id
     WHERE id = coalesce(?, id)
     ORDER BY starts_at, id`,
    [eventId],
  );
  const pendingAttendees = await listPendingAttendees(
    cache,
    rows.map(row => row.id),
  );
  const statusCounts = await selectStatusCounts(cache.database, pendingAttendees);
  return rows.map(row => {
    const event = { ...(JSON.parse(row.record) as Event), isDownloaded: row.completedAt !== null };
    return applyCounts(event, statusCounts, pendingAttendees);
  });
}

export function listLocalEvents(cache: UserCache): Promise<LocalEvent[]> {
  return selectEvents(cache, null);
}

export async function readEvent(cache: UserCache, eventId: string): Promise<LocalEvent | null> {
  const [event] = await selectEvents(cache, eventId);
  return event ?? null;
}
